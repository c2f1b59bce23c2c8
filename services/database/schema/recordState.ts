import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/models/records';

const recordKeyColumns = {
  type: text('type').$type<RecordType>().notNull(),
  id: text('id').notNull(),
};

/** Records and purged tombstones that the cloud has not received. */
export const syncQueue = sqliteTable('sync_queue', recordKeyColumns, (table) => [
  primaryKey({ columns: [table.type, table.id] }),
]);

/** One row per deleted record: when this device learned of the deletion. */
export const deletions = sqliteTable(
  'deletions',
  { ...recordKeyColumns, learnedAt: integer('learned_at').notNull() },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** Permanent, so that a device that was offline for long cannot undo a deletion. */
export const purgedTombstones = sqliteTable(
  'purged_tombstones',
  { ...recordKeyColumns, updatedAt: integer('updated_at').notNull() },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** Purged records whose content and files are still to be removed from the cloud. */
export const cloudPurgeQueue = sqliteTable('cloud_purge_queue', recordKeyColumns, (table) => [
  primaryKey({ columns: [table.type, table.id] }),
]);
