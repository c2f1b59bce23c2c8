import type { WireRecord } from '@/models/wireRecord';
import {
  REQUEST_TIMEOUT_MS,
  runWithTimeout,
  TRANSFER_TIMEOUT_MS,
} from '@/services/sync/runWithTimeout';
import { RESYNC_PAGE, type SyncStore } from '@/services/sync/syncStore';

import { PHOTO_ASSET_PREFIX } from './assets';
import type { CloudKitContext } from './cloudKitContext';
import { hasErrorCode, unwrapResult } from './cloudKitErrors';
import type { CloudKitModule, CloudKitResult, ZoneChanges } from './cloudKitModule';
import { readJournalRecord } from './journalRecords';
import { MAX_REQUEST_RECORD_COUNT } from './sendBatches';

const MISSING_ZONE_CODES = ['zoneNotFound', 'userDeletedZone', 'encryptedDataReset'];

async function fetchChanges(
  cloudKit: CloudKitModule,
  token: string | null,
  limit = MAX_REQUEST_RECORD_COUNT,
): Promise<CloudKitResult<ZoneChanges>> {
  const result = await runWithTimeout(TRANSFER_TIMEOUT_MS, () =>
    cloudKit.fetchChanges(token, limit),
  );
  return hasErrorCode(result, 'limitExceeded') && limit > 1
    ? fetchChanges(cloudKit, token, Math.floor(limit / 2))
    : result;
}

/** Creates the zone if it is missing. */
async function fetchFirstChanges(cloudKit: CloudKitModule): Promise<ZoneChanges> {
  const result = await fetchChanges(cloudKit, null);
  if (!hasErrorCode(result, ...MISSING_ZONE_CODES)) return unwrapResult(result);

  // After a keychain reset the zone still holds records that no device can decrypt.
  if (hasErrorCode(result, 'encryptedDataReset')) {
    const deletion = await runWithTimeout(REQUEST_TIMEOUT_MS, () => cloudKit.deleteZone());
    if (!hasErrorCode(deletion, ...MISSING_ZONE_CODES)) unwrapResult(deletion);
  }
  unwrapResult(await runWithTimeout(REQUEST_TIMEOUT_MS, () => cloudKit.createZone()));
  return unwrapResult(await fetchChanges(cloudKit, null));
}

/** Returns null when `token` is no longer valid. */
async function fetchNextChanges(
  cloudKit: CloudKitModule,
  token: string,
): Promise<ZoneChanges | null> {
  const result = await fetchChanges(cloudKit, token);
  if (hasErrorCode(result, 'changeTokenExpired', ...MISSING_ZONE_CODES)) return null;
  return unwrapResult(result);
}

async function readModifiedRecords(
  context: CloudKitContext,
  changes: ZoneChanges,
): Promise<WireRecord[]> {
  const records: WireRecord[] = [];
  for (const [recordName, result] of Object.entries(changes.modifications)) {
    if (recordName.startsWith(PHOTO_ASSET_PREFIX)) continue;
    // A failed record fails the page, because the page's token would skip it permanently.
    const record = await readJournalRecord(context, recordName, unwrapResult(result));
    if (record) records.push(record);
  }
  return records;
}

export function createChangeFeed(context: CloudKitContext): SyncStore['pullSinceToken'] {
  // A pull from a null token may replay old deletions on any page, and restarting for those would
  // never end. During such a pull, only the deletion of a record that it delivered is a removal.
  let deliveredNames: Set<string> | null = null;

  return async (token) => {
    if (token === null) {
      deliveredNames = new Set();
      context.pulledAssetNames.clear();
    }
    const changes =
      token === null
        ? await fetchFirstChanges(context.cloudKit)
        : await fetchNextChanges(context.cloudKit, token);
    if (!changes || changes.deletedRecordNames.some((name) => deliveredNames?.has(name) ?? true)) {
      return RESYNC_PAGE;
    }

    const records = await readModifiedRecords(context, changes);
    for (const recordName of Object.keys(changes.modifications)) {
      deliveredNames?.add(recordName);
      if (recordName.startsWith(PHOTO_ASSET_PREFIX)) context.pulledAssetNames.add(recordName);
    }
    if (!changes.moreComing) deliveredNames = null;
    return { records, token: changes.token, hasMore: changes.moreComing, isResyncRequired: false };
  };
}
