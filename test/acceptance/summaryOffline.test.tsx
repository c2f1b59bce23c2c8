import { screen } from 'expo-router/testing-library';

import { summaries } from '@/services/database/schema/records';
import { createSummaryJournal } from '@/test/summaries/createSummaryJournal';
import { pressButton } from '@/test/summaries/pressButton';
import { readTable } from '@/test/support/journalBuilders';
import { renderApp } from '@/test/support/renderApp';
import { getProjectPath } from '@/utils/routes';

test('check 10: an offline Pro user who taps AI summary sees that it is unavailable', async () => {
  const { services, projectId } = await createSummaryJournal();
  services.deviceStatus.setState({ isOnline: false });
  await renderApp(services, getProjectPath(projectId));

  await pressButton('AI summary');

  expect(await screen.findByText('Summary unavailable, try again')).toBeOnTheScreen();
  expect(await readTable(services.database, summaries)).toEqual([]);
});
