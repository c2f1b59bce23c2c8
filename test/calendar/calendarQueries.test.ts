import { countEntriesByDate } from '@/services/journal/calendarQueries';
import { storeDraft } from '@/services/journal/drafts';
import { deleteEntry } from '@/services/journal/entries';
import { deleteProject } from '@/services/journal/projects';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { buildDraft, insertEntry, insertProject } from '@/test/support/journalBuilders';

const localDate = '2026-03-01';
let database;
let projectId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
});

test('includes the first and last date of the year and no other year', async () => {
  for (const date of ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01']) {
    await insertEntry(database, { projectId, localDate: date });
  }

  expect(await countEntriesByDate(database, { year: 2026 })).toEqual({
    '2026-01-01': 1,
    '2026-12-31': 1,
  });
});

test('counts an entry on the date of the time zone where it was written', async () => {
  const time = {
    occurredAt: Date.parse('2026-01-01T00:30+13:00'),
    utcOffsetMinutes: 780,
    localDate: '2026-01-01',
  };
  await insertEntry(database, { projectId, time });

  expect(await countEntriesByDate(database, { year: 2026 })).toEqual({ '2026-01-01': 1 });
});

test('excludes drafts', async () => {
  await storeDraft(database, buildDraft({ projectId, localDate }));

  expect(await countEntriesByDate(database, { year: 2026 })).toEqual({});
});

test('excludes deleted entries', async () => {
  await deleteEntry(database, (await insertEntry(database, { projectId, localDate })).id);

  expect(await countEntriesByDate(database, { year: 2026 })).toEqual({});
});

describe('with entries of two projects on one date', () => {
  beforeEach(async () => {
    await insertEntry(database, { projectId, localDate });
    await insertEntry(database, { projectId: (await insertProject(database)).id, localDate });
  });

  test('counts both', async () => {
    expect(await countEntriesByDate(database, { year: 2026 })).toEqual({ [localDate]: 2 });
  });

  test('counts only the filtered project', async () => {
    expect(await countEntriesByDate(database, { year: 2026, projectId })).toEqual({
      [localDate]: 1,
    });
  });

  test('excludes a deleted project', async () => {
    await deleteProject(database, projectId);

    expect(await countEntriesByDate(database, { year: 2026 })).toEqual({ [localDate]: 1 });
  });
});
