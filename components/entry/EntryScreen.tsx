import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEntryView } from '@/hooks/entry/useEntryView';
import { navigateBack } from '@/hooks/navigateBack';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateStyle } from '@/models/formatter';
import type { LocalDate } from '@/models/localDate';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EditEntryButton } from './EditEntryButton';
import { EntryContent } from './EntryContent';
import { EntryPager } from './EntryPager';

/** Changes the current route, so that Back leaves Entry View after any number of steps. */
function selectEntry(entryId: string): void {
  router.setParams({ entryId });
}

/** A date of another year includes that year, which leaves no room for full names. */
function getTitleStyle(localDate: LocalDate, today: LocalDate): DateStyle {
  return localDate.slice(0, 4) === today.slice(0, 4) ? 'longWithWeekday' : 'shortWithWeekday';
}

export function EntryScreen({ entryId }: { entryId: string }): ReactNode {
  const { formatDate, formatTime, today } = useFormatter();
  const { query, deleteWithUndo } = useEntryView(entryId, navigateBack);

  return (
    <Screen>
      <QueryContent query={query} fallbackHeader={<ScreenHeader />}>
        {(entry) => (
          <>
            <ScreenHeader
              title={formatDate(entry.localDate, getTitleStyle(entry.localDate, today))}
              subtitle={`${formatTime(entry)} · ${entry.projectName}`}
              trailing={<DeleteEntryButton entry={entry} onConfirm={deleteWithUndo} />}
            />
            <EntryContent entry={entry} />
            <ActionBar layout="split">
              <EntryPager entry={entry} onSelectEntry={selectEntry} />
              <EditEntryButton entryId={entry.id} variant="primary" />
            </ActionBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
