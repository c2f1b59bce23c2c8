import { findRecord } from '@/services/database/readRecords';
import type { Services } from '@/services/services';

/**
 * Deletes the files of those `photoIds` that have no record. It never rejects: a remaining file
 * only occupies space, and must not make a completed Save look like a failure.
 */
export async function deleteUnsavedPhotos(
  { database, photoStorage }: Pick<Services, 'database' | 'photoStorage'>,
  photoIds: string[],
): Promise<void> {
  await Promise.allSettled(
    photoIds.map(async (photoId) => {
      const record = await database.runQuery((session) => findRecord(session, 'photo', photoId));
      if (!record) await photoStorage.deletePhoto(photoId);
    }),
  );
}
