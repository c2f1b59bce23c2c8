import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProjectFilter } from '@/components/projects/ProjectFilter';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useProjects } from '@/hooks/journalQueries';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getSearchTerms, MAX_SEARCH_LENGTH } from '@/models/searchText';
import { isWithinLength } from '@/utils/text';

import { SearchBar } from './SearchBar';
import { NoResultsState, SearchPrompt } from './SearchEmptyStates';
import { SearchResultList } from './SearchResultList';
import { SearchSummary } from './SearchSummary';

export function SearchScreen({ initialProjectId }: { initialProjectId?: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding();
  const flexWrap = useIsLargeText() ? 'wrap' : 'nowrap';
  const [text, setText] = useState('');
  const [selectedProjectId, setSelectedProjectId] = useState(initialProjectId);
  // A missing or deleted project selects all projects, which is what the filter then displays.
  const projectId = useProjects().data?.find(({ id }) => id === selectedProjectId)?.id;

  const isTooLong = !isWithinLength(text, MAX_SEARCH_LENGTH);
  const terms = isTooLong ? [] : getSearchTerms(text);
  const query = useSearchResults({ terms, projectId });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen>
      <View style={{ paddingHorizontal, paddingTop: insets.top + spacing.sm }}>
        <SearchBar onSearch={setText} />
        <View style={[styles.filterRow, { flexWrap }]}>
          <ProjectFilter projectId={projectId} onChange={setSelectedProjectId} />
          {query.data && <SearchSummary matchCounts={query.data.matchCounts} />}
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {terms.length === 0 ? (
          <SearchPrompt kind={isTooLong ? 'tooLong' : 'initial'} />
        ) : (
          <QueryContent query={query}>
            {(results) =>
              results.hits.length === 0 ? (
                <NoResultsState
                  text={text}
                  onSearchAll={projectId ? () => setSelectedProjectId(undefined) : undefined}
                />
              ) : (
                <SearchResultList
                  key={projectId}
                  results={results}
                  hasPageError={query.isFetchNextPageError}
                  onLoadNextPage={loadNextPage}
                />
              )
            }
          </QueryContent>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  body: { flex: 1 },
});
