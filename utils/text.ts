import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

/** Returns the first `maxLength` graphemes of `text`. Its cost does not grow past `maxLength`. */
export function truncateGraphemes(text: string, maxLength: number): string {
  // A grapheme has at least one code unit, so a short string needs no segmentation.
  if (text.length <= maxLength) return text;
  let graphemeCount = 0;
  let endIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (graphemeCount === maxLength) break;
    graphemeCount += 1;
    endIndex += grapheme.length;
  }
  return text.slice(0, endIndex);
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return truncateGraphemes(text, maxLength).length === text.length;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function getInitial(name: string): string {
  return truncateGraphemes(name.toUpperCase(), 1);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
