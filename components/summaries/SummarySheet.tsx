import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useSummaryOverview } from '@/hooks/summaries/useSummaryOverview';
import { useServices } from '@/hooks/useServices';
import type { SummaryTarget } from '@/models/summary';

import { SummaryFailure } from './SummaryFailure';
import { SummaryFlow } from './SummaryFlow';
import { SummaryLayout } from './SummaryLayout';
import { SummaryNotice } from './SummaryNotice';

interface SummaryContentProps {
  target: SummaryTarget;
  /** The name of the project or story. */
  title: string;
}

function SummaryContent({ target, title }: SummaryContentProps): ReactNode {
  const { t } = useTranslation();
  const { summaryService } = useServices();
  const { data: overview, error, refetch } = useSummaryOverview(target);

  if (!summaryService) {
    return (
      <SummaryNotice
        title={title}
        icon="sparkles-outline"
        heading={t('summaries.notConfigured.title')}
        message={t('summaries.notConfigured.message')}
      />
    );
  }
  if (error) return <SummaryFailure title={title} error={error} onRetry={() => void refetch()} />;
  if (!overview) {
    return (
      <SummaryLayout title={title}>
        <LoadingState />
      </SummaryLayout>
    );
  }
  return (
    <SummaryFlow
      target={target}
      title={title}
      overview={overview}
      providerName={summaryService.providerName}
    />
  );
}

interface SummarySheetProps extends SummaryContentProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SummarySheet({ isOpen, onClose, ...contentProps }: SummarySheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SummaryContent {...contentProps} />
    </Sheet>
  );
}
