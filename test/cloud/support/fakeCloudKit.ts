import { partition, sumBy } from 'es-toolkit';

import { dataUriFiles } from '@/dev/sync/dataUriFiles';
import { createCloudKitSyncStore } from '@/services/sync/cloudKit/createCloudKitSyncStore';
import { createEmitter } from '@/utils/createEmitter';

const MAX_RECORD_BYTES = 1_000_000;
const MAX_REQUEST_BYTES = 2_000_000;

export const buildFailure = (code, fields = {}) => ({ error: { code, message: code, ...fields } });

const countPayloadBytes = ({ payload = '' }) => Buffer.byteLength(payload);
const serializeRow = ({ changeTag, payload }) => ({
  value: { systemFields: String(changeTag), payload },
});

/** The native module over an in-memory zone, with CloudKit's change tags and limits. */
function createFakeCloudKit({ pageSize = 200, maxRecordCount = 400 } = {}) {
  const accountChanges = createEmitter();
  /** Rows are in order of change. A deleted record keeps a row, which the change feed replays. */
  let zone = null;
  let missingZoneCode = 'zoneNotFound';
  let lastChangeTag = 0;
  let isStorageFull = false;

  function findRow(recordName) {
    const row = zone.rows.get(recordName);
    return row?.isDeleted ? undefined : row;
  }

  function writeRow(row) {
    zone.rows.delete(row.recordName);
    zone.rows.set(row.recordName, { ...row, changeTag: ++lastChangeTag });
    return { value: true };
  }

  function saveRecord(record) {
    const changeTag = findRow(record.recordName)?.changeTag.toString();
    if (isStorageFull) return buildFailure('quotaExceeded');
    if (countPayloadBytes(record) > MAX_RECORD_BYTES) return buildFailure('limitExceeded');
    if (changeTag === record.systemFields) return writeRow(record);
    return buildFailure(changeTag ? 'serverRecordChanged' : 'unknownItem');
  }

  function runBatch(items, handleItem) {
    if (!zone) return buildFailure(missingZoneCode);
    if (items.length > maxRecordCount || sumBy(items, countPayloadBytes) > MAX_REQUEST_BYTES) {
      return buildFailure('limitExceeded');
    }
    const results = items.map((item) => [item.recordName ?? item, handleItem(item)]);
    return { value: Object.fromEntries(results) };
  }

  function removeZone(errorCode) {
    zone = null;
    missingZoneCode = errorCode;
    return { value: true };
  }

  return {
    removeZone,
    setStorageFull: (isFull) => void (isStorageFull = isFull),
    emitAccountChange: accountChanges.emit,
    addListener: (_eventName, listener) => ({ remove: accountChanges.subscribe(listener) }),
    getAccountStatus: async () => ({ value: 'available' }),
    getAccountId: async () => ({ value: 'maker' }),
    createZone: async () => {
      if (missingZoneCode === 'encryptedDataReset') return buildFailure(missingZoneCode);
      zone ??= { id: ++lastChangeTag, rows: new Map() };
      return { value: true };
    },
    deleteZone: async () => removeZone('zoneNotFound'),
    fetchChanges: async (token, limit) => {
      if (!zone) return buildFailure(missingZoneCode);
      if (limit > maxRecordCount) return buildFailure('limitExceeded');
      const [zoneId, changeTag] = token === null ? [zone.id, 0] : JSON.parse(token);
      if (zoneId !== zone.id) return buildFailure('changeTokenExpired');

      const newRows = [...zone.rows.values()].filter((row) => row.changeTag > changeTag);
      const pageRows = newRows.slice(0, Math.min(limit, pageSize));
      const [deletedRows, savedRows] = partition(pageRows, ({ isDeleted }) => isDeleted);
      // Reversed, because a Swift dictionary does not keep the order of changes.
      const modifications = savedRows.reverse().map((row) => [row.recordName, serializeRow(row)]);
      return {
        value: {
          modifications: Object.fromEntries(modifications),
          deletedRecordNames: deletedRows.map(({ recordName }) => recordName),
          token: JSON.stringify([zoneId, pageRows.at(-1)?.changeTag ?? changeTag]),
          moreComing: pageRows.length < newRows.length,
        },
      };
    },
    fetchRecords: async (recordNames) =>
      runBatch(recordNames, (recordName) => {
        const row = findRow(recordName);
        return row ? serializeRow(row) : buildFailure('unknownItem');
      }),
    saveRecords: async (records) => runBatch(records, saveRecord),
    deleteRecords: async (recordNames) =>
      runBatch(recordNames, (recordName) => writeRow({ recordName, isDeleted: true })),
    downloadAsset: async (recordName) => {
      if (!zone) return buildFailure(missingZoneCode);
      const fileUri = findRow(recordName)?.fileUri;
      return fileUri ? { value: fileUri } : buildFailure('unknownItem');
    },
  };
}

export function createCloudKitCloud(options = {}) {
  const cloudKit = createFakeCloudKit(options);
  return {
    cloudKit,
    createStore: (files = dataUriFiles) => createCloudKitSyncStore(cloudKit, files),
    eraseData: () => void cloudKit.removeZone('userDeletedZone'),
    setStorageFull: cloudKit.setStorageFull,
  };
}
