import { readFileSync } from 'node:fs';

import {
  getDisplayToPdfMatrix,
  inflateRect,
  transformPoint,
  transformRect,
} from '@paperdesk/geometry';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { hashPages } from '@paperdesk/test-support/pageHashes';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getPageCount } from '@paperdesk/test-support/qpdf';
import { describe, expect, test } from 'vitest';

import { withDocument } from '../../src/pdfium/openDocument';
import { getPageGeometry } from '../../src/pdfium/pageGeometry';
import { pdfium } from '../support/pdfFiles';
import { buildPdf, formatPage, formatStream, writeRawPdf } from '../support/rawPdf';
import { flattenPdf, flattenText } from './flattenPdf';
import { BIDIRECTIONAL_TEXTS, cleanText, removeWhitespace, SAMPLE_TEXTS } from './sampleTexts';

/** The shorter side of a rendered page. At a whole number, float error could change the size. */
const PAGE_SIZE_PIXELS = 400.5;
/** The pixels that the annotations cover. The highlight fills them. */
const REGION = { x: 60, y: 80, width: 160, height: 60 };
const TEXT = 'Zoë签名';

function createAnnotations(page, scale) {
  const matrix = getDisplayToPdfMatrix(page).map((value, index) =>
    index < 4 ? value / scale : value,
  );
  const rect = transformRect(REGION, matrix);
  const points = [
    [70, 130],
    [120, 110],
    [170, 130],
  ].map((point) => transformPoint(point, matrix));
  return [
    { type: 'highlight', rect, color: '#80C000' },
    { type: 'ink', rect, points, strokeWidth: 3 / scale, color: '#D62718' },
    {
      type: 'text',
      rect: transformRect(inflateRect(REGION, -5), matrix),
      text: TEXT,
      fontSize: 14 / scale,
    },
    {
      type: 'note',
      rect: transformRect({ x: 190, y: 110, width: 24, height: 24 }, matrix),
      text: 'Note',
      color: '#FFD23F',
    },
  ];
}

test.each(listCorpusFiles('pdf'))(
  'flattening changes only the annotated pixels of $path',
  async (file) => {
    const { absolutePath, password, pageCount } = file;
    const page = withDocument(pdfium, readFileSync(absolutePath), password, (document) =>
      getPageGeometry(document, 0),
    );
    const scale = PAGE_SIZE_PIXELS / Math.min(page.width, page.height);

    const outputPath = await flattenPdf(absolutePath, createAnnotations(page, scale), password);

    const [before, after] = [absolutePath, outputPath].map((pdfPath) => ({
      firstPage: renderWithPoppler(pdfPath, { scale, password }),
      pageHashes: hashPages(pdfPath, password),
    }));
    const change = findChangedRect(before.firstPage, after.firstPage);
    const bounds = inflateRect(REGION, 1);
    expect(change.x).toBeGreaterThanOrEqual(bounds.x);
    expect(change.y).toBeGreaterThanOrEqual(bounds.y);
    expect(change.x + change.width).toBeLessThanOrEqual(bounds.x + bounds.width);
    expect(change.y + change.height).toBeLessThanOrEqual(bounds.y + bounds.height);
    expect(after.pageHashes).toHaveLength(pageCount);
    expect(after.pageHashes.slice(1)).toEqual(before.pageHashes.slice(1));
    expect(extractText(outputPath, { pageIndex: 0, password })).toContain(TEXT);
    expect(getPageCount(outputPath, { password })).toBe(pageCount);
  },
);

// These are here because `npm test` does not require MuPDF.
describe('MuPDF', () => {
  function extractWithMupdf(pdfPath) {
    return runCommand('mutool', ['draw', '-q', '-F', 'txt', pdfPath]).stdout.toString();
  }

  test('displays a highlight on an opaque stamp at its usual opacity', async () => {
    const content = '1 g 0 0 1 1 re f';
    const text = buildPdf({
      3: formatPage('/Annots[<</Subtype/Stamp/Rect[0 0 300 300]/AP<</N 7 0 R>>>>]'),
      7: formatStream(content, `/Length ${content.length}/BBox[0 0 1 1]`),
    });
    const rect = { x: 0, y: 0, width: 300, height: 300 };

    const outputPath = await flattenPdf(await writeRawPdf(text), [
      { type: 'highlight', rect, color: '#ffff00' },
    ]);

    const { stdout } = runCommand('mutool', ['draw', '-q', '-F', 'ppm', '-o', '-', outputPath]);
    expect([...stdout.subarray(-3)]).toEqual(
      [255, 255, 128].map((value) => expect.closeTo(value, -1)),
    );
  });

  test.each(SAMPLE_TEXTS)('returns the typed text: %s', async (_script, text) => {
    expect(cleanText(extractWithMupdf(await flattenText(text)))).toBe(cleanText(text));
  });

  test.each(BIDIRECTIONAL_TEXTS)('returns logical order: %s', async (_script, text) => {
    expect(removeWhitespace(extractWithMupdf(await flattenText(text)))).toBe(
      removeWhitespace(text),
    );
  });
});
