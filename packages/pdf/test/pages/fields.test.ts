import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reserveNames } from '../../src/pages/reserveNames';
import { formatStream } from '../support/rawPdf';
import {
  assemblePdf,
  formatForm,
  mergePdfs,
  readTrailer,
  selectPages,
  writeTwoPagePdf,
} from './assemblePdf';

const WIDGET = '/Subtype/Widget/Rect[0 0 99 20]';

/** `person.city` has a widget on each page. */
function writeForm(baseFont = 'Helvetica') {
  const font = `<</Type/Font/Subtype/Type1/BaseFont/${baseFont}>>`;
  return writeTwoPagePdf({
    catalog: `/AcroForm<</Fields[10 0 R]/CO[11 0 R]/XFA 14 0 R/DA(/F 9 Tf)/DR<</Font<</F${font}>>>>>>`,
    firstPage: '/Annots[12 0 R]',
    secondPage: '/Annots[13 0 R]',
    objects: {
      10: '<</T(person)/Kids[11 0 R]>>',
      11: '<</T(city)/FT/Tx/V(Oslo)/Parent 10 0 R/Kids[12 0 R 13 0 R]>>',
      12: `<<${WIDGET}/Parent 11 0 R/A<</S/ResetForm/Fields[(person.city)]>>>>`,
      13: `<<${WIDGET}/Parent 11 0 R>>`,
      14: formatStream('<xdp/>'),
    },
  });
}

async function mergeForms(secondFont?) {
  return mergePdfs([await writeForm(), await writeForm(secondFont)]);
}

test('a merge renames only the top level of a colliding nested name', async () => {
  const { fields } = readPdfStructure(await mergeForms());

  expect(fields.map(({ name }) => name)).toEqual([
    'person.city',
    'person.city',
    'person_2.city',
    'person_2.city',
  ]);
});

test('a renamed form does not act on the fields of another form', async () => {
  const { Pages, AcroForm } = readTrailer(await mergeForms()).Root;

  expect(Pages.Kids[2].Annots[0].A.Fields).toEqual(['person_2.city']);
  expect(AcroForm.CO.map(({ Parent }) => Parent.T)).toEqual(['person']);
});

test.each([
  ['Helvetica', 'F'],
  ['Courier', 'F_2'],
])('the fields of a second form in %s keep their font', async (baseFont, fontName) => {
  const { Fields, DR } = readTrailer(await mergeForms(baseFont)).Root.AcroForm;

  expect(Fields[1].DA).toBe(`/${fontName} 9 Tf`);
  expect([DR.Font.F.BaseFont, DR.Font[fontName].BaseFont]).toEqual(['/Helvetica', `/${baseFont}`]);
});

test('a field keeps its value as long as one of its widgets remains', async () => {
  const outputPath = await selectPages(await writeForm(), [1]);

  expect(readPdfStructure(outputPath).fields).toEqual([
    { name: 'person.city', value: 'Oslo', pageNumber: 1 },
  ]);
  expect(readTrailer(outputPath).Root.AcroForm.Fields[0].Kids[0].Kids).toHaveLength(1);
});

test('an extract keeps only the default fonts that it uses', async () => {
  const fonts = ['Form', 'Field', 'Note', 'Appearance', 'Removed']
    .map((name) => `/${name}<</Subtype/TrueType>>`)
    .join('');
  const inputPath = await writeTwoPagePdf({
    catalog: `/AcroForm<</Fields[10 0 R 12 0 R]/DA(/Form 9 Tf)/DR<</Font<<${fonts}/ZaDb<</Subtype/Type1>>>>>>>>`,
    firstPage: '/Annots[11 0 R<</Subtype/FreeText/Rect[0 0 9 9]/DA(/Note 9 Tf)>>]',
    secondPage: '/Annots[12 0 R]',
    objects: {
      10: '<</T(a)/FT/Tx/DA(0 g/Field 9 Tf)/Kids[11 0 R]>>',
      11: `<<${WIDGET}/Parent 10 0 R/AP<</N 13 0 R>>>>`,
      12: `<<${WIDGET}/T(b)/FT/Tx/DA(/Removed 9 Tf)>>`,
      13: formatForm('BT/Appearance 9 Tf ET'),
    },
  });

  const { DR } = readTrailer(await selectPages(inputPath, [0])).Root.AcroForm;

  expect(Object.keys(DR.Font).sort()).toEqual(['Appearance', 'Field', 'Form', 'Note', 'ZaDb']);
});

test.each([
  [[0, 1], true],
  [[1, 0], false],
  [[0], false],
  [[0, 1, 0, 1], false],
])('XFA is kept for the rotated pages %j: %s', async (pageIndexes, hasXfa) => {
  const pages = pageIndexes.map((pageIndex) => [0, pageIndex, 90]);

  const outputPath = await assemblePdf([await writeForm()], pages);

  expect('XFA' in readTrailer(outputPath).Root.AcroForm).toBe(hasXfa);
});

test('reserveNames makes the names of all groups distinct', () => {
  const groupArbitrary = fc.uniqueArray(fc.constantFrom('a', 'a_2', 'a_3', 'a_2_2', 'b'));
  const property = fc.property(fc.array(groupArbitrary), (groups) => {
    const usedNames = new Set<string>();

    const names = groups.flatMap((group) => {
      const renames = reserveNames(group, usedNames);
      return group.map((name) => renames.get(name) ?? name);
    });

    expect(new Set(names).size).toBe(names.length);
  });
  fc.assert(property, { seed: 1 });
});
