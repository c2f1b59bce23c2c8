import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useFormatter } from '@/hooks/useFormatter';
import { calculateDayNumber, type LocalDate } from '@/models/localDate';

import { DayNumber } from './DayNumber';
import { TimelineRow } from './TimelineRow';

interface DateHeaderProps {
  localDate: LocalDate;
  projectStartDate: LocalDate;
  isFirst: boolean;
}

export function DateHeader({ localDate, projectStartDate, isFirst }: DateHeaderProps): ReactNode {
  const { formatDate, formatRelativeDate } = useFormatter();
  const styles = useStyles();
  const title = formatRelativeDate(localDate, 'long');
  const isTitleRelative = title !== formatDate(localDate, 'long');
  const dayNumber = calculateDayNumber(projectStartDate, localDate);

  return (
    <TimelineRow node="filled" isFirst={isFirst}>
      <View accessible role="heading" style={styles.header}>
        <LabelBacking style={styles.date}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textTertiary">
            {formatDate(localDate, isTitleRelative ? 'shortWithWeekday' : 'weekday')}
          </AppText>
        </LabelBacking>
        {dayNumber !== null && (
          <LabelBacking>
            <DayNumber dayNumber={dayNumber} />
          </LabelBacking>
        )}
      </View>
    </TimelineRow>
  );
}

const useStyles = createStyleHook(({ isAnimated }) => ({
  header: {
    minHeight: isAnimated ? 50 : 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  date: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
}));
