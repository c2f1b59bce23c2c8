import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEntryView } from '@/hooks/entry/useEntryView';
import { navigateBack } from '@/hooks/navigateBack';
import { useBarWidth } from '@/hooks/useBarWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { getYear } from '@/models/calendar';
import type { LocalDate } from '@/models/localDate';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EditEntryButton } from './EditEntryButton';
import { EntryContent } from './EntryContent';
import { EntryPager } from './EntryPager';

const MIN_WIDTH_FOR_FULL_DATE = 320;

/** Changes the current route, so that Back leaves Entry View after any number of steps. */
function selectEntry(entryId: string): void {
  router.setParams({ entryId });
}

export function EntryScreen({ entryId }: { entryId: string }): ReactNode {
  const { formatDate, formatTime, today } = useFormatter();
  const { query, deleteWithUndo } = useEntryView(entryId, navigateBack);
  const barWidth = useBarWidth();

  function formatTitle(localDate: LocalDate): string {
    // A date of another year includes that year, which leaves no room for full names.
    const isCurrentYear = getYear(localDate) === getYear(today);
    const hasFullNames = isCurrentYear && barWidth >= MIN_WIDTH_FOR_FULL_DATE;
    return formatDate(localDate, hasFullNames ? 'longWithWeekday' : 'shortWithWeekday');
  }

  return (
    <Screen>
      <QueryContent query={query} fallbackHeader={<ScreenHeader />}>
        {(entry) => (
          <>
            <ScreenHeader
              title={formatTitle(entry.localDate)}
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
