import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProjectFilter } from '@/components/projects/ProjectFilter';
import { ActionBar } from '@/components/ui/ActionBar';
import { NewEntryButton } from '@/components/ui/NewEntryButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/theme';
import { useEntryCounts } from '@/hooks/calendar/useEntryCounts';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type CalendarSelection, getYear } from '@/models/calendar';
import type { ProjectOverview } from '@/models/project';

import { MonthSheet } from './MonthSheet';
import { YearCard } from './YearCard';
import { YearStepper } from './YearStepper';

const MAX_CONTENT_WIDTH = 1100;

export function YearCalendar({ projects }: { projects: ProjectOverview[] }): ReactNode {
  const { today } = useFormatter();
  const flexWrap = useIsLargeText() ? 'wrap' : 'nowrap';
  const isFocused = useIsFocused();
  const { paddingHorizontal } = useContentPadding(MAX_CONTENT_WIDTH);
  const contentWidth = useWindowDimensions().width - 2 * paddingHorizontal;

  const [year, setYear] = useState(getYear(today));
  const [selection, setSelection] = useState<CalendarSelection | null>(null);
  const [selectedProjectId, setSelectedProjectId] = useState<string>();
  // The filter lapses when its project is deleted.
  const projectId = projects.find(({ id }) => id === selectedProjectId)?.id;
  const countsQuery = useEntryCounts({ year, projectId });

  const changeSelection = useCallback((nextSelection: CalendarSelection) => {
    setSelection(nextSelection);
    setYear(getYear(nextSelection.monthStart));
  }, []);

  return (
    <>
      <ScreenScrollView maxContentWidth={MAX_CONTENT_WIDTH}>
        <View style={[styles.controls, { flexWrap }]}>
          <YearStepper year={year} onChange={setYear} />
          <ProjectFilter projectId={projectId} onChange={setSelectedProjectId} />
        </View>
        <QueryContent query={countsQuery}>
          {(counts) => <YearCard {...counts} width={contentWidth} onSelect={changeSelection} />}
        </QueryContent>
      </ScreenScrollView>
      <ActionBar layout="end">
        <NewEntryButton projectId={projectId} />
      </ActionBar>
      {/* The sheet would cover an entry that it opens, so it closes until the user returns. */}
      {isFocused && selection && countsQuery.data && (
        <MonthSheet
          selection={selection}
          entryCounts={countsQuery.data.entryCounts}
          projectId={projectId}
          onSelect={changeSelection}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
