import { v4 as generateUuid } from 'uuid';

import { buildNote } from '@/test/support/journalBuilders';

function buildVersion(type, fields) {
  return { type, id: generateUuid(), updatedAt: 1000, deleted: false, ...fields };
}

export function buildProjectVersion(fields = {}) {
  return buildVersion('project', {
    name: 'Desk Lamp',
    description: null,
    startDate: '2026-01-01',
    coverPhotoId: null,
    createdAt: 1000,
    ...fields,
  });
}

export function buildEntryVersion({ text = 'Sanded the base', ...fields } = {}) {
  return buildVersion('entry', {
    ...buildNote(text),
    projectId: generateUuid(),
    occurredAt: Date.UTC(2026, 0, 2),
    utcOffsetMinutes: 0,
    localDate: '2026-01-02',
    revisionIds: [generateUuid()],
    createdAt: 1000,
    ...fields,
  });
}

export function buildPhotoVersion(fields = {}) {
  return buildVersion('photo', {
    entryId: generateUuid(),
    width: 2048,
    height: 1536,
    takenAt: null,
    order: 0,
    ...fields,
  });
}

/** Returns the version that results from changing the note of `entry` to `text`. */
export function reviseEntryVersion(entry, text, updatedAt) {
  return {
    ...entry,
    ...buildNote(text),
    revisionIds: [...entry.revisionIds, generateUuid()],
    updatedAt,
  };
}

export function buildPurgedTombstone({ type, id }, updatedAt) {
  return { type, id, updatedAt, purged: true };
}
