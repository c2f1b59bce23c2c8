import { and, desc, eq, sql } from 'drizzle-orm';
import { v4 as generateUuid } from 'uuid';

import { type Draft, hasUnsavedWork } from '@/models/draft';
import { insertRows } from '@/services/database/bulkStatements';
import type { Database, DatabaseSession, Transaction } from '@/services/database/database';
import { prepareOnce } from '@/services/database/prepareOnce';
import { getRecord } from '@/services/database/readRecords';
import { drafts } from '@/services/database/schema/drafts';
import { entryObstacles, obstacles } from '@/services/database/schema/records';

import { selectEntries, selectEntryPhotos } from './entryQueries';

/** Stores the draft as it is. Limits apply only on Save, so an autosave never rejects text. */
export function storeDraft(database: Database, draft: Draft): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertRows(transaction, drafts, [{ ...draft, updatedAt: Date.now() }], 'update');
    transaction.markChanged('drafts');
  });
}

const getDeletionQuery = prepareOnce((session) =>
  session
    .delete(drafts)
    .where(eq(drafts.id, sql.placeholder('draftId')))
    .prepare(),
);

export async function deleteDraftRow(transaction: Transaction, draftId: string): Promise<void> {
  await getDeletionQuery(transaction).run({ draftId });
  transaction.markChanged('drafts');
}

export function discardDraft(database: Database, draftId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteDraftRow(transaction, draftId));
}

export async function findDraft(database: Database, draftId: string): Promise<Draft | null> {
  const [draft] = await database.runQuery((session) =>
    session.select().from(drafts).where(eq(drafts.id, draftId)),
  );
  return draft ?? null;
}

/** Returns every stored draft, including empty ones, latest first. */
export function listAllDrafts(database: Database): Promise<Draft[]> {
  return database.runQuery((session) =>
    session.select().from(drafts).orderBy(desc(drafts.updatedAt)),
  );
}

/** Returns the project's drafts that hold unsaved work, latest first. */
export async function listDrafts(database: Database, projectId: string): Promise<Draft[]> {
  const isEntryVisible = sql`not exists (
    select 1 from entries where entries.id = drafts.entry_id and entries.deleted = 1)`;
  const rows = await database.runQuery((session) =>
    session
      .select()
      .from(drafts)
      .where(and(eq(drafts.projectId, projectId), isEntryVisible))
      .orderBy(desc(drafts.updatedAt)),
  );
  return rows.filter(hasUnsavedWork);
}

async function selectLinkedObstacleIds(
  session: DatabaseSession,
  entryId: string,
): Promise<string[]> {
  const rows = await session
    .selectDistinct({ id: obstacles.id })
    .from(entryObstacles)
    .innerJoin(obstacles, eq(obstacles.id, entryObstacles.obstacleId))
    .where(
      and(
        eq(entryObstacles.entryId, entryId),
        eq(entryObstacles.deleted, false),
        eq(obstacles.deleted, false),
      ),
    );
  return rows.map(({ id }) => id);
}

/**
 * Returns the stored draft of a saved entry, or else a new draft that holds the entry's content.
 * Writes nothing. Returns null when the entry is missing or deleted.
 */
export function openEntryDraft(database: Database, entryId: string): Promise<Draft | null> {
  return database.runQuery(async (session) => {
    const [listItem] = await selectEntries(session, { entryIds: [entryId], limit: 1 });
    if (!listItem) return null;

    const storedDrafts = await session
      .select()
      .from(drafts)
      .where(eq(drafts.entryId, entryId))
      .orderBy(desc(drafts.updatedAt));
    const storedDraft = storedDrafts.find(hasUnsavedWork);
    if (storedDraft) return storedDraft;

    const entry = await getRecord(session, 'entry', entryId);
    const { projectId, bodyRich, bodyPlain, occurredAt, utcOffsetMinutes, localDate } = entry;
    const content = {
      note: { bodyRich, bodyPlain },
      time: { occurredAt, utcOffsetMinutes, localDate },
      photos: await selectEntryPhotos(session, entryId),
      storyIds: listItem.stories.map(({ id }) => id),
      obstacleIds: await selectLinkedObstacleIds(session, entryId),
    };
    const base = { content, revisionIds: entry.revisionIds };
    return { id: generateUuid(), projectId, entryId, content, base, updatedAt: Date.now() };
  });
}
