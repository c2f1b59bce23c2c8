import { isSubset } from 'es-toolkit';

import { mergeWireRecords, type WireRecord } from '@/models/wireRecord';

import type { DriveClient, DriveFile } from './createDriveClient';
import {
  type Batch,
  downloadBatch,
  listStoreFiles,
  MAX_BATCH_BYTES,
  uploadBatches,
} from './storeFiles';

const SMALL_FILE_BYTES = MAX_BATCH_BYTES / 2;

/**
 * Replaces `sources` with files that hold `records`. A source is deleted only after its replacement
 * is stored, so an interruption or a concurrent replacement can duplicate records but lose none.
 */
export async function replaceBatches(
  client: DriveClient,
  sources: readonly Batch[],
  records: readonly WireRecord[],
  announceRemoval?: () => Promise<void>,
): Promise<void> {
  const replacementIds = await uploadBatches(client, records);
  await announceRemoval?.();
  const sourceIds = sources.map(({ fileId }) => fileId);
  const listedIds = (await listStoreFiles(client)).batchFiles.map(({ id }) => id);
  // If another device deleted a source meanwhile, the replacement may hold content that it purged.
  await client.deleteFiles(isSubset(listedIds, sourceIds) ? sourceIds : replacementIds);
}

/** Returns a function that merges the small files once they exceed `maxSmallFileCount`. */
export function createCompactor(
  client: DriveClient,
  maxSmallFileCount: number,
): (batchFiles: DriveFile[]) => Promise<void> {
  const unreadableIds = new Set<string>();

  return async (batchFiles) => {
    const smallFiles = batchFiles.filter(
      ({ id, size }) => size < SMALL_FILE_BYTES && !unreadableIds.has(id),
    );
    if (smallFiles.length <= maxSmallFileCount) return;

    const sources: Batch[] = [];
    for (const file of smallFiles) {
      const batch = await downloadBatch(client, file);
      // Another device is replacing the same files.
      if (batch.state === 'missing') return;
      if (batch.state === 'readable') sources.push(batch);
      else unreadableIds.add(file.id);
    }
    const { winners, conflicts, unreadableRecords } = mergeWireRecords(
      sources.flatMap(({ records }) => records),
    );
    await replaceBatches(client, sources, [...winners, ...conflicts, ...unreadableRecords]);
  };
}
