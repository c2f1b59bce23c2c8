import { range } from 'es-toolkit';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SheetList } from '@/components/ui/sheet/SheetList';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/search/useSearchText';
import { listObstacles } from '@/services/journal/obstacleQueries';
import { deleteObstacle, setObstacleResolution } from '@/services/journal/obstacles';
import { createProTestServices, createTestServices } from '@/test/support/createTestServices';
import { renderEditor } from '@/test/support/editorActions';
import { insertEntry, insertProject, PRO_TIER } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton, typeText } from '@/test/support/screenActions';
import { getEntryEditorPath, getEntryPath, getProjectPath, getUpgradePath } from '@/utils/routes';

import { insertObstacle } from './obstacleBuilders';

const TITLE_LABEL = 'What’s in the way?';

let services;
let projectId;

const addObstacle = (fields = {}) => insertObstacle(services.database, { projectId, ...fields });
const addEntry = (fields = {}) => insertEntry(services.database, { projectId, ...fields });
const readObstacles = () => listObstacles(services.database, { projectId });

async function renderProject(tab = 'obstacles') {
  await renderApp(services, getProjectPath(projectId, tab));
  await advanceTime();
}

async function pressLockedTab() {
  fireEvent.press(screen.getByRole('tab', { name: 'Obstacles, needs Pro' }));
  await advanceTime();
  await advanceTime();
}

async function renderObstacleEditor() {
  await renderProject();
  await pressButton(/^Arm sags/);
  await pressButton('Edit obstacle');
}

describe('with Pro', () => {
  beforeEach(async () => {
    services = await createProTestServices();
    projectId = (await insertProject(services.database)).id;
  });

  test('a double tap adds one obstacle', async () => {
    await renderProject();
    await pressButton('Add obstacle');
    await typeText(TITLE_LABEL, 'Base slides');

    const submitButton = screen.getAllByRole('button', { name: 'Add obstacle' }).at(-1);
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
    await advanceTime();

    expect(await readObstacles()).toMatchObject([{ title: 'Base slides', state: 'open' }]);
  });

  test('closing with typed text asks for confirmation', async () => {
    await renderProject();
    await pressButton('Add obstacle');
    await typeText('Details', 'Tried a washer');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the editor keeps its text when a sync deletes the obstacle', async () => {
    const { id } = await addObstacle();
    await renderObstacleEditor();
    await typeText('Details', 'Tried a washer');

    await act(() => deleteObstacle(services.database, PRO_TIER, id));
    await advanceTime();
    await pressButton('Save');

    expect(await readObstacles()).toMatchObject([{ id, detail: 'Tried a washer' }]);
  });

  test('Resolve shows how long the obstacle was open', async () => {
    await addObstacle();
    await renderProject();

    await pressButton('Resolve Arm sags');

    expect(screen.getByText(/^Resolved .+ · the same day$/)).toBeOnTheScreen();
  });

  test('Undo after Reopen restores the resolution time', async () => {
    const { id, openedAt } = await addObstacle();
    await setObstacleResolution(services.database, PRO_TIER, id, openedAt);
    await renderProject();

    await pressButton('Reopen Arm sags');
    expect(await readObstacles()).toMatchObject([{ state: 'open', resolvedAt: null }]);
    await pressButton('Undo');

    expect(await readObstacles()).toMatchObject([{ state: 'resolved', resolvedAt: openedAt }]);
  });

  test('Undo restores a deleted obstacle', async () => {
    await addObstacle();
    await renderObstacleEditor();

    await pressButton('Delete obstacle');
    await pressButton('Delete');
    expect(screen.getByText('Nothing in the way')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(screen.getByText('Arm sags')).toBeOnTheScreen();
  });

  test('an older entry is linked through search', async () => {
    const { id } = await addEntry({ text: 'Drew the elbow', localDate: '2026-01-02' });
    for (const localDate of ['2026-02-01', '2026-02-02', '2026-02-03'])
      await addEntry({ localDate });
    await addObstacle();
    await renderObstacleEditor();

    await pressButton('Choose from all entries');
    await typeText('Search', 'elbow');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Drew the elbow/ }));
    await pressButton('Done');
    await pressButton('Save');

    expect(await readObstacles()).toMatchObject([{ linkedEntries: [{ id }] }]);
  });

  test('the entry picker loads one page at a time', async () => {
    for (let index = 0; index < 60; index += 1) await addEntry();
    await addObstacle();
    await renderObstacleEditor();
    await pressButton('Choose from all entries');
    expect(screen.UNSAFE_getByType(SheetList).props.data).toHaveLength(50);

    fireEvent(screen.UNSAFE_getByType(SheetList), 'endReached');
    await advanceTime();

    expect(screen.UNSAFE_getByType(SheetList).props.data).toHaveLength(60);
  });

  test('the Entry Editor’s picker mounts only some of 100 obstacles', async () => {
    for (const index of range(100)) await addObstacle({ title: `Obstacle ${index}` });
    await renderEditor(services, getEntryEditorPath((await addEntry()).id));

    await pressButton('Link an obstacle');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });

  test('an obstacle created in the Entry Editor is linked on Save', async () => {
    const { id } = await addEntry();
    await renderEditor(services, getEntryEditorPath(id));

    await pressButton('Link an obstacle');
    await pressButton('New obstacle');
    await typeText(TITLE_LABEL, 'Base slides');
    await pressButton('Add obstacle');
    await pressButton('Done');
    await pressButton('Save entry');

    expect(await readObstacles()).toMatchObject([
      { title: 'Base slides', linkedEntries: [{ id }] },
    ]);
  });
});

describe('without Pro', () => {
  beforeEach(async () => {
    services = createTestServices();
    projectId = (await insertProject(services.database)).id;
  });

  test('the locked tab is selected after a purchase', async () => {
    await renderProject('timeline');

    await pressLockedTab();
    expect(screen).toHavePathname(getUpgradePath());
    await pressButton(/^Buy Pro/);
    await pressButton('Continue');

    // Hidden elements are included so that a second Project Detail in the stack fails the query.
    expect(
      screen.getByRole('tab', { name: 'Obstacles', includeHiddenElements: true }),
    ).toBeSelected();
  });

  test('existing obstacles are listed without actions', async () => {
    await addObstacle();
    await renderProject('timeline');

    await pressLockedTab();

    expect(screen.getByText('Arm sags')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Resolve|Add obstacle)/ })).toBeNull();
  });

  test('Entry View opens a linked obstacle read-only', async () => {
    const { id } = await addEntry();
    await addObstacle({ detail: 'Tried a washer', entryIds: [id] });
    await renderApp(services, getEntryPath(id));
    await advanceTime();

    await pressButton('Arm sags, Open obstacle');

    expect(screen.getByText('Tried a washer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Resolve|Edit obstacle)/ })).toBeNull();
  });

  test('the Entry Editor opens Upgrade instead of the picker', async () => {
    await renderEditor(services, getEntryEditorPath((await addEntry()).id));

    await pressButton('Link an obstacle, needs Pro');

    expect(screen).toHavePathname(getUpgradePath());
  });
});
