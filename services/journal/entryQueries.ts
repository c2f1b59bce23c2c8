import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';

import type {
  EntryCursor,
  EntryDetail,
  EntryListItem,
  EntryOrder,
  EntryPhoto,
} from '@/models/entry';
import type { LocalDate } from '@/models/localDate';
import type { StoryTag } from '@/models/story';
import { isInList } from '@/services/database/bulkStatements';
import type { Database, DatabaseSession } from '@/services/database/database';
import { getRecord } from '@/services/database/readRecords';
import { entryExcerpts } from '@/services/database/schema/derived';
import { entries, photos, projects } from '@/services/database/schema/records';

/** The conditions are combined. An empty filter matches every live entry of every live project. */
export interface EntryFilter {
  projectId?: string;
  storyId?: string;
  localDate?: LocalDate;
  entryIds?: readonly string[];
}

export interface EntryListQuery extends EntryFilter {
  /** Defaults to `newestFirst`. */
  order?: EntryOrder;
  /** Starts after this entry, at a cost that does not depend on its position. */
  after?: EntryCursor;
  limit: number;
}

export const NEWEST_FIRST = [desc(entries.localDate), desc(entries.occurredAt), desc(entries.id)];

export const listItemColumns = {
  id: entries.id,
  projectId: entries.projectId,
  projectName: projects.name,
  projectStartDate: projects.startDate,
  occurredAt: entries.occurredAt,
  utcOffsetMinutes: entries.utcOffsetMinutes,
  localDate: entries.localDate,
  title: entryExcerpts.title,
  preview: entryExcerpts.preview,
  photoIds: sql`(
    select json_group_array(id) from (
      select id from photos where entry_id = entries.id and deleted = 0 order by sort_order, id))`.mapWith(
    (json: string): string[] => JSON.parse(json),
  ),
  stories: sql`(
    select json_group_array(json_object('id', id, 'name', name, 'color', color)) from (
      select id, name, color from stories
      where deleted = 0
        and id in (select story_id from entry_stories where entry_id = entries.id and deleted = 0)
      order by created_at, id))`.mapWith((json: string): StoryTag[] => JSON.parse(json)),
};

export function buildEntryConditions(query: Omit<EntryListQuery, 'limit'>): SQL[] {
  const { projectId, storyId, localDate, entryIds, after, order } = query;
  const conditions = [eq(entries.deleted, false), eq(projects.deleted, false)];
  if (projectId) conditions.push(eq(entries.projectId, projectId));
  if (localDate) conditions.push(eq(entries.localDate, localDate));
  if (entryIds) conditions.push(isInList(entries.id, entryIds));
  if (storyId) {
    conditions.push(sql`entries.id in (
      select entry_id from entry_stories where story_id = ${storyId} and deleted = 0)`);
  }
  if (after) {
    const operator = order === 'oldestFirst' ? sql`>` : sql`<`;
    conditions.push(sql`(entries.local_date, entries.occurred_at, entries.id)
      ${operator} (${after.localDate}, ${after.occurredAt}, ${after.id})`);
  }
  return conditions;
}

export async function selectEntries(
  session: DatabaseSession,
  query: EntryListQuery,
): Promise<EntryListItem[]> {
  const direction = query.order === 'oldestFirst' ? asc : desc;
  return session
    .select(listItemColumns)
    .from(entries)
    .innerJoin(projects, eq(projects.id, entries.projectId))
    .innerJoin(entryExcerpts, eq(entryExcerpts.entryId, entries.id))
    .where(and(...buildEntryConditions(query)))
    .orderBy(direction(entries.localDate), direction(entries.occurredAt), direction(entries.id))
    .limit(query.limit);
}

export function listEntries(database: Database, query: EntryListQuery): Promise<EntryListItem[]> {
  return database.runQuery((session) => selectEntries(session, query));
}

export async function selectEntryPhotos(
  session: DatabaseSession,
  entryId: string,
): Promise<EntryPhoto[]> {
  return session
    .select({ id: photos.id, width: photos.width, height: photos.height, takenAt: photos.takenAt })
    .from(photos)
    .where(and(eq(photos.entryId, entryId), eq(photos.deleted, false)))
    .orderBy(photos.order, photos.id);
}

/** Returns null when the entry or its project is missing or deleted. */
export function findEntry(database: Database, entryId: string): Promise<EntryDetail | null> {
  return database.runQuery(async (session) => {
    const [listItem] = await selectEntries(session, { entryIds: [entryId], limit: 1 });
    if (!listItem) return null;
    const { bodyRich, bodyPlain } = await getRecord(session, 'entry', entryId);
    return { ...listItem, bodyRich, bodyPlain, photos: await selectEntryPhotos(session, entryId) };
  });
}
