import { daysInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarMonth } from '@/models/calendar';
import type { LocalDate } from '@/models/localDate';

import { DayCell } from './DayCell';

interface MonthGridProps {
  month: CalendarMonth;
  selectedDate: LocalDate;
  onSelectDate: (localDate: LocalDate) => void;
}

export function MonthGrid({ month, selectedDate, onSelectDate }: MonthGridProps): ReactNode {
  const { formatDate } = useFormatter();
  const weeks = range(month.rowCount).map((rowIndex) =>
    month.days.filter((day) => day.rowIndex === rowIndex),
  );
  // The second row of every month has all seven weekdays.
  const [, completeWeek = []] = weeks;

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {completeWeek.map((day) => (
          <AppText
            key={day.columnIndex}
            variant="label"
            color="textTertiary"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(day.localDate, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.firstRow]}>
          {week.map((day) => (
            <View key={day.columnIndex} style={styles.column}>
              <DayCell
                day={day}
                isSelected={day.localDate === selectedDate}
                onPress={() => onSelectDate(day.localDate)}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: '92%',
    minWidth: daysInWeek * sizes.touchTarget,
    alignSelf: 'center',
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row' },
  firstRow: { justifyContent: 'flex-end' },
  weekdays: { paddingBottom: spacing.xs },
  column: { width: `${100 / daysInWeek}%` },
});
