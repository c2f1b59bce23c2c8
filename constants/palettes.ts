import type { PaletteId } from '@/models/theme';

export interface Palette {
  background: string;
  /** Translucent: cards and fields over the theme background. */
  surface: string;
  /** Opaque: sheets and floating controls. */
  surfaceRaised: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  /** In the animated themes, only on `surface` or `surfaceRaised`. */
  textTertiary: string;
  accent: string;
  accentMuted: string;
  onAccent: string;
  danger: string;
  success: string;
  /** Calendar shades for 0, 1, 2–3 and 4+ entries. */
  heatmap: readonly [string, string, string, string];
  widgetGradient: readonly [string, string];
}

export type ColorToken = Exclude<keyof Palette, 'heatmap' | 'widgetGradient'>;

export const palettes: Record<PaletteId, Palette> = {
  classicLight: {
    background: '#F6F0E6',
    surface: 'rgba(255,252,246,0.86)',
    surfaceRaised: '#FFFCF7',
    border: 'rgba(62,44,24,0.14)',
    textPrimary: '#211B15',
    textSecondary: '#54493D',
    textTertiary: '#6E6254',
    accent: '#9A4E12',
    accentMuted: 'rgba(154,78,18,0.12)',
    onAccent: '#FFFAF2',
    danger: '#B0302A',
    success: '#2C6B43',
    heatmap: ['#E8DFD0', '#DDB27C', '#BC7431', '#7A3A0B'],
    widgetGradient: ['#FFFBF3', '#F0E4D0'],
  },
  classicDark: {
    background: '#0A0A0F',
    surface: 'rgba(26,24,31,0.82)',
    surfaceRaised: '#1A181F',
    border: 'rgba(240,237,232,0.10)',
    textPrimary: '#F0EDE8',
    textSecondary: '#C4BDB0',
    textTertiary: '#9A9284',
    accent: '#E6B47A',
    accentMuted: 'rgba(230,180,122,0.16)',
    onAccent: '#1E1306',
    danger: '#F28B82',
    success: '#93CFA9',
    heatmap: ['#25232A', '#634A30', '#A67A48', '#F0C58E'],
    widgetGradient: ['#1E1914', '#0A0A0F'],
  },
  topography: {
    background: '#0A0E10',
    surface: 'rgba(15,21,23,0.84)',
    surfaceRaised: '#161D20',
    border: 'rgba(226,214,186,0.14)',
    textPrimary: '#F4F1EA',
    textSecondary: '#D3D1C4',
    textTertiary: '#A2A69C',
    accent: '#F2CA8E',
    accentMuted: 'rgba(242,202,142,0.16)',
    onAccent: '#1D1406',
    danger: '#F59488',
    success: '#9AD5B2',
    heatmap: ['#222A2C', '#5C5238', '#A18754', '#F1D09A'],
    widgetGradient: ['#1B2628', '#0A0E10'],
  },
  rainbow: {
    background: '#08070E',
    surface: 'rgba(17,15,27,0.84)',
    surfaceRaised: '#191624',
    border: 'rgba(226,214,255,0.14)',
    textPrimary: '#FAF8FD',
    textSecondary: '#E1DCEB',
    textTertiary: '#ABA4BD',
    accent: '#F6CEFF',
    accentMuted: 'rgba(246,206,255,0.16)',
    onAccent: '#1E0F33',
    danger: '#FF97A0',
    success: '#8CE3B8',
    heatmap: ['#262233', '#4D47A3', '#CE62A8', '#FFD68F'],
    widgetGradient: ['#2A1648', '#07141F'],
  },
  starryNight: {
    background: '#060918',
    surface: 'rgba(12,16,36,0.83)',
    surfaceRaised: '#141A33',
    border: 'rgba(196,208,255,0.14)',
    textPrimary: '#F2F2F8',
    textSecondary: '#CDD3E8',
    textTertiary: '#9EA7C6',
    accent: '#F2D9A0',
    accentMuted: 'rgba(242,217,160,0.16)',
    onAccent: '#1C1605',
    danger: '#FA9A98',
    success: '#97DBBC',
    heatmap: ['#252C4C', '#424E8C', '#8489CC', '#F5E0AE'],
    widgetGradient: ['#1B2250', '#060918'],
  },
  sunset: {
    background: '#130C22',
    surface: 'rgba(26,14,34,0.84)',
    surfaceRaised: '#24152D',
    border: 'rgba(255,208,184,0.15)',
    textPrimary: '#FFF5EC',
    textSecondary: '#F2DAD3',
    textTertiary: '#C3A5AC',
    accent: '#FFD09E',
    accentMuted: 'rgba(255,208,158,0.16)',
    onAccent: '#2B1006',
    danger: '#FF9C9C',
    success: '#A5DDB0',
    heatmap: ['#3A2543', '#84364F', '#D56A4C', '#FFD09E'],
    widgetGradient: ['#221548', '#6E2434'],
  },
  oceanDeep: {
    background: '#030E1A',
    surface: 'rgba(6,21,35,0.80)',
    surfaceRaised: '#0C2132',
    border: 'rgba(170,228,240,0.14)',
    textPrimary: '#EEF7F8',
    textSecondary: '#C5DFE5',
    textTertiary: '#92B3BF',
    accent: '#8AEBE0',
    accentMuted: 'rgba(138,235,224,0.15)',
    onAccent: '#032220',
    danger: '#FF9E94',
    success: '#A6E6A4',
    heatmap: ['#163143', '#175A72', '#2C9BA8', '#9CF2E6'],
    widgetGradient: ['#08405A', '#030E1A'],
  },
  forest: {
    background: '#050E0C',
    surface: 'rgba(9,21,18,0.82)',
    surfaceRaised: '#11211C',
    border: 'rgba(200,230,204,0.14)',
    textPrimary: '#F0F4EA',
    textSecondary: '#CBDBCC',
    textTertiary: '#9AB1A2',
    accent: '#D8E594',
    accentMuted: 'rgba(216,229,148,0.15)',
    onAccent: '#171D05',
    danger: '#F79C8C',
    success: '#8FDDB4',
    heatmap: ['#1A2B25', '#345E42', '#6A9B58', '#DCE99C'],
    widgetGradient: ['#173A30', '#050E0C'],
  },
};

export const STORY_COLORS = [
  '#D9594C',
  '#BE7420',
  '#84892A',
  '#35955F',
  '#1F919E',
  '#4F84DB',
  '#9470DB',
  '#CC5A9E',
] as const;

/** Colors that are the same in every theme: on and around photos, and behind sheets. */
export const fixedColors = {
  onPhoto: '#FFFAF2',
  onPhotoSecondary: 'rgba(255,250,242,0.82)',
  photoControl: 'rgba(10,10,15,0.66)',
  photoScrim: '#0A0A0F',
  photoViewer: '#000000',
  backdrop: 'rgba(0,0,0,0.6)',
  shadow: 'rgba(0,0,0,0.28)',
  blueprintGradient: ['#2F5590', '#1D3358'],
} as const;
