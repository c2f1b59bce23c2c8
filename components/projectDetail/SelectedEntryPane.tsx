import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryPane } from '@/components/entry/EntryPane';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { EntrySelection } from '@/hooks/useEntrySelection';

interface SelectedEntryPaneProps {
  selection: EntrySelection;
  hasEntries: boolean;
}

export function SelectedEntryPane({ selection, hasEntries }: SelectedEntryPaneProps): ReactNode {
  const { t } = useTranslation();
  const { entryId, firstEntryQuery, selectEntry } = selection;

  if (!hasEntries) {
    return (
      <EmptyState
        icon="book-outline"
        title={t('projectDetail.emptyPane.title')}
        message={t('projectDetail.emptyPane.message')}
      />
    );
  }
  if (!entryId) {
    return firstEntryQuery.isError ? (
      <ErrorState onRetry={firstEntryQuery.refetch} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <EntryPane entryId={entryId} onSelectEntry={selectEntry} onDeleted={() => selectEntry(null)} />
  );
}
