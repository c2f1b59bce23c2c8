import { delay } from 'es-toolkit';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, TextInput } from 'react-native';
import { WebView } from 'react-native-webview';

import { READINESS_TIMEOUT_MS } from '@/components/editor/NoteField';
import { READ_TIMEOUT_MS } from '@/hooks/editor/createNoteChannel';
import { MAX_NOTE_LENGTH } from '@/models/limits';
import { createNote } from '@/models/note';
import { drafts } from '@/services/database/schema/drafts';
import { entries } from '@/services/database/schema/records';
import { AUTOSAVE_INTERVAL_MS } from '@/services/editor/draftSession';
import { storeDraft } from '@/services/journal/drafts';
import { findEntry } from '@/services/journal/entryQueries';
import { createTestServices } from '@/test/support/createTestServices';
import {
  getWebView,
  pressButton,
  renderEditor,
  typeNote,
  waitForEditor,
} from '@/test/support/editorActions';
import { buildPickResult } from '@/test/support/fakes/fakePhotoPicker';
import {
  buildDraft,
  insertEntry,
  insertProject,
  insertStory,
  readTable,
} from '@/test/support/journalBuilders';
import { webViewOptions } from '@/test/support/mocks/webView';
import { advanceTime } from '@/test/support/renderApp';
import { getDraftPath, getEntryEditorPath, getNewEntryPath, paths } from '@/utils/routes';

const DOWNLOAD_DURATION_MS = 1000;

let services;
let projectId;

const readEntries = () => readTable(services.database, entries);
const readDrafts = () => readTable(services.database, drafts);
const readDraftTexts = async () =>
  (await readDrafts()).map(({ content }) => content.note.bodyPlain);
const getPageText = () => createNote(getWebView().document).bodyPlain;
const openNewEntry = (parameters) => renderEditor(services, getNewEntryPath(parameters));

async function openSavedEntry(fields) {
  const entry = await insertEntry(services.database, { projectId, ...fields });
  await renderEditor(services, getEntryEditorPath(entry.id));
  return entry;
}

function simulateFullDisk() {
  jest
    .spyOn(services.database, 'runTransaction')
    .mockRejectedValue(new Error('database or disk is full'));
}

beforeEach(async () => {
  webViewOptions.canLoad = true;
  services = createTestServices();
  projectId = (await insertProject(services.database)).id;
});

describe('opening a new entry', () => {
  test('uses the last-used project', async () => {
    await insertProject(services.database, { name: 'Canoe' });
    await services.settingsStore.updateSettings({ lastProjectId: projectId });
    await openNewEntry();

    expect(screen.getByRole('button', { name: 'Change project, Desk Lamp' })).toBeOnTheScreen();
  });

  test('opens the keyboard through a native input on Android only', async () => {
    const focusInput = TextInput.prototype.focus.mockClear();
    await openNewEntry();

    expect(focusInput).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('leads to project creation in an empty journal', async () => {
    await renderEditor(createTestServices(), getNewEntryPath());

    expect(screen).toHavePathname(paths.newProject);
  });

  test('tags the story in the link', async () => {
    const story = await insertStory(services.database, { projectId });
    await openNewEntry({ projectId, storyId: story.id });

    expect(screen.getByRole('button', { name: 'Change stories, Wiring' })).toBeOnTheScreen();
  });
});

describe('Save', () => {
  test('includes a keystroke that the page has not reported yet', async () => {
    await openNewEntry();

    typeNote('Glued rib 4');
    await pressButton('Save entry');

    expect(await readEntries()).toMatchObject([{ bodyPlain: 'Glued rib 4' }]);
    expect(screen).toHavePathname(paths.projects);
  });

  test('creates one entry and closes one screen on a double tap', async () => {
    await renderEditor(services, paths.newProject);
    act(() => router.push(getNewEntryPath()));
    await advanceTime();
    await waitForEditor();

    typeNote('Glued rib 4');
    fireEvent.press(screen.getByRole('button', { name: 'Save entry' }));
    await pressButton('Save entry');

    expect(await readEntries()).toHaveLength(1);
    expect(screen).toHavePathname(paths.newProject);
  });

  test('uses the chosen project', async () => {
    const canoe = await insertProject(services.database, { name: 'Canoe' });
    await openNewEntry({ projectId });
    typeNote('Glued rib 4');

    await pressButton(/Change project/);
    fireEvent.press(screen.getByRole('radio', { name: /Canoe/ }));
    await pressButton('Save entry');

    expect(await readEntries()).toMatchObject([{ projectId: canoe.id }]);
    expect(services.settingsStore.getSettings().lastProjectId).toBe(canoe.id);
  });

  test('uses the chosen date', async () => {
    await openSavedEntry();

    await pressButton(/Change date and time/);
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2026, 2, 4, 9));
    await pressButton('Save entry');

    expect(await readEntries()).toMatchObject([{ localDate: '2026-03-04' }]);
  });

  test('reports a full disk and keeps the text in the editor', async () => {
    await openNewEntry();
    simulateFullDisk();

    typeNote('Glued rib 4');
    await pressButton('Save entry');

    expect(screen.getAllByText(/out of space/)[0]).toBeOnTheScreen();
    expect(getPageText()).toBe('Glued rib 4');
  });

  test('refuses a note past the limit and keeps it whole as a draft', async () => {
    const text = 'a'.repeat(MAX_NOTE_LENGTH + 1);
    await openNewEntry();

    typeNote(text);
    await pressButton('Save entry');

    expect(screen.getAllByText(/up to 100,000 characters/)[0]).toBeOnTheScreen();
    expect(await readDraftTexts()).toEqual([text]);
  });

  test('fails when the page does not return a reported change', async () => {
    const entry = await openSavedEntry({ text: 'A' });
    getWebView().isResponsive = false;

    typeNote('A B');
    await pressButton('Save entry');
    await advanceTime(READ_TIMEOUT_MS);

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expect(screen).toHavePathname(getEntryEditorPath(entry.id));
  });
});

describe('leaving', () => {
  test('returns the whole draft after backgrounding at 200 ms and termination', async () => {
    await openNewEntry();
    typeNote('Glued rib 4');
    await advanceTime(200);

    await act(async () => services.deviceStatus.setState({ isForeground: false }));
    const [draft] = await readDrafts();
    screen.unmount();
    await renderEditor(services, getDraftPath(draft.id));

    expect(getPageText()).toBe('Glued rib 4');
  });

  test('keeps the last keystroke as a draft', async () => {
    await openNewEntry();

    typeNote('Glued rib 4');
    await pressButton('Close');

    expect(await readDraftTexts()).toEqual(['Glued rib 4']);
    expect(screen).toHavePathname(paths.projects);
  });

  test('needs a confirmation when the draft cannot be stored', async () => {
    await openNewEntry();
    simulateFullDisk();
    typeNote('Glued rib 4');

    await pressButton('Close');
    expect(screen).toHavePathname(getNewEntryPath());
    fireEvent.press(screen.getByText('Leave without them'));
    await advanceTime();

    expect(screen).toHavePathname(paths.projects);
  });

  test('with Discard draft leaves no draft', async () => {
    await openSavedEntry({ text: 'A' });
    typeNote('A B');
    await advanceTime();

    await pressButton('Discard draft');
    fireEvent.press(screen.getByText('Discard draft'));
    await advanceTime(2 * AUTOSAVE_INTERVAL_MS);

    expect(await readDrafts()).toEqual([]);
    expect(await readEntries()).toMatchObject([{ bodyPlain: 'A' }]);
  });
});

describe('the WebView', () => {
  test.each([
    ['reloads', (webView) => webView.reload()],
    ['is terminated by iOS', (webView) => webView.props.onContentProcessDidTerminate()],
    ['is terminated by Android', (webView) => webView.props.onRenderProcessGone()],
  ])('holds the latest text after it %s', async (_description, interruptPage) => {
    await openSavedEntry({ text: 'A' });
    typeNote('A B');
    await advanceTime();

    act(() => interruptPage(getWebView()));
    await advanceTime(AUTOSAVE_INTERVAL_MS);

    expect(getPageText()).toBe('A B');
    expect(await readDraftTexts()).toEqual(['A B']);
  });

  test('leaves the entry unchanged when it never becomes ready', async () => {
    webViewOptions.canLoad = false;
    await openSavedEntry();
    const expectedEntries = await readEntries();
    await advanceTime(READINESS_TIMEOUT_MS);

    await pressButton('Close');

    expect(await readEntries()).toEqual(expectedEntries);
    expect(await readDrafts()).toEqual([]);
  });

  test('loads on Retry after the readiness timeout', async () => {
    webViewOptions.canLoad = false;
    await openSavedEntry({ text: 'A' });
    await advanceTime(READINESS_TIMEOUT_MS);
    webViewOptions.canLoad = true;

    await pressButton('Retry');

    expect(getPageText()).toBe('A');
  });

  test('does not load a note with an unknown node type', async () => {
    const note = { bodyRich: '{"type":"doc","content":[{"type":"table"}]}', bodyPlain: 'Cut list' };
    await openSavedEntry({ note });
    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();

    await pressButton('Save entry');

    expect(await readEntries()).toMatchObject([note]);
  });

  test('refuses navigation', async () => {
    await openNewEntry();

    expect(getWebView().props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(
      false,
    );
  });
});

describe('photos', () => {
  test('stores the draft before the camera opens', async () => {
    let draftsBehindCamera;
    services.photoPicker.pickPhotos.mockImplementation(async () => {
      draftsBehindCamera = await readDrafts();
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

    expect(await readEntries()).toHaveLength(1);
  });

  test('reports a selection that the library cannot deliver', async () => {
    services.photoPicker.pickPhotos.mockRejectedValue(new Error('Simulated failure'));
    await openNewEntry();

    await pressButton('Add photos');

    expect(screen.getByText(/Those photos couldn’t be opened/)).toBeOnTheScreen();
  });

  describe('that the library is still downloading', () => {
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

      const [entry] = await readEntries();
      expect((await findEntry(services.database, entry.id)).photos).toHaveLength(1);
    });

    test('cancel Save when one of them fails', async () => {
      await startSlowPick(['truncated.jpg']);

      await pressButton('Save entry');
      await advanceTime(DOWNLOAD_DURATION_MS);

      expect(screen.getByText('1 photo couldn’t be added.')).toBeOnTheScreen();
      expect(await readEntries()).toEqual([]);
    });
  });

  test('reports a truncated photo', async () => {
    services.photoPicker.pickPhotos.mockResolvedValue(
      buildPickResult(['rib.jpg', 'truncated.jpg']),
    );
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

    expect(await readEntries()).toMatchObject([{ occurredAt: takenAt }]);
  });

  test('returns a removed photo to its position on Undo', async () => {
    const { id, photos } = await openSavedEntry({ photoCount: 3 });

    await pressButton('Remove photo 2');
    await pressButton('Undo');
    await pressButton('Save entry');

    expect((await findEntry(services.database, id)).photos).toEqual(photos);
  });

  test('reorders with a screen reader action', async () => {
    const { photos } = await openSavedEntry({ photoCount: 3 });

    fireEvent(screen.getByRole('button', { name: 'Photo 1 of 3' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveLater' },
    });
    await advanceTime(AUTOSAVE_INTERVAL_MS);

    const [draft] = await readDrafts();
    expect(draft.content.photos).toEqual([photos[1], photos[0], photos[2]]);
  });
});
