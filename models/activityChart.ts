import { range } from 'es-toolkit';

import { addLocalDays, calculateDurationDays, type LocalDate } from './localDate';
import type { ActivityDay } from './project';

const MAX_BUCKET_COUNT = 80;

/** Consecutive dates that one tick of the activity chart represents. */
export interface ActivityBucket {
  lastDate: LocalDate;
  /** The dates in the bucket that have entries, oldest first. */
  days: ActivityDay[];
}

/**
 * Divides the dates up to the last of `days` into buckets, oldest first. The first bucket starts at
 * `startDate` or at the first of `days`, whichever is earlier.
 */
export function createActivityBuckets(
  days: ActivityDay[],
  startDate?: LocalDate,
): ActivityBucket[] {
  const firstEntryDate = days.at(0)?.localDate;
  const lastEntryDate = days.at(-1)?.localDate;
  if (!firstEntryDate || !lastEntryDate) return [];

  const firstDate = startDate && startDate < firstEntryDate ? startDate : firstEntryDate;
  const dayCount = calculateDurationDays(firstDate, lastEntryDate);
  const bucketCount = Math.min(dayCount, MAX_BUCKET_COUNT);
  const buckets = range(1, bucketCount + 1).map((bucketNumber): ActivityBucket => ({
    lastDate: addLocalDays(firstDate, Math.ceil((bucketNumber * dayCount) / bucketCount) - 1),
    days: [],
  }));
  for (const day of days) findBucket(buckets, day.localDate)?.days.push(day);
  return buckets;
}

export function findBucket(
  buckets: ActivityBucket[],
  localDate: LocalDate,
): ActivityBucket | undefined {
  return buckets.find((bucket) => localDate <= bucket.lastDate);
}
