import {
  getTableColumns,
  getTableName,
  type Placeholder,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, memoize } from 'es-toolkit';

import type { Transaction } from './database';

// Lists are bound as one JSON parameter. The SQL text then does not depend on the list's length,
// SQLite's parameter limit does not apply, and Drizzle does not process each value.

const ROWS_PER_STATEMENT = 500;

/** Returns the condition `column in (values)`. A placeholder's value is a JSON array. */
export function isInList(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  const json = Array.isArray(values) ? JSON.stringify(values) : values;
  return sql`${column} in (select value from json_each(${json}))`;
}

/** Returns the condition for a prepared query that takes a record `type` and its `ids`. */
export function matchTypeAndIds(table: { type: SQLWrapper; id: SQLWrapper }): SQL {
  return sql`${table.type} = ${sql.placeholder('type')} and ${isInList(table.id, sql.placeholder('ids'))}`;
}

const describeTable = memoize((table: SQLiteTable) => {
  const columns = Object.entries(getTableColumns(table));
  return {
    keys: columns.map(([key]) => key),
    target: `${getTableName(table)} (${columns.map(([, column]) => column.name).join(', ')})`,
    values: columns.map((_, index) => `value ->> ${index}`).join(', '),
    assignments: columns
      .filter(([, column]) => !column.primary)
      .map(([, column]) => `${column.name} = excluded.${column.name}`)
      .join(', '),
  };
});

/** Inserts `rows`. `onConflict` says what happens to an existing row that has the same key. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onConflict: 'update' | 'ignore',
): Promise<void> {
  const { keys, target, values, assignments } = describeTable(table);
  const insertClause = sql.raw(`insert into ${target} select ${values}`);
  const conflictAction = sql.raw(onConflict === 'update' ? `update set ${assignments}` : 'nothing');

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const tuples = JSON.stringify(batch.map((row) => keys.map((key) => row[key])));
    // SQLite needs the `where` clause to tell the upsert's `on` from that of a join.
    await transaction.run(
      sql`${insertClause} from json_each(${tuples}) where true on conflict do ${conflictAction}`,
    );
  }
}
