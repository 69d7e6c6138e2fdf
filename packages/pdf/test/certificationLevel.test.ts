import { expect, test } from 'vitest';

import { inspectDocument } from '../src/pdfium/inspectDocument';
import { withDocument } from '../src/pdfium/openDocument';
import { pdfium, readSource, transformWithQpdf } from './support/pdfFiles';
import { buildPdf, writeRawPdf } from './support/rawPdf';

/** The signature field is object 8, a descendant of field 7. */
function buildNestedSignature(kids = '8 0 R') {
  const reference = '<</TransformMethod/DocMDP/TransformParams<</P 1>>>>';
  return buildPdf({
    1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[7 0 R]/SigFlags 3>>>>',
    7: `<</T(form)/Kids[${kids}]>>`,
    8: `<</FT/Sig/T(Author)/Parent 7 0 R/V<</ByteRange[0 1 2 3]/Reference[${reference}]>>>>`,
  });
}

const ENCRYPTION_ARGUMENTS = ['--encrypt', 'user', 'owner', '256', '--'];
const nestedPath = await writeRawPdf(buildNestedSignature());

test.each([
  ['/TransformMethod/DocMDP/TransformParams<</P 1>>', 1],
  ['/TransformMethod/DocMDP/TransformParams<</P 3>>', 3],
  ['/TransformMethod/DocMDP/TransformParams<<>>', 2],
  ['/TransformMethod/FieldMDP/TransformParams<</Action/All>>', undefined],
])('a signature with the reference %s has certificationLevel %s', (reference, expected) => {
  const text = buildPdf({
    1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[7 0 R]>>>>',
    7: `<</FT/Sig/T(Author)/V<</Type/Sig/ByteRange[0 1 2 3]/Reference[<<${reference}>>]>>>>`,
  });

  const info = withDocument(pdfium, Buffer.from(text, 'latin1'), undefined, inspectDocument);

  expect(info.certificationLevel).toBe(expected);
});

test.each([
  ['an intact file', nestedPath],
  ['an encrypted file', transformWithQpdf(nestedPath, ENCRYPTION_ARGUMENTS)],
  ['a damaged file', await writeRawPdf(buildNestedSignature().replace('startxref', ''))],
  ['a file whose /Kids form a cycle', await writeRawPdf(buildNestedSignature('7 0 R 8 0 R 8 0 R'))],
])('a signature field with a parent is found in %s', (_description, inputPath) => {
  const info = withDocument(pdfium, readSource(inputPath).bytes, 'user', inspectDocument);

  expect(info).toMatchObject({ signatureCount: 1, certificationLevel: 1 });
});

test('a top-level signature of an encrypted file is found without a decrypted copy', async () => {
  const reference = '<</TransformMethod/DocMDP/TransformParams<</P 1>>>>';
  const text = buildPdf({
    1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[7 0 R 8 0 R]>>>>',
    7: '<</FT/Sig/T(Unsigned)>>',
    8: `<</FT/Sig/T(Author)/V<</ByteRange[0 1 2 3]/Reference[${reference}]>>>>`,
  });
  const { bytes } = readSource(transformWithQpdf(await writeRawPdf(text), ENCRYPTION_ARGUMENTS));
  const readOnlyPdfium = { ...pdfium, FPDF_SaveAsCopy: () => false };

  const info = withDocument(readOnlyPdfium, bytes, 'user', inspectDocument);

  expect(info).toMatchObject({ signatureCount: 1, certificationLevel: 1 });
});
