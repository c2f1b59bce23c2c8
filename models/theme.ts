export const ANIMATED_THEME_IDS = [
  'topography',
  'rainbow',
  'starryNight',
  'sunset',
  'oceanDeep',
  'forest',
] as const;

export const THEME_IDS = ['classic', ...ANIMATED_THEME_IDS] as const;

export type AnimatedThemeId = (typeof ANIMATED_THEME_IDS)[number];
export type ThemeId = (typeof THEME_IDS)[number];
export type PaletteId = 'classicLight' | 'classicDark' | AnimatedThemeId;
export type ColorScheme = 'light' | 'dark';

/** Classic follows the system's appearance. The animated themes are always dark. */
export function getPaletteId(themeId: ThemeId, systemColorScheme: ColorScheme): PaletteId {
  if (themeId !== 'classic') return themeId;
  return systemColorScheme === 'light' ? 'classicLight' : 'classicDark';
}
