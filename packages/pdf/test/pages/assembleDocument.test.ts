import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import {
  dumpObjects,
  getPageCount,
  getQpdfWarnings,
  readQpdfJson,
} from '@paperdesk/test-support/qpdf';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { transformWithQpdf } from '../support/pdfFiles';
import { formatStream, formatText } from '../support/rawPdf';
import {
  assemblePdf,
  listFirstLines,
  listLinkTargets,
  mergePdfs,
  readTrailer,
  selectPages,
  writeTwoPagePdf,
} from './assemblePdf';

const formPaths = ['linked-form-a.pdf', 'linked-form-b.pdf'].map(getFixturePath);
const [formPath] = formPaths;

const ATTACHMENT = {
  catalog:
    '/Metadata 11 0 R/Lang(de)/Custom(kept)/Names<</EmbeddedFiles<</Names[(a.xml)<</Type/Filespec/F(a.xml)/EF<</F 10 0 R>>>>]>>>>',
  objects: { 10: formatStream('invoice data'), 11: formatStream('<xmp>rights</xmp>') },
};

describe('the linked forms', () => {
  test.each([true, false])(
    'omitting page 2 leaves only the rest (isRevision %s)',
    async (isRevision) => {
      const outputPath = await selectPages(formPath, [0, 2], { isRevision });

      expect(dumpObjects(outputPath)).not.toContain('SECRET');
      expect(listLinkTargets(outputPath, 0)).toEqual([null, 2, 2]);
      expect(readPdfStructure(outputPath)).toMatchObject({
        fields: [{ name: 'name', value: 'Value A' }],
        outline: [{ pageNumber: 1 }, { title: 'A last', pageNumber: 2 }],
      });
    },
  );

  test('a merge keeps fields, outline items and links, with distinct names', async () => {
    const outputPath = await mergePdfs(formPaths, 3);
    const { fields, outline } = readPdfStructure(outputPath);

    expect(fields.map(({ name, value }) => [name, value])).toEqual([
      ['name', 'Value A'],
      ['account', 'SECRET-FIELD'],
      ['name_2', 'Value B'],
      ['account_2', 'SECRET-FIELD'],
    ]);
    expect(outline.map(({ pageNumber }) => pageNumber)).toEqual([1, 2, 3, 4, 5, 6]);
    expect(listLinkTargets(outputPath, 0)).toEqual([2, 3, 3]);
    expect(listLinkTargets(outputPath, 3)).toEqual([5, 6, 6]);
  });

  test('any sequence of pages, repeated ones included, has exactly their content', async () => {
    const pageArbitrary = fc.tuple(fc.nat(1), fc.nat(2));
    const property = fc.asyncProperty(
      fc.array(pageArbitrary, { minLength: 1, maxLength: 8 }),
      async (pages) => {
        const outputPath = await assemblePdf(formPaths, pages);
        const { fields, outline } = readPdfStructure(outputPath);

        expect(getQpdfWarnings(outputPath)).toEqual([]);
        expect(listFirstLines(outputPath)).toEqual(
          pages.map(([inputIndex, pageIndex]) =>
            expect.stringContaining(`${'AB'[inputIndex]} page ${pageIndex + 1}`),
          ),
        );
        expect(new Set(fields.map(({ name }) => name)).size).toBe(
          pages.filter(([, pageIndex]) => pageIndex < 2).length,
        );
        expect(outline).toHaveLength(new Set(pages.map(String)).size);
        expect(dumpObjects(outputPath).includes('SECRET')).toBe(
          pages.some(([, pageIndex]) => pageIndex === 1),
        );
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});

test('inherited attributes are kept and the rotation is added', async () => {
  const pageTree =
    '<</Type/Pages/Kids[3 0 R 7 0 R]/Count 2/MediaBox[0 0 300 300]/CropBox[9 9 200 280]/Rotate 270/Resources 5 0 R>>';
  const inputPath = await writeTwoPagePdf({ objects: { 2: pageTree } });

  const outputPath = await assemblePdf(
    [inputPath],
    [
      [0, 0],
      [0, 1, 180],
    ],
  );

  expect(findChangedRect(renderWithPoppler(inputPath), renderWithPoppler(outputPath))).toBeNull();
  expect(readTrailer(outputPath).Root.Pages.Kids.map(({ Rotate }) => Rotate)).toEqual([270, 90]);
});

test('a reorder keeps attachments and metadata', async () => {
  const outputPath = await selectPages(await writeTwoPagePdf(ATTACHMENT), [1, 0]);
  const { Root, Info } = readTrailer(outputPath);

  expect(Object.keys(readQpdfJson(outputPath, 'attachments'))).toEqual(['a.xml']);
  expect(dumpObjects(outputPath)).toContain('<xmp>rights</xmp>');
  expect([Root.Lang, Root.Custom, Info.Title]).toEqual(['de', 'kept', 'Lease']);
});

test.each([
  ['a revision', (path) => selectPages(path, [0], { isRevision: true }), ['a.xml']],
  ['an extract', (path) => selectPages(path, [0]), []],
  ['a merge', (path) => mergePdfs([path, path]), ['a.xml', 'a.xml_2']],
])('%s has the attachments that belong to it', async (_name, assemble, expectedNames) => {
  const outputPath = await assemble(await writeTwoPagePdf(ATTACHMENT));

  expect(Object.keys(readQpdfJson(outputPath, 'attachments'))).toEqual(expectedNames);
});

test('page labels follow their pages, and other pages are numbered by position', async () => {
  const labelledPath = await writeTwoPagePdf({
    catalog: '/PageLabels<</Nums[0<</S/r/P(A-)/St 4>>]>>',
  });

  const outputPath = await assemblePdf(
    [labelledPath, formPath],
    [
      [0, 1],
      [1, 2],
      [1, 0],
      [0, 0],
    ],
  );

  expect(readTrailer(outputPath).Root.PageLabels.Nums).toEqual([
    ...[0, { S: '/r', P: 'A-', St: 5 }],
    ...[1, { S: '/D', St: 2 }],
    ...[3, { S: '/r', P: 'A-', St: 4 }],
  ]);
});

test.each([
  ['a name of PDF 1.1', '/Dests<</end<</D[7 0 R/Fit]>>>>', '/Dest/end'],
  [
    'a UTF-16 name',
    '/Names<</Dests<</Kids[<</Names[<FEFF0416>[7 0 R/Fit]]>>]>>>>',
    '/Dest<FEFF0416>',
  ],
  ['a page number', '', '/A<</S/GoTo/D[1/Fit]>>'],
])('a link by %s stays within its own input in a merge', async (_name, catalog, target) => {
  const firstPage = `/Annots[<</Subtype/Link/Rect[0 0 9 9]${target}>>]`;
  const inputPath = await writeTwoPagePdf({ catalog, firstPage });

  const outputPath = await mergePdfs([inputPath, inputPath]);

  expect([0, 2].flatMap((pageIndex) => listLinkTargets(outputPath, pageIndex))).toEqual([2, 4]);
});

test('the children of a removed outline item take its position', async () => {
  const objects = {
    10: '<</Title(SECRET)/Dest[7 0 R/Fit]/First 11 0 R/Count 1>>',
    11: '<</Title(Heading)/First 12 0 R/Count -1>>',
    12: '<</Title(Section)/Dest[3 0 R/Fit]>>',
  };
  const inputPath = await writeTwoPagePdf({ catalog: '/Outlines<</First 10 0 R>>', objects });

  expect(readPdfStructure(await selectPages(inputPath, [0])).outline).toEqual([
    { title: 'Heading', pageNumber: null, depth: 0 },
    { title: 'Section', pageNumber: 1, depth: 1 },
  ]);
});

describe.each(['/OFF[10 0 R]', '/BaseState/OFF/ON[11 0 R]'])(
  'optional content with %s',
  (configuration) => {
    test.each([
      [
        'merge',
        (path) =>
          assemblePdf(
            [formPath, path],
            [
              [0, 2],
              [1, 0],
              [1, 1],
            ],
          ),
      ],
      ['split', (path) => selectPages(path, [0])],
    ])('keeps its visibility in a %s', async (_name, assemble) => {
      const inputPath = await writeTwoPagePdf({
        catalog: `/OCProperties<</OCGs[10 0 R 11 0 R]/D<<${configuration}>>>>`,
        resources: '/Properties<</L1 10 0 R/L2 11 0 R>>',
        firstContent: `/OC/L1 BDC ${formatText('hidden', 200)} EMC /OC/L2 BDC ${formatText('shown', 100)} EMC`,
        objects: { 10: '<</Type/OCG/Name(One)>>', 11: '<</Type/OCG/Name(Two)>>' },
      });

      expect(extractText(await assemble(inputPath)).match(/hidden|shown/g)).toEqual(['shown']);
    });
  },
);

describe('encrypted inputs', () => {
  test('an output with a page of a protected input needs its password', async () => {
    const protectedPath = transformWithQpdf(formPath, ['--encrypt', 'abcd', 'owner', '256', '--']);
    const options = { password: 'abcd' };

    const outputPath = await mergePdfs([formPath, protectedPath], 3, options);

    expect(() => getPageCount(outputPath)).toThrow('invalid password');
    expect(readPdfStructure(outputPath, options).fields).toHaveLength(4);
  });

  test('an owner-password-only input keeps its permission flags', async () => {
    const encryption = ['--encrypt', '', 'owner', '256', '--print=none', '--modify=form', '--'];
    const inputPath = transformWithQpdf(formPath, encryption);
    const { capabilities } = readQpdfJson(inputPath, 'encrypt');

    const outputPath = await selectPages(inputPath, [2]);

    expect(readQpdfJson(outputPath, 'encrypt')).toMatchObject({ encrypted: true, capabilities });
  });
});

test.each([
  ['inputIndex', [1, 0]],
  ['pageIndex', [0, 3]],
])('an out-of-range %s is refused', async (_name, page) => {
  await expect(assemblePdf([formPath], [page])).rejects.toMatchObject({ code: 'invalid_request' });
});
