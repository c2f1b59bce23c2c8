import { range } from 'es-toolkit';

import {
  getNextRange,
  getPreviousRange,
  getRangeAround,
  INITIAL_RANGE,
} from '@/models/entryWindow';
import { addLocalDays } from '@/models/localDate';
import { findEntryCreatedAfter, readEntryWindow } from '@/services/journal/timelineQueries';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';

const ENTRY_COUNT = 720;
const database = createTestDatabase();
const entries = [];
let filter;

beforeAll(async () => {
  filter = { projectId: (await insertProject(database)).id };
  for (const index of range(ENTRY_COUNT)) {
    const localDate = addLocalDays('2024-01-01', index);
    entries.push(await insertEntry(database, { ...filter, localDate }));
  }
}, 60_000);

function readWindow(entryRange) {
  return readEntryWindow(database, { filter, order: 'oldestFirst', range: entryRange });
}

async function pageToEnd() {
  const windows = [await readWindow(INITIAL_RANGE)];
  while (windows.at(-1).hasNext) windows.push(await readWindow(getNextRange(windows.at(-1))));
  return windows;
}

async function pageToStart() {
  const windows = [await readWindow(getRangeAround(entries.at(-1)))];
  while (windows[0].previous) windows.unshift(await readWindow(getPreviousRange(windows[0])));
  return windows;
}

const getIds = (items) => items.map(({ id }) => id);

describe.each([
  ['forwards', pageToEnd],
  ['backwards', pageToStart],
])('paging %s', (_direction, readWindows) => {
  test('visits every entry in order', async () => {
    const visitedIds = (await readWindows()).flatMap((window) => getIds(window.entries));

    expect([...new Set(visitedIds)]).toEqual(getIds(entries));
  });

  test('holds at most 300 entries', async () => {
    const entryCounts = (await readWindows()).map((window) => window.entries.length);

    expect(Math.max(...entryCounts)).toBeLessThanOrEqual(300);
  });

  test('changes the entry count with each page, which scroll anchoring requires', async () => {
    const entryCounts = (await readWindows()).map((window) => window.entries.length);

    expect(entryCounts.filter((count, index) => count === entryCounts[index - 1])).toEqual([]);
  });
});

test('a window around an entry has entries on both sides of it', async () => {
  const window = await readWindow(getRangeAround(entries[400]));

  expect(getIds(window.entries)).toEqual(getIds(entries.slice(351, 451)));
});

test('a window reports the entry that precedes it', async () => {
  const window = await readWindow(getRangeAround(entries[400]));

  expect(window.previous.id).toBe(entries[350].id);
});

describe('findEntryCreatedAfter', () => {
  test('returns the last inserted entry', async () => {
    expect((await findEntryCreatedAfter(database, filter, 0)).id).toBe(entries.at(-1).id);
  });

  test('ignores an entry created before the timestamp', async () => {
    expect(await findEntryCreatedAfter(database, filter, Date.now() + 60_000)).toBeNull();
  });

  test('ignores an entry outside the filter', async () => {
    const otherProject = await insertProject(database);

    expect(await findEntryCreatedAfter(database, { projectId: otherProject.id }, 0)).toBeNull();
  });
});
