import { and, eq, not, sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';

import {
  calculateDaysLeft,
  type DeletedEntry,
  type DeletedItem,
  type DeletedProject,
} from '@/models/recentlyDeleted';
import type { Database, DatabaseSession } from '@/services/database/database';
import { entryExcerpts } from '@/services/database/schema/derived';
import { entries, projects } from '@/services/database/schema/records';
import { deletions } from '@/services/database/schema/recordState';
import { overviewColumns } from '@/services/journal/projectQueries';

const ENTRY_PHOTOS = sql`photos where photos.entry_id = entries.id and photos.deleted = 0`;

async function selectDeletedProjects(session: DatabaseSession): Promise<DeletedProject[]> {
  const rows = await session
    .select({
      id: projects.id,
      deletedAt: deletions.learnedAt,
      name: projects.name,
      entryCount: overviewColumns.entryCount,
      photoCount: overviewColumns.photoCount,
      thumbnailPhotoId: overviewColumns.displayedCoverPhotoId,
    })
    .from(deletions)
    .innerJoin(projects, eq(projects.id, deletions.id))
    .where(eq(deletions.type, 'project'));
  return rows.map((row) => ({
    ...row,
    type: 'project',
    daysLeft: calculateDaysLeft(row.deletedAt),
  }));
}

async function selectDeletedEntries(session: DatabaseSession): Promise<DeletedEntry[]> {
  const rows = await session
    .select({
      id: entries.id,
      deletedAt: deletions.learnedAt,
      projectId: entries.projectId,
      projectName: projects.name,
      occurredAt: entries.occurredAt,
      utcOffsetMinutes: entries.utcOffsetMinutes,
      localDate: entries.localDate,
      title: entryExcerpts.title,
      preview: entryExcerpts.preview,
      photoCount: sql<number>`(select count(*) from ${ENTRY_PHOTOS})`,
      thumbnailPhotoId: sql<string | null>`(
        select photos.id from ${ENTRY_PHOTOS} order by sort_order, photos.id limit 1)`,
    })
    .from(deletions)
    .innerJoin(entries, eq(entries.id, deletions.id))
    .innerJoin(projects, eq(projects.id, entries.projectId))
    .innerJoin(entryExcerpts, eq(entryExcerpts.entryId, entries.id))
    .where(and(eq(deletions.type, 'entry'), not(projects.deleted)));
  return rows.map((row) => ({ ...row, type: 'entry', daysLeft: calculateDaysLeft(row.deletedAt) }));
}

/**
 * Returns the deleted projects and entries, latest deletion first. An entry of a deleted project is
 * listed only after that project is restored, because restoring the entry alone would show nothing.
 */
export function listRecentlyDeleted(database: Database): Promise<DeletedItem[]> {
  return database.runQuery(async (session) => {
    const deletedProjects = await selectDeletedProjects(session);
    const deletedEntries = await selectDeletedEntries(session);
    return orderBy([...deletedProjects, ...deletedEntries], ['deletedAt', 'id'], ['desc', 'asc']);
  });
}
