import { compareVersions, selectWinner } from '@/models/recordVersion';
import { decodeWireRecord, encodeWireRecord, mergeWireRecords } from '@/models/wireRecord';

import { buildEntryVersion, buildPurgedTombstone, reviseEntryVersion } from './versionBuilders';

const entry = buildEntryVersion();
const deletedEntry = { ...entry, deleted: true };
const tombstone = buildPurgedTombstone(entry, entry.updatedAt);

describe('selectWinner', () => {
  test.each([
    ['the later updatedAt', { ...entry, updatedAt: 1001 }, tombstone],
    ['a purged tombstone on a tie', tombstone, deletedEntry],
    ['a deleted record over a live one on a tie', deletedEntry, { ...entry, bodyPlain: 'Zinc' }],
    ['the greater payload on any other tie', { ...entry, bodyPlain: 'Zinc' }, entry],
  ])('selects %s in either order', (_, winner, loser) => {
    expect(selectWinner([winner, loser])).toBe(winner);
    expect(selectWinner([loser, winner])).toBe(winner);
  });

  test('ignores the order of fields', () => {
    const reversedEntry = Object.fromEntries(Object.entries(entry).reverse());

    expect(compareVersions(entry, reversedEntry)).toBe(0);
  });
});

describe('decodeWireRecord', () => {
  test.each([
    ['a record', entry],
    ['a purged tombstone', tombstone],
  ])('reproduces %s from JSON', (_, version) => {
    const json = JSON.stringify(encodeWireRecord(version));

    expect(decodeWireRecord(JSON.parse(json))).toEqual(version);
  });

  test.each([
    ['a newer formatVersion', { formatVersion: 2 }],
    ['an unknown type', { type: 'constructor' }],
    ['an id that is a path', { id: '../journal' }],
    ['an invalid field', { localDate: '2026-02-30' }],
  ])('returns null for %s', (_, fields) => {
    expect(decodeWireRecord({ ...encodeWireRecord(entry), ...fields })).toBeNull();
  });
});

describe('mergeWireRecords', () => {
  const loser = reviseEntryVersion(entry, '25 Nm', 2000);
  const winner = reviseEntryVersion(entry, 'use washers', 4000);
  const mergeVersions = (...versions) => mergeWireRecords(versions.map(encodeWireRecord));

  test('returns a losing note as a conflict with its revision id and updatedAt 0', () => {
    expect(mergeVersions(entry, loser, winner).conflicts).toMatchObject([
      { type: 'entryConflict', id: loser.revisionIds[1], updatedAt: 0, bodyPlain: '25 Nm' },
    ]);
  });

  test('preserves only the last note of a losing branch', () => {
    const revisedLoser = reviseEntryVersion(loser, '30 Nm', 3000);

    expect(mergeVersions(loser, revisedLoser, winner).conflicts).toMatchObject([
      { bodyPlain: '30 Nm' },
    ]);
  });

  test('does not recreate a resolved conflict', () => {
    const resolution = buildPurgedTombstone(
      { type: 'entryConflict', id: loser.revisionIds[1] },
      5000,
    );

    expect(mergeVersions(loser, winner, resolution).conflicts).toEqual([]);
  });

  test('creates no conflict for equal notes', () => {
    expect(mergeVersions(loser, reviseEntryVersion(entry, '25 Nm', 3000)).conflicts).toEqual([]);
  });
});
