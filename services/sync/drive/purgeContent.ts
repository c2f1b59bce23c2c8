import { once } from 'es-toolkit';

import { formatRecordKey, type RecordKey } from '@/models/recordVersion';
import { isPurgeableContent } from '@/services/sync/isPurgeableContent';
import { SyncError } from '@/services/sync/syncStore';

import { replaceBatches } from './compactBatches';
import type { DriveClient } from './createDriveClient';
import { listPhotoFileIds } from './createDrivePhotos';
import { createStoreId, downloadBatch, listStoreFiles } from './storeFiles';

const MAX_PASS_COUNT = 6;

/** Repeats until no listed file has the content, because a concurrent compaction can copy it. */
async function purgeBatches(
  client: DriveClient,
  keys: readonly RecordKey[],
  announceRemoval: () => Promise<unknown>,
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
        await announceRemoval();
        await replaceBatches(client, [batch], keptRecords);
      }
    }
  }
  throw new SyncError('refused', `The batch files still change after ${MAX_PASS_COUNT} passes`);
}

async function findPhotoFileIds(
  client: DriveClient,
  keys: readonly RecordKey[],
): Promise<string[]> {
  const photoKeys = keys.filter(({ type }) => type === 'photo');
  if (photoKeys.length === 0) return [];
  const fileIdsByPhotoId = await listPhotoFileIds(client);
  return photoKeys.flatMap(({ id }) => fileIdsByPhotoId.get(id) ?? []);
}

/**
 * Removes the content and photo files of `keys`, and changes the store ids so that every device
 * resyncs: before the first removal, in case this device never finishes, and after the last, for
 * a device that resynced in between.
 */
export async function purgeContent(client: DriveClient, keys: readonly RecordKey[]): Promise<void> {
  const addedStoreIds: string[] = [];
  const announceRemoval = once(async () => addedStoreIds.push(await createStoreId(client)));

  // Photos come first, because they free the space that replacement files need.
  const photoFileIds = await findPhotoFileIds(client, keys);
  if (photoFileIds.length > 0) await announceRemoval();
  await client.deleteFiles(photoFileIds);
  await purgeBatches(client, keys, announceRemoval);

  // A second id also remains from a purge that was interrupted after its last removal.
  const storeIds = new Set([...(await listStoreFiles(client)).storeIds, ...addedStoreIds]);
  if (storeIds.size > 1) {
    await createStoreId(client);
    await client.deleteFiles([...storeIds]);
  }
}
