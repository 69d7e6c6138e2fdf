import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { loadDocument } from '../../src/document/loadDocument';
import { assembleDocument } from '../../src/pages/assembleDocument';
import { readSource, writePdf } from '../support/pdfFiles';
import { formatForm, readTrailer, selectPages, writeTwoPagePdf } from './assemblePdf';

const PARENT_TREE = '0[13 0 R]1[16 0 R]';

/**
 * Object 11 is the section of the first page. The sections 14 and 15 name no page, and have the
 * element 17 and the second page's paragraph.
 */
function writeTaggedPdf({ parentTree = PARENT_TREE, secondPage = '', objects = {}, ...options }) {
  return writeTwoPagePdf({
    ...options,
    catalog: '/StructTreeRoot 10 0 R',
    firstPage: '/StructParents 0',
    secondPage: `/StructParents 1${secondPage}`,
    objects: {
      10: `<</Type/StructTreeRoot/K[11 0 R 14 0 R 15 0 R]/ParentTree<</Nums[${parentTree}]>>>>`,
      11: '<</S/Sect/P 10 0 R/K 13 0 R>>',
      13: '<</S/H1/P 11 0 R/Pg 3 0 R/K 0>>',
      14: '<</S/Sect/P 10 0 R/K 17 0 R>>',
      15: '<</S/Sect/P 10 0 R/K 16 0 R>>',
      16: '<</S/P/P 15 0 R/Pg 7 0 R/K 0>>',
      17: '<</S/Figure/P 14 0 R/Pg 7 0 R/K 1>>',
      ...objects,
    },
  });
}

function listSections(pdfPath) {
  return readTrailer(pdfPath).Root.StructTreeRoot.K.map(({ K }) => K.map(({ S }) => S));
}

test.each(
  Object.entries({
    'the content of the page': { parentTree: '0[13 0 R]1[16 0 R 17 0 R]' },
    'an annotation': {
      parentTree: `${PARENT_TREE}2 17 0 R`,
      secondPage: '/Annots[20 0 R]',
      objects: {
        17: '<</S/Figure/P 14 0 R/K<</Type/OBJR/Obj 20 0 R>>>>',
        20: '<</Subtype/Stamp/Rect[0 0 9 9]/StructParent 2>>',
      },
    },
    'a form XObject': {
      parentTree: `${PARENT_TREE}2[17 0 R]`,
      resources: '/XObject<</Figure 20 0 R>>',
      secondContent: '/Figure Do',
      objects: {
        17: '<</S/Figure/P 14 0 R/K<</Type/MCR/Pg 7 0 R/Stm 20 0 R/MCID 0>>>>',
        20: formatForm('', '/StructParents 2'),
      },
    },
    'content that the parent tree omits': {
      secondContent: '/P<</MCID 0>>BDC EMC/Figure<</MCID 1>>BDC EMC',
    },
    'an annotation that the parent tree omits': {
      secondPage: '/Annots[20 0 R]',
      objects: {
        17: '<</S/Figure/P 14 0 R/K<</Type/OBJR/Obj 20 0 R>>>>',
        20: '<</Subtype/Stamp/Rect[0 0 9 9]>>',
      },
    },
    'a form XObject that the parent tree omits': {
      resources: '/XObject<</Figure 20 0 R>>',
      secondContent: '/Figure Do',
      objects: {
        17: '<</S/Figure/P 14 0 R/K<</Type/MCR/Pg 7 0 R/Stm 20 0 R/MCID 0>>>>',
        20: formatForm('/Figure<</MCID 0>>BDC EMC'),
      },
    },
    'a page that the parent tree omits': { parentTree: '0[13 0 R]' },
    'a page whose parent tree entry is that of another': { parentTree: '1[13 0 R]' },
    'an element with the wrong parent': {
      parentTree: '0[13 0 R]1[16 0 R 17 0 R]',
      objects: { 17: '<</S/Figure/P 15 0 R/Pg 7 0 R/K 1>>' },
    },
  }),
)('an extract keeps the tags of %s', async (_name, options) => {
  const outputPath = await selectPages(await writeTaggedPdf(options), [1]);

  expect(listSections(outputPath)).toEqual([['/Figure'], ['/P']]);
});

test('an extract keeps the empty elements around its content', async () => {
  const objects = { 15: '<</S/TR/P 10 0 R/K[<</S/TH/Pg 7 0 R>>16 0 R<</S/TD>>]>>' };

  const outputPath = await selectPages(await writeTaggedPdf({ objects }), [1]);

  expect(listSections(outputPath).at(-1)).toEqual(['/TH', '/P', '/TD']);
});

test('an extract omits the description of an element that also spans another page', async () => {
  const objects = {
    11: '<</S/Sect/P 10 0 R>>',
    15: '<</S/Sect/P 10 0 R/Alt(both pages)/K[13 0 R 16 0 R]>>',
  };

  const outputPath = await selectPages(await writeTaggedPdf({ objects }), [1]);

  expect(dumpObjects(outputPath)).not.toContain('both pages');
});

test.each(
  Object.entries({
    'an element that only /Ref reaches': {
      16: '<</S/P/P 15 0 R/Pg 7 0 R/K 0/Ref[20 0 R]>>',
      20: '<</S/Note/Pg 3 0 R/K 1/ActualText(first page)>>',
    },
    'the second parent of an element': {
      15: '<</S/Sect/P 10 0 R/ActualText(first page)/K[16 0 R 13 0 R]>>',
    },
  }),
)('a deletion omits the text of the removed page in %s', async (_name, objects) => {
  const inputPath = await writeTaggedPdf({ objects });

  const outputPath = await selectPages(inputPath, [1], { isRevision: true });

  expect(dumpObjects(outputPath)).not.toContain('first page');
});

test('the tags of an output do not depend on earlier outputs', async () => {
  const input = await loadDocument(readSource(await writeTaggedPdf({})));
  const pages = [{ inputIndex: 0, pageIndex: 1, rotationDegrees: 0 }];
  const firstPath = await writePdf(await assembleDocument([input], { pages }));

  const secondPath = await writePdf(await assembleDocument([input], { pages }));

  expect(listSections(secondPath)).toEqual(listSections(firstPath));
});

test('a revision keeps a tag that the parent tree does not list', async () => {
  const outputPath = await selectPages(await writeTaggedPdf({}), [1], { isRevision: true });

  expect(listSections(outputPath)).toEqual([['/Figure'], ['/P']]);
});

test('an extract does not parse the tags of other pages', async () => {
  const inputPath = await writeTaggedPdf({
    secondPage: '/Group<</S/Transparency/K false>>',
    objects: { 13: '<</S/H1/K malformed>>' },
  });
  const input = await loadDocument(readSource(inputPath));

  await assembleDocument([input], { pages: [{ inputIndex: 0, pageIndex: 1, rotationDegrees: 0 }] });

  expect(input.original.repairedObjectNumbers).toEqual(new Set());
});
