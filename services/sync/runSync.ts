import { maxBy } from 'es-toolkit';

import type { Transaction } from '@/services/database/database';

import { readCheckpoint, updateCheckpoint } from './checkpoint';
import { countAwaitedPhotos } from './photoTransferStates';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';
import { isBlockingError } from './syncStore';
import { transferPhotos } from './transferPhotos';

export type SyncOutcome =
  | { state: 'signedOut' | 'consentRequired' }
  | { state: 'differentAccount' | 'accountDeclined'; accountId: string }
  /** Photo transfers paused for the next sync. */
  | { state: 'syncing' }
  | { state: 'synced'; awaitedPhotoCount: number };

/** Returns null when the device may sync with `accountId`. The first account needs no question. */
async function checkAccount(
  transaction: Transaction,
  accountId: string,
): Promise<SyncOutcome | null> {
  const checkpoint = await readCheckpoint(transaction);
  if (checkpoint.accountId === accountId) return null;
  if (checkpoint.accountId === null) {
    await updateCheckpoint(transaction, { accountId });
    return null;
  }
  const isDeclined = checkpoint.declinedAccountId === accountId;
  return { state: isDeclined ? 'accountDeclined' : 'differentAccount', accountId };
}

/** Runs one sync. Each step commits its progress, so the next sync resumes after any failure. */
export async function runSync(context: SyncContext): Promise<SyncOutcome> {
  const { database, syncStore } = context;
  const account = await syncStore.getAccountStatus();
  if (account.state !== 'available') return account;
  const accountOutcome = await database.runTransaction((transaction) =>
    checkAccount(transaction, account.accountId),
  );
  if (accountOutcome) return accountOutcome;

  const token = await pullChanges(context);

  // A refused record or a full cloud must not keep photos from arriving.
  const pushErrors: unknown[] = [];
  await pushChanges(context, token).catch((error: unknown) => {
    if (isBlockingError(error)) throw error;
    pushErrors.push(error);
  });
  const transfers = await transferPhotos(context);

  const errors = [...pushErrors, ...transfers.errors];
  if (errors.length > 0) {
    throw maxBy(errors.filter(isBlockingError), (error) => error.retryAfterMs) ?? errors[0];
  }
  if (transfers.isPaused) return { state: 'syncing' };

  return database.runTransaction(async (transaction) => {
    await updateCheckpoint(transaction, { lastSyncedAt: Date.now() });
    return { state: 'synced', awaitedPhotoCount: await countAwaitedPhotos(transaction) };
  });
}
