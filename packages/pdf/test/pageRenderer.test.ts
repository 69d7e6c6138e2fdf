import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { expect, onTestFinished, test } from 'vitest';

import { openDocument } from '../src/pdfium/openDocument';
import { createPageRenderer } from '../src/pdfium/pageRenderer';
import { saveAsCopy } from '../src/pdfium/saveAsCopy';
import { fontAssets } from '../src/text/fontAssets';
import { pdfium } from './support/pdfFiles';
import { buildPdf, formatPage, formatPageTree, formatStream, formatText } from './support/rawPdf';

const require = createRequire(import.meta.url);
const renderer = createPageRenderer(pdfium, (name) => readFile(require.resolve(fontAssets[name])));

const RED_SQUARE = { 4: formatStream('1 0 0 rg 100 150 20 20 re f') };

function openObjects(objects) {
  const document = openDocument(pdfium, Buffer.from(buildPdf(objects), 'latin1'));
  onTestFinished(document.close);
  return document;
}

function renderBitmap(document, options = {}) {
  return renderer.renderPage(
    document,
    { pageIndex: 0, scale: 1, ...options },
    ({ pixels, ...size }) => ({
      ...size,
      data: Buffer.from(pixels.filter((_value, offset) => offset % 4 !== 3)),
    }),
  );
}

/** Returns the bounding box of the pixels that are not white, or null. */
async function findDrawnRect(objects, options?) {
  const bitmap = await renderBitmap(openObjects(objects), options);
  return findChangedRect(bitmap, { ...bitmap, data: Buffer.alloc(bitmap.data.length, 255) });
}

function formatAnnotatedPage(entries) {
  return formatPage(
    `/Annots[<</Rect[100 100 200 140]/F 4/C[1 0 0]/DA(/Helv 12 Tf 0 g)${entries}>>]`,
  );
}

function formatCjkFont(encoding, ordering) {
  const systemInfo = `<</Registry(Adobe)/Ordering(${ordering})/Supplement 1>>`;
  const cidFont = `<</Type/Font/Subtype/CIDFontType0/BaseFont/Absent/CIDSystemInfo${systemInfo}>>`;
  return `/Subtype/Type0/BaseFont/Absent/Encoding/${encoding}/DescendantFonts[${cidFont}]`;
}

function formatArialFont(glyphName) {
  return `/Subtype/TrueType/BaseFont/Arial/FirstChar 65/LastChar 66/Widths[600 600]/Encoding<</BaseEncoding/WinAnsiEncoding/Differences[65/${glyphName}]>>`;
}

test('a page is drawn in RGB order on white', async () => {
  const bitmap = await renderBitmap(openObjects(RED_SQUARE));

  expect(getPixel(bitmap, 110, 140)).toEqual([255, 0, 0]);
  expect(getPixel(bitmap, 0, 0)).toEqual([255, 255, 255]);
});

test('a gray bitmap has the luma of each pixel in padded rows', async () => {
  const region = { x: 98, y: 140, width: 3, height: 2 };
  const options = { pageIndex: 0, scale: 1, region, isGray: true };

  const samples = await renderer.renderPage(openObjects(RED_SQUARE), options, ({ pixels }) => [
    ...pixels,
  ]);

  const expectedRow = [255, 255, 76, expect.any(Number)];
  expect(samples).toEqual([...expectedRow, ...expectedRow]);
});

test.each([
  [0, { x: 40, y: 160 }],
  [90, { x: 240, y: 40 }],
])('region is measured on the displayed page at /Rotate %i', async (rotationDegrees, origin) => {
  const objects = { ...RED_SQUARE, 3: formatPage(`/Contents 4 0 R/Rotate ${rotationDegrees}`) };
  const region = { x: 90, y: 90, width: 100, height: 80 };

  expect(await findDrawnRect(objects, { region, scale: 4 })).toEqual({
    ...origin,
    width: 80,
    height: 80,
  });
});

test.each([
  ['Japanese', formatCjkFont('UniJIS-UCS2-H', 'Japan1'), '3042'],
  ['simplified Chinese', formatCjkFont('UniGB-UCS2-H', 'GB1'), '7B80'],
  ['traditional Chinese', formatCjkFont('UniCNS-UCS2-H', 'CNS1'), '9AD4'],
  ['Korean', formatCjkFont('UniKS-UCS2-H', 'Korea1'), 'D55C'],
  ['Cyrillic', formatArialFont('afii10024'), '41'],
  ['Czech', formatArialFont('Ccaron'), '41'],
  ['Hebrew', formatArialFont('afii57676'), '41'],
  ['Arabic', formatArialFont('uniFEDD'), '41'],
  ['Thai', formatArialFont('uni0E1B'), '41'],
])('%s text without an embedded font is visible', async (_script, fontEntries, hexCode) => {
  const drawnRect = await findDrawnRect({
    4: formatStream(`BT /F1 50 Tf 100 100 Td <${hexCode.repeat(2)}> Tj ET`),
    5: `<</Font<</F1<</Type/Font${fontEntries}>>>>>>`,
  });

  expect(drawnRect?.height).toBeGreaterThan(30);
});

test('pages that use one missing font for different scripts are each visible', async () => {
  const document = openObjects({
    2: formatPageTree('3 0 R 7 0 R', 2),
    4: formatStream(formatText('AA')),
    5: `<</Font<</F1<</Type/Font${formatArialFont('afii57676/afii10024')}>>>>>>`,
    7: formatPage('/Contents 8 0 R'),
    8: formatStream(formatText('BB')),
  });

  const bitmaps = await Promise.all(
    [0, 1, 0].map((pageIndex) => renderBitmap(document, { pageIndex })),
  );

  expect(bitmaps.map(({ data }) => data.some((value) => value < 128))).toEqual([true, true, true]);
});

test('Helvetica in an annotation is not replaced by the fallback font', async () => {
  const content = formatText('original');
  const formEntries = `/Subtype/Form/BBox[0 0 300 300]/Resources 5 0 R/Length ${content.length}`;
  const annotated = openObjects({
    3: formatPage('/Annots[<</Subtype/Stamp/Rect[0 0 300 300]/AP<</N 4 0 R>>>>]'),
    4: formatStream(content, formEntries),
  });

  expect(
    findChangedRect(await renderBitmap(annotated), await renderBitmap(openObjects({}))),
  ).toBeNull();
});

test.each([
  '/Subtype/FreeText/Contents(Text)',
  '/Subtype/Line/L[100 100 200 140]',
  '/Subtype/Polygon/Vertices[100 100 150 140 200 100]',
  '/Subtype/Ink/InkList[[100 100 200 140]]',
  '/Subtype/Ink/InkList[[10 200 60 240]]',
  '/Subtype/Ink/InkList[[100 120 200 120]]',
  '/Subtype/Widget/FT/Tx/T(name)/V(Value)',
])('the annotation %s is drawn without an appearance stream', async (entries) => {
  const drawnRect = await findDrawnRect({ 3: formatAnnotatedPage(entries) });

  expect(drawnRect?.width).toBeGreaterThan(20);
});

test('a saved copy has none of the appearances that rendering generates', async () => {
  const document = openObjects({ 3: formatAnnotatedPage('/Subtype/Line/L[100 100 200 140]') });
  await renderBitmap(document);

  const copy = saveAsCopy(document);

  expect(Buffer.from(copy).toString('latin1')).not.toContain('/AP');
});
