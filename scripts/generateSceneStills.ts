import { writeFileSync } from 'node:fs';

import { ANIMATED_THEME_IDS, type AnimatedThemeId } from '@/models/theme';
import { scenes } from '@/shaders/scenes';

import { encodeJpeg, renderScene } from './renderScene';

const PIXEL_RATIO = 3;
const JPEG_QUALITY = 86;

/** Points. */
const STILL_SIZES = {
  landscape: { width: 360, height: 200 },
  square: { width: 170, height: 170 },
};

type StillFormat = keyof typeof STILL_SIZES;

/** The size of the canvas that lays the scene out, and the origin of the still within it. */
interface Framing {
  width: number;
  height: number;
  x: number;
  y: number;
}

const FRAMINGS: Record<AnimatedThemeId, Record<StillFormat, Framing>> = {
  topography: {
    landscape: { width: 400, height: 380, x: 40, y: 0 },
    square: { width: 200, height: 300, x: 26, y: 0 },
  },
  rainbow: {
    landscape: { width: 400, height: 270, x: 20, y: 42 },
    square: { width: 230, height: 200, x: 30, y: 28 },
  },
  starryNight: {
    landscape: { width: 400, height: 300, x: 0, y: 94 },
    square: { width: 200, height: 250, x: 15, y: 76 },
  },
  sunset: {
    landscape: { width: 400, height: 300, x: 20, y: 96 },
    square: { width: 200, height: 230, x: 20, y: 60 },
  },
  oceanDeep: {
    landscape: { width: 360, height: 280, x: 0, y: 6 },
    square: { width: 260, height: 360, x: 55, y: 70 },
  },
  forest: {
    landscape: { width: 360, height: 300, x: 0, y: 62 },
    square: { width: 170, height: 220, x: 0, y: 38 },
  },
};

async function generateStill(themeId: AnimatedThemeId, format: StillFormat): Promise<void> {
  const { width, height, x, y } = FRAMINGS[themeId][format];
  const bitmap = await renderScene(themeId, {
    width,
    height,
    phase: scenes[themeId].stillPhase,
    pixelRatio: PIXEL_RATIO,
    crop: { x, y, ...STILL_SIZES[format] },
  });
  writeFileSync(`assets/scenes/${themeId}-${format}.jpg`, await encodeJpeg(bitmap, JPEG_QUALITY));
}

async function generateSceneStills(): Promise<void> {
  for (const themeId of ANIMATED_THEME_IDS) {
    await generateStill(themeId, 'landscape');
    await generateStill(themeId, 'square');
  }
}

void generateSceneStills();
