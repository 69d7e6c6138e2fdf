import { hashPages } from '@paperdesk/test-support/pageHashes';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { formatStream } from '../support/rawPdf';
import { FONTS, formatForm, readTrailer, selectPages, writeTwoPagePdf } from './assemblePdf';

const FIELD = '/Subtype/Widget/Rect[0 0 99 20]/T(a)/FT/Tx';
const FREE_TEXT = '/Subtype/FreeText/Rect[0 0 300 99]/Contents(Note)';
const RICH_TEXT = `<p style="font-family:'Minion Pro'">Text</p>`;

test.each([
  ['the default style of a field', 'Serif', `${FIELD}/DS(font: 12pt Minion Pro)`],
  ['the rich text of a field', 'Serif', `${FIELD}/RV 12 0 R`],
  ['the rich text of a note', 'Serif', `${FREE_TEXT}/RC(${RICH_TEXT})`],
  ['a down appearance', 'Serif', `${FIELD}/AP<</D<</Yes 11 0 R>>>>`],
  ['viewers, for text', 'Helv', FIELD],
  ['viewers, for check marks', 'ZaDb', FIELD],
])('an extract keeps a default font that is used by %s', async (_name, fontName, annotation) => {
  const font = '<</Subtype/Type1/BaseFont/ABCDEF+MinionPro-Bold/FontDescriptor<<>>>>';
  const inputPath = await writeTwoPagePdf({
    catalog: `/AcroForm<</Fields[]/DR<</Font<</${fontName}${font}/Unused<</BaseFont/Verdana>>>>>>>>`,
    firstPage: '/Annots[10 0 R]',
    objects: {
      10: `<<${annotation}>>`,
      11: formatForm('BT/Serif 9 Tf ET'),
      12: formatStream(RICH_TEXT),
    },
  });

  const { DR } = readTrailer(await selectPages(inputPath, [0])).Root.AcroForm;

  expect(Object.keys(DR.Font)).toEqual([fontName]);
});

test('a note keeps its default font in an extract without fields', async () => {
  const inputPath = await writeTwoPagePdf({
    catalog: '/AcroForm<</Fields[]/DR<</Font<</Cour 10 0 R>>>>>>',
    firstPage: `/Annots[<<${FREE_TEXT}/DA(/Cour 60 Tf)>>]`,
    objects: { 10: '<</Type/Font/Subtype/Type1/BaseFont/Courier>>' },
  });

  const outputPath = await selectPages(inputPath, [0]);

  expect(hashPages(outputPath)).toEqual(hashPages(inputPath).slice(0, 1));
});

test.each([
  ['the form', '/DR 5 0 R', ''],
  ['a field', '', '/DR 5 0 R'],
])(
  'the font of a removed page is absent if %s shares the resources of the pages',
  async (_name, formEntries, fieldEntries) => {
    const inputPath = await writeTwoPagePdf({
      catalog: `/AcroForm<</Fields[10 0 R]/DA(/F1 9 Tf)${formEntries}>>`,
      firstPage: '/Annots[10 0 R]',
      secondContent: 'BT/F2 9 Tf(a)Tj ET',
      objects: {
        5: `<<${FONTS.replace('<<', '<</F2<</Type/Font/Subtype/Type1/BaseFont/SECRET>>')}>>`,
        10: `<<${FIELD}${fieldEntries}>>`,
      },
    });

    expect(dumpObjects(await selectPages(inputPath, [0]))).not.toContain('SECRET');
  },
);
