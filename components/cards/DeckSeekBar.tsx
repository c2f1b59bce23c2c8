import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ActivityChart } from '@/components/timeline/ActivityChart';
import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import { createActivityBuckets } from '@/models/activityChart';
import { findAdjacentBucketDate, findDateAtFraction } from '@/models/deck';
import type { LocalDate } from '@/models/localDate';
import type { ActivityDay } from '@/models/project';

const CHART_INSET = 10;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DeckSeekBarProps {
  days: ActivityDay[];
  selectedDate: LocalDate;
  onSelectDate: (localDate: LocalDate) => void;
}

function AxisLabel({ day }: { day: ActivityDay | undefined }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  return (
    <AppText variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {day && formatRelativeDate(day.localDate, 'short')}
    </AppText>
  );
}

/** The activity chart as a slider: a tap or a drag selects the nearest date that has entries. */
export function DeckSeekBar({ days, selectedDate, onSelectDate }: DeckSeekBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const styles = useStyles();
  const { paddingHorizontal } = useContentPadding();
  const chartX = paddingHorizontal + CHART_INSET;
  const chartWidth = usePaneWidth() - 2 * chartX;
  const buckets = useMemo(() => createActivityBuckets(days), [days]);

  function selectDate(localDate: LocalDate | undefined): void {
    if (!localDate || localDate === selectedDate) return;
    playHaptic('selection');
    onSelectDate(localDate);
  }

  function seekToTouch({ x }: { x: number }): void {
    selectDate(findDateAtFraction(buckets, (x - chartX) / chartWidth));
  }

  const gesture = Gesture.Pan()
    .withTestId('deckSeek')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('cards.seek')}
        aria-valuetext={formatRelativeDate(selectedDate, 'long')}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          selectDate(findAdjacentBucketDate(buckets, selectedDate, step));
        }}
        collapsable={false}
        style={{ paddingHorizontal }}
      >
        <View style={styles.bar}>
          <ActivityChart days={days} order="newestFirst" selectedDate={selectedDate} />
          <View style={styles.labels}>
            <AxisLabel day={days.at(-1)} />
            {days.length > 1 && <AxisLabel day={days.at(0)} />}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ palette, isAnimated }) => ({
  bar: {
    gap: 6,
    paddingHorizontal: CHART_INSET,
    paddingVertical: isAnimated ? 6 : 0,
    borderRadius: radii.thumbnail,
    backgroundColor: isAnimated ? palette.surface : undefined,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
