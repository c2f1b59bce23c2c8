import { dropRightWhile, sumBy } from 'es-toolkit';

import { chunkBySize } from '@/utils/chunkBySize';

import { getBlockText, getDisplayDocument, type Note } from './note';
import type { BlockNode, InlineNode, ListNode, TextBlockNode } from './richText';
import { getNodeLength, splitInlineContent } from './splitInlineContent';
import { getWritingDirection, type WritingDirection } from './writingDirection';

/** In characters. */
const MAX_LEADING_LENGTH = 6000;
/** A shorter row counts as this many characters, which limits the number of leading rows. */
const MIN_ROW_LENGTH = 100;

export type NoteRowKind = 'title' | 'heading' | 'subheading' | 'paragraph' | 'code';

/** One text view of a note. Lists are flattened into rows, so that any note can be virtualized. */
export interface NoteRow {
  kind: NoteRowKind;
  content: InlineNode[];
  direction: WritingDirection;
  /** The number of enclosing lists. */
  listDepth: number;
  /** Set on the first row of a list item. */
  marker: 'bullet' | number | null;
}

function isCodeBlock(block: BlockNode | undefined): boolean {
  if (block?.type !== 'paragraph') return false;
  const textNodes = block.content?.filter((node) => node.type === 'text') ?? [];
  return (
    textNodes.length > 0 &&
    textNodes.every((node) => node.marks?.some((mark) => mark.type === 'code'))
  );
}

function getRowKind(block: TextBlockNode): NoteRowKind {
  if (block.type === 'paragraph') return isCodeBlock(block) ? 'code' : 'paragraph';
  if (block.attrs.level === 1) return 'title';
  return block.attrs.level === 2 ? 'heading' : 'subheading';
}

/** Enter starts a new paragraph in the editor, so adjacent code paragraphs are one listing. */
function joinCodeBlocks(blocks: readonly BlockNode[]): BlockNode[] {
  let listing: InlineNode[] = [];
  return blocks.flatMap((block, index): BlockNode[] => {
    if (block.type !== 'paragraph' || !block.content || !isCodeBlock(block)) return [block];
    if (isCodeBlock(blocks[index - 1])) {
      listing.push({ type: 'hardBreak' }, ...block.content);
      return [];
    }
    listing = [...block.content];
    return [{ type: 'paragraph', content: listing }];
  });
}

function flattenTextBlock(block: TextBlockNode, listDepth: number): NoteRow[] {
  const kind = getRowKind(block);
  const direction = getWritingDirection(getBlockText(block));
  const parts = splitInlineContent(block.content ?? []);
  return parts.map((content) => ({ kind, content, direction, listDepth, marker: null }));
}

function flattenList(list: ListNode, listDepth: number): NoteRow[] {
  return list.content.flatMap((item, itemIndex) => {
    const marker = list.type === 'bulletList' ? 'bullet' : (list.attrs?.start ?? 1) + itemIndex;
    const rows = flattenBlocks(item.content, listDepth + 1);
    return rows.map((row, rowIndex): NoteRow => (rowIndex === 0 ? { ...row, marker } : row));
  });
}

function flattenBlocks(blocks: readonly BlockNode[], listDepth: number): NoteRow[] {
  return joinCodeBlocks(blocks).flatMap((block) =>
    block.type === 'paragraph' || block.type === 'heading'
      ? flattenTextBlock(block, listDepth)
      : flattenList(block, listDepth),
  );
}

/** Returns the rows that display `note`, without its trailing empty paragraphs. */
export function getNoteRows(note: Note): NoteRow[] {
  const rows = flattenBlocks(getDisplayDocument(note).content, 0);
  return dropRightWhile(rows, (row) => row.content.length === 0);
}

/** Returns the first rows, as many as are cheap to mount at once. That is all of an ordinary note. */
export function getLeadingRows(rows: readonly NoteRow[]): NoteRow[] {
  const [leadingRows = []] = chunkBySize(
    rows,
    (row) => Math.max(MIN_ROW_LENGTH, sumBy(row.content, getNodeLength)),
    MAX_LEADING_LENGTH,
  );
  return leadingRows;
}
