import { type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { SearchHit, SearchPage } from '@/models/searchResults';
import type { Database, DatabaseSession } from '@/services/database/database';

import { listItemColumns } from './entryQueries';

// The statements are plain SQL, because they run on each keystroke and Drizzle's builder is slow.

const PAGE_SIZE = 50;
/** By frequency in English text, which affects only the speed of a search. */
const LETTERS_BY_RARITY = [...'zqxjkvbpygfwmucld'];

type HitRow = [
  id: string,
  projectId: string,
  projectName: string,
  localDate: string,
  title: string | null,
  bodyPlain: string,
  storiesJson: string,
  firstPhotoId: string | null,
];

export interface SearchQuery {
  /** The result of `getSearchTerms`, with at least one term. */
  terms: string[];
  projectId?: string;
}

/** SQLite would compile the statement again for each pattern that is a bare parameter. */
function buildSubstringCondition(text: string): SQL {
  const escapedText = text.replace(/[*?[]/g, '[$&]');
  return sql`normalized_text glob '*' || ${escapedText} || '*'`;
}

/**
 * GLOB skips from one occurrence of a pattern's first character to the next. Testing the suffix
 * that starts at a rare letter first therefore rejects a row in fewer steps.
 */
function buildTermConditions(term: string): SQL[] {
  const rareLetter = LETTERS_BY_RARITY.find((letter) => term.includes(letter));
  const suffix = rareLetter ? term.slice(term.indexOf(rareLetter)) : term;
  return uniq([suffix, term]).map(buildSubstringCondition);
}

/** Returns the ids of all matches by project, the project with the latest match first. */
async function selectMatchGroups(
  session: DatabaseSession,
  { terms, projectId }: SearchQuery,
): Promise<{ projectId: string; entryIds: string[] }[]> {
  const conditions = terms.flatMap(buildTermConditions);
  if (projectId) conditions.unshift(sql`project_id = ${projectId}`);
  const rows = await session.values<[projectId: string, entryIdsJson: string]>(sql`
    select project_id,
      json_group_array(entry_id order by local_date desc, occurred_at desc, entry_id desc)
    from entry_search_texts
    where ${sql.join(conditions, sql` and `)} and deleted = 0
      and project_id not in (select id from projects where projects.deleted = 1)
    group by project_id
    order by max(occurred_at) desc, project_id`);
  return rows.map(([id, entryIdsJson]) => ({ projectId: id, entryIds: JSON.parse(entryIdsJson) }));
}

function parseHitRow(row: HitRow): SearchHit {
  const [id, projectId, projectName, localDate, title, bodyPlain, storiesJson, firstPhotoId] = row;
  const stories = JSON.parse(storiesJson);
  return { id, projectId, projectName, localDate, title, bodyPlain, stories, firstPhotoId };
}

/** Returns the hits in the order of `entryIds`. */
async function selectHits(session: DatabaseSession, entryIds: string[]): Promise<SearchHit[]> {
  const rows = await session.values<HitRow>(sql`
    select entries.id, projects.id, projects.name, local_date, title, body_plain,
      ${listItemColumns.stories},
      (select id from photos where entry_id = entries.id and deleted = 0
        order by sort_order, id limit 1)
    from json_each(${JSON.stringify(entryIds)}) as page
    join entries on entries.id = page.value
    join projects on projects.id = entries.project_id
    join entry_excerpts on entry_excerpts.entry_id = entries.id
    order by page.rowid`);
  return rows.map(parseHitRow);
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
