import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

export function ThemeBackground(): ReactNode {
  const { palette } = useTheme();
  return (
    <LinearGradient
      colors={[applyAlpha(palette.accent, 0.1), applyAlpha(palette.accent, 0)]}
      style={styles.gradient}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
});
