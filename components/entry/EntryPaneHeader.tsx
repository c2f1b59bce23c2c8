import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayNumber } from '@/components/timeline/DayNumber';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { EntryDetail } from '@/models/entry';
import { calculateDayNumber } from '@/models/localDate';

import { DeleteEntryButton } from './DeleteEntryButton';

export const PANE_MARGIN = 48;

interface EntryPaneHeaderProps {
  entry: EntryDetail;
  hasDayNumber: boolean;
  onDelete: (entry: EntryDetail) => void;
}

export function EntryPaneHeader({
  entry,
  hasDayNumber,
  onDelete,
}: EntryPaneHeaderProps): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const dayNumber = calculateDayNumber(entry.projectStartDate, entry.localDate);

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant="heading">
          {formatDate(entry.localDate, 'longWithWeekday')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTime(entry)}
        </AppText>
      </View>
      {hasDayNumber && dayNumber !== null && <DayNumber dayNumber={dayNumber} />}
      <DeleteEntryButton key={entry.id} entry={entry} onConfirm={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: PANE_MARGIN,
    paddingRight: PANE_MARGIN - spacing.md,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
