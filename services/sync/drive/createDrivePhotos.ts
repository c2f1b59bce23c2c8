import type { SyncStore } from '@/services/sync/syncStore';
import type { TransferFiles } from '@/services/sync/transferFiles';

import type { DriveClient } from './createDriveClient';

const PHOTO_EXTENSION = '.jpg';

interface DrivePhotos extends Pick<SyncStore, 'uploadAsset' | 'downloadAsset'> {
  /** Transfers share one listing until this is called. */
  invalidateListing: () => void;
}

/** A photo has several files when devices uploaded it concurrently. */
export async function listPhotoFileIds(client: DriveClient): Promise<Map<string, string[]>> {
  const fileIdsByPhotoId = new Map<string, string[]>();
  for (const { id, name } of await client.listFiles('image/jpeg')) {
    const photoId = name.slice(0, -PHOTO_EXTENSION.length);
    fileIdsByPhotoId.set(photoId, [...(fileIdsByPhotoId.get(photoId) ?? []), id]);
  }
  return fileIdsByPhotoId;
}

export function createDrivePhotos(client: DriveClient, files: TransferFiles): DrivePhotos {
  let listing: Promise<Map<string, string[]>> | null = null;

  async function findFileIds(photoId: string): Promise<string[]> {
    listing ??= listPhotoFileIds(client);
    return (await listing).get(photoId) ?? [];
  }

  return {
    invalidateListing: () => {
      listing = null;
    },
    uploadAsset: async (photoId, fileUri) => {
      if ((await findFileIds(photoId)).length > 0) return;
      const bytes = await files.readFile(fileUri);
      await client.createFile(`${photoId}${PHOTO_EXTENSION}`, 'image/jpeg', bytes);
    },
    downloadAsset: async (photoId, storeFile) => {
      for (const fileId of await findFileIds(photoId)) {
        const bytes = await client.downloadFile(fileId);
        if (!bytes) continue;
        const uri = await files.writeTemporaryFile(bytes, 'jpg');
        await storeFile(uri).finally(() => files.deleteTemporaryFile(uri));
        return true;
      }
      return false;
    },
  };
}
