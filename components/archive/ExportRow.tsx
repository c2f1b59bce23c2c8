import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useExport } from '@/hooks/archive/useExport';

import { ExportReadyStep } from './ExportReadyStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { task, isSharing, shareFile, closeSheet } = useExport();

  function renderStep(): ReactNode {
    if (task.isRunning) {
      return (
        <ProgressStep icon="archive-outline" title={t('archive.export.running')} task={task} />
      );
    }
    if (task.error) {
      return (
        <FailureStep
          error={task.error}
          operation="export"
          retryLabel={t('common.retry')}
          onRetry={task.start}
        />
      );
    }
    if (!task.result) return null;
    return <ExportReadyStep archive={task.result} isSharing={isSharing} onShare={shareFile} />;
  }

  const step = renderStep();
  return (
    <>
      <ListRow
        icon="share-outline"
        title={t('archive.export.title')}
        subtitle={t('archive.export.summary')}
        onPress={() => task.start()}
      />
      <Sheet isOpen={step !== null} canSwipeToClose={!task.isRunning} onClose={closeSheet}>
        {step}
      </Sheet>
    </>
  );
}
