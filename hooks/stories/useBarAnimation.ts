import { useEffect } from 'react';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/constants/theme';
import { useDeviceState } from '@/hooks/useDeviceState';

const STAGGER_MS = 40;
const MAX_DELAY_MS = 400;
const TOTAL_DURATION_MS = durations.long + MAX_DELAY_MS;

/**
 * Returns the elapsed milliseconds of the grow-in animation. The bars of a list share it, so that
 * a row that mounts during scrolling does not animate again.
 */
export function useBarAnimation(): SharedValue<number> {
  const isReducedMotion = useDeviceState((state) => state.isReducedMotion);
  const elapsedMs = useSharedValue(isReducedMotion ? TOTAL_DURATION_MS : 0);
  useEffect(() => {
    elapsedMs.set(
      withTiming(TOTAL_DURATION_MS, { duration: TOTAL_DURATION_MS, easing: Easing.linear }),
    );
  }, [elapsedMs]);
  return elapsedMs;
}

/** Returns the visible fraction of the bar at `barIndex`, with a cubic ease-out. */
export function getBarProgress(elapsedMs: number, barIndex: number): number {
  'worklet';
  const delayMs = Math.min(barIndex * STAGGER_MS, MAX_DELAY_MS);
  const linearProgress = clamp((elapsedMs - delayMs) / durations.long, 0, 1);
  return 1 - (1 - linearProgress) ** 3;
}
