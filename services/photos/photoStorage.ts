import { uniq } from 'es-toolkit';

import { MAX_PHOTO_EDGE, MAX_THUMBNAIL_EDGE } from '@/models/limits';
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter';

export type PhotoVariant = 'full' | 'thumbnail';

export interface ImageSize {
  width: number;
  height: number;
}

/** The directory that holds the photo files. */
export interface PhotoDirectory {
  /** Returns null when the file does not exist. */
  findFileUri: (fileName: string) => string | null;
  listFileNames: () => Promise<string[]>;
  /** Copies `sourceUri` atomically: an interrupted copy leaves no file named `fileName`. */
  copyFile: (sourceUri: string, fileName: string) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}

export interface ImageEncoder {
  /** Writes an upright temporary JPEG without metadata, reduced to `maxEdge` and never enlarged. */
  encodeJpeg: (sourceUri: string, maxEdge: number) => Promise<ImageSize & { uri: string }>;
  deleteTemporaryFile: (uri: string) => void;
}

export interface PhotoStorage {
  /** Resizes and stores a picked image. Returns the size of the stored photo. */
  importPhoto: (photoId: string, sourceUri: string) => Promise<ImageSize>;
  /** Stores a JPEG from an archive or the cloud byte for byte, and creates its thumbnail. */
  copyPhoto: (photoId: string, sourceUri: string) => Promise<void>;
  /** Returns null when the file is not on this device. The URI is valid for this launch only. */
  findPhotoUri: (photoId: string, variant: PhotoVariant) => string | null;
  listPhotoIds: () => Promise<string[]>;
  /**
   * Returns whether this launch has stored or looked up the photo. An editor, a restore or a
   * download may then be about to reference its files.
   */
  isPhotoInUse: (photoId: string) => boolean;
  deletePhoto: (photoId: string) => Promise<void>;
  /** Calls `listener` after the files of a photo are stored or deleted. */
  subscribe: (listener: (photoId: string) => void) => Unsubscribe;
}

export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return variant === 'full' ? `${photoId}.jpg` : `${photoId}.thumbnail.jpg`;
}

export function createPhotoStorage(directory: PhotoDirectory, encoder: ImageEncoder): PhotoStorage {
  const changes = createEmitter<string>();
  const usedPhotoIds = new Set<string>();

  async function storeResizedFile(
    photoId: string,
    sourceUri: string,
    variant: PhotoVariant,
  ): Promise<ImageSize> {
    usedPhotoIds.add(photoId);
    const maxEdge = variant === 'full' ? MAX_PHOTO_EDGE : MAX_THUMBNAIL_EDGE;
    const { uri, width, height } = await encoder.encodeJpeg(sourceUri, maxEdge);
    try {
      await directory.copyFile(uri, getPhotoFileName(photoId, variant));
    } finally {
      encoder.deleteTemporaryFile(uri);
    }
    return { width, height };
  }

  const findPhotoUri: PhotoStorage['findPhotoUri'] = (photoId, variant) => {
    usedPhotoIds.add(photoId);
    return directory.findFileUri(getPhotoFileName(photoId, variant));
  };

  return {
    importPhoto: async (photoId, sourceUri) => {
      const size = await storeResizedFile(photoId, sourceUri, 'full');
      // The resized file decodes in a fraction of the memory that the original needs.
      await storeResizedFile(photoId, findPhotoUri(photoId, 'full') ?? sourceUri, 'thumbnail');
      changes.emit(photoId);
      return size;
    },
    copyPhoto: async (photoId, sourceUri) => {
      // The full file comes last, so its presence means that the transfer is complete.
      await storeResizedFile(photoId, sourceUri, 'thumbnail');
      await directory.copyFile(sourceUri, getPhotoFileName(photoId, 'full'));
      changes.emit(photoId);
    },
    findPhotoUri,
    listPhotoIds: async () => {
      const fileNames = await directory.listFileNames();
      return uniq(fileNames.map((fileName) => fileName.replace(/\..*$/, '')));
    },
    isPhotoInUse: (photoId) => usedPhotoIds.has(photoId),
    deletePhoto: async (photoId) => {
      await directory.deleteFile(getPhotoFileName(photoId, 'full'));
      await directory.deleteFile(getPhotoFileName(photoId, 'thumbnail'));
      changes.emit(photoId);
    },
    subscribe: changes.subscribe,
  };
}
