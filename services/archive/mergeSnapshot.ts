import { and, eq } from 'drizzle-orm';

import type { JournalSnapshot } from '@/models/archive/journalFile';
import type { Draft } from '@/models/draft';
import { insertRows } from '@/services/database/bulkStatements';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { findRecord } from '@/services/database/readRecords';
import { drafts } from '@/services/database/schema/drafts';
import { entries } from '@/services/database/schema/records';
import { mergeArchiveVersions } from '@/services/merge/mergeArchiveVersions';

interface SnapshotMergeResult {
  /** The number of records and drafts that were added or changed. */
  changedCount: number;
  conflictCount: number;
}

/** Save leaves no trace of a draft's id, so a saved draft is recognized by its note and time. */
async function isDraftSaved(session: DatabaseSession, draft: Draft): Promise<boolean> {
  const { note, time } = draft.content;
  if (note.bodyRich === draft.base?.content.note.bodyRich) return false;
  const hasSameContent = and(
    eq(entries.projectId, draft.projectId),
    eq(entries.deleted, false),
    eq(entries.occurredAt, time.occurredAt),
    eq(entries.bodyRich, note.bodyRich),
  );
  return (await session.$count(entries, hasSameContent)) > 0;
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
