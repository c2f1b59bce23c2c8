import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

/** Keeps text outside a card legible over an animated scene. In Classic it draws nothing. */
export function LabelBacking({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().backing, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ palette, isAnimated }) => ({
  backing: isAnimated
    ? {
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radii.container,
        backgroundColor: palette.surface,
      }
    : {},
}));
