import { compact, difference, intersection, isSubset } from 'es-toolkit';
import { z } from 'zod';

import { type PullPage, RESYNC_PAGE } from '@/services/sync/syncStore';
import { chunkBySize } from '@/utils/chunkBySize';
import { parseJson } from '@/utils/parseJson';

import type { DriveClient } from './createDriveClient';
import {
  BATCH_FORMAT_VERSION,
  createStoreId,
  downloadBatch,
  MAX_BATCH_BYTES,
  type StoreListing,
} from './storeFiles';

// The files of a page are downloaded concurrently and merged in one transaction.
const MAX_PAGE_BYTES = 2 * MAX_BATCH_BYTES;
const MAX_PAGE_FILE_COUNT = 10;

const positionSchema = z.object({
  /** A new format invalidates the token, so the files that were unreadable are read again. */
  formatVersion: z.literal(BATCH_FORMAT_VERSION),
  /** Empty while the storage is too full for a store id file. */
  storeIds: z.array(z.string()),
  appliedIds: z.array(z.string()),
  /** Listed but not found during this pull. A stale listing would otherwise repeat them forever. */
  missingIds: z.array(z.string()),
});

/** The content of a sync token. */
type Position = z.infer<typeof positionSchema>;

async function createFirstPosition(client: DriveClient, storeIds: string[]): Promise<Position> {
  return {
    formatVersion: BATCH_FORMAT_VERSION,
    storeIds: storeIds.length > 0 ? storeIds : compact([await createStoreId(client)]),
    appliedIds: [],
    missingIds: [],
  };
}

/** Returns null when `token` is invalid or anything was removed after it was issued. */
async function resumePosition(
  client: DriveClient,
  { storeIds, batchFiles }: StoreListing,
  token: string,
): Promise<Position | null> {
  const position = parseJson(positionSchema, token);
  if (!position || !isSubset(position.storeIds, storeIds)) return null;
  // Removals go unnoticed without a store id, so the device resyncs as soon as it can upload again.
  if (position.storeIds.length === 0 && (await createStoreId(client))) return null;

  // A compaction adds a file. Without a new one, a deleted batch file means a wipe in progress.
  const batchIds = batchFiles.map(({ id }) => id);
  const requiredIds = isSubset(position.appliedIds, batchIds)
    ? [...position.storeIds, ...position.appliedIds]
    : position.storeIds;
  // A listing can lag behind a creation, so only a request by id proves that a file is deleted.
  for (const unlistedId of difference(requiredIds, [...storeIds, ...batchIds])) {
    if (!(await client.hasFile(unlistedId))) return null;
  }
  return position;
}

/** Returns the next page of the files in `listing` that `token` does not cover. */
export async function pullBatches(
  client: DriveClient,
  listing: StoreListing,
  token: string | null,
): Promise<PullPage> {
  const { storeIds, batchFiles } = listing;
  const position =
    token === null
      ? await createFirstPosition(client, storeIds)
      : await resumePosition(client, listing, token);
  if (!position) return RESYNC_PAGE;

  const skippedIds = new Set([...position.appliedIds, ...position.missingIds]);
  const newFiles = batchFiles.filter(({ id }) => !skippedIds.has(id));
  const [pageFiles = []] = chunkBySize(
    newFiles.slice(0, MAX_PAGE_FILE_COUNT),
    ({ size }) => size,
    MAX_PAGE_BYTES,
  );
  const batches = await Promise.all(pageFiles.map((file) => downloadBatch(client, file)));

  const listedIds = batchFiles.map(({ id }) => id);
  const appliedIds = intersection(position.appliedIds, listedIds);
  const missingIds: string[] = [];
  for (const { fileId, state } of batches) {
    if (state === 'missing') missingIds.push(fileId);
    else appliedIds.push(fileId);
  }

  // A missing file was compacted, and the next listing has its replacement.
  const hasMore = pageFiles.length < newFiles.length || missingIds.length > 0;
  const nextPosition: Position = {
    ...position,
    appliedIds,
    missingIds: hasMore ? [...position.missingIds, ...missingIds] : [],
  };
  return {
    records: batches.flatMap(({ records }) => records),
    token: JSON.stringify(nextPosition),
    hasMore,
    isResyncRequired: false,
  };
}

/** Returns a token that also covers `fileIds`. */
export function addAppliedIds(token: string, fileIds: readonly string[]): string {
  const position = positionSchema.parse(JSON.parse(token));
  return JSON.stringify({ ...position, appliedIds: [...position.appliedIds, ...fileIds] });
}
