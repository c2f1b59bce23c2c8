import { range } from 'es-toolkit';

import { ANIMATED_THEME_IDS } from '@/models/theme';
import { type Bitmap, renderScene, renderShader } from '@/scripts/renderScene';
import { SCENE_LOOP_DURATION_MS, scenes } from '@/shaders/scenes';

const PHONE = { width: 390, height: 844, pixelRatio: 0.15 };
const HEADER = { ...PHONE, crop: { x: 0, y: 0, width: PHONE.width, height: 140 } };
const TILE = { width: 114, height: 212, pixelRatio: 0.5 };
const TABLET = { width: 1180, height: 820, pixelRatio: 0.08 };

const THREE_SECONDS_PHASE = 3000 / SCENE_LOOP_DURATION_MS;
/** The smallest change in an 8-bit channel that counts as visible. */
const VISIBLE_DIFFERENCE = 6;

function getColors({ pixels }: Bitmap) {
  return range(0, pixels.length, 4).map((index) => [...pixels.subarray(index, index + 3)]);
}

function getChangedFraction(before: Bitmap, after: Bitmap) {
  const afterColors = getColors(after);
  const changedColors = getColors(before).filter((color, index) =>
    color.some(
      (value, channel) => Math.abs(value - afterColors[index][channel]) >= VISIBLE_DIFFERENCE,
    ),
  );
  return changedColors.length / afterColors.length;
}

describe.each(ANIMATED_THEME_IDS)('the %s scene', (themeId) => {
  const { stillPhase } = scenes[themeId];

  test.each([PHONE, TILE, TABLET])('compiles and draws at $width x $height', async (canvas) => {
    const bitmap = await renderScene(themeId, { ...canvas, phase: stillPhase });

    expect(new Set(getColors(bitmap).map(String)).size).toBeGreaterThan(300);
  });

  test.each([0, 0.3, 0.6])('moves within three seconds of phase %d', async (phase) => {
    const before = await renderScene(themeId, { ...PHONE, phase });
    const after = await renderScene(themeId, { ...PHONE, phase: phase + THREE_SECONDS_PHASE });

    expect(getChangedFraction(before, after)).toBeGreaterThan(0.03);
  });

  test.each([0, 0.3, 0.6])(
    'moves behind the header within three seconds of phase %d',
    async (phase) => {
      const before = await renderScene(themeId, { ...HEADER, phase });
      const after = await renderScene(themeId, { ...HEADER, phase: phase + THREE_SECONDS_PHASE });

      expect(getChangedFraction(before, after)).toBeGreaterThan(0.03);
    },
  );

  test('responds to scrolling', async () => {
    const before = await renderScene(themeId, { ...PHONE, phase: stillPhase });
    const after = await renderScene(themeId, { ...PHONE, phase: stillPhase, scrollOffset: 600 });

    expect(getChangedFraction(before, after)).toBeGreaterThan(0.03);
  });

  test('ends its loop on its first frame', async () => {
    const firstFrame = await renderScene(themeId, { ...PHONE, pixelRatio: 0.3, phase: 0 });
    const lastFrame = await renderScene(themeId, { ...PHONE, pixelRatio: 0.3, phase: 1 - 1e-6 });

    expect(getChangedFraction(firstFrame, lastFrame)).toBe(0);
  });
});

describe('renderShader', () => {
  test('rejects invalid SkSL with the compiler output', async () => {
    const source = 'half4 main(float2 position) { return missingColor; }';

    await expect(renderShader(source, { ...TILE, phase: 0 })).rejects.toThrow('missingColor');
  });
});
