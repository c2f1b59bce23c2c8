import { hasContent } from '@/models/recordVersion';
import { decodeWireRecord, type WireRecord } from '@/models/wireRecord';

/** A purged tombstone is permanent, and an unreadable record may be a newer app's later edit. */
export function isPurgeableContent(record: WireRecord): boolean {
  const version = decodeWireRecord(record);
  return version !== null && hasContent(version);
}
