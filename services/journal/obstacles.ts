import { difference, xor } from 'es-toolkit';

import { type ObstacleInput, obstacleInputSchema } from '@/models/obstacle';
import type { Obstacle } from '@/models/records';
import { assertActionAllowed, type Tier } from '@/models/tier';
import type { Database, Transaction } from '@/services/database/database';
import { readRecords } from '@/services/database/readRecords';
import { createSyncFields, updateRecord, writeRecords } from '@/services/database/writeRecords';

import { addEntryLinks, removeEntryLinks } from './entryLinks';

async function runObstacleTransaction<Result>(
  database: Database,
  tier: Tier,
  writeChanges: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  assertActionAllowed(tier, { type: 'editObstacles' });
  return database.runTransaction(writeChanges);
}

/** Writes the difference between `baseIds` and `entryIds`, leaving other links as they are. */
async function updateLinkedEntries(
  transaction: Transaction,
  obstacleId: string,
  entryIds: string[],
  baseIds: string[] = [],
): Promise<void> {
  for (const entry of await readRecords(transaction, 'entry', difference(entryIds, baseIds))) {
    await addEntryLinks(transaction, entry, 'obstacle', [obstacleId]);
  }
  for (const entry of await readRecords(transaction, 'entry', difference(baseIds, entryIds))) {
    await removeEntryLinks(transaction, entry, 'obstacle', [obstacleId]);
  }
}

export function createObstacle(
  database: Database,
  tier: Tier,
  projectId: string,
  input: ObstacleInput,
): Promise<Obstacle> {
  return runObstacleTransaction(database, tier, async (transaction) => {
    const { title, detail, entryIds } = obstacleInputSchema.parse(input);
    const obstacle: Obstacle = {
      ...createSyncFields(),
      projectId,
      title,
      detail: detail || null,
      state: 'open',
      openedAt: Date.now(),
      resolvedAt: null,
    };
    await writeRecords(transaction, 'obstacle', [obstacle]);
    await updateLinkedEntries(transaction, obstacle.id, entryIds);
    return obstacle;
  });
}

/**
 * Writes only the differences between `baseInput` and `input`, so changes that synced during the
 * edit remain. Any difference also restores an obstacle that was deleted during the edit.
 */
export function updateObstacle(
  database: Database,
  tier: Tier,
  obstacleId: string,
  input: ObstacleInput,
  baseInput: ObstacleInput,
): Promise<Obstacle> {
  return runObstacleTransaction(database, tier, async (transaction) => {
    const { title, detail, entryIds } = obstacleInputSchema.parse(input);
    const isTitleChanged = title !== baseInput.title;
    const isDetailChanged = detail !== baseInput.detail;
    const areLinksChanged = xor(entryIds, baseInput.entryIds).length > 0;

    const changes: Partial<Obstacle> = {};
    if (isTitleChanged) changes.title = title;
    if (isDetailChanged) changes.detail = detail || null;
    if (isTitleChanged || isDetailChanged || areLinksChanged) changes.deleted = false;

    const obstacle = await updateRecord(transaction, 'obstacle', obstacleId, changes);
    await updateLinkedEntries(transaction, obstacleId, entryIds, baseInput.entryIds);
    return obstacle;
  });
}

/** Resolves the obstacle at `resolvedAt`, or reopens it when `resolvedAt` is null. */
export function setObstacleResolution(
  database: Database,
  tier: Tier,
  obstacleId: string,
  resolvedAt: number | null,
): Promise<Obstacle> {
  const state = resolvedAt === null ? 'open' : 'resolved';
  return runObstacleTransaction(database, tier, (transaction) =>
    updateRecord(transaction, 'obstacle', obstacleId, { state, resolvedAt }),
  );
}

/** Marks only the obstacle. Queries hide its links, so `restoreObstacle` recovers them. */
export function deleteObstacle(
  database: Database,
  tier: Tier,
  obstacleId: string,
): Promise<Obstacle> {
  return runObstacleTransaction(database, tier, (transaction) =>
    updateRecord(transaction, 'obstacle', obstacleId, { deleted: true }),
  );
}

export function restoreObstacle(
  database: Database,
  tier: Tier,
  obstacleId: string,
): Promise<Obstacle> {
  return runObstacleTransaction(database, tier, (transaction) =>
    updateRecord(transaction, 'obstacle', obstacleId, { deleted: false }),
  );
}
