import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Transaction } from './database';

// Lists are bound as one JSON parameter. The SQL text then does not depend on the list's length,
// SQLite's parameter limit does not apply, and Drizzle does not process each value.

const ROWS_PER_STATEMENT = 500;

/** Returns the condition `column in (values)`. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`. `onConflict` says what happens to an existing row that has the same key. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onConflict: 'update' | 'ignore',
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => column.name).join(', ');
  const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
  const assignments = columns
    .filter(([, column]) => !column.primary)
    .map(([, column]) => `${column.name} = excluded.${column.name}`)
    .join(', ');
  const conflictAction = onConflict === 'update' ? `update set ${assignments}` : 'nothing';

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const tuples = batch.map((row) => columns.map(([key]) => row[key]));
    // SQLite needs the `where` clause to tell the upsert's `on` from that of a join.
    await transaction.run(sql`
      insert into ${table} (${sql.raw(names)})
      select ${sql.raw(values)} from json_each(${JSON.stringify(tuples)}) where true
      on conflict do ${sql.raw(conflictAction)}`);
  }
}
