import { and, count, desc, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';

import type { ActivityDay, ProjectOverview } from '@/models/project';
import type { Database } from '@/services/database/database';
import { entries, projects } from '@/services/database/schema/records';

const LIVE_ENTRIES = sql`entries where entries.project_id = projects.id and entries.deleted = 0`;

const LIVE_PHOTOS = sql`entries join photos on photos.entry_id = entries.id
  where entries.project_id = projects.id and entries.deleted = 0 and photos.deleted = 0`;

const LAST_ACTIVITY_TIME = sql`coalesce(
  (select occurred_at from ${LIVE_ENTRIES} order by local_date desc, occurred_at desc limit 1),
  projects.created_at)`;

export const overviewColumns = {
  ...getTableColumns(projects),
  entryCount: sql<number>`(select count(*) from ${LIVE_ENTRIES})`,
  photoCount: sql<number>`(select coalesce(sum(photo_count), 0) from entry_excerpts
    where project_id = projects.id and photo_count > 0)`,
  activeDayCount: sql<number>`(select count(distinct local_date) from ${LIVE_ENTRIES})`,
  firstEntryDate: sql<string | null>`(select min(local_date) from ${LIVE_ENTRIES})`,
  lastEntryDate: sql<string | null>`(select max(local_date) from ${LIVE_ENTRIES})`,
  displayedCoverPhotoId: sql<string | null>`coalesce(
    (select photos.id from ${LIVE_PHOTOS} and photos.id = projects.cover_photo_id),
    (select photos.id from ${LIVE_PHOTOS}
      order by local_date desc, occurred_at desc, entries.id desc, sort_order, photos.id limit 1))`,
};

function selectOverviews(database: Database, condition?: SQL): Promise<ProjectOverview[]> {
  return database.runQuery((session) =>
    session
      .select(overviewColumns)
      .from(projects)
      .where(and(not(projects.deleted), condition))
      .orderBy(desc(LAST_ACTIVITY_TIME), projects.id),
  );
}

/** Returns the live projects, most recently active first. */
export function listProjects(database: Database): Promise<ProjectOverview[]> {
  return selectOverviews(database);
}

/** Returns null when the project is missing or deleted. */
export async function findProject(
  database: Database,
  projectId: string,
): Promise<ProjectOverview | null> {
  const [project] = await selectOverviews(database, eq(projects.id, projectId));
  return project ?? null;
}

/** Returns `lastProjectId` while that project is live, otherwise the most recently active one. */
export async function findDefaultProjectId(
  database: Database,
  lastProjectId: string | null,
): Promise<string | null> {
  const [project] = await database.runQuery((session) =>
    session
      .select({ id: projects.id })
      .from(projects)
      .where(not(projects.deleted))
      .orderBy(desc(sql`${projects.id} is ${lastProjectId}`), desc(LAST_ACTIVITY_TIME), projects.id)
      .limit(1),
  );
  return project?.id ?? null;
}

/** Returns the dates on which the project has entries, oldest first. */
export function listActivityDays(database: Database, projectId: string): Promise<ActivityDay[]> {
  return database.runQuery((session) =>
    session
      .select({
        localDate: entries.localDate,
        entryCount: count(),
        storyColor: sql<string | null>`(
          select stories.color from entries as day_entries
          cross join entry_stories on entry_id = day_entries.id and entry_stories.deleted = 0
          cross join stories on stories.id = story_id and stories.deleted = 0
          where day_entries.project_id = ${projectId} and day_entries.deleted = 0
            and day_entries.local_date = entries.local_date
          order by day_entries.occurred_at desc, day_entries.id desc, stories.created_at limit 1)`,
      })
      .from(entries)
      .where(and(eq(entries.projectId, projectId), eq(entries.deleted, false)))
      .groupBy(entries.localDate)
      .orderBy(entries.localDate),
  );
}
