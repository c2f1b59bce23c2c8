const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Folds case and accents. Stored text and queries both pass through it. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_DIACRITICS, '').normalize('NFC').toLowerCase();
}
