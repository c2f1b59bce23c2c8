import { getErrorCode } from '@/models/errors';

import {
  isDownloadDue,
  type PhotoTransfer,
  selectPhotoTransfers,
  updatePhotoTransfer,
} from './photoTransferStates';
import { assertNotAborted, type SyncContext } from './syncContext';
import { isBlockingError, isStorageFullError } from './syncStore';

const MAX_CONCURRENT_TRANSFERS = 3;

const SYNCED_FIELDS = { syncState: 'synced', firstAbsentAt: null, lastAbsentAt: null } as const;

interface TransferJob extends PhotoTransfer {
  /** The file to upload, or null for a download. */
  fileUri: string | null;
}

async function planTransfers({
  database,
  photoStorage,
  checksAllPhotos,
}: SyncContext): Promise<TransferJob[]> {
  const transfers = await database.runQuery((session) =>
    selectPhotoTransfers(session, checksAllPhotos ? 'all' : 'unsynced'),
  );
  const storedIds = new Set(checksAllPhotos ? await photoStorage.listPhotoIds() : []);
  return transfers
    .filter(({ photoId, syncState }) => syncState !== 'synced' || !storedIds.has(photoId))
    .map((transfer) => ({
      ...transfer,
      fileUri: photoStorage.findPhotoUri(transfer.photoId, 'full'),
    }))
    .filter((job) => (job.fileUri ? !job.hasDeletedParent : checksAllPhotos || isDownloadDue(job)));
}

async function uploadPhoto(context: SyncContext, photoId: string, fileUri: string): Promise<void> {
  await updatePhotoTransfer(context.database, photoId, { syncState: 'uploading' });
  assertNotAborted(context);
  await context.syncStore.uploadAsset(photoId, fileUri);
  assertNotAborted(context);
  await updatePhotoTransfer(context.database, photoId, SYNCED_FIELDS);
}

async function downloadPhoto(
  context: SyncContext,
  { photoId, firstAbsentAt }: TransferJob,
): Promise<void> {
  const { database, photoStorage, syncStore } = context;
  const isFound = await syncStore.downloadAsset(photoId, (uri) =>
    photoStorage.copyPhoto(photoId, uri),
  );
  const now = Date.now();
  await updatePhotoTransfer(
    database,
    photoId,
    isFound
      ? SYNCED_FIELDS
      : { syncState: 'local', firstAbsentAt: firstAbsentAt ?? now, lastAbsentAt: now },
  );
}

async function runTransfer(context: SyncContext, job: TransferJob): Promise<void> {
  const { photoId, fileUri } = job;
  if (!fileUri) context.reportDownload(photoId, true);
  try {
    await (fileUri ? uploadPhoto(context, photoId, fileUri) : downloadPhoto(context, job));
  } catch (error) {
    const isInterrupted = context.signal.aborted || isBlockingError(error);
    await updatePhotoTransfer(context.database, photoId, {
      syncState: isInterrupted ? 'local' : 'failed',
    });
    throw error;
  } finally {
    if (!fileUri) context.reportDownload(photoId, false);
  }
}

/** Returns `jobs` without those that would fail for the same reason as `error`. */
function omitPreventedJobs(jobs: TransferJob[], error: unknown): TransferJob[] {
  if (isBlockingError(error)) return [];
  if (isStorageFullError(error)) return jobs.filter(({ fileUri }) => fileUri === null);
  const isDeviceFull = getErrorCode(error) === 'storageFull';
  return isDeviceFull ? jobs.filter(({ fileUri }) => fileUri !== null) : jobs;
}

/**
 * Uploads and downloads photo files, newest first. One photo's failure does not stop the others.
 * Returns the errors, and whether it paused for the next sync.
 */
export async function transferPhotos(
  context: SyncContext,
): Promise<{ errors: unknown[]; isPaused: boolean }> {
  let pendingJobs = (await planTransfers(context)).reverse();
  const totalCount = pendingJobs.length;
  const errors: unknown[] = [];
  let completedCount = 0;

  async function runWorker(): Promise<void> {
    while (!context.signal.aborted && !context.isNextSyncRequested()) {
      const job = pendingJobs.pop();
      if (!job) return;
      context.reportProgress({ step: 'photos', completedCount, totalCount });
      try {
        await runTransfer(context, job);
      } catch (error) {
        errors.push(error);
        pendingJobs = omitPreventedJobs(pendingJobs, error);
      }
      completedCount += 1;
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_TRANSFERS }, runWorker));
  assertNotAborted(context);
  return { errors, isPaused: pendingJobs.length > 0 };
}
