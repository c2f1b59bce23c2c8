import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSheetControls } from '@/components/ui/sheet/SheetContext';
import { useSummaryRequest } from '@/hooks/summaries/useSummaryRequest';
import { useUpdateSettings } from '@/hooks/useSettings';
import { getTargetKey, type SummaryOverview, type SummaryTarget } from '@/models/summary';

import { ConsentTerms } from './ConsentTerms';
import { SummaryFailure } from './SummaryFailure';
import { SummaryNotice } from './SummaryNotice';
import { SummaryProgress } from './SummaryProgress';
import { SummaryResult } from './SummaryResult';

interface SummaryFlowProps {
  target: SummaryTarget;
  title: string;
  overview: SummaryOverview;
  providerName: string;
}

/** Selects the sheet's state. It requests a summary on opening only when none is stored. */
export function SummaryFlow({
  target,
  title,
  overview,
  providerName,
}: SummaryFlowProps): ReactNode {
  const { summary, entryCount, noteCount } = overview;
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  const updateSettings = useUpdateSettings();
  const hasNotes = noteCount > 0;
  const { status, error, startRequest, cancelRequest } = useSummaryRequest(
    target,
    hasNotes && !summary,
  );
  const handleCancel = summary ? cancelRequest : requestClose;

  if (status === 'awaitingConsent') {
    return (
      <ConsentTerms title={t('summaries.consent.title')} providerName={providerName}>
        <Button
          label={t('summaries.consent.allowAndSummarize')}
          onPress={() => updateSettings({ consentedProviderName: providerName })}
        />
        <Button variant="text" label={t('summaries.consent.decline')} onPress={handleCancel} />
      </ConsentTerms>
    );
  }
  if (status === 'pending') {
    return (
      <SummaryProgress
        title={title}
        target={target}
        noteCount={noteCount}
        onCancel={handleCancel}
      />
    );
  }
  if (summary) {
    return (
      <SummaryResult
        title={title}
        summary={summary}
        entryCount={entryCount}
        error={error}
        onRegenerate={hasNotes ? startRequest : undefined}
      />
    );
  }
  if (error) return <SummaryFailure title={title} error={error} onRetry={startRequest} />;
  return (
    <SummaryNotice
      title={title}
      icon="document-text-outline"
      heading={t('summaries.empty.title')}
      message={t(`summaries.empty.${getTargetKey(target).targetType}`)}
    />
  );
}
