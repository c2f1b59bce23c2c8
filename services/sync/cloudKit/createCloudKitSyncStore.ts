import { formatRecordKey, getIdsOfType, type RecordKey } from '@/models/recordVersion';
import { isPurgeableContent } from '@/services/sync/isPurgeableContent';
import type { SyncStore } from '@/services/sync/syncStore';
import type { TransferFiles } from '@/services/sync/transferFiles';

import { downloadAsset, formatPhotoAssetName, uploadPhotoAsset } from './assets';
import type { CloudKitContext } from './cloudKitContext';
import { unwrapResult } from './cloudKitErrors';
import type { CloudKitModule } from './cloudKitModule';
import { createChangeFeed } from './createChangeFeed';
import { createCloudKitAccount } from './createCloudKitAccount';
import { readJournalRecord } from './journalRecords';
import { pushJournalRecords } from './pushJournalRecords';
import { deleteRecords, fetchRecords } from './sendBatches';

// Both functions delete only records that exist, because each deletion makes every device resync.

async function purgePhotoAssets(
  context: CloudKitContext,
  photoIds: readonly string[],
): Promise<void> {
  const assets = await fetchRecords(context, photoIds.map(formatPhotoAssetName));
  await deleteRecords(context, [...assets.keys()]);
}

async function purgeContent(context: CloudKitContext, keys: readonly RecordKey[]): Promise<void> {
  await purgePhotoAssets(context, getIdsOfType(keys, 'photo'));

  const purgedNames: string[] = [];
  for (const [recordName, result] of await fetchRecords(context, keys.map(formatRecordKey))) {
    const record = await readJournalRecord(context, recordName, unwrapResult(result));
    if (record && isPurgeableContent(record)) purgedNames.push(recordName);
  }
  await deleteRecords(context, purgedNames);
}

export function createCloudKitSyncStore(cloudKit: CloudKitModule, files: TransferFiles): SyncStore {
  const { assertSameAccount, ...accountCalls } = createCloudKitAccount(cloudKit);
  const context: CloudKitContext = {
    cloudKit,
    files,
    assertSameAccount,
    pulledAssetNames: new Set(),
  };

  return {
    ...accountCalls,
    // iCloud has no consent screen.
    requestConsent: async () => undefined,
    pullSinceToken: createChangeFeed(context),
    pushRecords: async (records, token) => ({
      token,
      rejectedRecords: await pushJournalRecords(context, records),
    }),
    deleteTombstones: (keys) => purgeContent(context, keys),
    deleteAssets: (photoIds) => purgePhotoAssets(context, photoIds),
    uploadAsset: (photoId, fileUri) => uploadPhotoAsset(context, photoId, fileUri),
    downloadAsset: async (photoId, storeFile) =>
      (await downloadAsset(context, formatPhotoAssetName(photoId), 'jpg', storeFile)) !== null,
  };
}
