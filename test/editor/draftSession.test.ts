import { range } from 'es-toolkit';

import { createEmptyDraft } from '@/models/draft';
import { AUTOSAVE_INTERVAL_MS, createDraftSession } from '@/services/editor/draftSession';
import { recoverDrafts } from '@/services/editor/recoverDrafts';
import { openEntryDraft } from '@/services/journal/drafts';
import { createTestServices } from '@/test/support/createTestServices';
import { buildPickResult } from '@/test/support/fakes/fakePhotoPicker';
import { buildNote, FREE_TIER, insertProject, insertStory } from '@/test/support/journalBuilders';

import { readDrafts, readDraftTexts, readEntries } from './storedRows';

let services;
let project;
let session;

const getContent = () => session.store.getState().draft.content;
const typeNote = (text) => session.updateContent({ note: buildNote(text) });
const addPhotos = (fileNames) => session.addPhotos(buildPickResult(fileNames).photos);
const buildFileNames = (fileCount) => range(fileCount).map((index) => `${index}.jpg`);

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  project = await insertProject(services.database);
  session = createDraftSession(services, createEmptyDraft(project.id));
});

afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  test('stores the draft after 2 seconds of continuous typing', async () => {
    for (const text of ['G', 'Gl', 'Glu', 'Glue']) {
      typeNote(text);
      await jest.advanceTimersByTimeAsync(500);
    }

    expect(await readDraftTexts(services)).toEqual(['Glue']);
  });

  test.each(['saveEntry', 'discardDraft'])(
    'does not recreate the draft after %s',
    async (method) => {
      typeNote('Glued');
      await session[method](FREE_TIER);

      typeNote('Glued rib');
      await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);

      expect(await readDrafts(services)).toEqual([]);
    },
  );

  test('writes nothing for an unchanged draft', async () => {
    await session.flushChanges();

    expect(await readDrafts(services)).toEqual([]);
  });

  test('continues after a rejected Save', async () => {
    await expect(session.saveEntry(FREE_TIER)).rejects.toMatchObject({ code: 'entryEmpty' });

    typeNote('Glued');
    await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);

    expect(await readDraftTexts(services)).toEqual(['Glued']);
  });
});

test('creates one entry for two concurrent saves', async () => {
  typeNote('Glued');

  await Promise.all([session.saveEntry(FREE_TIER), session.saveEntry(FREE_TIER)]);

  expect(await readEntries(services)).toHaveLength(1);
});

test('discards an emptied draft on closing', async () => {
  typeNote('Glued');
  await session.flushChanges();
  typeNote(' ');

  await session.closeDraft();

  expect(await readDrafts(services)).toEqual([]);
});

test('clears the stories when the project changes', async () => {
  const story = await insertStory(services.database, { projectId: project.id });
  session.updateContent({ storyIds: [story.id] });

  session.changeProject((await insertProject(services.database)).id);

  expect(getContent().storyIds).toEqual([]);
});

describe('photos', () => {
  test('attaches 9 of 10 and reports the truncated one', async () => {
    const { errors } = await addPhotos(['truncated.jpg', ...buildFileNames(9)]);

    expect(getContent().photos).toHaveLength(9);
    expect(errors).toHaveLength(1);
  });

  test('decodes one at a time', async () => {
    const importPhoto = jest.spyOn(services.photoStorage, 'importPhoto');
    importPhoto.mockReturnValue(new Promise(() => {}));

    void addPhotos(buildFileNames(10));
    await jest.advanceTimersByTimeAsync(0);

    expect(importPhoto).toHaveBeenCalledTimes(1);
  });

  test('are all saved when Save is pressed during the import', async () => {
    void addPhotos(buildFileNames(3));

    await session.saveEntry(FREE_TIER);

    const [entry] = await readEntries(services);
    expect((await openEntryDraft(services.database, entry.id)).content.photos).toHaveLength(3);
  });
});

describe('recovery at launch', () => {
  test('deletes an empty draft', async () => {
    await session.storeDraft();

    await recoverDrafts(services);

    expect(await readDrafts(services)).toEqual([]);
  });

  test('gives a pending photo to the latest draft, even an empty one', async () => {
    typeNote('An older draft');
    await jest.advanceTimersByTimeAsync(2 * AUTOSAVE_INTERVAL_MS);
    const latestDraft = createEmptyDraft(project.id);
    await createDraftSession(services, latestDraft).storeDraft();
    services.photoPicker.getPendingPhotos.mockResolvedValue(buildPickResult(['rib.jpg']).photos);

    expect(await recoverDrafts(services)).toMatchObject({ draftId: latestDraft.id });
  });
});
