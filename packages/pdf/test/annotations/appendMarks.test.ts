import { readFileSync } from 'node:fs';

import { PDFDict, PDFName, PDFPageLeaf, PDFRef } from '@cantoo/pdf-lib';
import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { expect, onTestFinished, test } from 'vitest';

import { appendMarks } from '../../src/annotations/appendMarks';
import { editDocument } from '../../src/document/editDocument';
import { loadDocument } from '../../src/document/loadDocument';
import { getPage } from '../../src/document/pages';
import { openDocument } from '../../src/pdfium/openDocument';
import { readPage } from '../../src/reading/readPage';
import { fillPdf } from '../forms/fillPdf';
import { searchFirstPage, withPdfFile } from '../reading/readPdf';
import { pdfium, readSource, transformWithQpdf, writePdf } from '../support/pdfFiles';
import { formatPage, formatPageTree, formatStream } from '../support/rawPdf';
import {
  APPEARANCE,
  createPdf,
  DARK_FILL,
  drawRedDot,
  LIGHT_FILL,
  RED,
  TEXT_FIELD,
  WHITE_TEXT,
} from './annotatedPdf';
import { flattenPdf } from './flattenPdf';

const CHECK_BOX = '/Subtype/Widget/T(a)/FT/Btn';
const [LIGHT_BACKGROUND, DARK_BACKGROUND] = ['/MK<</BG[0.8 0.8 1]>>', '/MK<</BG[0 0 0.4]>>'];
/** Covers the pixel at (70, 40). */
const LARGE_WHITE_TEXT = ' 1 g BT /F1 90 Tf 8 10 Td (I) Tj ET';
/** PDFium itself drops the repetition of a shorter text. */
const LONG_TEXT = ' 0 g BT /F1 6 Tf 2 70 Td (Paid in full) Tj ET';
const IMAGE = '40 0 0 100 0 0 cm BI/W 1/H 1/BPC 8/CS/G ID A EI';
/** Covers the left half of the annotation. */
const WHITE_HALF = '1 g 0 50 40 50 re f';
const YELLOW_HIGHLIGHT = {
  type: 'highlight',
  rect: { x: 0, y: 262, width: 150, height: 16 },
  color: '#ffff00',
};

/** The mark's `rect` includes the pixel at (70, 40), and its ink does not. */
function drawCornerDot(inputPath) {
  const rect = { x: 60, y: 245, width: 20, height: 30 };
  return flattenPdf(inputPath, [{ type: 'ink', rect, points: [[62, 247]], strokeWidth: 2 }]);
}

test.each([
  ['a light field with an appearance', TEXT_FIELD + LIGHT_BACKGROUND + APPEARANCE, LIGHT_FILL],
  ['a light field without an appearance', TEXT_FIELD + LIGHT_BACKGROUND, ''],
  [
    'a light check box',
    `${CHECK_BOX}${LIGHT_BACKGROUND}/AS/Off/AP<</N<</Off 8 0 R/Yes 8 0 R>>>>`,
    LIGHT_FILL,
  ],
  [
    'a dark field with an appearance',
    TEXT_FIELD + DARK_BACKGROUND + APPEARANCE,
    DARK_FILL + WHITE_TEXT,
  ],
  ['a dark field without an appearance', TEXT_FIELD + DARK_BACKGROUND, ''],
  ['a field that only its appearance makes light', TEXT_FIELD + APPEARANCE, LIGHT_FILL],
  ['a field that only its appearance makes dark', TEXT_FIELD + APPEARANCE, DARK_FILL + WHITE_TEXT],
  [
    'a dark field whose appearance has no background',
    TEXT_FIELD + DARK_BACKGROUND + APPEARANCE,
    '',
  ],
  ['a field with a dark bar', TEXT_FIELD + APPEARANCE, '0 40 40 60 re f'],
  ['a field with a scaled dark bar', TEXT_FIELD + APPEARANCE, '.1 0 0 .1 0 0 cm 0 0 40 1000 re f'],
  ['a stamp', `/Subtype/Stamp${APPEARANCE}`, DARK_FILL + WHITE_TEXT],
  ['an image stamp', `/Subtype/Stamp${APPEARANCE}`, IMAGE],
  ['a stamp that is not printed', `/Subtype/Stamp/F 0${APPEARANCE}`, DARK_FILL],
  ['a stamp of a fixed size', `/Subtype/Stamp/F 28${APPEARANCE}`, DARK_FILL],
  ['a push button with an image', `${CHECK_BOX}/Ff 65536${APPEARANCE}`, IMAGE],
  ['a dark radio button', `${CHECK_BOX}/Ff 32768/AS/Yes/AP<</N<</Yes 8 0 R>>>>`, DARK_FILL],
  ['an unsigned signature field', `/Subtype/Widget/T(a)/FT/Sig${APPEARANCE}`, IMAGE],
  ['a signed signature field', `/Subtype/Widget/T(a)/FT/Sig/V<</Type/Sig>>${APPEARANCE}`, IMAGE],
  ['thick ink', `/Subtype/Ink/InkList[[10 260 110 260]]${APPEARANCE}`, '30 w 20 0 m 20 99 l S'],
  ['thick ink without an appearance', '/Subtype/Ink/C[0]/BS<</W 30>>/InkList[[10 260 99 260]]', ''],
  ['a filled circle without an appearance', '/Subtype/Circle/IC[0 0 0.4]', ''],
  ['a text box without an appearance', '/Subtype/FreeText/DA(/F1 9 Tf)/C[1 1 0]', ''],
  ['a text box', `/Subtype/FreeText/DA(/F1 9 Tf)${APPEARANCE}`, DARK_FILL + WHITE_TEXT],
  ['a filled square', `/Subtype/Square/IC[0 0 0.4]${APPEARANCE}`, DARK_FILL],
])('a mark shows on %s, and nothing else changes', async (_description, entries, content) => {
  const inputPath = await createPdf(entries, content);

  const outputPath = await drawRedDot(inputPath);

  expect(findChangedRect(renderWithPoppler(inputPath), renderWithPoppler(outputPath))).toEqual({
    x: 86,
    y: 36,
    width: 8,
    height: 8,
  });
});

test.each([
  ['a dark field', TEXT_FIELD + DARK_BACKGROUND + APPEARANCE],
  ['a stamp', `/Subtype/Stamp${APPEARANCE}`],
])('a second mark on %s leaves the first one visible', async (_description, entries) => {
  const markedPath = await drawRedDot(await createPdf(entries, DARK_FILL));

  const outputPath = await drawRedDot(markedPath, 70);

  expect(getPixel(renderWithPoppler(outputPath), 90, 40)).toEqual(RED);
});

test.each([
  ['generated', ''],
  ['stored', APPEARANCE],
])('filling a dark field with a %s appearance leaves its mark visible', async (_kind, entries) => {
  const inputPath = await createPdf(TEXT_FIELD + DARK_BACKGROUND + entries, DARK_FILL);
  const markedPath = await drawRedDot(inputPath);

  const outputPath = await fillPdf(markedPath, { a: 'Ann' });

  expect(getPixel(renderWithPoppler(outputPath), 90, 40)).toEqual(RED);
});

test('a mark does not paint a light background that the appearance lacks', async () => {
  const inputPath = await createPdf(TEXT_FIELD + LIGHT_BACKGROUND + APPEARANCE, '/Tx BMC EMC');

  const outputPath = await drawCornerDot(inputPath);

  expect(getPixel(renderWithPoppler(outputPath), 70, 40)).toEqual([255, 255, 255]);
});

test('a mark keeps the white text of a light field', async () => {
  const inputPath = await createPdf(TEXT_FIELD + APPEARANCE, LIGHT_FILL + LARGE_WHITE_TEXT);

  const outputPath = await drawCornerDot(inputPath);

  expect(getPixel(renderWithPoppler(outputPath), 70, 40)).toEqual([255, 255, 255]);
});

test('a pale highlight shows on a gray field with dark text', async () => {
  const inputPath = await createPdf(TEXT_FIELD + APPEARANCE, `.75 g 0 0 40 100 re f${LONG_TEXT}`);
  const rect = { x: 60, y: 245, width: 20, height: 30 };

  const outputPath = await flattenPdf(inputPath, [{ type: 'highlight', rect, color: '#ff99cc' }]);

  const [red, green] = getPixel(renderWithPoppler(outputPath), 70, 40);
  expect(red - green).toBeGreaterThan(20);
});

test('search finds the text of a marked light field once', async () => {
  const inputPath = await createPdf(TEXT_FIELD + APPEARANCE, LIGHT_FILL + LONG_TEXT);

  const outputPath = await drawRedDot(inputPath);

  expect(withPdfFile(outputPath, (document) => searchFirstPage(document, 'Paid'))).toHaveLength(1);
});

test('a second mark on a light field does not repeat its text', async () => {
  const inputPath = await createPdf(TEXT_FIELD + APPEARANCE, LIGHT_FILL + LONG_TEXT);
  const markedPath = await drawRedDot(inputPath);
  const readText = (document) => readPage(document, 0).text;

  const outputPath = await drawRedDot(markedPath, 70);

  expect(withPdfFile(outputPath, readText)).toBe(withPdfFile(markedPath, readText));
});

test.each([86, 89, 92])('overlapping marks on a light field both show, at x = %d', async (x) => {
  const markedPath = await drawRedDot(await createPdf(TEXT_FIELD + APPEARANCE), 91);

  const outputPath = await drawRedDot(markedPath, 87);

  expect(getPixel(renderWithPoppler(outputPath), x, 40)).toEqual(RED);
});

/** A gray field with white text, whose right end an earlier release darkened for a mark. */
function createLegacyPdf() {
  const wrapper =
    'q 0 230 120 60 re 86 256 8 8 re W* n 1 0 0 1 110 240 cm /Original Do Q ' +
    '86 256 8 8 re W n /Darken gs 1 0 0 1 110 240 cm /Original Do';
  const resources = '/Resources<</ExtGState<</Darken<</BM/Darken>>>>/XObject<</Original 8 0 R>>>>';
  return createPdf(
    `${TEXT_FIELD}/MK<</XXLoweredBG[0.6]>>/AP<</N 9 0 R>>`,
    `0.6 g 0 0 40 100 re f${LARGE_WHITE_TEXT}`,
    { 9: formatStream(wrapper, `/Length ${wrapper.length}/BBox[10 240 110 280]${resources}`) },
  );
}

test('filling a field that an earlier release marked keeps its background', async () => {
  const outputPath = await fillPdf(await createLegacyPdf(), { a: 'Ann' });

  expect(getPixel(renderWithPoppler(outputPath), 75, 25)).toEqual([153, 153, 153]);
});

test('a mark shows on a field that an earlier release marked', async () => {
  const outputPath = await drawRedDot(await createLegacyPdf(), 16);

  expect(getPixel(renderWithPoppler(outputPath), 16, 40)).toEqual(RED);
});

test('a mark keeps the white text of a field that an earlier release marked', async () => {
  const outputPath = await drawCornerDot(await createLegacyPdf());

  expect(getPixel(renderWithPoppler(outputPath), 70, 40)).toEqual([255, 255, 255]);
});

test('a marked check box whose check mark is a filled square can be cleared', async () => {
  const inputPath = await createPdf(`${CHECK_BOX}/AS/Yes/AP<</N<</Yes 8 0 R>>>>`, DARK_FILL);

  const outputPath = await fillPdf(await drawRedDot(inputPath), { a: false });

  expect(getPixel(renderWithPoppler(outputPath), 75, 25)).toEqual([255, 255, 255]);
});

test.each([
  ['the opaque half of a stamp', WHITE_HALF, 30],
  ['the transparent half of a stamp', WHITE_HALF, 90],
  ['a stamp in the Multiply blend mode', `/Blend gs ${WHITE_HALF}`, 30],
])('a highlight has its usual color on %s', async (_description, content, x) => {
  const objects = content.includes('gs') ? { 5: '<</ExtGState<</Blend<</BM/Multiply>>>>>>' } : {};
  const inputPath = await createPdf(`/Subtype/Stamp${APPEARANCE}`, content, objects);

  const bitmap = renderWithPoppler(await flattenPdf(inputPath, [YELLOW_HIGHLIGHT]));

  expect(getPixel(bitmap, x, 25)).toEqual([255, 255, expect.closeTo(128, -1)]);
});

test('a text on a field shows, and is extracted once', async () => {
  const inputPath = await createPdf(TEXT_FIELD + APPEARANCE);
  const rect = { x: 15, y: 260, width: 90, height: 18 };

  const outputPath = await flattenPdf(inputPath, [{ type: 'text', rect, text: 'Paid in full' }]);

  expect(
    findChangedRect(renderWithPoppler(inputPath), renderWithPoppler(outputPath)),
  ).not.toBeNull();
  expect(withPdfFile(outputPath, (document) => searchFirstPage(document, 'Paid'))).toHaveLength(1);
});

test.each([
  ['beside an annotation', '/Subtype/Square/IC[0]', 150],
  ['on an annotation with an appearance', `/Subtype/Square${APPEARANCE}`, 90],
])('a mark %s adds no annotation', async (_description, entries, x) => {
  const outputPath = await drawRedDot(await createPdf(entries), x);

  expect(dumpObjects(outputPath)).not.toContain('/Stamp');
});

test('the text of a marked stamp is extracted once', async () => {
  const inputPath = await createPdf(`/Subtype/Stamp${APPEARANCE}`, DARK_FILL + WHITE_TEXT);

  const outputPath = await flattenPdf(await drawRedDot(inputPath), [YELLOW_HIGHLIGHT]);

  expect(extractText(outputPath).match(/Paid/g)).toHaveLength(1);
});

test('a mark does not reveal an annotation that a stamp covers', async () => {
  const square = '<</Subtype/Square/F 4/IC[0 1 0]/Rect[20 250 40 270]>>';
  const inputPath = await createPdf(`/Subtype/Stamp${APPEARANCE}`, DARK_FILL, {
    3: formatPage(`/Annots[${square} 7 0 R]`),
  });

  const outputPath = await drawRedDot(inputPath);

  expect(getPixel(renderWithPoppler(outputPath), 30, 40)).toEqual([0, 0, 102]);
});

test.each([
  ['a dark field', TEXT_FIELD + DARK_BACKGROUND + APPEARANCE],
  ['a stamp', `/Subtype/Stamp${APPEARANCE}`],
])('a mark on %s does not change another page that shares it', async (_description, entries) => {
  const inputPath = await createPdf(entries, DARK_FILL, {
    2: formatPageTree('3 0 R 9 0 R', 2),
    9: formatPage('/Contents 4 0 R/Annots[7 0 R]'),
  });

  const outputPath = await drawRedDot(inputPath);

  expect(getPixel(renderWithPoppler(outputPath, { pageIndex: 1 }), 30, 30)).toEqual([0, 0, 102]);
});

test.each([
  ['a stamp without a fill', '/Subtype/Stamp', '1 1 38 98 re S BT /F1 9 Tf (Plan B ) Tj ET'],
  ['a signed signature field', '/Subtype/Widget/T(a)/FT/Sig/V<</Type/Sig>>', LIGHT_FILL],
])('a mark does not redefine %s', async (_description, entries, content) => {
  const outputPath = await drawRedDot(await createPdf(entries + APPEARANCE, content));

  expect(readFileSync(outputPath, 'latin1').match(/^7 0 obj/gm)).toHaveLength(1);
});

test.each([
  ['light', LIGHT_BACKGROUND, LIGHT_FILL],
  ['dark', DARK_BACKGROUND, DARK_FILL],
])(
  'a mark shows on a %s field whose appearance a reader regenerates',
  async (_kind, entries, content) => {
    const markedPath = await drawRedDot(
      await createPdf(TEXT_FIELD + entries + APPEARANCE, content),
    );

    const chunks = await editDocument(readSource(markedPath), ({ context }) => {
      context.lookup(PDFRef.of(7), PDFDict).delete(PDFName.of('AP'));
    });

    expect(getPixel(renderWithPoppler(await writePdf(chunks)), 90, 40)).toEqual(RED);
  },
);

test('a reader that updates the appearance of a marked field replaces its text', async () => {
  const content = `${LIGHT_FILL} /Tx BMC${LONG_TEXT} EMC`;
  const inputPath = await createPdf(`${TEXT_FIELD}/V(Overdue)${APPEARANCE}`, content, {
    1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[7 0 R]/DR 5 0 R/DA(/F1 9 Tf)/NeedAppearances true>>>>',
  });

  const outputPath = transformWithQpdf(await drawRedDot(inputPath), ['--generate-appearances']);

  expect(extractText(outputPath).match(/Paid|Overdue/g)).toEqual(['Overdue']);
});

test('a mark does not display the background of a field that is only printed', async () => {
  const inputPath = await createPdf(`${TEXT_FIELD}/F 36${DARK_BACKGROUND}`);

  const outputPath = await drawCornerDot(inputPath);

  expect(getPixel(renderWithPoppler(outputPath), 70, 40)).toEqual([255, 255, 255]);
});

test('marks do not copy the appearance that they are drawn on', async () => {
  const markedPath = await drawRedDot(await createPdf(TEXT_FIELD + APPEARANCE));

  const outputPath = await drawRedDot(markedPath, 70);

  expect(readFileSync(outputPath, 'latin1').match(/40 100 re f/g)).toHaveLength(1);
});

/** Marks the first of two pages, and returns the objects that were parsed for that. */
async function listParsedObjects(entries) {
  const inputPath = await createPdf(entries, LIGHT_FILL, {
    2: formatPageTree('3 0 R 9 0 R', 2),
    9: formatPage('/Annots[10 0 R]'),
    10: '<</Subtype/Circle>>',
  });
  const source = openDocument(pdfium, readFileSync(inputPath));
  onTestFinished(source.close);
  const { document } = await loadDocument(source, { hasLazyPageTree: true });
  const bounds = { x: 20, y: 250, width: 10, height: 10 };
  appendMarks(getPage(document, 0), [{ bounds, operators: [] }]);
  return document.context.enumerateIndirectObjects().map(([, object]) => object);
}

test.each([
  ['a link', '/Subtype/Link'],
  ['a transparent field', TEXT_FIELD],
])('a mark on %s parses no other page', async (_description, entries) => {
  const objects = await listParsedObjects(entries);

  expect(objects.filter((object) => object instanceof PDFPageLeaf)).toHaveLength(1);
});

test("a mark on an opaque field parses no other page's annotations", async () => {
  const objects = await listParsedObjects(TEXT_FIELD + APPEARANCE);

  expect(objects.join()).not.toContain('/Circle');
});
