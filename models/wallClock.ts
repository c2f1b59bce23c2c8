import { isSameMinute, lightFormat, parseISO } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import { createEntryTime, type EntryTime, getWallClockTimestamp, toLocalDate } from './localDate';

/** Returns the date that shows the wall clock of `time` in the device's time zone. */
export function getWallClockDate(time: EntryTime): Date {
  return parseISO(new Date(getWallClockTimestamp(time)).toISOString().replace('Z', ''));
}

/** Moves `time` to the wall clock of `date`. An entry from another time zone keeps its offset. */
export function changeWallClock(time: EntryTime, date: Date): EntryTime {
  if (isSameMinute(date, getWallClockDate(time))) return time;

  const { utcOffsetMinutes } = time;
  const deviceTime = createEntryTime(new Date(time.occurredAt));
  if (deviceTime.utcOffsetMinutes === utcOffsetMinutes) return createEntryTime(date);

  const localDate = toLocalDate(date);
  const wallClockTimestamp = Date.parse(`${localDate}T${lightFormat(date, 'HH:mm:ss')}Z`);
  const occurredAt = wallClockTimestamp - utcOffsetMinutes * millisecondsInMinute;
  return { occurredAt, utcOffsetMinutes, localDate };
}
