import { range } from 'es-toolkit';

import { buildDriveError } from '@/dev/sync/driveStandIn/driveEndpoints';
import { buildPhotoVersion, reviseEntryVersion } from '@/test/merge/versionBuilders';
import { buildFileUri } from '@/test/sync/support/testCloud';

import { createDriveCloud, MAX_SMALL_FILE_COUNT } from './support/driveCloud';
import { buildEntry, pullAllPages, readCloudNotes } from './support/storeCalls';

const NEWER_BATCH = Buffer.from('{"formatVersion":2,"rows":[]}');

let cloud;
let phone;
let tablet;
let token;

beforeEach(async () => {
  cloud = await createDriveCloud();
  [phone, tablet] = [cloud.createStore(), cloud.createStore()];
  ({ token } = await pullAllPages(phone));
  await pullAllPages(tablet);
});

afterEach(() => cloud.close());

const buildServerError = () => buildDriveError(503, 'backendError');

/** Matches the request of `method` that has the 1-based `ordinal`. */
function matchRequest(method, ordinal = 1) {
  let matchCount = 0;
  return (request) => request.method === method && ++matchCount === ordinal;
}

function freezeListing() {
  cloud.account.staleListing = [...cloud.account.files.values()];
}

/** Pushes enough single-entry files to make a compaction due. */
async function pushSmallFiles() {
  const entries = range(MAX_SMALL_FILE_COUNT + 1).map((index) => buildEntry(`Note ${100 + index}`));
  for (const entry of entries) await phone.pushRecords([entry], token);
  return { entries, notes: entries.map(({ bodyPlain }) => bodyPlain) };
}

/** Returns a function that runs the push, and so the compaction, that follows a pull. */
async function prepareCompaction(store) {
  const page = await pullAllPages(store);
  return async () => void (await store.pushRecords([], page.token));
}

async function runCompaction(store) {
  const compact = await prepareCompaction(store);
  await compact();
}

describe('compaction', () => {
  const COMPACTION_STEPS = [
    ['a download', 'GET', 3],
    ['the upload', 'POST', 1],
    ['the check of its sources', 'GET', MAX_SMALL_FILE_COUNT + 2],
    ['the first deletion', 'DELETE', 1],
    ['a later deletion', 'DELETE', 3],
  ];

  test('merges the small files into one', async () => {
    const { notes } = await pushSmallFiles();
    await runCompaction(phone);

    expect(cloud.listFiles('batch-')).toHaveLength(1);
    expect(await readCloudNotes(cloud)).toEqual(notes);
  });

  test('requires no resync', async () => {
    await pushSmallFiles();
    const page = await pullAllPages(tablet);
    await runCompaction(phone);

    expect((await pullAllPages(tablet, page.token)).isResyncRequired).toBe(false);
  });

  test('keeps the losing note of concurrent edits', async () => {
    const entry = buildEntry();
    await phone.pushRecords([reviseEntryVersion(entry, '25 Nm', 2000)], token);
    await tablet.pushRecords([reviseEntryVersion(entry, 'use washers', 3000)], token);
    const { notes } = await pushSmallFiles();
    await runCompaction(phone);

    expect(await readCloudNotes(cloud)).toEqual(['25 Nm', ...notes, 'use washers']);
  });

  test('keeps a record of a newer formatVersion', async () => {
    const { entries } = await pushSmallFiles();
    const newerEntry = { ...entries[0], formatVersion: 99, mood: 'pleased' };
    await phone.pushRecords([newerEntry], token);
    await runCompaction(phone);

    expect((await pullAllPages(tablet)).records).toContainEqual(newerEntry);
  });

  test('keeps a file of a newer formatVersion', async () => {
    await pushSmallFiles();
    const [newerFile] = cloud.listFiles('batch-');
    newerFile.content = NEWER_BATCH;
    await runCompaction(phone);

    expect(cloud.listFiles('batch-')).toEqual([newerFile, expect.anything()]);
  });

  test.each(COMPACTION_STEPS)('loses nothing when %s fails', async (_, method, ordinal) => {
    const { notes } = await pushSmallFiles();
    const compact = await prepareCompaction(phone);
    cloud.interceptOnce(matchRequest(method, ordinal), buildServerError);

    await expect(compact()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await readCloudNotes(cloud)).toEqual(notes);
  });

  test.each(COMPACTION_STEPS)(
    'loses nothing when another device compacts before %s',
    async (_, method, ordinal) => {
      const { notes } = await pushSmallFiles();
      const compact = await prepareCompaction(phone);
      cloud.interceptOnce(matchRequest(method, ordinal), await prepareCompaction(tablet));
      await compact();

      expect(await readCloudNotes(cloud)).toEqual(notes);
    },
  );

  test.each(COMPACTION_STEPS)(
    'restores nothing that another device purges before %s',
    async (_, method, ordinal) => {
      const { entries, notes } = await pushSmallFiles();
      const compact = await prepareCompaction(phone);
      cloud.interceptOnce(matchRequest(method, ordinal), () =>
        tablet.deleteTombstones([entries[0]]),
      );
      await compact();

      expect(await readCloudNotes(cloud)).toEqual(notes.slice(1));
    },
  );

  test('does not fail the push when the storage is too full for the merged file', async () => {
    await pushSmallFiles();
    cloud.setStorageFull(true);

    await expect(runCompaction(phone)).resolves.toBeUndefined();
  });

  test('keeps a file that is pushed meanwhile', async () => {
    await pushSmallFiles();
    cloud.interceptOnce(matchRequest('POST'), async () => {
      await tablet.pushRecords([buildEntry('Wired the switch')], token);
    });
    await runCompaction(phone);

    expect(await readCloudNotes(cloud)).toContain('Wired the switch');
  });

  test('a pull finds the replacement of files that are compacted after its listing', async () => {
    const { notes } = await pushSmallFiles();
    cloud.interceptOnce(({ url }) => url.searchParams.has('alt'), await prepareCompaction(phone));

    expect(await readCloudNotes(cloud)).toEqual(notes);
  });
});

describe('purge', () => {
  const PURGE_STEPS = [
    ['the replacement file', 'POST', 1],
    ['the first store id', 'POST', 2],
    ['the deletion of the content', 'DELETE', 1],
    ['the second store id', 'POST', 3],
    ['the deletion of a store id', 'DELETE', 2],
  ];
  let purgedEntry;

  beforeEach(async () => {
    purgedEntry = buildEntry('Purged note');
    await phone.pushRecords([purgedEntry, buildEntry('Kept note')], token);
  });

  async function interruptPurge(method, ordinal) {
    cloud.interceptOnce(matchRequest(method, ordinal), buildServerError);
    await expect(phone.deleteTombstones([purgedEntry])).rejects.toThrow('503');
  }

  test.each(PURGE_STEPS)('keeps other notes when %s fails', async (_, method, ordinal) => {
    await interruptPurge(method, ordinal);

    expect(await readCloudNotes(cloud)).toContain('Kept note');
  });

  test.each(PURGE_STEPS)('completes on a retry after %s fails', async (_, method, ordinal) => {
    await interruptPurge(method, ordinal);
    await phone.deleteTombstones([purgedEntry]);

    expect(await readCloudNotes(cloud)).toEqual(['Kept note']);
    expect(cloud.listFiles('store-id')).toHaveLength(1);
  });

  test('requires a resync even when it is never completed', async () => {
    await interruptPurge('POST', 3);

    expect((await pullAllPages(tablet, token)).isResyncRequired).toBe(true);
  });

  test('requires another resync of a device that resynced before the removal', async () => {
    await interruptPurge('DELETE', 1);
    const page = await pullAllPages(tablet);
    await phone.deleteTombstones([purgedEntry]);

    expect((await pullAllPages(tablet, page.token)).isResyncRequired).toBe(true);
  });

  test('requires no resync when the storage is too full for a replacement file', async () => {
    cloud.setStorageFull(true);
    await expect(phone.deleteTombstones([purgedEntry])).rejects.toThrow('storageQuotaExceeded');

    expect((await pullAllPages(tablet, token)).isResyncRequired).toBe(false);
  });

  test('removes content that a concurrent compaction copied', async () => {
    await pushSmallFiles();
    cloud.interceptOnce(matchRequest('DELETE'), await prepareCompaction(tablet));
    await phone.deleteTombstones([purgedEntry]);

    expect(await readCloudNotes(cloud)).not.toContain('Purged note');
  });

  test('keeps a version of the purged record that has a newer formatVersion', async () => {
    const newerEntry = { ...purgedEntry, formatVersion: 99 };
    await tablet.pushRecords([newerEntry], token);
    await phone.deleteTombstones([purgedEntry]);

    expect((await pullAllPages(tablet)).records).toContainEqual(newerEntry);
  });

  test('removes every file of a photo that two devices uploaded', async () => {
    const photo = buildPhotoVersion();
    freezeListing();
    await phone.uploadAsset(photo.id, buildFileUri(photo.id));
    await tablet.uploadAsset(photo.id, buildFileUri(photo.id));
    cloud.account.staleListing = null;
    await phone.deleteTombstones([photo]);

    expect(cloud.listFiles(photo.id)).toEqual([]);
  });
});

describe('delayed listings', () => {
  test('own files that are not listed yet require no resync', async () => {
    cloud.eraseData();
    freezeListing();
    const page = await pullAllPages(phone);
    const result = await phone.pushRecords([buildEntry()], page.token);

    expect((await pullAllPages(phone, result.token)).isResyncRequired).toBe(false);
  });

  test('delivers a file that is listed after a later file', async () => {
    const delayedEntry = buildEntry();
    await phone.pushRecords([delayedEntry], token);
    await phone.pushRecords([buildEntry()], token);
    cloud.account.staleListing = [...cloud.listFiles('store-id'), cloud.listFiles('batch-')[1]];
    const page = await pullAllPages(tablet, token);
    cloud.account.staleListing = null;

    expect((await pullAllPages(tablet, page.token)).records).toEqual([delayedEntry]);
  });

  test('delivers a replacement after a listing of only deleted files', async () => {
    const { entries } = await pushSmallFiles();
    freezeListing();
    await runCompaction(phone);
    const page = await pullAllPages(tablet, token);
    cloud.account.staleListing = null;

    expect((await pullAllPages(tablet, page.token)).records).toEqual(entries);
  });
});
