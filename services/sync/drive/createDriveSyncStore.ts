import type { SyncStore } from '@/services/sync/syncStore';
import type { TransferFiles } from '@/services/sync/transferFiles';

import { createCompactor } from './compactBatches';
import { createDriveClient, type DriveFile } from './createDriveClient';
import { createDrivePhotos } from './createDrivePhotos';
import { createDriveSession } from './createDriveSession';
import type { DriveAuthorization } from './driveAuthorization';
import { addAppliedIds, pullBatches } from './pullBatches';
import { purgeContent, purgePhotoFiles } from './purgeContent';
import { ignoreStorageFullError, listStoreFiles, uploadBatches } from './storeFiles';

interface DriveDependencies {
  /** The origin of the Drive API, without a trailing slash. */
  baseUrl: string;
  authorization: DriveAuthorization;
  files: TransferFiles;
  /** A push compacts the small batch files when there are more than this. */
  maxSmallFileCount?: number;
}

export function createDriveSyncStore({
  baseUrl,
  authorization,
  files,
  maxSmallFileCount = 50,
}: DriveDependencies): SyncStore {
  const { sendRequest, ...accountCalls } = createDriveSession(baseUrl, authorization);
  const client = createDriveClient(baseUrl, sendRequest);
  const photos = createDrivePhotos(client, files);
  const compactBatches = createCompactor(client, maxSmallFileCount);
  /** From the latest pull, so that a push needs no listing to decide on a compaction. */
  let compactionCandidates: DriveFile[] = [];

  return {
    ...accountCalls,
    pullSinceToken: async (token) => {
      photos.invalidateListing();
      const listing = await listStoreFiles(client);
      compactionCandidates = listing.batchFiles;
      return pullBatches(client, listing, token);
    },
    pushRecords: async (records, token) => {
      const fileIds = await uploadBatches(client, records);
      await compactBatches(compactionCandidates).catch(ignoreStorageFullError);
      compactionCandidates = [];
      return { token: addAppliedIds(token, fileIds), rejectedRecords: [] };
    },
    deleteTombstones: (keys) => purgeContent(client, keys),
    deleteAssets: (photoIds) => purgePhotoFiles(client, photoIds),
    uploadAsset: photos.uploadAsset,
    downloadAsset: photos.downloadAsset,
  };
}
