import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { addLocalDays, type LocalDate } from '@/models/localDate';
import type { ProjectOverview } from '@/models/project';

type DateRelation = 'today' | 'yesterday' | 'past' | 'future';

function getDateRelation(localDate: LocalDate, today: LocalDate): DateRelation {
  if (localDate === today) return 'today';
  if (localDate > today) return 'future';
  return localDate === addLocalDays(today, -1) ? 'yesterday' : 'past';
}

interface ProjectLabels {
  /** "Started Sep 6" */
  startLabel: string;
  /** "Last entry today" */
  lastEntryLabel: string;
  /** Everything that a project card shows, as one phrase for a screen reader. */
  accessibilityLabel: string;
}

export function useProjectLabels(project: ProjectOverview): ProjectLabels {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();

  function formatLabel(key: 'started' | 'lastEntry', localDate: LocalDate): string {
    const date = formatDate(localDate, 'short');
    return t(`projects.${key}.${getDateRelation(localDate, today)}`, { date });
  }

  const lastEntryLabel = project.lastEntryDate
    ? formatLabel('lastEntry', project.lastEntryDate)
    : t('projects.noEntries');
  return {
    startLabel: formatLabel('started', project.startDate),
    lastEntryLabel,
    accessibilityLabel: [
      project.name,
      t('common.entryCount', { count: project.entryCount }),
      t('common.photoCount', { count: project.photoCount }),
      t('common.activeDayCount', { count: project.activeDayCount }),
      lastEntryLabel,
    ].join(', '),
  };
}
