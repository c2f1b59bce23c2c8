import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { maxBy, meanBy, memoize, range, uniqBy } from 'es-toolkit';

import { HEADER_OVERLAY_HEIGHT } from '@/constants/palettes';
import { renderScene } from '@/scripts/renderScene';
import { scenes } from '@/shaders/scenes';

// Rendering whole frames on the CPU is slow. A sparse grid of samples locates the brightest regions,
// and only those are rendered densely. Lengths are in points.

extend([a11yPlugin]);

/** The height of a lowercase letter at the smallest text size, and the spacing of the samples. */
const PATCH_SIZE = 6;
/** A region is centered on a sample and contains every patch that contains the sample. */
const REGION_SIZE = 3 * PATCH_SIZE;
const REGION_PIXEL_RATIO = 0.5;
const REGION_COUNT = 150;
/** One region per tile, so that a large bright area does not displace the stars and fireflies. */
const TILE_SIZE = 30;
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

// Reading a global is slow in Jest's sandbox, and these are needed for every sample.
const { floor, round } = Math;

async function renderRows(themeId, frame) {
  const { width, height, pixels } = await renderScene(themeId, frame);
  return range(height).map((rowIndex) =>
    range(width).map((columnIndex) => {
      const offset = (rowIndex * width + columnIndex) * 4;
      return { r: pixels[offset], g: pixels[offset + 1], b: pixels[offset + 2] };
    }),
  );
}

async function sampleFrame(themeId, viewport, frameIndex) {
  const frame = {
    ...viewport,
    phase: (scenes[themeId].stillPhase + frameIndex * PHASE_STEP) % 1,
    scrollOffset: frameIndex % 2 === 0 ? 0 : 3000,
  };
  const rows = await renderRows(themeId, { ...frame, pixelRatio: 1 / PATCH_SIZE });
  return rows.flatMap((row, rowIndex) =>
    row.map((color, columnIndex) => {
      const x = (columnIndex + 0.5) * PATCH_SIZE;
      const y = (rowIndex + 0.5) * PATCH_SIZE;
      const tileKey = `${frameIndex},${floor(x / TILE_SIZE)},${floor(y / TILE_SIZE)}`;
      return { frame, x, y, tileKey, color, luminance: getLuminance(color) };
    }),
  );
}

function getPatchColors(rows) {
  const patchPixels = PATCH_SIZE * REGION_PIXEL_RATIO;
  const offsets = range(rows.length - patchPixels + 1);
  return offsets.flatMap((top) =>
    offsets.map((left) => {
      const colors = rows
        .slice(top, top + patchPixels)
        .flatMap((row) => row.slice(left, left + patchPixels));
      const getMean = (channel) => round(meanBy(colors, (color) => color[channel]));
      return { r: getMean('r'), g: getMean('g'), b: getMean('b') };
    }),
  );
}

/** Returns the brightest pixel and patch around `samples`, which are sorted brightest first. */
async function findBrightestColors(themeId, samples: Awaited<ReturnType<typeof sampleFrame>>) {
  const regionCenters = uniqBy(samples, (sample) => sample.tileKey).slice(0, REGION_COUNT);
  const regions = await Promise.all(
    regionCenters.map(({ frame, x, y }) =>
      renderRows(themeId, {
        ...frame,
        pixelRatio: REGION_PIXEL_RATIO,
        crop: {
          x: x - REGION_SIZE / 2,
          y: y - REGION_SIZE / 2,
          width: REGION_SIZE,
          height: REGION_SIZE,
        },
      }),
    ),
  );
  return {
    pixel: colord(maxBy(regions.flat(2), getLuminance)).toHex(),
    patch: colord(maxBy(regions.flatMap(getPatchColors), getLuminance)).toHex(),
  };
}

/** Returns the brightest colors in one frame for each of VIEWPORTS. */
export const measureScene = memoize(async (themeId) => {
  const frameSamples = await Promise.all(
    VIEWPORTS.map((viewport, frameIndex) => sampleFrame(themeId, viewport, frameIndex)),
  );
  const samples = frameSamples.flat().sort((first, second) => second.luminance - first.luminance);
  const headerSamples = samples.filter(
    ({ frame, y }) => y <= frame.topInset + HEADER_OVERLAY_HEIGHT,
  );
  const { pixel, patch } = await findBrightestColors(themeId, samples);
  return {
    brightestPixel: pixel,
    brightestPatch: patch,
    brightestHeaderPatch: (await findBrightestColors(themeId, headerSamples)).patch,
    percentile95Pixel: colord(samples[floor(samples.length * 0.05)].color).toHex(),
  };
});
