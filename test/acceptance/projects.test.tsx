import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '@/test/support/createTestServices';
import { advanceTime, renderApp } from '@/test/support/renderApp';

test('check 1: a fresh install shows the empty state, then one card with 0 entries', async () => {
  await renderApp(createTestServices());
  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Desk Lamp');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();

  expect(await screen.findAllByRole('button', { name: /^Desk Lamp, 0 entries/ })).toHaveLength(1);
});
