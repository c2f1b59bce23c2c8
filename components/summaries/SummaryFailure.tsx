import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFailureReason } from '@/hooks/summaries/useFailureReason';

import { SummaryNotice } from './SummaryNotice';

interface SummaryFailureProps {
  title: string;
  error: Error;
  onRetry: () => void;
}

export function SummaryFailure({ title, error, onRetry }: SummaryFailureProps): ReactNode {
  const { t } = useTranslation();
  const reason = useFailureReason(error);
  return (
    <SummaryNotice
      title={title}
      icon="cloud-offline-outline"
      heading={t('summaries.error.title')}
      message={reason}
      action={<Button icon="refresh" label={t('summaries.error.retry')} onPress={onRetry} />}
    />
  );
}

/** Reports a failure above the previous summary. */
export function SummaryFailureBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const reason = useFailureReason(error);
  return (
    <Banner
      tone="danger"
      icon="cloud-offline-outline"
      title={t('summaries.error.title')}
      message={reason ?? t('summaries.error.previousKept')}
    />
  );
}
