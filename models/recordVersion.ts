import type { Entry, EntryConflict, RecordByType, RecordType } from './records';

export type RecordKey = { type: RecordType; id: string };

/** A record with all its fields, live or deleted. */
export type ContentVersion = {
  [Type in RecordType]: { type: Type } & RecordByType[Type];
}[RecordType];

/** All that remains of a purged record. */
export type PurgedTombstone = RecordKey & { updatedAt: number; purged: true };

/** One state of a record: the unit that a merge compares. */
export type RecordVersion = ContentVersion | PurgedTombstone;

export const PARENT_TYPES = ['project', 'story', 'obstacle', 'entry'] as const;
export type ParentType = (typeof PARENT_TYPES)[number];

export function hasContent(version: RecordVersion): version is ContentVersion {
  return !('purged' in version);
}

export function formatRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}-${id}`;
}

export function getIdsOfType(
  keys: readonly { type: string; id: string }[],
  type: RecordType,
): string[] {
  return keys.filter((key) => key.type === type).map(({ id }) => id);
}

/** Returns a Map, because a large journal exceeds the property count of a Hermes object. */
export function groupVersionsByKey(
  versions: readonly RecordVersion[],
): Map<string, RecordVersion[]> {
  const versionsByKey = new Map<string, RecordVersion[]>();
  for (const version of versions) {
    const key = formatRecordKey(version);
    const recordVersions = versionsByKey.get(key) ?? [];
    recordVersions.push(version);
    versionsByKey.set(key, recordVersions);
  }
  return versionsByKey;
}

/** A record references each of its parents in a field named `<parent type>Id`. */
export function getParentKeys(version: ContentVersion): RecordKey[] {
  const fields: RecordKey & Partial<Record<`${ParentType}Id`, string>> = version;
  return PARENT_TYPES.flatMap((type) => {
    const id = fields[`${type}Id`];
    return id ? [{ type, id }] : [];
  });
}

// A deleted record outranks a live one because it may stand for a purged tombstone that arrived.
function getDeletionRank(version: RecordVersion): number {
  if (!hasContent(version)) return 2;
  return version.deleted ? 1 : 0;
}

function serializeCanonically(version: RecordVersion): string {
  return JSON.stringify(version, Object.keys(version).sort());
}

/** A total order on the versions of one record. Positive when `first` wins, 0 when equal. */
export function compareVersions(first: RecordVersion, second: RecordVersion): number {
  const difference =
    first.updatedAt - second.updatedAt || getDeletionRank(first) - getDeletionRank(second);
  if (difference !== 0) return difference;

  const firstPayload = serializeCanonically(first);
  const secondPayload = serializeCanonically(second);
  if (firstPayload === secondPayload) return 0;
  return firstPayload > secondPayload ? 1 : -1;
}

/** `versions` holds at least one version, all of the same record. */
export function selectWinner<Version extends RecordVersion>(versions: readonly Version[]): Version {
  return versions.reduce((winner, version) =>
    compareVersions(version, winner) > 0 ? version : winner,
  );
}

/**
 * Returns a conflict for each note in `versions` that differs from that of `winner` and that no
 * version descends from. Every device derives the same record, whose `updatedAt` of 0 loses to any
 * resolution.
 */
export function deriveConflicts(winner: Entry, versions: readonly Entry[]): EntryConflict[] {
  const coveredRevisionIds = new Set([
    ...winner.revisionIds,
    ...versions.flatMap(({ revisionIds }) => revisionIds.slice(0, -1)),
  ]);
  return versions.flatMap(({ id: entryId, revisionIds, bodyRich, bodyPlain }) => {
    const id = revisionIds.at(-1);
    if (!id || coveredRevisionIds.has(id) || bodyRich === winner.bodyRich) return [];
    return [{ id, updatedAt: 0, deleted: false, entryId, bodyRich, bodyPlain }];
  });
}

/** `deriveConflicts` for versions of any type. Only entries with content have notes. */
export function deriveVersionConflicts(
  winner: RecordVersion,
  versions: readonly RecordVersion[],
): EntryConflict[] {
  if (!hasContent(winner) || winner.type !== 'entry') return [];
  const entries = versions.filter(hasContent).filter((version) => version.type === 'entry');
  return deriveConflicts(winner, entries);
}

/**
 * Returns the version that a device stores after `incomingVersions` arrive. A purged tombstone never
 * erases local content: the record takes its `updatedAt` and moves to Recently Deleted.
 */
export function resolveVersions(
  localVersion: RecordVersion | undefined,
  incomingVersions: readonly RecordVersion[],
): { version: RecordVersion; conflicts: EntryConflict[] } {
  const versions = localVersion ? [localVersion, ...incomingVersions] : incomingVersions;
  let version = selectWinner(versions);
  if (!hasContent(version) && localVersion && hasContent(localVersion)) {
    const latestContent = selectWinner(versions.filter(hasContent));
    version = { ...latestContent, deleted: true, updatedAt: version.updatedAt };
  }
  return { version, conflicts: deriveVersionConflicts(version, versions) };
}
