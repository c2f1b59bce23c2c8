import { isEqual } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import { type Draft, isContentEmpty } from '@/models/draft';
import { JournalError } from '@/models/errors';
import { MAX_NOTE_LENGTH, MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import type { Entry } from '@/models/records';
import { parseNoteDocument } from '@/models/richText';
import { isActionAllowed, type Tier } from '@/models/tier';
import type { Database, Transaction } from '@/services/database/database';
import { findRecord } from '@/services/database/readRecords';
import {
  applyChanges,
  createSyncFields,
  updateRecord,
  writeRecords,
} from '@/services/database/writeRecords';
import { isWithinLength } from '@/utils/text';

import { deleteDraftRow } from './drafts';
import { updateEntryLinks } from './entryLinks';
import { updateEntryPhotos } from './entryPhotos';
import { preserveLosingNote } from './preserveLosingNote';

/** A new entry takes its draft's id, so a restored copy of that draft saves into the same entry. */
export function getTargetEntryId({ id, entryId }: Draft): string {
  return entryId ?? id;
}

function isNoteChanged({ content, base }: Draft): boolean {
  return content.note.bodyRich !== base?.content.note.bodyRich;
}

/** A merge can leave an entry past a limit, so each limit applies only to what the draft changed. */
function validateDraft(draft: Draft): void {
  const { id, content, base } = draft;
  if (isContentEmpty(content)) {
    throw new JournalError('entryEmpty', `draftId ${id} has no text and no photos`);
  }
  const photoLimit = Math.max(MAX_PHOTOS_PER_ENTRY, base?.content.photos.length ?? 0);
  if (content.photos.length > photoLimit) {
    throw new JournalError('photoLimit', `draftId ${id} has more than ${photoLimit} photos`);
  }

  if (!isNoteChanged(draft)) return;
  if (!isWithinLength(content.note.bodyPlain, MAX_NOTE_LENGTH)) {
    throw new JournalError('noteTooLong', `draftId ${id} exceeds ${MAX_NOTE_LENGTH} graphemes`);
  }
  if (base && !parseNoteDocument(base.content.note.bodyRich)) {
    throw new JournalError('noteUnsupported', `draftId ${id} replaces an unsupported bodyRich`);
  }
}

async function insertEntry(transaction: Transaction, draft: Draft): Promise<Entry> {
  const entry = {
    // A purged entry keeps its id, because other devices still hold its photos under that id.
    ...createSyncFields(getTargetEntryId(draft)),
    ...draft.content.note,
    ...draft.content.time,
    projectId: draft.projectId,
    revisionIds: [...(draft.base?.revisionIds ?? []), generateUuid()],
    createdAt: Date.now(),
  };
  await writeRecords(transaction, 'entry', [entry]);
  return entry;
}

async function updateEntry(
  transaction: Transaction,
  storedEntry: Entry,
  draft: Draft,
): Promise<Entry> {
  const { content, base } = draft;
  const revisionIds = [...(base?.revisionIds ?? []), generateUuid()];
  const entry = applyChanges(storedEntry, {
    deleted: false,
    ...(isNoteChanged(draft) && { ...content.note, revisionIds }),
    ...(!isEqual(content.time, base?.content.time) && content.time),
  });
  if (entry === storedEntry) return entry;

  await writeRecords(transaction, 'entry', [entry]);
  await preserveLosingNote(transaction, entry, storedEntry);
  return entry;
}

/**
 * Writes what the draft changed and removes the draft, in one transaction. Returns the entry's id.
 * An entry or project that was deleted during editing is restored; so is a purged entry.
 */
export function saveEntry(database: Database, tier: Tier, draft: Draft): Promise<string> {
  return database.runTransaction(async (transaction) => {
    validateDraft(draft);
    await updateRecord(transaction, 'project', draft.projectId, { deleted: false });

    const storedEntry = await findRecord(transaction, 'entry', getTargetEntryId(draft));
    const entry = storedEntry
      ? await updateEntry(transaction, storedEntry, draft)
      : await insertEntry(transaction, draft);

    const { photos, storyIds, obstacleIds } = draft.content;
    const base = storedEntry ? draft.base?.content : undefined;
    await updateEntryPhotos(transaction, entry.id, photos, base?.photos);
    await updateEntryLinks(transaction, entry, 'story', storyIds, base?.storyIds);
    // Obstacles are read-only without Pro, and a lapse must not prevent saving the note.
    if (isActionAllowed(tier, { type: 'editObstacles' })) {
      await updateEntryLinks(transaction, entry, 'obstacle', obstacleIds, base?.obstacleIds);
    }

    await deleteDraftRow(transaction, draft.id);
    return entry.id;
  });
}
