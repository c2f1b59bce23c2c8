import { v4 as generateUuid } from 'uuid';

import { STORY_COLORS } from '@/constants/palettes';
import { createEmptyDraft } from '@/models/draft';
import { createEntryTime } from '@/models/localDate';
import { createNote, createPlainDocument } from '@/models/note';
import { findRecord } from '@/services/database/readRecords';
import { openEntryDraft } from '@/services/journal/drafts';
import { findEntry } from '@/services/journal/entryQueries';
import { createProject } from '@/services/journal/projects';
import { saveEntry } from '@/services/journal/saveEntry';
import { createStory } from '@/services/journal/stories';

export const PRO_TIER = { isPro: true };
export const FREE_TIER = { isPro: false };

export function buildNote(text) {
  return createNote(createPlainDocument(text));
}

export function buildPhotos(photoCount) {
  return Array.from({ length: photoCount }, () => ({
    id: generateUuid(),
    width: 2048,
    height: 1536,
    takenAt: null,
  }));
}

export function buildProjectInput(fields = {}) {
  return {
    name: 'Desk Lamp',
    description: '',
    startDate: '2026-01-01',
    coverPhotoId: null,
    ...fields,
  };
}

/** Returns `draft` with changed content. `text`, `localDate` and `photoCount` are shorthands. */
export function changeDraft(draft, changes) {
  const { text, localDate, clockTime = '12:00', photoCount, ...content } = changes;
  if (text !== undefined) content.note = buildNote(text);
  if (localDate) content.time = createEntryTime(new Date(`${localDate}T${clockTime}`));
  if (photoCount !== undefined) content.photos = buildPhotos(photoCount);
  return { ...draft, content: { ...draft.content, ...content } };
}

export function buildDraft({ projectId, ...changes }) {
  const defaults = changes.note ? {} : { text: 'Sanded the base' };
  return changeDraft(createEmptyDraft(projectId), { ...defaults, ...changes });
}

export function insertProject(database, fields = {}) {
  return createProject(database, PRO_TIER, buildProjectInput(fields));
}

export function insertStory(database, { projectId, ...fields }) {
  return createStory(database, projectId, { name: 'Wiring', color: STORY_COLORS[0], ...fields });
}

/** Saves an entry and returns its EntryDetail. `fields` are those of `buildDraft`. */
export async function insertEntry(database, fields) {
  return findEntry(database, await saveEntry(database, PRO_TIER, buildDraft(fields)));
}

export async function editEntry(database, entryId, changes) {
  const draft = await openEntryDraft(database, entryId);
  return findEntry(database, await saveEntry(database, PRO_TIER, changeDraft(draft, changes)));
}

export function readRecord(database, type, id) {
  return database.runQuery((session) => findRecord(session, type, id));
}

export function readTable(database, table) {
  return database.runQuery((session) => session.select().from(table));
}
