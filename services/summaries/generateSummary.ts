import { getTargetKey, type SummaryTarget } from '@/models/summary';
import { assertActionAllowed } from '@/models/tier';
import { createSyncFields, updateRecord, writeRecords } from '@/services/database/writeRecords';
import type { Services } from '@/services/services';

import { selectLatestSummary, selectSummarySource } from './summaryQueries';
import { hasSummaryConsent } from './summaryService';

type SummaryDependencies = Pick<Services, 'database' | 'settingsStore' | 'summaryService'>;

/** Sends the notes of `target` and stores the result. A failure leaves the previous summary. */
export async function generateSummary(
  { database, settingsStore, summaryService }: SummaryDependencies,
  target: SummaryTarget,
  signal: AbortSignal,
): Promise<void> {
  const { targetType, targetId } = getTargetKey(target);
  const source = await database.runQuery((session) => selectSummarySource(session, target));

  const settings = settingsStore.getSettings();
  assertActionAllowed(settings, { type: 'generateSummary' });
  if (!summaryService) throw new Error('This build has no summaryService');
  if (!hasSummaryConsent(settings, summaryService)) {
    throw new Error(`consentedProviderName is not "${summaryService.providerName}"`);
  }
  if (source.texts.length === 0) throw new Error(`targetId ${targetId} has no note text`);

  const response = await summaryService.summarizeTexts(targetType, source.texts, signal);
  const fields = {
    ...response,
    projectId: target.projectId,
    targetType,
    targetId,
    sourceEntryCount: source.entryCount,
    sentNoteCount: source.texts.length,
    isPartial: source.isPartial,
  };
  await database.runTransaction(async (transaction) => {
    const previousSummary = await selectLatestSummary(transaction, target);
    if (previousSummary) await updateRecord(transaction, 'summary', previousSummary.id, fields);
    else await writeRecords(transaction, 'summary', [{ ...createSyncFields(), ...fields }]);
  });
}
