import { createNote, createPlainDocument, getNoteExcerpt } from '@/models/note';
import { buildNote } from '@/test/support/journalBuilders';

function buildHeading(text) {
  return { type: 'heading', attrs: { level: 1 }, content: [{ type: 'text', text }] };
}

test('takes the first heading as the title', () => {
  const note = createNote({
    type: 'doc',
    content: [buildHeading('First light'), buildHeading('Next')],
  });

  expect(getNoteExcerpt(note)).toEqual({ title: 'First light', preview: 'Next' });
});

test('has no title when the note has no heading', () => {
  expect(getNoteExcerpt(buildNote('Sanded\nOiled'))).toEqual({
    title: null,
    preview: 'Sanded Oiled',
  });
});

test('separates list items in the preview', () => {
  const items = ['Washer', 'Felt'].map((text) => ({
    type: 'listItem',
    content: createPlainDocument(text).content,
  }));
  const note = createNote({ type: 'doc', content: [{ type: 'bulletList', content: items }] });

  expect(getNoteExcerpt(note).preview).toBe('Washer · Felt');
});

test('does not split a grapheme at the end of the preview', () => {
  expect(getNoteExcerpt(buildNote('👩‍🔧'.repeat(300))).preview).toBe(`${'👩‍🔧'.repeat(280)}…`);
});

test('previews the plain text when the rich text is unsupported', () => {
  const note = { bodyRich: '{"type":"doc","content":[{"type":"table"}]}', bodyPlain: 'Cut list' };

  expect(getNoteExcerpt(note).preview).toBe('Cut list');
});
