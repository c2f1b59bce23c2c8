import { uniqBy } from 'es-toolkit';

import type { Entry, EntryConflict } from '@/models/records';
import { deriveConflicts, formatRecordKey } from '@/models/recordVersion';
import type { Transaction } from '@/services/database/database';
import { writeRecords } from '@/services/database/writeRecords';
import { readVersions } from '@/services/merge/readVersions';

/** Writes each conflict unless a record or tombstone has its id. Returns the number written. */
export async function writeNewConflicts(
  transaction: Transaction,
  conflicts: readonly EntryConflict[],
): Promise<number> {
  const type = 'entryConflict';
  const knownVersions = await readVersions(
    transaction,
    conflicts.map(({ id }) => ({ type, id })),
  );
  const newConflicts = uniqBy(conflicts, ({ id }) => id).filter(
    ({ id }) => !knownVersions.has(formatRecordKey({ type, id })),
  );
  await writeRecords(transaction, type, newConflicts);
  return newConflicts.length;
}

/** Stores the note of `loser` as a conflict unless `winner` descends from it or has the same note. */
export async function preserveLosingNote(
  transaction: Transaction,
  winner: Entry,
  loser: Entry,
): Promise<void> {
  await writeNewConflicts(transaction, deriveConflicts(winner, [loser]));
}
