import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import type { Palette } from '@/constants/palettes';

extend([accessibilityPlugin]);

/** Returns whichever of the palette's `background` and `textPrimary` contrasts more with `shade`. */
export function getNumeralColor({ background, textPrimary }: Palette, shade: string): string {
  const shadeColor = colord(shade);
  return shadeColor.contrast(background) > shadeColor.contrast(textPrimary)
    ? background
    : textPrimary;
}
