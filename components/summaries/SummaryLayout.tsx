import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';

// Every state has the same minimum height, so that the sheet stays still between them.
const BODY_HEIGHT = 404;
const BODY_HEIGHT_RATIO = 0.48;

interface SummaryLayoutProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
}

export function SummaryLayout({ title, footer, children }: SummaryLayoutProps): ReactNode {
  const { t } = useTranslation();
  const minHeight = Math.min(BODY_HEIGHT, useWindowDimensions().height * BODY_HEIGHT_RATIO);
  return (
    <>
      <SheetHeader
        title={title}
        overline={
          <View style={styles.overline}>
            <Icon name="sparkles" size={13} color="accent" />
            <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('summaries.title')}
            </AppText>
          </View>
        }
      />
      <SheetBody style={[styles.body, { minHeight }]}>{children}</SheetBody>
      <SheetFooter>{footer}</SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: spacing.xs },
  body: { gap: spacing.md },
});
