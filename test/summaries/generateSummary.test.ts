import { isSummaryStale } from '@/models/summary';
import { summaries } from '@/services/database/schema/records';
import { deleteEntry } from '@/services/journal/entries';
import { generateSummary } from '@/services/summaries/generateSummary';
import { readSummaryOverview } from '@/services/summaries/summaryQueries';
import { FAKE_SUMMARY_TEXT } from '@/test/support/fakes/fakeSummaryService';
import { insertEntry, insertProject, readTable } from '@/test/support/journalBuilders';

import { createSummaryJournal } from './createSummaryJournal';

const { signal } = new AbortController();

async function readIsStale(database, target) {
  const { summary, entryCount } = await readSummaryOverview(database, target);
  return isSummaryStale(summary, entryCount);
}

test('sends only the note texts of the project, oldest first', async () => {
  const { services, projectId } = await createSummaryJournal();
  const { database, summaryService } = services;
  await insertEntry(database, {
    projectId,
    text: 'Sketch',
    localDate: '2026-03-01',
    photoCount: 2,
  });
  await insertEntry(database, { projectId, text: ' \n', photoCount: 1 });
  await insertEntry(database, { projectId: (await insertProject(database)).id });

  await generateSummary(services, { projectId }, signal);

  expect(summaryService.summarizeTexts).toHaveBeenCalledWith(
    'project',
    ['Sketch', 'Soldered the dimmer'],
    signal,
  );
});

test('sends only the tagged notes of a story', async () => {
  const { services, projectId, storyId } = await createSummaryJournal();
  await insertEntry(services.database, { projectId });

  await generateSummary(services, { projectId, storyId }, signal);

  expect(services.summaryService.summarizeTexts).toHaveBeenCalledWith(
    'story',
    ['Soldered the dimmer'],
    signal,
  );
});

test('sends nothing when the only note is deleted', async () => {
  const { services, projectId, entryId } = await createSummaryJournal();
  await deleteEntry(services.database, entryId);

  await expect(generateSummary(services, { projectId }, signal)).rejects.toThrow('no note text');

  expect(services.summaryService.summarizeTexts).not.toHaveBeenCalled();
});

test.each([
  ['isPro', false],
  ['consentedProviderName', null],
  ['consentedProviderName', 'Previous AI'],
])('sends nothing when %s is %p', async (settingName, value) => {
  const { services, projectId } = await createSummaryJournal();
  await services.settingsStore.updateSettings({ [settingName]: value });

  await expect(generateSummary(services, { projectId }, signal)).rejects.toThrow(settingName);

  expect(services.summaryService.summarizeTexts).not.toHaveBeenCalled();
});

test('stores the uncapped entry count of a partial summary', async () => {
  const { services, projectId } = await createSummaryJournal();
  for (let index = 0; index < 204; index += 1) await insertEntry(services.database, { projectId });

  await generateSummary(services, { projectId }, signal);

  expect(await readTable(services.database, summaries)).toMatchObject([
    { text: FAKE_SUMMARY_TEXT, sourceEntryCount: 205, sentNoteCount: 200, isPartial: true },
  ]);
});

test('marks the summary of one overlong note as partial', async () => {
  const { services, projectId, entryId } = await createSummaryJournal();
  await deleteEntry(services.database, entryId);
  await insertEntry(services.database, { projectId, text: 'a'.repeat(40_000) });

  await generateSummary(services, { projectId }, signal);

  expect(await readTable(services.database, summaries)).toMatchObject([{ isPartial: true }]);
});

test('replaces the previous summary', async () => {
  const { services, projectId } = await createSummaryJournal();
  await generateSummary(services, { projectId }, signal);
  services.summaryService.summarizeTexts.mockResolvedValue({ text: 'Second', generatedAt: 2 });

  await generateSummary(services, { projectId }, signal);

  expect(await readTable(services.database, summaries)).toMatchObject([{ text: 'Second' }]);
});

test('keeps the summary of a story apart from that of its project', async () => {
  const { services, projectId, storyId } = await createSummaryJournal();

  await generateSummary(services, { projectId, storyId }, signal);

  expect(await readSummaryOverview(services.database, { projectId })).toMatchObject({
    summary: null,
  });
});

test('is not stale because of an entry without a note that it already counted', async () => {
  const { services, projectId } = await createSummaryJournal();
  await insertEntry(services.database, { projectId, text: '', photoCount: 1 });

  await generateSummary(services, { projectId }, signal);

  expect(await readIsStale(services.database, { projectId })).toBe(false);
});

test('is stale after an entry is deleted', async () => {
  const { services, projectId, entryId } = await createSummaryJournal();
  await generateSummary(services, { projectId }, signal);

  await deleteEntry(services.database, entryId);

  expect(await readIsStale(services.database, { projectId })).toBe(true);
});

test('is stale when an entry arrives during the request', async () => {
  const { services, projectId } = await createSummaryJournal();
  services.summaryService.summarizeTexts.mockImplementation(async () => {
    await insertEntry(services.database, { projectId });
    return { text: FAKE_SUMMARY_TEXT, generatedAt: 1 };
  });

  await generateSummary(services, { projectId }, signal);

  expect(await readIsStale(services.database, { projectId })).toBe(true);
});
