import { monthsInYear } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { type DateScale, getDateOffset } from './durationBar';
import { addLocalDays, countDaysBetween, type LocalDate } from './localDate';
import type { DateRange } from './story';

const AXIS_INSET = 10;
const MIN_MINOR_TICK_SPACING = 3;
const MIN_DAYS_PER_MONTH = 28;
const DAY_STEPS = [1, 7];
// Divisors of 12, so that every January gets a tick and can show its year.
const MONTH_STEPS = [1, 2, 3, 6];

export interface AxisLayout {
  today: LocalDate;
  width: number;
  labelWidth: number;
}

export interface MajorTick {
  date: LocalDate;
  offset: number;
  /** Null when the label would overlap that of today. */
  labelStyle: 'monthShort' | 'year' | null;
}

export interface DateAxis {
  scale: DateScale;
  labelWidth: number;
  todayOffset: number;
  majorTicks: MajorTick[];
  minorTickOffsets: number[];
}

/** Returns the number of months from January of year 0 to `date`. */
function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * monthsInYear + Number(date.slice(5, 7)) - 1;
}

function getMonthStart(monthIndex: number): LocalDate {
  const year = String(Math.floor(monthIndex / monthsInYear)).padStart(4, '0');
  const month = String((monthIndex % monthsInYear) + 1).padStart(2, '0');
  return `${year}-${month}-01`;
}

function getDayWidth({ firstDate, lastDate, width, inset }: DateScale): number {
  return Math.max(1, width - 2 * inset) / Math.max(1, countDaysBetween(firstDate, lastDate));
}

/** Returns the first days of evenly stepped months that are at least `minSpacing` apart. */
function listMonthStarts(scale: DateScale, minSpacing: number): LocalDate[] {
  const minStep = minSpacing / (getDayWidth(scale) * MIN_DAYS_PER_MONTH);
  const monthStep =
    MONTH_STEPS.find((step) => step >= minStep) ?? Math.ceil(minStep / monthsInYear) * monthsInYear;
  return range(getMonthIndex(scale.firstDate), getMonthIndex(scale.lastDate) + 1)
    .filter((monthIndex) => monthIndex % monthStep === 0)
    .map(getMonthStart);
}

function listMinorTickDates(scale: DateScale): LocalDate[] {
  const dayStep = DAY_STEPS.find((step) => step * getDayWidth(scale) >= MIN_MINOR_TICK_SPACING);
  if (!dayStep) return listMonthStarts(scale, MIN_MINOR_TICK_SPACING);
  const dayCount = countDaysBetween(scale.firstDate, scale.lastDate);
  return range(0, dayCount + 1, dayStep).map((dayIndex) => addLocalDays(scale.firstDate, dayIndex));
}

/** Returns an axis from the earliest month to today, or to the latest date if that is later. */
export function createDateAxis(
  dateRanges: DateRange[],
  { today, width, labelWidth }: AxisLayout,
): DateAxis {
  const dates = [today, ...dateRanges.flatMap(({ firstDate, lastDate }) => [firstDate, lastDate])];
  dates.sort();
  const scale = {
    firstDate: getMonthStart(getMonthIndex(dates.at(0) ?? today)),
    lastDate: dates.at(-1) ?? today,
    width,
    inset: AXIS_INSET,
  };
  const todayOffset = getDateOffset(scale, today);

  const majorTicks = listMonthStarts(scale, labelWidth).map((date): MajorTick => {
    const offset = getDateOffset(scale, date);
    if (Math.abs(offset - todayOffset) < labelWidth) return { date, offset, labelStyle: null };
    return { date, offset, labelStyle: date.endsWith('-01-01') ? 'year' : 'monthShort' };
  });
  const minorTickOffsets = listMinorTickDates(scale).map((date) => getDateOffset(scale, date));
  return { scale, labelWidth, todayOffset, majorTicks, minorTickOffsets };
}
