import { readFileSync } from 'node:fs';

import { createQuadrantImage, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { postDocument, savePdf, setUpServer } from './support/client';
import { createDocx } from './support/officeFiles';
import { addParts, createPictureDocx, formatPictureParagraph } from './support/pictureFiles';

const SIDE_PIXELS = 1200;

const server = setUpServer();
const image = createQuadrantImage(SIDE_PIXELS, SIDE_PIXELS).jpeg();
const jpeg = await image.toBuffer();
const exifJpeg = await image.withExif({ IFD0: { Artist: 'Okafor' } }).toBuffer();

function createDocument(picture: Buffer, { sideInches = 5 } = {}) {
  return createPictureDocx(picture, formatPictureParagraph({ sideInches }));
}

async function convertFile(file: File) {
  return savePdf(await postDocument(server, file));
}

test('a JPEG within 300 pixels per inch is embedded unchanged', async () => {
  const pdfPath = await convertFile(createDocument(jpeg));

  expect(readFileSync(pdfPath).includes(jpeg)).toBe(true);
});

test('a JPEG above 300 pixels per inch is reduced to that resolution', async () => {
  const pdfPath = await convertFile(createDocument(jpeg, { sideInches: 1 }));

  expect(listEmbeddedImages(pdfPath)[0].width).toBeCloseTo(300, -1);
});

test.each([
  ['the metadata of', exifJpeg],
  ['the data after', Buffer.concat([jpeg, Buffer.from('Okafor')])],
])('%s a JPEG is omitted', async (_, picture) => {
  const pdfPath = await convertFile(createDocument(picture));

  expect(readFileSync(pdfPath).includes('Okafor')).toBe(false);
});

test('the metadata of a JPEG in an included document is omitted', async () => {
  const docx = createDocx('<w:p/><w:altChunk r:id="rId1"/><w:p/>', [['aFChunk', 'part.docx']]);
  const part = new Uint8Array(await createDocument(exifJpeg).arrayBuffer());
  const file = new File([addParts(docx, { 'word/part.docx': part })], 'merged.docx');

  const pdfPath = await convertFile(file);

  expect(listEmbeddedImages(pdfPath)).toHaveLength(1);
  expect(readFileSync(pdfPath).includes('Okafor')).toBe(false);
});
