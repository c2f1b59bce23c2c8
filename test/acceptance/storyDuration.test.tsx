import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';
import { renderApp } from '@/test/support/renderApp';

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
