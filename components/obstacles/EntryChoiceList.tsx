import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SheetList } from '@/components/ui/sheet/SheetList';
import { spacing } from '@/constants/theme';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { useEntryWindow } from '@/hooks/useEntryWindow';
import type { SearchHit } from '@/models/searchResults';
import { truncateGraphemes, collapseWhitespace } from '@/utils/text';

import { EntryChoiceRow, type EntryChoice, type EntrySelectionProps } from './EntryChoiceRow';

const PREVIEW_LENGTH = 120;

function toEntryChoice({ id, title, localDate, bodyPlain, firstPhotoId }: SearchHit): EntryChoice {
  const preview = collapseWhitespace(truncateGraphemes(bodyPlain, PREVIEW_LENGTH));
  return { id, title, localDate, preview, photoIds: compact([firstPhotoId]) };
}

interface EntryChoiceListProps extends EntrySelectionProps {
  projectId: string;
  terms: string[];
}

/** Pages through the project's entries, or through those that contain `terms`. */
export function EntryChoiceList({
  projectId,
  terms,
  ...selection
}: EntryChoiceListProps): ReactNode {
  const { t } = useTranslation();
  const timeline = useEntryWindow({ projectId }, 'newestFirst', null);
  const search = useSearchResults({ projectId, terms });
  const isSearching = terms.length > 0;
  const entries = isSearching ? search.data?.hits.map(toEntryChoice) : timeline.query.data?.entries;
  const { isError, refetch } = isSearching ? search : timeline.query;

  function loadNextPage(): void {
    if (!isSearching) timeline.loadNextPage();
    else if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  function renderEmptyState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!entries) return <LoadingState />;
    return (
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t('obstacles.entryPicker.noMatches')}
      </AppText>
    );
  }

  return (
    <SheetList<EntryChoice>
      // Each search starts at the top.
      key={terms.join(' ')}
      data={isError ? [] : entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryChoiceRow entry={item} {...selection} />}
      // The timeline drops the pages that are far from the viewport.
      maintainVisibleContentPosition={{ disabled: isSearching }}
      onStartReached={isSearching ? undefined : timeline.loadPreviousPage}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
  message: { padding: spacing.xxxl },
});
