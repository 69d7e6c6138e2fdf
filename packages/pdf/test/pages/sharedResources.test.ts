import { hashPages } from '@paperdesk/test-support/pageHashes';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { buildLease, redactPdf, SECRET } from '../redaction/redactPdf';
import {
  formatPage,
  formatPageTree,
  formatStream,
  formatText,
  writeRawPdf,
} from '../support/rawPdf';
import { formatForm, readTrailer, selectPages, writeTwoPagePdf } from './assemblePdf';

const SQUARE = '20 20 50 50 re f';
const GRADIENT = '<</FunctionType 2/Domain[0 1]/N 1/C0[1 1 1]/C1[1 0 0]>>';
const SHADING = `<</ShadingType 2/ColorSpace/Used/Coords[0 0 99 0]/Function${GRADIENT}>>`;
const SPOT_COLOR = `[/Separation/SECRET/DeviceRGB${GRADIENT}]`;
const UNDECODABLE_STREAM = formatStream('data', '/Filter/Unknown/Length 4');
const SECRET_FORM = formatForm(formatText('SECRET'), '/Group<</S/Transparency>>');

/** The shared resources, and the operators with which the second page uses them. */
const SECRET_RESOURCES = [
  ['a spot color', `/ColorSpace<</A${SPOT_COLOR}>>`, '/A cs'],
  [
    'a palette',
    '/ColorSpace<</A[/Indexed/DeviceRGB 1(SECRET)]>>',
    'BI/W 1/H 1/BPC 1/CS/A ID a EI Q',
  ],
  ['a property list', '/Properties<</A<</ActualText(SECRET)>>>>', '/Span/A BDC EMC'],
  ['a soft mask', '/ExtGState<</A<</SMask<</S/Alpha/G 20 0 R>>>>>>', '/A gs'],
  ['a shading', `/Shading<</A<</ShadingType 2/ColorSpace${SPOT_COLOR}>>>>`, '/A sh'],
  ['a pattern', '/Pattern<</A 20 0 R>>', '/Pattern cs/A scn'],
];

test.each(SECRET_RESOURCES)(
  '%s of a removed page is absent',
  async (_name, resources, secondContent) => {
    const objects = { 20: SECRET_FORM };
    const inputPath = await writeTwoPagePdf({ resources, secondContent, objects });

    expect(dumpObjects(await selectPages(inputPath, [0]))).not.toContain('SECRET');
  },
);

test.each(SECRET_RESOURCES)(
  'a deletion is refused if an undecodable page lists %s of the removed page',
  async (_name, resources, secondContent) => {
    const objects = { 4: UNDECODABLE_STREAM, 20: SECRET_FORM };
    const inputPath = await writeTwoPagePdf({ resources, secondContent, objects });

    await expect(selectPages(inputPath, [0])).rejects.toMatchObject({ code: 'corrupt_file' });
  },
);

test.each(
  Object.entries({
    'a fill': { firstContent: `/Used cs 1 0 0 sc ${SQUARE}` },
    'a stroke': { firstContent: '/Used CS 1 0 0 SC 20 20 50 50 re S' },
    'an inline image': { firstContent: 'q BI/CS/Used/W 1/H 1/BPC 8 ID abc EI Q' },
    'the palette of an inline image': {
      firstContent: 'q BI/ColorSpace[/I/Used 0<ff0000>]/W 1/H 1/BPC 1 ID a EI Q',
    },
    'another color space': { firstContent: '/Derived cs' },
    'a form without resources': { firstContent: '/A Do', objects: { 10: formatForm('/Used cs') } },
    'the group of a form': {
      firstContent: '/A Do',
      objects: { 10: formatForm(SQUARE, '/Group<</S/Transparency/CS/Used>>') },
    },
    'the group of the page': { firstPage: '/Group<</S/Transparency/CS/Used>>' },
    'an image': {
      firstContent: '/A Do',
      objects: {
        10: formatStream(
          'abc',
          '/Subtype/Image/Width 1/Height 1/BitsPerComponent 8/ColorSpace/Used/Length 3',
        ),
      },
    },
    'a shading': { firstContent: '/A sh' },
    'a shading pattern': { firstContent: `/Pattern cs/A scn ${SQUARE}` },
    'an appearance without resources': {
      firstPage: '/Annots[<</Subtype/Stamp/Rect[0 0 99 99]/AP<</N 10 0 R>>>>]',
      objects: { 10: formatForm('/Used cs') },
    },
  }),
)('an extract keeps the color space that %s names', async (_name, options) => {
  const resources = [
    '/ColorSpace<</Used/DeviceRGB/Derived[/Pattern/Used]>>/XObject<</A 10 0 R>>',
    `/Shading<</A${SHADING}>>/Pattern<</A<</PatternType 2/Shading${SHADING}>>>>`,
  ].join('');

  const outputPath = await selectPages(await writeTwoPagePdf({ ...options, resources }), [0]);

  expect(readTrailer(outputPath).Root.Pages.Kids[0].Resources.ColorSpace.Used).toBe('/DeviceRGB');
});

test('the pattern of a removed page is absent if a used color space has its name', async () => {
  const inputPath = await writeTwoPagePdf({
    resources: '/ColorSpace<</A/DeviceGray>>/Pattern<</A 20 0 R>>',
    firstContent: '/A cs 0 scn',
    objects: { 20: SECRET_FORM },
  });

  expect(dumpObjects(await selectPages(inputPath, [0]))).not.toContain('SECRET');
});

test('an extract keeps a form that the Type 3 font of a graphics state draws', async () => {
  const inputPath = await writeTwoPagePdf({
    resources: '/ExtGState<</A<</Font[10 0 R 9]>>>>/XObject<</Glyph 12 0 R>>',
    firstContent: '/A gs BT (a) Tj ET',
    objects: {
      10: '<</Type/Font/Subtype/Type3/CharProcs<</a 11 0 R>>>>',
      11: formatStream('/Glyph Do'),
      12: formatForm(SQUARE),
    },
  });

  const { Resources } = readTrailer(await selectPages(inputPath, [0])).Root.Pages.Kids[0];

  expect(Object.keys(Resources.XObject)).toEqual(['Glyph']);
});

test('an extract keeps the default color spaces', async () => {
  const resources =
    '/ColorSpace<</DefaultCMYK/DeviceCMYK/DefaultGray/DeviceGray/DefaultRGB/DeviceRGB>>';

  const outputPath = await selectPages(await writeTwoPagePdf({ resources }), [0]);

  const { ColorSpace } = readTrailer(outputPath).Root.Pages.Kids[0].Resources;
  expect(Object.keys(ColorSpace)).toEqual(['DefaultCMYK', 'DefaultGray', 'DefaultRGB']);
});

test('an extract keeps color spaces that form a cycle', async () => {
  const inputPath = await writeTwoPagePdf({
    resources: '/ColorSpace<</A/B/B 10 0 R>>',
    firstContent: '/A cs',
    objects: { 10: '[/Indexed 10 0 R/A]' },
  });

  const { Resources } = readTrailer(await selectPages(inputPath, [0])).Root.Pages.Kids[0];

  expect(Object.keys(Resources.ColorSpace)).toEqual(['A', 'B']);
});

test.each([[[0, 2]], [[2, 0]]])(
  'an undecodable page among %j may list a form that another retained page draws',
  async (pageIndexes) => {
    const inputPath = await writeTwoPagePdf({
      resources: '/XObject<</Logo 10 0 R>>',
      firstContent: '/Logo Do',
      secondContent: '/Logo Do',
      objects: {
        2: formatPageTree('3 0 R 7 0 R 11 0 R', 3),
        10: formatForm(SQUARE),
        11: formatPage('/Contents 12 0 R/Resources<</XObject<</Logo 10 0 R>>>>'),
        12: UNDECODABLE_STREAM,
      },
    });

    const outputPath = await selectPages(inputPath, pageIndexes);

    const inputHashes = hashPages(inputPath);
    expect(hashPages(outputPath)).toEqual(pageIndexes.map((pageIndex) => inputHashes[pageIndex]));
  },
);

test.each(['/Type/MCR/MCID 0/Stm 20 0 R', '/Type/OBJR/Obj 20 0 R'])(
  'the form of a removed page is absent if the tag %s inherits a retained page',
  async (reference) => {
    const inputPath = await writeTwoPagePdf({
      catalog: '/StructTreeRoot 10 0 R',
      resources: '/XObject<</A 20 0 R>>',
      secondContent: '/A Do',
      objects: {
        10: '<</Type/StructTreeRoot/K 11 0 R>>',
        11: `<</S/Figure/P 10 0 R/Pg 3 0 R/Alt(SECRET)/K<<${reference}>>>>`,
        20: SECRET_FORM,
      },
    });

    const outputPath = await selectPages(inputPath, [0], { isRevision: true });

    expect(dumpObjects(outputPath)).not.toContain('SECRET');
  },
);

/** The second page has a stamp. Its tag has `kid`, and names the first page. */
function writeTaggedStamp(kid) {
  return writeTwoPagePdf({
    catalog: '/StructTreeRoot 10 0 R',
    secondPage: '/Annots[12 0 R]',
    objects: {
      2: formatPageTree('3 0 R 7 0 R 13 0 R', 3),
      10: '<</Type/StructTreeRoot/K 11 0 R>>',
      11: `<</S/Figure/P 10 0 R/Pg 3 0 R/Alt(SECRET)/K ${kid}>>`,
      12: '<</Subtype/Stamp/Rect[0 0 99 99]/AP<</N 20 0 R>>>>',
      13: formatPage(),
      20: SECRET_FORM,
    },
  });
}

const APPEARANCE_REFERENCE = '<</Type/MCR/MCID 0/Stm 20 0 R/StmOwn 12 0 R>>';

test.each([APPEARANCE_REFERENCE, '20 0 R'])(
  'the appearance of a removed annotation is absent if a tag has the kid %s',
  async (kid) => {
    const outputPath = await selectPages(await writeTaggedStamp(kid), [0]);

    expect(dumpObjects(outputPath)).not.toContain('SECRET');
  },
);

test('the tag of a retained appearance is kept', async () => {
  const outputPath = await selectPages(await writeTaggedStamp(APPEARANCE_REFERENCE), [0, 1]);

  const { StructTreeRoot, Pages } = readTrailer(outputPath).Root;
  expect(StructTreeRoot.K[0].K[0].Stm).toBe(Pages.Kids[1].Annots[0].AP.N);
});

test('a redacted form is absent if a tag refers to it and another page lists it', async () => {
  const lease = buildLease({
    catalog: '/StructTreeRoot 10 0 R',
    firstPage: '/Resources 12 0 R',
    secondPage: '/Resources 12 0 R',
    objects: {
      4: formatStream('/A Do'),
      8: formatStream(SQUARE),
      9: formatForm(formatText(`Tenant ${SECRET} pays rent`), '/Resources 5 0 R'),
      10: '<</Type/StructTreeRoot/K 11 0 R>>',
      11: '<</S/Div/P 10 0 R/Pg 7 0 R/K<</Type/MCR/Stm 9 0 R/MCID 0>>>>',
      12: '<</XObject<</A 9 0 R>>>>',
    },
  });

  const { outputPath } = await redactPdf(await writeRawPdf(lease));

  expect(dumpObjects(outputPath)).not.toContain(SECRET);
});
