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

export const MAX_SMALL_FILE_COUNT = 50;
const SMALL_FILE_BYTES = MAX_BATCH_BYTES / 2;

/**
 * Replaces `sources` with files that hold `records`. A source is deleted only after its replacement
 * is stored, so an interruption or a concurrent replacement can duplicate records but lose none.
 */
export async function replaceBatches(
  client: DriveClient,
  sources: readonly Batch[],
  records: readonly WireRecord[],
): Promise<void> {
  const replacementIds = await uploadBatches(client, records);
  const sourceIds = sources.map(({ fileId }) => fileId);
  const listedIds = (await listStoreFiles(client)).batchFiles.map(({ id }) => id);
  // If another device deleted a source meanwhile, the replacement may hold content that it purged.
  await client.deleteFiles(isSubset(listedIds, sourceIds) ? sourceIds : replacementIds);
}

/** Merges the small files among `batchFiles` when there are more than `MAX_SMALL_FILE_COUNT`. */
export async function compactBatches(
  client: DriveClient,
  batchFiles: readonly DriveFile[],
): Promise<void> {
  const smallFiles = batchFiles.filter(({ size }) => size < SMALL_FILE_BYTES);
  if (smallFiles.length <= MAX_SMALL_FILE_COUNT) return;

  const sources: Batch[] = [];
  for (const file of smallFiles) {
    const batch = await downloadBatch(client, file);
    // Another device is replacing the same files.
    if (batch.state === 'missing') return;
    if (batch.state === 'readable') sources.push(batch);
  }
  const { winners, conflicts, unreadableRecords } = mergeWireRecords(
    sources.flatMap(({ records }) => records),
  );
  await replaceBatches(client, sources, [...winners, ...conflicts, ...unreadableRecords]);
}
