import { act, screen } from 'expo-router/testing-library';

import { generateSummary } from '@/services/summaries/generateSummary';
import { SummaryRateLimitError } from '@/services/summaries/summaryService';
import { FAKE_SUMMARY_TEXT } from '@/test/support/fakes/fakeSummaryService';
import { editEntry, insertEntry } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getProjectPath, getStoryPath, paths } from '@/utils/routes';

import { createSummaryJournal } from './createSummaryJournal';

const ERROR_MESSAGE = 'Summary unavailable, try again';

async function createSummarizedJournal() {
  const { services, projectId, storyId } = await createSummaryJournal();
  await generateSummary(services, { projectId, storyId }, new AbortController().signal);
  services.summaryService.summarizeTexts.mockClear();
  return { services, projectId, storyId };
}

async function openSheet(services, storyId) {
  await renderApp(services, getStoryPath(storyId));
  await pressButton(/^AI summary/);
}

test('names the provider and sends nothing before consent', async () => {
  const { services, storyId } = await createSummaryJournal({ hasSummaryConsent: false });

  await openSheet(services, storyId);

  expect(screen.getByText(/through our server to Test AI/)).toBeOnTheScreen();
  expect(services.summaryService.summarizeTexts).not.toHaveBeenCalled();
});

test('asks for consent again after the provider changes', async () => {
  const { services, storyId } = await createSummaryJournal();
  services.summaryService.providerName = 'Other AI';

  await openSheet(services, storyId);

  expect(screen.getByText(/through our server to Other AI/)).toBeOnTheScreen();
});

test('shows the summary with its time after consent', async () => {
  const { services, storyId } = await createSummaryJournal({ hasSummaryConsent: false });
  await openSheet(services, storyId);

  await pressButton('Allow and summarise');

  expect(await screen.findByText(FAKE_SUMMARY_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/^Generated .+ at .+ from 1 entry\.$/)).toBeOnTheScreen();
});

test('marks a stale summary without sending notes again', async () => {
  const { services, projectId, storyId } = await createSummarizedJournal();
  await insertEntry(services.database, { projectId, storyIds: [storyId] });

  await openSheet(services, storyId);

  expect(screen.getByText('1 entry was added since this was written.')).toBeOnTheScreen();
  expect(services.summaryService.summarizeTexts).not.toHaveBeenCalled();
});

test('keeps the previous summary when Regenerate fails', async () => {
  const { services, storyId } = await createSummarizedJournal();
  services.summaryService.error = new Error('Refused');
  await openSheet(services, storyId);

  await pressButton('Regenerate');

  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(FAKE_SUMMARY_TEXT)).toBeOnTheScreen();
});

test('aborts a slow request on Cancel without reporting a failure', async () => {
  const { services, storyId } = await createSummarizedJournal();
  services.summaryService.delayMs = 60_000;
  await openSheet(services, storyId);
  await pressButton('Regenerate');
  await screen.findByRole('progressbar', { name: 'Reading 1 entry…' });

  await pressButton('Cancel');

  const [, , signal] = services.summaryService.summarizeTexts.mock.lastCall;
  expect(signal.aborted).toBe(true);
  expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
});

test('recovers from a refusal with Try again', async () => {
  const { services, storyId } = await createSummaryJournal();
  services.summaryService.summarizeTexts.mockRejectedValueOnce(new SummaryRateLimitError());
  await openSheet(services, storyId);
  await screen.findByText(/^The limit on summaries/);

  await pressButton('Try again');

  expect(screen.getByText(FAKE_SUMMARY_TEXT)).toBeOnTheScreen();
});

test('has nothing to summarize when the entries hold only photos', async () => {
  const { services, storyId, entryId } = await createSummaryJournal();
  await editEntry(services.database, entryId, { text: '', photoCount: 1 });

  await openSheet(services, storyId);

  expect(screen.getByText('Nothing to summarise yet')).toBeOnTheScreen();
});

test('explains a build without a server instead of opening Upgrade', async () => {
  const { services, storyId } = await createSummaryJournal({ isPro: false });

  await openSheet({ ...services, summaryService: null }, storyId);

  expect(screen.getByText('No summaries in this version')).toBeOnTheScreen();
});

test('opens Upgrade for a free user', async () => {
  const { services, storyId } = await createSummaryJournal({ isPro: false });

  await openSheet(services, storyId);

  expect(screen).toHavePathname('/upgrade');
});

test('withdraws consent in Settings, even after Pro lapses', async () => {
  const { services } = await createSummaryJournal({ isPro: false });
  await renderApp(services, paths.settings);
  await pressButton(/^AI summaries/);

  await pressButton('Withdraw consent');

  expect(services.settingsStore.getSettings().consentedProviderName).toBeNull();
});

test('stays open when the timeline beneath it restarts', async () => {
  const { services, projectId } = await createSummaryJournal();
  await renderApp(services, getProjectPath(projectId));
  await pressButton('AI summary');

  await act(() => services.settingsStore.updateSettings({ timelineOrder: 'oldestFirst' }));
  await advanceTime();

  expect(await screen.findByText(FAKE_SUMMARY_TEXT)).toBeOnTheScreen();
});
