import { fireEvent, screen } from 'expo-router/testing-library';

import { listProjects } from '@/services/journal/projectQueries';
import { createProTestServices, createTestServices } from '@/test/support/createTestServices';
import { insertProject } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { paths } from '@/utils/routes';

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
