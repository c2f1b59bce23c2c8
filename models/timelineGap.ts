import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';

import { countDaysBetween, type LocalDate } from './localDate';

const DAYS_IN_MONTH = daysInYear / monthsInYear;
const MIN_UNIT_COUNT = 2;

const GAP_UNITS = [
  { unit: 'year', dayCount: daysInYear },
  { unit: 'month', dayCount: DAYS_IN_MONTH },
  { unit: 'week', dayCount: daysInWeek },
] as const;

interface TimelineGap {
  direction: 'earlier' | 'later';
  unit: (typeof GAP_UNITS)[number]['unit'];
  count: number;
}

/** Returns the gap in the largest unit that fits twice, or null for less than two weeks. */
export function calculateGap(previousDate: LocalDate, localDate: LocalDate): TimelineGap | null {
  const gapDayCount = Math.abs(countDaysBetween(previousDate, localDate));
  const gapUnit = GAP_UNITS.find(
    ({ dayCount }) => gapDayCount >= Math.floor(MIN_UNIT_COUNT * dayCount),
  );
  if (!gapUnit) return null;
  return {
    direction: localDate < previousDate ? 'earlier' : 'later',
    unit: gapUnit.unit,
    count: Math.round(gapDayCount / gapUnit.dayCount),
  };
}
