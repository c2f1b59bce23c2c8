import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { findProject } from '@/services/journal/projectQueries';
import { deleteProject, updateProject } from '@/services/journal/projects';
import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton, typeText } from '@/test/support/screenActions';
import { getProjectEditorPath } from '@/utils/routes';

let database;
let projectId;
let entry;

beforeEach(async () => {
  const services = createTestServices();
  database = services.database;
  projectId = (await insertProject(database)).id;
  entry = await insertEntry(database, { projectId, photoCount: 2 });
  await renderApp(services, getProjectEditorPath(projectId));
  await screen.findByLabelText('Name');
});

test.each([
  ['Give your project a name.', 'Name', ' '],
  ['Keep the name to 60 characters.', 'Name', 'a'.repeat(61)],
  ['Keep the description to 500 characters.', 'Description', 'a'.repeat(501)],
])('shows "%s" and keeps the text', async (expectedMessage, label, text) => {
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

test('closes after Save without asking', async () => {
  await typeText('Name', 'Arm Lamp');

  await pressButton('Save');

  expect(screen).toHavePathname('/');
});

test('keeps a field that another device changed during editing', async () => {
  await typeText('Name', 'Arm Lamp');
  await act(() => updateProject(database, projectId, { description: 'From the tablet' }));
  await advanceTime();

  await pressButton('Save');

  expect(await findProject(database, projectId)).toMatchObject({
    name: 'Arm Lamp',
    description: 'From the tablet',
  });
});

test('keeps the text when another device deletes the project', async () => {
  await typeText('Name', 'Arm Lamp');

  await act(() => deleteProject(database, projectId));
  await advanceTime();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Arm Lamp');
});

test('reports a failed save and keeps the text', async () => {
  jest
    .spyOn(database, 'runTransaction')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await typeText('Name', 'Arm Lamp');

  await pressButton('Save');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Arm Lamp');
});

test('saves the chosen start date', async () => {
  await pressButton(/^Start date/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2025, 8, 6, 23, 30));

  await pressButton('Save');

  expect(await findProject(database, projectId)).toMatchObject({ startDate: '2025-09-06' });
});

test('saves the chosen cover', async () => {
  await pressButton('Change cover');
  fireEvent.press(await screen.findByRole('radio', { name: /^Photo 2/ }));

  await pressButton('Save');

  expect(await findProject(database, projectId)).toMatchObject({ coverPhotoId: entry.photoIds[1] });
});

test('closes an unchanged form without asking', async () => {
  await pressButton('Close');

  expect(screen).toHavePathname('/');
});

test('keeps the text when a back navigation is cancelled', async () => {
  await typeText('Name', 'Arm Lamp');
  act(() => router.back());

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Arm Lamp');
});

test('closes without saving on Discard changes', async () => {
  await typeText('Name', 'Arm Lamp');
  await pressButton('Close');

  await pressButton('Discard changes');

  expect(screen).toHavePathname('/');
  expect(await findProject(database, projectId)).toMatchObject({ name: 'Desk Lamp' });
});

test('says what a deletion removes', async () => {
  await pressButton('Delete project');

  expect(screen.getByText(/^Its 1 entry, 2 photos and 0 stories/)).toBeOnTheScreen();
});

test('returns to Projects after a confirmed deletion, even with unsaved text', async () => {
  await typeText('Name', 'Arm Lamp');
  await pressButton('Delete project');

  await pressButton('Delete project');

  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
});

test('restores a deleted project on Undo', async () => {
  await pressButton('Delete project');
  await pressButton('Delete project');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Desk Lamp, 1 entry/ })).toBeOnTheScreen();
});
