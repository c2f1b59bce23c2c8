import { chunk, differenceBy } from 'es-toolkit';

import { formatRecordKey, getIdsOfType, type RecordKey } from '@/models/recordVersion';
import { encodeWireRecord, type WireRecord } from '@/models/wireRecord';
import { cloudPurgeQueue } from '@/services/database/schema/recordState';
import { readVersions } from '@/services/merge/readVersions';
import { deleteRowsByKey, selectStoredKeys } from '@/services/merge/recordKeys';

import { updateCheckpoint } from './checkpoint';
import { assertNotAborted, type SyncContext } from './syncContext';
import { dequeuePushedVersions, selectSendableKeys } from './syncQueue';
import { isStorageFullError, type PushResult, SyncError } from './syncStore';

/** Large, because a store may spend a request on each call however few records it holds. */
const RECORDS_PER_PUSH = 2500;

async function pushBatch(
  context: SyncContext,
  keys: RecordKey[],
  token: string,
): Promise<PushResult> {
  const { database, syncStore } = context;
  const versionsByKey = await database.runQuery((session) => readVersions(session, keys));
  const versions = [...versionsByKey.values()];

  assertNotAborted(context);
  const result = await syncStore.pushRecords(versions.map(encodeWireRecord), token);
  assertNotAborted(context);

  const storedVersions = differenceBy(versions, result.rejectedRecords, formatRecordKey);
  await database.runTransaction(async (transaction) => {
    await dequeuePushedVersions(transaction, storedVersions);
    await updateCheckpoint(transaction, { token: result.token });
  });
  return result;
}

/** Returns the records that the store rejected. */
async function pushQueue(context: SyncContext, pullToken: string): Promise<WireRecord[]> {
  const keys = await context.database.runQuery(selectSendableKeys);
  const rejectedRecords: WireRecord[] = [];
  let token = pullToken;
  for (const [batchIndex, batchKeys] of chunk(keys, RECORDS_PER_PUSH).entries()) {
    const completedCount = batchIndex * RECORDS_PER_PUSH;
    context.reportProgress({ step: 'push', completedCount, totalCount: keys.length });
    const result = await pushBatch(context, batchKeys, token);
    token = result.token;
    rejectedRecords.push(...result.rejectedRecords);
  }
  return rejectedRecords;
}

async function omitRestoredKeys(
  { database }: SyncContext,
  keys: RecordKey[],
): Promise<RecordKey[]> {
  const restoredKeys = await database.runQuery((session) => selectStoredKeys(session, keys));
  return keys.filter((key) => !restoredKeys.has(formatRecordKey(key)));
}

/**
 * A full cloud refuses tombstones too, so the purged photos' files are removed ahead of them. A
 * device that still needs such a file uploads it again. Returns false when `keys` has no photo.
 */
async function freeCloudStorage(context: SyncContext, keys: RecordKey[]): Promise<boolean> {
  const photoIds = getIdsOfType(await omitRestoredKeys(context, keys), 'photo');
  if (photoIds.length === 0) return false;

  assertNotAborted(context);
  await context.syncStore.deleteAssets(photoIds);
  return true;
}

async function purgeCloudContent(context: SyncContext, keys: RecordKey[]): Promise<void> {
  if (keys.length === 0) return;
  const { database, syncStore } = context;
  const purgedKeys = await omitRestoredKeys(context, keys);

  assertNotAborted(context);
  if (purgedKeys.length > 0) await syncStore.deleteTombstones(purgedKeys);
  await database.runTransaction((transaction) =>
    deleteRowsByKey(transaction, cloudPurgeQueue, keys),
  );
}

/** Pushes the queue, then removes purged content from the cloud. */
export async function pushChanges(context: SyncContext, pullToken: string): Promise<void> {
  // Read before the push, so that no content is removed ahead of the tombstone that explains it.
  const purgeKeys = await context.database.runQuery((session) =>
    session.select().from(cloudPurgeQueue),
  );
  const rejectedRecords = await pushQueue(context, pullToken).catch(async (error: unknown) => {
    const canRetry = isStorageFullError(error) && (await freeCloudStorage(context, purgeKeys));
    if (!canRetry) throw error;
    return pushQueue(context, pullToken);
  });
  if (!rejectedRecords.some((record) => record.purged)) await purgeCloudContent(context, purgeKeys);

  if (rejectedRecords.length > 0) {
    throw new SyncError('refused', `The store rejected ${rejectedRecords.length} records`);
  }
}
