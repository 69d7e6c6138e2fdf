/** An update omits a change that pdf-lib does not report, so these guard each upgrade of it. */
import { readFileSync } from 'node:fs';

import { PDFArray, PDFDict, PDFName, PDFNumber, PDFRef } from '@cantoo/pdf-lib';
import { runCommand } from '@paperdesk/test-support/command';
import { expect, test } from 'vitest';

import { editDocument } from '../src/document/editDocument';
import { readSource, writePdf } from './support/pdfFiles';
import { buildPdf, formatStream, writeRawPdf } from './support/rawPdf';

const KEY = PDFName.of('A');
const TWO = PDFNumber.of(2);

/** Stores `body` as object 7 and passes that object to `edit`. */
async function editObject(body, edit) {
  const source = readSource(await writeRawPdf(buildPdf({ 7: body })));
  return writePdf(await editDocument(source, ({ context }) => edit(context.lookup(PDFRef.of(7)))));
}

function showObject(pdfPath, ...options) {
  return runCommand('qpdf', ['--show-object=7', ...options, pdfPath])
    .stdout.toString()
    .trim();
}

test.each([
  ['push', [TWO], '[ 1 2 ]'],
  ['insert', [0, TWO], '[ 2 1 ]'],
  ['set', [0, TWO], '[ 2 ]'],
  ['remove', [0], '[ ]'],
  ['scalePDFNumbers', [3, 3], '[ 3 ]'],
])('an update includes the effect of %s on a nested array', async (method, args, expected) => {
  const outputPath = await editObject('<</A[[1]]>>', (dict) => {
    const array = dict.get(KEY).lookup(0, PDFArray);
    array[method](...args);
  });

  expect(showObject(outputPath)).toBe(`<< /A [ ${expected} ] >>`);
});

test.each([
  ['set', [KEY, TWO], '<< /A 2 >>'],
  ['delete', [KEY], '<< >>'],
])('an update includes the effect of %s on a nested dictionary', async (method, args, expected) => {
  const outputPath = await editObject('[<</A 1>>]', (array) =>
    array.lookup(0, PDFDict)[method](...args),
  );

  expect(showObject(outputPath)).toBe(`[ ${expected} ]`);
});

test.each([
  ['updateContents', (stream) => stream.updateContents(Buffer.from('new'))],
  ['an assignment', (stream) => (stream.contents = Buffer.from('new'))],
])('an update includes stream contents that %s replaced', async (_description, edit) => {
  const outputPath = await editObject(formatStream('old'), edit);

  expect(showObject(outputPath, '--raw-stream-data')).toBe('new');
});

test('an update includes a changed stream dictionary', async () => {
  const outputPath = await editObject(formatStream('old'), ({ dict }) => dict.set(KEY, TWO));

  expect(showObject(outputPath)).toContain('/A 2');
});

test('an update includes an object that was assigned to an existing reference', async () => {
  const outputPath = await editObject('<<>>', ({ context }) => context.assign(PDFRef.of(7), TWO));

  expect(showObject(outputPath)).toBe('2');
});

test.each(['<</A[1]>>', formatStream('old')])(
  'an update omits %j if it was only read',
  async (body) => {
    const outputPath = await editObject(body, () => {});

    expect(readFileSync(outputPath, 'latin1').match(/^7 0 obj/gm)).toHaveLength(1);
  },
);
