import { useState } from 'react';
import {
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/constants/theme';

import { useScrollOffset } from './useScreenScroll';

const BAR_HEIGHT = 52;
/** Until the first layout: the height at the default text size on a typical phone. */
const ESTIMATED_EXPANDED_HEIGHT = 332;

/** The values of `expansion` between which the expanded header fades in. */
export const EXPANDED_FADE_RANGE = [24, 96];
/** The values of `expansion` between which the collapsed header fades out. */
export const COLLAPSED_FADE_RANGE = [0, 36];
const COLLAPSE_THRESHOLD = 60;

export interface CollapsingHeader {
  /** The visible height of the expanded header below the bar: 0 when it has collapsed. */
  expansion: DerivedValue<number>;
  isCollapsed: boolean;
  /** The height of the bar, including the top inset. */
  collapsedHeight: number;
  expandedHeight: number;
  setExpandedHeight: (height: number) => void;
}

/** Follows the screen's scroll offset on the UI thread. It stays collapsed unless `canExpand`. */
export function useCollapsingHeader(canExpand: boolean): CollapsingHeader {
  const screenOffset = useScrollOffset();
  const collapsedHeight = useSafeAreaInsets().top + BAR_HEIGHT;
  const [expandedHeight, setExpandedHeight] = useState(ESTIMATED_EXPANDED_HEIGHT);
  const [isCollapsed, setIsCollapsed] = useState(!canExpand);

  // Holds its last value while the header collapses for another tab, which has its own offset.
  const scrollOffset = useSharedValue(0);
  useAnimatedReaction(
    () => (canExpand ? screenOffset.get() : null),
    (offset) => {
      if (offset !== null) scrollOffset.set(offset);
    },
  );

  const expansionRatio = useDerivedValue(() =>
    withTiming(canExpand ? 1 : 0, { duration: durations.medium }),
  );
  const expansion = useDerivedValue(
    () => expansionRatio.get() * Math.max(0, expandedHeight - collapsedHeight - scrollOffset.get()),
  );

  useAnimatedReaction(
    () => expansion.get() < COLLAPSE_THRESHOLD,
    (isBelowThreshold, wasBelowThreshold) => {
      if (isBelowThreshold !== wasBelowThreshold) scheduleOnRN(setIsCollapsed, isBelowThreshold);
    },
  );

  return { expansion, isCollapsed, collapsedHeight, expandedHeight, setExpandedHeight };
}
