import { memoize } from 'es-toolkit';

import { type EntryTime, getWallClockTimestamp, type LocalDate } from './localDate';

const DATE_STYLES = {
  /** Nov 7 */
  short: { month: 'short', day: 'numeric' },
  /** November 7 */
  long: { month: 'long', day: 'numeric' },
  /** Sat, Nov 7 */
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Saturday, November 7 */
  longWithWeekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Nov 7, 2026 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** November 7, 2026 */
  longWithYear: { month: 'long', day: 'numeric', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayNarrow: { weekday: 'narrow' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

interface FormatterOptions {
  locale: string;
  /** Null leaves the choice to the locale. */
  uses24HourClock: boolean | null;
  today: LocalDate;
}

export interface Formatter {
  today: LocalDate;
  /** A style that shows the day also shows the year when it differs from the current year. */
  formatDate: (localDate: LocalDate, style: DateStyle) => string;
  /** Formats the wall clock of the location where `time` was recorded. */
  formatTime: (time: Omit<EntryTime, 'localDate'>) => string;
  formatNumber: (value: number) => string;
  formatCurrency: (amount: number, currencyCode: string) => string;
}

/** Formats dates, times and numbers for `locale`, independently of the device's time zone. */
export function createFormatter({ locale, uses24HourClock, today }: FormatterOptions): Formatter {
  const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  const getFormat = memoize((style: DateStyle) => createFormat(DATE_STYLES[style]));
  const getFormatWithYear = memoize((style: DateStyle) =>
    createFormat({ ...DATE_STYLES[style], year: 'numeric' }),
  );
  const timeFormat = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });
  const numberFormat = new Intl.NumberFormat(locale);
  const currentYear = today.slice(0, 4);

  return {
    today,
    formatDate: (localDate, style) => {
      const needsYear = 'day' in DATE_STYLES[style] && !localDate.startsWith(currentYear);
      const format = needsYear ? getFormatWithYear(style) : getFormat(style);
      return format.format(new Date(`${localDate}T00:00:00Z`));
    },
    formatTime: (time) => timeFormat.format(getWallClockTimestamp(time)),
    formatNumber: (value) => numberFormat.format(value),
    formatCurrency: (amount, currency) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount),
  };
}
