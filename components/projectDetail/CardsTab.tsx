import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectDeck } from '@/components/cards/ProjectDeck';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useActivityDays } from '@/hooks/journalQueries';

import { FirstEntryBar } from './FirstEntryBar';

interface CardsTabProps {
  projectId: string;
  onPressEntry: (entryId: string) => void;
}

export function CardsTab({ projectId, onPressEntry }: CardsTabProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryContent query={useActivityDays(projectId)}>
      {(days) =>
        days.length > 0 ? (
          <ProjectDeck projectId={projectId} days={days} onPressEntry={onPressEntry} />
        ) : (
          <>
            <EmptyState
              icon="albums-outline"
              title={t('cards.empty.title')}
              message={t('cards.empty.message')}
            />
            <FirstEntryBar projectId={projectId} />
          </>
        )
      }
    </QueryContent>
  );
}
