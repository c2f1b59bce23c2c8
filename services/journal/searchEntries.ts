import { and, desc, eq, max, type SQL, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import type { SearchHit, SearchPage } from '@/models/searchResults';
import { isInList } from '@/services/database/bulkStatements';
import type { Database, DatabaseSession } from '@/services/database/database';
import { entrySearchTexts } from '@/services/database/schema/derived';
import { entries, projects } from '@/services/database/schema/records';

import { selectEntries } from './entryQueries';

const PAGE_SIZE = 50;

export interface SearchQuery {
  /** The result of `getSearchTerms`, with at least one term. */
  terms: string[];
  projectId?: string;
}

/** GLOB skips to a term's first character with `strcspn`, which makes it faster than `instr`. */
function containsTerm(term: string): SQL {
  const pattern = `*${term.replace(/[*?[]/g, '[$&]')}*`;
  return sql`${entrySearchTexts.normalizedText} glob ${pattern}`;
}

/** Returns the ids of all matches by project, the project with the latest match first. */
async function selectMatchGroups(
  session: DatabaseSession,
  { terms, projectId }: SearchQuery,
): Promise<{ projectId: string; entryIds: string[] }[]> {
  const entryIds = sql`json_group_array(
    entries.id order by entries.local_date desc, entries.occurred_at desc, entries.id desc)`;

  // Cross joins fix the join order: one sequential scan of the texts, then a lookup per match.
  return session
    .select({
      projectId: entries.projectId,
      entryIds: entryIds.mapWith((json: string): string[] => JSON.parse(json)),
    })
    .from(entrySearchTexts)
    .crossJoin(entries)
    .crossJoin(projects)
    .where(
      and(
        ...terms.map(containsTerm),
        eq(entries.id, entrySearchTexts.entryId),
        eq(entries.deleted, false),
        eq(projects.id, entries.projectId),
        eq(projects.deleted, false),
        projectId ? eq(projects.id, projectId) : undefined,
      ),
    )
    .groupBy(entries.projectId)
    .orderBy(desc(max(entries.occurredAt)), entries.projectId);
}

async function selectHits(session: DatabaseSession, entryIds: string[]): Promise<SearchHit[]> {
  const listItems = await selectEntries(session, { entryIds, limit: entryIds.length });
  const notes = await session
    .select({ id: entries.id, bodyPlain: entries.bodyPlain })
    .from(entries)
    .where(isInList(entries.id, entryIds));

  const listItemsById = keyBy(listItems, ({ id }) => id);
  const notesById = keyBy(notes, ({ id }) => id);
  return entryIds.flatMap((id) => {
    const listItem = listItemsById[id];
    const note = notesById[id];
    return listItem && note ? [{ ...listItem, ...note }] : [];
  });
}

/** Returns one page of the live entries that contain every term, starting at `offset`. */
export function searchEntries(
  database: Database,
  query: SearchQuery,
  offset = 0,
): Promise<SearchPage> {
  return database.runQuery(async (session) => {
    const groups = await selectMatchGroups(session, query);
    const matchIds = groups.flatMap((group) => group.entryIds);
    const endOffset = offset + PAGE_SIZE;
    return {
      terms: query.terms,
      matchCounts: Object.fromEntries(
        groups.map((group) => [group.projectId, group.entryIds.length]),
      ),
      hits: await selectHits(session, matchIds.slice(offset, endOffset)),
      nextOffset: endOffset < matchIds.length ? endOffset : null,
    };
  });
}
