import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// One table per record type of models/records.ts. A row is exactly the record that syncs.
// The indexes cover the list and statistics queries, which therefore never read a note.

const CASCADE = { onDelete: 'cascade' } as const;

const syncColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
};

const noteColumns = {
  bodyPlain: text('body_plain').notNull(),
  bodyRich: text('body_rich').notNull(),
};

export const projects = sqliteTable('projects', {
  ...syncColumns,
  name: text('name').notNull(),
  description: text('description'),
  startDate: text('start_date').notNull(),
  coverPhotoId: text('cover_photo_id'),
  createdAt: integer('created_at').notNull(),
});

export const stories = sqliteTable(
  'stories',
  {
    ...syncColumns,
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, CASCADE),
    name: text('name').notNull(),
    color: text('color').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('stories_by_project').on(table.projectId)],
);

export const obstacles = sqliteTable(
  'obstacles',
  {
    ...syncColumns,
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, CASCADE),
    title: text('title').notNull(),
    detail: text('detail'),
    state: text('state', { enum: ['open', 'resolved'] }).notNull(),
    openedAt: integer('opened_at').notNull(),
    resolvedAt: integer('resolved_at'),
  },
  (table) => [index('obstacles_by_project').on(table.projectId)],
);

export const summaries = sqliteTable(
  'summaries',
  {
    ...syncColumns,
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, CASCADE),
    targetType: text('target_type', { enum: ['project', 'story'] }).notNull(),
    targetId: text('target_id').notNull(),
    text: text('text').notNull(),
    sourceEntryCount: integer('source_entry_count').notNull(),
    sentNoteCount: integer('sent_note_count').notNull(),
    isPartial: integer('is_partial', { mode: 'boolean' }).notNull(),
    generatedAt: integer('generated_at').notNull(),
  },
  (table) => [index('summaries_by_project').on(table.projectId, table.targetId)],
);

export const entries = sqliteTable(
  'entries',
  {
    ...syncColumns,
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, CASCADE),
    occurredAt: integer('occurred_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    localDate: text('local_date').notNull(),
    createdAt: integer('created_at').notNull(),
    revisionIds: text('revision_ids', { mode: 'json' }).$type<string[]>().notNull(),
    ...noteColumns,
  },
  ({ id, projectId, deleted, localDate, occurredAt }) => [
    index('entries_by_project').on(projectId, deleted, localDate, occurredAt, id),
    index('entry_dates_by_id').on(id, deleted, localDate),
    index('entries_by_date').on(localDate, occurredAt, id, deleted, projectId),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    ...syncColumns,
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, CASCADE),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    order: integer('sort_order').notNull(),
    takenAt: integer('taken_at'),
  },
  (table) => [index('photos_by_entry').on(table.entryId, table.deleted, table.order, table.id)],
);

export const entryStories = sqliteTable(
  'entry_stories',
  {
    ...syncColumns,
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, CASCADE),
    storyId: text('story_id')
      .notNull()
      .references(() => stories.id, CASCADE),
  },
  (table) => [
    index('entry_stories_by_entry').on(table.entryId, table.deleted, table.storyId),
    index('entry_stories_by_story').on(table.storyId, table.deleted, table.entryId),
  ],
);

export const entryObstacles = sqliteTable(
  'entry_obstacles',
  {
    ...syncColumns,
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, CASCADE),
    obstacleId: text('obstacle_id')
      .notNull()
      .references(() => obstacles.id, CASCADE),
  },
  (table) => [
    index('entry_obstacles_by_entry').on(table.entryId, table.deleted, table.obstacleId),
    index('entry_obstacles_by_obstacle').on(table.obstacleId, table.deleted, table.entryId),
  ],
);

export const entryConflicts = sqliteTable(
  'entry_conflicts',
  {
    ...syncColumns,
    entryId: text('entry_id')
      .notNull()
      .references(() => entries.id, CASCADE),
    ...noteColumns,
  },
  (table) => [index('entry_conflicts_by_entry').on(table.entryId)],
);
