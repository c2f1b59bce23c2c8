import { createNote } from '@/models/note';

export function buildText(text, ...markTypes) {
  return { type: 'text', text, marks: markTypes.map((type) => ({ type })) };
}

export function buildLink(text, href) {
  return { type: 'text', text, marks: [{ type: 'link', attrs: { href } }] };
}

export function buildParagraph(...nodes) {
  const content = nodes.map((node) => (typeof node === 'string' ? buildText(node) : node));
  return { type: 'paragraph', content };
}

/** Each item is an array of blocks. */
export function buildList(type, items, attrs) {
  return { type, attrs, content: items.map((content) => ({ type: 'listItem', content })) };
}

export function buildRichNote(...content) {
  return createNote({ type: 'doc', content });
}
