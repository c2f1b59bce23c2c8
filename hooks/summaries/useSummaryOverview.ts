import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { SummaryOverview, SummaryTarget } from '@/models/summary';
import { readSummaryOverview } from '@/services/summaries/summaryQueries';

export function useSummaryOverview(target: SummaryTarget): UseQueryResult<SummaryOverview> {
  // The first result decides whether notes are sent, so it must not come from an earlier opening.
  return useRecordQuery(['summary', target], (database) => readSummaryOverview(database, target), {
    gcTime: 0,
  });
}
