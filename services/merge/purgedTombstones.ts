import { keyBy } from 'es-toolkit';

import { getNextUpdatedAt, type RecordType } from '@/models/records';
import type { PurgedTombstone, RecordKey } from '@/models/recordVersion';
import { matchTypeAndIds } from '@/services/database/bulkStatements';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { prepareOnce } from '@/services/database/prepareOnce';
import { purgedTombstones } from '@/services/database/schema/recordState';
import { updateCheckpoint } from '@/services/sync/checkpoint';

import { deleteRowsByKey } from './recordKeys';

const getTombstoneQuery = prepareOnce((session) =>
  session.select().from(purgedTombstones).where(matchTypeAndIds(purgedTombstones)).prepare(),
);

export async function readPurgedTombstones(
  session: DatabaseSession,
  type: RecordType,
  ids: readonly string[],
): Promise<PurgedTombstone[]> {
  if (ids.length === 0) return [];
  const rows = await getTombstoneQuery(session).all({ type, ids: JSON.stringify(ids) });
  return rows.map((row) => ({ ...row, purged: true }));
}

/**
 * Removes the tombstones of records whose content is back. The purge also removed descendants that
 * the sync token already covers, so only a resync can pull them again.
 */
export async function removePurgedTombstones(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  if (keys.length === 0) return;
  await deleteRowsByKey(transaction, purgedTombstones, keys);
  await updateCheckpoint(transaction, { isResyncRequired: true });
}

/**
 * Prepares a local write that may reuse a purged id, such as the photo of an old draft. Removes the
 * tombstones of `records` and returns the records with an `updatedAt` that wins against them.
 */
export async function supersedePurgedTombstones<Item extends { id: string; updatedAt: number }>(
  transaction: Transaction,
  type: RecordType,
  records: readonly Item[],
): Promise<Item[]> {
  const ids = records.map(({ id }) => id);
  const tombstones = await readPurgedTombstones(transaction, type, ids);
  await removePurgedTombstones(transaction, tombstones);

  const tombstonesById = keyBy(tombstones, ({ id }) => id);
  return records.map((record) => {
    const tombstone = tombstonesById[record.id];
    return tombstone ? { ...record, updatedAt: getNextUpdatedAt(tombstone.updatedAt) } : record;
  });
}
