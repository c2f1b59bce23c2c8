import { debounce } from 'es-toolkit';

import type { Database } from '@/services/database/database';
import type { DeviceStatus } from '@/services/deviceStatus';
import type { Unsubscribe } from '@/utils/createEmitter';

import type { SyncStore } from './syncStore';

/** Lets a burst of saves, or a deletion and its Undo, share one sync. */
export const QUEUE_DEBOUNCE_MS = 2000;

interface TriggerSources {
  database: Database;
  deviceStatus: DeviceStatus;
  syncStore: SyncStore;
}

interface TriggerHandlers {
  requestSync: () => void;
  abortSync: () => void;
  refreshStatus: () => void;
}

export function subscribeToSyncTriggers(
  { database, deviceStatus, syncStore }: TriggerSources,
  { requestSync, abortSync, refreshStatus }: TriggerHandlers,
): Unsubscribe {
  const requestDebouncedSync = debounce(requestSync, QUEUE_DEBOUNCE_MS);

  const unsubscribeCallbacks = [
    database.subscribe((topic) => {
      if (topic !== 'syncQueue') return;
      refreshStatus();
      requestDebouncedSync();
    }),
    deviceStatus.subscribe(({ isForeground, isOnline }, previous) => {
      if (isOnline !== previous.isOnline || (isForeground && !previous.isForeground)) requestSync();
      // Timers do not fire in the background.
      if (!isForeground && previous.isForeground) requestDebouncedSync.flush();
    }),
    syncStore.subscribeToAccountChanges(() => {
      abortSync();
      requestSync();
    }),
  ];

  return () => {
    requestDebouncedSync.cancel();
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
