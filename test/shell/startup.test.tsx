import { fireEvent, screen } from 'expo-router/testing-library';

import { createDatabase } from '@/services/database/database';
import { createNodeConnection } from '@/test/support/createNodeConnection';
import { createTestServices } from '@/test/support/createTestServices';
import { renderApp } from '@/test/support/renderApp';

function createServicesThatFailOnce() {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('Simulated failure'))
    .mockResolvedValue(createNodeConnection());
  return createTestServices({ database: createDatabase(openConnection) });
}

test('shows an error screen when the database cannot open', async () => {
  await renderApp(createServicesThatFailOnce());

  expect(await screen.findByText('Your journal didn’t open')).toBeOnTheScreen();
});

test('opens the journal on Retry', async () => {
  await renderApp(createServicesThatFailOnce());

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
});

test('leads from an unknown route to Projects', async () => {
  await renderApp(createTestServices(), '/no/such/route');

  fireEvent.press(await screen.findByRole('button', { name: 'Back to projects' }));

  expect(await screen.findByRole('tab', { name: 'Projects' })).toBeSelected();
});
