import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import * as entryQueries from '@/services/journal/entryQueries';
import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getProjectPath } from '@/utils/routes';

test('the second pane offers Retry when its first-entry query fails', async () => {
  const size = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const services = createTestServices();
  const { id: projectId } = await insertProject(services.database);
  await insertEntry(services.database, { projectId, localDate: '2026-03-01' });
  const listSpy = jest.spyOn(entryQueries, 'listEntries').mockRejectedValue(new Error('I/O error'));
  await renderApp(services, getProjectPath(projectId));
  await advanceTime();
  listSpy.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText(/^Sunday, March 1/)).toBeOnTheScreen();
});
