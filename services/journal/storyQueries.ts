import { and, eq, not, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { LocalDate } from '@/models/localDate';
import { getStorySpan, type StoryOverview } from '@/models/story';
import type { Database } from '@/services/database/database';
import { projects, stories } from '@/services/database/schema/records';

interface StoryFilter {
  projectId?: string;
  storyId?: string;
}

const overviewColumns = {
  id: stories.id,
  name: stories.name,
  color: stories.color,
  createdAt: stories.createdAt,
  projectId: stories.projectId,
  projectName: projects.name,
  // One date per tagged entry; `in` collapses duplicate tags. Without `indexed by`, SQLite prefers
  // the primary key and reads each entry's row.
  taggedDates: sql`(
    select json_group_array(local_date) from entries indexed by entry_dates_by_id
    where deleted = 0
      and id in (select entry_id from entry_stories where story_id = stories.id and deleted = 0))`.mapWith(
    (json: string): LocalDate[] => JSON.parse(json),
  ),
};

/** Returns the live stories of live projects in order of creation. */
export async function listStories(
  database: Database,
  { projectId, storyId }: StoryFilter = {},
): Promise<StoryOverview[]> {
  const conditions = [not(stories.deleted), not(projects.deleted)];
  if (projectId) conditions.push(eq(stories.projectId, projectId));
  if (storyId) conditions.push(eq(stories.id, storyId));

  const rows = await database.runQuery((session) =>
    session
      .select(overviewColumns)
      .from(stories)
      .innerJoin(projects, eq(projects.id, stories.projectId))
      .where(and(...conditions))
      .orderBy(stories.createdAt, stories.id),
  );
  return rows.map(({ taggedDates, ...story }) => {
    const entryDates = uniq(taggedDates).sort();
    return { ...story, entryCount: taggedDates.length, entryDates, span: getStorySpan(entryDates) };
  });
}

/** Returns null when the story or its project is missing or deleted. */
export async function findStory(
  database: Database,
  storyId: string,
): Promise<StoryOverview | null> {
  const [story] = await listStories(database, { storyId });
  return story ?? null;
}
