import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { EntryListItem } from '@/models/entry';
import { listEntries } from '@/services/journal/entryQueries';

const PAGE_SIZE = 20;

interface EntryRowGroupProps {
  entryIds: string[];
  renderRow: (entry: EntryListItem) => ReactNode;
}

/** A card of entries, newest first. It is not virtualized, so it loads more only on request. */
export function EntryRowGroup({ entryIds, renderRow }: EntryRowGroupProps): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // The extra row tells whether another page exists.
  const listQuery = { entryIds, limit: rowCount + 1 };
  const query = useRecordQuery(
    ['entries', listQuery],
    (database) => listEntries(database, listQuery),
    {
      placeholderData: keepPreviousData,
    },
  );

  return (
    <QueryContent query={query}>
      {(entries) => (
        <RowGroup>
          {entries.slice(0, rowCount).map((entry) => (
            <View key={entry.id}>{renderRow(entry)}</View>
          ))}
          {entries.length > rowCount && (
            <Button
              variant="text"
              label={t('obstacles.showMore')}
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
    </QueryContent>
  );
}
