import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { useFormatter } from '@/hooks/useFormatter';
import {
  type CalendarMonth,
  type CalendarSelection,
  findNearestDate,
  type GridPosition,
} from '@/models/calendar';

import { MonthHeatmap } from './MonthHeatmap';

/** The width of "September" at the default text size. */
const FULL_NAME_WIDTH = 86;

interface MonthTileProps {
  month: CalendarMonth;
  width: number;
  onSelect: (selection: CalendarSelection) => void;
}

/** One month of the year. Its days are too small to be targets, so the month is one button. */
export function MonthTile({ month, width, onSelect }: MonthTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const touchPositionRef = useRef<GridPosition | null>(null);
  const isCurrentMonth = month.days.some((day) => day.localDate === today);
  const label = [
    formatDate(month.firstDate, 'monthWithYear'),
    t('common.entryCount', { count: month.entryCount }),
    t('common.activeDayCount', { count: month.activeDayCount }),
  ].join(', ');

  function selectMonth(): void {
    // A press on the name, or from a keyboard, has no position in the grid.
    const position = touchPositionRef.current;
    touchPositionRef.current = null;
    playHaptic('selection');
    onSelect({
      monthStart: month.firstDate,
      localDate: position && findNearestDate(month, position),
    });
  }

  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={t('calendar.monthHint')}
      onPress={selectMonth}
      style={{ width, gap: spacing.xs }}
    >
      <AppText
        variant="headingSmall"
        color={isCurrentMonth ? 'accent' : 'textPrimary'}
        numberOfLines={1}
      >
        {formatDate(month.firstDate, width >= FULL_NAME_WIDTH * fontScale ? 'month' : 'monthShort')}
      </AppText>
      <MonthHeatmap
        month={month}
        width={width}
        onTouch={(position) => {
          touchPositionRef.current = position;
        }}
      />
    </AppPressable>
  );
}
