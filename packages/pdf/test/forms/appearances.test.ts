import { getRectCenter } from '@paperdesk/geometry';
import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { extractWordBoxes } from '@paperdesk/test-support/wordBoxes';
import { expect, test } from 'vitest';

import { removeWhitespace, SAMPLE_TEXTS } from '../annotations/sampleTexts';
import { FONTS, formatForm, mergePdfs } from '../pages/assemblePdf';
import { SIGNATURE, signPdf } from '../support/pdfFiles';
import { formatStream, formatText } from '../support/rawPdf';
import { createForm, fillPdf } from './fillPdf';

/** On screen it spans 50 to 250 in x and 100 to 200 in y. */
const WIDGET = '/T(a)/F 4/Rect[50 100 250 200]';
const CAP_HEIGHT_EM = 0.714;
const blankPage = renderWithPoppler(await createForm([]));

async function fillText(entries, value, options?) {
  return fillPdf(await createForm([`${WIDGET}/FT/Tx${entries}`], options), { a: value });
}

function findInkRect(pdfPath) {
  return findChangedRect(blankPage, renderWithPoppler(pdfPath));
}

test.each(SAMPLE_TEXTS)('%s shows in a form with /NeedAppearances', async (_script, text) => {
  const outputPath = await fillText('', text, { form: '/NeedAppearances true' });

  expect(removeWhitespace(extractText(outputPath))).toBe(removeWhitespace(text));
});

test('a Cyrillic value shows after a merge with a form that has /NeedAppearances', async () => {
  const flaggedPath = await createForm([`${WIDGET}/FT/Tx/V(Stored)`], {
    form: '/NeedAppearances true',
  });

  const outputPath = await mergePdfs([await fillText('', 'Москва'), flaggedPath], 1);

  expect(extractText(outputPath)).toMatch(/Москва\s+Stored/);
});

test('a value that relied on /NeedAppearances still shows', async () => {
  const widgets = [`${WIDGET}/FT/Tx`, '/FT/Tx/T(b)/V(Stored)/Rect[9 9 99 29]/AP<</N 7 0 R>>'];
  const objects = { 7: formatStream('', '/Length 0/BBox[0 0 90 20]') };
  const inputPath = await createForm(widgets, { form: '/NeedAppearances true', objects });

  expect(extractText(await fillPdf(inputPath, { a: 'Ada' }))).toContain('Stored');
});

/** Fills field `a` beside a field whose value ends in a character that no bundled font covers. */
async function fillBesideUnsupportedValue(storedContent) {
  const widgets = [
    `${WIDGET}/FT/Tx`,
    '/FT/Tx/T(b)/V<FEFF0042006FE000>/Rect[0 0 300 99]/AP<</N 7 0 R>>',
  ];
  const objects = {
    7: formatForm(storedContent, `/Resources<<${FONTS}/XObject<</A 8 0 R>>>>`),
    8: formatForm(formatText('Stored'), '/Resources 5 0 R'),
  };
  const inputPath = await createForm(widgets, { form: '/NeedAppearances true', objects });
  return fillPdf(inputPath, { a: 'Ada' });
}

test.each([formatText('Stored'), '/A Do'])(
  'a value that no bundled font covers keeps the appearance %s',
  async (storedContent) => {
    expect(extractText(await fillBesideUnsupportedValue(storedContent))).toContain('Stored');
  },
);

test.each(['', formatText('')])(
  'a value that no bundled font covers is drawn by the reader if its appearance is %j',
  async (storedContent) => {
    expect(extractText(await fillBesideUnsupportedValue(storedContent))).toContain('Bo');
  },
);

test.each([
  { entries: '/Q 0', expected: [56, 150] },
  { entries: '/Q 1', expected: [150, 150] },
  { entries: '/Q 2', expected: [244, 150] },
  { entries: '/MK<</R 90>>', expected: [150, 194] },
  { entries: '/MK<</R 180>>', expected: [244, 150] },
  { entries: '/MK<</R 270>>', expected: [150, 106] },
  { entries: '/Ff 4096/Q 2', expected: [244, 108] },
])('with $entries, a letter is centered at $expected', async ({ entries, expected }) => {
  const [x, y] = getRectCenter(findInkRect(await fillText(entries, 'H')));

  expect(Math.hypot(x - expected[0], y - expected[1])).toBeLessThan(2);
});

test.each([
  { fontSize: 40, expected: 40 },
  { fontSize: 0, expected: 100 / 1.2 },
])('font size $fontSize is drawn at $expected points', async ({ fontSize, expected }) => {
  const { height } = findInkRect(await fillText(`/DA(/F1 ${fontSize} Tf)`, 'H'));

  expect(Math.abs(height - expected * CAP_HEIGHT_EM)).toBeLessThan(2);
});

test.each([
  { entries: '', wordCount: 12 },
  { entries: '/Ff 4096', wordCount: 150 },
])('$wordCount words shrink to fit', async ({ entries, wordCount }) => {
  const words = extractWordBoxes(await fillText(entries, 'word '.repeat(wordCount)));

  expect(words).toHaveLength(wordCount);
  expect(Math.max(...words.map(({ rect }) => rect.x + rect.width))).toBeLessThan(250);
  expect(Math.max(...words.map(({ rect }) => rect.y + rect.height))).toBeLessThan(201);
});

test('a comb field has one character in each cell', async () => {
  const words = extractWordBoxes(await fillText('/Ff 16777216/MaxLen 4', '123'));

  expect(words.map(({ rect }) => Math.round(getRectCenter(rect)[0]))).toEqual([75, 125, 175]);
});

test('text, border and background have their colors', async () => {
  const entries = '/Q 1/DA(1 0 0 rg/F1 60 Tf)/BS<</W 4>>/MK<</BC[0 0 1]/BG[0.8]>>';

  const bitmap = renderWithPoppler(await fillText(entries, 'l'));

  expect([150, 52, 70].map((x) => getPixel(bitmap, x, 150))).toEqual([
    [255, 0, 0],
    [0, 0, 255],
    [204, 204, 204],
  ]);
});

test.each([
  ['a drop-down', '/Ff 131072'],
  ['a list that must scroll', '/DA(/F1 50 Tf)'],
])('%s shows the label of its value', async (_description, entries) => {
  const inputPath = await createForm([`${WIDGET}/FT/Ch/Opt[[(1)(One)][(2)(Two)]]${entries}`]);

  expect(extractText(await fillPdf(inputPath, { a: '2' })).trim()).toBe('Two');
});

test.each([
  ['no appearance', ''],
  ['a font that is not embedded', '/AP<</N<</On 7 0 R>>>>'],
])('a check box with %s gets a visible mark', async (_description, entries) => {
  const objects = { 7: formatStream('BT /ZaDb 9 Tf (4) Tj ET', '/Length 23/BBox[0 0 200 100]') };
  const inputPath = await createForm([`${WIDGET}/FT/Btn${entries}`], { objects });

  expect(findInkRect(await fillPdf(inputPath, { a: true })).height).toBeGreaterThan(60);
});

const inkRect = { x: 100, y: 120, width: 60, height: 20 };
const otherSignature = { ...SIGNATURE, rect: { ...inkRect, x: 180 } };

test.each([
  ['before it', async (path) => fillPdf(await signPdf(path, { rect: inkRect }), { a: 'Ada' })],
  [
    'with it',
    (path) => fillPdf(path, { a: 'Ada' }, { signatures: [{ ...SIGNATURE, rect: inkRect }] }),
  ],
  [
    'after it and another signature',
    async (path) =>
      signPdf(await fillPdf(path, { a: 'Ada' }, { signatures: [otherSignature] }), {
        rect: inkRect,
      }),
  ],
])('a filled field keeps its background and shows a signature made %s', async (_order, edit) => {
  const inputPath = await createForm([`${WIDGET}/FT/Tx/MK<</BG[0.8 0.8 1]>>`]);

  const bitmap = renderWithPoppler(await edit(await fillPdf(inputPath, { a: 'Old' })), {
    scale: 2,
  });

  expect(getPixel(bitmap, 260, 360)).toEqual([0, 0, 255]);
  expect(getPixel(bitmap, 260, 220)).toEqual([204, 204, 255]);
});
