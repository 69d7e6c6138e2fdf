import { readFileSync } from 'node:fs';

import { runCommand } from '@paperdesk/test-support/command';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { extractText } from '@paperdesk/test-support/poppler';
import {
  createQuadrantImage,
  getColorName,
  listEmbeddedImages,
} from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { BORDER_CROP, jpeg, png, svg, tiff, wmf } from './support/borderedImages';
import { postDocument, savePdf, setUpServer } from './support/client';
import { CROPPED_PICTURE, readColoredArea } from './support/coloredArea';
import { formatParagraph } from './support/officeFiles';
import {
  createPictureDocx,
  createPictureXlsx,
  createVmlPictureXlsx,
  editPart,
  formatPictureParagraph,
} from './support/pictureFiles';

const SVG_BLIP =
  '<a:blip><a:extLst><a:ext uri="{96DAC541-7B7A-43D3-8B79-37D633B846F1}"><asvg:svgBlip xmlns:asvg="http://schemas.microsoft.com/office/drawing/2016/SVG/main" r:embed="rId1"/></a:ext></a:extLst></a:blip>';
const VML_CROP = 'cropleft="6554f" croptop=".2" cropright="19661f" cropbottom="26214f"';
const VML_SHAPE = `<v:shape id="_x0000_i1025" type="#_x0000_t75" style="width:2in;height:2in"><v:imagedata r:id="rId1" ${VML_CROP}/></v:shape>`;
const OLE_OBJECT =
  '<o:OLEObject xmlns:o="urn:schemas-microsoft-com:office:office" Type="Embed" ProgID="Package" ShapeID="_x0000_i1025" r:id="rId1"/>';

const server = setUpServer();
const crop = BORDER_CROP;
const round = { crop, geometry: 'ellipse' };
const fill = { crop, isShapeFill: true };

function createDocument(image: typeof png, options = {}) {
  return createPictureDocx(image, formatPictureParagraph(options));
}

function encodeUtf16(xml: string) {
  return Buffer.from(`\uFEFF<?xml version="1.0" encoding="UTF-16"?>${xml}`, 'utf16le');
}

async function convertFile(file: File) {
  return savePdf(await postDocument(server, file));
}

function extractFirstImage(pdfPath: string) {
  runCommand('pdfimages', ['-png', pdfPath, pdfPath]);
  return decodeImage(readFileSync(`${pdfPath}-000.png`));
}

test.each([
  ['a fill', createDocument(png, { ...round, isShapeFill: true })],
  ['a WMF', createDocument(wmf, round)],
  ['inline', createDocument(jpeg, round)],
  ['floating', createDocument(png, { ...round, isFloating: true })],
  ['in a group', createDocument(jpeg, { ...round, isGrouped: true })],
  ['in a header', createPictureDocx(jpeg, '<w:p/>', formatPictureParagraph(round))],
  ['in a sheet', createPictureXlsx(jpeg, round)],
])('a cropped round picture has only its visible pixels when it is %s', async (_, file) => {
  const pdfPath = await convertFile(file);

  expect(readColoredArea(pdfPath)).toEqual({ ...CROPPED_PICTURE, cornerColor: 'white' });
  const image = await extractFirstImage(pdfPath);
  expect([0.05, 0.2].map((fraction) => getColorName(image, fraction, fraction))).toEqual([
    'white',
    'red',
  ]);
});

test.each([
  ['flipH="1"', ['green', 'red', 'yellow', 'blue']],
  ['flipV="1"', ['blue', 'yellow', 'red', 'green']],
  ['rot="5400000"', ['blue', 'red', 'yellow', 'green']],
  ['rot="5400000" flipH="1"', ['yellow', 'green', 'blue', 'red']],
])('a round picture with %s is transformed at 300 pixels per inch', async (transform, colors) => {
  const pdfPath = await convertFile(createDocument(jpeg, { ...round, transform }));

  expect(readColoredArea(pdfPath)).toMatchObject({ ...CROPPED_PICTURE, colors });
  expect(listEmbeddedImages(pdfPath)[0].width).toBeCloseTo(600, -1);
});

test.each([
  ['a picture fill', createDocument(jpeg, fill)],
  ['a picture fill in a sheet', createPictureXlsx(png, fill)],
  [
    'a picture fill with a source and a fill rectangle',
    createDocument(png, {
      ...fill,
      crop: 'l="10000" t="20000"',
      fillInsets: 'r="-50000" b="-100000"',
    }),
  ],
  ['a WMF picture fill', createDocument(wmf, fill)],
  ['a WMF', createDocument(wmf, { crop })],
  ['a WMF in a sheet', createPictureXlsx(wmf, { crop })],
  ['a WMF in VML', createPictureDocx(wmf, `<w:p><w:r><w:pict>${VML_SHAPE}</w:pict></w:r></w:p>`)],
  ['a WMF in the VML of a sheet', createVmlPictureXlsx(wmf, VML_CROP)],
  ['an SVG without a PNG fallback', createDocument(svg, { crop, blipXml: SVG_BLIP })],
  ['a TIFF', createDocument(tiff, { crop })],
  ['a TIFF named .bin', createDocument({ ...tiff, extension: 'bin' }, { crop })],
  ['a WMF named .emf', createDocument({ ...wmf, extension: 'emf' }, { crop })],
  [
    'an embedded object',
    createPictureDocx(png, `<w:p><w:r><w:object>${VML_SHAPE}${OLE_OBJECT}</w:object></w:r></w:p>`),
  ],
])('the crop of %s is applied', async (_, file) => {
  expect(readColoredArea(await convertFile(file))).toMatchObject(CROPPED_PICTURE);
});

test.each([
  ['a round picture', png, round],
  ['a WMF', wmf, { crop }],
])('%s in a header that two sections share is cropped once', async (_, image, options) => {
  const pageBreak = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>';
  const section =
    '<w:p><w:pPr><w:sectPr><w:headerReference w:type="default" r:id="rId2"/></w:sectPr></w:pPr></w:p>';
  const inheritingSection = '<w:p><w:pPr><w:sectPr/></w:pPr></w:p>';
  const bodyXml = `${pageBreak}${section}${pageBreak}${inheritingSection}<w:p/>`;

  const pdfPath = await convertFile(
    createPictureDocx(image, bodyXml, formatPictureParagraph(options)),
  );

  expect(readColoredArea(pdfPath)).toMatchObject(CROPPED_PICTURE);
});

test('a WMF is cropped in each section that references its header', async () => {
  const section =
    '<w:p><w:pPr><w:sectPr><w:headerReference w:type="default" r:id="rId2"/></w:sectPr></w:pPr></w:p>';
  const bodyXml = formatParagraph('First') + section + formatParagraph('Second');

  const pdfPath = await convertFile(
    createPictureDocx(wmf, bodyXml, formatPictureParagraph({ crop })),
  );

  const colorImages = listEmbeddedImages(pdfPath).filter(({ colorSpace }) => colorSpace === 'rgb');
  expect(colorImages).toHaveLength(2);
});

test.each([
  ['is UTF-16LE', (xml: string) => encodeUtf16(xml)],
  ['is UTF-16BE', (xml: string) => encodeUtf16(xml).swap16()],
  [
    'binds the prefix a to relationships',
    (xml: string) =>
      xml.replace(/\ba(?=:)|(?<=xmlns:)a/g, 'd').replace(/\br(?=:)|(?<=xmlns:)r/g, 'a'),
  ],
  ['has white space in its closing tags', (xml: string) => xml.replace(/<\/[\w:]+/g, '$& ')],
])('a round picture is cropped in a part that %s', async (_, editXml) => {
  const file = await editPart(createDocument(png, round), 'word/document.xml', editXml);

  expect(readColoredArea(await convertFile(file))).toMatchObject(CROPPED_PICTURE);
});

test('a picture name in the format of a crop is not applied', async () => {
  const name = 'paperdesk-crop 10000 30000 20000 40000 true 1';
  const paragraph = formatPictureParagraph().replace('name="Drawing"', `name="${name}"`);

  const pdfPath = await convertFile(
    createPictureDocx(png, paragraph + formatPictureParagraph(fill)),
  );

  expect(listEmbeddedImages(pdfPath)).toMatchObject([{ width: 400 }, { width: 240 }]);
});

test('a translucent round picture of 20 megapixels is printed', async () => {
  const content = await createQuadrantImage(5000, 4000).ensureAlpha(0.99).png().toBuffer();

  const pdfPath = await convertFile(createDocument({ ...png, content }, { geometry: 'ellipse' }));

  expect(readColoredArea(pdfPath)).toMatchObject(CROPPED_PICTURE);
});

test('a picture fill keeps the margin of its fill rectangle', async () => {
  const options = { ...fill, crop: 't="20000" r="30000" b="40000"', fillInsets: 'l="50000"' };

  const area = readColoredArea(await convertFile(createDocument(png, options)));

  expect(area).toMatchObject({ ...CROPPED_PICTURE, widthInches: 1 });
});

test('a document with a damaged round picture keeps its text', async () => {
  const bodyXml = formatParagraph('Zoë &amp; &lt;Жанна&gt;') + formatPictureParagraph(round);

  const pdfPath = await convertFile(createPictureDocx(Buffer.from('not an image'), bodyXml));

  expect(extractText(pdfPath)).toContain('Zoë & <Жанна>');
});

test.each([
  ['left', 'rot="2700000"', 'w:w="7200" w:h="7200"'],
  ['bottom', 'rot="5400000"', 'w:w="7200" w:h="2880"'],
])('a rotated picture that crosses the %s edge is printed', async (_, transform, pageSize) => {
  const section = `<w:sectPr><w:pgSz ${pageSize}/><w:pgMar w:left="144" w:right="144" w:top="144" w:bottom="144"/></w:sectPr>`;
  const bodyXml = `${formatPictureParagraph({ crop, transform })}<w:p><w:pPr>${section}</w:pPr></w:p>`;

  const area = readColoredArea(await convertFile(createPictureDocx(png, bodyXml)));

  expect(area?.heightInches).toBeGreaterThanOrEqual(2);
});
