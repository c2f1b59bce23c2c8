import { groupBy, sum, sumBy } from 'es-toolkit';

import { listReferencedPhotoIds } from '@/models/archive/archiveContents';
import { type ArchivedPhoto, assertDeclaredSize } from '@/models/archive/archiveLayout';
import { getErrorCode } from '@/models/errors';
import { selectUnreferencedPhotoIds } from '@/services/deletion/selectUnreferencedPhotoIds';

import type { ArchiveDependencies } from './archiveDependencies';
import type { ArchiveReader } from './archiveService';
import { assertFreeSpace } from './assertFreeSpace';
import { mergeSnapshot } from './mergeSnapshot';
import type { OpenedArchive } from './openArchive';
import {
  assertNotCancelled,
  createStepControl,
  processItems,
  type TaskControl,
} from './taskControl';
import { throwReadError } from './throwReadError';

/** A photo with its thumbnail, relative to the photo. */
const PHOTO_STORAGE_FACTOR = 1.25;
/** Rows, indexes, search texts and the write-ahead log, relative to `journal.json`. */
const DATABASE_STORAGE_FACTOR = 4;

export interface RestoreResult {
  hasChanges: boolean;
  /** The number of notes that lost the merge and await the user's choice. */
  conflictCount: number;
  /** Photos that this device lacks and that are absent from the archive or cannot be decoded. */
  missingPhotoCount: number;
}

type PhotoDirectories = [path: string, photos: ArchivedPhoto[]][];

function estimateRequiredBytes(directories: PhotoDirectories, journalByteCount: number): number {
  const byteCounts = directories.map(([, photos]) => sumBy(photos, ({ byteCount }) => byteCount));
  const extractedByteCount = Math.max(0, ...byteCounts);
  return (
    extractedByteCount +
    sum(byteCounts) * PHOTO_STORAGE_FACTOR +
    journalByteCount * DATABASE_STORAGE_FACTOR
  );
}

function copyPhotos(
  { photoStorage, archiveService }: ArchiveDependencies,
  reader: ArchiveReader,
  directories: PhotoDirectories,
  control: TaskControl,
): Promise<void> {
  return processItems(directories, control, async ([path, photos], directoryControl) => {
    const urisByName = await reader.extractDirectory(path, control.signal).catch(throwReadError);
    await processItems(photos, directoryControl, async ({ photoId, fileName, byteCount }) => {
      const uri = urisByName.get(fileName);
      if (!uri) return;
      assertDeclaredSize(await archiveService.getFileByteCount(uri), byteCount);
      try {
        await photoStorage.copyPhoto(photoId, uri);
      } catch (error) {
        // An undecodable photo is reported as missing, so that its note still arrives.
        if (getErrorCode(error) === 'storageFull') throw error;
      }
    });
  });
}

/**
 * Stores the photos that this device lacks, then merges the journal in one transaction. A failure
 * or an abort deletes those photos again and leaves the journal unchanged.
 */
export async function restoreArchive(
  dependencies: ArchiveDependencies,
  { reader, snapshot, journalByteCount, photos }: OpenedArchive,
  control: TaskControl,
): Promise<RestoreResult> {
  const { database, photoStorage, archiveService } = dependencies;
  const isStored = (photoId: string): boolean =>
    photoStorage.findPhotoUri(photoId, 'full') !== null;
  const absentIds = new Set(listReferencedPhotoIds(snapshot).filter((id) => !isStored(id)));
  const newPhotos = photos.filter(({ photoId }) => absentIds.has(photoId));
  const directories = Object.entries(groupBy(newPhotos, ({ directoryPath }) => directoryPath));
  await assertFreeSpace(archiveService, estimateRequiredBytes(directories, journalByteCount));

  try {
    await copyPhotos(dependencies, reader, directories, createStepControl(control, 0, 0.9));
    const copiedIds = [...absentIds].filter(isStored);
    return await database.runTransaction(async (transaction) => {
      const { changedCount, conflictCount } = await mergeSnapshot(transaction, snapshot);
      // Such a photo was purged on this device. Maintenance deletes its files.
      const unreferencedIds = await selectUnreferencedPhotoIds(transaction, copiedIds);
      assertNotCancelled(control);
      return {
        hasChanges: changedCount + conflictCount > 0 || copiedIds.length > unreferencedIds.length,
        conflictCount,
        missingPhotoCount: absentIds.size - copiedIds.length,
      };
    });
  } catch (error) {
    // A sync may have added one of these photos to the journal meanwhile.
    const photoIds = await database.runQuery((session) =>
      selectUnreferencedPhotoIds(session, [...absentIds]),
    );
    for (const photoId of photoIds) await photoStorage.deletePhoto(photoId);
    throw error;
  }
}
