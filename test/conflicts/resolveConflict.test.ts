import { sql } from 'drizzle-orm';

import { updateRecord } from '@/services/database/writeRecords';
import { listConflicts, resolveConflict } from '@/services/journal/conflicts';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { editEntry, readRecord } from '@/test/support/journalBuilders';

import { insertConflictedEntry } from './insertConflictedEntry';

const RESOLUTIONS = ['keepThis', 'useOther', 'keepBoth'];

async function createFixture(texts = ['Other', 'This']) {
  const database = createTestDatabase();
  const { id } = await insertConflictedEntry(database, texts);
  const readEntry = () => readRecord(database, 'entry', id);
  const readConflicts = () => listConflicts(database, id);
  const entry = await readEntry();
  const [conflict] = await readConflicts();
  const applyResolution = (resolution) =>
    resolveConflict(database, { conflictId: conflict.id, resolution, reviewedNote: entry });
  return { database, entry, conflict, readEntry, readConflicts, applyResolution };
}

test.each(RESOLUTIONS)('%s marks the conflict deleted', async (resolution) => {
  const { database, conflict, applyResolution } = await createFixture();

  await applyResolution(resolution);

  expect(await readRecord(database, 'entryConflict', conflict.id)).toMatchObject({ deleted: true });
});

test('keepThis does not write the entry', async () => {
  const { entry, readEntry, applyResolution } = await createFixture();

  await applyResolution('keepThis');

  expect(await readEntry()).toEqual(entry);
});

test.each([
  ['useOther', 'Other'],
  ['keepBoth', 'This\n\nOther'],
])('%s stores the note as a new revision', async (resolution, bodyPlain) => {
  const { entry, readEntry, applyResolution } = await createFixture();

  await applyResolution(resolution);

  const revisionIds = [...entry.revisionIds, expect.any(String)];
  expect(await readEntry()).toMatchObject({ bodyPlain, revisionIds });
});

test('keepBoth collects several conflicts', async () => {
  const { database, readEntry, readConflicts } = await createFixture(['Ash', 'Elm', 'Oak']);

  for (const { id } of await readConflicts()) {
    const reviewedNote = await readEntry();
    await resolveConflict(database, { conflictId: id, resolution: 'keepBoth', reviewedNote });
  }

  expect((await readEntry()).bodyPlain.split('\n\n').sort()).toEqual(['Ash', 'Elm', 'Oak']);
});

test.each(RESOLUTIONS)('%s writes nothing after the note changed', async (resolution) => {
  const { database, entry, readEntry, readConflicts, applyResolution } = await createFixture();
  await editEntry(database, entry.id, { text: 'Newer' });

  expect(await applyResolution(resolution)).toMatchObject({ status: 'noteChanged' });
  expect(await readEntry()).toMatchObject({ bodyPlain: 'Newer' });
  expect(await readConflicts()).toHaveLength(1);
});

test('ignores a second choice for the same conflict', async () => {
  const { readEntry, applyResolution } = await createFixture();

  await Promise.all([applyResolution('keepThis'), applyResolution('useOther')]);

  expect(await readEntry()).toMatchObject({ bodyPlain: 'This' });
});

test('keepBoth rejects a note with unsupported nodes', async () => {
  const { database, conflict, applyResolution } = await createFixture();
  const bodyRich = JSON.stringify({ type: 'doc', content: [{ type: 'table' }] });
  await database.runTransaction((transaction) =>
    updateRecord(transaction, 'entryConflict', conflict.id, { bodyRich }),
  );

  await expect(applyResolution('keepBoth')).rejects.toMatchObject({ code: 'noteUnsupported' });
});

test('rolls the note back when the conflict cannot be written', async () => {
  const { database, entry, readEntry, applyResolution } = await createFixture();
  await database.runQuery((session) =>
    session.run(sql`create trigger fail_write before insert on entry_conflicts
      begin select raise(abort, 'Simulated failure'); end`),
  );

  await expect(applyResolution('useOther')).rejects.toThrow();

  expect(await readEntry()).toEqual(entry);
});
