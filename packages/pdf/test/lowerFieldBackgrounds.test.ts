import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { expect, test } from 'vitest';

import { flattenPdf } from './annotations/flattenPdf';
import { buildPdf, formatPage, formatStream, writeRawPdf } from './support/rawPdf';

/** The field covers the page's text. */
function createForm(widgetEntries) {
  return writeRawPdf(
    buildPdf({
      1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[7 0 R]/DR 5 0 R/DA(/F1 9 Tf)>>>>',
      3: formatPage('/Contents 4 0 R/Annots[7 0 R]'),
      7: `<</Subtype/Widget/T(a)/F 4/Rect[10 240 110 280]/MK<</BG[0.8 0.8 1]>>${widgetEntries}>>`,
      8: formatStream(
        '0.8 0.8 1 rg 0 0 40 100 re f',
        '/Length 28/BBox[0 0 40 100]/Matrix[0 1 -1 0 0 0]',
      ),
    }),
  );
}

test.each([
  ['a text field with an appearance', '/FT/Tx/AP<</N 8 0 R>>'],
  ['a text field without an appearance', '/FT/Tx'],
  ['a check box', '/FT/Btn/AS/Off/AP<</N<</Off 8 0 R/Yes 8 0 R>>>>'],
])(
  'a mark shows in %s that has a background, and nothing else changes',
  async (_description, widgetEntries) => {
    const inputPath = await createForm(widgetEntries);

    const outputPath = await flattenPdf(inputPath, [
      {
        type: 'ink',
        rect: { x: 86, y: 256, width: 8, height: 8 },
        points: [[90, 260]],
        strokeWidth: 7,
      },
    ]);

    expect(findChangedRect(renderWithPoppler(inputPath), renderWithPoppler(outputPath))).toEqual({
      x: 86,
      y: 36,
      width: 8,
      height: 8,
    });
  },
);
