import { chunk, isEqual } from 'es-toolkit';

import { type EntryConflict, RECORD_TYPES, type RecordType } from '@/models/records';
import {
  compareVersions,
  type ContentVersion,
  formatRecordKey,
  getParentKeys,
  groupVersionsByKey,
  hasContent,
  type RecordKey,
  type RecordVersion,
  resolveVersions,
  selectWinner,
} from '@/models/recordVersion';
import { insertRows } from '@/services/database/bulkStatements';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { purgedTombstones, syncQueue } from '@/services/database/schema/recordState';
import { enqueueRecords, storeRecords } from '@/services/database/writeRecords';
import { writeNewConflicts } from '@/services/journal/preserveLosingNote';

import { removePurgedTombstones } from './purgedTombstones';
import { readVersions } from './readVersions';
import { deleteRowsByKey, selectStoredKeys } from './recordKeys';

const RECORDS_PER_BATCH = 2000;

export interface MergeResult {
  /** The number of records that were added or changed. */
  changedCount: number;
  /** The number of losing notes that were stored as new conflicts. */
  conflictCount: number;
  /** Versions that were not merged because a parent is missing or purged. */
  orphans: ContentVersion[];
}

interface MergeOptions {
  /** True dequeues each record that has an equal or winning copy. False queues each change. */
  isInCloud: boolean;
}

interface MergePlan {
  changedVersions: RecordVersion[];
  conflicts: EntryConflict[];
  orphans: ContentVersion[];
  /** Records whose incoming copy equals or beats the local one. */
  coveredKeys: RecordKey[];
  /** Records whose content replaces a local purged tombstone. */
  revivedKeys: RecordKey[];
}

async function planMerge(session: DatabaseSession, versions: RecordVersion[]): Promise<MergePlan> {
  const localVersions = await readVersions(session, versions);
  const parentKeys = [...versions, ...localVersions.values()]
    .filter(hasContent)
    .flatMap(getParentKeys);
  const storedParentKeys = await selectStoredKeys(session, parentKeys);
  const isOrphan = (version: RecordVersion): boolean =>
    hasContent(version) &&
    getParentKeys(version).some((key) => !storedParentKeys.has(formatRecordKey(key)));

  const plan: MergePlan = {
    changedVersions: [],
    conflicts: [],
    orphans: [],
    coveredKeys: [],
    revivedKeys: [],
  };
  for (const [key, incomingVersions] of groupVersionsByKey(versions)) {
    const local = localVersions.get(key);
    const { version, conflicts } = resolveVersions(local, incomingVersions);
    if (isOrphan(version)) {
      plan.orphans.push(...incomingVersions.filter(hasContent));
      continue;
    }

    plan.conflicts.push(...conflicts);
    if (!isEqual(version, local)) plan.changedVersions.push(version);
    if (local && !hasContent(local) && hasContent(version)) plan.revivedKeys.push(version);
    if (!local || compareVersions(selectWinner(incomingVersions), local) >= 0) {
      plan.coveredKeys.push(version);
    }
  }
  return plan;
}

async function storeChanges(
  transaction: Transaction,
  type: RecordType,
  { changedVersions, coveredKeys, revivedKeys }: MergePlan,
  { isInCloud }: MergeOptions,
): Promise<void> {
  const tombstones = changedVersions.filter((version) => !hasContent(version));
  await storeRecords(transaction, type, changedVersions.filter(hasContent));
  await insertRows(transaction, purgedTombstones, tombstones, 'update');
  await removePurgedTombstones(transaction, revivedKeys);

  const changedIds = changedVersions.map(({ id }) => id);
  if (isInCloud) await deleteRowsByKey(transaction, syncQueue, coveredKeys);
  else await enqueueRecords(transaction, type, changedIds);
}

/**
 * Merges `versions` into the journal, for sync and for archives alike. They may come in any order,
 * and a record may occur more than once.
 */
export async function mergeVersions(
  transaction: Transaction,
  versions: readonly RecordVersion[],
  options: MergeOptions,
): Promise<MergeResult> {
  const result: MergeResult = { changedCount: 0, conflictCount: 0, orphans: [] };
  for (const type of RECORD_TYPES) {
    const versionsOfType = versions.filter((version) => version.type === type);
    const versionsByRecord = [...groupVersionsByKey(versionsOfType).values()];
    for (const batch of chunk(versionsByRecord, RECORDS_PER_BATCH)) {
      const plan = await planMerge(transaction, batch.flat());
      await storeChanges(transaction, type, plan, options);
      result.conflictCount += await writeNewConflicts(transaction, plan.conflicts);
      result.changedCount += plan.changedVersions.length;
      result.orphans.push(...plan.orphans);
    }
  }
  return result;
}
