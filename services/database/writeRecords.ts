import { isEqual, partition } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import {
  type Entry,
  getNextUpdatedAt,
  type Photo,
  type RecordByType,
  type RecordType,
} from '@/models/records';
import { supersedePurgedTombstones } from '@/services/merge/purgedTombstones';

import { insertRows, matchTypeAndIds } from './bulkStatements';
import type { Transaction } from './database';
import { prepareOnce } from './prepareOnce';
import { getRecord } from './readRecords';
import { type RecordTable, recordTables } from './recordTables';
import { deletions, syncQueue } from './schema/recordState';
import { recountPhotos, storeDerivedRows } from './storeDerivedRows';

interface SyncFields {
  id: string;
  updatedAt: number;
  deleted: boolean;
}

export function createSyncFields(id: string = generateUuid()): SyncFields {
  return { id, updatedAt: Date.now(), deleted: false };
}

/** Returns the next version of `record`, or `record` itself when `changes` alter nothing. */
export function applyChanges<Item extends SyncFields>(record: Item, changes: Partial<Item>): Item {
  const changedRecord = { ...record, ...changes };
  if (isEqual(changedRecord, record)) return record;
  return { ...changedRecord, updatedAt: getNextUpdatedAt(record.updatedAt) };
}

const getRestorationQuery = prepareOnce((session) =>
  session.delete(deletions).where(matchTypeAndIds(deletions)).prepare(),
);

async function trackDeletions(
  transaction: Transaction,
  type: RecordType,
  records: readonly SyncFields[],
): Promise<void> {
  const [deletedRecords, liveRecords] = partition(records, (record) => record.deleted);
  const rows = deletedRecords.map(({ id }) => ({ type, id, learnedAt: Date.now() }));
  await insertRows(transaction, deletions, rows, 'ignore');

  const liveIds = liveRecords.map(({ id }) => id);
  await getRestorationQuery(transaction).run({ type, ids: JSON.stringify(liveIds) });
}

/** Stores `records` without queueing them. Only a merge of incoming records calls it directly. */
export async function storeRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordByType[Type][],
): Promise<void> {
  if (records.length === 0) return;
  await insertRows<RecordTable>(transaction, recordTables[type], records, 'update');
  await trackDeletions(transaction, type, records);
  if (type === 'entry') await storeDerivedRows(transaction, records as readonly Entry[]);
  if (type === 'photo') await recountPhotos(transaction, records as readonly Photo[]);
  transaction.markChanged('records');
}

export async function enqueueRecords(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const rows = ids.map((id) => ({ type, id }));
  await insertRows(transaction, syncQueue, rows, 'ignore');
  transaction.markChanged('syncQueue');
}

/** The write path of every local change: the records and their queue rows commit together. */
export async function writeRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordByType[Type][],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const winningRecords = await supersedePurgedTombstones(transaction, type, records);
  await storeRecords(transaction, type, winningRecords);
  await enqueueRecords(transaction, type, ids);
}

/** Writes `changes` to one record and returns it. An unchanged record is not written. */
export async function updateRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  changes: Partial<RecordByType[Type]>,
): Promise<RecordByType[Type]> {
  const record = await getRecord(transaction, type, id);
  const updatedRecord = applyChanges(record, changes);
  if (updatedRecord !== record) await writeRecords(transaction, type, [updatedRecord]);
  return updatedRecord;
}
