import { and, eq } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';

import type { Entry } from '@/models/records';
import { isInList } from '@/services/database/bulkStatements';
import type { Transaction } from '@/services/database/database';
import { readRecords } from '@/services/database/readRecords';
import { entryObstacles, entryStories } from '@/services/database/schema/records';
import { applyChanges, createSyncFields, writeRecords } from '@/services/database/writeRecords';

// Every link is a record with its own random id. Links added on different devices therefore form
// a union, and a removed link stays removed.

const LINK_DEFINITIONS = {
  story: { type: 'entryStory', table: entryStories, targetColumn: entryStories.storyId },
  obstacle: {
    type: 'entryObstacle',
    table: entryObstacles,
    targetColumn: entryObstacles.obstacleId,
  },
} as const;

type LinkTargetType = keyof typeof LINK_DEFINITIONS;
type EntryKey = Pick<Entry, 'id' | 'projectId'>;

/** Links the entry to each target. A target that was deleted in the meantime is skipped. */
export async function addEntryLinks(
  transaction: Transaction,
  entry: EntryKey,
  targetType: LinkTargetType,
  targetIds: string[],
): Promise<void> {
  const targets = await readRecords(transaction, targetType, uniq(targetIds));
  const foreignTarget = targets.find(({ projectId }) => projectId !== entry.projectId);
  if (foreignTarget) {
    throw new Error(
      `${targetType}Id ${foreignTarget.id} does not belong to projectId ${entry.projectId}`,
    );
  }

  const links = targets
    .filter((target) => !target.deleted)
    .map(({ id }) => ({
      ...createSyncFields(),
      entryId: entry.id,
      ...(targetType === 'story' ? { storyId: id } : { obstacleId: id }),
    }));
  await writeRecords(transaction, LINK_DEFINITIONS[targetType].type, links);
}

/** Deletes every link between the entry and the targets, duplicates included. */
export async function removeEntryLinks(
  transaction: Transaction,
  entry: EntryKey,
  targetType: LinkTargetType,
  targetIds: string[],
): Promise<void> {
  if (targetIds.length === 0) return;
  const { type, table, targetColumn } = LINK_DEFINITIONS[targetType];
  const links = await transaction
    .select()
    .from(table)
    .where(
      and(eq(table.entryId, entry.id), eq(table.deleted, false), isInList(targetColumn, targetIds)),
    );
  const deletedLinks = links.map((link) => applyChanges(link, { deleted: true }));
  await writeRecords(transaction, type, deletedLinks);
}

/** Writes the difference between `baseIds` and `targetIds`, leaving other links as they are. */
export async function updateEntryLinks(
  transaction: Transaction,
  entry: EntryKey,
  targetType: LinkTargetType,
  targetIds: string[],
  baseIds: string[] = [],
): Promise<void> {
  await addEntryLinks(transaction, entry, targetType, difference(targetIds, baseIds));
  await removeEntryLinks(transaction, entry, targetType, difference(baseIds, targetIds));
}
