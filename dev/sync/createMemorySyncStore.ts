import { isEqual } from 'es-toolkit';

import { formatRecordKey, getIdsOfType } from '@/models/recordVersion';
import { mergeWireRecords, type WireRecord } from '@/models/wireRecord';
import { type AccountStatus, SyncError, type SyncStore } from '@/services/sync/syncStore';
import { createEmitter } from '@/utils/createEmitter';

const DEFAULT_ACCOUNT: AccountStatus = { state: 'available', accountId: 'maker' };

/** Devices that share one instance sync with each other. A file's URI stands for its bytes. */
interface MemorySyncStore extends SyncStore {
  /** Each `accountId` has its own data. */
  setAccountStatus: (status: AccountStatus) => void;
  /** Erases the current account's data, as its user can in the system settings. */
  eraseData: () => void;
  setStorageFull: (isFull: boolean) => void;
}

interface AccountData {
  /** In the order of their sequence numbers. */
  rowsByKey: Map<string, { record: WireRecord; sequence: number }>;
  urisByPhotoId: Map<string, string>;
  /** Changes with every removal, which invalidates earlier tokens. */
  generation: number;
}

export function createMemorySyncStore({ pageSize = 1000 } = {}): MemorySyncStore {
  const accountChanges = createEmitter();
  const dataByAccountId = new Map<string, AccountData>();
  let account = DEFAULT_ACCOUNT;
  let lastSequence = 0;
  let isStorageFull = false;

  function getAccountData(): AccountData {
    if (account.state !== 'available') {
      throw new SyncError(account.state, `The account state is ${account.state}`);
    }
    const data = dataByAccountId.get(account.accountId) ?? {
      rowsByKey: new Map(),
      urisByPhotoId: new Map(),
      generation: ++lastSequence,
    };
    dataByAccountId.set(account.accountId, data);
    return data;
  }

  function assertStorageAvailable(): void {
    if (isStorageFull) throw new SyncError('storageFull', 'The storage quota is exceeded');
  }

  function storeRecord(record: WireRecord): void {
    const { rowsByKey } = getAccountData();
    const key = formatRecordKey(record);
    const storedRecord = rowsByKey.get(key)?.record;
    const merged = mergeWireRecords(storedRecord ? [storedRecord, record] : [record]);
    merged.conflicts.forEach(storeRecord);

    const keptRecord = merged.unreadableRecords[0] ?? merged.winners[0];
    if (!keptRecord || isEqual(keptRecord, storedRecord)) return;
    rowsByKey.delete(key);
    rowsByKey.set(key, { record: keptRecord, sequence: ++lastSequence });
  }

  async function deleteAssets(photoIds: readonly string[]): Promise<void> {
    const data = getAccountData();
    for (const photoId of photoIds) {
      if (data.urisByPhotoId.delete(photoId)) data.generation = ++lastSequence;
    }
  }

  function setAccountStatus(status: AccountStatus): void {
    account = status;
    accountChanges.emit();
  }

  return {
    setAccountStatus,
    eraseData: () => {
      const data = getAccountData();
      data.rowsByKey.clear();
      data.urisByPhotoId.clear();
      data.generation = ++lastSequence;
    },
    setStorageFull: (isFull) => {
      isStorageFull = isFull;
    },
    getAccountStatus: async () => account,
    requestConsent: async () => {
      if (account.state === 'consentRequired') setAccountStatus(DEFAULT_ACCOUNT);
    },
    subscribeToAccountChanges: accountChanges.subscribe,
    pullSinceToken: async (token) => {
      const { rowsByKey, generation } = getAccountData();
      const position: { generation: number; sequence: number } =
        token === null ? { generation, sequence: 0 } : JSON.parse(token);
      const newRows = [...rowsByKey.values()].filter((row) => row.sequence > position.sequence);
      const pageRows = newRows.slice(0, pageSize);
      const sequence = pageRows.at(-1)?.sequence ?? position.sequence;
      return {
        records: pageRows.map(({ record }) => record),
        token: JSON.stringify({ generation, sequence }),
        hasMore: newRows.length > pageSize,
        isResyncRequired: position.generation !== generation,
      };
    },
    pushRecords: async (records, token) => {
      assertStorageAvailable();
      records.forEach(storeRecord);
      return { token, rejectedRecords: [] };
    },
    deleteTombstones: async (keys) => {
      const data = getAccountData();
      for (const key of keys) {
        const isTombstone = data.rowsByKey.get(formatRecordKey(key))?.record.purged === true;
        const isContentRemoved = !isTombstone && data.rowsByKey.delete(formatRecordKey(key));
        if (isContentRemoved) data.generation = ++lastSequence;
      }
      await deleteAssets(getIdsOfType(keys, 'photo'));
    },
    deleteAssets,
    uploadAsset: async (photoId, fileUri) => {
      const { urisByPhotoId } = getAccountData();
      if (urisByPhotoId.has(photoId)) return;
      assertStorageAvailable();
      urisByPhotoId.set(photoId, fileUri);
    },
    downloadAsset: async (photoId, storeFile) => {
      const uri = getAccountData().urisByPhotoId.get(photoId);
      if (uri === undefined) return false;
      await storeFile(uri);
      return true;
    },
  };
}
