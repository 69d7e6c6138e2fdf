import { expect, test } from 'vitest';

import { inspectDocument } from '../src/pdfium/inspectDocument';
import { withDocument } from '../src/pdfium/openDocument';
import { pdfium } from './support/pdfFiles';
import { buildPdf } from './support/rawPdf';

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
