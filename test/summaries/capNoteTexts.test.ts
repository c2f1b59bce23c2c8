import { range } from 'es-toolkit';

import { capNoteTexts } from '@/models/summaryRequest';

test('orders the texts oldest first', () => {
  expect(capNoteTexts(['new', 'old'])).toEqual({ texts: ['old', 'new'], isPartial: false });
});

test('keeps everything at exactly both limits', () => {
  const texts = Array(200).fill('a'.repeat(150));

  expect(capNoteTexts(texts)).toEqual({ texts, isPartial: false });
});

test('keeps the latest 200 texts', () => {
  const expectedTexts = range(200).map(String).reverse();

  expect(capNoteTexts(range(201).map(String))).toEqual({ texts: expectedTexts, isPartial: true });
});

test('keeps the end of the note that crosses the length limit', () => {
  const newestText = 'a'.repeat(29_997);

  expect(capNoteTexts([newestText, 'start end', 'older'])).toEqual({
    texts: ['end', newestText],
    isPartial: true,
  });
});

test('adds no empty text when the length limit falls between notes', () => {
  const newestText = 'a'.repeat(30_000);

  expect(capNoteTexts([newestText, 'older'])).toEqual({ texts: [newestText], isPartial: true });
});

test('never splits a surrogate pair', () => {
  const { texts } = capNoteTexts(['a'.repeat(29_997), '🔨🔧']);

  expect(texts[0]).toBe('🔧');
});
