import { colord } from 'colord';
import { range } from 'es-toolkit';

import { palettes, STORY_COLORS } from '@/constants/palettes';
import { ANIMATED_THEME_IDS } from '@/models/theme';
import { applyAlpha, compositeColors } from '@/utils/color';

import { getContrastRatio, measureScene } from './measureScene';

const MIN_CONTRAST = 4.5;
/** How far an overlay may exceed its minimum alpha, to allow for frames that are not sampled. */
const MAX_ALPHA_MARGIN = 0.1;
const MIN_GRAPHIC_CONTRAST = 3;
/** Four shades cannot all differ by 3:1, because black and white differ by only 21:1. */
const MIN_SHADE_CONTRAST = 1.45;

const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'textTertiary', 'accent', 'danger', 'success'];

function getLowestContrast(palette, backgroundColor) {
  return Math.min(...TEXT_TOKENS.map((token) => getContrastRatio(palette[token], backgroundColor)));
}

function getCardContrasts(palette, { brightestPatch, brightestPixel }) {
  const cardColor = compositeColors(palette.surface, brightestPatch);
  return {
    anyText: getLowestContrast(palette, cardColor),
    tonalButton: getContrastRatio(palette.accent, compositeColors(palette.accentMuted, cardColor)),
    primaryTextOverPixel: getContrastRatio(
      palette.textPrimary,
      compositeColors(palette.surface, brightestPixel),
    ),
  };
}

function getHeaderContrast(palette, { brightestHeaderPatch }) {
  return getLowestContrast(palette, compositeColors(palette.headerOverlay, brightestHeaderPatch));
}

/** Returns the lowest alpha of `palette[token]` at which `getContrast` reaches MIN_CONTRAST. */
function findMinimumAlpha(palette, token, getContrast) {
  return range(101)
    .map((percent) => percent / 100)
    .find(
      (alpha) =>
        getContrast({ ...palette, [token]: applyAlpha(palette[token], alpha) }) >= MIN_CONTRAST,
    );
}

async function measureBackground(paletteId) {
  if (!paletteId.startsWith('classic')) return measureScene(paletteId);
  const { background, headerOverlay } = palettes[paletteId];
  const tintedBackground = compositeColors(headerOverlay, background);
  return {
    brightestPixel: background,
    brightestPatch: tintedBackground,
    brightestHeaderPatch: background,
    percentile95Pixel: tintedBackground,
  };
}

describe.each(Object.entries(palettes))('%s has 4.5:1 contrast', (paletteId, palette) => {
  let backgroundColors;

  beforeAll(async () => {
    backgroundColors = await measureBackground(paletteId);
  });

  test('for all text on a card or label over the brightest patch', () => {
    const { anyText } = getCardContrasts(palette, backgroundColors);

    expect(anyText).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('for a tonal button on a card over the brightest patch', () => {
    const { tonalButton } = getCardContrasts(palette, backgroundColors);

    expect(tonalButton).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('for primary text on a card or label over the brightest pixel', () => {
    const { primaryTextOverPixel } = getCardContrasts(palette, backgroundColors);

    expect(primaryTextOverPixel).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('for all text in the header', () => {
    expect(getHeaderContrast(palette, backgroundColors)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(['background', 'surfaceRaised'])('for all text on %s', (token) => {
    expect(getLowestContrast(palette, palette[token])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(palette.widgetGradient)('for all text on the gradient color %s', (color) => {
    expect(getLowestContrast(palette, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(['accent', 'danger'])('for the label of a button filled with %s', (token) => {
    expect(getContrastRatio(palette.onAccent, palette[token])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

describe.each(Object.entries(palettes))('a chart on a card in %s', (paletteId, palette) => {
  let cardColor;

  beforeAll(async () => {
    const { percentile95Pixel } = await measureBackground(paletteId);
    cardColor = compositeColors(palette.surface, percentile95Pixel);
  });

  test('has 3:1 contrast for every story color', () => {
    const contrasts = STORY_COLORS.map((color) => getContrastRatio(color, cardColor));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test('distinguishes a day with one entry from the card', () => {
    expect(getContrastRatio(palette.heatmap[1], cardColor)).toBeGreaterThan(MIN_SHADE_CONTRAST);
  });

  test('distinguishes each heatmap shade from the previous one', () => {
    const { heatmap } = palette;
    const contrasts = heatmap
      .slice(1)
      .map((shade, index) => getContrastRatio(shade, heatmap[index]));

    expect(Math.min(...contrasts)).toBeGreaterThan(MIN_SHADE_CONTRAST);
  });
});

describe.each(ANIMATED_THEME_IDS)('%s uses the lowest sufficient overlay alpha', (themeId) => {
  const palette = palettes[themeId];

  test('behind cards and labels', async () => {
    const sceneColors = await measureScene(themeId);

    const minimumAlpha = findMinimumAlpha(palette, 'surface', (candidate) =>
      Math.min(...Object.values(getCardContrasts(candidate, sceneColors))),
    );

    expect(colord(palette.surface).alpha()).toBeLessThanOrEqual(minimumAlpha + MAX_ALPHA_MARGIN);
  });

  test('behind the header', async () => {
    const sceneColors = await measureScene(themeId);

    const minimumAlpha = findMinimumAlpha(palette, 'headerOverlay', (candidate) =>
      getHeaderContrast(candidate, sceneColors),
    );

    expect(colord(palette.headerOverlay).alpha()).toBeLessThanOrEqual(
      minimumAlpha + MAX_ALPHA_MARGIN,
    );
  });
});
