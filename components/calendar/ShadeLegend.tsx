import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';
import { SHADE_LEVELS, SHADE_MIN_COUNTS } from '@/models/calendar';

export function ShadeLegend(): ReactNode {
  const { t } = useTranslation();
  const { heatmap } = useTheme().palette;

  function formatCounts(minCount: number, nextMinCount: number | undefined): string {
    if (nextMinCount === undefined) return t('calendar.legend.unbounded', { minCount });
    const maxCount = nextMinCount - 1;
    return t(`calendar.legend.${maxCount === minCount ? 'exact' : 'range'}`, {
      minCount,
      maxCount,
    });
  }

  return (
    <View accessible role="img" aria-label={t('calendar.legend.label')} style={styles.legend}>
      <AppText variant="caption" color="textTertiary" style={styles.title}>
        {t('calendar.legend.title')}
      </AppText>
      <View style={styles.levels}>
        {SHADE_LEVELS.map((level) => (
          <View key={level} style={styles.level}>
            <View style={[styles.swatch, { backgroundColor: heatmap[level] }]} />
            <AppText variant="caption" color="textSecondary">
              {formatCounts(SHADE_MIN_COUNTS[level], SHADE_MIN_COUNTS[level + 1])}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.md },
  title: { flexGrow: 1 },
  levels: { flexDirection: 'row', gap: 10 },
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
