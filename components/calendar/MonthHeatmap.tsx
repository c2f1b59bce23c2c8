import { daysInWeek } from 'date-fns/constants';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/theme/useTheme';
import { useFormatter } from '@/hooks/useFormatter';
import {
  type CalendarDay,
  type CalendarMonth,
  getShadeLevel,
  type GridPosition,
  isDayShaded,
  SHADE_LEVELS,
} from '@/models/calendar';

// In view box units, each cell holds a square of side 12 and corner radius 3, inset by 1.
const CELL_SIZE = 14;
const CELL_INSET = 1;
const SQUARE_PATH = 'm4 1h6q3 0 3 3v6q0 3-3 3h-6q-3 0-3-3v-6q0-3 3-3z';

function createCellsPath(days: CalendarDay[]): string {
  return days
    .map((day) => `M${day.columnIndex * CELL_SIZE} ${day.rowIndex * CELL_SIZE}${SQUARE_PATH}`)
    .join('');
}

interface MonthHeatmapProps {
  month: CalendarMonth;
  width: number;
  /** Reports where a touch starts. The touch itself goes to the enclosing control. */
  onTouch: (position: GridPosition) => void;
}

/** Draws one path per shade, which costs far less than one view per day. */
export function MonthHeatmap({ month, width, onTouch }: MonthHeatmapProps): ReactNode {
  const { palette } = useTheme();
  const { today } = useFormatter();
  const cellWidth = (width + 2 * CELL_INSET) / daysInWeek;
  const [shadedDays, futureDays] = partition(month.days, (day) => isDayShaded(day, today));

  const layers = [
    ...SHADE_LEVELS.map((level) => ({
      days: shadedDays.filter((day) => getShadeLevel(day.entryCount) === level),
      fill: palette.heatmap[level],
    })),
    { days: futureDays, stroke: palette.border },
    {
      days: month.days.filter((day) => day.localDate === today),
      stroke: palette.textPrimary,
      strokeWidth: 1.5,
    },
  ];

  function reportTouch({ nativeEvent }: GestureResponderEvent): boolean {
    onTouch({
      columnIndex: nativeEvent.locationX / cellWidth - 0.5,
      rowIndex: nativeEvent.locationY / cellWidth - 0.5,
    });
    return false;
  }

  return (
    <View aria-hidden onStartShouldSetResponder={reportTouch} style={styles.heatmap}>
      <Svg
        width={cellWidth * daysInWeek}
        height={cellWidth * month.rowCount}
        viewBox={`0 0 ${CELL_SIZE * daysInWeek} ${CELL_SIZE * month.rowCount}`}
        fill="none"
      >
        {layers.map(
          ({ days, ...paint }, index) =>
            days.length > 0 && <Path key={index} d={createCellsPath(days)} {...paint} />,
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch location is relative to its target, which `box-only` makes this view.
  heatmap: { marginHorizontal: -CELL_INSET, pointerEvents: 'box-only' },
});
