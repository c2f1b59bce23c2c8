import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, TextInput } from 'react-native';
import { WebView } from 'react-native-webview';

import { READINESS_TIMEOUT_MS } from '@/components/editor/NoteField';
import { NOTE_READ_TIMEOUT_MS } from '@/hooks/editor/createNoteChannel';
import { MAX_NOTE_LENGTH } from '@/models/limits';
import { AUTOSAVE_INTERVAL_MS } from '@/services/editor/draftSession';
import { createTestServices } from '@/test/support/createTestServices';
import {
  getPageText,
  getWebView,
  renderEditor,
  typeNote,
  waitForEditor,
} from '@/test/support/editorActions';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';
import { webViewOptions } from '@/test/support/mocks/webView';
import { advanceTime } from '@/test/support/renderApp';
import { doubleTapButton, pressButton } from '@/test/support/screenActions';
import { getDraftPath, getEntryEditorPath, getNewEntryPath, paths } from '@/utils/routes';

import { readDrafts, readDraftTexts, readEntries } from './storedRows';

let services;
let projectId;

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

    expect(await readEntries(services)).toMatchObject([{ bodyPlain: 'Glued rib 4' }]);
    expect(screen).toHavePathname(paths.projects);
  });

  test('creates one entry and closes one screen on a double tap', async () => {
    await renderEditor(services, paths.newProject);
    act(() => router.push(getNewEntryPath()));
    await advanceTime();
    await waitForEditor();

    typeNote('Glued rib 4');
    await doubleTapButton('Save entry');

    expect(await readEntries(services)).toHaveLength(1);
    expect(screen).toHavePathname(paths.newProject);
  });

  test('uses the chosen project', async () => {
    const canoe = await insertProject(services.database, { name: 'Canoe' });
    await openNewEntry({ projectId });
    typeNote('Glued rib 4');

    await pressButton(/Change project/);
    fireEvent.press(screen.getByRole('radio', { name: /Canoe/ }));
    await pressButton('Save entry');

    expect(await readEntries(services)).toMatchObject([{ projectId: canoe.id }]);
    expect(services.settingsStore.getSettings().lastProjectId).toBe(canoe.id);
  });

  test('uses the chosen date', async () => {
    await openSavedEntry();

    await pressButton(/Change date and time/);
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2026, 2, 4, 9));
    await pressButton('Save entry');

    expect(await readEntries(services)).toMatchObject([{ localDate: '2026-03-04' }]);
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
    expect(await readDraftTexts(services)).toEqual([text]);
  });

  test('fails when the page does not return a reported change', async () => {
    const entry = await openSavedEntry({ text: 'A' });
    getWebView().isResponsive = false;

    typeNote('A B');
    await pressButton('Save entry');
    await advanceTime(NOTE_READ_TIMEOUT_MS);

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
    const [draft] = await readDrafts(services);
    screen.unmount();
    await renderEditor(services, getDraftPath(draft.id));

    expect(getPageText()).toBe('Glued rib 4');
  });

  test('keeps the last keystroke as a draft', async () => {
    await openNewEntry();

    typeNote('Glued rib 4');
    await pressButton('Close');

    expect(await readDraftTexts(services)).toEqual(['Glued rib 4']);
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

    expect(await readDrafts(services)).toEqual([]);
    expect(await readEntries(services)).toMatchObject([{ bodyPlain: 'A' }]);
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
    expect(await readDraftTexts(services)).toEqual(['A B']);
  });

  test('leaves the entry unchanged when it never becomes ready', async () => {
    webViewOptions.canLoad = false;
    await openSavedEntry();
    const expectedEntries = await readEntries(services);
    await advanceTime(READINESS_TIMEOUT_MS);

    await pressButton('Close');

    expect(await readEntries(services)).toEqual(expectedEntries);
    expect(await readDrafts(services)).toEqual([]);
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

    expect(await readEntries(services)).toMatchObject([note]);
  });

  test('refuses navigation', async () => {
    await openNewEntry();

    expect(getWebView().props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(
      false,
    );
  });
});
