import { screen } from 'expo-router/testing-library';

import { summaries } from '@/services/database/schema/records';
import { createSummaryJournal } from '@/test/summaries/createSummaryJournal';
import { readTable } from '@/test/support/journalBuilders';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getProjectPath } from '@/utils/routes';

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
