import type { SyncStore } from '@/services/sync/syncStore';

import { createMemorySyncStore } from './createMemorySyncStore';

export function createSignedOutSyncStore(): SyncStore {
  const store = createMemorySyncStore();
  store.setAccountStatus({ state: 'signedOut' });
  return store;
}
