export type SyncState =
  /** The engine has not run since launch. */
  | 'idle'
  | 'syncing'
  | 'synced'
  | 'offline'
  /** No cloud account, or one that may not use the cloud store. */
  | 'signedOut'
  /** Google's one-time consent is missing. */
  | 'consentRequired'
  /** The device is online, but the cloud does not answer or asked for a delay. */
  | 'unreachable'
  | 'storageFull'
  /** The account is not the one last synced with, and the user has not answered yet. */
  | 'differentAccount'
  /** The user chose not to sync with the current account, and can still accept it. */
  | 'accountDeclined'
  /** Any other failure. The engine retries. */
  | 'failed';

export interface SyncProgress {
  step: 'pull' | 'push' | 'photos';
  completedCount: number;
  /** Null during a pull, whose size is unknown. */
  totalCount: number | null;
}

export interface SyncStatus {
  state: SyncState;
  /** Null unless `state` is `syncing`. */
  progress: SyncProgress | null;
  /** The number of changes that the next sync will send. */
  queuedCount: number;
  /** The number of photos that another device has yet to upload. */
  awaitedPhotoCount: number;
  lastSyncedAt: number | null;
  /** What ended the last sync, or null when it did not fail. */
  error: unknown;
}

export type PhotoSyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** Why a photo's file is not on this device. `missing` means that no device appears to have it. */
export type PhotoPlaceholderState = 'waiting' | 'downloading' | 'failed' | 'missing';
