import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { entries } from './records';

// Rows computed from an entry whenever it is stored. They never sync.

export const entryExcerpts = sqliteTable(
  'entry_excerpts',
  {
    entryId: text('entry_id')
      .primaryKey()
      .references(() => entries.id, { onDelete: 'cascade' }),
    projectId: text('project_id').notNull(),
    /** The number of live photos, and 0 for a deleted entry. Storing a photo also recomputes it. */
    photoCount: integer('photo_count').notNull(),
    title: text('title'),
    preview: text('preview').notNull(),
  },
  ({ projectId, photoCount }) => [
    index('photo_counts_by_project')
      .on(projectId, photoCount)
      .where(sql`photo_count > 0`),
  ],
);

/** It repeats the entry's filter and sort columns, so a search reads no entry outside its page. */
export const entrySearchTexts = sqliteTable('entry_search_texts', {
  entryId: text('entry_id')
    .primaryKey()
    .references(() => entries.id, { onDelete: 'cascade' }),
  projectId: text('project_id').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  localDate: text('local_date').notNull(),
  occurredAt: integer('occurred_at').notNull(),
  normalizedText: text('normalized_text').notNull(),
});
