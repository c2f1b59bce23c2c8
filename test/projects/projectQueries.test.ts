import { toProjectInput } from '@/models/project';
import { deleteEntry, restoreEntry } from '@/services/journal/entries';
import { listProjectPhotos } from '@/services/journal/projectPhotoQueries';
import {
  findDefaultProjectId,
  findProject,
  listActivityDays,
  listProjects,
} from '@/services/journal/projectQueries';
import { deleteProject, updateProject } from '@/services/journal/projects';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { editEntry, insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';

let database;
let projectId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
});

function insertEntryOn(localDate, fields = {}) {
  return insertEntry(database, { projectId, localDate, ...fields });
}

describe('statistics', () => {
  test('are zero for a new project', async () => {
    expect(await findProject(database, projectId)).toMatchObject({
      entryCount: 0,
      photoCount: 0,
      activeDayCount: 0,
      lastEntryDate: null,
    });
  });

  test('count two entries on the same date as one active day', async () => {
    await insertEntryOn('2026-03-01');
    await insertEntryOn('2026-03-01');

    expect(await findProject(database, projectId)).toMatchObject({
      entryCount: 2,
      activeDayCount: 1,
    });
  });

  test('exclude a deleted entry and its photos', async () => {
    await insertEntryOn('2026-03-01', { photoCount: 1 });
    const entry = await insertEntryOn('2026-03-03', { photoCount: 2 });

    await deleteEntry(database, entry.id);

    expect(await findProject(database, projectId)).toMatchObject({
      entryCount: 1,
      photoCount: 1,
      activeDayCount: 1,
      lastEntryDate: '2026-03-01',
    });
  });

  test('exclude a photo that was removed from its entry', async () => {
    const entry = await insertEntryOn('2026-03-01', { photoCount: 3 });

    await editEntry(database, entry.id, { photos: entry.photos.slice(1) });

    expect(await findProject(database, projectId)).toMatchObject({ photoCount: 2 });
  });

  test('include the photos of a restored entry', async () => {
    const entry = await insertEntryOn('2026-03-01', { photoCount: 3 });
    await deleteEntry(database, entry.id);

    await restoreEntry(database, entry.id);

    expect(await findProject(database, projectId)).toMatchObject({ photoCount: 3 });
  });

  test('include the photos of an entry whose note was edited', async () => {
    const entry = await insertEntryOn('2026-03-01', { photoCount: 3 });

    await editEntry(database, entry.id, { text: 'Sanded again' });

    expect(await findProject(database, projectId)).toMatchObject({ photoCount: 3 });
  });

  test('exclude the photos of another project', async () => {
    const otherProject = await insertProject(database, { name: 'Canoe' });

    await insertEntry(database, { projectId: otherProject.id, photoCount: 2 });

    expect(await findProject(database, projectId)).toMatchObject({ photoCount: 0 });
  });
});

describe('cover', () => {
  let olderEntry;
  let newerEntry;

  beforeEach(async () => {
    newerEntry = await insertEntryOn('2026-03-02', { photoCount: 2 });
    olderEntry = await insertEntryOn('2026-03-01', { photoCount: 1 });
    await insertEntryOn('2026-03-03');
  });

  async function getCoverPhotoId() {
    return (await findProject(database, projectId)).displayedCoverPhotoId;
  }

  async function listPhotoIds(query) {
    const photos = await listProjectPhotos(database, {
      projectId,
      after: null,
      entryLimit: 10,
      ...query,
    });
    return photos.map((photo) => photo.id);
  }

  test('defaults to the first photo of the latest entry with photos', async () => {
    expect(await getCoverPhotoId()).toBe(newerEntry.photoIds[0]);
  });

  test('is the chosen photo', async () => {
    await updateProject(database, projectId, { coverPhotoId: olderEntry.photoIds[0] });

    expect(await getCoverPhotoId()).toBe(olderEntry.photoIds[0]);
  });

  test('returns to the default when the chosen photo is deleted', async () => {
    await updateProject(database, projectId, { coverPhotoId: olderEntry.photoIds[0] });

    await deleteEntry(database, olderEntry.id);

    expect(await getCoverPhotoId()).toBe(newerEntry.photoIds[0]);
  });

  test('is unset in the editor when the chosen photo is deleted', async () => {
    await updateProject(database, projectId, { coverPhotoId: olderEntry.photoIds[0] });

    await deleteEntry(database, olderEntry.id);

    expect(toProjectInput(await findProject(database, projectId)).coverPhotoId).toBeNull();
  });

  test('options are ordered by entry, newest first', async () => {
    expect(await listPhotoIds()).toEqual([...newerEntry.photoIds, ...olderEntry.photoIds]);
  });

  test('options skip entries without photos when filling a page', async () => {
    expect(await listPhotoIds({ entryLimit: 1 })).toEqual(newerEntry.photoIds);
  });

  test('options continue after the cursor of the previous page', async () => {
    const [photo] = await listProjectPhotos(database, { projectId, after: null, entryLimit: 1 });

    expect(await listPhotoIds({ after: photo.entry })).toEqual(olderEntry.photoIds);
  });

  test('options exclude the photos of a deleted entry', async () => {
    await deleteEntry(database, newerEntry.id);

    expect(await listPhotoIds()).toEqual(olderEntry.photoIds);
  });
});

describe('with a more recently active project', () => {
  let recentProjectId;

  beforeEach(async () => {
    recentProjectId = (await insertProject(database, { name: 'Canoe' })).id;
    await insertEntryOn('2026-03-02', { projectId: recentProjectId });
    await insertEntryOn('2026-03-01');
  });

  test('lists that project first', async () => {
    expect(await listProjects(database)).toMatchObject([
      { id: recentProjectId },
      { id: projectId },
    ]);
  });

  test('defaults to the last-used project', async () => {
    expect(await findDefaultProjectId(database, projectId)).toBe(projectId);
  });

  test('defaults to that project once the last-used one is deleted', async () => {
    await deleteProject(database, projectId);

    expect(await findDefaultProjectId(database, projectId)).toBe(recentProjectId);
  });
});

test('finds no deleted project', async () => {
  await deleteProject(database, projectId);

  expect(await findProject(database, projectId)).toBeNull();
});

test('lists activity days oldest first, with their entry count and story color', async () => {
  const story = await insertStory(database, { projectId });
  await insertEntryOn('2026-03-03');
  await insertEntryOn('2026-03-01');
  await insertEntryOn('2026-03-01', { storyIds: [story.id] });

  expect(await listActivityDays(database, projectId)).toEqual([
    { localDate: '2026-03-01', entryCount: 2, storyColor: story.color },
    { localDate: '2026-03-03', entryCount: 1, storyColor: null },
  ]);
});
