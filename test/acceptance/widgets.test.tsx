import { act, fireEvent, screen, testRouter } from 'expo-router/testing-library';

import { listDrafts } from '@/services/journal/drafts';
import { deleteEntry } from '@/services/journal/entries';
import { listEntries } from '@/services/journal/entryQueries';
import { deleteProject } from '@/services/journal/projects';
import { deleteStory } from '@/services/journal/stories';
import { REFRESH_DELAY_MS } from '@/services/widgets/startWidgetRefresh';
import { createTestServices } from '@/test/support/createTestServices';
import { renderEditor, typeNote, waitForEditor } from '@/test/support/editorActions';
import { insertProject } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { createWidgetJournal } from '@/test/widgets/support/createWidgetJournal';
import { isIos, publishAndRender, selectWidgetStory } from '@/test/widgets/support/homeScreen';
import {
  getEntryEditorPath,
  getEntryPath,
  getNewEntryPath,
  getStoryPath,
  paths,
} from '@/utils/routes';

const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

async function getWidgetUrl(services, widgetName) {
  const { urls } = await publishAndRender(services, widgetName);
  return urls[0];
}

/** Delivers `url` to the running app, as the system does on a warm start. */
async function openUrl(url) {
  const [, handleUrl] = addUrlListener.mock.lastCall;
  await act(() => handleUrl({ url }));
  await waitForEditor();
}

async function navigateBack() {
  testRouter.back();
  await waitForEditor();
}

/** "Canoe" is the last-used project, and "Desk Lamp" the most recently active one. */
async function createTwoProjects() {
  const journal = await createWidgetJournal({ isPro: true });
  const lastUsedProject = await insertProject(journal.database, { name: 'Canoe' });
  await journal.services.settingsStore.updateSettings({ lastProjectId: lastUsedProject.id });
  const entry = await journal.addEntry();
  const url = await getWidgetUrl(journal.services, 'QuickEntry');
  return { ...journal, lastUsedProject, entry, url };
}

test('check 11: Quick Entry opens the Entry Editor for the last-used project', async () => {
  const { services, database, lastUsedProject, url } = await createTwoProjects();

  await renderEditor(services, url);
  typeNote('Steamed the ribs');
  await pressButton(/^Save/);

  const entries = await listEntries(database, { projectId: lastUsedProject.id, limit: 1 });
  expect(entries).toMatchObject([{ preview: 'Steamed the ribs' }]);
});

test('check 11: after a cold start, Back leads to Projects', async () => {
  const { services, url } = await createTwoProjects();
  await renderEditor(services, url);

  await navigateBack();

  expect(screen).toHavePathname(paths.projects);
});

test('check 11: after a warm start, Back leads to the screen that was open', async () => {
  const { services, url } = await createTwoProjects();
  await renderApp(services, paths.privacy);

  await openUrl(url);
  expect(screen.getByText('Canoe')).toBeOnTheScreen();
  await navigateBack();

  expect(screen).toHavePathname(paths.privacy);
});

test('Quick Entry uses the most recently active project when the last-used one is gone', async () => {
  const { services, database, lastUsedProject, url } = await createTwoProjects();
  await deleteProject(database, lastUsedProject.id);

  await renderEditor(services, url);

  expect(screen).toHavePathname(getNewEntryPath());
  expect(screen.getByText('Desk Lamp')).toBeOnTheScreen();
});

test('Quick Entry opens project creation when there is no project', async () => {
  const services = createTestServices();

  await renderEditor(services, await getWidgetUrl(services, 'QuickEntry'));

  expect(screen).toHavePathname(paths.newProject);
});

test('Quick Entry opens above an entry that is being edited', async () => {
  const { services, entry, url } = await createTwoProjects();
  await renderEditor(services, getEntryEditorPath(entry.id));

  await openUrl(url);
  await navigateBack();

  expect(screen).toHavePathname(getEntryEditorPath(entry.id));
});

test('Quick Entry opens above a new entry of another project and keeps its text', async () => {
  const { services, database, project, url } = await createTwoProjects();
  await renderEditor(services, getNewEntryPath({ projectId: project.id }));
  typeNote('Half a thought');

  await openUrl(url);
  expect(screen.getByText('Canoe')).toBeOnTheScreen();
  await navigateBack();
  expect(screen).toHavePathname(getNewEntryPath());
  await navigateBack();

  const [draft] = await listDrafts(database, project.id);
  expect(draft.content.note.bodyPlain).toBe('Half a thought');
});

describe.each([
  { widgetName: 'RecentEntries', type: 'entry', getPath: getEntryPath, deleteRecord: deleteEntry },
  { widgetName: 'StoryProgress', type: 'story', getPath: getStoryPath, deleteRecord: deleteStory },
])('$widgetName', ({ widgetName, type, getPath, deleteRecord }) => {
  async function createLinkedRecord() {
    const { services, story, addEntry } = await createWidgetJournal();
    const records = { story, entry: await addEntry() };
    await selectWidgetStory(services, story.id);
    return { services, recordId: records[type].id, url: await getWidgetUrl(services, widgetName) };
  }

  test(`opens its ${type}`, async () => {
    const { services, recordId, url } = await createLinkedRecord();

    await renderApp(services, url);

    expect(screen).toHavePathname(getPath(recordId));
  });

  test(`offers a way home when its ${type} is gone`, async () => {
    const { services, recordId, url } = await createLinkedRecord();
    await deleteRecord(services.database, recordId);
    await renderApp(services, url);

    await pressButton('Back to projects');

    expect(screen).toHavePathname(paths.projects);
  });
});

test('a link to an unknown route offers a way home', async () => {
  await renderApp(createTestServices(), 'benchlight:///no/such/route');

  await pressButton('Back to projects');

  expect(screen).toHavePathname(paths.projects);
});

test('widget help gives the steps for the device’s platform', async () => {
  await renderApp(createTestServices(), paths.settings);

  await pressButton(/^Widgets/);

  expect(screen.getByText(isIos ? /then Add Widget/ : /^Tap Widgets/)).toBeOnTheScreen();
});

if (isIos) {
  test('a story chosen in widget help reaches the widgets', async () => {
    const { services, story } = await createWidgetJournal();
    await renderApp(services, paths.widgets);

    await pressButton(/^Story to show/);
    fireEvent.press(screen.getByRole('radio', { name: /^Wiring/ }));
    await advanceTime(REFRESH_DELAY_MS);

    expect(services.widgetService.snapshots.at(-1).selectedStoryId).toBe(story.id);
  });
}
