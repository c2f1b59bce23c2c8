import { getNoteExcerpt } from '@/models/note';
import type { Entry } from '@/models/records';
import { createSearchText } from '@/models/searchText';

import { insertRows } from './bulkStatements';
import type { Transaction } from './database';
import { entryExcerpts, entrySearchTexts } from './schema/derived';

/** Recomputes the excerpt and the search text of each entry. */
export async function storeDerivedRows(
  transaction: Transaction,
  entries: readonly Entry[],
): Promise<void> {
  const excerpts = entries.map((entry) => ({ entryId: entry.id, ...getNoteExcerpt(entry) }));
  await insertRows(transaction, entryExcerpts, excerpts, 'update');

  const searchTexts = entries.map((entry) => ({
    entryId: entry.id,
    projectId: entry.projectId,
    deleted: entry.deleted,
    localDate: entry.localDate,
    occurredAt: entry.occurredAt,
    normalizedText: createSearchText(entry.bodyPlain),
  }));
  await insertRows(transaction, entrySearchTexts, searchTexts, 'update');
}
