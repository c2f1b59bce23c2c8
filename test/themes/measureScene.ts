import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { maxBy, memoize, range } from 'es-toolkit';

import { HEADER_OVERLAY_HEIGHT } from '@/constants/palettes';
import { renderScene } from '@/scripts/renderScene';
import { scenes } from '@/shaders/scenes';

extend([a11yPlugin]);

const PIXEL_RATIO = 0.5;
/** In points: the height of a lowercase letter at the smallest text size. */
const PATCH_SIZE = 6;
/** The golden ratio, so that the sampled phases do not align with any motion's period. */
const PHASE_STEP = 0.618;

const PHONE = { width: 390, height: 844, topInset: 59 };
const VIEWPORTS = [
  ...Array(4).fill(PHONE),
  { width: 320, height: 568, topInset: 20 },
  { width: 844, height: 390, topInset: 0 },
  { width: 1180, height: 820, topInset: 24 },
];

const LINEAR_VALUES = range(256).map((byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** WCAG relative luminance. */
function getLuminance({ r, g, b }) {
  return 0.2126 * LINEAR_VALUES[r] + 0.7152 * LINEAR_VALUES[g] + 0.0722 * LINEAR_VALUES[b];
}

export function getContrastRatio(firstColor, secondColor) {
  return colord(firstColor).contrast(secondColor);
}

// Reading a global is slow in Jest's sandbox, and this one is needed for every pixel.
const { round } = Math;

function getMeanColor({ width, pixels }, left, top, size) {
  const sum = { r: 0, g: 0, b: 0 };
  for (let y = top; y < top + size; y++) {
    for (let x = left; x < left + size; x++) {
      const offset = (y * width + x) * 4;
      sum.r += pixels[offset];
      sum.g += pixels[offset + 1];
      sum.b += pixels[offset + 2];
    }
  }
  const area = size * size;
  return { r: round(sum.r / area), g: round(sum.g / area), b: round(sum.b / area) };
}

/** Returns the mean color of the brightest square of `size` pixels in the first `rowCount` rows. */
function findBrightestColor(bitmap, size, rowCount = bitmap.height) {
  let brightestColor = { r: 0, g: 0, b: 0 };
  for (let top = 0; top + size <= rowCount; top++) {
    for (let left = 0; left + size <= bitmap.width; left++) {
      const color = getMeanColor(bitmap, left, top, size);
      if (getLuminance(color) > getLuminance(brightestColor)) brightestColor = color;
    }
  }
  return brightestColor;
}

async function measureFrame(themeId, { width, height, topInset }, frameIndex) {
  const bitmap = await renderScene(themeId, {
    width,
    height,
    phase: (scenes[themeId].stillPhase + frameIndex * PHASE_STEP) % 1,
    scrollOffset: frameIndex % 2 === 0 ? 0 : 3000,
    pixelRatio: PIXEL_RATIO,
  });
  const patchPixels = PATCH_SIZE * PIXEL_RATIO;
  const headerRowCount = (topInset + HEADER_OVERLAY_HEIGHT) * PIXEL_RATIO;
  return {
    brightestPixel: findBrightestColor(bitmap, 1),
    brightestPatch: findBrightestColor(bitmap, patchPixels),
    brightestHeaderPatch: findBrightestColor(bitmap, patchPixels, headerRowCount),
  };
}

/** Renders one frame for each of VIEWPORTS and returns the brightest colors among them. */
export const measureScene = memoize(async (themeId) => {
  const frames = await Promise.all(
    VIEWPORTS.map((viewport, frameIndex) => measureFrame(themeId, viewport, frameIndex)),
  );
  const selectBrightest = (name) =>
    colord(maxBy(frames, (frame) => getLuminance(frame[name]))[name]).toHex();
  return {
    brightestPixel: selectBrightest('brightestPixel'),
    brightestPatch: selectBrightest('brightestPatch'),
    brightestHeaderPatch: selectBrightest('brightestHeaderPatch'),
  };
});
