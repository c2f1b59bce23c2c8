import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Draft } from '@/models/draft';

// No foreign keys: an autosave must succeed even when its entry was purged during editing.
export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  projectId: text('project_id').notNull(),
  entryId: text('entry_id'),
  updatedAt: integer('updated_at').notNull(),
  content: text('content', { mode: 'json' }).$type<Draft['content']>().notNull(),
  base: text('base', { mode: 'json' }).$type<Draft['base']>(),
});
