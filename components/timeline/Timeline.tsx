import { type ReactNode, useState } from 'react';

import { useNewEntryEffect } from '@/hooks/useNewEntryEffect';
import type { EntryCursor } from '@/models/entry';

import { TimelineList, type TimelineProps } from './TimelineList';

function OrderedTimeline(props: TimelineProps): ReactNode {
  const [newEntry, setNewEntry] = useState<EntryCursor | null>(null);
  useNewEntryEffect(props.filter, setNewEntry);
  return <TimelineList key={newEntry?.id} initialEntry={newEntry} {...props} />;
}

/**
 * The entries in `filter`, grouped by date, as the main list of a `Screen`. It restarts at the top
 * when `order` changes, and at a new entry on return from the editor.
 */
export function Timeline(props: TimelineProps): ReactNode {
  return <OrderedTimeline key={props.order} {...props} />;
}
