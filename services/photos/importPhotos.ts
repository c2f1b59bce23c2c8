import { v4 as generateUuid } from 'uuid';

import type { EntryPhoto } from '@/models/entry';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';

import type { PickedPhoto } from './photoPicker';
import type { PhotoStorage } from './photoStorage';

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  /** One error for each photo that could not be decoded or stored. */
  errors: unknown[];
  isLimitExceeded: boolean;
}

interface ImportTarget {
  getPhotoCount: () => number;
  onImport: (photo: EntryPhoto) => void;
  /** Receives null when the import ends. */
  onProgress: (progress: ImportProgress | null) => void;
}

/** Imports one photo at a time, because each decodes at full size. It never rejects. */
export async function importPhotos(
  photoStorage: PhotoStorage,
  pickedPhotos: PickedPhoto[],
  { getPhotoCount, onImport, onProgress }: ImportTarget,
): Promise<ImportResult> {
  const errors: unknown[] = [];
  let isLimitExceeded = false;

  for (const [index, { uri, takenAt }] of pickedPhotos.entries()) {
    isLimitExceeded = getPhotoCount() >= MAX_PHOTOS_PER_ENTRY;
    if (isLimitExceeded) break;
    onProgress({ completedCount: index, totalCount: pickedPhotos.length });
    const id = generateUuid();
    try {
      onImport({ id, ...(await photoStorage.importPhoto(id, uri)), takenAt });
    } catch (error) {
      errors.push(error);
    }
  }

  onProgress(null);
  return { errors, isLimitExceeded };
}
