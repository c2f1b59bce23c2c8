import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PhotoSyncState } from '@/models/sync';

import { photos } from './records';

/** At most one row. The token commits in the same transaction as the records that it covers. */
export const syncCheckpoints = sqliteTable('sync_checkpoints', {
  id: integer('id').primaryKey(),
  token: text('token'),
  accountId: text('account_id'),
  declinedAccountId: text('declined_account_id'),
  isResyncRequired: integer('is_resync_required', { mode: 'boolean' }).notNull().default(false),
  lastSyncedAt: integer('last_synced_at'),
});

/** Pulled records that cannot be merged yet. Each version of a record has its own row. */
export const quarantinedRecords = sqliteTable(
  'quarantined_records',
  {
    /** The wire record as JSON. */
    payload: text('payload').primaryKey(),
    type: text('type').notNull(),
    id: text('id').notNull(),
    /** When its parent was first found missing. Null while the record is unreadable. */
    orphanedAt: integer('orphaned_at'),
    /** False from a resync until the record is pulled again. */
    isInCloud: integer('is_in_cloud', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('quarantined_records_by_key').on(table.type, table.id)],
);

/** The transfer state of each photo's file. A photo without a row is `local`. */
export const photoTransfers = sqliteTable('photo_transfers', {
  photoId: text('photo_id')
    .primaryKey()
    .references(() => photos.id, { onDelete: 'cascade' }),
  syncState: text('sync_state').$type<PhotoSyncState>().notNull(),
  /** The first and the latest download that found no file in the cloud. */
  firstAbsentAt: integer('first_absent_at'),
  lastAbsentAt: integer('last_absent_at'),
});
