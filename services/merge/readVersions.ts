import { difference } from 'es-toolkit';

import {
  type ContentVersion,
  formatRecordKey,
  type RecordKey,
  type RecordVersion,
} from '@/models/recordVersion';
import type { DatabaseSession } from '@/services/database/database';
import { readRecords } from '@/services/database/readRecords';

import { readPurgedTombstones } from './purgedTombstones';
import { groupIdsByType } from './recordKeys';

/** Returns this device's version of each record in `keys` by formatted key, parent types first. */
export async function readVersions(
  session: DatabaseSession,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordVersion>> {
  const versionsByKey = new Map<string, RecordVersion>();
  for (const [type, ids] of groupIdsByType(keys)) {
    const records = await readRecords(session, type, ids);
    const contents = records.map((record) => ({ type, ...record }) as ContentVersion);
    const storedIds = records.map(({ id }) => id);
    const tombstones = await readPurgedTombstones(session, type, difference(ids, storedIds));
    for (const version of [...contents, ...tombstones]) {
      versionsByKey.set(formatRecordKey(version), version);
    }
  }
  return versionsByKey;
}
