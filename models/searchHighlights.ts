import { memoize } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { collapseWhitespace, truncateGraphemes } from '@/utils/text';

import type { SearchHit } from './searchResults';
import { normalizeSearchText } from './searchText';

// Graphemes.
const SNIPPET_LENGTH = 160;
const MAX_LEADING_LENGTH = 32;

/** About 200 code units that end at a word boundary, so that no term spans two chunks. */
const CHUNK = /.{1,200}\S*/g;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const normalizeGrapheme = memoize(normalizeSearchText);

/**
 * Splits `text` into matching and other segments. Normalization changes lengths, so matches are
 * mapped back one grapheme at a time, and a partly matched grapheme is highlighted whole.
 */
export function highlightTerms(text: string, terms: readonly string[]): TextSegment[] {
  const graphemes = [...splitGraphemes(text)];
  const normalizedText = graphemes.map((grapheme) => normalizeGrapheme(grapheme)).join('');

  const matchFlags = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index >= 0) {
      matchFlags.fill(true, index, index + term.length);
      index = normalizedText.indexOf(term, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const grapheme of graphemes) {
    const endOffset = offset + normalizeGrapheme(grapheme).length;
    const isMatch = matchFlags.slice(offset, endOffset).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += grapheme;
    else segments.push({ text: grapheme, isMatch });
    offset = endOffset;
  }
  return segments;
}

/** Maps only the first matching chunk of `line`, because mapping a long note is slow. */
function findFirstMatchIndex(line: string, terms: readonly string[]): number | null {
  for (const { 0: chunk, index } of line.matchAll(CHUNK)) {
    const normalizedChunk = normalizeSearchText(chunk);
    if (!terms.some((term) => normalizedChunk.includes(term))) continue;
    const [firstSegment] = highlightTerms(chunk, terms);
    return firstSegment?.isMatch === false ? index + firstSegment.text.length : index;
  }
  return null;
}

/** Returns the end of `text`, from a word boundary where it has one. */
function getLeadingContext(text: string): string {
  const lastWords = text.split(' ').slice(-MAX_LEADING_LENGTH).join(' ');
  const context = [...splitGraphemes(lastWords)].slice(-MAX_LEADING_LENGTH).join('');
  return context === text ? text : `…${context.slice(context.indexOf(' ') + 1)}`;
}

/** Returns the text around the first match outside the title, or else the start of that text. */
export function getSnippet(
  { title, bodyPlain }: Pick<SearchHit, 'title' | 'bodyPlain'>,
  terms: readonly string[],
): string {
  const lines = bodyPlain.split('\n').map(collapseWhitespace);
  const titleIndex = lines.findIndex((line) => line === title);
  const body = lines.filter((line, index) => line && index !== titleIndex).join(' ');

  const matchIndex = findFirstMatchIndex(body, terms) ?? 0;
  const remainingText = body.slice(matchIndex);
  const visibleText = truncateGraphemes(remainingText, SNIPPET_LENGTH);
  const ellipsis = visibleText === remainingText ? '' : '…';
  return getLeadingContext(body.slice(0, matchIndex)) + visibleText + ellipsis;
}
