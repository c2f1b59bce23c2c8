import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/hooks/theme/useTheme';
import type { DateAxis } from '@/models/dateAxis';
import { applyAlpha } from '@/utils/color';

import { Ticks } from './Ticks';

const HEIGHT = 28;

/** Repeats the major ticks of `axis` and its marker for today behind a bar. */
export function AxisGrid({ axis, children }: PropsWithChildren<{ axis: DateAxis }>): ReactNode {
  const { palette } = useTheme();
  const { width } = axis.scale;
  return (
    <View aria-hidden style={styles.grid}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Line x1={0} x2={width} y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={palette.border} />
        <Ticks
          offsets={axis.majorTicks.map(({ offset }) => offset)}
          top={0}
          height={HEIGHT}
          color={applyAlpha(palette.textTertiary, 0.3)}
        />
        <Ticks
          offsets={[axis.todayOffset]}
          top={0}
          height={HEIGHT}
          color={applyAlpha(palette.accent, 0.7)}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { height: HEIGHT, justifyContent: 'center', pointerEvents: 'none' },
});
