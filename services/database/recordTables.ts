import type { RecordByType, RecordType } from '@/models/records';

import * as tables from './schema/records';

export const recordTables = {
  project: tables.projects,
  story: tables.stories,
  obstacle: tables.obstacles,
  summary: tables.summaries,
  entry: tables.entries,
  photo: tables.photos,
  entryStory: tables.entryStories,
  entryObstacle: tables.entryObstacles,
  entryConflict: tables.entryConflicts,
} satisfies { [Type in RecordType]: { $inferSelect: RecordByType[Type] } };

export type RecordTable = (typeof recordTables)[RecordType];
