import type { PaletteId } from '@/models/theme';

export interface Palette {
  background: string;
  /** Translucent: the top of the theme background, behind the header. */
  headerOverlay: string;
  /** Translucent: cards and fields. Over a scene, its alpha is the lowest that is legible. */
  surface: string;
  /** Opaque: sheets and floating controls. */
  surfaceRaised: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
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

/** The height of a header with tabs. A scene has the full `headerOverlay` down to its bottom. */
export const HEADER_OVERLAY_HEIGHT = 96;

export const palettes: Record<PaletteId, Palette> = {
  classicLight: {
    background: '#F6F0E6',
    headerOverlay: 'rgba(154,78,18,0.1)',
    surface: 'rgba(255,252,246,0.86)',
    surfaceRaised: '#FFFCF7',
    border: 'rgba(62,44,24,0.14)',
    textPrimary: '#211B15',
    textSecondary: '#54493D',
    textTertiary: '#6A5E50',
    accent: '#974B10',
    accentMuted: 'rgba(154,78,18,0.12)',
    onAccent: '#FFFAF2',
    danger: '#B0302A',
    success: '#2C6B43',
    heatmap: ['#E8DFD0', '#DDB27C', '#BC7431', '#7A3A0B'],
    widgetGradient: ['#FFFBF3', '#F0E4D0'],
  },
  classicDark: {
    background: '#0A0A0F',
    headerOverlay: 'rgba(230,180,122,0.1)',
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
    headerOverlay: 'rgba(10,14,16,0.17)',
    surface: 'rgba(4,7,9,0.31)',
    surfaceRaised: '#161D20',
    border: 'rgba(226,214,186,0.2)',
    textPrimary: '#F4F1EA',
    textSecondary: '#DEDCD0',
    textTertiary: '#B5B9AF',
    accent: '#F2CA8E',
    accentMuted: 'rgba(242,202,142,0.16)',
    onAccent: '#1D1406',
    danger: '#F8A59B',
    success: '#9AD5B2',
    heatmap: ['#222A2C', '#5C5238', '#A18754', '#F1D09A'],
    widgetGradient: ['#1B2628', '#0A0E10'],
  },
  rainbow: {
    background: '#08070E',
    headerOverlay: 'rgba(8,7,14,0.37)',
    surface: 'rgba(12,10,21,0.51)',
    surfaceRaised: '#191624',
    border: 'rgba(226,214,255,0.18)',
    textPrimary: '#FAF8FD',
    textSecondary: '#E6E2EF',
    textTertiary: '#C8C2D8',
    accent: '#F6CEFF',
    accentMuted: 'rgba(246,206,255,0.16)',
    onAccent: '#1E0F33',
    danger: '#FFB0B7',
    success: '#8CE3B8',
    heatmap: ['#262233', '#4D47A3', '#CE62A8', '#FFD68F'],
    widgetGradient: ['#2A1648', '#07141F'],
  },
  starryNight: {
    background: '#060918',
    headerOverlay: 'rgba(6,9,24,0.28)',
    surface: 'rgba(7,10,28,0.66)',
    surfaceRaised: '#141A33',
    border: 'rgba(196,208,255,0.18)',
    textPrimary: '#F8F8FC',
    textSecondary: '#DCE1F1',
    textTertiary: '#BCC4DD',
    accent: '#F2D9A0',
    accentMuted: 'rgba(242,217,160,0.16)',
    onAccent: '#1C1605',
    danger: '#FCB1AF',
    success: '#97DBBC',
    heatmap: ['#252C4C', '#424E8C', '#8489CC', '#F5E0AE'],
    widgetGradient: ['#1B2250', '#060918'],
  },
  sunset: {
    background: '#130C22',
    headerOverlay: 'rgba(19,12,34,0)',
    surface: 'rgba(34,2,22,0.72)',
    surfaceRaised: '#24152D',
    border: 'rgba(255,208,184,0.18)',
    textPrimary: '#FFF5EC',
    textSecondary: '#F6E2DC',
    textTertiary: '#DEC3C8',
    accent: '#FFD09E',
    accentMuted: 'rgba(255,208,158,0.12)',
    onAccent: '#2B1006',
    danger: '#FFB8B8',
    success: '#A5DDB0',
    heatmap: ['#3A2543', '#84364F', '#D56A4C', '#FFD09E'],
    widgetGradient: ['#221548', '#6E2434'],
  },
  oceanDeep: {
    background: '#030E1A',
    headerOverlay: 'rgba(3,14,26,0.4)',
    surface: 'rgba(3,14,27,0.53)',
    surfaceRaised: '#0C2132',
    border: 'rgba(170,228,240,0.18)',
    textPrimary: '#EEF7F8',
    textSecondary: '#D2E8EC',
    textTertiary: '#ADCAD4',
    accent: '#8AEBE0',
    accentMuted: 'rgba(138,235,224,0.15)',
    onAccent: '#032220',
    danger: '#FFB3AB',
    success: '#A6E6A4',
    heatmap: ['#163143', '#175A72', '#2C9BA8', '#9CF2E6'],
    widgetGradient: ['#08405A', '#030E1A'],
  },
  forest: {
    background: '#050E0C',
    headerOverlay: 'rgba(5,14,12,0)',
    surface: 'rgba(4,13,11,0.63)',
    surfaceRaised: '#11211C',
    border: 'rgba(200,230,204,0.18)',
    textPrimary: '#F6F9F1',
    textSecondary: '#D9E6DA',
    textTertiary: '#B7CBBE',
    accent: '#D8E594',
    accentMuted: 'rgba(216,229,148,0.12)',
    onAccent: '#171D05',
    danger: '#FAB5A9',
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
