import { fontAssets } from '@/constants/fontAssets';
import type { Palette } from '@/constants/palettes';
import { fonts, radii, spacing, type TextVariant, typography } from '@/constants/theme';
import type { AssetReader } from '@/services/assetReader';
import { applyAlpha } from '@/utils/color';
import { getMaxFontScale } from '@/utils/getMaxFontScale';

export const MIN_NOTE_HEIGHT = 112;
const FADE_HEIGHT = 44;

const FONT_FACES = [
  { family: 'NoteSans', name: fonts.sans, weight: 400, style: 'normal' },
  { family: 'NoteSans', name: fonts.sansItalic, weight: 400, style: 'italic' },
  { family: 'NoteSans', name: fonts.sansSemiBold, weight: 600, style: 'normal' },
  { family: 'NoteSans', name: fonts.sansSemiBoldItalic, weight: 600, style: 'italic' },
  { family: 'NoteSerif', name: fonts.serif, weight: 600, style: 'normal' },
  { family: 'NoteSerif', name: fonts.serifItalic, weight: 600, style: 'italic' },
  { family: 'NoteMono', name: fonts.mono, weight: 400, style: 'normal' },
] as const;

/** A WebView cannot use the fonts that the app loaded, so it receives them as data URLs. */
export async function loadFontCss(assetReader: AssetReader): Promise<string> {
  const rules = FONT_FACES.map(
    async ({ family, name, weight, style }) => `@font-face {
      font-family: ${family}; font-weight: ${weight}; font-style: ${style};
      src: url(data:font/ttf;base64,${await assetReader.readBase64(fontAssets[name])});
    }`,
  );
  return (await Promise.all(rules)).join('\n');
}

export function createThemeCss(palette: Palette, fontScale: number, placeholder: string): string {
  function getSizeCss(variant: TextVariant): string {
    const { fontSize, lineHeight } = typography[variant];
    const scale = Math.min(fontScale, getMaxFontScale(variant));
    return `font-size: calc(${fontSize}px * ${scale});
      line-height: calc(${lineHeight}px * ${scale});`;
  }

  return `
    html { -webkit-text-size-adjust: none; -webkit-tap-highlight-color: transparent; }
    body { font-family: NoteSans, sans-serif; ${getSizeCss('bodyLarge')}
      color: ${palette.textPrimary}; caret-color: ${palette.accent}; }
    ::selection { background: ${applyAlpha(palette.accent, 0.32)}; }
    #root div .ProseMirror { box-sizing: border-box; min-height: ${MIN_NOTE_HEIGHT}px;
      padding: ${spacing.sm}px ${spacing.xs}px; }
    .has-text-below #root > div:not(:focus-within) {
      -webkit-mask-image: linear-gradient(to top, transparent, currentColor ${FADE_HEIGHT}px); }
    #root div .ProseMirror-focused { min-height: 100%; }
    p, h1, h2, h3, h4, h5, h6 { margin: 0 0 ${spacing.sm}px; unicode-bidi: plaintext; text-align: start; }
    h1, h2, h3, h4, h5, h6 { margin-top: ${spacing.md}px; font-family: NoteSerif, serif;
      font-weight: 600; font-variant-numeric: lining-nums; ${getSizeCss('headingSmall')} }
    h1 { ${getSizeCss('display')} }
    h2 { ${getSizeCss('heading')} }
    .ProseMirror > :first-child { margin-top: 0; }
    .ProseMirror > :last-child { margin-bottom: 0; }
    strong { font-weight: 600; }
    a { color: ${palette.accent}; text-underline-offset: 3px; }
    ul, ol { margin: 0 0 ${spacing.sm}px; padding-inline-start: 1.25em; }
    ol { padding-inline-start: 1.75em; }
    li > * { margin-bottom: 0; }
    li::marker { color: ${palette.accent}; }
    code { padding: 1px 5px; border-radius: ${radii.thumbnail / 2}px;
      font-family: NoteMono, monospace; ${getSizeCss('code')}
      color: ${palette.accent}; background: ${palette.accentMuted};
      -webkit-box-decoration-break: clone; box-decoration-break: clone; }
    [data-listing] { padding: 10px 14px; border: 1px solid ${palette.border};
      border-radius: ${radii.input}px; background: ${palette.surface}; ${getSizeCss('code')} }
    [data-listing] code { padding: 0; color: inherit; background: none; }
    [data-listing] + [data-listing] { padding-top: 0; border-top: 0;
      border-top-left-radius: 0; border-top-right-radius: 0; }
    [data-listing]:has(+ [data-listing]) { margin-bottom: 0; padding-bottom: 0; border-bottom: 0;
      border-bottom-left-radius: 0; border-bottom-right-radius: 0; }
    p.is-editor-empty:first-child::before { content: ${JSON.stringify(placeholder)};
      float: left; height: 0; color: ${palette.textTertiary}; pointer-events: none; }
  `;
}
