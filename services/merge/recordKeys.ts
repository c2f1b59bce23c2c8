import { and, eq, getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { uniq } from 'es-toolkit';

import { RECORD_TYPES, type RecordType } from '@/models/records';
import {
  formatRecordKey,
  getIdsOfType,
  PARENT_TYPES,
  type ParentType,
  type RecordKey,
} from '@/models/recordVersion';
import { isInList } from '@/services/database/bulkStatements';
import type { DatabaseSession, Transaction } from '@/services/database/database';
import { type RecordTable, recordTables } from '@/services/database/recordTables';
import type * as recordStateTables from '@/services/database/schema/recordState';

type RecordStateTable = (typeof recordStateTables)[keyof typeof recordStateTables];

/** Returns the distinct ids of each type that occurs in `keys`, parent types first. */
export function groupIdsByType(keys: readonly RecordKey[]): [RecordType, string[]][] {
  return RECORD_TYPES.map((type): [RecordType, string[]] => [
    type,
    uniq(getIdsOfType(keys, type)),
  ]).filter(([, ids]) => ids.length > 0);
}

export function getParentColumns(type: RecordType): [ParentType, SQLiteColumn][] {
  const columns: Record<string, SQLiteColumn> = getTableColumns(recordTables[type]);
  return PARENT_TYPES.flatMap((parentType): [ParentType, SQLiteColumn][] => {
    const column = columns[`${parentType}Id`];
    return column ? [[parentType, column]] : [];
  });
}

/** Returns the formatted keys of those records in `keys` whose content is on the device. */
export async function selectStoredKeys(
  session: DatabaseSession,
  keys: readonly RecordKey[],
): Promise<Set<string>> {
  const storedKeys = new Set<string>();
  for (const [type, ids] of groupIdsByType(keys)) {
    const table: RecordTable = recordTables[type];
    const rows = await session.select({ id: table.id }).from(table).where(isInList(table.id, ids));
    for (const { id } of rows) storedKeys.add(formatRecordKey({ type, id }));
  }
  return storedKeys;
}

export async function deleteRowsByKey(
  transaction: Transaction,
  table: RecordStateTable,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const [type, ids] of groupIdsByType(keys)) {
    await transaction.delete(table).where(and(eq(table.type, type), isInList(table.id, ids)));
  }
}
