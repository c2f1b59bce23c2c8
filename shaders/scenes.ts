import type { AnimatedThemeId } from '@/models/theme';

import { commonSource } from './common';
import { forestSource } from './forest';
import { oceanDeepSource } from './oceanDeep';
import { rainbowSource } from './rainbow';
import { starryNightSource } from './starryNight';
import { sunsetSource } from './sunset';
import { topographySource } from './topography';

interface Scene {
  /** Complete SkSL with the uniforms `resolution`, `phase` and `scrollOffset`. */
  source: string;
  /** The `phase` to draw while animation is stopped. */
  stillPhase: number;
}

/** The time in which the `phase` uniform runs from 0 to 1. */
export const SCENE_LOOP_DURATION_MS = 120_000;

export const scenes: Record<AnimatedThemeId, Scene> = {
  topography: { source: commonSource + topographySource, stillPhase: 0.01 },
  rainbow: { source: commonSource + rainbowSource, stillPhase: 0.2 },
  starryNight: { source: commonSource + starryNightSource, stillPhase: 0.256 },
  sunset: { source: commonSource + sunsetSource, stillPhase: 0.33 },
  oceanDeep: { source: commonSource + oceanDeepSource, stillPhase: 0.255 },
  forest: { source: commonSource + forestSource, stillPhase: 0.325 },
};
