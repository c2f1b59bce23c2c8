import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useIsVisible } from '@/hooks/useIsVisible';
import { useServices } from '@/hooks/useServices';
import type { SearchPage, SearchResults } from '@/models/searchResults';
import { searchEntries, type SearchQuery } from '@/services/journal/searchEntries';

function joinPages({ pages }: InfiniteData<SearchPage>): SearchResults {
  return {
    terms: pages[0]?.terms ?? [],
    matchCounts: pages[0]?.matchCounts ?? {},
    hits: pages.flatMap((page) => page.hits),
  };
}

/** The previous results stay available while the next search runs. No terms run no search. */
export function useSearchResults(query: SearchQuery): UseInfiniteQueryResult<SearchResults> {
  const { database } = useServices();
  const isVisible = useIsVisible();
  const hasTerms = query.terms.length > 0;
  return useInfiniteQuery({
    queryKey: ['records', 'search', query],
    queryFn: ({ pageParam }) => searchEntries(database, query, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: joinPages,
    enabled: hasTerms && isVisible,
    placeholderData: hasTerms ? keepPreviousData : undefined,
    // Hits hold whole notes, and every keystroke is another query.
    gcTime: 0,
  });
}
