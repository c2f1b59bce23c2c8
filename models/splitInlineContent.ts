import { truncateGraphemes } from '@/utils/text';

import type { InlineNode } from './richText';

const MAX_PART_LENGTH = 3000;
/** A hard break adds as much height as one line of this many characters. */
const HARD_BREAK_LENGTH = 30;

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
  const nodes = content.flatMap((node): InlineNode[] =>
    node.type === 'text' ? splitText(node.text).map((text) => ({ ...node, text })) : [node],
  );

  const parts: InlineNode[][] = [];
  let part: InlineNode[] = [];
  let partLength = 0;
  for (const node of nodes) {
    const nodeLength = node.type === 'text' ? node.text.length : HARD_BREAK_LENGTH;
    if (part.length > 0 && partLength + nodeLength > MAX_PART_LENGTH) {
      parts.push(part);
      part = [];
      partLength = 0;
    }
    part.push(node);
    partLength += nodeLength;
  }
  return [...parts, part];
}
