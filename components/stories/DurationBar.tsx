import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { fixedColors } from '@/constants/palettes';
import { radii } from '@/constants/theme';
import { getBarProgress } from '@/hooks/stories/useBarAnimation';
import { useTheme } from '@/hooks/theme/useTheme';
import { calculateBarGeometry, type DateScale } from '@/models/durationBar';
import type { StoryOverview } from '@/models/story';
import { applyAlpha, compositeColors } from '@/utils/color';

import { Ticks } from './Ticks';

const TICK_WIDTH = 2;

interface DurationBarProps {
  story: Pick<StoryOverview, 'color' | 'entryDates'>;
  scale: DateScale;
  height: number;
  /** From `useBarAnimation`. */
  elapsedMs: SharedValue<number>;
  /** Staggers the animation within a list. */
  barIndex?: number;
}

/** Decorative: the enclosing row or card carries the accessibility label. */
export function DurationBar({
  story: { color, entryDates },
  scale,
  height,
  elapsedMs,
  barIndex = 0,
}: DurationBarProps): ReactNode {
  const { palette } = useTheme();
  const { left, width, tickOffsets } = useMemo(
    () => calculateBarGeometry(scale, entryDates, height),
    [scale, entryDates, height],
  );
  // A percentage, so that a recycled row takes its new width in the same frame as its text.
  const growthStyle = useAnimatedStyle(() => ({
    width: `${100 * getBarProgress(elapsedMs.get(), barIndex)}%`,
  }));
  const tickHeight = height / 2 - TICK_WIDTH;

  return (
    <View aria-hidden style={{ left, width, height }}>
      <Animated.View style={[styles.mask, { minWidth: height }, growthStyle]}>
        <LinearGradient
          colors={[compositeColors(applyAlpha(color, 0.78), palette.surfaceRaised), color]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ width, height }}
        >
          <Svg width={width} height={height}>
            <Ticks
              offsets={tickOffsets}
              top={(height - tickHeight) / 2}
              height={tickHeight}
              width={TICK_WIDTH}
              color={fixedColors.onPhoto}
            />
          </Svg>
        </LinearGradient>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ mask: { overflow: 'hidden', borderRadius: radii.round } });
