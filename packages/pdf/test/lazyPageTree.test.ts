import { readFileSync } from 'node:fs';

import { PDFName, PDFNumber, PDFPageLeaf } from '@cantoo/pdf-lib';
import { expect, onTestFinished, test } from 'vitest';

import { editDocument } from '../src/document/editDocument';
import { loadDocument } from '../src/document/loadDocument';
import { getPage } from '../src/document/pages';
import { openDocument } from '../src/pdfium/openDocument';
import { getPageGeometry } from '../src/pdfium/pageGeometry';
import { pdfium, writePdf } from './support/pdfFiles';
import { buildPdf, formatPage, formatPageTree } from './support/rawPdf';

function openBytes(bytes) {
  const source = openDocument(pdfium, bytes);
  onTestFinished(source.close);
  return source;
}

/** Objects 3, 7 and 8 are pages. */
function openPageTree(kids, pageCount, objects = {}) {
  const pages = { 7: formatPage(), 8: formatPage() };
  const text = buildPdf({ 2: formatPageTree(kids, pageCount), ...pages, ...objects });
  return openBytes(Buffer.from(text, 'latin1'));
}

function listRotations(source) {
  return Array.from(
    { length: source.pageCount },
    (_, pageIndex) => getPageGeometry(source, pageIndex).rotationDegrees,
  );
}

test.each([
  ['is flat', '3 0 R 7 0 R 8 0 R', {}],
  ['is nested', '9 0 R 8 0 R', { 9: formatPageTree('3 0 R 7 0 R', 2) }],
  ['has a wrong /Count', '9 0 R 8 0 R', { 9: formatPageTree('3 0 R 7 0 R', 1) }],
  [
    'has an empty node',
    '9 0 R 8 0 R 10 0 R',
    { 9: formatPageTree('3 0 R 7 0 R', 2), 10: formatPageTree('', 0) },
  ],
  ['repeats that page', '3 0 R 7 0 R 7 0 R', {}],
  ['repeats that page in another node', '9 0 R 7 0 R', { 9: formatPageTree('3 0 R 7 0 R', 2) }],
  [
    'repeats that page in a node of its own',
    '3 0 R 7 0 R 9 0 R',
    { 9: formatPageTree('7 0 R', 1) },
  ],
  ['has it without /Type', '3 0 R 7 0 R 8 0 R', { 7: '<</Parent 2 0 R>>' }],
  ['has it as a direct object', `3 0 R ${formatPage()} 8 0 R`, {}],
])('an edit changes only the second page of a tree that %s', async (_name, kids, objects) => {
  const source = openPageTree(kids, 3, objects);

  const chunks = await editDocument(source, (document) =>
    getPage(document, 1).node.set(PDFName.Rotate, PDFNumber.of(90)),
  );

  expect(listRotations(openBytes(readFileSync(await writePdf(chunks))))).toEqual([0, 90, 0]);
});

test('an edit keeps the generation number of a page', async () => {
  const text = buildPdf({ 2: formatPageTree('3 1 R', 1) })
    .replace('3 0 obj', '3 1 obj')
    .replace(/(\n3 1\n\d+) 00000/, '$1 00001');

  const chunks = await editDocument(openBytes(Buffer.from(text, 'latin1')), (document) =>
    getPage(document, 0).node.set(PDFName.Rotate, PDFNumber.of(90)),
  );

  const output = readFileSync(await writePdf(chunks), 'latin1');
  expect(output.match(/^3 \d obj/gm)).toEqual(['3 1 obj', '3 1 obj']);
});

test('getPage parses no other page', async () => {
  const source = openPageTree('3 0 R 7 0 R 8 0 R', 3);
  const { document } = await loadDocument(source, { hasLazyPageTree: true });

  const { node } = getPage(document, 2);

  const loadedObjects = document.context.enumerateIndirectObjects().map(([, object]) => object);
  expect(loadedObjects.filter((object) => object instanceof PDFPageLeaf)).toEqual([node]);
});

test('getPage reports invalid_request for a pageIndex that is out of range', async () => {
  const { document } = await loadDocument(openPageTree('3 0 R', 1), { hasLazyPageTree: true });

  expect(() => getPage(document, 1)).toThrow(expect.objectContaining({ code: 'invalid_request' }));
});
