import { countOpenDays, getObstacleInput, obstacleInputSchema } from '@/models/obstacle';
import { deleteEntry } from '@/services/journal/entries';
import { listObstacles } from '@/services/journal/obstacleQueries';
import {
  createObstacle,
  deleteObstacle,
  restoreObstacle,
  setObstacleResolution,
  updateObstacle,
} from '@/services/journal/obstacles';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import {
  editEntry,
  FREE_TIER,
  insertEntry,
  insertProject,
  PRO_TIER,
  readRecord,
} from '@/test/support/journalBuilders';

import { buildObstacleInput, insertObstacle } from './obstacleBuilders';

let database;
let projectId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
});

const addObstacle = (fields = {}) => insertObstacle(database, { projectId, ...fields });
const addEntry = (fields = {}) => insertEntry(database, { projectId, ...fields });
const readObstacles = () => listObstacles(database, { projectId });
const readLinkedEntryIds = async () => getObstacleInput((await readObstacles())[0]).entryIds;

/** Reads the first obstacle, and returns a function that saves changes against that version. */
async function beginEdit() {
  const [obstacle] = await readObstacles();
  const baseInput = getObstacleInput(obstacle);
  return (changes) =>
    updateObstacle(database, PRO_TIER, obstacle.id, { ...baseInput, ...changes }, baseInput);
}

describe('input', () => {
  test.each([
    ['obstacleTitleRequired', { title: ' \n ' }],
    ['obstacleTitleTooLong', { title: 'a'.repeat(81) }],
    ['obstacleDetailTooLong', { detail: 'a'.repeat(2001) }],
  ])('is rejected with %s', async (message, fields) => {
    await expect(addObstacle(fields)).rejects.toThrow(message);
  });

  test('limits count graphemes', () => {
    const input = buildObstacleInput({ title: '👩‍🔧'.repeat(80), detail: '👩‍🔧'.repeat(2000) });

    expect(obstacleInputSchema.parse(input)).toEqual(input);
  });
});

describe('listObstacles', () => {
  test('returns open obstacles, then the latest resolved', async () => {
    await addObstacle({ title: 'Open' });
    const earlier = await addObstacle({ title: 'Earlier' });
    const later = await addObstacle({ title: 'Later' });
    await setObstacleResolution(database, PRO_TIER, earlier.id, 1000);
    await setObstacleResolution(database, PRO_TIER, later.id, 2000);

    expect((await readObstacles()).map(({ title }) => title)).toEqual(['Open', 'Later', 'Earlier']);
  });

  test('returns linked entries newest first, with their first photo', async () => {
    const older = await addEntry({ localDate: '2026-03-01' });
    const newer = await addEntry({ localDate: '2026-03-02', photoCount: 2 });
    await addObstacle({ entryIds: [older.id, newer.id] });

    expect((await readObstacles())[0].linkedEntries).toEqual([
      { id: newer.id, firstPhotoId: newer.photoIds[0] },
      { id: older.id, firstPhotoId: null },
    ]);
  });

  test('omits a deleted entry', async () => {
    const entry = await addEntry();
    await addObstacle({ entryIds: [entry.id] });
    await deleteEntry(database, entry.id);

    expect(await readLinkedEntryIds()).toEqual([]);
  });

  test('filters by entryId', async () => {
    const { id } = await addObstacle();
    await addObstacle({ title: 'Unrelated' });
    const entry = await addEntry({ obstacleIds: [id] });

    expect(await listObstacles(database, { projectId, entryId: entry.id })).toMatchObject([{ id }]);
  });
});

describe('updateObstacle', () => {
  test('writes nothing for unchanged input', async () => {
    const obstacle = await addObstacle();
    const saveEdit = await beginEdit();

    expect(await saveEdit({})).toEqual(obstacle);
  });

  test('keeps a concurrent change to another field', async () => {
    await addObstacle();
    const saveEdit = await beginEdit();
    const saveConcurrentEdit = await beginEdit();
    await saveConcurrentEdit({ detail: 'Try a washer' });

    expect(await saveEdit({ title: 'Arm slips' })).toMatchObject({
      title: 'Arm slips',
      detail: 'Try a washer',
    });
  });

  test('replaces one link with another', async () => {
    const [previousEntry, nextEntry] = [await addEntry(), await addEntry()];
    await addObstacle({ entryIds: [previousEntry.id] });
    const saveEdit = await beginEdit();
    await saveEdit({ entryIds: [nextEntry.id] });

    expect(await readLinkedEntryIds()).toEqual([nextEntry.id]);
  });

  test('keeps a concurrent link', async () => {
    const { id } = await addObstacle();
    const saveEdit = await beginEdit();
    const entry = await addEntry({ obstacleIds: [id] });
    await saveEdit({ title: 'Arm slips' });

    expect(await readLinkedEntryIds()).toEqual([entry.id]);
  });

  test('counts a link that was added from both sides once', async () => {
    const { id } = await addObstacle();
    const entry = await addEntry();
    const saveEdit = await beginEdit();
    await editEntry(database, entry.id, { obstacleIds: [id] });
    await saveEdit({ entryIds: [entry.id] });

    expect(await readLinkedEntryIds()).toEqual([entry.id]);
  });

  test('restores an obstacle that was deleted during the edit', async () => {
    const { id } = await addObstacle();
    const saveEdit = await beginEdit();
    await deleteObstacle(database, PRO_TIER, id);
    await saveEdit({ detail: 'Try a washer' });

    expect(await readObstacles()).toMatchObject([{ id, detail: 'Try a washer' }]);
  });
});

test('createObstacle stores nothing when an entry belongs to another project', async () => {
  const otherProject = await insertProject(database);
  const entry = await addEntry({ projectId: otherProject.id });

  await expect(addObstacle({ entryIds: [entry.id] })).rejects.toThrow('does not belong');
  expect(await readObstacles()).toEqual([]);
});

test('restoreObstacle recovers the links', async () => {
  const entry = await addEntry();
  const { id } = await addObstacle({ entryIds: [entry.id] });
  await deleteObstacle(database, PRO_TIER, id);
  await restoreObstacle(database, PRO_TIER, id);

  expect(await readLinkedEntryIds()).toEqual([entry.id]);
});

describe('without Pro', () => {
  const input = buildObstacleInput({ title: 'Arm slips' });

  test.each([
    ['creating', () => createObstacle(database, FREE_TIER, projectId, input)],
    ['editing', (id) => updateObstacle(database, FREE_TIER, id, input, buildObstacleInput())],
    ['resolving', (id) => setObstacleResolution(database, FREE_TIER, id, 1000)],
    ['reopening', (id) => setObstacleResolution(database, FREE_TIER, id, null)],
    ['deleting', (id) => deleteObstacle(database, FREE_TIER, id)],
    ['restoring', (id) => restoreObstacle(database, FREE_TIER, id)],
  ])('%s is rejected', async (_name, writeObstacle) => {
    const obstacle = await addObstacle();

    await expect(writeObstacle(obstacle.id)).rejects.toMatchObject({ code: 'proRequired' });
    expect(await readRecord(database, 'obstacle', obstacle.id)).toEqual(obstacle);
  });
});

describe('countOpenDays', () => {
  const openedAt = new Date('2026-03-01T23:30').getTime();

  test('counts to today while the obstacle is open', () => {
    expect(countOpenDays({ openedAt, resolvedAt: null }, '2026-03-31')).toBe(30);
  });

  test('counts calendar days to resolvedAt', () => {
    const resolvedAt = new Date('2026-03-02T00:30').getTime();

    expect(countOpenDays({ openedAt, resolvedAt }, '2026-03-31')).toBe(1);
  });

  test('returns 0 when openedAt is in the future', () => {
    expect(countOpenDays({ openedAt, resolvedAt: null }, '2026-02-27')).toBe(0);
  });
});
