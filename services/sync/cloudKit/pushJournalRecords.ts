import { isEqual } from 'es-toolkit';

import { formatRecordKey } from '@/models/recordVersion';
import { mergeWireRecords, type WireRecord } from '@/models/wireRecord';

import type { CloudKitContext } from './cloudKitContext';
import { hasErrorCode } from './cloudKitErrors';
import type { CloudKitResult, FetchedRecord } from './cloudKitModule';
import { readJournalRecord, type RecordWrite, writeJournalRecords } from './journalRecords';
import { fetchRecords } from './sendBatches';

const MAX_ATTEMPT_COUNT = 4;

/** Stores the losing note, if there is one, and returns the write that remains. */
async function prepareWrite(
  context: CloudKitContext,
  record: WireRecord,
  fetchResult: CloudKitResult<FetchedRecord> | undefined,
): Promise<RecordWrite | 'unchanged' | 'rejected'> {
  if (!fetchResult) return { record };
  if ('error' in fetchResult) return 'rejected';
  const serverRecord = await readJournalRecord(context, formatRecordKey(record), fetchResult.value);
  if (!serverRecord) return 'rejected';

  const { winners, conflicts, unreadableRecords } = mergeWireRecords([serverRecord, record]);
  if ((await pushJournalRecords(context, conflicts)).length > 0) return 'rejected';

  const keptRecord = unreadableRecords[0] ?? winners[0];
  if (!keptRecord || isEqual(keptRecord, serverRecord)) return 'unchanged';
  return { record: keptRecord, systemFields: fetchResult.value.systemFields };
}

/**
 * Merges each record with the server's version and saves it under that version's change tag, so a
 * concurrent write fails the save and is merged by the next attempt. Returns the rejected records.
 */
export async function pushJournalRecords(
  context: CloudKitContext,
  records: readonly WireRecord[],
  attemptIndex = 0,
): Promise<WireRecord[]> {
  if (records.length === 0 || attemptIndex === MAX_ATTEMPT_COUNT) return [...records];

  const fetchResults = await fetchRecords(context, records.map(formatRecordKey));
  const writes: RecordWrite[] = [];
  const rejectedRecords: WireRecord[] = [];
  for (const record of records) {
    const write = await prepareWrite(context, record, fetchResults.get(formatRecordKey(record)));
    if (write === 'rejected') rejectedRecords.push(record);
    else if (write !== 'unchanged') writes.push(write);
  }

  const saveResults = await writeJournalRecords(context, writes);
  const staleRecords: WireRecord[] = [];
  for (const { record } of writes) {
    const result = saveResults.get(formatRecordKey(record));
    if (result && hasErrorCode(result, 'serverRecordChanged', 'unknownItem'))
      staleRecords.push(record);
    else if (!result || 'error' in result) rejectedRecords.push(record);
  }
  return [
    ...rejectedRecords,
    ...(await pushJournalRecords(context, staleRecords, attemptIndex + 1)),
  ];
}
