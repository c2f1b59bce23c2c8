import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigateBack';
import { useIsCompactUpgrade } from '@/hooks/pro/useIsCompactUpgrade';
import { useTheme } from '@/hooks/theme/useTheme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useContentPadding } from '@/hooks/useContentPadding';

import { ThemeFan } from './ThemeFan';

const COLUMN_WIDTH = 480;

interface UpgradeLayoutProps extends PropsWithChildren {
  headline: string;
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
}

export function UpgradeLayout({
  headline,
  headerAction,
  footer,
  children,
}: UpgradeLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { isAnimated } = useTheme();
  const isCompact = useIsCompactUpgrade();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { paddingHorizontal } = useContentPadding(COLUMN_WIDTH);
  const headerMargins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  const footerPadding = { paddingHorizontal, paddingBottom: bottomInset };

  return (
    <>
      <View style={[styles.header, headerMargins]}>
        <View style={styles.headerStart}>
          <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
        </View>
        <AppText
          variant="label"
          color="accent"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.productName}
        >
          {t('pro.name')}
        </AppText>
        <View style={styles.headerEnd}>{headerAction}</View>
      </View>
      <ScreenScrollView maxContentWidth={COLUMN_WIDTH} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <AppText role="heading" variant={isCompact ? 'title' : 'display'} align="center">
            {headline}
          </AppText>
          {!isAnimated && <ThemeFan />}
        </View>
        {children}
      </ScreenScrollView>
      <View style={[styles.footer, footerPadding]}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  headerStart: { flex: 1 },
  productName: { maxWidth: '42%' },
  headerEnd: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xs },
  hero: { flexGrow: 1, paddingVertical: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
});
