import { v4 as generateUuid } from 'uuid';

import { drafts } from '@/services/database/schema/drafts';
import {
  cloudPurgeQueue,
  purgedTombstones,
  syncQueue,
} from '@/services/database/schema/recordState';
import { listRecentlyDeleted } from '@/services/deletion/listRecentlyDeleted';
import { purgeDeletedItems } from '@/services/deletion/purgeDeletedItems';
import { runMaintenance } from '@/services/deletion/runMaintenance';
import { storeDraft } from '@/services/journal/drafts';
import { deleteEntry, restoreEntry } from '@/services/journal/entries';
import { findEntry } from '@/services/journal/entryQueries';
import { deleteProject } from '@/services/journal/projects';
import { deleteStory } from '@/services/journal/stories';
import { createPhotoStorage, getPhotoFileName } from '@/services/photos/photoStorage';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import {
  buildDraft,
  editEntry,
  insertEntry,
  insertProject,
  insertStory,
  readRecord,
  readTable,
} from '@/test/support/journalBuilders';
import { advanceDays } from '@/test/sync/support/syncDevices';

let database;
let photoStorage;
let fileNames;
let encodeJpeg;
let project;
let entry;

function storeFileInEarlierLaunch(photoId) {
  fileNames.add(getPhotoFileName(photoId, 'full'));
}

async function storeDraftWithPhoto() {
  const draft = buildDraft({ projectId: project.id, photoCount: 1 });
  await storeDraft(database, draft);
  storeFileInEarlierLaunch(draft.content.photos[0].id);
  return draft.content.photos[0].id;
}

beforeEach(async () => {
  database = createTestDatabase();
  fileNames = new Set();
  encodeJpeg = jest.fn(async (uri) => ({ uri, width: 4, height: 3 }));
  photoStorage = createPhotoStorage(
    {
      findFileUri: (fileName) => (fileNames.has(fileName) ? fileName : null),
      listFileNames: async () => [...fileNames],
      copyFile: async (_, fileName) => void fileNames.add(fileName),
      deleteFile: async (fileName) => void fileNames.delete(fileName),
    },
    { encodeJpeg, deleteTemporaryFile: () => undefined },
  );
  project = await insertProject(database);
  entry = await insertEntry(database, { projectId: project.id, photoCount: 2 });
  entry.photoIds.forEach(storeFileInEarlierLaunch);
});

afterEach(() => jest.restoreAllMocks());

describe('listRecentlyDeleted', () => {
  test('describes a project', async () => {
    await deleteProject(database, project.id);

    expect(await listRecentlyDeleted(database)).toMatchObject([
      {
        type: 'project',
        name: 'Desk Lamp',
        entryCount: 1,
        photoCount: 2,
        thumbnailPhotoId: entry.photoIds[0],
      },
    ]);
  });

  test('describes an entry', async () => {
    await deleteEntry(database, entry.id);

    expect(await listRecentlyDeleted(database)).toMatchObject([
      {
        type: 'entry',
        projectName: 'Desk Lamp',
        preview: 'Sanded the base',
        photoCount: 2,
        thumbnailPhotoId: entry.photoIds[0],
      },
    ]);
  });

  test('omits a deleted entry of a deleted project', async () => {
    await deleteEntry(database, entry.id);
    await deleteProject(database, project.id);

    expect(await listRecentlyDeleted(database)).toMatchObject([{ id: project.id }]);
  });

  test('lists the latest deletion first', async () => {
    const otherProject = await insertProject(database);
    await deleteProject(database, otherProject.id);
    advanceDays(1);
    await deleteEntry(database, entry.id);

    expect(await listRecentlyDeleted(database)).toMatchObject([
      { id: entry.id },
      { id: otherProject.id },
    ]);
  });

  test.each([
    [-5, 30],
    [0, 30],
    [29.5, 1],
    [45, 0],
  ])('after %d days, reports %d days left', async (dayCount, daysLeft) => {
    await deleteEntry(database, entry.id);
    advanceDays(dayCount);

    expect(await listRecentlyDeleted(database)).toMatchObject([{ daysLeft }]);
  });
});

describe('purgeDeletedItems', () => {
  async function purgeProject() {
    await deleteProject(database, project.id);
    await purgeDeletedItems({ database, photoStorage }, [{ type: 'project', id: project.id }]);
  }

  test('leaves a deleted descendant a tombstone with its unchanged updatedAt', async () => {
    await deleteEntry(database, entry.id);
    const { id, updatedAt } = await readRecord(database, 'entry', entry.id);
    advanceDays(1);

    await purgeProject();

    expect(await readTable(database, purgedTombstones)).toContainEqual({
      type: 'entry',
      id,
      updatedAt,
    });
  });

  test('queues no tombstone for a live descendant', async () => {
    await purgeProject();

    expect(await readTable(database, syncQueue)).toEqual([{ type: 'project', id: project.id }]);
  });

  test('queues every purged id for removal from the cloud', async () => {
    await purgeProject();

    const ids = (await readTable(database, cloudPurgeQueue)).map(({ id }) => id);
    expect(ids.sort()).toEqual([project.id, entry.id, ...entry.photoIds].sort());
  });

  test('removes the drafts and every photo file', async () => {
    await storeDraftWithPhoto();

    await purgeProject();

    expect(await readTable(database, drafts)).toEqual([]);
    expect(await photoStorage.listPhotoIds()).toEqual([]);
  });

  test('keeps an item that was restored after it was listed', async () => {
    await deleteEntry(database, entry.id);
    const items = await listRecentlyDeleted(database);
    await restoreEntry(database, entry.id);

    await purgeDeletedItems({ database, photoStorage }, items);

    expect(await findEntry(database, entry.id)).toEqual(entry);
  });
});

describe('runMaintenance', () => {
  async function runMaintenanceAfterDays(dayCount) {
    advanceDays(dayCount);
    await runMaintenance({ database, photoStorage });
  }

  test('keeps a deleted entry and its files for 29 days', async () => {
    await deleteEntry(database, entry.id);

    await runMaintenanceAfterDays(29);

    expect(await listRecentlyDeleted(database)).toHaveLength(1);
    expect(await photoStorage.listPhotoIds()).toEqual(entry.photoIds);
  });

  test('purges a deleted entry and its files after 30 days', async () => {
    await deleteEntry(database, entry.id);

    await runMaintenanceAfterDays(30);

    expect(await readRecord(database, 'entry', entry.id)).toBeUndefined();
    expect(await photoStorage.listPhotoIds()).toEqual([]);
  });

  test('keeps the entries of a purged story', async () => {
    const story = await insertStory(database, { projectId: project.id });
    await editEntry(database, entry.id, { storyIds: [story.id] });
    await deleteStory(database, story.id);

    await runMaintenanceAfterDays(30);

    expect(await readRecord(database, 'story', story.id)).toBeUndefined();
    expect(await findEntry(database, entry.id)).toEqual(entry);
  });

  test('removes an unreferenced file of an earlier launch', async () => {
    storeFileInEarlierLaunch(generateUuid());

    await runMaintenanceAfterDays(0);

    expect(await photoStorage.listPhotoIds()).toEqual(entry.photoIds);
  });

  test('keeps a file that only a draft references', async () => {
    const photoId = await storeDraftWithPhoto();

    await runMaintenanceAfterDays(90);

    expect(await photoStorage.listPhotoIds()).toContain(photoId);
  });

  test('keeps a file that this launch stored but has not referenced yet', async () => {
    const photoId = generateUuid();
    await photoStorage.copyPhoto(photoId, 'archive/photo.jpg');

    await runMaintenanceAfterDays(1);

    expect(await photoStorage.listPhotoIds()).toContain(photoId);
  });

  test('keeps a file whose thumbnail is still being encoded', async () => {
    const photoId = generateUuid();
    encodeJpeg.mockImplementation(async (uri) => {
      await runMaintenanceAfterDays(0);
      return { uri, width: 4, height: 3 };
    });

    await photoStorage.importPhoto(photoId, 'camera/photo.jpg');

    expect(photoStorage.findPhotoUri(photoId, 'full')).not.toBeNull();
  });
});
