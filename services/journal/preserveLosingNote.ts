import { and, eq } from 'drizzle-orm';

import type { Entry } from '@/models/records';
import type { Transaction } from '@/services/database/database';
import { findRecord } from '@/services/database/readRecords';
import { purgedTombstones } from '@/services/database/schema/recordState';
import { writeRecords } from '@/services/database/writeRecords';

/**
 * Stores the note of `loser` as a conflict unless `winner` descends from it or has the same note.
 * Every device derives the same record, and its `updatedAt` of 0 loses to any resolution.
 */
export async function preserveLosingNote(
  transaction: Transaction,
  winner: Entry,
  loser: Entry,
): Promise<void> {
  const revisionId = loser.revisionIds.at(-1);
  if (!revisionId || winner.revisionIds.includes(revisionId)) return;
  if (winner.bodyRich === loser.bodyRich) return;

  if (await findRecord(transaction, 'entryConflict', revisionId)) return;
  const tombstoneCount = await transaction.$count(
    purgedTombstones,
    and(eq(purgedTombstones.type, 'entryConflict'), eq(purgedTombstones.id, revisionId)),
  );
  if (tombstoneCount > 0) return;

  const { id: entryId, bodyRich, bodyPlain } = loser;
  await writeRecords(transaction, 'entryConflict', [
    { id: revisionId, updatedAt: 0, deleted: false, entryId, bodyRich, bodyPlain },
  ]);
}
