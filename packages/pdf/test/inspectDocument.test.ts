import { readFileSync } from 'node:fs';

import { MAX_PAGE_COUNT } from '@paperdesk/contracts';
import { expect, test } from 'vitest';

import { inspectDocument } from '../src/pdfium/inspectDocument';
import { withDocument } from '../src/pdfium/openDocument';
import { pdfium, transformWithQpdf } from './support/pdfFiles';
import { buildPdf, formatPage, formatPageTree, writeRawPdf } from './support/rawPdf';

function inspectText(text) {
  return withDocument(pdfium, Buffer.from(text, 'latin1'), undefined, inspectDocument);
}

async function inspectEncrypted(userPassword, restrictions, password) {
  const args = ['--encrypt', userPassword, 'owner', '256', ...restrictions, '--'];
  const bytes = readFileSync(transformWithQpdf(await writeRawPdf(), args));
  return withDocument(pdfium, bytes, password, inspectDocument);
}

function buildLongPdf(pageCount) {
  return buildPdf({ 2: formatPageTree('3 0 R '.repeat(pageCount), pageCount) });
}

test.each([
  ['', { width: 300, height: 300, rotationDegrees: 0 }],
  ['/MediaBox[0 0 595.28 841.89]', { width: 595.28, height: 841.89 }],
  ['/CropBox[110 220 10 20]', { cropBox: { x: 10, y: 20, width: 100, height: 200 } }],
  ['/CropBox[-10 -10 500 100]', { cropBox: { x: 0, y: 0, width: 300, height: 100 } }],
  ['/CropBox[400 400 500 500]', { cropBox: { x: 0, y: 0, width: 300, height: 300 } }],
  ['/CropBox[0 0 100 200]/Rotate -90', { width: 200, height: 100, rotationDegrees: 270 }],
  ['/Rotate 450', { rotationDegrees: 90 }],
  ['/UserUnit 10', { width: 300, height: 300 }],
])('the page entries "%s" give the geometry %j', (entries, expectedGeometry) => {
  const { pages } = inspectText(buildPdf({ 3: formatPage(entries) }));

  expect(pages).toMatchObject([expectedGeometry]);
});

test('a page inherits CropBox and Rotate', () => {
  const pageTree = '<</Type/Pages/Kids[3 0 R]/Count 1/CropBox[10 20 110 220]/Rotate 90>>';

  const { pages } = inspectText(buildPdf({ 2: pageTree }));

  expect(pages).toMatchObject([{ width: 200, height: 100, cropBox: { x: 10, y: 20 } }]);
});

test.each([
  ['a wrong startxref', buildPdf().replace(/startxref\n\d+/, 'startxref\n9')],
  ['no end marker', buildPdf().replace('%%EOF', '')],
  ['no header', buildPdf().replace('%PDF', '%XYZ')],
  ['3,000 bytes before its header', `${'x'.repeat(3000)}\n${buildPdf()}`],
  ['padding after its end', buildPdf() + '\0'.repeat(100_000)],
  ['a /Count that is too high', buildPdf({ 2: formatPageTree('3 0 R', 3) })],
])('a file with %s is repaired', (_description, text) => {
  expect(inspectText(text).pageCount).toBe(1);
});

test.each([
  ['an empty file', '', 'corrupt_file'],
  ['an HTML file', '<html>Not found</html>', 'corrupt_file'],
  ['a PostScript file', '%!PS-Adobe-3.0\nshowpage\n%%EOF\n', 'corrupt_file'],
  ['a truncated file', buildPdf().slice(0, 300), 'corrupt_file'],
  [
    'a file truncated after a trailer',
    `${buildPdf()}4 0 obj\n<</Length 999>>stream\n${'x'.repeat(99)}`,
    'corrupt_file',
  ],
  ['a file without pages', buildLongPdf(0), 'corrupt_file'],
  ['too many pages', buildLongPdf(MAX_PAGE_COUNT + 1), 'limit_exceeded'],
])('%s is refused', (_description, text, code) => {
  expect(() => inspectText(text)).toThrow(expect.objectContaining({ code }));
});

test('a file at the page limit opens', () => {
  expect(inspectText(buildLongPdf(MAX_PAGE_COUNT)).pages).toHaveLength(MAX_PAGE_COUNT);
});

test('an owner-password-only file ignores a password and reports its restrictions', async () => {
  const info = await inspectEncrypted('', ['--modify=form'], 'unrelated');

  expect(info).toMatchObject({
    isEncrypted: true,
    needsPassword: false,
    supportsIncrementalUpdate: false,
    permissions: { canModify: false, canAnnotate: false, canFillForms: true, canAssemble: true },
  });
});

test.each([
  ['NFC', 'NFD'],
  ['NFD', 'NFC'],
])('a password set in %s opens when typed in %s', async (storedForm, typedForm) => {
  const info = await inspectEncrypted(
    'café'.normalize(storedForm),
    [],
    'café'.normalize(typedForm),
  );

  expect(info.needsPassword).toBe(true);
});
