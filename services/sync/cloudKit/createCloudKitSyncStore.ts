import { formatRecordKey, type RecordKey } from '@/models/recordVersion';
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

/** Deletes only records that exist, because each deletion makes every device resync. */
async function purgeContent(context: CloudKitContext, keys: readonly RecordKey[]): Promise<void> {
  const assetNames = keys
    .filter(({ type }) => type === 'photo')
    .map(({ id }) => formatPhotoAssetName(id));
  const purgedNames = [...(await fetchRecords(context, assetNames)).keys()];

  for (const [recordName, result] of await fetchRecords(context, keys.map(formatRecordKey))) {
    const record = await readJournalRecord(context, recordName, unwrapResult(result));
    if (record && isPurgeableContent(record)) purgedNames.push(recordName);
  }
  await deleteRecords(context, purgedNames);
}

export function createCloudKitSyncStore(cloudKit: CloudKitModule, files: TransferFiles): SyncStore {
  const { assertSameAccount, ...accountCalls } = createCloudKitAccount(cloudKit);
  const context: CloudKitContext = { cloudKit, files, assertSameAccount };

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
    uploadAsset: (photoId, fileUri) => uploadPhotoAsset(context, photoId, fileUri),
    downloadAsset: async (photoId, storeFile) =>
      (await downloadAsset(context, formatPhotoAssetName(photoId), 'jpg', storeFile)) !== null,
  };
}
