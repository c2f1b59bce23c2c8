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

function buildLiveParentsCondition(type: RecordType): string {
  const conditions = getParentColumns(type).map(([parentType, column]) => {
    const parent = getRecordTableName(parentType);
    return `exists (select 1 from ${parent}
      where ${parent}.id = ${getRecordTableName(type)}.${column.name}
        and not ${parent}.deleted and ${buildLiveParentsCondition(parentType)})`;
  });
  return conditions.join(' and ') || 'true';
}

const CONTENT_CASES = RECORD_TYPES.map(
  (type) => `when '${type}' then exists (select 1 from ${getRecordTableName(type)}
    where id = sync_queue.id and ${buildLiveParentsCondition(type)})`,
);

// A record under a deleted parent waits for its restoration. One whose cloud copy is unreadable
// waits for an app update, because a push would overwrite that copy.
const IS_SENDABLE = sql.raw(`
  (case sync_queue.type ${CONTENT_CASES.join(' ')} end
    or exists (select 1 from purged_tombstones where type = sync_queue.type and id = sync_queue.id))
  and not exists (select 1 from quarantined_records
    where type = sync_queue.type and id = sync_queue.id and orphaned_at is null and is_in_cloud)`);

const ALL_KEYS = sql.raw(
  [
    ...RECORD_TYPES.map((type) => `select '${type}', id from ${getRecordTableName(type)}`),
    'select type, id from purged_tombstones',
  ].join(' union all '),
);

export async function countSendableRecords(session: DatabaseSession): Promise<number> {
  return session.$count(syncQueue, IS_SENDABLE);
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
