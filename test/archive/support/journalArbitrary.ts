import fc from 'fast-check';
import { v4 as generateUuid } from 'uuid';

import { STORY_COLORS } from '@/constants/palettes';
import { RECORD_TYPES } from '@/models/records';
import { insertRows } from '@/services/database/bulkStatements';
import { drafts } from '@/services/database/schema/drafts';
import { purgedTombstones } from '@/services/database/schema/recordState';
import { writeRecords } from '@/services/database/writeRecords';
import { buildDraft, buildNote } from '@/test/support/journalBuilders';

import { storePhotoFile } from './archiveDevices';

const text = fc.oneof(fc.string({ minLength: 1 }), fc.string({ unit: 'grapheme', minLength: 1 }));
const timestamp = fc.integer({ min: -2e12, max: 4e12 });
const localDate = timestamp.map((time) => new Date(time).toISOString().slice(0, 10));
const note = fc.oneof(text.map(buildNote), fc.record({ bodyRich: text, bodyPlain: text }));
const bytes = fc.uint8Array({ minLength: 1, maxLength: 300 });
const id = fc.uuid({ version: 4 });

/** Up to three records, live or deleted, each with its `children`. */
function generateRecords(fields, children = {}) {
  const record = fc.record({ ...fields, updatedAt: timestamp, deleted: fc.boolean() });
  return fc.array(fc.record({ record, ...children }), { maxLength: 3 });
}

const entries = generateRecords(
  {
    occurredAt: timestamp,
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    localDate,
    createdAt: timestamp,
    revisionIds: fc.array(id, { minLength: 1, maxLength: 3 }),
  },
  {
    note,
    photos: generateRecords(
      {
        width: fc.integer({ min: 1, max: 2048 }),
        height: fc.integer({ min: 1, max: 2048 }),
        takenAt: fc.option(timestamp),
        order: fc.nat(12),
      },
      { bytes: fc.option(bytes) },
    ),
    storyLinks: generateRecords({}),
    obstacleLinks: generateRecords({}),
    conflicts: generateRecords({}, { note }),
  },
);

const projects = generateRecords(
  {
    name: text,
    description: fc.option(text),
    startDate: localDate,
    coverPhotoId: fc.option(id),
    createdAt: timestamp,
  },
  {
    entries,
    stories: generateRecords({
      name: text,
      color: fc.constantFrom(...STORY_COLORS),
      createdAt: timestamp,
    }),
    obstacles: generateRecords({
      title: text,
      detail: fc.option(text),
      state: fc.constantFrom('open', 'resolved'),
      openedAt: timestamp,
      resolvedAt: fc.option(timestamp),
    }),
    summaries: generateRecords({
      targetType: fc.constantFrom('project', 'story'),
      targetId: id,
      text,
      sourceEntryCount: fc.nat(),
      sentNoteCount: fc.nat(),
      isPartial: fc.boolean(),
      generatedAt: timestamp,
    }),
    drafts: fc.array(fc.record({ note, bytes, isEdit: fc.boolean() }), { maxLength: 2 }),
  },
);

export const journalArbitrary = fc.record({
  projects,
  tombstones: fc.array(fc.record({ type: fc.constantFrom(...RECORD_TYPES), updatedAt: timestamp })),
});

async function insertRecords({ database }, type, items, getReferences) {
  const records = items.map((item, index) => ({
    id: generateUuid(),
    ...item.record,
    ...item.note,
    ...getReferences(index),
  }));
  await database.runTransaction((transaction) => writeRecords(transaction, type, records));
  return records.map((record) => record.id);
}

async function insertEntryChildren(device, entry, { entryId, storyIds, obstacleIds }) {
  const storyLinks = entry.storyLinks.slice(0, storyIds.length);
  const obstacleLinks = entry.obstacleLinks.slice(0, obstacleIds.length);
  await insertRecords(device, 'entryStory', storyLinks, (index) => ({
    entryId,
    storyId: storyIds[index],
  }));
  await insertRecords(device, 'entryObstacle', obstacleLinks, (index) => ({
    entryId,
    obstacleId: obstacleIds[index],
  }));
  await insertRecords(device, 'entryConflict', entry.conflicts, () => ({ entryId }));

  const photoIds = await insertRecords(device, 'photo', entry.photos, () => ({ entryId }));
  for (const [index, photo] of entry.photos.entries()) {
    const hasFile = photo.bytes && !photo.record.deleted;
    if (hasFile) await storePhotoFile(device, photoIds[index], photo.bytes);
  }
}

async function insertDraft(device, generatedDraft, { projectId, entryId, ...links }) {
  const draft = buildDraft({ projectId, ...links, note: generatedDraft.note, photoCount: 1 });
  if (generatedDraft.isEdit && entryId) {
    draft.entryId = entryId;
    draft.base = { content: { ...draft.content, photos: [] }, revisionIds: [generateUuid()] };
  }
  await storePhotoFile(device, draft.content.photos[0].id, generatedDraft.bytes);
  await device.database.runTransaction((transaction) =>
    insertRows(transaction, drafts, [draft], 'update'),
  );
}

/** Stores a value of `journalArbitrary` without using the merge. */
export async function insertJournal(device, journal) {
  for (const project of journal.projects) {
    const [projectId] = await insertRecords(device, 'project', [project], () => ({}));
    const insertChildren = (type, items) =>
      insertRecords(device, type, items, () => ({ projectId }));
    const storyIds = await insertChildren('story', project.stories);
    const obstacleIds = await insertChildren('obstacle', project.obstacles);
    const entryIds = await insertChildren('entry', project.entries);
    await insertChildren('summary', project.summaries);

    for (const [index, entry] of project.entries.entries()) {
      await insertEntryChildren(device, entry, { entryId: entryIds[index], storyIds, obstacleIds });
    }
    for (const draft of project.drafts) {
      await insertDraft(device, draft, { projectId, entryId: entryIds[0], storyIds, obstacleIds });
    }
  }
  const tombstones = journal.tombstones.map((tombstone) => ({ ...tombstone, id: generateUuid() }));
  await device.database.runTransaction((transaction) =>
    insertRows(transaction, purgedTombstones, tombstones, 'update'),
  );
}
