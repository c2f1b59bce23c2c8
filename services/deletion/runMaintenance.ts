import { lte } from 'drizzle-orm';

import { DELETION_RETENTION_MS } from '@/models/recentlyDeleted';
import type { Database } from '@/services/database/database';
import { deletions } from '@/services/database/schema/recordState';
import type { Services } from '@/services/services';
import { purgeOrphanedSummaries } from '@/services/summaries/purgeOrphanedSummaries';

import { purgeRecords } from './purgeRecords';
import { selectUnreferencedPhotoIds } from './selectUnreferencedPhotoIds';

type MaintenanceServices = Pick<Services, 'database' | 'photoStorage'>;

function purgeExpiredRecords(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const expiredDeletions = await transaction
      .select()
      .from(deletions)
      .where(lte(deletions.learnedAt, Date.now() - DELETION_RETENTION_MS));
    await purgeRecords(transaction, expiredDeletions);
    await purgeOrphanedSummaries(transaction);
  });
}

/** A file is stored before it is referenced, so one that this launch used is left for the next. */
async function deleteUnreferencedFiles({
  database,
  photoStorage,
}: MaintenanceServices): Promise<void> {
  const storedIds = await photoStorage.listPhotoIds();
  const photoIds = await database.runQuery((session) =>
    selectUnreferencedPhotoIds(session, storedIds),
  );
  for (const photoId of photoIds) {
    if (!photoStorage.isPhotoInUse(photoId)) await photoStorage.deletePhoto(photoId);
  }
}

/** Purges expired deletions and removes unreferenced photo files. Safe while the app is in use. */
export async function runMaintenance(services: MaintenanceServices): Promise<void> {
  await purgeExpiredRecords(services.database);
  await deleteUnreferencedFiles(services);
}
