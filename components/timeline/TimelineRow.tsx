import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

const NODE_SIZE = 9;
const CONNECTOR_X = 5;

interface TimelineRowProps extends PropsWithChildren {
  node?: 'filled' | 'outlined';
  isDashed?: boolean;
  /** Starts the connector at the node instead of the top of the row. */
  isFirst?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Indents its children beside one segment of the timeline's connector. */
export function TimelineRow({
  node,
  isDashed,
  isFirst,
  style,
  children,
}: TimelineRowProps): ReactNode {
  const { palette } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.connector, !isDashed && styles.solid, isFirst && styles.fromNode]}>
        {isDashed && (
          <Svg width={1} height="100%">
            <Line
              x1={0.5}
              x2={0.5}
              y1={0}
              y2="100%"
              stroke={palette.accent}
              strokeDasharray="3 3"
            />
          </Svg>
        )}
      </View>
      {node && <View style={[styles.node, styles[node]]} />}
      <View style={style}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette, isAnimated }) => ({
  row: { justifyContent: 'center', paddingLeft: spacing.xxl },
  connector: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CONNECTOR_X,
    width: 1,
    opacity: isAnimated ? 0.6 : 0.36,
  },
  solid: { backgroundColor: palette.accent },
  fromNode: { top: '50%' },
  node: {
    position: 'absolute',
    left: CONNECTOR_X - (NODE_SIZE - 1) / 2,
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.round,
  },
  filled: {
    backgroundColor: palette.accent,
    boxShadow: `0 0 8px ${applyAlpha(palette.accent, 0.6)}`,
  },
  outlined: { borderWidth: 1, borderColor: palette.accent, backgroundColor: palette.background },
}));
