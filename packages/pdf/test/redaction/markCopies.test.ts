import { drawObject, PDFDict, PDFName } from '@cantoo/pdf-lib';
import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { listRepeatedMarks } from '../../src/annotations/repeatedMarks';
import { appendPageContent } from '../../src/document/appendPageContent';
import { editDocument } from '../../src/document/editDocument';
import {
  APPEARANCE,
  createPdf,
  DARK_FILL,
  drawRedDot,
  RED,
  TEXT_FIELD,
  WHITE_TEXT,
} from '../annotations/annotatedPdf';
import { flattenPdf } from '../annotations/flattenPdf';
import { formatForm } from '../pages/assemblePdf';
import { readSource, writePdf } from '../support/pdfFiles';
import { buildPdf, formatPage, writeRawPdf } from '../support/rawPdf';
import { redactPdf } from './redactPdf';

const OUTSIDE_REGION = { pageIndex: 0, rect: { x: 150, y: 260, width: 60, height: 20 } };
/** In hundredths of a point from the start of the line. */
const LINE_END_OPERANDS = ' 7777 0 ';

test('redacting a marked text box leaves none of its text', async () => {
  const entries = `/Subtype/FreeText/Contents(Paid)${APPEARANCE}`;
  const markedPath = await drawRedDot(await createPdf(entries, DARK_FILL + WHITE_TEXT));
  const rect = { x: 10, y: 240, width: 60, height: 40 };

  const { outputPath } = await redactPdf(markedPath, [{ pageIndex: 0, rect }]);

  expect(dumpObjects(markedPath)).toContain('Paid');
  expect(dumpObjects(outputPath)).not.toContain('Paid');
});

/** The line starts inside the annotation and ends in OUTSIDE_REGION. */
function drawRedLine(inputPath) {
  const rect = { x: 90, y: 270, width: 110, height: 0 };
  const points = [90, 110, 130, 167.77].map((x) => [x, 270]);
  return flattenPdf(inputPath, [{ type: 'ink', rect, points, strokeWidth: 7, color: '#ff0000' }]);
}

test.each([
  ['a field', TEXT_FIELD + APPEARANCE],
  ['a field without an appearance', `${TEXT_FIELD}/MK<</BG[1]>>`],
  ['a button with a down appearance', '/Subtype/Widget/T(a)/FT/Btn/AP<</N 8 0 R/D 8 0 R>>'],
  ['a square without an appearance', '/Subtype/Square/IC[0]'],
])(
  'redacting the part of a mark outside %s leaves no copy of that part',
  async (_description, entries) => {
    const markedPath = await drawRedLine(await createPdf(entries));

    const { outputPath } = await redactPdf(markedPath, [OUTSIDE_REGION]);

    expect(dumpObjects(markedPath)).toContain(LINE_END_OPERANDS);
    expect(dumpObjects(outputPath)).not.toContain(LINE_END_OPERANDS);
  },
);

test.each([
  ['the value of a field', `${TEXT_FIELD}/V(Adaeze)`],
  ['the comment of a square', '/Subtype/Square/Contents(Adaeze)'],
])('redacting a mark beside an annotation keeps %s', async (_description, entries) => {
  const markedPath = await drawRedLine(await createPdf(entries + APPEARANCE));

  const { outputPath } = await redactPdf(markedPath, [OUTSIDE_REGION]);

  expect(dumpObjects(outputPath)).toContain('(Adaeze)');
});

test('redacting a mark beside an annotation keeps the page font that it uses', async () => {
  const objects = { 8: formatForm(DARK_FILL + WHITE_TEXT) };
  const markedPath = await drawRedLine(await createPdf(`/Subtype/Stamp${APPEARANCE}`, '', objects));

  const { outputPath } = await redactPdf(markedPath, [OUTSIDE_REGION]);

  expect(extractText(outputPath)).toContain('Paid');
});

test.each([
  ['its end', OUTSIDE_REGION.rect],
  ['another part of the page', { x: 150, y: 100, width: 60, height: 20 }],
])('a mark stays visible on a field after redacting %s', async (_description, rect) => {
  const markedPath = await drawRedLine(await createPdf(TEXT_FIELD + APPEARANCE));

  const { outputPath } = await redactPdf(markedPath, [{ pageIndex: 0, rect }]);

  expect(getPixel(renderWithPoppler(outputPath), 100, 30)).toEqual(RED);
});

/** Renders the first annotation's copy of a mark without clipping, and returns its right edge. */
async function measureCopyEnd(pdfPath) {
  const chunks = await editDocument(readSource(pdfPath), (document) => {
    const { context } = document;
    const page = document.getPage(0);
    const [copy] = listRepeatedMarks(page.node.Annots().lookup(0, PDFDict));
    for (const key of [PDFName.Annots, PDFName.Contents]) page.node.delete(key);
    const resources = context.obj({ XObject: { Copy: context.register(copy) } });
    appendPageContent(page, [drawObject('Copy')], resources);
  });
  const blankPage = renderWithPoppler(await writeRawPdf(buildPdf({ 3: formatPage('') })));
  const { x, width } = findChangedRect(blankPage, renderWithPoppler(await writePdf(chunks)));
  return x + width;
}

test('redacting the end of a text removes its outlines from the field that repeats it', async () => {
  const rect = { x: 90, y: 262, width: 120, height: 16 };
  const inputPath = await createPdf(TEXT_FIELD + APPEARANCE);
  const markedPath = await flattenPdf(inputPath, [
    { type: 'text', rect, text: 'Paid by Ms Okafor' },
  ]);

  const { outputPath } = await redactPdf(markedPath, [OUTSIDE_REGION]);

  expect(await measureCopyEnd(markedPath)).toBeGreaterThan(180);
  expect(await measureCopyEnd(outputPath)).toBeLessThanOrEqual(OUTSIDE_REGION.rect.x);
});
