import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

/** An overlay, so that the wider border of the selected theme does not resize its preview. */
export function ChoiceOutline({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.outline, isSelected && styles.selected]} />;
}

const useStyles = createStyleHook(({ palette }) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    pointerEvents: 'none',
  },
  selected: { borderWidth: 2, borderColor: palette.accent },
}));
