import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { EntryListItem } from '@/models/entry';
import type { EntryFilter } from '@/services/journal/entryQueries';
import { findEntryCreatedAfter } from '@/services/journal/timelineQueries';

import { useServices } from './useServices';

/** Calls `onNewEntry` when the screen regains focus after an entry in `filter` was created. */
export function useNewEntryEffect(
  filter: EntryFilter,
  onNewEntry: (entry: EntryListItem) => void,
): void {
  const { database } = useServices();
  const blurTimestampRef = useRef<number | null>(null);
  const { mutate: checkForNewEntry } = useMutation({
    mutationFn: (timestamp: number) => findEntryCreatedAfter(database, filter, timestamp),
    onSuccess: (entry) => {
      if (entry) onNewEntry(entry);
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (blurTimestampRef.current !== null) checkForNewEntry(blurTimestampRef.current);
      return () => {
        blurTimestampRef.current = Date.now();
      };
    }, [checkForNewEntry]),
  );
}
