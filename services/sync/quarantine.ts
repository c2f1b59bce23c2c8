import { and, isNull, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { DELETION_RETENTION_MS } from '@/models/recentlyDeleted';
import { RECORD_TYPES } from '@/models/records';
import {
  type ContentVersion,
  formatRecordKey,
  getIdsOfType,
  getParentKeys,
  groupVersionsByKey,
  hasContent,
  type RecordVersion,
  selectWinner,
} from '@/models/recordVersion';
import {
  decodeWireRecord,
  decodeWireRecords,
  encodeWireRecord,
  type WireRecord,
} from '@/models/wireRecord';
import { insertRows, isInList } from '@/services/database/bulkStatements';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { quarantinedRecords } from '@/services/database/schema/sync';
import { enqueueRecords } from '@/services/database/writeRecords';
import { enqueuePurge } from '@/services/deletion/purgeRecords';
import { mergeVersions } from '@/services/merge/mergeVersions';
import { readVersions } from '@/services/merge/readVersions';

type QuarantinedRow = typeof quarantinedRecords.$inferSelect & { version: RecordVersion | null };

async function readQuarantine(session: DatabaseSession): Promise<QuarantinedRow[]> {
  const rows = await session.select().from(quarantinedRecords);
  return rows.map((row) => ({ ...row, version: decodeWireRecord(JSON.parse(row.payload)) }));
}

function matchRows(rows: readonly { payload: string }[]): SQL {
  const payloads = rows.map(({ payload }) => payload);
  return isInList(quarantinedRecords.payload, payloads);
}

/** Queues this device's version of each record in `keys`, if it has one. */
async function enqueueKeys(
  transaction: Transaction,
  keys: readonly { type: string; id: string }[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const typedKeys = getIdsOfType(keys, type).map((id) => ({ type, id }));
    const versions = await readVersions(transaction, typedKeys);
    await enqueueRecords(transaction, type, getIdsOfType([...versions.values()], type));
  }
}

/** Merges a pulled page, and quarantines the records that are unreadable or lack a parent. */
export async function mergePulledRecords(
  transaction: Transaction,
  wireRecords: readonly WireRecord[],
): Promise<void> {
  const { versions, unreadableRecords } = decodeWireRecords(wireRecords);
  const { orphans } = await mergeVersions(transaction, versions, { isInCloud: true });

  const rows = [
    ...unreadableRecords.map((record) => ({ record, orphanedAt: null })),
    ...orphans.map((orphan) => ({ record: encodeWireRecord(orphan), orphanedAt: Date.now() })),
  ].map(({ record, orphanedAt }) => ({
    payload: JSON.stringify(record),
    type: record.type,
    id: record.id,
    orphanedAt,
    isInCloud: true,
  }));
  if (rows.length === 0) return;

  // A record that is pulled again keeps its first `orphanedAt`.
  await insertRows(transaction, quarantinedRecords, rows, 'ignore');
  await transaction.update(quarantinedRecords).set({ isInCloud: true }).where(matchRows(rows));
  // The store may have kept the unreadable copy in preference to one that this device pushed.
  await enqueueKeys(transaction, unreadableRecords);
}

/** Merges the quarantined records whose parent has arrived or whose format is now supported. */
export async function retryQuarantinedRecords(transaction: Transaction): Promise<void> {
  const rows = (await readQuarantine(transaction)).filter(({ version }) => version);
  if (rows.length === 0) return;

  const versions = rows.flatMap(({ version }) => version ?? []);
  const result = await mergeVersions(transaction, versions, { isInCloud: true });
  const orphans = new Set<RecordVersion | null>(result.orphans);
  const [orphanRows, mergedRows] = partition(rows, ({ version }) => orphans.has(version));

  await transaction.delete(quarantinedRecords).where(matchRows(mergedRows));
  await enqueueKeys(
    transaction,
    mergedRows.filter(({ isInCloud }) => !isInCloud),
  );
  await transaction
    .update(quarantinedRecords)
    .set({ orphanedAt: Date.now() })
    .where(and(isNull(quarantinedRecords.orphanedAt), matchRows(orphanRows)));
}

function selectExpiredOrphans(rows: readonly QuarantinedRow[]): ContentVersion[] {
  const expiryTime = Date.now() - DELETION_RETENTION_MS;
  const retainedKeys = new Set(
    rows
      .filter(({ orphanedAt }) => orphanedAt === null || orphanedAt > expiryTime)
      .map(formatRecordKey),
  );
  const versions = rows.flatMap(({ version }) => version ?? []);
  const winners = [...groupVersionsByKey(versions).values()].map(selectWinner).filter(hasContent);

  // A parent that stays in quarantine is not missing. Parent types come first.
  for (const type of RECORD_TYPES) {
    for (const winner of winners.filter((version) => version.type === type)) {
      const isParentRetained = getParentKeys(winner).some((key) =>
        retainedKeys.has(formatRecordKey(key)),
      );
      if (isParentRetained) retainedKeys.add(formatRecordKey(winner));
    }
  }
  return winners.filter((winner) => !retainedKeys.has(formatRecordKey(winner)));
}

/** Valid only directly after a complete pull, which proves that the cloud lacks the parent too. */
export async function purgeExpiredOrphans(transaction: Transaction): Promise<void> {
  const rows = await readQuarantine(transaction);
  const expiredOrphans = selectExpiredOrphans(rows);
  if (expiredOrphans.length === 0) return;

  const expiredKeys = new Set(expiredOrphans.map(formatRecordKey));
  const expiredRows = rows.filter((row) => expiredKeys.has(formatRecordKey(row)));
  await transaction.delete(quarantinedRecords).where(matchRows(expiredRows));
  await enqueuePurge(transaction, expiredOrphans);
}
