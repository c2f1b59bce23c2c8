import { and, count, eq } from 'drizzle-orm';

import type { DeckPage } from '@/models/deck';
import type { EntryListItem } from '@/models/entry';
import type { Database } from '@/services/database/database';
import { entries, projects } from '@/services/database/schema/records';

import { buildEntryConditions, NEWEST_FIRST, selectEntries } from './entryQueries';

interface DeckPageQuery {
  projectId: string;
  startIndex: number;
  limit: number;
}

export function readDeckPage(
  database: Database,
  { projectId, startIndex, limit }: DeckPageQuery,
): Promise<DeckPage> {
  return database.runQuery(async (session) => {
    // Selecting only ids keeps the offset inside the covering index, so it skips no table rows.
    const rows = await session
      .select({ id: entries.id })
      .from(entries)
      .where(and(eq(entries.projectId, projectId), eq(entries.deleted, false)))
      .orderBy(...NEWEST_FIRST)
      .limit(limit)
      .offset(startIndex);
    const entryIds = rows.map(({ id }) => id);
    return { startIndex, entries: await selectEntries(session, { entryIds, limit }) };
  });
}

/** Returns the deck index of `entry`: the number of newer entries in its project. */
export async function readDeckIndex(database: Database, entry: EntryListItem): Promise<number> {
  const { projectId } = entry;
  const [row] = await database.runQuery((session) =>
    session
      .select({ newerCount: count() })
      .from(entries)
      .innerJoin(projects, eq(projects.id, entries.projectId))
      .where(and(...buildEntryConditions({ projectId, order: 'oldestFirst', after: entry }))),
  );
  return row?.newerCount ?? 0;
}
