import { entryConflicts } from '@/services/database/schema/records';
import { updateRecord } from '@/services/database/writeRecords';
import { findDraft, openEntryDraft, storeDraft } from '@/services/journal/drafts';
import { deleteEntry } from '@/services/journal/entries';
import { findEntry } from '@/services/journal/entryQueries';
import { deleteProject } from '@/services/journal/projects';
import { saveEntry } from '@/services/journal/saveEntry';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import {
  buildDraft,
  changeDraft,
  editEntry,
  insertEntry,
  insertProject,
  insertStory,
  PRO_TIER,
  readRecord,
  readTable,
} from '@/test/support/journalBuilders';

let database;
let projectId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
});

describe('a new entry', () => {
  test('may have photos and no text', async () => {
    const entry = await insertEntry(database, { projectId, text: '', photoCount: 1 });

    expect(entry.photos).toHaveLength(1);
  });

  test('may have 100,000 graphemes of several code units each', async () => {
    const text = '👩‍🔧'.repeat(100_000);

    const entry = await insertEntry(database, { projectId, text });

    expect(entry.bodyPlain).toHaveLength(text.length);
  });

  test.each([
    ['entryEmpty', { text: ' \n ' }],
    ['photoLimit', { photoCount: 11 }],
    ['noteTooLong', { text: 'a'.repeat(100_001) }],
  ])('is rejected with %s', async (code, content) => {
    await expect(insertEntry(database, { projectId, ...content })).rejects.toMatchObject({ code });
  });

  test('cannot take a story of another project', async () => {
    const otherProject = await insertProject(database, { name: 'Canoe' });
    const story = await insertStory(database, { projectId: otherProject.id });

    const saving = insertEntry(database, { projectId, storyIds: [story.id] });

    await expect(saving).rejects.toThrow('does not belong to projectId');
  });

  test('replaces its draft', async () => {
    const draft = buildDraft({ projectId });
    await storeDraft(database, draft);

    await saveEntry(database, PRO_TIER, draft);

    expect(await findDraft(database, draft.id)).toBeNull();
  });
});

describe('an edit', () => {
  test('writes nothing when the draft is unchanged', async () => {
    const { id } = await insertEntry(database, { projectId, photoCount: 2 });
    const listener = jest.fn();
    database.subscribe(listener);

    await editEntry(database, id, {});

    expect(listener).not.toHaveBeenCalledWith('records');
  });

  test('appends a revision id for a changed note', async () => {
    const { id } = await insertEntry(database, { projectId });
    const { revisionIds } = await readRecord(database, 'entry', id);

    await editEntry(database, id, { text: 'Changed' });

    const entry = await readRecord(database, 'entry', id);
    expect(entry.revisionIds).toEqual([...revisionIds, expect.any(String)]);
  });

  test('reorders and removes photos', async () => {
    const { id, photos } = await insertEntry(database, { projectId, photoCount: 3 });

    const entry = await editEntry(database, id, { photos: [photos[2], photos[0]] });

    expect(entry.photoIds).toEqual([photos[2].id, photos[0].id]);
  });

  test('removes a story tag', async () => {
    const story = await insertStory(database, { projectId });
    const { id } = await insertEntry(database, { projectId, storyIds: [story.id] });

    const entry = await editEntry(database, id, { storyIds: [] });

    expect(entry.stories).toEqual([]);
  });

  test('cannot overwrite a note that has an unknown node type', async () => {
    const { id } = await insertEntry(database, { projectId });
    const bodyRich = JSON.stringify({ type: 'doc', content: [{ type: 'table' }] });
    await database.runTransaction((transaction) =>
      updateRecord(transaction, 'entry', id, { bodyRich }),
    );

    const saving = editEntry(database, id, { text: 'Replacement' });

    await expect(saving).rejects.toMatchObject({ code: 'noteUnsupported' });
  });
});

describe('an entry that changed while its draft was open', () => {
  let entryId;
  let draft;

  beforeEach(async () => {
    entryId = (await insertEntry(database, { projectId, text: 'Bolts' })).id;
    draft = await openEntryDraft(database, entryId);
  });

  test('keeps the other note as a conflict', async () => {
    await editEntry(database, entryId, { text: 'Bolts, use washers' });

    await saveEntry(database, PRO_TIER, changeDraft(draft, { text: 'Bolts, 25 Nm' }));

    expect(await readTable(database, entryConflicts)).toMatchObject([
      { entryId, bodyPlain: 'Bolts, use washers', updatedAt: 0 },
    ]);
  });

  test('keeps the newer note when the draft changed only the date', async () => {
    await editEntry(database, entryId, { text: 'Bolts, use washers' });

    await saveEntry(database, PRO_TIER, changeDraft(draft, { localDate: '2026-05-02' }));

    expect(await findEntry(database, entryId)).toMatchObject({
      bodyPlain: 'Bolts, use washers',
      localDate: '2026-05-02',
    });
  });

  test('keeps the photos of both edits', async () => {
    await editEntry(database, entryId, { photoCount: 6 });

    await saveEntry(database, PRO_TIER, changeDraft(draft, { photoCount: 6 }));

    expect((await findEntry(database, entryId)).photos).toHaveLength(12);
  });

  test('is restored with its project when both were deleted', async () => {
    await deleteEntry(database, entryId);
    await deleteProject(database, projectId);

    await saveEntry(database, PRO_TIER, changeDraft(draft, { text: 'Bolts, 25 Nm' }));

    expect(await findEntry(database, entryId)).toMatchObject({ bodyPlain: 'Bolts, 25 Nm' });
  });
});
