import { delay } from 'es-toolkit';
import { fireEvent, screen } from 'expo-router/testing-library';

import { AUTOSAVE_INTERVAL_MS } from '@/services/editor/draftSession';
import { storeDraft } from '@/services/journal/drafts';
import { findEntry } from '@/services/journal/entryQueries';
import { createTestServices } from '@/test/support/createTestServices';
import { getPageText, renderEditor, typeNote, waitForEditor } from '@/test/support/editorActions';
import { buildPickResult } from '@/test/support/fakes/fakePhotoPicker';
import { buildDraft, insertEntry, insertProject } from '@/test/support/journalBuilders';
import { advanceTime } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getEntryEditorPath, getNewEntryPath, paths } from '@/utils/routes';

import { readDrafts, readEntries } from './storedRows';

const DOWNLOAD_DURATION_MS = 1000;

let services;
let projectId;

const openNewEntry = (parameters) => renderEditor(services, getNewEntryPath(parameters));

async function openEntryWithThreePhotos() {
  const entry = await insertEntry(services.database, { projectId, photoCount: 3 });
  await renderEditor(services, getEntryEditorPath(entry.id));
  return entry;
}

beforeEach(async () => {
  services = createTestServices();
  projectId = (await insertProject(services.database)).id;
});

test('stores the draft before the camera opens', async () => {
  let draftsBehindCamera;
  services.photoPicker.pickPhotos.mockImplementation(async () => {
    draftsBehindCamera = await readDrafts(services);
    return buildPickResult([]);
  });

  await openNewEntry({ source: 'camera' });

  expect(draftsBehindCamera).toHaveLength(1);
});

test.each([paths.projects, getNewEntryPath({ source: 'camera' })])(
  'reopens the draft with the pending photo when Android restarts the app at %s',
  async (path) => {
    await storeDraft(services.database, buildDraft({ projectId, text: 'Glued rib 4' }));
    services.photoPicker.getPendingPhotos.mockResolvedValue(buildPickResult(['rib.jpg']).photos);

    await renderEditor(services, path);
    await waitForEditor();

    expect(getPageText()).toBe('Glued rib 4');
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(services.photoPicker.pickPhotos).not.toHaveBeenCalled();
  },
);

test('allows writing after a denied permission', async () => {
  services.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
  await openNewEntry();

  await pressButton('Take a photo');
  expect(screen.getByText('Allow photo access in Settings')).toBeOnTheScreen();
  typeNote('Glued rib 4');
  await pressButton('Save entry');

  expect(await readEntries(services)).toHaveLength(1);
});

test('reports a selection that the library cannot deliver', async () => {
  services.photoPicker.pickPhotos.mockRejectedValue(new Error('Simulated failure'));
  await openNewEntry();

  await pressButton('Add photos');

  expect(screen.getByText(/Those photos couldn’t be opened/)).toBeOnTheScreen();
});

describe('photos that the library is still downloading', () => {
  async function startSlowPick(fileNames) {
    services.photoPicker.pickPhotos.mockImplementation(async () => {
      await delay(DOWNLOAD_DURATION_MS);
      return buildPickResult(fileNames);
    });
    await openNewEntry();
    typeNote('Glued rib 4');
    await pressButton('Add photos');
  }

  test('are included by Save', async () => {
    await startSlowPick(['rib.jpg']);

    await pressButton('Save entry');
    await advanceTime(DOWNLOAD_DURATION_MS);

    const [entry] = await readEntries(services);
    expect((await findEntry(services.database, entry.id)).photos).toHaveLength(1);
  });

  test('cancel Save when one of them fails', async () => {
    await startSlowPick(['truncated.jpg']);

    await pressButton('Save entry');
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(screen.getByText('1 photo couldn’t be added.')).toBeOnTheScreen();
    expect(await readEntries(services)).toEqual([]);
  });
});

test('reports a truncated photo', async () => {
  services.photoPicker.pickPhotos.mockResolvedValue(buildPickResult(['rib.jpg', 'truncated.jpg']));
  await openNewEntry();

  await pressButton('Add photos');

  expect(screen.getByText('1 photo couldn’t be added.')).toBeOnTheScreen();
});

test('saves a photo-only entry with the photo’s date', async () => {
  const takenAt = new Date(2025, 6, 12, 19, 54).getTime();
  services.photoPicker.pickPhotos.mockResolvedValue(buildPickResult(['rib.jpg'], takenAt));
  await openNewEntry();

  await pressButton('Add photos');
  await pressButton('Use date');
  await pressButton('Save entry');

  expect(await readEntries(services)).toMatchObject([{ occurredAt: takenAt }]);
});

test('returns a removed photo to its position on Undo', async () => {
  const { id, photos } = await openEntryWithThreePhotos();

  await pressButton('Remove photo 2');
  await pressButton('Undo');
  await pressButton('Save entry');

  expect((await findEntry(services.database, id)).photos).toEqual(photos);
});

test('reorders with a screen reader action', async () => {
  const { photos } = await openEntryWithThreePhotos();

  fireEvent(screen.getByRole('button', { name: 'Photo 1 of 3' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveLater' },
  });
  await advanceTime(AUTOSAVE_INTERVAL_MS);

  const [draft] = await readDrafts(services);
  expect(draft.content.photos).toEqual([photos[1], photos[0], photos[2]]);
});
