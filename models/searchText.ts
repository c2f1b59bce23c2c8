import { uniq } from 'es-toolkit';

/** Graphemes. */
export const MAX_SEARCH_LENGTH = 200;

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and variation selectors. */
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u0655]|[\ufe0e-\ufe0f]/g;

/** Equivalences that Unicode normalization omits. Keyboards substitute typographic quotes. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '′′': '"',
  '“': '"',
  '”': '"',
  '′': "'",
  '‘': "'",
  '’': "'",
  '⁄': '/',
  '‐': '-',
  '–': '-',
  // SQLite's pattern matching stops at NUL.
  '\0': ' ',
};

const REPLACED_TEXT = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

/** Folds case and accents. Stored text and queries both pass through it. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACED_TEXT, (match) => REPLACEMENTS[match] ?? match);
}

/** Returns the normalized words of `text`. An entry matches when it contains all of them. */
export function getSearchTerms(text: string): string[] {
  return uniq(normalizeSearchText(text).split(/\s+/).filter(Boolean));
}

/** Returns the text that a search scans. No term spans two words, so each word is stored once. */
export function createSearchText(bodyPlain: string): string {
  return getSearchTerms(bodyPlain).join(' ');
}
