import { z } from 'zod';

import { type Draft, draftSchema } from '@/models/draft';
import { timestampSchema } from '@/models/records';
import {
  formatRecordKey,
  getParentKeys,
  hasContent,
  type RecordVersion,
} from '@/models/recordVersion';
import {
  decodeWireRecord,
  encodeWireRecord,
  RECORD_FORMAT_VERSION,
  type WireRecord,
  wireRecordSchema,
} from '@/models/wireRecord';

import { ArchiveError } from './archiveError';
import { JOURNAL_FILE_NAME } from './archiveLayout';

const FORMAT_NAME = 'benchlight-journal';

/** Covers the layout, the top-level fields and the drafts. Each record has its own version. */
const ARCHIVE_FORMAT_VERSION = 1;

/** The content of `journal.json`. */
export interface JournalSnapshot {
  exportedAt: number;
  versions: RecordVersion[];
  drafts: Draft[];
}

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });

const journalFileSchema = z.object({
  formatVersion: z.literal(ARCHIVE_FORMAT_VERSION),
  exportedAt: timestampSchema,
  records: z.array(wireRecordSchema),
  drafts: z.array(draftSchema),
});

export function serializeJournal({ exportedAt, versions, drafts }: JournalSnapshot): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    exportedAt,
    records: versions.map(encodeWireRecord),
    drafts,
  });
}

function createFieldError(fieldPath: readonly PropertyKey[]): ArchiveError {
  const path = [JOURNAL_FILE_NAME, ...fieldPath].join('/');
  return new ArchiveError('invalidJournal', `The value at ${path} is invalid`, { path });
}

function assertSupportedVersion(formatVersion: unknown, maxVersion: number): void {
  if (typeof formatVersion === 'number' && formatVersion > maxVersion) {
    throw new ArchiveError('newerFormat', `formatVersion ${formatVersion} exceeds ${maxVersion}`);
  }
}

function parseJournalJson(text: string): unknown {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw createFieldError([]);
  }
}

function decodeRecord(record: WireRecord, recordIndex: number): RecordVersion {
  assertSupportedVersion(record.formatVersion, RECORD_FORMAT_VERSION);
  const version = decodeWireRecord(record);
  if (!version) throw createFieldError(['records', recordIndex]);
  return version;
}

/** The merge skips a record without its parent, which would lose that record unnoticed. */
function assertParentsExist(versions: readonly RecordVersion[]): void {
  const keys = new Set(versions.filter(hasContent).map(formatRecordKey));
  const orphanIndex = versions.findIndex(
    (version) =>
      hasContent(version) && getParentKeys(version).some((key) => !keys.has(formatRecordKey(key))),
  );
  if (orphanIndex >= 0) throw createFieldError(['records', orphanIndex]);
}

/** Throws an ArchiveError unless all of `text` is valid. */
export function parseJournal(text: string): JournalSnapshot {
  const header = headerSchema.safeParse(parseJournalJson(text));
  if (!header.success) throw new ArchiveError('foreignFile', `format is not ${FORMAT_NAME}`);
  assertSupportedVersion(header.data.formatVersion, ARCHIVE_FORMAT_VERSION);

  const file = journalFileSchema.safeParse(header.data);
  if (!file.success) throw createFieldError(file.error.issues[0]?.path ?? []);
  const { exportedAt, records, drafts } = file.data;
  const versions = records.map(decodeRecord);
  assertParentsExist(versions);
  return { exportedAt, versions, drafts };
}
