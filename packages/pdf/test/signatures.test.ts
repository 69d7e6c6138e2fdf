import { getDisplayToPdfMatrix, transformRect } from '@paperdesk/geometry';
import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { withDocument } from '../src/pdfium/openDocument';
import { getPageGeometry } from '../src/pdfium/pageGeometry';
import { pdfium, readSource, signPdf } from './support/pdfFiles';
import { SIGNATURE_PIXEL_RECT, writeRawPdf } from './support/rawPdf';

const BLUE = [0, 0, 255];
const plainPath = await writeRawPdf();
const plainPage = renderWithPoppler(plainPath);

async function findInkRect(signature) {
  return findChangedRect(
    plainPage,
    renderWithPoppler(await signPdf(plainPath, { strokeWidth: 2, ...signature })),
    100,
  );
}

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a signature is upright in the box of geometry-matrix.pdf at pageIndex %i',
  async (pageIndex) => {
    const inputPath = getFixturePath('geometry-matrix.pdf');
    const geometry = withDocument(pdfium, readSource(inputPath).bytes, '', (document) =>
      getPageGeometry(document, pageIndex),
    );
    const rect = transformRect(
      { x: 100, y: 50, width: 120, height: 40 },
      getDisplayToPdfMatrix(geometry),
    );

    const page = renderWithPoppler(await signPdf(inputPath, { pageIndex, rect }), { pageIndex });

    expect(findChangedRect(renderWithPoppler(inputPath, { pageIndex }), page)).toEqual({
      x: 99,
      y: 49,
      width: 122,
      height: 42,
    });
    expect({ leftEdge: getPixel(page, 100, 70), bottomEdge: getPixel(page, 160, 90) }).toEqual({
      leftEdge: BLUE,
      bottomEdge: BLUE,
    });
  },
);

test.each([
  ['a quadratic with a distant control point', 'M0 0Q50 200 100 0'],
  ['a cubic with distant control points', 'M0 0C-90 80 190 80 100 0'],
  ['relative and smooth commands', 'm-5-5q10 20 20 0t20 0s5 9 10 0h4v3z'],
  ['arcs', 'M0 0a20 10 30 1010 5'],
  ['exponents and a tiny extent', 'M1e-3,1e-3 2e-3,3e-3'],
  ['moves that draw nothing', 'M-500 -500M0 0L10 10M900 900'],
  ['a dot', 'M0 0H10V10M30 20L30 20'],
])('the bounding box of a path with %s fills rect', async (_name, svgPath) => {
  expect(await findInkRect({ svgPath })).toEqual(SIGNATURE_PIXEL_RECT);
});

test.each([
  ['height', 'M0 7.1Q5 7.1 10 7.1', { x: 98, y: 178, width: 124, height: 4 }],
  ['width', 'M7 0V10', { x: 158, y: 158, width: 4, height: 44 }],
  ['size', 'M7 7L7 7', { x: 158, y: 178, width: 4, height: 4 }],
])('a path with zero %s is centered in rect', async (_name, svgPath, expectedRect) => {
  expect(await findInkRect({ svgPath, strokeWidth: 4 })).toEqual(expectedRect);
});

test('the stroke width is uniform when the path is stretched', async () => {
  const inkRect = await findInkRect({ svgPath: 'M0 0V500H1', strokeWidth: 10 });

  expect(inkRect).toEqual({ x: 95, y: 155, width: 130, height: 50 });
});

test.each([
  { svgPath: 'signature' },
  { svgPath: ' ' },
  { svgPath: 'M0 0' },
  { svgPath: 'L10 10' },
  { svgPath: 'M0 0L10' },
  { svgPath: 'M0 0L5 5) Tj' },
  { svgPath: 'M0 0L1e999 5' },
  { pageIndex: 1 },
])('drawSignatures reports invalid_request for %o', async (signature) => {
  await expect(signPdf(plainPath, signature)).rejects.toMatchObject({ code: 'invalid_request' });
});

test.each([
  ['form fields', (pdfPath) => readQpdfJson(pdfPath, 'acroform').fields],
  ['outlines', (pdfPath) => readQpdfJson(pdfPath, 'outlines')],
  ['links', (pdfPath) => dumpObjects(pdfPath).match(/\/Annots|\/Subtype \/Link/g)],
])('signing keeps %s', async (_name, readItems) => {
  const inputPath = getFixturePath('linked-form-a.pdf');

  const items = readItems(await signPdf(inputPath));

  expect(items).not.toHaveLength(0);
  expect(items).toEqual(readItems(inputPath));
});
