import { extractText } from '@paperdesk/test-support/poppler';
import { listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { rewriteRtfPictures } from '../src/input/pictures/rewriteRtfPictures';
import { jpeg, png, wmf } from './support/borderedImages';
import { postDocument, readFailure, savePdf, setUpServer } from './support/client';
import { CROPPED_PICTURE, readColoredArea } from './support/coloredArea';
import { createMetafile } from './support/pictureFiles';

const { raw } = String;
/** Both crops remove the border of the bordered images, and leave 2 by 2 inches. */
const PICTURE_CROP = raw`\piccropl480\piccropr1440\piccropt1440\piccropb2880`;
const SHAPE_CROP = Object.entries({ Top: 13_107, Bottom: 26_214, Left: 6_554, Right: 19_661 })
  .map(([side, value]) => `{\\sp{\\sn cropFrom${side}}\r\n{\\sv ${value}}}`)
  .join('');
const GOAL_SIZE = raw`\picwgoal4800\pichgoal7200`;
const SHAPE_TYPE = raw`{\sp{\sn shapeType}{\sv 75}}`;
const FORMAT_WORDS = { jpeg: 'jpegblip', png: 'pngblip', wmf: 'wmetafile8', emf: 'emfblip' };

const server = setUpServer();

function formatPicture({ extension, content }: typeof png, crop = PICTURE_CROP) {
  const hexLines = content.toString('hex').replace(/.{128}/g, '$&\r\n');
  const header = raw`\picscalex100\picscaley100${crop}\picw8467\pich12700${GOAL_SIZE}`;
  return `{\\pict${header}\\${FORMAT_WORDS[extension]}\\bliptag-12{\\*\\blipuid 08b65e89}${hexLines}}`;
}

/** Word writes a WMF after each picture, for older readers. */
function formatInlinePicture(image: typeof png) {
  const properties = raw`{\*\picprop\shplid1025${SHAPE_TYPE}${SHAPE_CROP}}`;
  return raw`{\*\shppict${formatPicture(image, properties + PICTURE_CROP)}}{\nonshppict${formatPicture(wmf)}}`;
}

function formatFloatingPicture(image: typeof png) {
  const position = raw`\shpleft0\shptop0\shpright2880\shpbottom2880\shpbxcolumn\shpbypara\shpwr3`;
  return raw`{\shp{\*\shpinst${position}${SHAPE_TYPE}${SHAPE_CROP}{\sp{\sn pib}{\sv ${formatPicture(image, '')}}}}}`;
}

function formatObject(result: string) {
  return raw`{\object\objemb{\*\objclass PBrush}{\*\objdata 0105}{\result ${result}}}`;
}

function formatDocument(body: string) {
  return raw`{\rtf1\ansi\pard ${body}\par}`;
}

function postRtf(body: string) {
  return postDocument(server, new File([formatDocument(body)], 'picture.doc'));
}

test.each([
  ['an inline JPEG', formatInlinePicture(jpeg)],
  ['a WMF without shape properties', formatPicture(wmf)],
  ['a floating PNG', formatFloatingPicture(png)],
  ['an embedded object', formatObject(formatInlinePicture(png))],
  ['a PNG in a header', raw`{\header\pard ${formatInlinePicture(png)}\par}`],
  ['a PNG after escaped and binary braces', raw`\}{\*\data\bin2 }}}${formatPicture(png)}`],
])('only the visible area of %s is embedded', async (_, body) => {
  const pdfPath = await savePdf(await postRtf(body));

  expect(readColoredArea(pdfPath)).toMatchObject(CROPPED_PICTURE);
  expect(listEmbeddedImages(pdfPath)).toMatchObject([{ width: 600 }, { colorSpace: 'gray' }]);
});

test('a cropped EMF has no text from its hidden area', async () => {
  const emf = { extension: 'emf', content: createMetafile('Public', 'SECRET') };

  const pdfPath = await savePdf(await postRtf(raw`Caf\'e9 ${formatInlinePicture(emf)}`));

  expect(extractText(pdfPath).trim()).toBe('Café');
});

test('the text around the cropped pictures of an object is kept', async () => {
  const object = formatObject(raw`Two\par ${formatPicture(png).repeat(2)}\par Three\par `);

  const pdfPath = await savePdf(await postRtf(raw`One\par ${object}Four`));

  expect(extractText(pdfPath).match(/\S+/g)).toEqual(['One', 'Two', 'Three', 'Four']);
});

test.each([
  ['picture', formatPicture(png, '')],
  ['cropped picture', formatInlinePicture(png)],
  ['embedded object', formatObject(formatInlinePicture(png))],
])('a hidden %s is omitted from its paragraph', async (_, content) => {
  const pdfPath = await savePdf(await postRtf(raw`{\v\insrsid1 ${content}}Visible`));

  expect(readColoredArea(pdfPath)).toBeNull();
  expect(extractText(pdfPath).trim()).toBe('Visible');
});

test.each([
  ['a picture with binary data', raw`{\pict${PICTURE_CROP}${GOAL_SIZE}\pngblip\bin4 data}`],
  ['a device-independent bitmap', raw`{\pict${PICTURE_CROP}${GOAL_SIZE}\dibitmap0 2800}`],
  ['a picture without a goal size', formatPicture(png).replace(GOAL_SIZE, '')],
])('a crop of %s is refused', async (_, body) => {
  expect(await readFailure(await postRtf(body))).toEqual({ status: 415, code: 'unsupported' });
});

test.each([
  ['zero insets', formatPicture(png, raw`{\*\picprop{\sp{\sn cropFromTop}{\sv 0}}}\piccropl0`)],
  ['only a margin', formatPicture(png, raw`\piccropl-20`)],
  ['a cropped bullet', raw`{\*\listtable{\*\listpicture${formatInlinePicture(png)}}}`],
  [
    'the placeholder of an inline shape',
    raw`{\pict{\*\picprop\defshp}\piccropt-7198\piccropb7198${GOAL_SIZE}\wmetafile8}`,
  ],
  ['a picture after a hidden group', raw`{\v Hidden}${formatPicture(png, '')}`],
  ['a picture after \\v0', raw`\v Hidden\v0 ${formatPicture(png, '')}`],
  ['a picture after \\plain', raw`\v Hidden\plain ${formatPicture(png, '')}`],
  [
    'a floating picture in hidden text',
    raw`\v ${formatFloatingPicture(png).replace(SHAPE_CROP, '')}`,
  ],
  ['a control word as text', raw`\{\\pict\\piccropl480 00\}`],
])('rewriteRtfPictures does not change a document with %s', (_, body) => {
  const rtf = formatDocument(body);

  expect(rewriteRtfPictures(rtf)).toBe(rtf);
});

test.each([
  ['1,000 nested groups', '{'.repeat(1_000), 'unsupported'],
  ['10,000 pictures', raw`{\pict}`.repeat(10_000), 'too_large'],
])('rewriteRtfPictures refuses a crop after %s', (_, prefix, code) => {
  const rtf = formatDocument(prefix + formatPicture(png));

  expect(() => rewriteRtfPictures(rtf)).toThrow(expect.objectContaining({ code }));
});
