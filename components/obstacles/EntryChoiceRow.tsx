import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { ChoiceRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { getEntryLabel } from '@/locales/getEntryLabel';
import type { EntryListItem } from '@/models/entry';

export type EntryChoice = Pick<
  EntryListItem,
  'id' | 'title' | 'preview' | 'photoIds' | 'localDate'
>;

export interface EntrySelectionProps {
  selectedIds: string[];
  onChange: (entryIds: string[]) => void;
}

export function EntryChoiceRow({
  entry,
  selectedIds,
  onChange,
}: EntrySelectionProps & { entry: EntryChoice }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  return (
    <ChoiceRow
      role="checkbox"
      title={getEntryLabel(entry)}
      titleLineCount={1}
      subtitle={formatRelativeDate(entry.localDate, 'short')}
      leading={<Thumbnail photoId={entry.photoIds[0]} size={40} />}
      isChecked={selectedIds.includes(entry.id)}
      onPress={() => onChange(xor(selectedIds, [entry.id]))}
    />
  );
}
