import {
  getCoveredFraction,
  getPdfToDisplayMatrix,
  getRangeRects,
  getWordRange,
  transformRect,
  uniteRects,
} from '@paperdesk/geometry';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { describe, expect, test } from 'vitest';

import { getPageGeometry } from '../../src/pdfium/pageGeometry';
import { createQueryPattern } from '../../src/reading/matchText';
import { readPage } from '../../src/reading/readPage';
import { searchPage } from '../../src/reading/searchPage';
import { flattenText } from '../annotations/flattenPdf';
import { BIDIRECTIONAL_TEXTS, SAMPLE_TEXTS } from '../annotations/sampleTexts';
import { buildPdf, formatPage, formatStream, formatText, writeRawPdf } from '../support/rawPdf';
import { searchFirstPage, withPdfFile, withRawPdf } from './readPdf';

function formatLines(...lines) {
  return formatStream(lines.map((line, index) => formatText(line, 250 - 14 * index)).join('\n'));
}

const readFirstPage = (objects) => withRawPdf(objects, (document) => readPage(document, 0));
const searchRawPdf = (objects, query) =>
  withRawPdf(objects, (document) => searchFirstPage(document, query));

function expectRectNear(actual, expected, tolerance) {
  for (const key of ['x', 'y', 'width', 'height']) {
    expect(Math.abs(actual[key] - expected[key]), key).toBeLessThanOrEqual(tolerance);
  }
}

describe.each([0, 90, 180, 270])('on a cropped page with /Rotate %i', (rotationDegrees) => {
  const page = formatPage(`/Contents 4 0 R/CropBox[10 100 280 290]/Rotate ${rotationDegrees}`);

  test('a match covers the pixels that Poppler draws', async () => {
    const objects = { 3: page, 4: formatLines('Deposit') };
    const [blank, drawn] = await Promise.all(
      [{ 3: page, 4: formatLines('') }, objects].map(async (pdfObjects) =>
        renderWithPoppler(await writeRawPdf(buildPdf(pdfObjects))),
      ),
    );

    const displayRect = withRawPdf(objects, (document) =>
      transformRect(
        searchFirstPage(document, 'deposit')[0].rects[0],
        getPdfToDisplayMatrix(getPageGeometry(document, 0)),
      ),
    );

    expectRectNear(displayRect, findChangedRect(blank, drawn), 3);
  });

  test("a word's characters have the rectangle of its match", () => {
    const objects = { 3: page, 4: formatLines('The deposit is', 'due today') };

    const content = readFirstPage(objects);

    const offset = content.text.indexOf('pos');
    const [wordRect] = getRangeRects(content.lines, getWordRange(content, offset, offset));
    expectRectNear(wordRect, searchRawPdf(objects, 'deposit')[0].rects[0], 0.01);
  });

  test('a phrase is found across a line break', () => {
    const objects = { 3: page, 4: formatLines('The deposit is', 'due today') };

    expect(searchRawPdf(objects, 'is due')).toMatchObject([{ rects: { length: 2 } }]);
  });

  test('text outside the crop box is not found', () => {
    expect(searchRawPdf({ 3: page, 4: formatStream(formatText('cut', 50)) }, 'cut')).toEqual([]);
  });
});

test('a hyphenated word has one rectangle on each line', () => {
  const objects = { 4: formatLines('early termi-', 'nation fee') };

  expect(searchRawPdf(objects, 'termination')).toMatchObject([{ rects: { length: 2 } }]);
});

test('the text keeps line breaks and hyphens, with single spaces', () => {
  const { text } = readFirstPage({ 4: formatLines('early   termi-', 'nation ', 'fee') });

  expect(text).toBe('early termi-\nnation\nfee');
});

test.each([
  { kerning: 278, text: 'profit' },
  { kerning: 0, text: 'profi t' },
])('a space after "fi" with a kerning of $kerning gives $text', ({ kerning, text }) => {
  const line = formatStream(`BT /F1 12 Tf 20 250 Td [(profi) ${kerning} ( t)] TJ ET`);

  expect(readFirstPage({ 4: line }).text).toBe(text);
});

test('table cells on one baseline are separate lines', () => {
  const row = formatStream('BT /F1 12 Tf 20 250 Td (Rent) Tj 200 0 Td (900) Tj ET');

  expect(readFirstPage({ 4: row })).toMatchObject({ text: 'Rent 900', lines: { length: 2 } });
});

test('rotated text is one vertical line', () => {
  const column = formatStream('BT /F1 12 Tf 0 1 -1 0 100 50 Tm (Side note) Tj ET');

  expect(readFirstPage({ 4: column }).lines).toMatchObject([{ isVertical: true }]);
});

test('reading a page on its side leaves its rotation unchanged', () => {
  const page = withRawPdf({ 3: formatPage('/Contents 4 0 R/Rotate 90') }, (document) => {
    readPage(document, 0);
    return getPageGeometry(document, 0);
  });

  expect(page.rotationDegrees).toBe(90);
});

test.each([0, 90, 180, 270])('sideways lines keep their order with /Rotate %i', (rotation) => {
  const { text } = readFirstPage({
    3: formatPage(`/Contents 4 0 R/Rotate ${rotation}`),
    4: formatStream('BT /F1 12 Tf 0 -1 1 0 100 250 Tm (first line) Tj 0 -14 Td (second) Tj ET'),
  });

  expect(text).toBe('first line\nsecond');
});

test('a lam-alef ligature keeps the order of its letters', () => {
  const { text } = readFirstPage({
    4: formatLines('abc'),
    5: '<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica/ToUnicode 7 0 R>>>>>>',
    7: formatStream('3 beginbfchar <61> <0645> <62> <06440627> <63> <0633> endbfchar'),
  });

  expect(text).toBe('سلام');
});

describe('a form field', () => {
  function createForm(widgetEntries) {
    const link = '<</Subtype/Link/Rect[0 0 9 9]/Dest[3 0 R/Fit]>>';
    const appearance = 'BT /F1 10 Tf 2 6 Td (48151623) Tj ET';
    return {
      1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[7 0 R]/DR 5 0 R/DA(/F1 10 Tf 0 g)>>>>',
      3: formatPage(`/Contents 4 0 R/Annots[7 0 R${link}]`),
      7: `<</Subtype/Widget/FT/Tx/T(a)/V(48151623)/Rect[100 100 260 120]${widgetEntries}>>`,
      8: formatStream(appearance, `/Length ${appearance.length}/BBox[0 0 160 20]/Resources 5 0 R`),
    };
  }

  test.each([
    ['with an appearance', '/AP<</N 8 0 R>>'],
    ['without an appearance', ''],
    ['in comb cells', '/Ff 16777216/MaxLen 8'],
  ])('has its value found %s', (_name, entries) => {
    const [{ rects }] = searchRawPdf(createForm(entries), '48151623');

    const widgetRect = { x: 100, y: 100, width: 160, height: 20 };
    expect(getCoveredFraction(uniteRects(rects), widgetRect)).toBeCloseTo(1);
  });

  test('does not split or duplicate a word of the page under it', () => {
    const line = formatStream('BT /F1 10 Tf 90 106 Td (depo) Tj 22.24 0 Td (sit) Tj ET');

    expect(searchRawPdf({ ...createForm('/AP<</N 8 0 R>>'), 4: line }, 'deposit')).toHaveLength(1);
  });

  test('is not searched while it is hidden', () => {
    expect(searchRawPdf(createForm('/F 2/AP<</N 8 0 R>>'), '48151623')).toEqual([]);
  });

  test("leaves the page's text and links readable", () => {
    expect(readFirstPage(createForm('/AP<</N 8 0 R>>'))).toMatchObject({
      text: 'original\n48151623',
      links: { length: 1 },
    });
  });
});

test.each([
  { imageSize: 300, hasText: false },
  { imageSize: 30, hasText: true },
])(
  'a watermark over an image of $imageSize points gives hasText $hasText',
  ({ imageSize, hasText }) => {
    const image = `q ${imageSize} 0 0 ${imageSize} 0 0 cm BI /W 1/H 1/BPC 8/CS/G ID x EI Q`;
    const objects = { 4: formatStream(`${image} ${formatText('Scanned')}`) };

    const result = withRawPdf(objects, (document) =>
      searchPage(document, 0, createQueryPattern('scanned')),
    );

    expect(result).toMatchObject({ hasText, matches: { length: 1 } });
  },
);

test('cached text gives each of several queries its own matches', () => {
  const matchCounts = withRawPdf({ 4: formatLines('rent and rental') }, (document) =>
    ['rent', 'none', 'rent', 'rental'].map((query) => searchFirstPage(document, query).length),
  );

  expect(matchCounts).toEqual([2, 0, 2, 1]);
});

test.each([...SAMPLE_TEXTS, ...BIDIRECTIONAL_TEXTS])(
  'a line of %s is found',
  async (_name, text) => {
    const pdfPath = await flattenText(text);

    expect(withPdfFile(pdfPath, (document) => searchFirstPage(document, text))).toHaveLength(1);
  },
);
