import type { Note } from '@/models/note';
import { findOpenableUrl } from '@/models/noteLink';
import { getNoteRows, type NoteRow, type NoteRowKind } from '@/models/noteRows';
import type { InlineNode } from '@/models/richText';

import { type Markup, markup } from './markup';

const MARK_TAGS = { bold: 'strong', italic: 'em', code: 'code' };

// The project's name is the h1, and each date is an h2.
const ROW_TAGS: Record<NoteRowKind, string> = {
  title: 'h3',
  heading: 'h4',
  subheading: 'h5',
  paragraph: 'p',
  code: 'pre',
};

function renderInlineNode(node: InlineNode): Markup {
  if (node.type === 'hardBreak') return markup`<br>`;
  const marks = node.marks ?? [];
  let content = markup`${node.text}`;
  for (const { type } of marks) {
    if (type !== 'link') content = markup`<${MARK_TAGS[type]}>${content}</${MARK_TAGS[type]}>`;
  }
  const url = findOpenableUrl(marks);
  return url ? markup`<a href="${url}" rel="noreferrer">${content}</a>` : content;
}

function renderRow({ kind, content, direction, listDepth, marker }: NoteRow): Markup {
  const tag = ROW_TAGS[kind];
  const block = markup`<${tag} dir="${direction}">${content.map(renderInlineNode)}</${tag}>`;
  if (listDepth === 0) return block;

  const markerText = typeof marker === 'number' ? `${marker}.` : marker && '•';
  return markup`<div class="list-item" dir="${direction}" style="--depth: ${listDepth - 1}">
    <span>${markerText}</span>${block}</div>`;
}

export function renderNote(note: Note): Markup | null {
  const rows = getNoteRows(note);
  return rows.length > 0 ? markup`<div class="note">${rows.map(renderRow)}</div>` : null;
}
