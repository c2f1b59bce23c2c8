import { chunkBySize } from '@/utils/chunkBySize';
import { truncateGraphemes } from '@/utils/text';

import type { InlineNode } from './richText';

const MAX_PART_LENGTH = 3000;
/** A hard break adds as much height as one line of this many characters. */
const HARD_BREAK_LENGTH = 30;

export function getNodeLength(node: InlineNode): number {
  return node.type === 'text' ? node.text.length : HARD_BREAK_LENGTH;
}

function splitText(text: string): string[] {
  const prefix = truncateGraphemes(text, MAX_PART_LENGTH);
  if (prefix === text) return [text];
  const endIndex = prefix.lastIndexOf(' ') + 1 || prefix.length;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex))];
}

/**
 * Splits `content` into parts of bounded height; ordinary paragraphs yield one part. A native text
 * view is laid out and rasterized whole, so one that is many screens tall is slow or stays blank.
 */
export function splitInlineContent(content: readonly InlineNode[]): InlineNode[][] {
  // An empty paragraph still takes a line.
  if (content.length === 0) return [[]];
  const nodes = content.flatMap((node): InlineNode[] =>
    node.type === 'text' ? splitText(node.text).map((text) => ({ ...node, text })) : [node],
  );
  return chunkBySize(nodes, getNodeLength, MAX_PART_LENGTH);
}
