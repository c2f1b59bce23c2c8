import type { TextStyle } from 'react-native';

import { fixedColors } from './palettes';

export const fonts = {
  serif: 'CormorantGaramond_600SemiBold',
  serifItalic: 'CormorantGaramond_500Medium_Italic',
  sans: 'DMSans_400Regular',
  sansItalic: 'DMSans_400Regular_Italic',
  sansMedium: 'DMSans_500Medium',
  sansSemiBold: 'DMSans_600SemiBold',
  sansSemiBoldItalic: 'DMSans_600SemiBold_Italic',
  mono: 'DMMono_400Regular',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function createSerifStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return {
    ...createTextStyle(fontFamily, fontSize, lineHeight),
    fontVariant: ['lining-nums'],
    // Cormorant draws a final "f" past its advance width, where the text box would clip it.
    paddingRight: Math.ceil(fontSize / 8),
  };
}

function createCapitalsStyle(
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): TextStyle {
  return {
    ...createTextStyle(fonts.sansSemiBold, fontSize, lineHeight),
    letterSpacing,
    textTransform: 'uppercase',
  };
}

export const typography = {
  displayLarge: createSerifStyle(fonts.serif, 56, 60),
  display: createSerifStyle(fonts.serif, 34, 40),
  title: createSerifStyle(fonts.serif, 27, 32),
  statistic: createSerifStyle(fonts.serif, 27, 30),
  heading: createSerifStyle(fonts.serif, 21, 25),
  headingSmall: createSerifStyle(fonts.serif, 19, 23),
  quoteLarge: createSerifStyle(fonts.serifItalic, 24, 32),
  quote: createSerifStyle(fonts.serifItalic, 18, 24),
  bodyLarge: createTextStyle(fonts.sans, 16, 25),
  body: createTextStyle(fonts.sans, 15, 22),
  bodyMedium: createTextStyle(fonts.sansMedium, 15, 20),
  bodySmall: createTextStyle(fonts.sans, 14, 20),
  bodySmallMedium: createTextStyle(fonts.sansMedium, 14, 20),
  caption: createTextStyle(fonts.sans, 12, 16),
  captionMedium: createTextStyle(fonts.sansMedium, 12, 16),
  captionSmall: createTextStyle(fonts.sans, 11, 14),
  button: createTextStyle(fonts.sansSemiBold, 15, 20),
  tab: createCapitalsStyle(12, 16, 1.3),
  label: createCapitalsStyle(11, 14, 1.6),
  code: createTextStyle(fonts.mono, 14, 21),
};

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  thumbnail: 12,
  input: 14,
  container: 16,
  card: 20,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  cardBorder: 1,
  touchTarget: 44,
  button: 52,
  /** The widest that a single column of content grows on a tablet. */
  contentWidth: 640,
  sheetWidth: 560,
  /** Bottom padding that lets scroll content clear the action bar, on top of the safe area. */
  actionBarClearance: 92,
} as const;

/** Milliseconds. */
export const durations = { short: 150, medium: 250, long: 400 } as const;

export const shadows = {
  floating: `0 6px 20px ${fixedColors.shadow}`,
  deckCard: `0 16px 36px ${fixedColors.shadow}`,
} as const;

export const MAX_FONT_SCALE = 2;
/** The limit for text in bars, whose width cannot grow. */
export const MAX_BAR_FONT_SCALE = 1.3;
