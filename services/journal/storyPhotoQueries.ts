import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '@/services/database/database';
import { entries, entryStories, photos } from '@/services/database/schema/records';

/** Returns the first photo of the story's latest entry that has photos, or null. */
export async function findLatestStoryPhotoId(
  database: Database,
  storyId: string,
): Promise<string | null> {
  const [photo] = await database.runQuery((session) =>
    session
      .select({ id: photos.id })
      .from(entryStories)
      .innerJoin(entries, and(eq(entries.id, entryStories.entryId), eq(entries.deleted, false)))
      .innerJoin(photos, and(eq(photos.entryId, entries.id), eq(photos.deleted, false)))
      .where(and(eq(entryStories.storyId, storyId), eq(entryStories.deleted, false)))
      .orderBy(desc(entries.localDate), desc(entries.occurredAt), photos.order, photos.id)
      .limit(1),
  );
  return photo?.id ?? null;
}
