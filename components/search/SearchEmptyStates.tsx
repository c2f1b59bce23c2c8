import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MAX_SEARCH_LENGTH } from '@/models/searchText';
import { collapseWhitespace } from '@/utils/text';

export function SearchPrompt({ kind }: { kind: 'initial' | 'tooLong' }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t(`search.${kind}.title`)}
      message={t(`search.${kind}.message`, { maxLength: MAX_SEARCH_LENGTH })}
    />
  );
}

interface NoResultsStateProps {
  text: string;
  /** Set while the search is limited to one project. */
  onSearchAll?: () => void;
}

export function NoResultsState({ text, onSearchAll }: NoResultsStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.empty.title', { text: collapseWhitespace(text) })}
      message={t('search.empty.message')}
    >
      {onSearchAll && (
        <Button variant="tonal" label={t('search.empty.searchAll')} onPress={onSearchAll} />
      )}
    </EmptyState>
  );
}
