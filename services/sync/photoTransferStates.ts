import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { and, desc, eq, not, sql } from 'drizzle-orm';

import type { PhotoPlaceholderState, PhotoSyncState } from '@/models/sync';
import type { Database, DatabaseSession } from '@/services/database/database';
import { entries, photos, projects } from '@/services/database/schema/records';
import { photoTransfers } from '@/services/database/schema/sync';

import { readCheckpoint } from './checkpoint';

/** No device can see another's files, so a file counts as lost once the cloud lacks it this long. */
const MISSING_AFTER_MS = millisecondsInWeek;
const MAX_DOWNLOAD_INTERVAL_MS = millisecondsInDay;

type TransferFields = Omit<typeof photoTransfers.$inferInsert, 'photoId'>;
type Absence = Pick<typeof photoTransfers.$inferSelect, 'firstAbsentAt' | 'lastAbsentAt'>;

export interface PhotoTransfer extends Absence {
  photoId: string;
  syncState: PhotoSyncState;
  hasDeletedParent: boolean;
}

function getAbsenceDuration({ firstAbsentAt, lastAbsentAt }: Absence): number {
  return firstAbsentAt === null || lastAbsentAt === null ? 0 : lastAbsentAt - firstAbsentAt;
}

/** The interval between requests for an absent file grows with the duration of its absence. */
export function isDownloadDue(absence: Absence): boolean {
  if (absence.lastAbsentAt === null) return true;
  const intervalMs = Math.min(getAbsenceDuration(absence) / 2, MAX_DOWNLOAD_INTERVAL_MS);
  return Date.now() - absence.lastAbsentAt >= intervalMs;
}

/** Returns the transfer states of live photos, newest entry first. */
export async function selectPhotoTransfers(
  session: DatabaseSession,
  scope: 'all' | 'unsynced',
): Promise<PhotoTransfer[]> {
  const syncState = sql<PhotoSyncState>`coalesce(${photoTransfers.syncState}, 'local')`;
  return session
    .select({
      photoId: photos.id,
      syncState,
      firstAbsentAt: photoTransfers.firstAbsentAt,
      lastAbsentAt: photoTransfers.lastAbsentAt,
      hasDeletedParent: sql`${entries.deleted} or ${projects.deleted}`.mapWith(Boolean),
    })
    .from(photos)
    .leftJoin(photoTransfers, eq(photoTransfers.photoId, photos.id))
    .innerJoin(entries, eq(entries.id, photos.entryId))
    .innerJoin(projects, eq(projects.id, entries.projectId))
    .where(and(not(photos.deleted), scope === 'all' ? undefined : sql`${syncState} != 'synced'`))
    .orderBy(desc(entries.localDate), desc(entries.occurredAt), photos.order);
}

/** Counts the visible photos whose file another device is still expected to upload. */
export async function countAwaitedPhotos(session: DatabaseSession): Promise<number> {
  const isAwaited = sql`last_absent_at - first_absent_at < ${MISSING_AFTER_MS} and exists (
    select 1 from photos
      join entries on entries.id = photos.entry_id
      join projects on projects.id = entries.project_id
    where photos.id = photo_transfers.photo_id
      and not (photos.deleted or entries.deleted or projects.deleted))`;
  return session.$count(photoTransfers, isAwaited);
}

/** Does nothing when the photo was purged during its transfer. */
export function updatePhotoTransfer(
  database: Database,
  photoId: string,
  fields: TransferFields,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if ((await transaction.$count(photos, eq(photos.id, photoId))) === 0) return;
    await transaction
      .insert(photoTransfers)
      .values({ photoId, ...fields })
      .onConflictDoUpdate({ target: photoTransfers.photoId, set: fields });
  });
}

/** Returns why the file of a photo that is not being downloaded is absent from this device. */
export async function selectPlaceholderState(
  session: DatabaseSession,
  photoId: string,
): Promise<PhotoPlaceholderState> {
  // Without any sync, the photo came from an archive that lacked its file.
  if ((await readCheckpoint(session)).accountId === null) return 'missing';

  const [transfer] = await session
    .select()
    .from(photoTransfers)
    .where(eq(photoTransfers.photoId, photoId));
  if (transfer?.syncState === 'failed') return 'failed';
  return transfer && getAbsenceDuration(transfer) >= MISSING_AFTER_MS ? 'missing' : 'waiting';
}
