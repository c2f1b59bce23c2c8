import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { type WireRecord, wireRecordSchema } from '@/models/wireRecord';
import { isStorageFullError } from '@/services/sync/syncStore';
import { chunkBySize } from '@/utils/chunkBySize';
import { parseJson } from '@/utils/parseJson';
import { countUtf8Bytes } from '@/utils/text';

import type { DriveClient, DriveFile } from './createDriveClient';

/** The version of the file's envelope. Each record has a `formatVersion` of its own. */
export const BATCH_FORMAT_VERSION = 1;
export const MAX_BATCH_BYTES = 1_000_000;

const STORE_ID_FILE_NAME = 'store-id.json';
const BATCH_NAME_PREFIX = 'batch-';

const batchSchema = z.object({
  formatVersion: z.literal(BATCH_FORMAT_VERSION),
  records: z.array(wireRecordSchema),
});

export interface StoreListing {
  /** The ids of the store id files. The set changes with every reset and every removal. */
  storeIds: string[];
  /** Oldest first. */
  batchFiles: DriveFile[];
}

export interface Batch {
  fileId: string;
  /** An `unreadable` file is invalid or from a newer app, and is never rewritten or deleted. */
  state: 'readable' | 'unreadable' | 'missing';
  records: WireRecord[];
}

export async function listStoreFiles(client: DriveClient): Promise<StoreListing> {
  const files = await client.listFiles('application/json');
  return {
    storeIds: files.filter(({ name }) => name === STORE_ID_FILE_NAME).map(({ id }) => id),
    batchFiles: files.filter(({ name }) => name.startsWith(BATCH_NAME_PREFIX)),
  };
}

function createJsonFile(client: DriveClient, name: string, json: string): Promise<string> {
  return client.createFile(name, 'application/json', new TextEncoder().encode(json));
}

/** For a write that a sync can do without. */
export function ignoreStorageFullError(error: unknown): null {
  if (!isStorageFullError(error)) throw error;
  return null;
}

/** Drive allows equal names, so this replaces no id. Returns null when the storage is full. */
export function createStoreId(client: DriveClient): Promise<string | null> {
  return createJsonFile(client, STORE_ID_FILE_NAME, '{}').catch(ignoreStorageFullError);
}

/** Returns the ids of the new files. */
export async function uploadBatches(
  client: DriveClient,
  records: readonly WireRecord[],
): Promise<string[]> {
  const payloads = records.map((record) => JSON.stringify(record));
  const fileIds: string[] = [];
  for (const batchPayloads of chunkBySize(payloads, countUtf8Bytes, MAX_BATCH_BYTES)) {
    const json = `{"formatVersion":${BATCH_FORMAT_VERSION},"records":[${batchPayloads.join(',')}]}`;
    fileIds.push(await createJsonFile(client, `${BATCH_NAME_PREFIX}${generateUuid()}.json`, json));
  }
  return fileIds;
}

export async function downloadBatch(client: DriveClient, file: DriveFile): Promise<Batch> {
  const fileId = file.id;
  const bytes = await client.downloadFile(file);
  if (!bytes) return { fileId, state: 'missing', records: [] };
  const batch = parseJson(batchSchema, new TextDecoder().decode(bytes));
  return { fileId, state: batch ? 'readable' : 'unreadable', records: batch?.records ?? [] };
}
