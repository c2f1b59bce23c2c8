import type { EntryCursor, EntryListItem } from './entry';

const PAGE_SIZE = 50;
const MAX_ENTRY_COUNT = 6 * PAGE_SIZE;
const TRIMMED_ENTRY_COUNT = 2 * PAGE_SIZE;

/** The consecutive entries of a timeline that are held in memory. */
export interface EntryWindow {
  /** The entry before the window. Undefined at the start of the timeline. */
  previous?: EntryCursor;
  entries: EntryListItem[];
  hasNext: boolean;
}

/** Selects `limit` entries, starting `rewindCount` entries before the one that follows `after`. */
export interface EntryRange {
  after?: EntryCursor;
  rewindCount: number;
  limit: number;
}

export const INITIAL_RANGE: EntryRange = { rewindCount: 0, limit: PAGE_SIZE };

// A full window drops several pages at once, because FlashList keeps the scroll position across a
// removal only when the item count changes.
function countRetainedEntries({ entries }: EntryWindow): number {
  return entries.length + PAGE_SIZE > MAX_ENTRY_COUNT ? TRIMMED_ENTRY_COUNT : entries.length;
}

export function getNextRange(window: EntryWindow): EntryRange {
  const retainedCount = countRetainedEntries(window);
  const lastDroppedEntry = window.entries.at(-retainedCount - 1);
  return {
    after: lastDroppedEntry ?? window.previous,
    rewindCount: 0,
    limit: retainedCount + PAGE_SIZE,
  };
}

export function getPreviousRange(window: EntryWindow): EntryRange {
  return {
    after: window.previous,
    rewindCount: PAGE_SIZE,
    limit: countRetainedEntries(window) + PAGE_SIZE,
  };
}

export function getRangeAround(entry: EntryCursor): EntryRange {
  return { after: entry, rewindCount: PAGE_SIZE, limit: 2 * PAGE_SIZE };
}
