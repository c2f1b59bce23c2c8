import { range } from 'es-toolkit';

import { dataUriFiles } from '@/dev/sync/dataUriFiles';
import { formatRecordKey } from '@/models/recordVersion';
import { TRANSFER_TIMEOUT_MS } from '@/services/sync/runWithTimeout';
import { reviseEntryVersion } from '@/test/merge/versionBuilders';
import { buildFileUri } from '@/test/sync/support/testCloud';

import { buildFailure, createCloudKitCloud } from './support/fakeCloudKit';
import { buildEntry, pullAllPages, readCloudNotes } from './support/storeCalls';

const OVERSIZED_NOTE = '👩‍🔧'.repeat(50_000);

let cloud;
let cloudKit;
let store;
let token;

beforeEach(async () => {
  cloud = createCloudKitCloud({ pageSize: 2, maxRecordCount: 30 });
  ({ cloudKit } = cloud);
  store = cloud.createStore();
  ({ token } = await pullAllPages(store));
});

afterEach(() => jest.useRealTimers());

const pushRecords = (...records) => store.pushRecords(records, token);

function mockNextResult(functionName, result) {
  jest.spyOn(cloudKit, functionName).mockResolvedValueOnce(result);
}

function runBeforeNextSave(run) {
  const { saveRecords } = cloudKit;
  jest.spyOn(cloudKit, 'saveRecords').mockImplementationOnce(async (records) => {
    await run();
    return saveRecords(records);
  });
}

describe('errors', () => {
  const ERROR_CODES = [
    ['requestRateLimited', 'rateLimited'],
    ['zoneBusy', 'rateLimited'],
    ['serviceUnavailable', 'unreachable'],
    ['networkFailure', 'unreachable'],
    ['networkUnavailable', 'unreachable'],
    ['serverResponseLost', 'unreachable'],
    ['zoneNotFound', 'unreachable'],
    ['quotaExceeded', 'storageFull'],
    ['notAuthenticated', 'signedOut'],
    ['accountTemporarilyUnavailable', 'signedOut'],
    ['managedAccountRestricted', 'signedOut'],
  ];

  test.each(ERROR_CODES)('maps %s of a request to %s', async (cloudKitCode, code) => {
    mockNextResult('saveRecords', buildFailure(cloudKitCode));

    await expect(pushRecords(buildEntry())).rejects.toMatchObject({ code });
  });

  test.each([...ERROR_CODES, ['other', 'refused']])(
    'maps %s of a photo to %s',
    async (cloudKitCode, code) => {
      mockNextResult('saveRecords', { value: { 'photoAsset-lamp': buildFailure(cloudKitCode) } });

      await expect(store.uploadAsset('lamp', buildFileUri('lamp'))).rejects.toMatchObject({ code });
    },
  );

  test.each(['requestRateLimited', 'serviceUnavailable', 'other'])(
    'reports retryAfterSeconds of %s',
    async (code) => {
      mockNextResult('saveRecords', buildFailure(code, { retryAfterSeconds: 7 }));

      await expect(pushRecords(buildEntry())).rejects.toMatchObject({ retryAfterMs: 7000 });
    },
  );

  test('rejects only the record that failed', async () => {
    const [savedEntry, failedEntry] = [buildEntry(), buildEntry()];
    mockNextResult('saveRecords', {
      value: {
        [formatRecordKey(savedEntry)]: { value: true },
        [formatRecordKey(failedEntry)]: buildFailure('other'),
      },
    });

    expect((await pushRecords(savedEntry, failedEntry)).rejectedRecords).toEqual([failedEntry]);
  });

  test('reads the record errors of a partialFailure', async () => {
    const entry = buildEntry();
    const partialErrors = { [formatRecordKey(entry)]: buildFailure('quotaExceeded').error };
    mockNextResult('saveRecords', buildFailure('partialFailure', { partialErrors }));

    await expect(pushRecords(entry)).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('rejects a record that a partialFailure does not confirm', async () => {
    const entry = buildEntry();
    mockNextResult('saveRecords', buildFailure('partialFailure', { partialErrors: {} }));

    expect((await pushRecords(entry)).rejectedRecords).toEqual([entry]);
  });

  test('halves a batch after limitExceeded', async () => {
    await pushRecords(...range(100).map(() => buildEntry()));

    expect(await readCloudNotes(cloud)).toHaveLength(100);
  });

  test('fails a page that has a failed record', async () => {
    const modifications = { [formatRecordKey(buildEntry())]: buildFailure('other') };
    mockNextResult('fetchChanges', { value: { modifications, deletedRecordNames: [], token } });

    await expect(store.pullSinceToken(token)).rejects.toMatchObject({ code: 'refused' });
  });

  test('times out a call that never settles', async () => {
    jest.useFakeTimers();
    cloudKit.fetchChanges = () => new Promise(() => jest.advanceTimersByTime(TRANSFER_TIMEOUT_MS));

    await expect(store.pullSinceToken(token)).rejects.toThrow('timed out');
  });
});

describe('account', () => {
  test('is signed out when iCloud is unavailable', async () => {
    mockNextResult('getAccountStatus', { value: 'unavailable' });

    expect(await store.getAccountStatus()).toEqual({ state: 'signedOut' });
  });

  test('is unreachable when its status is undetermined', async () => {
    mockNextResult('getAccountStatus', { value: 'undetermined' });

    await expect(store.getAccountStatus()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('forwards the account event until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = store.subscribeToAccountChanges(listener);
    cloudKit.emitAccountChange();
    unsubscribe();
    cloudKit.emitAccountChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('sends no further request of a push after the account event', async () => {
    store.subscribeToAccountChanges(jest.fn());
    runBeforeNextSave(cloudKit.emitAccountChange);

    await expect(pushRecords(...range(40).map(() => buildEntry()))).rejects.toThrow(
      'account changed',
    );
    expect(cloudKit.saveRecords).toHaveBeenCalledTimes(1);
  });
});

describe('resync', () => {
  const MISSING_ZONE_CODES = ['zoneNotFound', 'userDeletedZone', 'encryptedDataReset'];

  test.each([...MISSING_ZONE_CODES, 'changeTokenExpired'])('is required after %s', async (code) => {
    mockNextResult('fetchChanges', buildFailure(code));

    expect((await store.pullSinceToken(token)).isResyncRequired).toBe(true);
  });

  test.each(MISSING_ZONE_CODES)('creates the zone again after %s', async (code) => {
    cloudKit.removeZone(code);
    await pullAllPages(store);
    await pushRecords(buildEntry('Oiled the base'));

    expect(await readCloudNotes(cloud)).toEqual(['Oiled the base']);
  });

  test('makes no request for a photo that the cloud still has', async () => {
    await store.uploadAsset('lamp', buildFileUri('lamp'));
    await pullAllPages(store);
    const fetchRecords = jest.spyOn(cloudKit, 'fetchRecords');
    await store.uploadAsset('lamp', buildFileUri('lamp'));

    expect(fetchRecords).not.toHaveBeenCalled();
  });

  test('is not required for an old deletion on a later page of the first pull', async () => {
    const entries = range(4).map(() => buildEntry());
    await pushRecords(...entries);
    await store.deleteTombstones([entries[0]]);

    expect((await pullAllPages(cloud.createStore())).isResyncRequired).toBe(false);
  });

  test('is required when a record that the first pull delivered is deleted during it', async () => {
    await pushRecords(...range(4).map(() => buildEntry()));
    const tablet = cloud.createStore();
    const firstPage = await tablet.pullSinceToken(null);
    await store.deleteTombstones([firstPage.records[0]]);

    expect((await pullAllPages(tablet, firstPage.token)).isResyncRequired).toBe(true);
  });
});

describe('concurrent writes', () => {
  test('merges and saves again after serverRecordChanged', async () => {
    const entry = buildEntry();
    await pushRecords(entry);
    runBeforeNextSave(() => pushRecords(reviseEntryVersion(entry, '25 Nm', 2000)));
    await pushRecords(reviseEntryVersion(entry, 'use washers', 3000));

    expect(await readCloudNotes(cloud)).toEqual(['25 Nm', 'use washers']);
  });

  test('does not overwrite a note whose conflict could not be saved', async () => {
    const entry = buildEntry();
    const laterEntry = reviseEntryVersion(entry, 'use washers', 3000);
    await pushRecords(reviseEntryVersion(entry, '25 Nm', 2000));
    mockNextResult('saveRecords', buildFailure('other'));

    expect((await pushRecords(laterEntry)).rejectedRecords).toEqual([laterEntry]);
    expect(await readCloudNotes(cloud)).toEqual(['25 Nm']);
  });

  test('rejects a record after repeated serverRecordChanged', async () => {
    const entry = buildEntry();
    cloudKit.saveRecords = async () => buildFailure('serverRecordChanged');

    expect((await pushRecords(entry)).rejectedRecords).toEqual([entry]);
  });

  test('accepts a photo that another device uploaded meanwhile', async () => {
    runBeforeNextSave(() => cloud.createStore().uploadAsset('lamp', buildFileUri('lamp')));

    await expect(store.uploadAsset('lamp', buildFileUri('lamp'))).resolves.toBeUndefined();
  });
});

describe('payloads', () => {
  test('delivers a record above the 1 MB limit', async () => {
    await pushRecords(buildEntry(OVERSIZED_NOTE));

    expect(await readCloudNotes(cloud)).toEqual([OVERSIZED_NOTE]);
  });

  test('keeps an oversized note that loses a merge', async () => {
    const entry = buildEntry();
    await pushRecords(reviseEntryVersion(entry, OVERSIZED_NOTE, 2000));
    await pushRecords(reviseEntryVersion(entry, '25 Nm', 3000));

    expect(await readCloudNotes(cloud)).toEqual(['25 Nm', OVERSIZED_NOTE]);
  });

  test('deletes the temporary file of an oversized record whose save fails', async () => {
    const files = { ...dataUriFiles, deleteTemporaryFile: jest.fn() };
    mockNextResult('saveRecords', buildFailure('networkFailure'));

    await expect(
      cloud.createStore(files).pushRecords([buildEntry(OVERSIZED_NOTE)], token),
    ).rejects.toThrow('networkFailure');
    expect(files.deleteTemporaryFile).toHaveBeenCalledTimes(1);
  });

  test('neither overwrites nor purges a payload that is not JSON', async () => {
    const entry = buildEntry();
    await cloudKit.saveRecords([{ recordName: formatRecordKey(entry), payload: 'v2:oak' }]);
    await pushRecords(entry);
    await store.deleteTombstones([entry]);

    expect((await pullAllPages(store)).records).toEqual([
      { type: 'entry', id: entry.id, payload: 'v2:oak' },
    ]);
  });
});
