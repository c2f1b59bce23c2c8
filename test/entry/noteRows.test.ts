import { findOpenableUrl } from '@/models/noteLink';
import { getLeadingRows, getNoteRows } from '@/models/noteRows';
import { buildNote } from '@/test/support/journalBuilders';

import { buildLink, buildList, buildParagraph, buildRichNote, buildText } from './noteBuilders';

function getRowText(row) {
  return row.content.map((node) => node.text ?? '\n').join('');
}

describe('getNoteRows', () => {
  test('continues numbering after a nested list', () => {
    const nestedList = buildList('bulletList', [[buildParagraph('120 grit')]]);
    const items = [[buildParagraph('Sand'), nestedList], [buildParagraph('Oil')]];

    const rows = getNoteRows(buildRichNote(buildList('orderedList', items, { start: 9 })));

    expect(rows).toMatchObject([
      { listDepth: 1, marker: 9 },
      { listDepth: 2, marker: 'bullet' },
      { listDepth: 1, marker: 10 },
    ]);
  });

  test('marks only the first paragraph of a list item', () => {
    const list = buildList('bulletList', [[buildParagraph('Sand'), buildParagraph('Twice')]]);

    expect(getNoteRows(buildRichNote(list)).map((row) => row.marker)).toEqual(['bullet', null]);
  });

  test('joins adjacent all-code paragraphs into one code block', () => {
    const paragraphs = ['G28', 'G1 X5'].map((line) => buildParagraph(buildText(line, 'code')));

    const rows = getNoteRows(buildRichNote(...paragraphs));

    expect(rows.map((row) => [row.kind, getRowText(row)])).toEqual([['code', 'G28\nG1 X5']]);
  });

  test('keeps inline code in its paragraph', () => {
    const note = buildRichNote(buildParagraph('Run ', buildText('G28', 'code')));

    expect(getNoteRows(note)).toMatchObject([{ kind: 'paragraph' }]);
  });

  test('takes each paragraph’s direction from its first letter', () => {
    const rows = getNoteRows(buildNote('Oak אלון\n12 אלון oak\n🔴 خشب\n木材\n42'));

    expect(rows.map((row) => row.direction)).toEqual(['ltr', 'rtl', 'rtl', 'ltr', 'ltr']);
  });

  test('falls back to the plain text of unsupported rich text', () => {
    const bodyRich = JSON.stringify({ type: 'doc', content: [{ type: 'table' }] });

    expect(getNoteRows({ bodyRich, bodyPlain: 'Oak\nAsh' }).map(getRowText)).toEqual([
      'Oak',
      'Ash',
    ]);
  });

  test('drops only trailing empty paragraphs', () => {
    expect(getNoteRows(buildNote('Oak\n\nAsh\n\n')).map(getRowText)).toEqual(['Oak', '', 'Ash']);
  });

  test.each(['walnut ', '木', '👩‍🔧'])('splits a huge paragraph of "%s" without loss', (unit) => {
    const text = unit.repeat(10_000);

    const rowTexts = getNoteRows(buildNote(text)).map(getRowText);

    expect(rowTexts.length).toBeGreaterThan(1);
    expect(rowTexts.every((rowText) => rowText.startsWith(unit))).toBe(true);
    expect(rowTexts.join('')).toBe(text);
  });
});

test.each([
  ['https://example.com/A', 'https://example.com/A'],
  ['HTTP://example.com', 'http://example.com'],
  ['mailto:mill@example.com', 'mailto:mill@example.com'],
  ['javascript:alert("https:")', null],
  ['file:///journal.db', null],
  ['benchlight://upgrade', null],
  [null, null],
])('findOpenableUrl maps %s to %s', (href, expectedUrl) => {
  expect(findOpenableUrl(buildLink('Link', href).marks)).toBe(expectedUrl);
});

describe('getLeadingRows', () => {
  test('returns every row of an ordinary note', () => {
    const rows = getNoteRows(buildNote('Sanded the base\n'.repeat(50)));

    expect(getLeadingRows(rows)).toEqual(rows);
  });

  test('returns only the first few of many long paragraphs', () => {
    const rows = getNoteRows(buildNote(`${'Sanded. '.repeat(250)}\n`.repeat(10)));

    expect(getLeadingRows(rows)).toHaveLength(3);
  });
});
