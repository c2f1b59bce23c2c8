import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Draft, type DraftContent, hasUnsavedWork } from '@/models/draft';
import type { Tier } from '@/models/tier';
import { discardDraft, storeDraft } from '@/services/journal/drafts';
import { saveEntry } from '@/services/journal/saveEntry';
import {
  importPhotos,
  type ImportProgress,
  type ImportResult,
} from '@/services/photos/importPhotos';
import type { PickedPhoto } from '@/services/photos/photoPicker';
import type { Services } from '@/services/services';

export const AUTOSAVE_INTERVAL_MS = 2000;

interface DraftState {
  draft: Draft;
  /** The version of the draft that is in the database. */
  storedDraft: Draft | null;
  /** The failure of the latest attempt to store the draft, or null. */
  storeError: unknown;
  importProgress: ImportProgress | null;
}

/** One draft, from the opening of the editor until it is saved, discarded or closed. */
export interface DraftSession {
  store: Omit<StoreApi<DraftState>, 'setState'>;
  updateContent: (changes: Partial<DraftContent>) => void;
  /** Also clears the stories and obstacles, which belong to the previous project. */
  changeProject: (projectId: string) => void;
  addPhotos: (pickedPhotos: PickedPhoto[]) => Promise<ImportResult>;
  /** Stores the draft, even an empty one. A failure sets `storeError` and does not reject. */
  storeDraft: () => Promise<void>;
  /** Calls `storeDraft` if there are changes to store. */
  flushChanges: () => Promise<void>;
  saveEntry: (tier: Tier) => Promise<void>;
  discardDraft: () => Promise<void>;
  /** Keeps the draft if it holds unsaved work, and discards it otherwise. */
  closeDraft: () => Promise<void>;
}

export function createDraftSession(
  services: Pick<Services, 'database' | 'photoStorage'>,
  initialDraft: Draft,
): DraftSession {
  const { database, photoStorage } = services;
  const store = createStore<DraftState>(() => ({
    draft: initialDraft,
    storedDraft: hasUnsavedWork(initialDraft) ? initialDraft : null,
    storeError: null,
    importProgress: null,
  }));
  const getDraft = (): Draft => store.getState().draft;

  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let importQueue: Promise<unknown> = Promise.resolve();
  let finalWrite: Promise<unknown> | undefined;

  function cancelAutosave(): void {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
  }

  async function storeCurrentDraft(): Promise<void> {
    cancelAutosave();
    // A write after the final one would recreate a saved or discarded draft.
    if (finalWrite) return;
    const draft = getDraft();
    try {
      await storeDraft(database, draft);
      store.setState({ storedDraft: draft, storeError: null });
    } catch (storeError) {
      store.setState({ storeError });
    }
  }

  async function flushChanges(): Promise<void> {
    const { draft, storedDraft } = store.getState();
    if (draft !== (storedDraft ?? initialDraft)) await storeCurrentDraft();
  }

  function updateDraft(changes: Partial<DraftContent>, projectId = getDraft().projectId): void {
    const draft = { ...getDraft(), projectId, content: { ...getDraft().content, ...changes } };
    if (isEqual(draft, getDraft())) return;
    store.setState({ draft });
    autosaveTimer ??= setTimeout(storeCurrentDraft, AUTOSAVE_INTERVAL_MS);
  }

  function importIntoDraft(pickedPhotos: PickedPhoto[]): Promise<ImportResult> {
    return importPhotos(photoStorage, pickedPhotos, {
      getPhotoCount: () => getDraft().content.photos.length,
      onProgress: (importProgress) => store.setState({ importProgress }),
      onImport: (photo) => updateDraft({ photos: [...getDraft().content.photos, photo] }),
    });
  }

  /** Concurrent calls share one write. After a failure, editing continues. */
  async function endSession(write: (draft: Draft) => Promise<unknown>): Promise<void> {
    await importQueue;
    cancelAutosave();
    finalWrite ??= write(getDraft());
    try {
      await finalWrite;
    } catch (error) {
      finalWrite = undefined;
      await flushChanges();
      throw error;
    }
  }

  return {
    store,
    updateContent: (changes) => updateDraft(changes),
    changeProject: (projectId) => {
      if (projectId === getDraft().projectId) return;
      updateDraft({ storyIds: [], obstacleIds: [] }, projectId);
    },
    addPhotos: (pickedPhotos) => {
      const result = importQueue.then(() => importIntoDraft(pickedPhotos));
      importQueue = result;
      return result;
    },
    storeDraft: storeCurrentDraft,
    flushChanges,
    saveEntry: (tier) => endSession((draft) => saveEntry(database, tier, draft)),
    discardDraft: () => endSession((draft) => discardDraft(database, draft.id)),
    closeDraft: () =>
      endSession(async (draft) => {
        if (!hasUnsavedWork(draft)) await discardDraft(database, draft.id);
        else if (draft !== store.getState().storedDraft) await storeDraft(database, draft);
      }),
  };
}
