import { or } from 'drizzle-orm';

import { RECORD_TYPES } from '@/models/records';
import { getIdsOfType, type RecordKey } from '@/models/recordVersion';
import { insertRows, isInList } from '@/services/database/bulkStatements';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { type RecordTable, recordTables } from '@/services/database/recordTables';
import { drafts } from '@/services/database/schema/drafts';
import {
  cloudPurgeQueue,
  deletions,
  purgedTombstones,
  syncQueue,
} from '@/services/database/schema/recordState';
import { enqueueRecords } from '@/services/database/writeRecords';
import { deleteRowsByKey, getParentColumns, groupIdsByType } from '@/services/merge/recordKeys';

type PurgedRecord = RecordKey & { updatedAt: number; deleted: boolean };

/** A link holds only ids, so its tombstone suffices. A removal would make every device resync. */
function needsCloudRemoval({ type, deleted }: PurgedRecord): boolean {
  const isLink = type === 'entryStory' || type === 'entryObstacle';
  return !(isLink && deleted);
}

async function selectWithDescendants(
  session: DatabaseSession,
  rootKeys: readonly RecordKey[],
): Promise<PurgedRecord[]> {
  const records: PurgedRecord[] = [];
  for (const type of RECORD_TYPES) {
    const table: RecordTable = recordTables[type];
    const parentConditions = getParentColumns(type).map(([parentType, column]) =>
      isInList(column, getIdsOfType(records, parentType)),
    );
    const rows = await session
      .select({ id: table.id, updatedAt: table.updatedAt, deleted: table.deleted })
      .from(table)
      .where(or(isInList(table.id, getIdsOfType(rootKeys, type)), ...parentConditions));
    for (const row of rows) records.push({ type, ...row });
  }
  return records;
}

/**
 * Queues the removal of `records` from the cloud, and a purged tombstone for each deleted one. A live
 * descendant gets none, so that it can return when another device restores its parent.
 */
export async function enqueuePurge(
  transaction: Transaction,
  records: readonly PurgedRecord[],
): Promise<void> {
  const deletedRecords = records.filter(({ deleted }) => deleted);
  await insertRows(transaction, purgedTombstones, deletedRecords, 'update');
  for (const [type, ids] of groupIdsByType(deletedRecords)) {
    await enqueueRecords(transaction, type, ids);
  }
  await insertRows(transaction, cloudPurgeQueue, records.filter(needsCloudRemoval), 'ignore');
}

/**
 * Removes the deleted records in `rootKeys` with their descendants and drafts. Returns the ids of the
 * photos that they referenced; their files can be deleted only after the commit.
 */
export async function purgeRecords(
  transaction: Transaction,
  rootKeys: readonly RecordKey[],
): Promise<string[]> {
  if (rootKeys.length === 0) return [];
  const records = await selectWithDescendants(transaction, rootKeys);

  // Foreign keys cascade to the descendants.
  for (const [type, ids] of groupIdsByType(rootKeys)) {
    const table: RecordTable = recordTables[type];
    await transaction.delete(table).where(isInList(table.id, ids));
  }
  await deleteRowsByKey(transaction, deletions, records);
  await deleteRowsByKey(transaction, syncQueue, records);
  await enqueuePurge(transaction, records);
  transaction.markChanged('records');

  const isDraftPurged = or(
    isInList(drafts.projectId, getIdsOfType(records, 'project')),
    isInList(drafts.entryId, getIdsOfType(records, 'entry')),
  );
  const purgedDrafts = await transaction.select().from(drafts).where(isDraftPurged);
  await transaction.delete(drafts).where(isDraftPurged);
  transaction.markChanged('drafts');

  const draftPhotoIds = purgedDrafts.flatMap(({ content }) => content.photos.map(({ id }) => id));
  return [...getIdsOfType(records, 'photo'), ...draftPhotoIds];
}
