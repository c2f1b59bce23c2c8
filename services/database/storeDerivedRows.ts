import { sql } from 'drizzle-orm';

import { getNoteExcerpt } from '@/models/note';
import type { Entry } from '@/models/records';
import { createSearchText } from '@/models/searchText';

import { insertRows, isInList } from './bulkStatements';
import type { Transaction } from './database';
import { prepareOnce } from './prepareOnce';
import { entryExcerpts, entrySearchTexts } from './schema/derived';

const LIVE_PHOTO_COUNT = sql`(
  select count(*) from entries join photos on photos.entry_id = entries.id
  where entries.id = entry_excerpts.entry_id and entries.deleted = 0 and photos.deleted = 0)`;

const getRecountQuery = prepareOnce((session) =>
  session
    .update(entryExcerpts)
    .set({ photoCount: LIVE_PHOTO_COUNT })
    .where(isInList(entryExcerpts.entryId, sql.placeholder('ids')))
    .prepare(),
);

/** Recomputes `photoCount` of the entries in `rows`. A photo never moves to another entry. */
export async function recountPhotos(
  transaction: Transaction,
  rows: readonly { entryId: string }[],
): Promise<void> {
  const entryIds = rows.map(({ entryId }) => entryId);
  await getRecountQuery(transaction).run({ ids: JSON.stringify(entryIds) });
}

/** Recomputes the excerpt, the photo count and the search text of each entry. */
export async function storeDerivedRows(
  transaction: Transaction,
  entries: readonly Entry[],
): Promise<void> {
  const excerpts = entries.map((entry) => ({
    entryId: entry.id,
    projectId: entry.projectId,
    photoCount: 0,
    ...getNoteExcerpt(entry),
  }));
  await insertRows(transaction, entryExcerpts, excerpts, 'update');
  await recountPhotos(transaction, excerpts);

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
