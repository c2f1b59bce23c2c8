import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { ObstacleOverview } from '@/models/obstacle';
import { listObstacles, type ObstacleFilter } from '@/services/journal/obstacleQueries';

export function useObstacles(filter: ObstacleFilter): UseQueryResult<ObstacleOverview[]> {
  return useRecordQuery(['obstacles', filter], (database) => listObstacles(database, filter));
}
