import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, sizes } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigateBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Custom content for the center, below any title. */
  children?: ReactNode;
  backIcon?: 'chevron-back' | 'chevron-down' | 'close';
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  children,
  backIcon = 'chevron-back',
  onBack = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const backLabel = backIcon === 'chevron-back' ? t('common.back') : t('common.close');

  return (
    <View style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <View style={styles.row}>
        <IconButton icon={backIcon} label={backLabel} onPress={() => onBack()} />
        <View style={styles.center}>
          {title ? (
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  center: { flex: 1, alignItems: 'center' },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row' },
});
