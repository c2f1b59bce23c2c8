import { sortBy, times } from 'es-toolkit/compat';

import { encodeWireRecord, mergeWireRecords } from '@/models/wireRecord';
import {
  buildEntryVersion,
  buildPhotoVersion,
  buildPurgedTombstone,
  reviseEntryVersion,
} from '@/test/merge/versionBuilders';

import { buildFileUri, type CloudFactory } from './testCloud';

/** Calls a store in the order that the engine does, and holds the device's token. */
async function connectClient(cloud) {
  const store = cloud.createStore();
  let token = null;

  async function pullRecords() {
    await store.getAccountStatus();
    const records = [];
    let page;
    do {
      page = await store.pullSinceToken(token);
      token = page.isResyncRequired ? null : page.token;
      records.push(...page.records);
    } while (page.hasMore && !page.isResyncRequired);
    return { records, isResyncRequired: page.isResyncRequired };
  }

  async function pushRecords(records) {
    ({ token } = await store.pushRecords(records, token));
  }

  async function downloadPhoto(photoId) {
    let fileUri = null;
    const isFound = await store.downloadAsset(photoId, async (uri) => void (fileUri = uri));
    return { isFound, fileUri };
  }

  return { store, pullRecords, pushRecords, downloadPhoto, firstPull: await pullRecords() };
}

const buildWireEntry = (fields = {}) => encodeWireRecord(buildEntryVersion(fields));

/** Declares the behaviour that the engine requires of every SyncStore. */
export function describeSyncStoreContract(storeName: string, createCloud: CloudFactory) {
  describe(`SyncStore contract: ${storeName}`, () => {
    let cloud;
    let phone;
    let tablet;

    beforeEach(async () => {
      cloud = await createCloud();
      phone = await connectClient(cloud);
      tablet = await connectClient(cloud);
    });

    afterEach(() => cloud.close?.());

    /** Returns what a new device holds after it has merged everything in the cloud. */
    async function readMergedRecords() {
      const { firstPull } = await connectClient(cloud);
      const { winners, conflicts, unreadableRecords } = mergeWireRecords(firstPull.records);
      return [...winners, ...conflicts, ...unreadableRecords];
    }

    async function uploadPhoto() {
      const photo = encodeWireRecord(buildPhotoVersion());
      await phone.pushRecords([photo]);
      await phone.store.uploadAsset(photo.id, buildFileUri(photo.id));
      return photo;
    }

    test('reports the same account to every device', async () => {
      const account = await phone.store.getAccountStatus();

      expect(account).toEqual({ state: 'available', accountId: expect.any(String) });
      expect(await tablet.store.getAccountStatus()).toEqual(account);
    });

    test('starts empty', () => {
      expect(phone.firstPull).toEqual({ records: [], isResyncRequired: false });
    });

    test('delivers a record unchanged', async () => {
      const entry = buildWireEntry({ text: '木材 👩‍🔧 3/16" \\ <b>\n--boundary' });
      await phone.pushRecords([entry]);

      expect(await tablet.pullRecords()).toEqual({ records: [entry], isResyncRequired: false });
    });

    test('returns nothing when the token is current', async () => {
      await phone.pushRecords([buildWireEntry()]);
      await tablet.pullRecords();

      expect(await tablet.pullRecords()).toEqual({ records: [], isResyncRequired: false });
    });

    test('delivers a push that exceeds one request and one page', async () => {
      const entries = times(450, () => buildWireEntry({ text: 'oak '.repeat(500) }));
      await phone.pushRecords(entries);

      expect(sortBy((await tablet.pullRecords()).records, 'id')).toEqual(sortBy(entries, 'id'));
    });

    test('accepts a repeated push', async () => {
      const entry = buildWireEntry();
      await phone.pushRecords([entry]);
      await phone.pushRecords([entry]);

      expect(await readMergedRecords()).toEqual([entry]);
    });

    test('does not let an older version overwrite a newer one', async () => {
      const entry = buildWireEntry();
      const revisedEntry = reviseEntryVersion(entry, 'Oiled the base', 2000);
      await phone.pushRecords([revisedEntry]);
      await tablet.pushRecords([entry]);

      expect(await readMergedRecords()).toEqual([revisedEntry]);
    });

    test.each([
      ['earlier', 2000],
      ['later', 4000],
    ])('keeps both notes when a concurrent push is %s', async (_, updatedAt) => {
      const entry = buildWireEntry();
      await phone.pushRecords([entry]);
      await tablet.pullRecords();
      await phone.pushRecords([reviseEntryVersion(entry, '25 Nm', 3000)]);
      await tablet.pushRecords([reviseEntryVersion(entry, 'use washers', updatedAt)]);

      const notes = (await readMergedRecords()).map(({ bodyPlain }) => bodyPlain);
      expect(notes.sort()).toEqual(['25 Nm', 'use washers']);
    });

    test('does not overwrite a record of a newer format version', async () => {
      const entry = buildWireEntry();
      const futureEntry = { ...entry, formatVersion: 99, mood: 'pleased' };
      await phone.pushRecords([futureEntry]);
      await tablet.pushRecords([{ ...entry, updatedAt: 2000 }]);

      expect(await readMergedRecords()).toContainEqual(futureEntry);
    });

    test('deleteTombstones removes only the content of its keys', async () => {
      const [purgedEntry, keptEntry] = [buildWireEntry(), buildWireEntry()];
      const futureEntry = { ...buildWireEntry(), formatVersion: 99 };
      await phone.pushRecords([purgedEntry, keptEntry, futureEntry]);
      await phone.store.deleteTombstones([purgedEntry]);

      expect(await readMergedRecords()).toEqual([keptEntry, futureEntry]);
    });

    test('deleteTombstones leaves a purged tombstone and none of its content', async () => {
      const entry = buildWireEntry();
      const tombstone = encodeWireRecord(buildPurgedTombstone(entry, 2000));
      await phone.pushRecords([entry]);
      await phone.pushRecords([tombstone]);
      await phone.store.deleteTombstones([entry]);

      expect((await connectClient(cloud)).firstPull).toEqual({
        records: [tombstone],
        isResyncRequired: false,
      });
    });

    test('deleteTombstones of an unknown key requires no resync', async () => {
      await phone.store.deleteTombstones([buildPhotoVersion()]);

      expect((await tablet.pullRecords()).isResyncRequired).toBe(false);
    });

    test('requires a resync when content that the device just pushed is removed', async () => {
      const entry = buildWireEntry();
      await tablet.pushRecords([entry]);
      await phone.pullRecords();
      await phone.store.deleteTombstones([entry]);

      expect((await tablet.pullRecords()).isResyncRequired).toBe(true);
    });

    test('requires a resync when only a photo file is removed', async () => {
      const photo = buildPhotoVersion();
      await tablet.store.uploadAsset(photo.id, buildFileUri(photo.id));
      await phone.pullRecords();
      await phone.store.deleteTombstones([photo]);

      expect((await tablet.pullRecords()).isResyncRequired).toBe(true);
    });

    test('requires a resync after the data is erased', async () => {
      await phone.pushRecords([buildWireEntry()]);
      await cloud.eraseData();

      expect((await phone.pullRecords()).isResyncRequired).toBe(true);
    });

    test('accepts the same record and file again after the data is erased', async () => {
      const photo = await uploadPhoto();
      await cloud.eraseData();
      await phone.pullRecords();
      await phone.pullRecords();
      await phone.pushRecords([photo]);
      await phone.store.uploadAsset(photo.id, buildFileUri(photo.id));

      const newDevice = await connectClient(cloud);
      expect(newDevice.firstPull.records).toEqual([photo]);
      expect((await newDevice.downloadPhoto(photo.id)).isFound).toBe(true);
    });

    test('delivers a photo file byte for byte', async () => {
      const photo = await uploadPhoto();
      await tablet.pullRecords();

      expect(await tablet.downloadPhoto(photo.id)).toEqual({
        isFound: true,
        fileUri: buildFileUri(photo.id),
      });
    });

    test('skips the upload of a file that exists', async () => {
      const photo = await uploadPhoto();
      await tablet.pullRecords();
      await tablet.store.uploadAsset(photo.id, buildFileUri('other bytes'));

      expect((await tablet.downloadPhoto(photo.id)).fileUri).toBe(buildFileUri(photo.id));
    });

    test('uploads a file again after another device removed it', async () => {
      const photo = await uploadPhoto();
      await tablet.pullRecords();
      await phone.store.deleteAssets([photo.id]);
      await tablet.pullRecords();
      await tablet.pullRecords();
      await tablet.store.uploadAsset(photo.id, buildFileUri(photo.id));

      const newDevice = await connectClient(cloud);
      expect((await newDevice.downloadPhoto(photo.id)).isFound).toBe(true);
    });

    test('reports a file that was never uploaded', async () => {
      expect(await tablet.downloadPhoto(buildPhotoVersion().id)).toEqual({
        isFound: false,
        fileUri: null,
      });
    });

    test('deleteTombstones removes the file of a photo', async () => {
      const photo = await uploadPhoto();
      await phone.store.deleteTombstones([photo]);

      const newDevice = await connectClient(cloud);
      expect((await newDevice.downloadPhoto(photo.id)).isFound).toBe(false);
    });

    describe('when the storage is full', () => {
      let photo;

      beforeEach(async () => {
        photo = await uploadPhoto();
        await tablet.pullRecords();
        cloud.setStorageFull(true);
      });

      test('refuses a push', async () => {
        await expect(phone.pushRecords([buildWireEntry()])).rejects.toMatchObject({
          code: 'storageFull',
        });
      });

      test('deleteAssets removes the file of a photo', async () => {
        await phone.store.deleteAssets([photo.id]);

        const newDevice = await connectClient(cloud);
        expect((await newDevice.downloadPhoto(photo.id)).isFound).toBe(false);
      });

      test('delivers the records after deleteAssets', async () => {
        await phone.store.deleteAssets([photo.id]);

        expect(await readMergedRecords()).toEqual([photo]);
      });

      test('requires a resync after deleteAssets', async () => {
        await phone.store.deleteAssets([photo.id]);

        expect((await tablet.pullRecords()).isResyncRequired).toBe(true);
      });
    });
  });
}
