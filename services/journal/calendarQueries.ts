import { and, count, eq, gte, lt, sql } from 'drizzle-orm';

import { type EntryCountsByDate, getYearStart } from '@/models/calendar';
import type { Database } from '@/services/database/database';
import { entries, projects } from '@/services/database/schema/records';

export interface CalendarQuery {
  year: number;
  /** Undefined includes all projects. */
  projectId?: string;
}

/** Counts the live entries of live projects on each date of `year`. */
export async function countEntriesByDate(
  database: Database,
  { year, projectId }: CalendarQuery,
): Promise<EntryCountsByDate> {
  const conditions = [
    gte(entries.localDate, getYearStart(year)),
    lt(entries.localDate, getYearStart(year + 1)),
    eq(entries.deleted, false),
    eq(projects.deleted, false),
  ];
  if (projectId) conditions.push(eq(entries.projectId, projectId));

  const [row] = await database.runQuery((session) => {
    const days = session
      .select({ localDate: entries.localDate, entryCount: count().as('entry_count') })
      .from(entries)
      .innerJoin(projects, eq(projects.id, entries.projectId))
      .where(and(...conditions))
      .groupBy(entries.localDate)
      .as('days');
    // One JSON value crosses from SQLite to JavaScript faster than one row per date.
    return session
      .select({ json: sql<string>`json_group_object(${days.localDate}, ${days.entryCount})` })
      .from(days);
  });
  return JSON.parse(row?.json ?? '{}');
}
