import { formatRecordKey } from '@/models/recordVersion';
import { type WireRecord, wireRecordSchema } from '@/models/wireRecord';
import { parseJson } from '@/utils/parseJson';

import { downloadAsset } from './assets';
import type { CloudKitContext } from './cloudKitContext';
import type { FetchedRecord, RecordToSave } from './cloudKitModule';
import { type ResultsByName, saveRecords } from './sendBatches';

/** A larger payload is stored as an asset, because a record holds 1 MB after encryption. */
const MAX_INLINE_PAYLOAD_BYTES = 700_000;

export interface RecordWrite {
  record: WireRecord;
  systemFields?: string;
}

async function downloadPayload(
  context: CloudKitContext,
  recordName: string,
): Promise<string | null> {
  const bytes = await downloadAsset(context, recordName, 'json', context.files.readFile);
  return bytes && new TextDecoder().decode(bytes);
}

/** Returns null when the record's asset was removed after the record was fetched. */
export async function readJournalRecord(
  context: CloudKitContext,
  recordName: string,
  fetchedRecord: FetchedRecord,
): Promise<WireRecord | null> {
  const payload = fetchedRecord.payload ?? (await downloadPayload(context, recordName));
  if (payload === null) return null;
  const record = parseJson(wireRecordSchema, payload);
  if (record) return record;

  // As an unreadable record, the payload is quarantined and never overwritten.
  const [type = '', ...idParts] = recordName.split('-');
  return { type, id: idParts.join('-'), payload };
}

export async function writeJournalRecords(
  context: CloudKitContext,
  writes: readonly RecordWrite[],
): Promise<ResultsByName<true>> {
  const { files } = context;
  const records: RecordToSave[] = [];
  try {
    for (const { record, systemFields } of writes) {
      const payload = JSON.stringify(record);
      const bytes = new TextEncoder().encode(payload);
      const content =
        bytes.length > MAX_INLINE_PAYLOAD_BYTES
          ? { fileUri: await files.writeTemporaryFile(bytes, 'json') }
          : { payload };
      const recordName = formatRecordKey(record);
      records.push({ recordName, recordType: 'JournalRecord', systemFields, ...content });
    }
    return await saveRecords(context, records);
  } finally {
    for (const { fileUri } of records) if (fileUri) files.deleteTemporaryFile(fileUri);
  }
}
