import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { EntryCursor, EntryOrder } from '@/models/entry';
import {
  type EntryWindow,
  getNextRange,
  getPreviousRange,
  getRangeAround,
  INITIAL_RANGE,
} from '@/models/entryWindow';
import type { EntryFilter } from '@/services/journal/entryQueries';
import { readEntryWindow } from '@/services/journal/timelineQueries';

import { useRecordQuery } from './useRecordQuery';

interface EntryWindowControls {
  query: UseQueryResult<EntryWindow>;
  loadNextPage: () => void;
  loadPreviousPage: () => void;
  loadFirstPage: () => void;
}

/** Pages in both directions from `initialEntry`, or from the start, with bounded memory. */
export function useEntryWindow(
  filter: EntryFilter,
  order: EntryOrder,
  initialEntry: EntryCursor | null,
): EntryWindowControls {
  const [range, setRange] = useState(initialEntry ? getRangeAround(initialEntry) : INITIAL_RANGE);
  const query = useRecordQuery(
    ['entryWindow', filter, order, range],
    (database) => readEntryWindow(database, { filter, order, range }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const window = query.isPlaceholderData ? undefined : query.data;

  return {
    query,
    loadFirstPage: () => setRange(INITIAL_RANGE),
    loadNextPage: () => {
      if (window?.hasNext) setRange(getNextRange(window));
    },
    loadPreviousPage: () => {
      if (window?.previous) setRange(getPreviousRange(window));
    },
  };
}
