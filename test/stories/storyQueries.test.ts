import { createSyncFields, writeRecords } from '@/services/database/writeRecords';
import { deleteEntry } from '@/services/journal/entries';
import { deleteProject } from '@/services/journal/projects';
import { findLatestStoryPhotoId } from '@/services/journal/storyPhotoQueries';
import { findStory, listStories } from '@/services/journal/storyQueries';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { editEntry, insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';

let database;
let projectId;
let storyId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
  storyId = (await insertStory(database, { projectId })).id;
});

function insertTaggedEntry(fields = {}) {
  return insertEntry(database, { projectId, storyIds: [storyId], ...fields });
}

describe('findStory', () => {
  test('has no span without entries', async () => {
    expect(await findStory(database, storyId)).toMatchObject({ entryCount: 0, span: null });
  });

  test('counts one day for two entries on one date', async () => {
    await insertTaggedEntry({ localDate: '2026-05-02', clockTime: '00:05' });
    await insertTaggedEntry({ localDate: '2026-05-02', clockTime: '23:55' });

    expect(await findStory(database, storyId)).toMatchObject({
      entryCount: 2,
      span: { durationDays: 1 },
    });
  });

  test('counts 3 days across the start of daylight saving time in Berlin', async () => {
    await insertTaggedEntry({
      time: {
        occurredAt: Date.parse('2026-03-28T12:00+01:00'),
        utcOffsetMinutes: 60,
        localDate: '2026-03-28',
      },
    });
    await insertTaggedEntry({
      time: {
        occurredAt: Date.parse('2026-03-30T11:00+02:00'),
        utcOffsetMinutes: 120,
        localDate: '2026-03-30',
      },
    });

    expect((await findStory(database, storyId)).span.durationDays).toBe(3);
  });

  test('ignores a deleted entry', async () => {
    await deleteEntry(database, (await insertTaggedEntry()).id);

    expect((await findStory(database, storyId)).entryCount).toBe(0);
  });

  test('ignores a removed tag', async () => {
    await editEntry(database, (await insertTaggedEntry()).id, { storyIds: [] });

    expect((await findStory(database, storyId)).entryCount).toBe(0);
  });

  test('counts an entry with a duplicate tag once', async () => {
    const duplicateTag = {
      ...createSyncFields(),
      storyId,
      entryId: (await insertTaggedEntry()).id,
    };
    await database.runTransaction((transaction) =>
      writeRecords(transaction, 'entryStory', [duplicateTag]),
    );

    expect((await findStory(database, storyId)).entryCount).toBe(1);
  });
});

describe('listStories', () => {
  test('filters by projectId', async () => {
    const canoe = await insertProject(database, { name: 'Canoe' });
    await insertStory(database, { projectId: canoe.id, name: 'Hull' });

    expect(await listStories(database, { projectId: canoe.id })).toMatchObject([{ name: 'Hull' }]);
  });

  test('omits the stories of a deleted project', async () => {
    await deleteProject(database, projectId);

    expect(await listStories(database)).toEqual([]);
  });
});

describe('findLatestStoryPhotoId', () => {
  test('returns the first photo of the latest entry that has photos', async () => {
    const entry = await insertTaggedEntry({ localDate: '2026-05-05', photoCount: 3 });
    await insertTaggedEntry({ localDate: '2026-05-02', photoCount: 1 });
    await insertTaggedEntry({ localDate: '2026-05-10' });

    expect(await findLatestStoryPhotoId(database, storyId)).toBe(entry.photoIds[0]);
  });

  test('ignores the photos of a deleted entry', async () => {
    await deleteEntry(database, (await insertTaggedEntry({ photoCount: 1 })).id);

    expect(await findLatestStoryPhotoId(database, storyId)).toBeNull();
  });
});
