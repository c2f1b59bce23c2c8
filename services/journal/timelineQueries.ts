import { desc, sql } from 'drizzle-orm';

import type { EntryCursor, EntryListItem, EntryOrder } from '@/models/entry';
import type { EntryRange, EntryWindow } from '@/models/entryWindow';
import type { Database, DatabaseSession } from '@/services/database/database';
import { entries } from '@/services/database/schema/records';

import { type EntryFilter, selectEntries } from './entryQueries';

interface EntryWindowQuery {
  filter: EntryFilter;
  order: EntryOrder;
  range: EntryRange;
}

async function selectPreviousCursor(
  session: DatabaseSession,
  { filter, order, range: { after, rewindCount } }: EntryWindowQuery,
): Promise<EntryCursor | undefined> {
  if (!after || rewindCount === 0) return after;
  const precedingEntries = await selectEntries(session, {
    ...filter,
    order: order === 'newestFirst' ? 'oldestFirst' : 'newestFirst',
    after,
    limit: rewindCount,
  });
  return precedingEntries[rewindCount - 1];
}

export function readEntryWindow(database: Database, query: EntryWindowQuery): Promise<EntryWindow> {
  const { filter, order, range } = query;
  return database.runQuery(async (session) => {
    const previous = await selectPreviousCursor(session, query);
    const rows = await selectEntries(session, {
      ...filter,
      order,
      after: previous,
      limit: range.limit + 1,
    });
    return { previous, entries: rows.slice(0, range.limit), hasNext: rows.length > range.limit };
  });
}

/** Returns the last inserted entry if it matches `filter` and was created after `timestamp`. */
export function findEntryCreatedAfter(
  database: Database,
  filter: EntryFilter,
  timestamp: number,
): Promise<EntryListItem | null> {
  return database.runQuery(async (session) => {
    // The rowid gives the insertion order without a table scan; created_at has no index.
    const [lastRow] = await session
      .select({ id: entries.id, createdAt: entries.createdAt })
      .from(entries)
      .orderBy(desc(sql`rowid`))
      .limit(1);
    if (!lastRow || lastRow.createdAt <= timestamp) return null;
    const [entry] = await selectEntries(session, { ...filter, entryIds: [lastRow.id], limit: 1 });
    return entry ?? null;
  });
}
