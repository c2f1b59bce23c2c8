import type { DatabaseSession, Transaction } from '@/services/database/database';
import { syncCheckpoints } from '@/services/database/schema/sync';

type Checkpoint = Omit<typeof syncCheckpoints.$inferSelect, 'id'>;

const CHECKPOINT_ID = 1;

const INITIAL_CHECKPOINT: Checkpoint = {
  token: null,
  accountId: null,
  declinedAccountId: null,
  isResyncRequired: false,
  lastSyncedAt: null,
};

export async function readCheckpoint(session: DatabaseSession): Promise<Checkpoint> {
  const [checkpoint] = await session.select().from(syncCheckpoints);
  return checkpoint ?? INITIAL_CHECKPOINT;
}

export async function updateCheckpoint(
  transaction: Transaction,
  changes: Partial<Checkpoint>,
): Promise<void> {
  await transaction
    .insert(syncCheckpoints)
    .values({ id: CHECKPOINT_ID, ...changes })
    .onConflictDoUpdate({ target: syncCheckpoints.id, set: changes });
}
