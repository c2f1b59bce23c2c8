import { createActivityBuckets } from '@/models/activityChart';
import {
  calculateSwipeStep,
  findAdjacentBucketDate,
  findDateAtFraction,
  findDateAtIndex,
  getDeckIndex,
} from '@/models/deck';
import { readDeckPage } from '@/services/journal/deckQueries';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';

const DAYS = [
  { localDate: '2024-03-01', entryCount: 1, storyColor: null },
  { localDate: '2024-03-02', entryCount: 1, storyColor: null },
  { localDate: '2025-03-01', entryCount: 3, storyColor: null },
  { localDate: '2026-03-01', entryCount: 2, storyColor: null },
];
const BUCKETS = createActivityBuckets(DAYS);

test.each([
  ['a long drag to the left advances', -0.5, 0, 1],
  ['a long drag to the right goes back', 0.5, 0, -1],
  ['a short, slow drag stays', -0.1, -0.2, 0],
  ['a short, fast drag advances', -0.1, -3, 1],
  ['a long drag that reverses before release stays', -0.5, 2, 0],
])('%s', (_description, translation, velocity, expectedStep) => {
  expect(calculateSwipeStep(translation, velocity)).toBe(expectedStep);
});

test('the index of a date counts the entries of newer dates', () => {
  expect(DAYS.map((day) => getDeckIndex(DAYS, day.localDate))).toEqual([6, 5, 2, 0]);
});

test.each([
  [1, '2026-03-01'],
  [2, '2025-03-01'],
  [4, '2025-03-01'],
  [6, '2024-03-01'],
])('index %i is on %s', (index, expectedDate) => {
  expect(findDateAtIndex(DAYS, index)).toBe(expectedDate);
});

test.each([
  [-0.1, '2026-03-01'],
  [0.4, '2025-03-01'],
  [0.9, '2024-03-02'],
  [1, '2024-03-01'],
])('seeking to %f of the chart selects %s', (fraction, expectedDate) => {
  expect(findDateAtFraction(BUCKETS, fraction)).toBe(expectedDate);
});

test('stepping through the chart skips empty buckets', () => {
  expect(findAdjacentBucketDate(BUCKETS, '2026-03-01', 1)).toBe('2025-03-01');
});

test('stepping stops at the end of the chart', () => {
  expect(findAdjacentBucketDate(BUCKETS, '2026-03-01', -1)).toBeUndefined();
});

test('a page starts at its index, counted from the newest entry', async () => {
  const database = createTestDatabase();
  const projectId = (await insertProject(database)).id;
  for (const { localDate } of DAYS) await insertEntry(database, { projectId, localDate });

  const page = await readDeckPage(database, { projectId, startIndex: 1, limit: 2 });

  expect(page.entries.map((entry) => entry.localDate)).toEqual(['2025-03-01', '2024-03-02']);
});
