import { isValid, parse } from 'date-fns';

/** Reads an EXIF date in the device's time zone, because Android reports no offset tag. */
export function parseExifDate(value: unknown): number | null {
  if (typeof value !== 'string') return null;
  const date = parse(value, 'yyyy:MM:dd HH:mm:ss', new Date());
  // A camera whose clock was never set reports the epoch or earlier.
  return isValid(date) && date.getFullYear() > 1970 ? date.getTime() : null;
}
