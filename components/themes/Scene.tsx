import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palettes } from '@/constants/palettes';
import { useSceneFrame } from '@/hooks/theme/useSceneFrame';
import { useScreenDepth } from '@/hooks/theme/useScreenDepth';
import type { AnimatedThemeId } from '@/models/theme';
import { scenes } from '@/shaders/scenes';

import { compileScene } from './compileScene';
import { ShaderCanvas } from './ShaderCanvas';

/** A back swipe reveals the screen at depth 1. Deeper screens release their canvas. */
const MAX_CANVAS_DEPTH = 1;

/** Fills its parent with a live scene, or with the theme's gradient if the shader fails to compile. */
export function Scene({ themeId }: { themeId: AnimatedThemeId }): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewRef = useRef<View>(null);
  const frame = useSceneFrame();
  const hasCanvas = useScreenDepth() <= MAX_CANVAS_DEPTH && width > 0 && height > 0;
  const effect = compileScene(themeId);

  // onLayout arrives after the first paint, which would open a pushed screen on the bare gradient.
  useLayoutEffect(() => {
    viewRef.current?.measure((_x, _y, viewWidth, viewHeight) =>
      setSize({ width: viewWidth, height: viewHeight }),
    );
  }, []);

  return (
    <View
      ref={viewRef}
      aria-hidden
      testID={`scene-${themeId}`}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.scene}
    >
      <LinearGradient colors={palettes[themeId].widgetGradient} style={StyleSheet.absoluteFill} />
      {effect && hasCanvas && (
        <ShaderCanvas
          effect={effect}
          stillPhase={scenes[themeId].stillPhase}
          frame={frame}
          width={width}
          height={height}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
