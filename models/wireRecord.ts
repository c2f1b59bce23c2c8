import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { idSchema, RECORD_TYPES, recordSchemas, timestampSchema } from './records';
import {
  type ContentVersion,
  deriveVersionConflicts,
  formatRecordKey,
  groupVersionsByKey,
  type RecordVersion,
  selectWinner,
} from './recordVersion';

/** Increase it with any change to `recordSchemas`: an older app would drop a field that it lacks. */
export const RECORD_FORMAT_VERSION = 1;

/** What every format version has in common. Other fields pass through unchanged. */
export const wireRecordSchema = z.looseObject({ type: z.string(), id: z.string() });

/** A record or purged tombstone as JSON outside the device. It is not validated yet. */
export type WireRecord = z.infer<typeof wireRecordSchema>;

const headerSchema = z.object({
  formatVersion: z.literal(RECORD_FORMAT_VERSION),
  type: z.enum(RECORD_TYPES),
});

const purgedTombstoneSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  purged: z.literal(true),
});

export function encodeWireRecord(version: RecordVersion): WireRecord {
  return { formatVersion: RECORD_FORMAT_VERSION, ...version };
}

/** Returns null when `wireRecord` is invalid or has an unsupported `formatVersion`. */
export function decodeWireRecord(wireRecord: WireRecord): RecordVersion | null {
  const header = headerSchema.safeParse(wireRecord);
  if (!header.success) return null;
  const { type } = header.data;
  const schema = 'purged' in wireRecord ? purgedTombstoneSchema : recordSchemas[type];
  const fields = schema.safeParse(wireRecord);
  return fields.success ? ({ type, ...fields.data } as RecordVersion) : null;
}

interface DecodedRecords {
  versions: RecordVersion[];
  unreadableRecords: WireRecord[];
}

export function decodeWireRecords(wireRecords: readonly WireRecord[]): DecodedRecords {
  const decoded: DecodedRecords = { versions: [], unreadableRecords: [] };
  for (const wireRecord of wireRecords) {
    const version = decodeWireRecord(wireRecord);
    if (version) decoded.versions.push(version);
    else decoded.unreadableRecords.push(wireRecord);
  }
  return decoded;
}

interface MergedWireRecords {
  /** The winning readable version of each record, parents first. */
  winners: WireRecord[];
  /** New records that hold the losing notes. Store them before overwriting or deleting a loser. */
  conflicts: WireRecord[];
  /** Invalid or from a newer app. Keep them unchanged, even when a winner has the same key. */
  unreadableRecords: WireRecord[];
}

/** The merge for a cloud store, when it compacts files or a write meets a concurrent write. */
export function mergeWireRecords(wireRecords: readonly WireRecord[]): MergedWireRecords {
  const { versions, unreadableRecords } = decodeWireRecords(wireRecords);
  const versionsByKey = groupVersionsByKey(versions);
  const results = [...versionsByKey.values()].map((recordVersions) => {
    const winner = selectWinner(recordVersions);
    return { winner, conflicts: deriveVersionConflicts(winner, recordVersions) };
  });

  const winners = RECORD_TYPES.flatMap((type) =>
    results.map(({ winner }) => winner).filter((winner) => winner.type === type),
  );
  const newConflicts = results
    .flatMap(({ conflicts }) => conflicts)
    .map((conflict): ContentVersion => ({ type: 'entryConflict', ...conflict }))
    .filter((conflict) => !versionsByKey.has(formatRecordKey(conflict)));
  return {
    winners: winners.map(encodeWireRecord),
    conflicts: uniqBy(newConflicts, formatRecordKey).map(encodeWireRecord),
    unreadableRecords,
  };
}
