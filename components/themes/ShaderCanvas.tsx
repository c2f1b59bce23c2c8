import { Canvas, Fill, Shader, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { SceneFrame } from '@/models/sceneClock';
import { SCENE_LOOP_DURATION_MS } from '@/shaders/scenes';
import { createUniforms } from '@/shaders/uniforms';

const MAX_PIXEL_RATIO = 2;

interface ShaderCanvasProps {
  effect: SkRuntimeEffect;
  stillPhase: number;
  frame: SharedValue<SceneFrame>;
  width: number;
  height: number;
}

/** Memoized, because Skia draws a frame whenever its Canvas renders. */
export const ShaderCanvas = memo(function ShaderCanvas({
  effect,
  stillPhase,
  frame,
  width,
  height,
}: ShaderCanvasProps): ReactNode {
  const uniforms = useDerivedValue(() => {
    const { elapsedMs, scrollOffset } = frame.get();
    const phase = (stillPhase + elapsedMs / SCENE_LOOP_DURATION_MS) % 1;
    return createUniforms({ width, height, phase, scrollOffset });
  });

  // A canvas always has the display's density, so a smaller one is drawn and then enlarged.
  const scale = Math.max(1, PixelRatio.get() / MAX_PIXEL_RATIO);
  const canvasSize = { width: Math.ceil(width / scale), height: Math.ceil(height / scale) };

  return (
    <View style={[styles.container, canvasSize, { transform: [{ scale }] }]}>
      <Canvas colorSpace="srgb" style={canvasSize}>
        <Fill dither>
          <Shader source={effect} uniforms={uniforms} transform={[{ scale: 1 / scale }]} />
        </Fill>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
