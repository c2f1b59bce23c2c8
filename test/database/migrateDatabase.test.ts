import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { migrateDatabase } from '@/services/database/migrateDatabase';
import { createNodeConnection } from '@/test/support/createNodeConnection';

const FIRST_MIGRATION = ['create table notes (body text)', `insert into notes values ('kept')`];
const SECOND_MIGRATION = ['alter table notes add column rank integer default 1'];

let directory;
let filePath;
let connection;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'benchlight-'));
  filePath = join(directory, 'journal.db');
  connection = createNodeConnection(filePath);
  await migrateDatabase(connection, [FIRST_MIGRATION]);
});

afterEach(() => rmSync(directory, { recursive: true }));

test('applies only the pending migrations', async () => {
  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await connection.executeStatement('select * from notes')).toEqual([['kept', 1]]);
});

test('leaves the file unchanged when a later migration fails', async () => {
  const originalBytes = readFileSync(filePath);

  const migration = migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION, ['invalid']]);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

test('rejects a file from a newer version', async () => {
  await expect(migrateDatabase(connection, [])).rejects.toThrow('exceeds the supported version');
});
