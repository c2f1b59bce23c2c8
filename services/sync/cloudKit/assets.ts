import { runWithTimeout, TRANSFER_TIMEOUT_MS } from '@/services/sync/runWithTimeout';

import type { CloudKitContext } from './cloudKitContext';
import { hasErrorCode, unwrapResult } from './cloudKitErrors';
import { fetchRecords, saveRecords } from './sendBatches';

export const PHOTO_ASSET_PREFIX = 'photoAsset-';

export function formatPhotoAssetName(photoId: string): string {
  return `${PHOTO_ASSET_PREFIX}${photoId}`;
}

export async function uploadPhotoAsset(
  context: CloudKitContext,
  photoId: string,
  fileUri: string,
): Promise<void> {
  const recordName = formatPhotoAssetName(photoId);
  // A resync would otherwise spend a request on every photo of the journal.
  if (context.pulledAssetNames.has(recordName)) return;

  // CloudKit would reject a duplicate only after receiving its bytes.
  const fetchResult = (await fetchRecords(context, [recordName])).get(recordName);
  if (fetchResult && 'value' in fetchResult) return;

  const results = await saveRecords(context, [{ recordName, recordType: 'PhotoAsset', fileUri }]);
  for (const result of results.values()) {
    if (!hasErrorCode(result, 'serverRecordChanged')) unwrapResult(result);
  }
}

/** Returns the result of `consumeFile`, or null when the record or its asset does not exist. */
export async function downloadAsset<Result>(
  { cloudKit, files }: CloudKitContext,
  recordName: string,
  extension: 'jpg' | 'json',
  consumeFile: (temporaryUri: string) => Promise<Result>,
): Promise<Result | null> {
  const result = await runWithTimeout(TRANSFER_TIMEOUT_MS, () =>
    cloudKit.downloadAsset(recordName, extension),
  );
  if (hasErrorCode(result, 'unknownItem')) return null;
  const uri = unwrapResult(result);
  return consumeFile(uri).finally(() => files.deleteTemporaryFile(uri));
}
