import { delay } from 'es-toolkit';

import { photoTransfers } from '@/services/database/schema/sync';
import { SyncError } from '@/services/sync/syncStore';
import { editEntry, insertEntry, readTable } from '@/test/support/journalBuilders';

import { advanceDays, createSyncedPair, storePhotos, syncDevices } from './support/syncDevices';
import { buildFileUri } from './support/testCloud';

let cloud;
let phone;
let tablet;
let projectId;
let entryId;
let uploadAsset;

beforeEach(async () => {
  ({ cloud, phone, tablet, projectId, entryId } = await createSyncedPair());
  uploadAsset = jest.spyOn(phone.syncStore, 'uploadAsset');
});

afterEach(async () => {
  await tablet.engine.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function addPhotos(device, photoCount, localDate = '2026-03-01') {
  const photos = await storePhotos(device, photoCount);
  return (await insertEntry(device.database, { projectId, photos, localDate })).photoIds;
}

async function listSyncStates() {
  return (await readTable(phone.database, photoTransfers)).map(({ syncState }) => syncState).sort();
}

describe('uploads', () => {
  test('a photo is uploading, then synced', async () => {
    await addPhotos(phone, 1);
    let statesDuringUpload;
    uploadAsset.mockImplementation(async () => void (statesDuringUpload = await listSyncStates()));

    await syncDevices(phone);

    expect([statesDuringUpload, await listSyncStates()]).toEqual([['uploading'], ['synced']]);
  });

  test('the newest entry goes first', async () => {
    const [oldPhotoId] = await addPhotos(phone, 1, '2026-01-01');
    const [newPhotoId] = await addPhotos(phone, 1, '2026-06-01');

    await syncDevices(phone);

    expect(uploadAsset.mock.calls.map(([photoId]) => photoId)).toEqual([newPhotoId, oldPhotoId]);
  });

  test('at most three run at once', async () => {
    await addPhotos(phone, 8);
    let activeCount = 0;
    const activeCounts = [];
    uploadAsset.mockImplementation(async () => {
      activeCounts.push(++activeCount);
      await delay(0);
      activeCount -= 1;
    });

    await syncDevices(phone);

    expect(Math.max(...activeCounts)).toBe(3);
  });

  test('a refused photo is marked failed and does not stop the others', async () => {
    await addPhotos(phone, 5);
    uploadAsset.mockRejectedValueOnce(new SyncError('refused', 'The upload failed'));

    await phone.engine.syncNow();

    expect(await listSyncStates()).toEqual(['failed', 'synced', 'synced', 'synced', 'synced']);
  });

  test('the next sync retries a failed photo', async () => {
    await addPhotos(phone, 1);
    uploadAsset.mockRejectedValueOnce(new SyncError('refused', 'The upload failed'));
    await phone.engine.syncNow();

    await syncDevices(phone);

    expect(await listSyncStates()).toEqual(['synced']);
  });

  test('a full cloud stops uploads but not downloads', async () => {
    const [tabletPhotoId] = await addPhotos(tablet, 1, '2026-01-01');
    await syncDevices(tablet);
    await addPhotos(phone, 10);
    uploadAsset.mockRejectedValue(new SyncError('storageFull', 'The quota is exceeded'));

    await phone.engine.syncNow();

    expect(uploadAsset).toHaveBeenCalledTimes(3);
    expect(await phone.photoStorage.listPhotoIds()).toContain(tabletPhotoId);
  });

  test('a note is pushed before the remaining photos', async () => {
    await addPhotos(phone, 10);
    const pushRecords = jest.spyOn(phone.syncStore, 'pushRecords');
    uploadAsset
      .mockImplementation(() => delay(0))
      .mockImplementationOnce(async () => {
        await editEntry(phone.database, entryId, { text: '25 Nm' });
        void phone.engine.syncNow();
      });

    await syncDevices(phone);

    expect(pushRecords.mock.invocationCallOrder[1]).toBeLessThan(
      uploadAsset.mock.invocationCallOrder[3],
    );
  });
});

describe('downloads', () => {
  let photoId;

  beforeEach(async () => {
    [photoId] = await addPhotos(phone, 1);
    await syncDevices(phone);
  });

  test('the placeholder state is downloading during the transfer', async () => {
    let stateDuringDownload;
    jest.spyOn(tablet.syncStore, 'downloadAsset').mockImplementation(async (id, storeFile) => {
      stateDuringDownload = await tablet.engine.getPlaceholderState(id);
      return cloud.downloadAsset(id, storeFile);
    });

    await syncDevices(tablet);

    expect(stateDuringDownload).toBe('downloading');
  });

  test('subscribers are notified at the start and the end', async () => {
    const listener = jest.fn();
    tablet.engine.subscribeToPlaceholderStates(listener);

    await syncDevices(tablet);

    expect(listener.mock.calls).toEqual([[photoId], [photoId]]);
  });

  test('the placeholder state is failed when the file cannot be decoded', async () => {
    jest
      .spyOn(tablet.syncStore, 'downloadAsset')
      .mockImplementation((_, storeFile) => storeFile('truncated.jpg'));

    await tablet.engine.syncNow();

    expect(await tablet.engine.getPlaceholderState(photoId)).toBe('failed');
  });

  test('a synced file that left the device is downloaded again', async () => {
    await phone.photoStorage.deletePhoto(photoId);

    await syncDevices(phone);

    expect(phone.photoStorage.findPhotoUri(photoId, 'full')).toBe(buildFileUri(photoId));
  });

  test('a synced file that left the device is downloaded after an offline launch', async () => {
    await syncDevices(tablet);
    await tablet.photoStorage.deletePhoto(photoId);
    jest.useFakeTimers();
    tablet.deviceStatus.setState({ isOnline: false });
    tablet.engine.start();
    await jest.advanceTimersByTimeAsync(0);

    tablet.deviceStatus.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(await tablet.photoStorage.listPhotoIds()).toEqual([photoId]);
  });
});

describe('a file that the cloud lacks', () => {
  let photoId;

  beforeEach(async () => {
    [photoId] = await addPhotos(phone, 1);
    uploadAsset.mockRejectedValueOnce(new SyncError('unreachable', 'The upload failed'));
    await phone.engine.syncNow();
    await syncDevices(tablet);
  });

  test('is awaited at first', async () => {
    expect(await tablet.engine.getPlaceholderState(photoId)).toBe('waiting');
    expect(tablet.engine.status.getState().awaitedPhotoCount).toBe(1);
  });

  test('is downloaded by a retry once it is uploaded', async () => {
    jest.useFakeTimers();
    tablet.engine.start();
    await jest.advanceTimersByTimeAsync(0);
    await syncDevices(phone);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await tablet.photoStorage.listPhotoIds()).toEqual([photoId]);
  });

  test('is missing after a week', async () => {
    advanceDays(7);

    await syncDevices(tablet);

    expect(await tablet.engine.getPlaceholderState(photoId)).toBe('missing');
    expect(tablet.engine.status.getState().awaitedPhotoCount).toBe(0);
  });

  test('still arrives after it was missing', async () => {
    advanceDays(7);

    await syncDevices(tablet, phone, tablet);

    expect(await tablet.photoStorage.listPhotoIds()).toEqual([photoId]);
  });
});
