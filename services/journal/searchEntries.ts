import { and, eq, type SQL, sql } from 'drizzle-orm';
import { pick, sortBy, uniq } from 'es-toolkit';

import type { SearchHit, SearchPage } from '@/models/searchResults';
import { isInList } from '@/services/database/bulkStatements';
import type { Database, DatabaseSession } from '@/services/database/database';
import { entryExcerpts, entrySearchTexts } from '@/services/database/schema/derived';
import { entries, projects } from '@/services/database/schema/records';

import { listItemColumns } from './entryQueries';

const PAGE_SIZE = 50;
/** By frequency in English text, which affects only the speed of a search. */
const LETTERS_BY_RARITY = [...'zqxjkvbpygfwmucld'];

const hitColumns = {
  ...pick(listItemColumns, ['id', 'projectId', 'projectName', 'localDate', 'title', 'stories']),
  bodyPlain: entries.bodyPlain,
  firstPhotoId: sql<string | null>`(
    select id from photos where entry_id = entries.id and deleted = 0
    order by sort_order, id limit 1)`,
};

export interface SearchQuery {
  /** The result of `getSearchTerms`, with at least one term. */
  terms: string[];
  projectId?: string;
}

function containsText(text: string): SQL {
  const pattern = `*${text.replace(/[*?[]/g, '[$&]')}*`;
  return sql`normalized_text glob ${pattern}`;
}

/**
 * GLOB skips from one occurrence of a pattern's first character to the next. Testing the suffix
 * that starts at a rare letter first therefore rejects a row in fewer steps.
 */
function buildTermConditions(term: string): SQL[] {
  const rareLetter = LETTERS_BY_RARITY.find((letter) => term.includes(letter));
  const suffix = rareLetter ? term.slice(term.indexOf(rareLetter)) : term;
  return uniq([suffix, term]).map(containsText);
}

/** Returns the ids of all matches by project, the project with the latest match first. */
async function selectMatchGroups(
  session: DatabaseSession,
  { terms, projectId }: SearchQuery,
): Promise<{ projectId: string; entryIds: string[] }[]> {
  const entryIds = sql`json_group_array(
    entry_id order by local_date desc, occurred_at desc, entry_id desc)`;

  return session
    .select({
      projectId: entrySearchTexts.projectId,
      entryIds: entryIds.mapWith((json: string): string[] => JSON.parse(json)),
    })
    .from(entrySearchTexts)
    .where(
      and(
        projectId ? eq(entrySearchTexts.projectId, projectId) : undefined,
        ...terms.flatMap(buildTermConditions),
        sql`deleted = 0 and project_id not in (select id from projects where projects.deleted = 1)`,
      ),
    )
    .groupBy(entrySearchTexts.projectId)
    .orderBy(sql`max(occurred_at) desc, project_id`);
}

async function selectHits(session: DatabaseSession, entryIds: string[]): Promise<SearchHit[]> {
  const hits = await session
    .select(hitColumns)
    .from(entries)
    .innerJoin(projects, eq(projects.id, entries.projectId))
    .innerJoin(entryExcerpts, eq(entryExcerpts.entryId, entries.id))
    .where(isInList(entries.id, entryIds));
  const indexById = new Map(entryIds.map((id, index) => [id, index]));
  return sortBy(hits, [({ id }) => indexById.get(id)]);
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
