import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { NewEntryButton } from '@/components/ui/NewEntryButton';

export function FirstEntryBar({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <NewEntryButton projectId={projectId} label={t('projectDetail.writeFirstEntry')} />
    </ActionBar>
  );
}
