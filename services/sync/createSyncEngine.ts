import type { SyncStatus } from '@/models/sync';
import type { Database } from '@/services/database/database';
import type { DeviceStatus } from '@/services/deviceStatus';
import type { PhotoStorage } from '@/services/photos/photoStorage';
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter';

import { updateCheckpoint } from './checkpoint';
import { createRetryTimer } from './createRetryTimer';
import { selectPlaceholderState } from './photoTransferStates';
import { runSync, type SyncOutcome } from './runSync';
import { subscribeToSyncTriggers } from './subscribeToSyncTriggers';
import type { SyncEngine } from './syncEngine';
import { createStatusStore, getFailureState, selectStoredStatus } from './syncStatus';
import { SyncError, type SyncStore } from './syncStore';

interface SyncDependencies {
  database: Database;
  deviceStatus: DeviceStatus;
  photoStorage: PhotoStorage;
  syncStore: SyncStore;
}

type StatusChanges = Partial<SyncStatus>;

/** The engine does nothing until `start` or `syncNow` is called. */
export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { database, deviceStatus, syncStore } = dependencies;
  const status = createStatusStore();
  const retryTimer = createRetryTimer(requestSync);
  const downloadingPhotoIds = new Set<string>();
  const placeholderChanges = createEmitter<string>();

  let unsubscribeFromTriggers: Unsubscribe | null = null;
  let runningSyncs: Promise<void> | null = null;
  let abortController = new AbortController();
  let isSyncRequested = false;
  let isPhotoCheckRequested = false;
  let unconfirmedAccountId: string | null = null;

  async function refreshStatus(changes: StatusChanges = {}): Promise<void> {
    try {
      status.setState({ ...(await database.runQuery(selectStoredStatus)), ...changes });
    } catch (error) {
      status.setState({ state: 'failed', progress: null, error });
    }
  }

  function reportDownload(photoId: string, isDownloading: boolean): void {
    if (isDownloading) downloadingPhotoIds.add(photoId);
    else downloadingPhotoIds.delete(photoId);
    placeholderChanges.emit(photoId);
  }

  function scheduleRetry(retryAfterMs?: number): void {
    if (unsubscribeFromTriggers) retryTimer.scheduleRetry(retryAfterMs);
  }

  function handleOutcome(outcome: SyncOutcome): StatusChanges {
    unconfirmedAccountId = 'accountId' in outcome ? outcome.accountId : null;
    if (outcome.state !== 'synced') return { state: outcome.state };
    if (outcome.awaitedPhotoCount > 0) scheduleRetry();
    else retryTimer.resetBackoff();
    return outcome;
  }

  function handleFailure(error: unknown): StatusChanges {
    if (abortController.signal.aborted) return { state: 'idle' };
    const state = getFailureState(error);
    // These two end with an action of the user, which triggers a sync.
    if (state !== 'signedOut' && state !== 'consentRequired') {
      scheduleRetry(error instanceof SyncError ? error.retryAfterMs : 0);
    }
    return { state: deviceStatus.getState().isOnline ? state : 'offline', error };
  }

  async function attemptSync(checksAllPhotos: boolean): Promise<StatusChanges> {
    if (!deviceStatus.getState().isOnline) return { state: 'offline' };
    if (retryTimer.isThrottled()) {
      const { error } = status.getState();
      return { state: error ? getFailureState(error) : 'unreachable', error };
    }

    retryTimer.cancelRetry();
    abortController = new AbortController();
    return runSync({
      ...dependencies,
      signal: abortController.signal,
      checksAllPhotos,
      isNextSyncRequested: () => isSyncRequested,
      reportProgress: (progress) => status.setState({ state: 'syncing', progress, error: null }),
      reportDownload,
    }).then(handleOutcome, handleFailure);
  }

  async function runRequestedSyncs(): Promise<void> {
    await refreshStatus();
    while (isSyncRequested) {
      const checksAllPhotos = isPhotoCheckRequested;
      isSyncRequested = false;
      isPhotoCheckRequested = false;
      const changes = await attemptSync(checksAllPhotos);
      // Only the check finds the files that a restored backup lacks, so it outlasts a failed sync.
      if (changes.state !== 'synced') isPhotoCheckRequested ||= checksAllPhotos;
      if (changes.state === 'syncing') isSyncRequested = true;
      else await refreshStatus({ progress: null, error: null, ...changes });
    }
    runningSyncs = null;
  }

  /** Syncs run one at a time. Requests made during a sync share the next one. */
  function requestSync({ checksAllPhotos = false } = {}): Promise<void> {
    isSyncRequested = true;
    isPhotoCheckRequested ||= checksAllPhotos;
    runningSyncs ??= runRequestedSyncs();
    return runningSyncs;
  }

  return {
    status,
    start: () => {
      unsubscribeFromTriggers ??= subscribeToSyncTriggers(dependencies, {
        requestSync,
        refreshStatus,
        abortSync: () => abortController.abort(),
      });
      void requestSync({ checksAllPhotos: true });
    },
    stop: async () => {
      unsubscribeFromTriggers?.();
      unsubscribeFromTriggers = null;
      isSyncRequested = false;
      retryTimer.cancelRetry();
      abortController.abort();
      await runningSyncs;
    },
    syncNow: () => requestSync({ checksAllPhotos: true }),
    answerAccountQuestion: async (answer) => {
      const accountId = unconfirmedAccountId;
      if (accountId === null) return;
      const changes =
        answer === 'accept'
          ? { accountId, declinedAccountId: null, lastSyncedAt: null, isResyncRequired: true }
          : { declinedAccountId: accountId };
      await database.runTransaction((transaction) => updateCheckpoint(transaction, changes));
      void requestSync();
    },
    requestConsent: async () => {
      await syncStore.requestConsent();
      void requestSync();
    },
    getPlaceholderState: async (photoId) => {
      if (downloadingPhotoIds.has(photoId)) return 'downloading';
      return database.runQuery((session) => selectPlaceholderState(session, photoId));
    },
    subscribeToPlaceholderStates: placeholderChanges.subscribe,
  };
}
