import { getTableName, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { RECORD_TYPES, type RecordType } from '@/models/records';
import { formatRecordKey, type RecordKey, type RecordVersion } from '@/models/recordVersion';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { recordTables } from '@/services/database/recordTables';
import { syncQueue } from '@/services/database/schema/recordState';
import { readVersions } from '@/services/merge/readVersions';
import { deleteRowsByKey, getParentColumns } from '@/services/merge/recordKeys';

// These statements hold only schema names. As plain text they are built once, not on every query.

const getRecordTableName = (type: RecordType): string => getTableName(recordTables[type]);

/** Returns a query per parent of `type`, for the ids under a deleted parent or ancestor. */
function buildHiddenIdQueries(type: RecordType): string[] {
  return getParentColumns(type).map(([parentType, column]) => {
    const parentIds = [
      `select id from deletions where type = '${parentType}'`,
      ...buildHiddenIdQueries(parentType),
    ].join(' union all ');
    return `select id from ${getRecordTableName(type)} where ${column.name} in (${parentIds})`;
  });
}

// A record under a deleted parent waits for its restoration. One whose cloud copy is unreadable
// waits for an app update, because a push would overwrite that copy.
const WAITING_KEYS = [
  ...RECORD_TYPES.flatMap((type) =>
    buildHiddenIdQueries(type).map((ids) => `select '${type}' as type, id from (${ids})`),
  ),
  'select type, id from quarantined_records where orphaned_at is null and is_in_cloud',
].join(' union ');

// Starts from the deletions, because the queue holds the whole journal while sync is off.
const IS_SENDABLE = sql.raw(`type || id not in (select type || id from (${WAITING_KEYS}))`);

// SQLite counts a whole table without reading its rows, so subtracting is faster than filtering.
const SENDABLE_COUNT = sql.raw(`select (select count(*) from sync_queue) - count(*)
  from (${WAITING_KEYS}) cross join sync_queue using (type, id)`);

const ALL_KEYS = sql.raw(
  [
    ...RECORD_TYPES.map((type) => `select '${type}', id from ${getRecordTableName(type)}`),
    'select type, id from purged_tombstones',
  ].join(' union all '),
);

export async function countSendableRecords(session: DatabaseSession): Promise<number> {
  const [sendableCount] = await session.get<[number]>(SENDABLE_COUNT);
  return sendableCount;
}

/** Returns the queued records that may be pushed now, parents first. */
export async function selectSendableKeys(session: DatabaseSession): Promise<RecordKey[]> {
  const keys = await session.select().from(syncQueue).where(IS_SENDABLE);
  return RECORD_TYPES.flatMap((type) => keys.filter((key) => key.type === type));
}

/** Dequeues each record unless it changed after its version in `pushedVersions` was read. */
export async function dequeuePushedVersions(
  transaction: Transaction,
  pushedVersions: readonly RecordVersion[],
): Promise<void> {
  const currentVersions = await readVersions(transaction, pushedVersions);
  const unchangedVersions = pushedVersions.filter((version) =>
    isEqual(version, currentVersions.get(formatRecordKey(version))),
  );
  await deleteRowsByKey(transaction, syncQueue, unchangedVersions);
}

export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
  await transaction.run(sql`insert or ignore into sync_queue (type, id) ${ALL_KEYS}`);
}
