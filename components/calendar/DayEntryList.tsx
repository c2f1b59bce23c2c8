import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { EntryRow } from '@/components/ui/EntryRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { SheetList } from '@/components/ui/sheet/SheetList';
import { spacing } from '@/constants/theme';
import { useEntries } from '@/hooks/journalQueries';
import { openEntry } from '@/hooks/openEntry';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalDate } from '@/models/localDate';

interface DayEntryListProps {
  localDate: LocalDate;
  entryCount: number;
  projectId: string | undefined;
  /** Scrolls with the entries, so that they have room on a small phone. */
  header: ReactNode;
}

export function DayEntryList({
  localDate,
  entryCount,
  projectId,
  header,
}: DayEntryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const entriesQuery = useEntries({
    localDate,
    projectId,
    order: 'oldestFirst',
    limit: entryCount,
  });

  return (
    <SheetList
      data={entriesQuery.data ?? []}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={
        <>
          {header}
          <Divider />
          <View style={styles.heading}>
            <AppText role="heading" variant="heading">
              {formatDate(localDate, 'longWithWeekday')}
            </AppText>
            {entryCount > 0 && (
              <AppText variant="label" color="accent">
                {t('common.entryCount', { count: entryCount })}
              </AppText>
            )}
          </View>
        </>
      }
      ListEmptyComponent={
        <QueryContent query={entriesQuery}>
          {() => (
            <AppText variant="quote" color="textSecondary" style={styles.item}>
              {t('calendar.emptyDay')}
            </AppText>
          )}
        </QueryContent>
      }
      renderItem={({ item: entry, index }) => (
        <View style={styles.item}>
          {index > 0 && <Divider />}
          <EntryRow
            entry={entry}
            caption={`${formatTime(entry)} · ${entry.projectName}`}
            onPress={() => openEntry(entry.id)}
            style={styles.entry}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  item: { marginHorizontal: spacing.xl },
  entry: { paddingHorizontal: 0 },
});
