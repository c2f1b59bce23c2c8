import { clamp } from 'es-toolkit';

import { MAX_FONT_SCALE, spacing } from '@/constants/theme';

export const GRID_GAP = spacing.md;

/** The narrowest card that fits its three statistics on one line, at the default text size. */
const MIN_CARD_WIDTH = 156;
const MIN_TABLET_CARD_WIDTH = 220;
const MAX_PHONE_COLUMN_COUNT = 2;

export function calculateColumnCount(gridWidth: number, fontScale: number): number {
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const countColumns = (cardWidth: number): number =>
    Math.floor((gridWidth + GRID_GAP) / (cardWidth * textScale + GRID_GAP));
  const phoneColumnCount = clamp(countColumns(MIN_CARD_WIDTH), 1, MAX_PHONE_COLUMN_COUNT);
  return Math.max(phoneColumnCount, countColumns(MIN_TABLET_CARD_WIDTH));
}
