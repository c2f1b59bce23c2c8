import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SweepProps extends PropsWithChildren {
  durationMs: number;
  /** The first offset, as a percentage of the parent's width. The last offset is 100. */
  startPercent: number;
  /** Travels back instead of jumping to the start. */
  alternates?: boolean;
}

/** A layer the size of its parent that moves its children across the parent in a loop. */
export function Sweep({
  durationMs,
  startPercent,
  alternates = false,
  children,
}: SweepProps): ReactNode {
  const offsetPercent = useSharedValue(startPercent);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, { duration: durationMs }), -1, alternates));
  }, [offsetPercent, durationMs, alternates]);

  return <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>{children}</Animated.View>;
}
