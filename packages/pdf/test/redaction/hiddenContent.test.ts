import { dumpSearchableObjects } from '@paperdesk/test-support/objectDump';
import { runCommand } from '@paperdesk/test-support/command';
import { extractText } from '@paperdesk/test-support/poppler';
import { dumpObjects, getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { appendRevision, formatStream, formatText, writeRawPdf } from '../support/rawPdf';
import { buildLease, redactPdf, SECRET } from './redactPdf';

const FONTS = '/Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>';
const COVERED_RECT = '/Rect[60 247 97 260]';
const OTHER_RECT = '/Rect[20 20 120 40]';
const UTF16_SECRET = `<feff${Buffer.from(SECRET, 'utf16le').swap16().toString('hex')}>`;
const FILE_SPECIFICATION = '<</Type/Filespec/F(a.txt)/EF<</F 9 0 R>>>>';
const DRAW_IMAGE = '300 0 0 300 0 0 cm /X Do';

function formatStreamWith(entries, contents) {
  return formatStream(contents, `${entries}/Length ${contents.length}`);
}

const secretStream = { 9: formatStream(`<data>${SECRET}</data>`) };
const secretForm = {
  9: formatStreamWith(
    '/Subtype/Form/BBox[0 0 300 300]/Resources 5 0 R',
    formatText(`Tenant ${SECRET}`),
  ),
};
/** The samples of this image spell SECRET. */
const secretImage = {
  9: formatStreamWith(
    '/Subtype/Image/Width 6/Height 1/ColorSpace/DeviceGray/BitsPerComponent 8',
    SECRET,
  ),
};
const sharedResources = { 5: `<<${FONTS}/XObject<</X 9 0 R>>>>` };
const inheritingForm = { 10: formatStreamWith('/Subtype/Form/BBox[0 0 300 300]', '/X Do') };

function addAnnotation(entries, objects = {}) {
  return {
    secondPage: '/Annots[20 0 R]',
    objects: { ...objects, 20: `<<${entries}${OTHER_RECT}>>` },
  };
}

function addField(entries, objects = {}) {
  const annotation = addAnnotation(`/Subtype/Widget${entries}`, objects);
  return { ...annotation, catalog: '/AcroForm<</Fields[20 0 R]>>' };
}

function addMisplacedAnnotation(entries) {
  return {
    firstPage: '/Annots[9 0 R]',
    objects: { 4: formatStream(''), 9: `<<${entries}/Contents(${SECRET})${OTHER_RECT}>>` },
  };
}

const namedDestination = {
  ...addAnnotation(`/Subtype/Link/Dest(z.${SECRET})`),
  catalog: `/Names<</Dests<</Names[(rules)[7 0 R/Fit](z.${SECRET})[7 0 R/FitH 77]]>>>>`,
};

test.each(
  Object.entries({
    'page content': {},
    'a form XObject in shared resources': {
      objects: { ...secretForm, ...sharedResources, 4: formatStream('/X Do') },
    },
    'an image in shared resources': {
      objects: { ...secretImage, ...sharedResources, 4: formatStream(DRAW_IMAGE) },
    },
    'a form XObject that another page crops': {
      secondPage: '/CropBox[0 0 300 100]',
      objects: {
        ...secretForm,
        ...sharedResources,
        4: formatStream('/X Do'),
        8: formatStream('/X Do'),
      },
    },
    'a form XObject that another page clips': {
      objects: {
        ...secretForm,
        ...sharedResources,
        4: formatStream('/X Do'),
        8: formatStream('0 0 300 100 re W n /X Do'),
      },
    },
    'white text on another page': { objects: { 8: formatStream(`1 g ${formatText(SECRET)}`) } },
    'text under a drawn box on the same page': {
      objects: {
        4: formatStream(
          `${formatText(`Tenant ${SECRET}`)} ${formatText(SECRET, 50)} 0 40 300 30 re f`,
        ),
      },
    },
    'a tag in the content of another page': {
      objects: { 8: formatStream(`/Figure<</Alt(Photo of ${SECRET})>>BDC 0 0 9 9 re f EMC`) },
    },
    'a tag in a form XObject of another page': {
      objects: {
        ...sharedResources,
        8: formatStream('/X Do'),
        9: formatStreamWith(
          '/Subtype/Form/BBox[0 0 9 9]',
          `/Span<</ActualText (${SECRET})>>BDC 0 0 9 9 re f EMC`,
        ),
      },
    },
    'a form XObject that a tag refers to': {
      catalog: '/StructTreeRoot 10 0 R',
      objects: {
        ...secretForm,
        ...sharedResources,
        4: formatStream('/X Do'),
        10: '<</Type/StructTreeRoot/K 11 0 R>>',
        11: '<</S/Div/P 10 0 R/Pg 7 0 R/K[0<</Type/MCR/Stm 9 0 R/MCID 0>><</Type/OBJR/Obj 9 0 R>>]>>',
      },
    },
    'a page template': {
      catalog: '/Names<</Templates<</Names[(a)9 0 R]>>>>',
      objects: { 9: '<</Type/Template/MediaBox[0 0 300 300]/Resources 5 0 R/Contents 4 0 R>>' },
    },
    'validation data of a signature': { catalog: '/DSS<</Certs[9 0 R]>>', objects: secretStream },
    'a destination that is a name object': {
      ...addAnnotation(`/Subtype/Link/Dest/Ms#20${SECRET}`),
      catalog: `/Dests<</Ms#20${SECRET}[7 0 R/Fit]>>`,
    },
    'a destination in another file': addAnnotation(
      `/Subtype/Link/A<</S/GoToR/F(a.pdf)/D/${SECRET}>>`,
    ),
    'the name of a stamp': addAnnotation(`/Subtype/Stamp/Name/${SECRET}`),
    'the appearance of a pressed button': addField('/FT/Btn/T(a)/AP<</D 9 0 R>>', secretForm),
    'the appearance of a button state': addField(
      '/FT/Btn/T(a)/AS/Off/AP<</N<</Yes 9 0 R>>>>',
      secretForm,
    ),
    'the icon of a button': addField('/FT/Btn/T(a)/MK<</I 9 0 R>>', secretForm),
    'an image that another page clips': {
      objects: {
        ...secretImage,
        ...sharedResources,
        4: formatStream(DRAW_IMAGE),
        8: formatStream(`0 0 300 100 re W n ${DRAW_IMAGE}`),
      },
    },
    'the information dictionary': { objects: { 6: `<</Author${UTF16_SECRET}>>` } },
    'XMP metadata': {
      catalog: '/Metadata 9 0 R',
      secondPage: '/Metadata 9 0 R',
      objects: secretStream,
    },
    'private application data': {
      secondPage: '/PieceInfo<</App<</Private 9 0 R>>>>',
      objects: secretStream,
    },
    'a page thumbnail': { firstPage: '/Thumb 9 0 R', objects: secretImage },
    'XFA data': {
      ...addField('/FT/Tx/T(a)', secretStream),
      catalog: '/AcroForm<</Fields[20 0 R]/XFA 9 0 R>>',
    },
    'an attachment': {
      catalog: `/Names<</EmbeddedFiles<</Names[(a)${FILE_SPECIFICATION}]>>>>`,
      objects: secretStream,
    },
    'an attachment annotation': addAnnotation(
      `/Subtype/FileAttachment/FS${FILE_SPECIFICATION}`,
      secretStream,
    ),
    'an associated file': { secondPage: `/AF[${FILE_SPECIFICATION}]`, objects: secretStream },
    'a script': {
      catalog: '/Names<</JavaScript<</Names[(a)<</S/JavaScript/JS 9 0 R>>]>>>>',
      objects: secretStream,
    },
    'a named destination': namedDestination,
    'a page label': { catalog: `/PageLabels<</Nums[0<</S/D/P(${SECRET}-)>>]>>` },
    'an outline title': {
      catalog: '/Outlines<</First 9 0 R/Last 9 0 R>>',
      objects: { 9: `<</Title${UTF16_SECRET}/Dest[7 0 R/Fit]>>` },
    },
    'tags of both pages': {
      catalog: '/StructTreeRoot 9 0 R',
      objects: {
        9: '<</Type/StructTreeRoot/K[10 0 R 11 0 R]>>',
        10: `<</S/Span/P 9 0 R/Pg 3 0 R/K 0/ActualText(${SECRET})>>`,
        11: `<</S/Figure/P 9 0 R/Pg 7 0 R/K 0/Alt(Photo of ${SECRET})>>`,
      },
    },
    'a comment': addAnnotation(
      `/Subtype/Text/T(M${SECRET})/Contents(Ask ${SECRET})/RC 9 0 R`,
      secretStream,
    ),
    'a link': addAnnotation(`/Subtype/Link/A<</S/URI/URI(mailto:m.${SECRET}@example.com)>>`),
    'the appearance of a stamp': addAnnotation('/Subtype/Stamp/AP<</N 9 0 R>>', secretForm),
    'a page resource that a stamp draws': addAnnotation('/Subtype/Stamp/AP<</N 10 0 R>>', {
      ...secretForm,
      ...sharedResources,
      ...inheritingForm,
    }),
    'a page resource that only a removed field draws': addField(
      `/FT/Tx/T(a)/V(${SECRET})/AP<</N 10 0 R>>`,
      { ...secretImage, ...sharedResources, ...inheritingForm },
    ),
    'a field value': addField(`/FT/Tx/T(a)/V${UTF16_SECRET}`),
    'a field name, default and option': addField(
      `/FT/Ch/T(${SECRET})/DV(${SECRET})/Opt[[(1)(${SECRET})]]`,
    ),
    'a button state': addField(
      `/FT/Btn/T(a)/V/${SECRET}/AS/${SECRET}/AP<</N<</${SECRET} 8 0 R>>>>`,
    ),
    'a certificate': addField(`/FT/Sig/T(a)/V<</ByteRange[0 1 2 3]/Contents(CN=${SECRET})>>`),
    'a covered field with a second widget': {
      catalog: '/AcroForm<</Fields[9 0 R]>>',
      firstPage: '/Annots[10 0 R]',
      secondPage: '/Annots[11 0 R]',
      objects: {
        4: formatStream(''),
        9: `<</FT/Tx/T(a)/V(${SECRET})/Kids[10 0 R 11 0 R]>>`,
        10: `<</Subtype/Widget/Parent 9 0 R${COVERED_RECT}>>`,
        11: `<</Subtype/Widget/Parent 9 0 R${OTHER_RECT}>>`,
      },
    },
    'the group of a covered radio button': {
      catalog: '/AcroForm<</Fields[9 0 R]>>',
      firstPage: '/Annots[10 0 R 11 0 R]',
      objects: {
        4: formatStream(''),
        9: `<</FT/Btn/Ff 32768/T(a)/V/${SECRET}/DV/${SECRET}/Kids[10 0 R 11 0 R]>>`,
        10: `<</Subtype/Widget/Parent 9 0 R/AS/${SECRET}/AP<</N<</${SECRET} 4 0 R>>>>${COVERED_RECT}>>`,
        11: `<</Subtype/Widget/Parent 9 0 R/AS/Off/AP<</N<</Other 4 0 R>>>>${OTHER_RECT}>>`,
      },
    },
    'covered ink whose /Rect is elsewhere': addMisplacedAnnotation(
      '/Subtype/Ink/InkList[[61 250 95 250]]',
    ),
    'a covered highlight whose /Rect is elsewhere': addMisplacedAnnotation(
      '/Subtype/Highlight/QuadPoints[61 259 95 259 61 248 95 248]',
    ),
    'a covered comment and its reply': {
      firstPage: '/Annots[9 0 R 10 0 R]',
      objects: {
        4: formatStream(''),
        9: `<</Subtype/Text/Contents(${SECRET})${COVERED_RECT}>>`,
        10: `<</Subtype/Text/IRT 9 0 R/Contents(Yes, ${SECRET})${OTHER_RECT}>>`,
      },
    },
  }),
)('covered content is removed from %s', async (_description, parts) => {
  const inputPath = await writeRawPdf(buildLease(parts));

  const { outputPath } = await redactPdf(inputPath);

  expect(dumpSearchableObjects(inputPath)).toContain(SECRET.toLowerCase());
  expect(dumpSearchableObjects(outputPath).includes(SECRET.toLowerCase())).toBe(false);
  expect(extractText(outputPath)).not.toContain(SECRET);
  expect(getQpdfWarnings(outputPath)).toEqual([]);
});

test('an XObject with the name of a tag entry stays on an unmarked page', async () => {
  const objects = {
    5: `<<${FONTS}/XObject<</Obj 9 0 R>>>>`,
    8: formatStream('/Obj Do'),
    9: formatStreamWith('/Subtype/Form/BBox[0 0 300 300]', formatText('House rules')),
  };

  const { outputPath } = await redactPdf(await writeRawPdf(buildLease({ objects })));

  expect(extractText(outputPath)).toContain('House rules');
});

test('an earlier revision is removed', async () => {
  const revised = appendRevision(buildLease(), { 3: '<</Type/Page/Parent 2 0 R>>' });

  const { outputPath } = await redactPdf(await writeRawPdf(revised));

  expect(dumpSearchableObjects(outputPath).includes(SECRET.toLowerCase())).toBe(false);
});

test('a link follows a destination that is renamed', async () => {
  const { outputPath } = await redactPdf(await writeRawPdf(buildLease(namedDestination)));

  const [, name] = /\/Dest \((.*)\)/.exec(dumpObjects(outputPath));
  const destinations = runCommand('pdfinfo', ['-dests', outputPath]).stdout.toString().split('\n');
  expect(destinations.find((line) => line.includes(`"${name}"`))).toMatch(/2 \[ FitH +77/);
});
