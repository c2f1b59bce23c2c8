import { range } from 'es-toolkit';

import { entryConflicts } from '@/services/database/schema/records';
import { purgedTombstones, syncQueue } from '@/services/database/schema/recordState';
import { listRecentlyDeleted } from '@/services/deletion/listRecentlyDeleted';
import { purgeRecords } from '@/services/deletion/purgeRecords';
import { deleteEntry } from '@/services/journal/entries';
import { findEntry } from '@/services/journal/entryQueries';
import { deleteProject } from '@/services/journal/projects';
import { mergeArchiveVersions } from '@/services/merge/mergeArchiveVersions';
import { mergeVersions } from '@/services/merge/mergeVersions';
import { readCheckpoint } from '@/services/sync/checkpoint';
import { createNodeConnection } from '@/test/support/createNodeConnection';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { editEntry, readRecord, readTable } from '@/test/support/journalBuilders';

import {
  buildEntryVersion,
  buildPhotoVersion,
  buildProjectVersion,
  buildPurgedTombstone,
  reviseEntryVersion,
} from './versionBuilders';

const project = buildProjectVersion();
const entry = buildEntryVersion({ projectId: project.id });
const photo = buildPhotoVersion({ entryId: entry.id });

let connection;
let database;

beforeEach(() => {
  connection = createNodeConnection();
  database = createTestDatabase(connection);
});

function mergeFromCloud(versions) {
  return database.runTransaction((transaction) =>
    mergeVersions(transaction, versions, { isInCloud: true }),
  );
}

function mergeFromArchive(versions) {
  return database.runTransaction((transaction) => mergeArchiveVersions(transaction, versions));
}

describe('mergeVersions', () => {
  test('accepts children before their parents', async () => {
    await mergeFromCloud([photo, entry, project]);

    expect(await findEntry(database, entry.id)).toMatchObject({ photoIds: [photo.id] });
  });

  test('returns the descendants of a missing record as orphans', async () => {
    expect(await mergeFromCloud([photo, entry])).toMatchObject({
      changedCount: 0,
      orphans: [entry, photo],
    });
  });

  test('dequeues a record when an equal copy is pulled', async () => {
    await mergeFromArchive([project]);

    await mergeFromCloud([project]);

    expect(await readTable(database, syncQueue)).toEqual([]);
  });

  test('keeps a record queued when a losing copy is pulled', async () => {
    await mergeFromArchive([project]);

    await mergeFromCloud([{ ...project, updatedAt: 999 }]);

    expect(await readTable(database, syncQueue)).toEqual([{ type: 'project', id: project.id }]);
  });

  test.each([
    ['local', 4000, '25 Nm'],
    ['incoming', 2000, 'use washers'],
  ])('stores a losing %s note as a conflict', async (_, incomingUpdatedAt, bodyPlain) => {
    await mergeFromCloud([project, reviseEntryVersion(entry, '25 Nm', 3000)]);

    await mergeFromCloud([reviseEntryVersion(entry, 'use washers', incomingUpdatedAt)]);

    expect(await readTable(database, entryConflicts)).toMatchObject([{ bodyPlain }]);
  });

  test('moves a record to Recently Deleted when its purged tombstone arrives', async () => {
    await mergeFromCloud([project, entry]);

    await mergeFromCloud([buildPurgedTombstone(entry, 2000)]);

    expect(await listRecentlyDeleted(database)).toMatchObject([
      { preview: entry.bodyPlain, daysLeft: 30 },
    ]);
    expect(await readRecord(database, 'entry', entry.id)).toMatchObject({ updatedAt: 2000 });
  });

  test('does not revive a purged record from an older copy', async () => {
    await mergeFromCloud([buildPurgedTombstone(project, 2000)]);

    await mergeFromCloud([project]);

    expect(await readRecord(database, 'project', project.id)).toBeUndefined();
  });

  test('requires a resync when content replaces a purged tombstone', async () => {
    await mergeFromCloud([buildPurgedTombstone(project, 999)]);

    await mergeFromCloud([project]);

    expect(await readTable(database, purgedTombstones)).toEqual([]);
    expect(await database.runQuery(readCheckpoint)).toMatchObject({ isResyncRequired: true });
  });

  test('runs statements per batch, not per record', async () => {
    await mergeFromCloud([project]);
    const entries = range(2500).map(() => buildEntryVersion({ projectId: project.id }));
    const executeStatement = jest.spyOn(connection, 'executeStatement');

    expect(await mergeFromCloud(entries)).toMatchObject({ changedCount: 2500 });
    expect(executeStatement.mock.calls.length).toBeLessThan(50);
  });
});

describe('mergeArchiveVersions', () => {
  const archive = [project, entry, photo];

  beforeEach(() => mergeFromCloud(archive));

  test('keeps a newer edit', async () => {
    await editEntry(database, entry.id, { text: 'Oiled the base' });

    expect(await mergeFromArchive(archive)).toEqual({
      changedCount: 0,
      conflictCount: 0,
      orphans: [],
    });
  });

  test('restores a deleted entry with its newer note', async () => {
    await editEntry(database, entry.id, { text: 'Oiled the base' });
    await deleteEntry(database, entry.id);

    await mergeFromArchive(archive);

    expect(await findEntry(database, entry.id)).toMatchObject({ bodyPlain: 'Oiled the base' });
  });

  test('restores a purged project with its entries and photos', async () => {
    await deleteProject(database, project.id);
    await database.runTransaction((transaction) => purgeRecords(transaction, [project]));

    await mergeFromArchive(archive);

    expect(await findEntry(database, entry.id)).toMatchObject({ photoIds: [photo.id] });
  });

  test('does not restore a removed photo', async () => {
    await editEntry(database, entry.id, { photos: [] });

    await mergeFromArchive(archive);

    expect(await findEntry(database, entry.id)).toMatchObject({ photoIds: [] });
  });

  test('changes nothing the second time', async () => {
    await deleteProject(database, project.id);
    await mergeFromArchive(archive);

    expect(await mergeFromArchive(archive)).toMatchObject({ changedCount: 0 });
  });

  test('does not dequeue a record that the archive also holds', async () => {
    const otherProject = buildProjectVersion();
    await mergeFromArchive([otherProject]);

    await mergeFromArchive([otherProject]);

    expect(await readTable(database, syncQueue)).toEqual([
      { type: 'project', id: otherProject.id },
    ]);
  });
});
