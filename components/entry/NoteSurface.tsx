import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';

interface NoteSurfaceProps extends PropsWithChildren {
  edge?: 'top' | 'bottom';
}

/** One slice of the card that holds a virtualized note over an animated scene. */
export function NoteSurface({ edge, children }: NoteSurfaceProps): ReactNode {
  const { isAnimated } = useTheme();
  const styles = useStyles();
  return (
    <View style={isAnimated ? [styles.card, edge && styles[edge]] : styles.plain}>{children}</View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  plain: { paddingHorizontal: spacing.xs },
  card: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  top: {
    minHeight: radii.card,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    marginTop: spacing.md,
  },
  bottom: {
    height: radii.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
