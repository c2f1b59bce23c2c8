import { createMemorySyncStore } from '@/dev/sync/createMemorySyncStore';
import type { SyncStore } from '@/services/sync/syncStore';

/**
 * One user's empty cloud. The contract suite and the simulation take a function that creates one.
 * Tests pass `data:` URIs as files, so a store's file transport must read and produce those.
 */
export interface TestCloud {
  /** Returns the store of one more device. */
  createStore: () => SyncStore;
  eraseData: () => void | Promise<void>;
  /** A full cloud refuses every upload. */
  setStorageFull: (isFull: boolean) => void;
  close?: () => void | Promise<void>;
}

export type CloudFactory = () => TestCloud | Promise<TestCloud>;

export function createMemoryCloud(options = {}): TestCloud {
  const store = createMemorySyncStore(options);
  return {
    createStore: () => store,
    eraseData: store.eraseData,
    setStorageFull: store.setStorageFull,
  };
}

/** Returns a file whose bytes are unique to `photoId`. */
export function buildFileUri(photoId: string) {
  return `data:image/jpeg;base64,${btoa(photoId)}`;
}
