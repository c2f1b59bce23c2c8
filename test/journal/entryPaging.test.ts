import { deleteEntry } from '@/services/journal/entries';
import { listEntries } from '@/services/journal/entryQueries';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';

let database;
let projectId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
});

async function insertMarchEntries(dayNumbers, fields = {}) {
  const ids = [];
  for (const dayNumber of dayNumbers) {
    const localDate = `2026-03-0${dayNumber}`;
    ids.push((await insertEntry(database, { projectId, localDate, ...fields })).id);
  }
  return ids;
}

async function listIdsByPage(query) {
  const page = await listEntries(database, { ...query, limit: 2 });
  if (page.length === 0) return [];
  return [...page.map(({ id }) => id), ...(await listIdsByPage({ ...query, after: page.at(-1) }))];
}

test('pages from the newest entry by default', async () => {
  const ids = await insertMarchEntries([5, 4, 3, 2, 1]);

  expect(await listIdsByPage({ projectId })).toEqual(ids);
});

test('pages from the oldest entry', async () => {
  const ids = await insertMarchEntries([1, 2, 3, 4, 5]);

  expect(await listIdsByPage({ projectId, order: 'oldestFirst' })).toEqual(ids);
});

test('lists entries with the same timestamp once each', async () => {
  const ids = await insertMarchEntries([1, 1, 1, 1, 1]);

  expect(await listIdsByPage({ projectId, order: 'oldestFirst' })).toEqual(ids.sort());
});

test('continues after a cursor whose entry was deleted', async () => {
  const [newestId, ...olderIds] = await insertMarchEntries([3, 2, 1]);
  const [cursor] = await listEntries(database, { projectId, limit: 1 });

  await deleteEntry(database, newestId);

  expect(await listIdsByPage({ projectId, after: cursor })).toEqual(olderIds);
});

test('repeats no entry when one is inserted before the cursor', async () => {
  const ids = await insertMarchEntries([3, 2, 1]);
  const [cursor] = await listEntries(database, { projectId, limit: 1 });

  await insertMarchEntries([4]);

  expect(await listIdsByPage({ projectId, after: cursor })).toEqual(ids.slice(1));
});

test('applies the story filter to every page', async () => {
  const story = await insertStory(database, { projectId });
  const taggedIds = await insertMarchEntries([5, 3, 1], { storyIds: [story.id] });
  await insertMarchEntries([4, 2]);

  expect(await listIdsByPage({ storyId: story.id })).toEqual(taggedIds);
});

test('orders by local date when time zones reverse the order of the timestamps', async () => {
  const insertAt = (isoTime, utcOffsetMinutes) =>
    insertEntry(database, {
      projectId,
      time: { occurredAt: Date.parse(isoTime), utcOffsetMinutes, localDate: isoTime.slice(0, 10) },
    });
  const auckland = await insertAt('2026-01-01T00:30+13:00', 780);
  const kathmandu = await insertAt('2025-12-31T23:00+05:45', 345);

  expect(await listIdsByPage({ projectId })).toEqual([auckland.id, kathmandu.id]);
});
