import type { SyncProgress } from '@/models/sync';
import type { Database } from '@/services/database/database';
import type { PhotoStorage } from '@/services/photos/photoStorage';

import type { SyncStore } from './syncStore';

/** What the steps of one sync share. */
export interface SyncContext {
  database: Database;
  photoStorage: PhotoStorage;
  syncStore: SyncStore;
  /** Aborts when the engine stops or the account changes. */
  signal: AbortSignal;
  /** Also verifies the files of synced photos, and requests absent files without backoff. */
  checksAllPhotos: boolean;
  /** Photo transfers pause for the next sync, so that they never delay a note. */
  isNextSyncRequested: () => boolean;
  reportProgress: (progress: SyncProgress) => void;
  reportDownload: (photoId: string, isDownloading: boolean) => void;
}

export function assertNotAborted({ signal }: SyncContext): void {
  if (signal.aborted) throw new Error('The sync was aborted');
}
