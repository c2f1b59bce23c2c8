import { purgeDeletedItems } from '@/services/deletion/purgeDeletedItems';
import { runMaintenance } from '@/services/deletion/runMaintenance';
import { deleteEntry } from '@/services/journal/entries';
import { editEntry, insertStory } from '@/test/support/journalBuilders';

import {
  advanceDays,
  createSyncedPair,
  listVisibleNotes,
  syncDevices,
} from './support/syncDevices';

let cloud;
let phone;
let tablet;
let projectId;
let entryId;
let photoIds;

beforeEach(async () => {
  ({ cloud, phone, tablet, projectId, entryId, photoIds } = await createSyncedPair({
    photoCount: 1,
  }));
});

afterEach(() => jest.restoreAllMocks());

test('the purge of a removed tag removes nothing from the cloud', async () => {
  const deleteTombstones = jest.spyOn(phone.syncStore, 'deleteTombstones');
  const story = await insertStory(phone.database, { projectId });
  await editEntry(phone.database, entryId, { storyIds: [story.id] });
  await editEntry(phone.database, entryId, { storyIds: [] });
  advanceDays(30);

  await runMaintenance(phone);
  await syncDevices(phone);

  const { records } = await cloud.pullSinceToken(null);
  expect(records).toContainEqual(expect.objectContaining({ type: 'entryStory', purged: true }));
  expect(deleteTombstones).not.toHaveBeenCalled();
});

describe('Delete now with a full cloud', () => {
  beforeEach(async () => {
    cloud.setStorageFull(true);
    await deleteEntry(phone.database, entryId);
    await purgeDeletedItems(phone, [{ type: 'entry', id: entryId }]);
  });

  test('syncs the deletion in the storage that its photos free', async () => {
    jest.spyOn(phone.syncStore, 'deleteAssets').mockImplementation(async (deletedIds) => {
      await cloud.deleteAssets(deletedIds);
      cloud.setStorageFull(false);
    });

    await syncDevices(phone, tablet);

    expect(await listVisibleNotes(tablet)).toEqual([]);
  });

  test('removes the photo files even when the cloud stays full', async () => {
    await phone.engine.syncNow();

    expect(phone.engine.status.getState().state).toBe('storageFull');
    expect(await cloud.downloadAsset(photoIds[0], jest.fn())).toBe(false);
  });

  test('gets the photos back when another device edits the entry later', async () => {
    await phone.engine.syncNow();
    advanceDays(1);
    await editEntry(tablet.database, entryId, { text: '25 Nm' });
    cloud.setStorageFull(false);

    await syncDevices(tablet, phone);

    expect(await phone.photoStorage.listPhotoIds()).toEqual(photoIds);
  });
});
