import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

import { Sweep } from './Sweep';

const LOOP_DURATION_MS = 1400;
const PARAGRAPH_LINE_WIDTHS = [
  ['100%', '94%', '98%', '62%'],
  ['97%', '100%', '88%', '40%'],
] as const;

export function SummarySkeleton({ isAnimated }: { isAnimated: boolean }): ReactNode {
  const { accent } = useTheme().palette;
  const styles = useStyles();
  const highlight = (
    <Sweep durationMs={LOOP_DURATION_MS} startPercent={-50}>
      <LinearGradient
        colors={[applyAlpha(accent, 0), applyAlpha(accent, 0.3), applyAlpha(accent, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.highlight}
      />
    </Sweep>
  );

  return PARAGRAPH_LINE_WIDTHS.map((widths, index) => (
    <View key={index} style={styles.paragraph}>
      {widths.map((width) => (
        <View key={width} style={[styles.line, { width }]}>
          {isAnimated && highlight}
        </View>
      ))}
    </View>
  ));
}

const useStyles = createStyleHook(({ palette }) => ({
  paragraph: { gap: 13, paddingTop: spacing.md },
  line: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: applyAlpha(palette.textPrimary, 0.07),
  },
  highlight: { width: '50%', height: '100%' },
}));
