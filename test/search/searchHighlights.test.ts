import { getSnippet, highlightTerms } from '@/models/searchHighlights';
import { getSearchTerms } from '@/models/searchText';

test.each([
  ['Brass on brass', 'brass', '[Brass] on [brass]'],
  ['Un ÉBÈNE poli', 'ebene', 'Un [ÉBÈNE] poli'],
  ['e\u0301te\u0301 cafe\u0301 noir', 'café', 'e\u0301te\u0301 [cafe\u0301] noir'],
  ['Maße… ½ ﬁne İ oak', 'oak', 'Maße… ½ ﬁne İ [oak]'],
  ['Straße', 'stras', '[Straß]e'],
  ['👩‍🔧 東京で木材を', '木材 🔧', '[👩‍🔧] 東京で[木材]を'],
  ['ΟΔΟΣ 5', 'οδος', '[ΟΔΟΣ] 5'],
  ['dovetails', 'tail dovet', '[dovetail]s'],
])('highlights in %j the words %j', (text, searchText, expectedText) => {
  const segments = highlightTerms(text, getSearchTerms(searchText));

  const markedTexts = segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text));
  expect(markedTexts.join('')).toBe(expectedText);
});

describe('getSnippet', () => {
  test('starts a few whole words before a match deep in the note', () => {
    const bodyPlain = `${'Maße été… '.repeat(9000)}the Brass pin`;

    expect(getSnippet({ title: null, bodyPlain }, ['brass'])).toBe(
      '…été… Maße été… Maße été… the Brass pin',
    );
  });

  test('reaches a match in text without spaces', () => {
    const bodyPlain = `${'東京で'.repeat(500)}木材を買った`;

    expect(getSnippet({ title: null, bodyPlain }, ['木材'])).toMatch(/^….{1,32}木材を買った$/);
  });

  test('shows the start of the body when only the title matches', () => {
    const hit = { title: 'Brass', bodyPlain: 'Brass\nIt arrived.\nIt fits.' };

    expect(getSnippet(hit, ['brass'])).toBe('It arrived. It fits.');
  });

  test('truncates the text after the match', () => {
    const hit = { title: null, bodyPlain: 'Brass '.repeat(1000) };

    expect(getSnippet(hit, ['brass'])).toMatch(/^Brass.{155}…$/);
  });
});
