import { MAX_FONT_SCALE, type TextVariant, typography } from '@/constants/theme';

/** In points. This is what body text gains at `MAX_FONT_SCALE`. */
const MAX_FONT_SIZE_INCREASE = 16;

/** Titles scale less than body text, as the platforms' own do, so that their words fit a line. */
export function getMaxFontScale(variant: TextVariant): number {
  const fontSize = Number(typography[variant].fontSize);
  return Math.min(MAX_FONT_SCALE, (fontSize + MAX_FONT_SIZE_INCREASE) / fontSize);
}
