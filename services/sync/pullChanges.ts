import type { Transaction } from '@/services/database/database';
import { photoTransfers, quarantinedRecords } from '@/services/database/schema/sync';

import { readCheckpoint, updateCheckpoint } from './checkpoint';
import { mergePulledRecords, purgeExpiredOrphans, retryQuarantinedRecords } from './quarantine';
import { assertNotAborted, type SyncContext } from './syncContext';
import { enqueueAllRecords } from './syncQueue';
import type { PullPage } from './syncStore';

/** Assumes that the cloud has nothing. The pull then dequeues whatever it does have. */
async function beginResync(transaction: Transaction): Promise<void> {
  await updateCheckpoint(transaction, { token: null, isResyncRequired: false });
  await enqueueAllRecords(transaction);
  await transaction.update(photoTransfers).set({ syncState: 'local' });
  await transaction.update(quarantinedRecords).set({ isInCloud: false });
}

/** Returns the token to pull from, after beginning a resync if one is required. */
async function prepareToken(transaction: Transaction): Promise<string | null> {
  const { token, isResyncRequired } = await readCheckpoint(transaction);
  if (!isResyncRequired) return token;
  await beginResync(transaction);
  return null;
}

/** Returns whether the pull is complete. */
async function applyPage(transaction: Transaction, page: PullPage): Promise<boolean> {
  if (page.isResyncRequired) {
    await beginResync(transaction);
    return false;
  }

  await mergePulledRecords(transaction, page.records);
  await updateCheckpoint(transaction, { token: page.token });
  if (page.hasMore) return false;

  await retryQuarantinedRecords(transaction);
  const { isResyncRequired } = await readCheckpoint(transaction);
  if (isResyncRequired) return false;

  await purgeExpiredOrphans(transaction);
  return true;
}

/** Pulls and merges every page. Returns the last token. */
export async function pullChanges(context: SyncContext): Promise<string> {
  const { database, syncStore, reportProgress } = context;
  let completedCount = 0;
  while (true) {
    reportProgress({ step: 'pull', completedCount, totalCount: null });
    const page = await syncStore.pullSinceToken(await database.runTransaction(prepareToken));
    // After an account change the page may hold another user's records.
    assertNotAborted(context);

    const isComplete = await database.runTransaction((transaction) => applyPage(transaction, page));
    if (isComplete) return page.token;
    completedCount += page.records.length;
  }
}
