import { sizes } from '@/constants/theme';
import { expect, test } from '@/e2e/support/preview';
import { readControls } from '@/e2e/support/readControls';
import { tourScreens } from '@/e2e/support/tourScreens';

// An icon's glyph is text too, but it is neither a letter nor a digit.
const SPEAKABLE_NAME = /[\p{L}\p{N}]/u;

function isAccessible({ name, hasRole, targetSize, isNested }) {
  return hasRole && SPEAKABLE_NAME.test(name) && targetSize >= sizes.touchTarget && !isNested;
}

test.use({ viewport: { width: 320, height: 568 } });

test('every control is reachable, with a role, a name and a 44 pt target', async ({ page }) => {
  await tourScreens(page, { scenario: 'sample' }, async (screenName) => {
    const controls = await readControls(page);
    const inaccessibleControls = controls.filter((control) => !isAccessible(control));

    expect(controls, screenName).not.toHaveLength(0);
    expect.soft(inaccessibleControls, screenName).toEqual([]);
  });
});
