import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { EntryCountsByDate } from '@/models/calendar';
import { type CalendarQuery, countEntriesByDate } from '@/services/journal/calendarQueries';

export interface YearEntryCounts {
  year: number;
  entryCounts: EntryCountsByDate;
}

/** While another year or project loads, the data is the previous result, with its own `year`. */
export function useEntryCounts(query: CalendarQuery): UseQueryResult<YearEntryCounts> {
  return useRecordQuery(
    ['entryCounts', query],
    async (database) => ({
      year: query.year,
      entryCounts: await countEntriesByDate(database, query),
    }),
    { placeholderData: keepPreviousData },
  );
}
