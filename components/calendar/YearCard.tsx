import { chunk, sumBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InlineStatistic } from '@/components/ui/InlineStatistic';
import { sizes, spacing } from '@/constants/theme';
import type { YearEntryCounts } from '@/hooks/calendar/useEntryCounts';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useFormatter } from '@/hooks/useFormatter';
import { type CalendarSelection, createCalendarYear, getYearStart } from '@/models/calendar';
import { applyAlpha } from '@/utils/color';

import { MonthTile } from './MonthTile';
import { ShadeLegend } from './ShadeLegend';

/** Narrows the months until the whole year fits the window's height. */
const PORTRAIT_TABLET_GAP = 60;

function getGridLayout(
  cardWidth: number,
  windowHeight: number,
): { columnCount: number; gap: number } {
  if (cardWidth < 560) return { columnCount: 3, gap: spacing.lg };
  if (cardWidth < windowHeight) return { columnCount: 3, gap: PORTRAIT_TABLET_GAP };
  return { columnCount: cardWidth < 900 ? 4 : 6, gap: spacing.xxl };
}

interface YearCardProps extends YearEntryCounts {
  width: number;
  onSelect: (selection: CalendarSelection) => void;
}

/** Memoized, so that choosing a day in the month sheet does not draw the year again. */
export const YearCard = memo(function YearCard({
  year,
  entryCounts,
  width,
  onSelect,
}: YearCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const firstWeekday = useDeviceState((state) => state.firstWeekday);
  const months = createCalendarYear(year, { entryCounts, firstWeekday });
  const entryCount = sumBy(months, (month) => month.entryCount);
  const { columnCount, gap } = getGridLayout(width, useWindowDimensions().height);
  const monthWidth = (width - 2 * sizes.cardBorder - (columnCount + 1) * gap) / columnCount;

  return (
    <Card style={[styles.card, { paddingHorizontal: gap }]}>
      <ShadeLegend />
      <Divider />
      <View style={[styles.grid, { gap: Math.min(gap / 2, spacing.lg) }]}>
        {chunk(months, columnCount).map((rowMonths, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowMonths.map((month, columnIndex) => (
              <MonthTile key={columnIndex} month={month} width={monthWidth} onSelect={onSelect} />
            ))}
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.totals}>
        {entryCount > 0 ? (
          <>
            <InlineStatistic count={entryCount} unit="entry" />
            <InlineStatistic
              count={sumBy(months, (month) => month.activeDayCount)}
              unit="activeDay"
            />
          </>
        ) : (
          <AppText variant="quote" color="textSecondary">
            {t('calendar.emptyYear', { year: formatDate(getYearStart(year), 'year') })}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const useStyles = createStyleHook(({ palette }) => ({
  // Nearly opaque, because a scene's colors between the cells would obscure their shades.
  card: { backgroundColor: applyAlpha(palette.surface, 0.88) },
  totals: {
    minHeight: 46,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.lg,
  },
  grid: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
}));
