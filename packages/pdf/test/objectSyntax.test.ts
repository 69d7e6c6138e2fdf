import { runCommand } from '@paperdesk/test-support/command';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { loadDocument } from '../src/document/loadDocument';
import { decodeText, encodeText } from '../src/document/objectText';
import { serializeDocument } from '../src/document/serializeDocument';
import { serializeEncrypted } from '../src/encryption/serializeEncrypted';
import { readSource, writePdf } from './support/pdfFiles';
import { buildPdf, writeRawPdf } from './support/rawPdf';

/** Writes a file whose information dictionary has `value` under /Sample. */
function createPdf(value, version = '1.4') {
  return writeRawPdf(buildPdf({ 6: `<</Sample ${value}>>` }).replace('1.4', version));
}

function readSampleWithQpdf(pdfPath) {
  const json = runCommand('qpdf', ['--json', '--json-key=qpdf', pdfPath]).stdout.toString();
  const [, objects] = JSON.parse(json).qpdf;
  return objects[`obj:${objects.trailer.value['/Info']}`].value['/Sample'];
}

async function rewritePdf(inputPath) {
  return writePdf(serializeDocument((await loadDocument(readSource(inputPath))).document));
}

test.each(['1.4', '1.7'])('a rewrite as PDF %s separates every pair of values', async (version) => {
  const values = ['1', '-.5', 'true', 'null', '/A', '/', '(a)', '<62>', '[2]', '<</B 3/C/D>>'];
  const pairs = values.flatMap((first) => values.map((second) => `${first} ${second}`));
  const inputPath = await createPdf(`[${pairs.join(' ')}]`, version);

  const outputPath = await rewritePdf(inputPath);

  expect(readSampleWithQpdf(outputPath)).toEqual(readSampleWithQpdf(inputPath));
});

describe.each([
  ['names with escapes', '/A#20B/#2F/#28#29/#23/#E9/#e9/\xe9'],
  ['a name with a number sign before digits', '/Item#2341/Item#2341/ItemA/Item#232341'],
  ['numbers', '+1 -0 4.0 0.00000001 2147483647 0012'],
  ['literal strings', '()(a(b)c)(\\()(\\\\)(\\051\\7)(\xe9\xff\0)(a\\\r\nb)'],
  ['hexadecimal strings', '<><6><6 1><</A<62>>>'],
])('a file with %s', (_description, values) => {
  test('keeps them in a rewrite', async () => {
    const inputPath = await createPdf(`[${values}]`);

    expect(readSampleWithQpdf(await rewritePdf(inputPath))).toEqual(readSampleWithQpdf(inputPath));
  });

  test('keeps them when it is encrypted', async () => {
    const inputPath = await createPdf(`[${values}]`);
    const { document } = await loadDocument(readSource(inputPath));

    const chunks = serializeEncrypted(document, { password: '', permissionFlags: -4 });

    expect(readSampleWithQpdf(await writePdf(chunks))).toEqual(readSampleWithQpdf(inputPath));
  });
});

test('a rewrite keeps more distinct names than the name cache holds', async () => {
  const names = Array.from({ length: 10_000 }, (_, index) => `/N${index}`);

  const outputPath = await rewritePdf(await createPdf(`[${names.join('')}]`));

  expect(readSampleWithQpdf(outputPath)).toEqual(names);
});

test('decodeText reverses encodeText', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));

  fc.assert(
    fc.property(text, (value) => void expect(decodeText(encodeText(value))).toBe(value)),
    { seed: 1 },
  );
});
