import { chunk, maxBy } from 'es-toolkit';

import { runWithTimeout, TRANSFER_TIMEOUT_MS } from '@/services/sync/runWithTimeout';
import { isBlockingError } from '@/services/sync/syncStore';
import { chunkBySize } from '@/utils/chunkBySize';
import { countUtf8Bytes } from '@/utils/text';

import type { CloudKitContext } from './cloudKitContext';
import { convertError, hasErrorCode, unwrapResult } from './cloudKitErrors';
import type { BatchResult, CloudKitResult, FetchedRecord, RecordToSave } from './cloudKitModule';

// Half of CloudKit's documented limits, which Apple may change.
export const MAX_REQUEST_RECORD_COUNT = 200;
const MAX_REQUEST_BYTES = 1_000_000;

export type ResultsByName<Value> = Map<string, CloudKitResult<Value>>;

/** A record succeeded only if the response says so. */
function getRecordResult<Value>(
  response: BatchResult<Value>,
  recordName: string,
): CloudKitResult<Value> {
  if ('error' in response) {
    return { error: { ...response.error, ...response.error.partialErrors?.[recordName] } };
  }
  const message = `The response has no result for recordName ${recordName}`;
  return response.value[recordName] ?? { error: { code: 'other', message } };
}

/** Throws the errors that would also fail every further request. */
function assertCanContinue(results: ResultsByName<unknown>): void {
  const errors = [...results.values()]
    .flatMap((result) => ('error' in result ? convertError(result.error) : []))
    .filter((error) => error.code === 'storageFull' || isBlockingError(error));
  const error = maxBy(errors, ({ retryAfterMs }) => retryAfterMs);
  if (error) throw error;
}

async function sendBatches<Item, Value>(
  context: CloudKitContext,
  batches: Item[][],
  getRecordName: (item: Item) => string,
  sendRequest: (items: Item[]) => Promise<BatchResult<Value>>,
): Promise<ResultsByName<Value>> {
  const results: ResultsByName<Value> = new Map();

  async function sendBatch(items: Item[]): Promise<void> {
    context.assertSameAccount();
    const response = await runWithTimeout(TRANSFER_TIMEOUT_MS, () => sendRequest(items));
    if (hasErrorCode(response, 'limitExceeded') && items.length > 1) {
      for (const half of chunk(items, Math.ceil(items.length / 2))) await sendBatch(half);
      return;
    }
    for (const name of items.map(getRecordName)) results.set(name, getRecordResult(response, name));
    assertCanContinue(results);
  }

  for (const items of batches) await sendBatch(items);
  return results;
}

/** Omits the records that do not exist. */
export async function fetchRecords(
  context: CloudKitContext,
  recordNames: string[],
): Promise<ResultsByName<FetchedRecord>> {
  const results = await sendBatches(
    context,
    chunk(recordNames, MAX_REQUEST_RECORD_COUNT),
    (name) => name,
    (names) => context.cloudKit.fetchRecords(names),
  );
  return new Map([...results].filter(([, result]) => !hasErrorCode(result, 'unknownItem')));
}

export function saveRecords(
  context: CloudKitContext,
  records: RecordToSave[],
): Promise<ResultsByName<true>> {
  const batches = chunk(records, MAX_REQUEST_RECORD_COUNT).flatMap((batch) =>
    chunkBySize(batch, ({ payload = '' }) => countUtf8Bytes(payload), MAX_REQUEST_BYTES),
  );
  return sendBatches(
    context,
    batches,
    ({ recordName }) => recordName,
    (batch) => context.cloudKit.saveRecords(batch),
  );
}

/** Skips the records that do not exist. */
export async function deleteRecords(
  context: CloudKitContext,
  recordNames: string[],
): Promise<void> {
  const results = await sendBatches(
    context,
    chunk(recordNames, MAX_REQUEST_RECORD_COUNT),
    (name) => name,
    (names) => context.cloudKit.deleteRecords(names),
  );
  for (const result of results.values()) {
    if (!hasErrorCode(result, 'unknownItem')) unwrapResult(result);
  }
}
