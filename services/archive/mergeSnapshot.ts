import { eq } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';

import type { JournalSnapshot } from '@/models/archive/journalFile';
import type { Draft } from '@/models/draft';
import { insertRows } from '@/services/database/bulkStatements';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { findRecord, readRecords } from '@/services/database/readRecords';
import { drafts } from '@/services/database/schema/drafts';
import { getTargetEntryId } from '@/services/journal/saveEntry';
import { mergeArchiveVersions } from '@/services/merge/mergeArchiveVersions';

interface SnapshotMergeResult {
  /** The number of records and drafts that were added or changed. */
  changedCount: number;
  conflictCount: number;
}

/** Returns whether this state of `draft`, or a later one, has been saved. */
async function isDraftSaved(session: DatabaseSession, draft: Draft): Promise<boolean> {
  const entry = await findRecord(session, 'entry', getTargetEntryId(draft));
  if (!entry) return false;
  if (!draft.entryId) return entry.createdAt >= draft.updatedAt;

  // Saving an edit leaves no trace of the draft's id, so the content is compared.
  const { note, photos } = draft.content;
  const addedPhotoIds = differenceBy(photos, draft.base?.content.photos ?? [], ({ id }) => id).map(
    ({ id }) => id,
  );
  const savedPhotos = await readRecords(session, 'photo', addedPhotoIds);
  return (
    entry.bodyRich === note.bodyRich &&
    savedPhotos.length === addedPhotoIds.length &&
    [entry, ...savedPhotos].some(({ updatedAt }) => updatedAt >= draft.updatedAt)
  );
}

async function selectNewDrafts(session: DatabaseSession, archived: Draft[]): Promise<Draft[]> {
  const newDrafts: Draft[] = [];
  for (const draft of archived) {
    const [localDraft] = await session.select().from(drafts).where(eq(drafts.id, draft.id));
    const isNewer = !localDraft || draft.updatedAt > localDraft.updatedAt;
    if (isNewer && !(await isDraftSaved(session, draft))) newDrafts.push(draft);
  }
  return newDrafts;
}

/** Merges the records of an archive as sync does, and adds its drafts, which do not sync. */
export async function mergeSnapshot(
  transaction: Transaction,
  snapshot: JournalSnapshot,
): Promise<SnapshotMergeResult> {
  const newDrafts = await selectNewDrafts(transaction, snapshot.drafts);
  const result = await mergeArchiveVersions(transaction, snapshot.versions);

  let draftCount = 0;
  for (const draft of newDrafts) {
    // A project that is deleted in the archive stays purged on this device.
    if (!(await findRecord(transaction, 'project', draft.projectId))) continue;
    await insertRows(transaction, drafts, [draft], 'update');
    transaction.markChanged('drafts');
    draftCount += 1;
  }
  return { changedCount: result.changedCount + draftCount, conflictCount: result.conflictCount };
}
