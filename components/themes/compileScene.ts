import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { attempt, memoize } from 'es-toolkit';

import type { AnimatedThemeId } from '@/models/theme';
import { scenes } from '@/shaders/scenes';

/** Compiles each shader once per process. Returns null if Skia rejects it. */
export const compileScene = memoize((themeId: AnimatedThemeId): SkRuntimeEffect | null => {
  const [, effect] = attempt(() => Skia.RuntimeEffect.Make(scenes[themeId].source));
  return effect;
});
