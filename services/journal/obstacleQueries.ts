import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { LinkedEntry, ObstacleOverview } from '@/models/obstacle';
import type { Database } from '@/services/database/database';
import { obstacles } from '@/services/database/schema/records';

export interface ObstacleFilter {
  projectId: string;
  /** Keeps only the obstacles that are linked to this entry. */
  entryId?: string;
}

const linkedEntries = sql`(
  select json_group_array(json_object('id', id, 'firstPhotoId', first_photo_id)) from (
    select id, (
      select photos.id from photos where entry_id = entries.id and photos.deleted = 0
      order by sort_order, photos.id limit 1) as first_photo_id
    from entries
    where deleted = 0 and id in (
      select entry_id from entry_obstacles where obstacle_id = obstacles.id and deleted = 0)
    order by local_date desc, occurred_at desc, id desc))`.mapWith((json: string): LinkedEntry[] =>
  JSON.parse(json),
);

/** Returns open obstacles, latest opened first, then resolved ones, latest resolved first. */
export function listObstacles(
  database: Database,
  { projectId, entryId }: ObstacleFilter,
): Promise<ObstacleOverview[]> {
  const conditions = [eq(obstacles.projectId, projectId), eq(obstacles.deleted, false)];
  if (entryId) {
    conditions.push(sql`obstacles.id in (
      select obstacle_id from entry_obstacles where entry_id = ${entryId} and deleted = 0)`);
  }
  return database.runQuery((session) =>
    session
      .select({ ...getTableColumns(obstacles), linkedEntries })
      .from(obstacles)
      .where(and(...conditions))
      .orderBy(
        eq(obstacles.state, 'resolved'),
        desc(obstacles.resolvedAt),
        desc(obstacles.openedAt),
        obstacles.id,
      ),
  );
}
