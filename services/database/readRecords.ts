import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { JournalError } from '@/models/errors';
import type { RecordByType, RecordType } from '@/models/records';

import { isInList } from './bulkStatements';
import type { DatabaseSession } from './database';
import { prepareOnce } from './prepareOnce';
import { type RecordTable, recordTables } from './recordTables';

// These functions return deleted records too.

const selectionsByType = mapValues(recordTables, (table: RecordTable) =>
  prepareOnce((session) =>
    session
      .select()
      .from(table)
      .where(isInList(table.id, sql.placeholder('ids')))
      .prepare(),
  ),
);

export async function readRecords<Type extends RecordType>(
  session: DatabaseSession,
  type: Type,
  ids: readonly string[],
): Promise<RecordByType[Type][]> {
  if (ids.length === 0) return [];
  const rows = await selectionsByType[type](session).all({ ids: JSON.stringify(ids) });
  return rows as RecordByType[Type][];
}

export async function findRecord<Type extends RecordType>(
  session: DatabaseSession,
  type: Type,
  id: string,
): Promise<RecordByType[Type] | undefined> {
  const [record] = await readRecords(session, type, [id]);
  return record;
}

export async function getRecord<Type extends RecordType>(
  session: DatabaseSession,
  type: Type,
  id: string,
): Promise<RecordByType[Type]> {
  const record = await findRecord(session, type, id);
  if (!record) throw new JournalError('recordMissing', `No ${type} record has id ${id}`);
  return record;
}
