import { hasUnsavedWork } from '@/models/draft';
import { discardDraft, listAllDrafts } from '@/services/journal/drafts';
import type { ImportResult } from '@/services/photos/importPhotos';
import type { Services } from '@/services/services';

import { createDraftSession } from './draftSession';

interface RecoveredDraft {
  draftId: string;
  importResult: ImportResult;
}

/**
 * Completes what a terminated process left: attaches the photos of an interrupted pick, and
 * deletes the other drafts that hold no work. Returns the draft to reopen, if any.
 */
export async function recoverDrafts(
  services: Pick<Services, 'database' | 'photoPicker' | 'photoStorage'>,
): Promise<RecoveredDraft | null> {
  const drafts = await listAllDrafts(services.database);
  const pendingPhotos = await services.photoPicker.getPendingPhotos();
  // The editor stores its draft immediately before a picker opens, so that draft is the latest.
  const interruptedDraft = pendingPhotos.length > 0 ? drafts[0] : undefined;

  const emptyDrafts = drafts.filter(
    (draft) => draft !== interruptedDraft && !hasUnsavedWork(draft),
  );
  for (const { id } of emptyDrafts) await discardDraft(services.database, id);
  if (!interruptedDraft) return null;

  const session = createDraftSession(services, interruptedDraft);
  const importResult = await session.addPhotos(pendingPhotos);
  await session.storeDraft();
  const { storeError } = session.store.getState();
  if (storeError) throw storeError;
  return { draftId: interruptedDraft.id, importResult };
}
