import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { applyAlpha } from '@/utils/color';

// Screen readers announce the library's own background and handle as sliders, which do nothing.

export const HANDLE_HEIGHT = 20;

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surfaceRaised,
    boxShadow: `0 -1px 0 ${applyAlpha(palette.accent, 0.3)}`,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 42,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: applyAlpha(palette.textPrimary, 0.22),
  },
}));
