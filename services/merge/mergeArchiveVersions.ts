import { getNextUpdatedAt } from '@/models/records';
import {
  type ContentVersion,
  formatRecordKey,
  hasContent,
  type RecordVersion,
  selectWinner,
} from '@/models/recordVersion';
import type { Transaction } from '@/services/database/database';

import { type MergeResult, mergeVersions } from './mergeVersions';
import { readVersions } from './readVersions';

function isLiveProjectOrEntry({ type, deleted }: ContentVersion): boolean {
  return (type === 'project' || type === 'entry') && !deleted;
}

/** Returns the edit that undoes a local deletion, or null when `archived` needs none to be live. */
function createRestoringEdit(
  archived: ContentVersion,
  local: RecordVersion = archived,
): ContentVersion | null {
  const winner = selectWinner([archived, local]);
  if (hasContent(winner) && !winner.deleted) return null;
  const content = hasContent(winner) ? winner : archived;
  return { ...content, deleted: false, updatedAt: getNextUpdatedAt(winner.updatedAt) };
}

/**
 * Merges the records of an archive and queues every change. A project or entry that is live in the
 * archive but deleted or purged on this device is restored as a new edit.
 */
export async function mergeArchiveVersions(
  transaction: Transaction,
  versions: readonly RecordVersion[],
): Promise<MergeResult> {
  const liveVersions = versions.filter(hasContent).filter(isLiveProjectOrEntry);
  const localVersions = await readVersions(transaction, liveVersions);
  const restoringEdits = liveVersions.flatMap(
    (archived) => createRestoringEdit(archived, localVersions.get(formatRecordKey(archived))) ?? [],
  );
  return mergeVersions(transaction, [...versions, ...restoringEdits], { isInCloud: false });
}
