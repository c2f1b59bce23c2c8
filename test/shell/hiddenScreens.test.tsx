import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '@/test/support/createTestServices';
import { insertProject, insertStory } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { paths } from '@/utils/routes';

let database;
let projectId;

beforeEach(async () => {
  const services = createTestServices();
  database = services.database;
  projectId = (await insertProject(database)).id;
  await renderApp(services, paths.stories);
  await advanceTime();
});

async function actAndSettle(action) {
  await act(async () => action());
  await advanceTime();
}

function selectTab(name) {
  return actAndSettle(() => fireEvent.press(screen.getByRole('tab', { name })));
}

function addStory() {
  return actAndSettle(() => insertStory(database, { projectId, name: 'Wiring' }));
}

function queryStory() {
  return screen.queryByText('Wiring', { includeHiddenElements: true });
}

test('an unselected tab does not read a change', async () => {
  await selectTab('Projects');

  await addStory();

  expect(queryStory()).toBeNull();
});

test('a tab shows a change once it is selected again', async () => {
  await selectTab('Projects');
  await addStory();

  await selectTab('Stories');

  expect(queryStory()).toBeOnTheScreen();
});

test('a screen under two others does not read a change', async () => {
  await actAndSettle(() => router.push(paths.settings));
  await actAndSettle(() => router.push(paths.privacy));

  await addStory();

  expect(queryStory()).toBeNull();
});

test('a screen has read a change before the back gesture can reveal it', async () => {
  await actAndSettle(() => router.push(paths.settings));
  await actAndSettle(() => router.push(paths.privacy));
  await addStory();

  await actAndSettle(router.back);

  expect(queryStory()).toBeOnTheScreen();
});
