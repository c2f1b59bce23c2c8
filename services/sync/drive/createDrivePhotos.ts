import type { SyncStore } from '@/services/sync/syncStore';
import type { TransferFiles } from '@/services/sync/transferFiles';

import type { DriveClient, DriveFile } from './createDriveClient';

const PHOTO_EXTENSION = '.jpg';

interface DrivePhotos extends Pick<SyncStore, 'uploadAsset' | 'downloadAsset'> {
  /** Transfers share one listing until this is called. */
  invalidateListing: () => void;
}

/** A photo has several files when devices uploaded it concurrently. */
export async function listPhotoFiles(client: DriveClient): Promise<Map<string, DriveFile[]>> {
  const filesByPhotoId = new Map<string, DriveFile[]>();
  for (const file of await client.listFiles('image/jpeg')) {
    const photoId = file.name.slice(0, -PHOTO_EXTENSION.length);
    filesByPhotoId.set(photoId, [...(filesByPhotoId.get(photoId) ?? []), file]);
  }
  return filesByPhotoId;
}

export function createDrivePhotos(client: DriveClient, files: TransferFiles): DrivePhotos {
  let listing: Promise<Map<string, DriveFile[]>> | null = null;

  async function findDriveFiles(photoId: string): Promise<DriveFile[]> {
    listing ??= listPhotoFiles(client);
    return (await listing).get(photoId) ?? [];
  }

  return {
    invalidateListing: () => {
      listing = null;
    },
    uploadAsset: async (photoId, fileUri) => {
      if ((await findDriveFiles(photoId)).length > 0) return;
      const bytes = await files.readFile(fileUri);
      await client.createFile(`${photoId}${PHOTO_EXTENSION}`, 'image/jpeg', bytes);
    },
    downloadAsset: async (photoId, storeFile) => {
      for (const driveFile of await findDriveFiles(photoId)) {
        const bytes = await client.downloadFile(driveFile);
        if (!bytes) continue;
        const uri = await files.writeTemporaryFile(bytes, 'jpg');
        await storeFile(uri).finally(() => files.deleteTemporaryFile(uri));
        return true;
      }
      return false;
    },
  };
}
