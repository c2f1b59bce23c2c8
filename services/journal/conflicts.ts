import { and, eq } from 'drizzle-orm';
import { v4 as generateUuid } from 'uuid';

import { type ConflictResolution, getResolvedNote } from '@/models/conflict';
import type { Note } from '@/models/note';
import type { EntryConflict } from '@/models/records';
import type { Database } from '@/services/database/database';
import { getRecord } from '@/services/database/readRecords';
import { entryConflicts } from '@/services/database/schema/records';
import { updateRecord } from '@/services/database/writeRecords';

export function listConflicts(database: Database, entryId: string): Promise<EntryConflict[]> {
  return database.runQuery((session) =>
    session
      .select()
      .from(entryConflicts)
      .where(and(eq(entryConflicts.entryId, entryId), eq(entryConflicts.deleted, false)))
      .orderBy(entryConflicts.id),
  );
}

interface ConflictChoice {
  conflictId: string;
  resolution: ConflictResolution;
  /** The entry's note as the user saw it when choosing. */
  reviewedNote: Note;
}

type ConflictOutcome =
  { status: 'resolved' | 'alreadyResolved' } | { status: 'noteChanged'; currentNote: Note };

/** Applies the choice in one transaction. Only the outcome `resolved` writes anything. */
export function resolveConflict(
  database: Database,
  { conflictId, resolution, reviewedNote }: ConflictChoice,
): Promise<ConflictOutcome> {
  return database.runTransaction(async (transaction) => {
    const conflict = await getRecord(transaction, 'entryConflict', conflictId);
    if (conflict.deleted) return { status: 'alreadyResolved' };

    const entry = await getRecord(transaction, 'entry', conflict.entryId);
    if (entry.bodyRich !== reviewedNote.bodyRich) {
      return { status: 'noteChanged', currentNote: entry };
    }

    const { bodyRich, bodyPlain } = getResolvedNote(resolution, entry, conflict);
    if (bodyRich !== entry.bodyRich) {
      const revisionIds = [...entry.revisionIds, generateUuid()];
      await updateRecord(transaction, 'entry', entry.id, { bodyRich, bodyPlain, revisionIds });
    }
    await updateRecord(transaction, 'entryConflict', conflictId, { deleted: true });
    return { status: 'resolved' };
  });
}
