import { and, desc, eq } from 'drizzle-orm';

import type { DeckPage } from '@/models/deck';
import type { Database } from '@/services/database/database';
import { entries } from '@/services/database/schema/records';

import { selectEntries } from './entryQueries';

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
      .orderBy(desc(entries.localDate), desc(entries.occurredAt), desc(entries.id))
      .limit(limit)
      .offset(startIndex);
    const entryIds = rows.map(({ id }) => id);
    return { startIndex, entries: await selectEntries(session, { entryIds, limit }) };
  });
}
