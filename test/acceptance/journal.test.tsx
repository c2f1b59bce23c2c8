import { fireEvent, screen, within } from 'expo-router/testing-library';

import { listProjects } from '@/services/journal/projectQueries';
import { swipeDeck } from '@/test/cards/swipeDeck';
import { createProTestServices, createTestServices } from '@/test/support/createTestServices';
import { renderEditor } from '@/test/support/editorActions';
import { buildPickResult } from '@/test/support/fakes/fakePhotoPicker';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getEntryEditorPath, getProjectPath, paths } from '@/utils/routes';

test('check 1: a fresh install shows the empty state, then one card with 0 entries', async () => {
  await renderApp(createTestServices());
  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Desk Lamp');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();

  expect(await screen.findAllByRole('button', { name: /^Desk Lamp, 0 entries/ })).toHaveLength(1);
});

test('creates one project when Save is tapped twice', async () => {
  const services = await createProTestServices();
  await renderApp(services, paths.newProject);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Desk Lamp');

  fireEvent.press(screen.getByLabelText('Save'));
  fireEvent.press(screen.getByLabelText('Save'));
  await advanceTime();

  expect(await listProjects(services.database)).toHaveLength(1);
});

test('opens Upgrade on Save when a link takes a free user to a second project', async () => {
  const services = createTestServices();
  await insertProject(services.database);
  await renderApp(services, paths.newProject);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Canoe');

  fireEvent.press(screen.getByLabelText('Save'));
  await advanceTime();

  expect(screen).toHavePathname('/upgrade');
});

async function openEntryWithPhotos(photoCount) {
  const services = createTestServices();
  const project = await insertProject(services.database);
  const entry = await insertEntry(services.database, { projectId: project.id, photoCount });
  await renderEditor(services, getEntryEditorPath(entry.id));
  return services;
}

test('check 3: with 10 photos, the picker is disabled and the limit message shows', async () => {
  const { photoPicker } = await openEntryWithPhotos(10);

  await pressButton('Choose from library');

  expect(photoPicker.pickPhotos).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  expect(screen.getByText('Up to 10 photos per entry')).toBeOnTheScreen();
});

test('check 3: an 11th selection is rejected with the limit message', async () => {
  const { photoPicker } = await openEntryWithPhotos(9);
  photoPicker.pickPhotos.mockResolvedValue(buildPickResult(['tenth.jpg', 'eleventh.jpg']));

  await pressButton('Choose from library');

  expect(screen.getByText('10 / 10')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Up to 10 photos per entry' })).toBeOnTheScreen();
});

test('check 3: removing a photo enables the picker', async () => {
  await openEntryWithPhotos(10);

  await pressButton('Remove photo 4');

  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

async function renderProjectWithThreeEntries(tab) {
  const services = createTestServices();
  const projectId = (await insertProject(services.database)).id;
  for (const fields of [
    { text: 'Cut the base', localDate: '2026-03-01', clockTime: '15:00' },
    { text: 'Wired the socket', localDate: '2026-03-03' },
    { text: 'Drew the arm', localDate: '2026-03-01', clockTime: '09:00' },
  ]) {
    await insertEntry(services.database, { projectId, ...fields });
  }
  await renderApp(services, getProjectPath(projectId, tab));
}

test('check 4: entries on Mar 1 (twice) and Mar 3 are 3 entries and 2 active days', async () => {
  await renderProjectWithThreeEntries('timeline');

  expect(await screen.findByLabelText('3 entries')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 active days')).toBeOnTheScreen();
});

test('check 6: two left swipes lead from the newest card to the third, the oldest', async () => {
  await renderProjectWithThreeEntries('cards');
  expect(await screen.findByRole('button', { name: /^Wired the socket/ })).toBeOnTheScreen();

  await swipeDeck('left');
  expect(screen.getByRole('button', { name: /^Cut the base/ })).toBeOnTheScreen();

  await swipeDeck('left');
  expect(screen.getByRole('button', { name: /^Drew the arm/ })).toBeOnTheScreen();
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('check 5: a story tagged on May 2 and May 10 shows 9 days and 2 entries', async () => {
  const services = createTestServices();
  const { database } = services;
  const { id: projectId } = await insertProject(database);
  const story = await insertStory(database, { projectId, name: 'Wiring' });
  await insertEntry(database, { projectId, storyIds: [story.id], localDate: '2026-05-02' });
  await insertEntry(database, { projectId, storyIds: [story.id], localDate: '2026-05-10' });
  await renderApp(services);

  fireEvent.press(await screen.findByRole('tab', { name: 'Stories' }));

  const row = within(await screen.findByRole('button', { name: /^Wiring, Desk Lamp/ }));
  expect(row.getByLabelText('9 days')).toBeOnTheScreen();
  expect(row.getByText(/ 2 entries$/)).toBeOnTheScreen();
});
