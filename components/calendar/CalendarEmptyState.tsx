import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateProjectBar } from '@/components/projects/CreateProjectBar';
import { EmptyState } from '@/components/ui/EmptyState';

export function CalendarEmptyState(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="calendar-clear-outline"
        title={t('calendar.empty.title')}
        message={t('calendar.empty.message')}
      />
      <CreateProjectBar />
    </>
  );
}
