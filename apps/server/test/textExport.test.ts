import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { decodeText } from '../src/input/decodeText';
import { parseDelimitedText } from '../src/input/delimitedText';
import { parseHtmlRows } from '../src/input/htmlRows';
import type { Row } from '../src/input/table';
import { normalizeTextExport } from '../src/input/textExport';

function getTexts(rows: Row[]) {
  return rows.map((row) => row.map((cell) => cell.text));
}

function getColumnWidths(text: string) {
  return normalizeTextExport(text, '.xls').content.match(/column-width="\w+"/g);
}

test.each([
  [
    'decimal commas',
    'a;1,50;2,50\nb;3,50;4,50',
    [
      ['a', '1,50', '2,50'],
      ['b', '3,50', '4,50'],
    ],
  ],
  [
    'decimal commas in unequal records',
    'a;b;1,50\nTotal;1,50',
    [
      ['a', 'b', '1,50'],
      ['Total', '1,50'],
    ],
  ],
  [
    'a title row with commas',
    'Report, May, 2026\n\na;b\n1;2',
    [['Report, May, 2026'], [''], ['a', 'b'], ['1', '2']],
  ],
  [
    'a semicolon in one field',
    'a,b\n1,x; y\n2,z',
    [
      ['a', 'b'],
      ['1', 'x; y'],
      ['2', 'z'],
    ],
  ],
  [
    'a semicolon in every record',
    'a,b\n1,x;y\n2,x;y\n3,x;y',
    [
      ['a', 'b'],
      ['1', 'x;y'],
      ['2', 'x;y'],
      ['3', 'x;y'],
    ],
  ],
  [
    'quoted semicolons in every record',
    '1,"x;y"\n2,"x;y"',
    [
      ['1', 'x;y'],
      ['2', 'x;y'],
    ],
  ],
  ['a separator directive', 'sep=,\r\na;b,c', [['a;b', 'c']]],
  [
    'mixed line endings',
    'a,b\r\n1,2\n3,4\r5,6',
    [
      ['a', 'b'],
      ['1', '2'],
      ['3', '4'],
      ['5', '6'],
    ],
  ],
  [
    'an unbalanced quote',
    '"Acme,1\nOther,2',
    [
      ['"Acme', '1'],
      ['Other', '2'],
    ],
  ],
])('splits delimited text with %s', (_description, text, expected) => {
  expect(getTexts(parseDelimitedText(text))).toEqual(expected);
});

test('any table with a header survives a round trip through delimited text', () => {
  const field = fc.string({ unit: fc.constantFrom(...'a1é ,;|"\t\n'), minLength: 1 });
  const records = fc.array(fc.tuple(field, field, field));
  fc.assert(
    fc.property(records, fc.constantFrom(',', ';', '\t'), (body, delimiter) => {
      const table = [['A', 'B', 'C'], ...body];

      const rows = parseDelimitedText(Papa.unparse(table, { delimiter, quotes: true }));

      expect(getTexts(rows)).toEqual(table);
    }),
    { seed: 1 },
  );
});

test.each([
  [
    'text around a table',
    '<h1>Title</h1><table><tr><td>a<td>b</table>End',
    [['Title'], ['a', 'b'], ['End']],
  ],
  [
    'a nested table',
    '<table><tr><td>Bank<table><tr><td>a<td>b</table></table>',
    [['Bank'], ['a', 'b']],
  ],
  [
    'entities and line breaks',
    '<table><tr><td>R&amp;D<br>\n  <i>&euro;</i> 5</table>',
    [['R&D\n€ 5']],
  ],
  [
    'hidden content',
    '<style>p{}</style><table><tr style="display: none"><td>a<tr><td>b</table>',
    [['b']],
  ],
  [
    'a hidden column',
    '<table><col span=2><col style="display:none"><tr><td>a<td>b<td>c<td>d</table>',
    [['a', 'b', '', 'd']],
  ],
  [
    'unclosed cells',
    '<table><tr><th>a<td><font>b<td>c<tr><td>d<th>e<td>f</table>',
    [
      ['a', 'b', 'c'],
      ['d', 'e', 'f'],
    ],
  ],
  [
    'header cells without a row',
    '<table><thead><th>a</th><th>b</th></thead><tr><td>1<td>2</table>',
    [
      ['a', 'b'],
      ['1', '2'],
    ],
  ],
])('reads HTML with %s', (_description, html, expected) => {
  expect(getTexts(parseHtmlRows(html))).toEqual(expected);
});

test('a cell stays in its column after rowspan and colspan', () => {
  const rows = parseHtmlRows('<table><tr><td rowspan=2 colspan=2>a<td>b<tr><td>c<tr><td>d</table>');

  expect(rows.map((row) => row.map((cell) => cell.columnIndex))).toEqual([[0, 2], [2], [0]]);
});

test.each(['A long title above the table\n', 'A long title above the table;\n'])(
  'the title row %j widens no column',
  (title) => {
    const table = '2026-03-04;00123456789012345678 00123456789012345678';

    expect(getColumnWidths(title + table)).toEqual(getColumnWidths(table));
  },
);

test.each([
  ['a stray NUL', 'Date of the payment,Account\n03/04\0,007'],
  ['a DOS end-of-file character', 'Date of the payment,Account\r\n03/04,007\r\n\x1A'],
  ['text formulas', 'Date of the payment,Account\n03/04,="007"'],
])('an export with %s equals the clean export', (_description, text) => {
  const expected = normalizeTextExport('Date of the payment,Account\n03/04,007', '.xls');

  expect(normalizeTextExport(text, '.xls')).toEqual(expected);
});

test.each([
  ['other XML', '<?xml version="1.0"?><invoice/>', 'unsupported'],
  ['too many rows', 'a,b\n'.repeat(100_001), 'too_large'],
  ['too many columns', '<table><tr><td colspan=999999999>a</table>', 'too_large'],
  ['too many cells', `<table>${'<tr><td colspan=1000>a'.repeat(2_000)}`, 'too_large'],
])('refuses %s', (_description, text, code) => {
  expect(() => normalizeTextExport(text, '.xls')).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['pl-PL', [0xa3, 0xf3, 0x64, 0x9f], 'Łódź'],
  ['ru-RU', [0xd1, 0xf7, 0xb8, 0xf2], 'Счёт'],
  ['ja-JP', [0x8b, 0xe2, 0x8d, 0x73], '銀行'],
  ['ru-RU', [...Buffer.from('Café')], 'Café'],
])('decodes text from %s', (locale, bytes, expected) => {
  expect(decodeText(Buffer.from(bytes), locale)).toBe(expected);
});
