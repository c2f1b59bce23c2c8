import type { StoreApi } from 'zustand/vanilla';

import type { PhotoPlaceholderState, SyncStatus } from '@/models/sync';
import type { Unsubscribe } from '@/utils/createEmitter';

export interface SyncEngine {
  /** A read-only store, for zustand's `useStore`. */
  status: Omit<StoreApi<SyncStatus>, 'setState'>;
  /** Syncs, and from then on syncs on every trigger and retries failures. */
  start: () => void;
  /** Removes the triggers and aborts a running sync. Resolves when that sync has ended. */
  stop: () => Promise<void>;
  /** Resolves when a sync that began after the call has ended. Failures go to `status`. */
  syncNow: () => Promise<void>;
  /**
   * Answers the `differentAccount` question, or reverses `accountDeclined`. Accepting merges this
   * device's journal with that account's. Resolves without waiting for the sync.
   */
  answerAccountQuestion: (answer: 'accept' | 'decline') => Promise<void>;
  /** Shows Google's consent screen for `consentRequired`. Resolves without waiting for the sync. */
  requestConsent: () => Promise<void>;
  /** Returns why a photo's file is not on this device. */
  getPlaceholderState: (photoId: string) => Promise<PhotoPlaceholderState>;
  /** Calls `listener` when a download starts or ends. */
  subscribeToPlaceholderStates: (listener: (photoId: string) => void) => Unsubscribe;
}
