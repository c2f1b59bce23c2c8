import { toLocalDate } from '@/models/localDate';

// Material's date dialog represents a calendar day as its midnight in UTC, in every time zone.

/** Returns the UTC midnight of the calendar day that `date` has in the device's time zone. */
export function toUtcMidnight(date: Date): Date {
  return new Date(`${toLocalDate(date)}T00:00:00Z`);
}

/** Returns `date` moved to the calendar day of `utcMidnight`, at the same local time of day. */
export function applyUtcDay(date: Date, utcMidnight: Date): Date {
  const movedDate = new Date(date);
  movedDate.setFullYear(
    utcMidnight.getUTCFullYear(),
    utcMidnight.getUTCMonth(),
    utcMidnight.getUTCDate(),
  );
  return movedDate;
}
