import { readFileSync } from 'node:fs';

import { PDFName } from '@cantoo/pdf-lib';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects, getQpdfWarnings, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { describe, expect, test } from 'vitest';

import { supportsIncrementalUpdate } from '../src/document/crossReference';
import { editDocument } from '../src/document/editDocument';
import { loadDocument } from '../src/document/loadDocument';
import { serializeDocument } from '../src/document/serializeDocument';
import { readSource, signPdf, transformWithQpdf, writePdf } from './support/pdfFiles';
import {
  appendRevision,
  buildPdf,
  formatStream,
  SIGNATURE_PIXEL_RECT,
  writeRawPdf,
} from './support/rawPdf';

const formPath = getFixturePath('linked-form-a.pdf');
const formText = readFileSync(formPath, 'latin1');
const plainPath = await writeRawPdf();

function readAppendedText(inputPath, outputPath) {
  return readFileSync(outputPath, 'latin1').slice(readFileSync(inputPath).length);
}

function encryptWithQpdf(userPassword, ...options) {
  return transformWithQpdf(plainPath, ['--encrypt', userPassword, 'owner', ...options, '--']);
}

function readMetadata(pdfPath, password = '') {
  const info = runCommand('pdfinfo', ['-upw', password, pdfPath]).stdout.toString();
  return info.match(/^(Title|Producer|Creator|ModDate|CreationDate):.*/gm);
}

describe.each([
  ['a cross-reference table', plainPath, '\nxref\n'],
  ['object streams', transformWithQpdf(plainPath, ['--object-streams=generate']), '/Type/XRef'],
  ['linearization', transformWithQpdf(plainPath, ['--linearize']), '\nxref\n'],
  ['bytes before the header', await writeRawPdf(`\xef\xbb\xbf\r\n${buildPdf()}`), '\nxref\n'],
  ['bytes after %%EOF', await writeRawPdf(`${buildPdf()}<html>(\0\0`), '\nxref\n'],
  ['no final line ending', await writeRawPdf(buildPdf().trimEnd()), '\nxref\n'],
])('an additive edit of a file with %s', (_name, inputPath, sectionMarker) => {
  test('appends the same kind of section to the original bytes', async () => {
    const input = readFileSync(inputPath);

    const outputPath = await signPdf(inputPath);

    expect(supportsIncrementalUpdate(input)).toBe(true);
    expect(readFileSync(outputPath).subarray(0, input.length)).toEqual(input);
    expect(readAppendedText(inputPath, outputPath)).toContain(sectionMarker);
  });

  test('is well-formed and visible', async () => {
    const outputPath = await signPdf(inputPath);

    expect(getQpdfWarnings(outputPath)).toEqual([]);
    expect(findChangedRect(renderWithPoppler(plainPath), renderWithPoppler(outputPath))).toEqual(
      SIGNATURE_PIXEL_RECT,
    );
  });

  test('leaves no object number free or without an entry', async () => {
    const { stdout } = runCommand('qpdf', ['--show-xref', await signPdf(inputPath)]);

    const objectNumbers = stdout.toString().match(/^\d+/gm).map(Number);
    expect(objectNumbers).toHaveLength(Math.max(...objectNumbers));
  });
});

test('an update redefines only the edited page and reuses no free object number', async () => {
  const inputPath = await writeRawPdf(appendRevision(buildPdf({ 7: '(unused)' }), { 7: null }));

  const update = readAppendedText(inputPath, await signPdf(inputPath));

  expect(update.match(/^[1-7] 0 obj/gm)).toEqual(['3 0 obj']);
});

test('an update that adds no object is well-formed', async () => {
  const chunks = await editDocument(readSource(plainPath), () => {});

  expect(getQpdfWarnings(await writePdf(chunks))).toEqual([]);
});

test('a reference beyond /Size does not resolve to a new object', async () => {
  const inputPath = await writeRawPdf(
    buildPdf({ 1: '<</Type/Catalog/Pages 2 0 R/Outlines 7 0 R>>' }),
  );

  const { stdout } = runCommand('qpdf', ['--show-object=7', await signPdf(inputPath)]);

  expect(stdout.toString().trim()).toBe('null');
});

test.each([
  ['a wrong startxref', formText.replace(/startxref\n\d+/, 'startxref\n99')],
  ['no startxref', formText.slice(0, formText.indexOf('startxref'))],
  ['no cross-reference table', formText.replace(/\nxref.*trailer/s, '\ntrailer')],
  ['shifted offsets', formText.replace('2 0 obj', '% comment\n2 0 obj')],
  ['a table that starts at object 1', formText.replace('xref\n0 ', 'xref\n1 ')],
  ['a cyclic /Prev', formText.replace('<</Size', `<</Prev ${formText.indexOf('xref')}/Size`)],
  ['long padding after %%EOF', formText + '\0'.repeat(8192)],
])('an additive edit repairs a file with %s', async (_name, text) => {
  const inputPath = await writeRawPdf(text);
  const expectedPage = renderWithPoppler(await signPdf(formPath));

  const outputPath = await signPdf(inputPath);

  expect(supportsIncrementalUpdate(readFileSync(inputPath))).toBe(false);
  expect(getQpdfWarnings(outputPath)).toEqual([]);
  expect(findChangedRect(expectedPage, renderWithPoppler(outputPath))).toBeNull();
});

test('a rewrite leaves no trace of a removed object', async () => {
  const { document } = await loadDocument(readSource(plainPath));
  document.getPage(0).node.delete(PDFName.Contents);

  const chunks = serializeDocument(document);

  expect(dumpObjects(plainPath)).toContain('(original)');
  expect(dumpObjects(await writePdf(chunks))).not.toContain('(original)');
});

test('a rewrite yields a large stream as a view of the input', async () => {
  const contents = ' '.repeat(100_000);
  const source = readSource(await writeRawPdf(buildPdf({ 4: formatStream(contents) })));

  const viewLengths = [];
  for await (const chunk of serializeDocument((await loadDocument(source)).document)) {
    if (chunk.buffer === source.bytes.buffer) viewLengths.push(chunk.length);
  }

  expect(viewLengths).toEqual([contents.length]);
});

test.each([
  ['an intact', plainPath],
  ['a damaged', await writeRawPdf(buildPdf().replace('startxref', ''))],
  ['an encrypted', encryptWithQpdf('user', '256')],
])('an edit keeps the metadata of %s file', async (_name, inputPath) => {
  const outputPath = await signPdf(inputPath, {}, 'user');

  expect(readMetadata(outputPath, 'user')).toEqual(readMetadata(plainPath));
});

test.each([
  ['40-bit RC4', ['40']],
  ['128-bit RC4', ['128', '--use-aes=n']],
  ['AES-128', ['128', '--use-aes=y']],
  ['AES-256', ['256']],
])('an edit of a file protected with %s is protected with revision 6', async (_name, options) => {
  const password = 'user';

  const outputPath = await signPdf(encryptWithQpdf(password, ...options), {}, password);

  expect(() => getQpdfWarnings(outputPath)).toThrow('invalid password');
  expect(readQpdfJson(outputPath, 'encrypt', { password })).toMatchObject({ parameters: { R: 6 } });
  expect(
    findChangedRect(renderWithPoppler(plainPath), renderWithPoppler(outputPath, { password })),
  ).toEqual(SIGNATURE_PIXEL_RECT);
});

test.each([
  { userPassword: '', givenPassword: undefined },
  { userPassword: '', givenPassword: 'owner' },
  { userPassword: 'user', givenPassword: 'user' },
])('an edit keeps the restrictions of a file with %o', async ({ userPassword, givenPassword }) => {
  const inputPath = encryptWithQpdf(userPassword, '256', '--print=none', '--extract=n');
  const { parameters } = readQpdfJson(inputPath, 'encrypt', { password: userPassword });

  const outputPath = await signPdf(inputPath, {}, givenPassword);

  expect(readQpdfJson(outputPath, 'encrypt', { password: userPassword })).toMatchObject({
    userpasswordmatched: true,
    ownerpasswordmatched: false,
    parameters: { P: parameters.P },
  });
});
