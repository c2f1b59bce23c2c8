import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeBackground } from '@/components/themes/ThemeBackground';
import { useIsCompactUpgrade } from '@/hooks/pro/useIsCompactUpgrade';
import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

/** The theme's background. Over a scene, the card color backs the headline and the terms. */
export function UpgradeBackground(): ReactNode {
  const { themeId, palette, isAnimated } = useTheme();
  const isCompact = useIsCompactUpgrade();
  const { surface, background } = palette;
  // Compact content scrolls, so its text can be anywhere on the screen.
  const gapColor = isCompact ? surface : applyAlpha(surface, 0);
  // Sunset's horizon is low, where the plans would hide the sun.
  const isRaised = themeId === 'sunset' && !isCompact;

  return (
    <>
      <View style={[styles.layer, isRaised && styles.raised]}>
        <ThemeBackground />
        {isRaised && (
          <LinearGradient
            colors={[applyAlpha(background, 0), background]}
            locations={[0.78, 0.98]}
            style={styles.layer}
          />
        )}
      </View>
      {isAnimated && (
        <LinearGradient
          colors={[surface, gapColor, gapColor, surface, background]}
          locations={[0.22, 0.31, 0.5, 0.76, 1]}
          style={styles.layer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, width: '100%', height: '100%', pointerEvents: 'none' },
  raised: { top: '-38%' },
});
