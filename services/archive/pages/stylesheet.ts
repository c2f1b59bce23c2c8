import { type Palette, palettes } from '@/constants/palettes';
import { radii } from '@/constants/theme';

function createColorVariables(palette: Palette): string {
  return `--background: ${palette.background}; --overlay: ${palette.headerOverlay};
  --surface: ${palette.surface}; --border: ${palette.border};
  --primary: ${palette.textPrimary}; --secondary: ${palette.textSecondary};
  --tertiary: ${palette.textTertiary}; --accent: ${palette.accent}; --muted: ${palette.accentMuted};`;
}

/** The Classic theme. A page follows the reader's color scheme on screen and prints in light. */
export const PAGE_CSS = `:root { color-scheme: light; ${createColorVariables(palettes.classicLight)} }
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; ${createColorVariables(palettes.classicDark)} }
}

* { box-sizing: border-box; margin: 0; }
html { background: linear-gradient(var(--overlay), transparent 320px) no-repeat var(--background);
  -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { max-width: 792px; margin: auto; padding: 0 16px; color: var(--primary);
  font: 16px/1.56 NoteSans, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, h4, h5, b, .brand, .monogram, .description, footer { font-family: NoteSerif, serif;
  font-weight: 600; font-variant-numeric: lining-nums; line-height: 1.2; }
h1 { font-size: clamp(34px, 8vw, 56px); line-height: 1.08; }
strong { font-weight: 600; }
a { color: var(--accent); text-underline-offset: 3px; }
nav { display: flex; align-items: center; justify-content: space-between; min-height: 80px; }
nav a { padding: 15px 0; text-decoration: none; }
footer { padding: 40px 0; color: var(--tertiary); font-size: 18px; font-style: italic; text-align: center; }
.brand { font-size: 27px; }
.label { color: var(--accent); font: 600 11px/14px NoteSans, sans-serif; letter-spacing: 1.6px;
  text-transform: uppercase; }
main > .label { margin: 28px 0 10px; }
.caption { color: var(--tertiary); font-size: 13px; }
.description { margin-top: 8px; color: var(--secondary); font-size: 22px; font-style: italic;
  white-space: pre-line; }
.card { border: 1px solid var(--border); border-radius: ${radii.card}px; background: var(--surface); }

.cover { display: block; width: 100%; aspect-ratio: 2; border-radius: ${radii.card}px; object-fit: cover; }
.monogram { display: grid; place-items: center; background: var(--muted); color: var(--accent); font-size: 42px; }
main > .monogram { aspect-ratio: auto; height: 160px; }
.monogram span { display: grid; place-items: center; width: 76px; height: 76px; border: 1px solid; border-radius: 50%; }
.projects { display: grid; grid-template-columns: repeat(auto-fill, minmax(220px, 1fr)); gap: 16px; margin-top: 28px; }
.project { overflow: hidden; color: inherit; text-decoration: none; }
.project:hover { border-color: var(--accent); }
.project .cover { aspect-ratio: 4 / 3; border-radius: 0; }
.project h2 { margin: 12px 16px 2px; font-size: 21px; }
.project p { margin: 0 16px 14px; }

.statistics { display: flex; margin-top: 24px; padding: 12px 0; text-align: center; }
.statistics p { flex: 1; }
.statistics p + p { border-left: 1px solid var(--border); }
.statistics b { display: block; font-size: 34px; line-height: 1; }

.story { display: grid; grid-template-columns: 1fr auto; align-items: center; gap: 8px 16px; padding: 14px 20px; }
.story + .story { border-top: 1px solid var(--border); }
.story h3, .story b { font-size: 21px; }
.story-name::before { content: ''; display: inline-block; width: 8px; height: 8px; margin-right: 7px;
  border-radius: 50%; background: var(--story); vertical-align: 0.08em; }
.track { position: relative; grid-column: 1 / -1; height: 10px; margin: 0 5px;
  background: linear-gradient(var(--border), var(--border)) center / 100% 1px no-repeat; }
.track div { position: absolute; height: 100%; margin: 0 -5px; border-radius: 5px; background: var(--story); }

.timeline { margin-top: 36px; }
.day { margin-left: 5px; padding: 0 0 24px 18px; border-left: 1px solid var(--border); }
.day > h2 { position: relative; display: flex; align-items: baseline; justify-content: space-between;
  gap: 12px; font-size: 24px; }
.day > h2::before { content: ''; position: absolute; top: 10px; left: -23px; width: 9px; height: 9px;
  border-radius: 50%; background: var(--accent); }
article { margin-top: 12px; padding: 16px; }
article > * + * { margin-top: 10px; }
article header { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
article header .caption { margin-right: auto; }
.chip { padding: 2px 10px; border: 1px solid var(--border); border-radius: ${radii.round}px;
  color: var(--secondary); font-size: 12px; }

.note > * + * { margin-top: 8px; }
.note :is(p, pre, h3, h4, h5) { min-height: 1em; white-space: pre-wrap; }
.note h3 { font-size: 27px; }
.note h4 { font-size: 21px; }
.note h5 { font-size: 19px; }
code { padding: 1px 5px; border-radius: 6px; background: var(--muted); color: var(--accent);
  font: 14px/21px NoteMono, monospace; }
pre { padding: 10px 14px; border-radius: ${radii.thumbnail}px; background: var(--muted); }
pre code { padding: 0; background: none; color: inherit; }
.list-item { display: flex; align-items: baseline; gap: 6px; margin-inline-start: min(var(--depth) * 24px, 50%); }
.note > .list-item + .list-item { margin-top: 2px; }
.list-item > span { flex: none; min-width: 18px; color: var(--accent); text-align: center; }

.photos { display: grid; grid-template-columns: repeat(auto-fit, minmax(max(30%, 120px), 1fr));
  align-items: start; gap: 8px; }
.photos:has(> :nth-child(4):last-child) { grid-template-columns: 1fr 1fr; }
.photos img { display: block; max-width: 100%; max-height: 560px; border-radius: ${radii.thumbnail}px; }
.photos img[loading='lazy'] { width: 100%; aspect-ratio: auto 4 / 3; object-fit: contain; }
.photos p { display: grid; place-items: center; align-self: stretch; padding: 24px 12px;
  border: 1px dashed var(--border); border-radius: ${radii.thumbnail}px; text-align: center; }

@page { margin: 16mm; }
@media print {
  html, .card { background: none; }
  body { max-width: none; padding: 0; font-size: 14px; }
  nav { min-height: 0; margin-bottom: 16px; }
  nav a { display: none; }
  footer { padding: 0; break-before: avoid; }
  h2, h3, h4, h5, article header { break-after: avoid; }
  article, .story, .statistics, .project, .photos > * { break-inside: avoid; }
  .card { -webkit-box-decoration-break: clone; box-decoration-break: clone; }
  .story { grid-template-columns: 1fr 1fr 22mm; padding: 8px 16px; }
  .story b { grid-area: 1 / 3; white-space: nowrap; justify-self: end; }
  .track { grid-area: 1 / 2; }
  .photos { display: flex; flex-wrap: wrap; }
  .photos img { max-height: 38mm; }
  .photos > :only-child img { max-height: 56mm; }
  .note a::after { content: ' (' attr(href) ')'; font-size: 11px; }
}
`;
