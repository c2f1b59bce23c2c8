import { screen } from 'expo-router/testing-library';

import { swipeDeck } from '@/test/cards/swipeDeck';
import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { renderApp } from '@/test/support/renderApp';
import { getProjectPath } from '@/utils/routes';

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
