import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

/** Backs Upgrade's headline and terms with the card color. `hasGap` leaves the scene between clear. */
export function SceneScrim({ hasGap }: { hasGap: boolean }): ReactNode {
  const { surface, background } = useTheme().palette;
  const gapColor = hasGap ? applyAlpha(surface, 0) : surface;
  return (
    <LinearGradient
      colors={[surface, gapColor, gapColor, surface, background]}
      locations={[0.23, 0.34, 0.5, 0.76, 1]}
      style={styles.scrim}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
