import { DELETION_RETENTION_MS } from '@/models/recentlyDeleted';
import { summaries } from '@/services/database/schema/records';
import { cloudPurgeQueue, purgedTombstones } from '@/services/database/schema/recordState';
import { runMaintenance } from '@/services/deletion/runMaintenance';
import { deleteStory } from '@/services/journal/stories';
import { generateSummary } from '@/services/summaries/generateSummary';
import { readTable } from '@/test/support/journalBuilders';

import { createSummaryJournal } from './createSummaryJournal';

/** Summarizes a project and its story, deletes the story, and runs the maintenance later. */
async function runMaintenanceAfterDeletion(delayMs) {
  const { services, projectId, storyId } = await createSummaryJournal();
  const { signal } = new AbortController();
  await generateSummary(services, { projectId }, signal);
  await generateSummary(services, { projectId, storyId }, signal);
  await deleteStory(services.database, storyId);
  jest.useFakeTimers({ now: Date.now() + delayMs });
  await runMaintenance(services);
  return services.database;
}

afterEach(() => jest.useRealTimers());

test('keeps the summary of a deleted story that can still be restored', async () => {
  const database = await runMaintenanceAfterDeletion(0);

  expect(await readTable(database, summaries)).toHaveLength(2);
});

test('purges only the summary of a purged story', async () => {
  const database = await runMaintenanceAfterDeletion(DELETION_RETENTION_MS);

  expect(await readTable(database, summaries)).toMatchObject([{ targetType: 'project' }]);
});

test.each([
  ['the cloud', cloudPurgeQueue],
  ['other devices', purgedTombstones],
])('records the removal of that summary for %s', async (_name, table) => {
  const database = await runMaintenanceAfterDeletion(DELETION_RETENTION_MS);

  expect(await readTable(database, table)).toContainEqual(
    expect.objectContaining({ type: 'summary' }),
  );
});
