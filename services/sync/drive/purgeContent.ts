import { formatRecordKey, getIdsOfType, type RecordKey } from '@/models/recordVersion';
import { isPurgeableContent } from '@/services/sync/isPurgeableContent';
import { SyncError } from '@/services/sync/syncStore';

import { replaceBatches } from './compactBatches';
import type { DriveClient } from './createDriveClient';
import { listPhotoFiles } from './createDrivePhotos';
import { runRemoval } from './runRemoval';
import { downloadBatch, listStoreFiles } from './storeFiles';

const MAX_PASS_COUNT = 6;

/** Repeats until no listed file has the content, because a concurrent compaction can copy it. */
async function purgeBatches(
  client: DriveClient,
  keys: readonly RecordKey[],
  announceRemoval: () => Promise<void>,
): Promise<void> {
  const purgedKeys = new Set(keys.map(formatRecordKey));
  const checkedIds = new Set<string>();

  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const { batchFiles } = await listStoreFiles(client);
    const uncheckedFiles = batchFiles.filter(({ id }) => !checkedIds.has(id));
    if (uncheckedFiles.length === 0) return;

    for (const file of uncheckedFiles) {
      const batch = await downloadBatch(client, file);
      const keptRecords = batch.records.filter(
        (record) => !(purgedKeys.has(formatRecordKey(record)) && isPurgeableContent(record)),
      );
      if (keptRecords.length === batch.records.length) {
        checkedIds.add(file.id);
      } else {
        await replaceBatches(client, [batch], keptRecords, announceRemoval);
      }
    }
  }
  throw new SyncError('refused', `The batch files still change after ${MAX_PASS_COUNT} passes`);
}

async function deletePhotoFiles(
  client: DriveClient,
  photoIds: readonly string[],
  announceRemoval: () => Promise<void>,
): Promise<void> {
  if (photoIds.length === 0) return;
  const filesByPhotoId = await listPhotoFiles(client);
  const files = photoIds.flatMap((photoId) => filesByPhotoId.get(photoId) ?? []);
  if (files.length === 0) return;
  await announceRemoval();
  await client.deleteFiles(files.map(({ id }) => id));
}

export function purgePhotoFiles(client: DriveClient, photoIds: readonly string[]): Promise<void> {
  return runRemoval(client, (announceRemoval) =>
    deletePhotoFiles(client, photoIds, announceRemoval),
  );
}

export function purgeContent(client: DriveClient, keys: readonly RecordKey[]): Promise<void> {
  return runRemoval(client, async (announceRemoval) => {
    // Photos come first, because they free the space that replacement files need.
    await deletePhotoFiles(client, getIdsOfType(keys, 'photo'), announceRemoval);
    await purgeBatches(client, keys, announceRemoval);
  });
}
