import { fireEvent, screen } from 'expo-router/testing-library';

import { summaries } from '@/services/database/schema/records';
import { listProjects } from '@/services/journal/projectQueries';
import { createSummaryJournal } from '@/test/summaries/createSummaryJournal';
import { createTestServices } from '@/test/support/createTestServices';
import { insertProject, readTable } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getProjectPath, paths } from '@/utils/routes';

test('check 2: New project opens Upgrade for a free user with one project, and creates none', async () => {
  const services = createTestServices();
  await insertProject(services.database);
  await renderApp(services);

  await pressButton('New project, needs Pro');

  expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
  expect(await listProjects(services.database)).toHaveLength(1);
});

test('check 8: Sunset opens Upgrade for a free user, and the theme remains Classic', async () => {
  await renderApp(createTestServices(), paths.themes);

  fireEvent.press(screen.getByRole('radio', { name: 'Sunset, needs Pro' }));
  await advanceTime();
  expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
});

test.each([true, false])(
  'check 10: AI summary is unavailable offline, with hasSummaryConsent %p',
  async (hasSummaryConsent) => {
    const { services, projectId } = await createSummaryJournal({ hasSummaryConsent });
    services.deviceStatus.setState({ isOnline: false });
    await renderApp(services, getProjectPath(projectId));

    await pressButton('AI summary');

    expect(await screen.findByText('Summary unavailable, try again')).toBeOnTheScreen();
    expect(await readTable(services.database, summaries)).toEqual([]);
  },
);
