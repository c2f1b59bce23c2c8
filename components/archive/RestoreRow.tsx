import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useRestore } from '@/hooks/archive/useRestore';

import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { RestoreResultStep } from './RestoreResultStep';

const ICON = 'download-outline';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { openTask, restoreTask, pickFile, closeSheet } = useRestore();

  function renderStep(): ReactNode {
    if (openTask.isRunning) {
      return <ProgressStep icon={ICON} title={t('archive.restore.opening')} task={openTask} />;
    }
    if (openTask.error) {
      return (
        <FailureStep
          error={openTask.error}
          operation="restore"
          retryLabel={t('archive.restore.pickAgain')}
          onRetry={pickFile}
        />
      );
    }

    const archive = openTask.result;
    if (!archive) return null;
    if (restoreTask.isRunning) {
      return <ProgressStep icon={ICON} title={t('archive.restore.running')} task={restoreTask} />;
    }
    if (restoreTask.error) {
      return (
        <FailureStep
          error={restoreTask.error}
          operation="restore"
          retryLabel={t('common.retry')}
          onRetry={() => restoreTask.start(archive)}
        />
      );
    }
    if (restoreTask.result) return <RestoreResultStep result={restoreTask.result} />;
    return <RestorePreviewStep archive={archive} onConfirm={restoreTask.start} />;
  }

  const step = renderStep();
  const isRunning = openTask.isRunning || restoreTask.isRunning;
  return (
    <>
      <ListRow
        icon={ICON}
        title={t('archive.restore.title')}
        subtitle={t('archive.restore.summary')}
        onPress={pickFile}
      />
      <Sheet isOpen={step !== null} canSwipeToClose={!isRunning} onClose={closeSheet}>
        {step}
      </Sheet>
    </>
  );
}
