import { minBy, sumBy } from 'es-toolkit';

import type { ActivityBucket } from './activityChart';
import type { EntryListItem } from './entry';
import type { LocalDate } from './localDate';
import type { ActivityDay } from './project';

/** How far ahead a swipe's velocity is projected. */
const PROJECTION_SECONDS = 0.15;
/** The fraction of a card that a swipe must cover. */
const SWIPE_THRESHOLD = 0.3;

/** Consecutive entries of a deck, in which index 0 is the project's newest entry. */
export interface DeckPage {
  startIndex: number;
  entries: EntryListItem[];
}

/** Returns the index change (-1, 0 or 1). Both parameters are in cards; negative is leftwards. */
export function calculateSwipeStep(translation: number, velocity: number): number {
  'worklet';
  const projectedTranslation = translation + velocity * PROJECTION_SECONDS;
  return Math.abs(projectedTranslation) < SWIPE_THRESHOLD ? 0 : -Math.sign(projectedTranslation);
}

/** Returns the deck index of the newest entry on `localDate`. */
export function getDeckIndex(days: ActivityDay[], localDate: LocalDate): number {
  return sumBy(days, (day) => (day.localDate > localDate ? day.entryCount : 0));
}

export function findDateAtIndex(days: ActivityDay[], index: number): LocalDate | undefined {
  let newerEntryCount = sumBy(days, (day) => day.entryCount);
  for (const day of days) {
    newerEntryCount -= day.entryCount;
    if (newerEntryCount <= index) return day.localDate;
  }
  return undefined;
}

/** Returns the active date nearest to `fraction` of the chart, where 0 is the newest end. */
export function findDateAtFraction(
  buckets: ActivityBucket[],
  fraction: number,
): LocalDate | undefined {
  // A bucket seeks to its newest date, except at the end of the chart: the project's first date.
  if (fraction >= 1) return buckets.at(0)?.days.at(0)?.localDate;
  const targetIndex = (1 - fraction) * (buckets.length - 1);
  const nearestBucket = minBy(
    buckets.filter((bucket) => bucket.days.length > 0),
    (bucket) => Math.abs(buckets.indexOf(bucket) - targetIndex),
  );
  return nearestBucket?.days.at(-1)?.localDate;
}

/** Returns the newest date of the next newer (`step` -1) or next older (1) active bucket. */
export function findAdjacentBucketDate(
  buckets: ActivityBucket[],
  localDate: LocalDate,
  step: -1 | 1,
): LocalDate | undefined {
  const activeBuckets = buckets.filter((bucket) => bucket.days.length > 0);
  const bucketIndex = activeBuckets.findIndex((bucket) => localDate <= bucket.lastDate);
  return activeBuckets[bucketIndex - step]?.days.at(-1)?.localDate;
}
