import { readFileSync } from 'node:fs';

import { fill, rectangle } from '@cantoo/pdf-lib';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { expect, test } from 'vitest';

import { appendPageAnnotation, appendPageContent } from '../src/document/appendPageContent';
import { analyzeNesting } from '../src/document/contentNesting';
import { editDocument } from '../src/document/editDocument';
import { loadDocument } from '../src/document/loadDocument';
import { readSource, SIGNATURE, signPdf, writePdf } from './support/pdfFiles';
import {
  buildPdf,
  formatPage,
  formatPageTree,
  formatStream,
  SIGNATURE_PIXEL_RECT,
  writeRawPdf,
} from './support/rawPdf';

const SCALE = '0.5 0 0 0.5 0 0 cm';
const SQUARE = '20 20 40 40 re f';

function writePageWithContent(content) {
  return writeRawPdf(buildPdf({ 4: formatStream(content) }));
}

function findChangedPixels(inputPath, outputPath, pageIndex = 0) {
  return findChangedRect(
    renderWithPoppler(inputPath, { pageIndex }),
    renderWithPoppler(outputPath, { pageIndex }),
  );
}

test.each([
  ['a transform', `${SCALE} ${SQUARE}`],
  ['unmatched q operators', `${SCALE} q ${SCALE} q ${SQUARE}`],
  ['a clipping path and a dash pattern', `0 0 90 90 re W n [1 200] 0 d q ${SQUARE}`],
  ['an open text object', `${SCALE} BT /F1 12 Tf (text) Tj`],
])('appended content is unaffected by content that leaves %s', async (_name, content) => {
  const inputPath = await writePageWithContent(content);

  expect(findChangedPixels(inputPath, await signPdf(inputPath))).toEqual(SIGNATURE_PIXEL_RECT);
});

test('an unmatched Q still has no effect after content is appended', async () => {
  const balancedPath = await writePageWithContent(`${SCALE} ${SCALE} ${SQUARE}`);

  const outputPath = await signPdf(await writePageWithContent(`${SCALE} Q Q ${SCALE} ${SQUARE}`));

  expect(findChangedPixels(balancedPath, outputPath)).toEqual(SIGNATURE_PIXEL_RECT);
});

test.each([
  ['no /Contents', { 3: formatPage('') }],
  ['a missing content stream', { 3: formatPage('/Contents 4 0 R'), 4: null }],
  ['a wrong /Length', { 4: formatStream(`${SCALE} q ${SQUARE}`, '/Length 999') }],
])('content is appended to a page with %s', async (_name, objects) => {
  const inputPath = await writeRawPdf(buildPdf(objects));

  expect(findChangedPixels(inputPath, await signPdf(inputPath))).toEqual(SIGNATURE_PIXEL_RECT);
});

const sharedEntriesPath = await writeRawPdf(
  buildPdf({
    2: formatPageTree('3 0 R 7 0 R', 2),
    3: formatPage('/Contents 8 0 R/Annots 9 0 R'),
    7: formatPage('/Contents 8 0 R/Annots 9 0 R'),
    8: '[4 0 R]',
    9: '[]',
  }),
);

test('appended content is absent from a page that shares /Contents and /Resources', async () => {
  const outputPath = await signPdf(sharedEntriesPath);

  expect(findChangedPixels(sharedEntriesPath, outputPath, 0)).toEqual(SIGNATURE_PIXEL_RECT);
  expect(findChangedPixels(sharedEntriesPath, outputPath, 1)).toBeNull();
});

test('an appended annotation is absent from a page that shares /Annots', async () => {
  const { document } = await loadDocument(readSource(sharedEntriesPath));
  const { context } = document;

  appendPageAnnotation(document.getPage(0), context.register(context.obj({ Subtype: 'Text' })));

  expect(document.getPages().map((page) => page.node.Annots()?.size())).toEqual([1, 0]);
});

test('a second edit keeps the content of the first', async () => {
  const firstPath = await signPdf(await writeRawPdf(), { rect: { ...SIGNATURE.rect, y: 10 } });

  expect(findChangedPixels(firstPath, await signPdf(firstPath))).toEqual(SIGNATURE_PIXEL_RECT);
});

test.each([
  ['a string', 'q (Q \\) (Q) Q) Tj', ['Q']],
  ['a name', 'q /Q Do/q Do', ['Q']],
  ['a comment', 'q % Q (\nq', ['Q', 'Q']],
  ['binary image data', 'q BI /W 9 ID  Q EI \x80( Q EI q', ['Q', 'Q']],
  ['ASCII85 image data', 'q BI /F /A85 ID abEI\nQ(cdefghijk~> EI q', ['Q', 'Q']],
  ['marked content', '/OC<</Q(Q)>>BDC q BT', ['ET', 'Q', 'EMC']],
])('analyzeNesting finds only the operators around %s', (_name, content, missingOperators) => {
  expect(analyzeNesting(Buffer.from(content, 'latin1'))).toEqual({
    missingOperators,
    unmatchedRestoreOffsets: [],
  });
});

function writePagesWithSharedXObjects(pageCount) {
  const entries = Array.from({ length: 100 }, (_, index) => `/Scan${index} 4 0 R`);
  return writeRawPdf(
    buildPdf({
      2: formatPageTree(formatPage('').repeat(pageCount), pageCount),
      5: `<</XObject<<${entries.join('')}>>>>`,
    }),
  );
}

test('drawing on every page does not repeat a long list of shared XObjects', async () => {
  const source = readSource(await writePagesWithSharedXObjects(100));

  const chunks = await editDocument(source, (document) =>
    document.getPages().forEach((page) => appendPageContent(page, [])),
  );

  expect(readFileSync(await writePdf(chunks), 'latin1').match(/\/Scan0/g)).toHaveLength(2);
});

test('drawing twice on each page that shares a long list of XObjects keeps both drawings', async () => {
  const inputPath = await writePagesWithSharedXObjects(2);

  const chunks = await editDocument(readSource(inputPath), (document) => {
    for (const page of document.getPages()) {
      for (const x of [10, 50]) appendPageContent(page, [rectangle(x, 0, 10, 300), fill()]);
    }
  });

  const outputPath = await writePdf(chunks);
  const [first, second] = [0, 1].map((pageIndex) => renderWithPoppler(outputPath, { pageIndex }));
  expect(findChangedRect(first, second)).toBeNull();
});
