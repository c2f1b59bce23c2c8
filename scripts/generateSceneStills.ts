import { writeFileSync } from 'node:fs';

import { clamp } from 'es-toolkit';

import { ANIMATED_THEME_IDS, type AnimatedThemeId } from '@/models/theme';
import { scenes } from '@/shaders/scenes';

import { encodeJpeg, renderScene } from './renderScene';

const PIXEL_RATIO = 3;
const JPEG_QUALITY = 86;

/** Sizes are in points. Each still is cropped from a larger canvas, which enlarges its subject. */
const FORMATS = [
  { name: 'landscape', width: 360, height: 200, canvas: { width: 400, height: 300 } },
  { name: 'square', width: 170, height: 170, canvas: { width: 200, height: 230 } },
];

/** The center of each crop, as a fraction of the canvas. */
const FOCAL_POINTS: Record<AnimatedThemeId, { x: number; y: number }> = {
  topography: { x: 0.5, y: 0.55 },
  rainbow: { x: 0.5, y: 0.5 },
  starryNight: { x: 0.5, y: 0.62 },
  sunset: { x: 0.6, y: 0.6 },
  oceanDeep: { x: 0.5, y: 0.45 },
  forest: { x: 0.55, y: 0.5 },
};

async function generateSceneStills(): Promise<void> {
  for (const themeId of ANIMATED_THEME_IDS) {
    for (const { name, width, height, canvas } of FORMATS) {
      const focalPoint = FOCAL_POINTS[themeId];
      const x = clamp(focalPoint.x * canvas.width - width / 2, 0, canvas.width - width);
      const y = clamp(focalPoint.y * canvas.height - height / 2, 0, canvas.height - height);
      const bitmap = await renderScene(themeId, {
        ...canvas,
        phase: scenes[themeId].stillPhase,
        pixelRatio: PIXEL_RATIO,
        crop: { x, y, width, height },
      });
      writeFileSync(`assets/scenes/${themeId}-${name}.jpg`, await encodeJpeg(bitmap, JPEG_QUALITY));
    }
  }
}

void generateSceneStills();
