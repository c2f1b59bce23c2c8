import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/hooks/toastStore';
import { type QueryState, useRecordQuery } from '@/hooks/useRecordQuery';
import { useServices } from '@/hooks/useServices';
import type { EntryDetail } from '@/models/entry';
import { deleteEntry, restoreEntry } from '@/services/journal/entries';
import { findEntry } from '@/services/journal/entryQueries';

interface EntryView {
  query: QueryState<EntryDetail>;
  deleteWithUndo: (entry: EntryDetail) => void;
}

/** Keeps an entry on screen while the next one loads, and while the view closes after Delete. */
export function useEntryView(entryId: string, onDeleted: () => void): EntryView {
  const { t } = useTranslation();
  const { database } = useServices();
  const { data, isError, refetch } = useRecordQuery(
    ['entry', entryId],
    () => findEntry(database, entryId),
    { placeholderData: keepPreviousData },
  );

  const deletion = useMutation({
    mutationFn: (entry: EntryDetail) => deleteEntry(database, entry.id),
    onSuccess: (_result, entry) => {
      onDeleted();
      showUndoToast(t('entry.delete.done'), () => restoreEntry(database, entry.id));
    },
  });

  const isClosing = data === null && deletion.variables?.id === entryId;
  return {
    query: { data: isClosing ? deletion.variables : data, isError, refetch },
    deleteWithUndo: deletion.mutate,
  };
}
