import { maxTime, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { localDateSchema } from './localDate';

// The records that sync and that archives hold. Input limits are not part of these schemas:
// a merge may exceed a limit, and everything is kept.

export const idSchema = z.uuid();

/** Milliseconds since the epoch. Half of the Date range leaves room for offsets and increments. */
export const timestampSchema = z
  .int()
  .min(-maxTime / 2)
  .max(maxTime / 2);

export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const syncFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.boolean() };

export const noteFields = { bodyRich: z.string(), bodyPlain: z.string() };

export const entryTimeFields = {
  occurredAt: timestampSchema,
  utcOffsetMinutes: z.number().min(-minutesInDay).max(minutesInDay),
  localDate: localDateSchema,
};

export const photoMetadataFields = {
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema.nullable(),
};

/** Oldest first. The last id identifies the current note. */
export const revisionIdsSchema = z.array(idSchema).min(1);

/** Ordered so that every type follows the types that it references. */
export const recordSchemas = {
  project: z.object({
    ...syncFields,
    name: z.string().min(1),
    description: z.string().nullable(),
    startDate: localDateSchema,
    coverPhotoId: idSchema.nullable(),
    createdAt: timestampSchema,
  }),
  story: z.object({
    ...syncFields,
    projectId: idSchema,
    name: z.string().min(1),
    color: colorSchema,
    createdAt: timestampSchema,
  }),
  obstacle: z.object({
    ...syncFields,
    projectId: idSchema,
    title: z.string().min(1),
    detail: z.string().nullable(),
    state: z.enum(['open', 'resolved']),
    openedAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
  }),
  summary: z.object({
    ...syncFields,
    projectId: idSchema,
    targetType: z.enum(['project', 'story']),
    targetId: idSchema,
    text: z.string(),
    sourceEntryCount: z.int().nonnegative(),
    /** The number of notes that the request held. */
    sentNoteCount: z.int().nonnegative(),
    /** Whether the request limits excluded any note text. */
    isPartial: z.boolean(),
    generatedAt: timestampSchema,
  }),
  entry: z.object({
    ...syncFields,
    ...noteFields,
    ...entryTimeFields,
    projectId: idSchema,
    revisionIds: revisionIdsSchema,
    createdAt: timestampSchema,
  }),
  photo: z.object({
    ...syncFields,
    ...photoMetadataFields,
    entryId: idSchema,
    order: z.int().nonnegative(),
  }),
  entryStory: z.object({ ...syncFields, entryId: idSchema, storyId: idSchema }),
  entryObstacle: z.object({ ...syncFields, entryId: idSchema, obstacleId: idSchema }),
  /** A note that lost a merge. Its id is the revision id of that note. */
  entryConflict: z.object({ ...syncFields, ...noteFields, entryId: idSchema }),
};

export type RecordType = keyof typeof recordSchemas;
export type RecordByType = { [Type in RecordType]: z.infer<(typeof recordSchemas)[Type]> };

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

export type Project = RecordByType['project'];
export type Story = RecordByType['story'];
export type Obstacle = RecordByType['obstacle'];
export type Summary = RecordByType['summary'];
export type Entry = RecordByType['entry'];
export type Photo = RecordByType['photo'];
export type EntryConflict = RecordByType['entryConflict'];

/** Increases on every write, even when the device's clock is behind the previous writer's. */
export function getNextUpdatedAt(previousUpdatedAt: number): number {
  return Math.max(Date.now(), previousUpdatedAt + 1);
}
