import { createActivityBuckets } from '@/models/activityChart';

const buildDays = (...dates) =>
  dates.map((localDate) => ({ localDate, entryCount: 1, storyColor: null }));

const countActiveDays = (buckets) => buckets.map((bucket) => bucket.days.length);

test('has no buckets without entries', () => {
  expect(createActivityBuckets([], '2026-03-01')).toEqual([]);
});

test('has one bucket per date in a short project', () => {
  const buckets = createActivityBuckets(buildDays('2026-03-01', '2026-03-04'));

  expect(countActiveDays(buckets)).toEqual([1, 0, 0, 1]);
});

test('extends back to an earlier start date', () => {
  const buckets = createActivityBuckets(buildDays('2026-03-03'), '2026-03-01');

  expect(countActiveDays(buckets)).toEqual([0, 0, 1]);
});

test('includes entries from before the start date', () => {
  const buckets = createActivityBuckets(buildDays('2026-03-01', '2026-03-03'), '2026-03-02');

  expect(countActiveDays(buckets)).toEqual([1, 0, 1]);
});

test('groups three years into 80 buckets', () => {
  const buckets = createActivityBuckets(buildDays('2023-03-01', '2023-03-02', '2026-03-01'));

  expect(countActiveDays(buckets)).toEqual([2, ...Array(78).fill(0), 1]);
});
