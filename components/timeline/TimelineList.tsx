import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { ViewStyle } from 'react-native';

import { LoadingState } from '@/components/ui/LoadingState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { openEntry } from '@/hooks/openEntry';
import { useEntryWindow } from '@/hooks/useEntryWindow';
import { useScrollOffset } from '@/hooks/useScreenScroll';
import type { Draft } from '@/models/draft';
import type { EntryCursor, EntryListItem, EntryOrder } from '@/models/entry';
import type { EntryFilter } from '@/services/journal/entryQueries';

import { DraftRow } from './DraftRow';
import { TimelineItem } from './TimelineItem';

/** In viewport heights. */
const PAGING_THRESHOLD = 3;
/** At the top of the list, an entry that arrives through sync scrolls into view. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 1 };

export interface TimelineProps {
  filter: EntryFilter;
  order: EntryOrder;
  /** Scrolls with the list, inside its horizontal padding. */
  header?: ReactElement;
  emptyElement: ReactElement | null;
  /** Listed between the header and the entries. */
  drafts?: Draft[];
  selectedEntryId?: string;
  /** Defaults to opening Entry View. */
  onPressEntry?: (entryId: string) => void;
  contentContainerStyle?: ViewStyle;
}

interface TimelineListProps extends TimelineProps {
  /** The entry to scroll to on mount. Null starts at the top. */
  initialEntry: EntryCursor | null;
}

export function TimelineList({
  filter,
  order,
  header,
  emptyElement,
  drafts = [],
  selectedEntryId,
  onPressEntry = openEntry,
  contentContainerStyle,
  initialEntry,
}: TimelineListProps): ReactNode {
  const listRef = useRef<FlashListRef<EntryListItem>>(null);
  const scrollOffset = useScrollOffset();
  const { query, loadFirstPage, loadNextPage, loadPreviousPage } = useEntryWindow(
    filter,
    order,
    initialEntry,
  );
  const { entries = [], previous } = query.data ?? {};

  // A new list starts at offset 0 without a scroll event.
  useEffect(() => scrollOffset.set(0), [scrollOffset]);

  function revealEntry(entryId: string | undefined, animated: boolean): void {
    const list = listRef.current;
    const index = entries.findIndex(({ id }) => id === entryId);
    if (!list || index < 0) return;
    if (index === 0 && !previous) list.scrollToOffset({ offset: 0, animated });
    else void list.scrollToIndex({ index, viewPosition: 0.5, animated });
  }

  const revealSelection = useEffectEvent(() => revealEntry(selectedEntryId, true));
  useEffect(() => revealSelection(), [selectedEntryId]);

  // `onLoad` fires once, so a list that scrolls on load must mount with its entries.
  if (initialEntry && query.isPending) return <LoadingState />;

  return (
    <ScreenList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (entry.photoIds.length > 0 ? 'photos' : 'text')}
      renderItem={({ item, index }) => {
        const previousDate = (entries[index - 1] ?? previous)?.localDate;
        return (
          <TimelineItem
            entry={item}
            previousDate={previousDate}
            isFirst={!previousDate && drafts.length === 0}
            isSelected={item.id === selectedEntryId}
            onPress={onPressEntry}
          />
        );
      }}
      ListHeaderComponent={
        <>
          {header}
          {drafts.map((draft, index) => (
            <DraftRow key={draft.id} draft={draft} isFirst={index === 0} />
          ))}
        </>
      }
      ListEmptyComponent={<QueryContent query={query}>{() => emptyElement}</QueryContent>}
      onLoad={() => revealEntry(initialEntry?.id, false)}
      onScrollToTop={loadFirstPage}
      onStartReached={loadPreviousPage}
      onStartReachedThreshold={PAGING_THRESHOLD}
      onEndReached={loadNextPage}
      onEndReachedThreshold={PAGING_THRESHOLD}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // The indicator would show the position in the loaded window, not in the timeline.
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentContainerStyle}
    />
  );
}
