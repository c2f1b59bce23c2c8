import { and, eq, inArray, sql } from 'drizzle-orm';

import type { EntryCursor } from '@/models/entry';
import type { Database } from '@/services/database/database';
import { entries, photos } from '@/services/database/schema/records';

import { NEWEST_FIRST } from './entryQueries';

export interface ProjectPhoto {
  id: string;
  entry: EntryCursor;
}

interface ProjectPhotoQuery {
  projectId: string;
  /** Starts after this entry, at a cost that does not depend on its position. */
  after: EntryCursor | null;
  /** The number of entries whose photos to return. Entries without photos do not count. */
  entryLimit: number;
}

/** Returns one page of a project's photos, newest entry first. The first is the default cover. */
export function listProjectPhotos(
  database: Database,
  { projectId, after, entryLimit }: ProjectPhotoQuery,
): Promise<ProjectPhoto[]> {
  const conditions = [
    eq(entries.projectId, projectId),
    eq(entries.deleted, false),
    sql`exists (select 1 from photos where entry_id = entries.id and deleted = 0)`,
  ];
  if (after) {
    conditions.push(sql`(entries.local_date, entries.occurred_at, entries.id)
      < (${after.localDate}, ${after.occurredAt}, ${after.id})`);
  }

  return database.runQuery((session) => {
    const pageEntryIds = session
      .select({ id: entries.id })
      .from(entries)
      .where(and(...conditions))
      .orderBy(...NEWEST_FIRST)
      .limit(entryLimit);
    return session
      .select({
        id: photos.id,
        entry: { id: photos.entryId, localDate: entries.localDate, occurredAt: entries.occurredAt },
      })
      .from(photos)
      .innerJoin(entries, eq(entries.id, photos.entryId))
      .where(and(inArray(photos.entryId, pageEntryIds), eq(photos.deleted, false)))
      .orderBy(...NEWEST_FIRST, photos.order, photos.id);
  });
}
