import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { entries } from './records';

// Rows computed from an entry whenever it is stored. They never sync.

export const entryExcerpts = sqliteTable('entry_excerpts', {
  entryId: text('entry_id')
    .primaryKey()
    .references(() => entries.id, { onDelete: 'cascade' }),
  title: text('title'),
  preview: text('preview').notNull(),
});

export const entrySearchTexts = sqliteTable('entry_search_texts', {
  entryId: text('entry_id')
    .primaryKey()
    .references(() => entries.id, { onDelete: 'cascade' }),
  normalizedText: text('normalized_text').notNull(),
});
