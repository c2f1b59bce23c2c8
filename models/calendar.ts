import { addMonths, getDay, getDaysInMonth, parseISO } from 'date-fns';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { minBy, range, sumBy } from 'es-toolkit';

import { type LocalDate, toLocalDate } from './localDate';

/** A date without entries has no key. */
export type EntryCountsByDate = Record<LocalDate, number>;

/** Indexes of a palette's `heatmap`. */
export const SHADE_LEVELS = [0, 1, 2, 3] as const;
type ShadeLevel = (typeof SHADE_LEVELS)[number];

/** The lowest entry count of each shade level. */
export const SHADE_MIN_COUNTS = [0, 1, 2, 4] as const;

/** Counted in cells. Whole numbers are the centers of cells. */
export interface GridPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface CalendarDay extends GridPosition {
  localDate: LocalDate;
  dayOfMonth: number;
  entryCount: number;
}

export interface CalendarMonth {
  firstDate: LocalDate;
  days: CalendarDay[];
  rowCount: number;
  entryCount: number;
  activeDayCount: number;
}

export interface CalendarSelection {
  monthStart: LocalDate;
  /** Null selects the month's default date. */
  localDate: LocalDate | null;
}

interface CalendarOptions {
  entryCounts: EntryCountsByDate;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}

/** The distance in cells within which a day with entries is preferred. It includes diagonals. */
const SNAP_DISTANCE = 1.5;

export function getShadeLevel(entryCount: number): ShadeLevel {
  return SHADE_LEVELS.findLast((level) => entryCount >= SHADE_MIN_COUNTS[level]) ?? 0;
}

export function getYear(localDate: LocalDate): number {
  return Number(localDate.slice(0, 4));
}

export function getYearStart(year: number): LocalDate {
  return `${String(year).padStart(4, '0')}-01-01`;
}

function setDayOfMonth(localDate: LocalDate, dayOfMonth: number): LocalDate {
  return localDate.slice(0, 8) + String(dayOfMonth).padStart(2, '0');
}

export function addLocalMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(localDate), monthCount));
}

/** Returns the grid of the month that contains `localDate`. */
export function createCalendarMonth(
  localDate: LocalDate,
  { entryCounts, firstWeekday }: CalendarOptions,
): CalendarMonth {
  const firstDate = setDayOfMonth(localDate, 1);
  const monthStart = parseISO(firstDate);
  const leadingCellCount = (getDay(monthStart) - firstWeekday + daysInWeek) % daysInWeek;

  const days = range(getDaysInMonth(monthStart)).map((dayIndex): CalendarDay => {
    const date = setDayOfMonth(firstDate, dayIndex + 1);
    const cellIndex = leadingCellCount + dayIndex;
    return {
      localDate: date,
      dayOfMonth: dayIndex + 1,
      entryCount: entryCounts[date] ?? 0,
      rowIndex: Math.floor(cellIndex / daysInWeek),
      columnIndex: cellIndex % daysInWeek,
    };
  });

  return {
    firstDate,
    days,
    rowCount: Math.ceil((leadingCellCount + days.length) / daysInWeek),
    entryCount: sumBy(days, (day) => day.entryCount),
    activeDayCount: days.filter((day) => day.entryCount > 0).length,
  };
}

export function createCalendarYear(year: number, options: CalendarOptions): CalendarMonth[] {
  return range(monthsInYear).map((monthIndex) =>
    createCalendarMonth(addLocalMonths(getYearStart(year), monthIndex), options),
  );
}

/** A future day is unshaded unless it has entries. */
export function isDayShaded(day: CalendarDay, today: LocalDate): boolean {
  return day.entryCount > 0 || day.localDate <= today;
}

/** The year's cells are smaller than a finger, so a nearby day with entries takes precedence. */
export function findNearestDate(month: CalendarMonth, position: GridPosition): LocalDate {
  const getDistance = (day: CalendarDay): number =>
    Math.hypot(day.rowIndex - position.rowIndex, day.columnIndex - position.columnIndex);
  const nearbyActiveDays = month.days.filter(
    (day) => day.entryCount > 0 && getDistance(day) <= SNAP_DISTANCE,
  );
  const candidates = nearbyActiveDays.length > 0 ? nearbyActiveDays : month.days;
  return minBy(candidates, getDistance)?.localDate ?? month.firstDate;
}

/** Returns the month's latest date with entries, or else `today`, or else its first date. */
export function findDefaultDate({ days, firstDate }: CalendarMonth, today: LocalDate): LocalDate {
  const defaultDay =
    days.findLast((day) => day.entryCount > 0) ?? days.find((day) => day.localDate === today);
  return defaultDay?.localDate ?? firstDate;
}
