import { constants, deflateSync } from 'node:zlib';

import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { hashPages } from '@paperdesk/test-support/pageHashes';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { describe, expect, test } from 'vitest';

import { formatPage, formatPageTree, formatStream, formatText } from '../support/rawPdf';
import { FONTS, formatForm, readTrailer, selectPages, writeTwoPagePdf } from './assemblePdf';

const RECT = '/Rect[10 10 90 30]';
const SQUARE = '20 20 50 50 re f';
const SCRIPT_CALL = '<</S/JavaScript/JS(validate)>>';
const DOCUMENT_SCRIPTS =
  '/Names<</JavaScript<</Names[(a)30 0 R]>>>>/AA<</WP 30 0 R>>/OpenAction 30 0 R';
const UNDECODABLE_STREAM = formatStream('data', '/Filter/Unknown/Length 4');

/** The second page draws the form /Hidden. `resources` continues the /XObject dictionary. */
function withHiddenForm({ resources = '>>', objects = {}, ...options }) {
  return {
    ...options,
    resources: `/XObject<</Hidden 20 0 R${resources}`,
    secondContent: '/Hidden Do',
    objects: { 20: formatForm(formatText('SECRET', 99), '/Resources 5 0 R'), ...objects },
  };
}

function formatUnterminatedStream(contents) {
  const data = deflateSync(contents, { finishFlush: constants.Z_SYNC_FLUSH }).toString('latin1');
  return formatStream(data, `/Filter/FlateDecode/Length ${data.length}`);
}

const TAGGED = {
  catalog: '/MarkInfo<</Marked true>>/StructTreeRoot 10 0 R',
  firstPage: '/StructParents 0',
  secondPage: '/StructParents 1',
  firstContent: `/P<</MCID 0>>BDC ${formatText('first', 99)} EMC`,
  secondContent: `/P<</MCID 0>>BDC ${formatText('second', 99)} EMC`,
  objects: {
    10: '<</Type/StructTreeRoot/K 11 0 R/ParentTree<</Nums[0[12 0 R]1[13 0 R]]>>/IDTree<</Names[(SECRET)13 0 R]>>>>',
    11: '<</S/Document/P 10 0 R/Alt(first and SECRET)/K[12 0 R 13 0 R]>>',
    12: '<</S/P/P 11 0 R/Pg 3 0 R/K 0/Alt(kept)/Ref[13 0 R]>>',
    13: '<</S/P/P 11 0 R/ID(SECRET)/T(SECRET)/K<</Type/MCR/Pg 7 0 R/MCID 0>>>>',
  },
};

const REFERENCES_TO_SECOND_PAGE = {
  'inherited resources': withHiddenForm({}),
  'the resources of nested forms': withHiddenForm({
    resources: '/Outer 10 0 R/Inner 11 0 R>>',
    firstContent: '/Outer Do',
    objects: {
      10: formatForm('/Inner Do', '/Resources 5 0 R'),
      11: formatForm(SQUARE, '/Resources 5 0 R'),
    },
  }),
  'a form without resources': withHiddenForm({
    resources: '/Outer 10 0 R/A#2FB 11 0 R>>',
    firstContent: '/Outer Do',
    objects: { 10: formatForm('/A#2fB Do'), 11: formatForm(SQUARE) },
  }),
  'the resources of a pattern': withHiddenForm({
    resources: '>>/Pattern<</P1 10 0 R>>',
    firstContent: `/Pattern cs/P1 scn ${SQUARE}`,
    objects: {
      10: formatForm(
        SQUARE,
        '/PatternType 1/PaintType 1/TilingType 1/XStep 300/YStep 300/Resources 5 0 R',
      ),
    },
  }),
  'the resources of a soft mask': withHiddenForm({
    resources: '/Shape 11 0 R>>/ExtGState<</G1<</SMask<</S/Alpha/G 10 0 R>>>>>>',
    firstContent: '/G1 gs 0 0 99 99 re f',
    objects: {
      10: formatForm('/Shape Do', '/Group<</S/Transparency>>/Resources 5 0 R'),
      11: formatForm(SQUARE),
    },
  }),
  'the resources of an appearance stream, a field and the form': withHiddenForm({
    catalog: '/AcroForm<</Fields[10 0 R]/DR 5 0 R>>',
    firstPage: '/Annots[10 0 R]',
    objects: {
      10: `<</Subtype/Widget/FT/Tx/T(a)${RECT}/DR 5 0 R/AP<</N 11 0 R>>>>`,
      11: formatForm(SQUARE, '/Resources 5 0 R'),
    },
  }),
  'its name in a string, a comment, a tag and an inline image': withHiddenForm({
    firstContent: `${formatText('/Hidden Do', 99)} %/Hidden Do\n/Hidden BMC EMC BI/W 11/H 1/BPC 8/CS/G ID /Hidden Do  EI Q`,
  }),
  'a truncated content stream': withHiddenForm({
    resources: '/Shape 11 0 R>>',
    objects: { 4: formatUnterminatedStream('/Shape Do\n'), 11: formatForm(SQUARE) },
  }),
  'a font': {
    secondContent: 'BT/F2 9 Tf(a)Tj ET',
    objects: {
      5: `<<${FONTS.replace('<<', '<</F2<</Type/Font/Subtype/Type1/BaseFont/SECRET>>')}>>`,
    },
  },
  'a link with a description': {
    firstPage: `/Annots[<</Subtype/Link${RECT}/Contents(SECRET)/A<</S/GoTo/D(SECRET)>>>>]`,
    catalog: '/Names<</Dests<</Names[(SECRET)[7 0 R/Fit]]>>/Pages<</Names[(SECRET)7 0 R]>>>>',
  },
  'a reply': {
    firstPage: `/Annots[<</Subtype/Text${RECT}/IRT 10 0 R/P 7 0 R>>]`,
    secondPage: '/Annots[10 0 R]',
    objects: { 10: `<</Subtype/Text${RECT}/Contents(SECRET)>>` },
  },
  'a sibling field, an action, the calculation order and XFA': {
    catalog: '/AcroForm<</Fields[10 0 R]/CO[12 0 R]/XFA 14 0 R>>',
    firstPage: '/Annots[11 0 R]',
    secondPage: '/Annots[13 0 R]',
    objects: {
      10: '<</T(form)/FT/Tx/Kids[11 0 R 12 0 R]>>',
      11: `<</Subtype/Widget${RECT}/T(a)/Parent 10 0 R/A<</S/ResetForm/Fields[12 0 R]>>>>`,
      12: '<</T(b)/V(SECRET)/Parent 10 0 R/Kids[13 0 R]>>',
      13: `<</Subtype/Widget${RECT}/Parent 12 0 R>>`,
      14: formatStream('<b>SECRET</b>'),
    },
  },
  'a radio group': {
    catalog: '/AcroForm<</Fields[10 0 R]>>',
    firstPage: '/Annots[11 0 R]',
    secondPage: '/Annots[12 0 R]',
    objects: {
      10: '<</T(a)/FT/Btn/Ff 32768/V/SECRET/Opt[(no)(SECRET)]/Kids[11 0 R 12 0 R]>>',
      11: `<</Subtype/Widget${RECT}/Parent 10 0 R/AS/Off>>`,
      12: `<</Subtype/Widget${RECT}/Parent 10 0 R/AS/SECRET>>`,
    },
  },
  'article threads': {
    catalog: '/Threads[10 0 R 13 0 R]',
    firstPage: '/B[11 0 R]',
    objects: {
      10: '<</F 12 0 R>>',
      11: '<</T 10 0 R/N 12 0 R/V 12 0 R/P 3 0 R>>',
      12: '<</T 10 0 R/N 11 0 R/V 11 0 R/P 7 0 R>>',
      13: '<</F 14 0 R/I<</Title(SECRET)>>>>',
      14: '<</T 13 0 R/N 14 0 R/V 14 0 R/P 7 0 R>>',
    },
  },
  'an open destination': { catalog: '/OpenAction[7 0 R/Fit]' },
  'an open action': { catalog: '/OpenAction<</S/GoTo/D[7 0 R/Fit]>>' },
  'the layer list': {
    catalog: '/OCProperties<</OCGs[10 0 R 11 0 R]/D<</Order[10 0 R[(SECRET)11 0 R]]/ON[11 0 R]>>>>',
    resources: '/Properties<</L1 10 0 R/L2 11 0 R>>',
    firstContent: '/OC/L1 BDC EMC',
    secondContent: '/OC/L2 BDC EMC',
    objects: { 10: '<</Type/OCG/Name(One)>>', 11: '<</Type/OCG/Name(SECRET)>>' },
  },
  'private data': {
    firstPage: '/PieceInfo<</Editor<</Private(SECRET)>>>>/Siblings[7 0 R 2 0 R 1 0 R]',
  },
  'a thumbnail in XMP': {
    catalog: '/Metadata 10 0 R',
    objects: {
      10: formatStream('<image xmlns="http://ns.adobe.com/xap/1.0/g/img/">SECRET</image>'),
    },
  },
  'document-level scripts': {
    catalog: DOCUMENT_SCRIPTS,
    secondPage: `/AA<</O${SCRIPT_CALL}>>`,
    objects: { 30: '<</S/JavaScript/JS(SECRET)>>' },
  },
  'undecodable content with its own resources': withHiddenForm({
    firstPage: '/Resources<</XObject<</Shape 11 0 R>>>>',
    objects: { 4: UNDECODABLE_STREAM, 11: formatForm(SQUARE) },
  }),
  tags: TAGGED,
};

test.each(Object.entries(REFERENCES_TO_SECOND_PAGE))(
  'a deleted page is absent, and the other unchanged, despite %s',
  async (_name, options) => {
    const inputPath = await writeTwoPagePdf(options);

    const outputPath = await selectPages(inputPath, [0], { isRevision: true });

    expect(dumpObjects(outputPath)).not.toContain('SECRET');
    expect(findChangedRect(renderWithPoppler(inputPath), renderWithPoppler(outputPath))).toBeNull();
  },
);

test.each([
  ['the shared resources', ''],
  ['only resources of the first page', '/Resources<</XObject<</Shape 11 0 R>>>>'],
  ['a direct resource', '/Resources<</XObject<</Shape 11 0 R>>/Properties<</A<</Alt(SECRET)>>>>>>'],
])(
  'a deleted page is absent, and a later one unchanged, if that has %s',
  async (_name, entries) => {
    const inputPath = await writeTwoPagePdf(
      withHiddenForm({
        resources: '/Shape 11 0 R>>',
        firstContent: '/Shape Do',
        objects: {
          2: formatPageTree('3 0 R 7 0 R 12 0 R', 3),
          11: formatForm(SQUARE),
          12: formatPage(`/Contents 13 0 R${entries}`),
          13: formatStream('/Shape Do'),
        },
      }),
    );

    const outputPath = await selectPages(inputPath, [0, 2]);

    expect(dumpObjects(outputPath)).not.toContain('SECRET');
    expect(hashPages(outputPath)).toEqual(hashPages(inputPath).toSpliced(1, 1));
  },
);

test.each([
  ['page', { objects: { 4: UNDECODABLE_STREAM } }],
  [
    'form',
    {
      resources: '/Outer 10 0 R>>',
      firstContent: '/Outer Do',
      objects: { 10: formatForm('data', '/Filter/Unknown/Resources 5 0 R') },
    },
  ],
])('a deletion is refused if an undecodable %s shares its resources', async (_name, options) => {
  const inputPath = await writeTwoPagePdf(withHiddenForm(options));

  await expect(selectPages(inputPath, [0])).rejects.toMatchObject({
    code: 'corrupt_file',
    message: expect.stringContaining('undecodable content'),
  });
});

test.each([
  ['page', `/AA<</O${SCRIPT_CALL}>>`],
  ['link', `/Annots[<</Subtype/Link${RECT}/A<</S/Named/N/Print/Next${SCRIPT_CALL}>>>>]`],
  ['field', '/Annots[11 0 R]'],
])('document-level scripts are kept for the script of a remaining %s', async (_name, firstPage) => {
  const objects = {
    10: `<</T(a)/FT/Tx/Kids[11 0 R]/AA<</V${SCRIPT_CALL}>>>>`,
    11: `<</Subtype/Widget${RECT}/Parent 10 0 R>>`,
    30: '<</S/JavaScript/JS(library)>>',
  };
  const inputPath = await writeTwoPagePdf({ catalog: DOCUMENT_SCRIPTS, firstPage, objects });

  const { Names, AA, OpenAction } = readTrailer(await selectPages(inputPath, [0])).Root;

  const actions = [Names.JavaScript.Names[1], AA.WP, OpenAction];
  expect(actions.map(({ JS }) => JS)).toEqual(['library', 'library', 'library']);
});

test('the remaining beads of a thread form a circular list', async () => {
  const inputPath = await writeTwoPagePdf(REFERENCES_TO_SECOND_PAGE['article threads']);

  const { Threads, Pages } = readTrailer(await selectPages(inputPath, [0])).Root;

  const [bead] = Pages.Kids[0].B;
  for (const reference of [Threads[0].F, bead.N, bead.V]) expect(reference).toBe(bead);
});

describe('tags', () => {
  test.each([
    [
      [1, 0],
      ['"first"', '"second"'],
    ],
    [[0], ['"first"']],
    [[1], ['"second"']],
  ])('the pages %j keep their tagged text', async (pageIndexes, expectedTexts) => {
    const outputPath = await selectPages(await writeTwoPagePdf(TAGGED), pageIndexes);

    const { stdout, stderr } = runCommand('pdfinfo', ['-struct-text', outputPath]);
    expect(stdout.toString().match(/"(first|second)"/g)).toEqual(expectedTexts);
    expect(stderr).toBe('');
  });

  test('a remaining element keeps its description and its parent tree entry', async () => {
    const outputPath = await selectPages(await writeTwoPagePdf(TAGGED), [0]);

    const [key, [element], ...otherEntries] =
      readTrailer(outputPath).Root.StructTreeRoot.ParentTree.Nums;
    expect([key, element.Alt, otherEntries]).toEqual([0, 'kept', []]);
  });
});
