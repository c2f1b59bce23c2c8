import { millisecondsInHour } from 'date-fns/constants';
import { isEqual, xor } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { createEntryTime, type EntryTime } from './localDate';
import { EMPTY_NOTE } from './note';
import {
  entryTimeFields,
  idSchema,
  noteFields,
  photoMetadataFields,
  revisionIdsSchema,
  timestampSchema,
} from './records';

const draftContentSchema = z.object({
  note: z.object(noteFields),
  time: z.object(entryTimeFields),
  photos: z.array(z.object({ id: idSchema, ...photoMetadataFields })),
  storyIds: z.array(idSchema),
  obstacleIds: z.array(idSchema),
});

export const draftSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** The saved entry that the draft edits, or null for a new entry. */
  entryId: idSchema.nullable(),
  content: draftContentSchema,
  /** The saved entry as it was when editing began. Save writes only the differences from it. */
  base: z.object({ content: draftContentSchema, revisionIds: revisionIdsSchema }).nullable(),
  updatedAt: timestampSchema,
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftContent = Draft['content'];

export function createEmptyDraft(projectId: string, storyIds: string[] = []): Draft {
  const now = new Date();
  return {
    id: generateUuid(),
    projectId,
    entryId: null,
    content: {
      note: EMPTY_NOTE,
      time: createEntryTime(now),
      photos: [],
      storyIds,
      obstacleIds: [],
    },
    base: null,
    updatedAt: now.getTime(),
  };
}

export function isContentEmpty(content: DraftContent): boolean {
  return content.note.bodyPlain.trim() === '' && content.photos.length === 0;
}

/** Returns whether the draft holds anything that leaving the editor must keep. */
export function hasUnsavedWork({ content, base }: Draft): boolean {
  if (isContentEmpty(content)) return false;
  if (!base) return true;
  return (
    content.note.bodyRich !== base.content.note.bodyRich ||
    !isEqual(content.time, base.content.time) ||
    !isEqual(content.photos, base.content.photos) ||
    xor(content.storyIds, base.content.storyIds).length > 0 ||
    xor(content.obstacleIds, base.content.obstacleIds).length > 0
  );
}

/** Returns the time of the first photo that was taken more than an hour from `entryTime`. */
export function findSuggestedTime(
  photos: DraftContent['photos'],
  entryTime: EntryTime,
): EntryTime | null {
  const takenAt = photos
    .map((photo) => photo.takenAt)
    .find((time) => time !== null && Math.abs(time - entryTime.occurredAt) > millisecondsInHour);
  return takenAt ? createEntryTime(new Date(takenAt)) : null;
}
