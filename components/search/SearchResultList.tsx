import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { SearchHit, SearchResults } from '@/models/searchResults';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  results: SearchResults;
  hasPageError: boolean;
  onLoadNextPage: () => void;
}

export function SearchResultList({
  results,
  hasPageError,
  onLoadNextPage,
}: SearchResultListProps): ReactNode {
  const { formatNumber } = useFormatter();
  const listRef = useRef<FlashListRef<SearchHit>>(null);
  const { hits, terms, matchCounts } = results;

  const searchKey = terms.join(' ');
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  function renderHit({ item: hit, index }: ListRenderItemInfo<SearchHit>): ReactElement {
    const isFirst = hits[index - 1]?.projectId !== hit.projectId;
    const isLast = hits[index + 1]?.projectId !== hit.projectId;
    return (
      <>
        {isFirst && (
          <SectionHeading
            label={hit.projectName}
            detail={formatNumber(matchCounts[hit.projectId] ?? 0)}
            style={styles.label}
          />
        )}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <SearchResultRow hit={hit} terms={terms} />
        </CardSegment>
      </>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={hits}
      renderItem={renderHit}
      keyExtractor={(hit) => hit.id}
      keyboardDismissMode="on-drag"
      // A new search starts at its first hit, even when it shares hits with the previous one.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onLoadNextPage}
      onEndReachedThreshold={2}
      ListFooterComponent={hasPageError ? <ErrorState onRetry={onLoadNextPage} /> : null}
    />
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xl } });
