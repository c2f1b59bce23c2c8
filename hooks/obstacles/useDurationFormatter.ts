import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { toLocalDate } from '@/models/localDate';
import { countOpenDays } from '@/models/obstacle';
import type { Obstacle } from '@/models/records';

/** Returns a function that formats how long an obstacle has been open, or was open. */
export function useDurationFormatter(): (obstacle: Obstacle) => string {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatter();

  return (obstacle) => {
    const count = countOpenDays(obstacle, today);
    if (obstacle.resolvedAt === null) {
      return count === 0 ? t('obstacles.openedToday') : t('obstacles.openDuration', { count });
    }
    const date = formatDate(toLocalDate(obstacle.resolvedAt), 'short');
    return count === 0
      ? t('obstacles.resolvedSameDay', { date })
      : t('obstacles.resolvedDuration', { date, count });
  };
}
