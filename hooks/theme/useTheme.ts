import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';

import { type Palette, palettes } from '@/constants/palettes';
import type { ColorScheme, PaletteId, ThemeId } from '@/models/theme';

export interface Theme {
  themeId: ThemeId;
  paletteId: PaletteId;
  palette: Palette;
  colorScheme: ColorScheme;
  isAnimated: boolean;
}

/** Returns the same object for the same `paletteId`. */
export const getTheme = memoize((paletteId: PaletteId): Theme => {
  const isClassic = paletteId === 'classicLight' || paletteId === 'classicDark';
  return {
    themeId: isClassic ? 'classic' : paletteId,
    paletteId,
    palette: palettes[paletteId],
    colorScheme: paletteId === 'classicLight' ? 'light' : 'dark',
    isAnimated: !isClassic,
  };
});

export const ThemeContext = createContext<Theme>(getTheme('classicDark'));

export function useTheme(): Theme {
  return use(ThemeContext);
}
