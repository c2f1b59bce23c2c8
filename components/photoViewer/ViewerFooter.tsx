import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormatter } from '@/hooks/useFormatter';
import type { EntryDetail } from '@/models/entry';
import { calculateDayNumber } from '@/models/localDate';

interface ViewerFooterProps extends PropsWithChildren {
  entry: EntryDetail;
}

/** Names the entry above the children. */
export function ViewerFooter({ entry, children }: ViewerFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const bottomInset = useBottomInset();
  const dayNumber = calculateDayNumber(entry.projectStartDate, entry.localDate);
  const details = [
    formatDate(entry.localDate, 'shortWithWeekday'),
    dayNumber !== null && t('common.dayNumber', { count: dayNumber }),
  ];

  return (
    <View style={{ paddingBottom: bottomInset }}>
      <View style={styles.caption}>
        <AppText
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {entry.title ?? entry.projectName}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
