import { and, count, desc, eq, not, sql } from 'drizzle-orm';

import type { Summary } from '@/models/records';
import { getTargetKey, type SummaryOverview, type SummaryTarget } from '@/models/summary';
import {
  capNoteTexts,
  type CappedTexts,
  MAX_SUMMARY_INPUT_LENGTH,
  MAX_SUMMARY_TEXT_COUNT,
} from '@/models/summaryRequest';
import type { Database, DatabaseSession } from '@/services/database/database';
import { entries, projects, summaries } from '@/services/database/schema/records';
import { buildEntryConditions, NEWEST_FIRST } from '@/services/journal/entryQueries';

const WHITESPACE = ' \t\r\n\u00a0';

export async function selectSummarySource(
  session: DatabaseSession,
  target: SummaryTarget,
): Promise<CappedTexts & { entryCount: number }> {
  const conditions = buildEntryConditions(target);
  const [totals] = await session
    .select({ entryCount: count() })
    .from(entries)
    .innerJoin(projects, eq(projects.id, entries.projectId))
    .where(and(...conditions));

  // One row and one character past the limits are enough to tell that text was excluded.
  const noteText = sql`trim(${entries.bodyPlain}, ${WHITESPACE})`;
  const notes = await session
    .select({ text: sql<string>`substr(${noteText}, ${-(MAX_SUMMARY_INPUT_LENGTH + 1)})` })
    .from(entries)
    .innerJoin(projects, eq(projects.id, entries.projectId))
    .where(and(...conditions, sql`${noteText} <> ''`))
    .orderBy(...NEWEST_FIRST)
    .limit(MAX_SUMMARY_TEXT_COUNT + 1);

  return { ...capNoteTexts(notes.map(({ text }) => text)), entryCount: totals?.entryCount ?? 0 };
}

/** Two devices can each create a summary of one target before they sync. The later one wins. */
export async function selectLatestSummary(
  session: DatabaseSession,
  target: SummaryTarget,
): Promise<Summary | null> {
  const [summary] = await session
    .select()
    .from(summaries)
    .where(
      and(
        eq(summaries.projectId, target.projectId),
        eq(summaries.targetId, getTargetKey(target).targetId),
        not(summaries.deleted),
      ),
    )
    .orderBy(desc(summaries.updatedAt), desc(summaries.id))
    .limit(1);
  return summary ?? null;
}

export function readSummaryOverview(
  database: Database,
  target: SummaryTarget,
): Promise<SummaryOverview> {
  return database.runQuery(async (session) => {
    const { texts, entryCount } = await selectSummarySource(session, target);
    const summary = await selectLatestSummary(session, target);
    return { summary, entryCount, noteCount: texts.length };
  });
}
