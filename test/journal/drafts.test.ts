import { listDrafts, openEntryDraft, storeDraft } from '@/services/journal/drafts';
import { findProject } from '@/services/journal/projectQueries';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import {
  buildDraft,
  changeDraft,
  insertEntry,
  insertProject,
} from '@/test/support/journalBuilders';

let database;
let projectId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
});

test('excludes drafts from the project statistics', async () => {
  await storeDraft(database, buildDraft({ projectId, photoCount: 2 }));

  expect(await findProject(database, projectId)).toMatchObject({
    entryCount: 0,
    photoCount: 0,
    activeDayCount: 0,
  });
});

test('does not list an empty draft', async () => {
  await storeDraft(database, buildDraft({ projectId, text: '' }));

  expect(await listDrafts(database, projectId)).toEqual([]);
});

test('stores a note that exceeds the length limit in full', async () => {
  await storeDraft(database, buildDraft({ projectId, text: 'a'.repeat(100_001) }));

  const [draft] = await listDrafts(database, projectId);

  expect(draft.content.note.bodyPlain).toHaveLength(100_001);
});

test('resumes the stored draft of a saved entry', async () => {
  const entry = await insertEntry(database, { projectId });
  await storeDraft(
    database,
    changeDraft(await openEntryDraft(database, entry.id), { text: 'Unsaved' }),
  );

  const draft = await openEntryDraft(database, entry.id);

  expect(draft.content.note.bodyPlain).toBe('Unsaved');
});
