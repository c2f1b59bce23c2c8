import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncState, SyncStatus } from '@/models/sync';
import type { DatabaseSession } from '@/services/database/database';

import { readCheckpoint } from './checkpoint';
import { countSendableRecords } from './syncQueue';
import { SyncError, type SyncErrorCode } from './syncStore';

const STATES_BY_ERROR_CODE: Record<SyncErrorCode, SyncState> = {
  signedOut: 'signedOut',
  consentRequired: 'consentRequired',
  unreachable: 'unreachable',
  rateLimited: 'unreachable',
  storageFull: 'storageFull',
  refused: 'failed',
};

export function createStatusStore(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({
    state: 'idle',
    progress: null,
    queuedCount: 0,
    awaitedPhotoCount: 0,
    lastSyncedAt: null,
    error: null,
  }));
}

export function getFailureState(error: unknown): SyncState {
  return error instanceof SyncError ? STATES_BY_ERROR_CODE[error.code] : 'failed';
}

export async function selectStoredStatus(
  session: DatabaseSession,
): Promise<Pick<SyncStatus, 'queuedCount' | 'lastSyncedAt'>> {
  const { lastSyncedAt } = await readCheckpoint(session);
  return { lastSyncedAt, queuedCount: await countSendableRecords(session) };
}
