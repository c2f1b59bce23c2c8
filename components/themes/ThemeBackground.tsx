import { uniq } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';
import { type Theme, useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

import { HeaderOverlay } from './HeaderOverlay';
import { Scene } from './Scene';

// A fade moves nothing, so it also plays under reduced motion.
const CROSS_FADE = { duration: durations.long, reduceMotion: ReduceMotion.Never };

function BackgroundLayer({ theme, isActive }: { theme: Theme; isActive: boolean }): ReactNode {
  const { themeId, palette } = theme;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isActive ? 1 : 0, CROSS_FADE) }));

  return (
    <Animated.View
      testID={`background-${theme.paletteId}`}
      needsOffscreenAlphaCompositing
      style={[styles.layer, { backgroundColor: palette.background }, fadeStyle]}
    >
      {themeId === 'classic' ? (
        <LinearGradient
          colors={[palette.headerOverlay, applyAlpha(palette.headerOverlay, 0)]}
          style={styles.classicGradient}
        />
      ) : (
        <>
          <Scene themeId={themeId} />
          <HeaderOverlay color={palette.headerOverlay} />
        </>
      )}
    </Animated.View>
  );
}

/** The theme's background. After a change, the previous one fades out above the new one. */
export const ThemeBackground = memo(function ThemeBackground(): ReactNode {
  const activeTheme = useTheme();
  const [layerThemes, setLayerThemes] = useState([activeTheme]);
  if (layerThemes[0] !== activeTheme) setLayerThemes(uniq([activeTheme, ...layerThemes]));
  const isFading = layerThemes.length > 1;

  useEffect(() => {
    if (!isFading) return undefined;
    const timeout = setTimeout(() => setLayerThemes([activeTheme]), CROSS_FADE.duration);
    return () => clearTimeout(timeout);
  }, [activeTheme, isFading]);

  return layerThemes.map((theme) => (
    <BackgroundLayer key={theme.paletteId} theme={theme} isActive={theme === activeTheme} />
  ));
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  classicGradient: { height: 320 },
});
