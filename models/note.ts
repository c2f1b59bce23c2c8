import { collapseWhitespace, truncateGraphemes } from '@/utils/text';

import {
  type BlockNode,
  type NoteDocument,
  noteDocumentSchema,
  parseNoteDocument,
} from './richText';

const MAX_TITLE_LENGTH = 120;
const MAX_PREVIEW_LENGTH = 280;

/** The stored form of a note. */
export interface Note {
  bodyRich: string;
  bodyPlain: string;
}

/** What lists show of a note. */
export interface NoteExcerpt {
  /** The first heading, or null when the note has none. */
  title: string | null;
  /** The start of the remaining text, on one line. */
  preview: string;
}

export function getBlockText(block: BlockNode): string {
  if (block.type === 'bulletList' || block.type === 'orderedList') {
    return block.content.map((item) => getPlainText(item.content)).join('\n');
  }
  return (block.content ?? []).map((node) => (node.type === 'text' ? node.text : '\n')).join('');
}

function getPlainText(blocks: BlockNode[]): string {
  return blocks.map(getBlockText).join('\n');
}

export function createNote(document: NoteDocument): Note {
  return {
    bodyRich: JSON.stringify(noteDocumentSchema.parse(document)),
    bodyPlain: getPlainText(document.content),
  };
}

/** Returns an unformatted document with one paragraph per line of `text`. */
export function createPlainDocument(text: string): NoteDocument {
  const content = text
    .split('\n')
    .map((line): BlockNode =>
      line ? { type: 'paragraph', content: [{ type: 'text', text: line }] } : { type: 'paragraph' },
    );
  return { type: 'doc', content };
}

export const EMPTY_NOTE = createNote(createPlainDocument(''));

/** Returns the document to display: the plain text stands in for unsupported rich text. */
export function getDisplayDocument(note: Note): NoteDocument {
  return parseNoteDocument(note.bodyRich) ?? createPlainDocument(note.bodyPlain);
}

function getPreviewText(block: BlockNode): string {
  const isList = block.type === 'bulletList' || block.type === 'orderedList';
  return isList ? getBlockText(block).trim().replace(/\n+/g, ' · ') : getBlockText(block);
}

function abbreviateText(text: string, maxLength: number): string {
  const line = collapseWhitespace(text);
  const prefix = truncateGraphemes(line, maxLength);
  return prefix.length < line.length ? `${prefix.trimEnd()}…` : line;
}

export function getNoteExcerpt(note: Note): NoteExcerpt {
  const blocks = getDisplayDocument(note).content;
  const heading = blocks.find((block) => block.type === 'heading' && getBlockText(block).trim());
  const remainingText = blocks
    .filter((block) => block !== heading)
    .map(getPreviewText)
    .join(' ');
  return {
    title: heading ? abbreviateText(getBlockText(heading), MAX_TITLE_LENGTH) : null,
    preview: abbreviateText(remainingText, MAX_PREVIEW_LENGTH),
  };
}
