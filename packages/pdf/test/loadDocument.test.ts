import { MAX_PAGE_COUNT, MAX_PDF_BYTES } from '@paperdesk/contracts';
import { extractText } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { loadDocument } from '../src/document/loadDocument';
import { getPage, readPageGeometry } from '../src/document/pages';
import { serializeDocument } from '../src/document/serializeDocument';
import { withDocument } from '../src/pdfium/openDocument';
import { getPageGeometry } from '../src/pdfium/pageGeometry';
import { saveAsCopy } from '../src/pdfium/saveAsCopy';
import { pdfium, writePdf } from './support/pdfFiles';
import {
  appendRevision,
  buildPdf,
  formatPage,
  formatPageTree,
  formatStream,
  formatText,
} from './support/rawPdf';

async function loadText(text) {
  const { document } = await loadDocument({ pdfium, bytes: Buffer.from(text, 'latin1') });
  return document;
}

function readWithPdfium(text, callback) {
  return withDocument(pdfium, Buffer.from(text, 'latin1'), '', callback);
}

/** Only /XRefStm lists the page, which is in object stream 8. */
function buildHybridPdf() {
  const members = `3 0 ${formatPage('/Contents 7 0 R')}`;
  const text = buildPdf({
    3: null,
    7: formatStream(formatText('hybrid')),
    8: formatStream(members, `/Type/ObjStm/N 1/First 4/Length ${members.length}`),
    9: formatStream('\x02\x08\x00', '/Type/XRef/W[1 1 1]/Index[3 1]/Size 10/Length 3'),
  }).replace('00001 f', '00000 f');
  return appendRevision(text, {}, `/XRefStm ${text.indexOf('9 0 obj')}`);
}

/** An update with a cross-reference stream frees the page's content. */
function buildPdfWithFreeingStream() {
  const text = buildPdf();
  const trailer = `/Size 8/Root 1 0 R/Prev ${text.indexOf('xref')}`;
  const stream = formatStream('\x00\x00\x01', `/Type/XRef/W[1 1 1]/Index[4 1]/Length 3${trailer}`);
  return `${text}7 0 obj\n${stream}\nendobj\nstartxref\n${text.length}\n%%EOF\n`;
}

const updatedPdf = appendRevision(buildPdf(), { 4: formatStream(formatText('updated')) });
const keywordText = formatText('upstream');

describe.each([
  ['an update section', updatedPdf, 'updated'],
  [
    'an update that restores an earlier version',
    appendRevision(updatedPdf, { 4: updatedPdf.indexOf('4 0 obj') }),
    'original',
  ],
  ['a referenced object that a table frees', appendRevision(buildPdf(), { 4: null }), 'original'],
  [
    'a referenced object that a table frees permanently',
    appendRevision(buildPdf(), { 4: null }).replace('00001 f', '65535 f'),
    'original',
  ],
  ['a referenced object that a stream frees', buildPdfWithFreeingStream(), ''],
  ['an interrupted update', updatedPdf.slice(0, updatedPdf.lastIndexOf('\nxref')), 'original'],
  ['a hybrid cross-reference', buildHybridPdf(), 'hybrid'],
  ['bytes before the header', `HTTP/1.1 200 OK\r\n\r\n${updatedPdf}`, 'updated'],
  [
    'a stream keyword in a stream with an indirect /Length',
    buildPdf({ 4: formatStream(keywordText, '/Length 7 0 R'), 7: `${keywordText.length}` }),
    'upstream',
  ],
  ['a wrong /Length', buildPdf({ 4: formatStream(keywordText, '/Length 5') }), 'upstream'],
  [
    'a /Length that refers to its own stream',
    buildPdf({ 4: formatStream(keywordText, '/Length 4 0 R') }),
    'upstream',
  ],
  ['a malformed number', buildPdf({ 3: formatPage('/Contents 4 0 R/Dur --1') }), 'original'],
])('a file with %s', (_name, text, expectedText) => {
  test('is rewritten well-formed, with the content that PDFium reads', async () => {
    const pdfiumCopy = readWithPdfium(text, (document) => saveAsCopy(document));

    const outputPath = await writePdf(serializeDocument(await loadText(text)));

    expect(extractText(outputPath).trim()).toBe(expectedText);
    expect(extractText(await writePdf(pdfiumCopy)).trim()).toBe(expectedText);
    expect(getQpdfWarnings(outputPath)).toEqual([]);
  });
});

test.each([
  ['has no /Type', '7 0 R', { 7: '<</Parent 2 0 R>>' }],
  ['is a direct object', formatPage(), {}],
  ['is missing', '20 0 R', {}],
  ['is the same object', '3 0 R', {}],
])('page indexes match PDFium if the preceding page %s', async (_name, firstKid, objects) => {
  const text = buildPdf({
    2: formatPageTree(`${firstKid} 3 0 R`, 2),
    3: formatPage('/Rotate 90'),
    ...objects,
  });

  const geometry = readPageGeometry(getPage(await loadText(text), 1));

  expect(geometry).toEqual(readWithPdfium(text, (document) => getPageGeometry(document, 1)));
});

test('readPageGeometry matches PDFium for any boxes and rotation', async () => {
  const coordinate = fc.integer({ min: -4, max: 8 }).map((value) => value * 100);
  const box = fc.array(coordinate, { minLength: 4, maxLength: 4 });
  const rotation = fc.constantFrom(0, 90, 180, 270, 450, -90, 45, 135);

  await fc.assert(
    fc.asyncProperty(box, box, rotation, async (mediaBox, cropBox, degrees) => {
      const entries = `/MediaBox[${mediaBox.join(' ')}]/CropBox[${cropBox.join(' ')}]/Rotate ${degrees}`;
      const text = buildPdf({ 3: formatPage(entries) });

      const geometry = readPageGeometry(getPage(await loadText(text), 0));

      expect(geometry).toEqual(readWithPdfium(text, (document) => getPageGeometry(document, 0)));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('loadDocument refuses a file above the page limit', async () => {
  const pageCount = MAX_PAGE_COUNT + 1;
  const text = buildPdf({ 2: formatPageTree('3 0 R '.repeat(pageCount), pageCount) });

  await expect(loadText(text)).rejects.toMatchObject({ code: 'limit_exceeded' });
});

test('loadDocument refuses a file above the size limit', async () => {
  const bytes = new Uint8Array(MAX_PDF_BYTES + 1);

  await expect(loadDocument({ pdfium, bytes })).rejects.toMatchObject({ code: 'limit_exceeded' });
});

test.each([
  ['is empty', ''],
  ['is not a PDF', '<html></html>'],
  ['is truncated before its pages', buildPdf().slice(0, 60)],
  ['has a cyclic page tree', buildPdf({ 2: formatPageTree('3 0 R 2 0 R', 2) })],
])('loadDocument reports corrupt_file if the file %s', async (_name, text) => {
  await expect(loadText(text)).rejects.toMatchObject({ code: 'corrupt_file' });
});
