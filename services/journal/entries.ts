import type { Database } from '@/services/database/database';
import { updateRecord } from '@/services/database/writeRecords';

/** Marks only the entry. Queries hide its photos and links. */
export async function deleteEntry(database: Database, entryId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    updateRecord(transaction, 'entry', entryId, { deleted: true }),
  );
}

export async function restoreEntry(database: Database, entryId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    updateRecord(transaction, 'entry', entryId, { deleted: false }),
  );
}
