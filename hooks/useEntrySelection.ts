import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useEntries } from './journalQueries';
import { useNewEntryEffect } from './useNewEntryEffect';
import { useSettings } from './useSettings';

export interface EntrySelection {
  entryId: string | undefined;
  /** `entryId` is undefined while this query loads and after it fails. */
  firstEntryQuery: UseQueryResult;
  selectEntry: (entryId: string | null) => void;
}

/** The selection falls back to the timeline's first entry, also when its entry leaves the project. */
export function useEntrySelection(projectId: string): EntrySelection {
  const order = useSettings((settings) => settings.timelineOrder);
  const [requestedId, setRequestedId] = useState<string | null>(null);
  const firstEntryQuery = useEntries({ projectId, order, limit: 1 });
  const requestedEntries = useEntries({
    projectId,
    entryIds: requestedId ? [requestedId] : [],
    limit: 1,
  }).data;
  useNewEntryEffect({ projectId }, (entry) => setRequestedId(entry.id));

  const isRequestedMissing = requestedEntries?.length === 0;
  return {
    entryId: requestedId && !isRequestedMissing ? requestedId : firstEntryQuery.data?.[0]?.id,
    firstEntryQuery,
    selectEntry: setRequestedId,
  };
}
