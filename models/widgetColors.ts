import { colord } from 'colord';
import { mapValues } from 'es-toolkit';

import { fixedColors, palettes } from '@/constants/palettes';

import { type ColorScheme, getPaletteId, type ThemeId } from './theme';
import type { WidgetContent } from './widgetSnapshot';

const PROMPT_SCRIM = 'rgba(0,0,0,0.2)';

/** `#RRGGBB` or `#RRGGBBAA`, the notation that both widget libraries parse. */
type HexColor = `#${string}`;

export type WidgetColors = Record<
  | 'gradientStart'
  | 'gradientEnd'
  | 'stillScrim'
  | 'textPrimary'
  | 'textSecondary'
  | 'accent'
  | 'accentMuted'
  | 'onAccent'
  | 'tick',
  HexColor
>;

export function toHexColor(color: string): HexColor {
  return colord(color).toHex() as HexColor;
}

export function getWidgetColors(
  themeId: ThemeId,
  systemColorScheme: ColorScheme,
  contentType: WidgetContent['type'],
): WidgetColors {
  const palette = palettes[getPaletteId(themeId, systemColorScheme)];
  const colors = {
    gradientStart: palette.widgetGradient[0],
    gradientEnd: palette.widgetGradient[1],
    // Entries and stories put text over a scene's highlights, so they need a card's contrast.
    stillScrim: contentType === 'prompt' ? PROMPT_SCRIM : palette.surface,
    textPrimary: palette.textPrimary,
    textSecondary: palette.textSecondary,
    accent: palette.accent,
    accentMuted: palette.accentMuted,
    onAccent: palette.onAccent,
    tick: fixedColors.onPhoto,
  };
  return mapValues(colors, toHexColor);
}
