import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { type ActivityBucket, createActivityBuckets, findBucket } from '@/models/activityChart';
import type { EntryOrder } from '@/models/entry';
import type { LocalDate } from '@/models/localDate';
import type { ActivityDay } from '@/models/project';
import { applyAlpha } from '@/utils/color';

/** Fewer ticks than this are too far apart to read as an axis without a baseline. */
const MIN_AXIS_TICK_COUNT = 30;

interface ActivityChartProps {
  /** Oldest first, as `useActivityDays` returns them. */
  days: ActivityDay[];
  /** Extends the chart back to this date. */
  startDate?: LocalDate;
  order?: EntryOrder;
  selectedDate?: LocalDate;
}

function Tick({ bucket, isSelected }: { bucket: ActivityBucket; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const storyColor = bucket.days.find((day) => day.storyColor)?.storyColor;
  return (
    <View
      style={[
        styles.tick,
        bucket.days.length > 0 && styles.activeTick,
        storyColor ? { backgroundColor: storyColor } : null,
        isSelected && styles.selectedTick,
      ]}
    />
  );
}

/** One tick per date, or per bucket of dates in a long project. It is decorative. */
export function ActivityChart({
  days,
  startDate,
  order = 'oldestFirst',
  selectedDate,
}: ActivityChartProps): ReactNode {
  const styles = useStyles();
  const buckets = useMemo(() => createActivityBuckets(days, startDate), [days, startDate]);
  const selectedBucket = selectedDate ? findBucket(buckets, selectedDate) : undefined;

  return (
    <View aria-hidden style={[styles.chart, order === 'newestFirst' && styles.reversed]}>
      {buckets.length < MIN_AXIS_TICK_COUNT && <View style={styles.baseline} />}
      {buckets.map((bucket) => (
        <Tick key={bucket.lastDate} bucket={bucket} isSelected={bucket === selectedBucket} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  chart: {
    minHeight: 16,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  reversed: { flexDirection: 'row-reverse' },
  baseline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: palette.border,
  },
  tick: {
    width: 2,
    height: 5,
    borderRadius: 1,
    backgroundColor: applyAlpha(palette.textPrimary, 0.22),
  },
  activeTick: { height: 16, backgroundColor: palette.textSecondary },
  selectedTick: {
    height: 28,
    backgroundColor: palette.accent,
    boxShadow: `0 0 8px ${palette.accent}`,
  },
}));
