import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { applyAlpha } from '@/utils/color';

interface ActionBarProps extends PropsWithChildren {
  /**
   * `fill`: full-width buttons. `end`: one button at the trailing edge.
   * `split`: a control at each edge. `group`: a centered pair in one container.
   */
  layout?: 'fill' | 'end' | 'split' | 'group';
}

/** Holds a screen's main actions above the bottom inset, over its scrolling content. */
export function ActionBar({ layout = 'fill', children }: ActionBarProps): ReactNode {
  const { palette, isAnimated } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const styles = useStyles();
  const padding = {
    paddingBottom: bottomInset,
    paddingHorizontal: spacing.lg + Math.max(insets.left, insets.right),
  };

  return (
    <View style={[styles.bar, padding]}>
      <LinearGradient
        colors={[
          applyAlpha(palette.background, 0),
          applyAlpha(palette.background, isAnimated ? 0.7 : 0.96),
        ]}
        locations={[0, 0.75]}
        style={styles.gradient}
      />
      <View style={[styles.actions, styles[layout]]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  actions: { gap: spacing.sm, pointerEvents: 'box-none' },
  fill: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  end: { alignItems: 'flex-end' },
  split: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.xs,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
