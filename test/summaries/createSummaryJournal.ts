import { createProTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';

/** A Pro device with one project, whose story "Wiring" has the only entry. */
export async function createSummaryJournal({ hasSummaryConsent = true, isPro = true } = {}) {
  const services = await createProTestServices();
  const { database, settingsStore, summaryService } = services;
  const consentedProviderName = hasSummaryConsent ? summaryService.providerName : null;
  await settingsStore.updateSettings({ consentedProviderName, isPro });
  const { id: projectId } = await insertProject(database);
  const { id: storyId } = await insertStory(database, { projectId });
  const entry = await insertEntry(database, {
    projectId,
    storyIds: [storyId],
    text: 'Soldered the dimmer',
    localDate: '2026-03-02',
  });
  return { services, projectId, storyId, entryId: entry.id };
}
