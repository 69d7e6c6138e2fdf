import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { createQuadrantImage, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { describe, expect, test } from 'vitest';

import { postDocument, readOfficeFixture, savePdf, setUpServer } from './support/client';
import {
  createMetafile,
  createPictureDocx,
  createPictureXlsx,
  formatPictureParagraph,
} from './support/pictureFiles';

const crop = 'l="10000" t="20000" r="30000" b="40000"';
const VISIBLE_SIZE = { width: 240, height: 160 };
const VISIBLE_RECT = { left: 40, top: 80, ...VISIBLE_SIZE };
/** Allows for the resampling at the edges between two colors. */
const COLOR_TOLERANCE = 40;

const server = setUpServer();
const jpeg = await createQuadrantImage(400, 400).jpeg().toBuffer();
const png = await createQuadrantImage(400, 400).png().toBuffer();
const paragraph = formatPictureParagraph({ crop });

async function convertFile(file: File) {
  return savePdf(await postDocument(server, file));
}

function convertPicture(image: Buffer, options = {}) {
  return convertFile(createPictureDocx(image, formatPictureParagraph(options)));
}

test.each([
  ['an inline JPEG', createPictureDocx(jpeg, paragraph)],
  ['an inline PNG', createPictureDocx(png, paragraph)],
  ['a floating JPEG', createPictureDocx(jpeg, formatPictureParagraph({ crop, isFloating: true }))],
  ['a grouped PNG', createPictureDocx(png, formatPictureParagraph({ crop, isGrouped: true }))],
  ['a PNG in a header', createPictureDocx(png, '<w:p/>', paragraph)],
  [
    'a JPEG in a table',
    createPictureDocx(
      jpeg,
      `<w:tbl><w:tblGrid><w:gridCol w:w="5000"/></w:tblGrid><w:tr><w:tc>${paragraph}</w:tc></w:tr></w:tbl><w:p/>`,
    ),
  ],
  ['a JPEG in a sheet', createPictureXlsx(jpeg, { crop })],
  ['a grouped PNG in a sheet', createPictureXlsx(png, { crop, isGrouped: true })],
  ['a JPEG in a .doc file', readOfficeFixture('cropped.doc')],
  ['a JPEG in an .xls file', readOfficeFixture('cropped.xls')],
])('only the visible pixels of %s are embedded', async (_, file) => {
  const pdfPath = await convertFile(file);

  expect(listEmbeddedImages(pdfPath)).toMatchObject([VISIBLE_SIZE]);
});

test.each([
  ['plain', 1, {}],
  ['translucent', 0.5, {}],
  ['mirrored', 1, { transform: 'flipH="1"' }],
  ['rotated', 1, { transform: 'rot="1800000"' }],
])('a %s cropped picture looks like a picture of its visible area', async (_, opacity, options) => {
  const image = createQuadrantImage(400, 400).ensureAlpha(opacity).png();
  const visibleArea = await image.clone().extract(VISIBLE_RECT).toBuffer();
  const expected = renderWithPoppler(await convertPicture(visibleArea, options));

  const pdfPath = await convertPicture(await image.toBuffer(), { ...options, crop });

  expect(findChangedRect(expected, renderWithPoppler(pdfPath), COLOR_TOLERANCE)).toBeNull();
});

test('a cropped picture keeps the margin of a negative crop', async () => {
  const upperArea = await createQuadrantImage(400, 400)
    .png()
    .extract({ left: 0, top: 0, width: 400, height: 240 })
    .toBuffer();
  const expected = renderWithPoppler(await convertPicture(upperArea, { crop: 'l="-25000"' }));

  const pdfPath = await convertPicture(png, { crop: 'l="-25000" b="40000"' });

  expect(findChangedRect(expected, renderWithPoppler(pdfPath), COLOR_TOLERANCE)).toBeNull();
});

test('a document with a damaged cropped picture is converted', async () => {
  const pdfPath = await convertPicture(Buffer.from('not an image'), { crop });

  expect(listEmbeddedImages(pdfPath)).toEqual([]);
});

describe('a cropped vector picture', () => {
  const convertWords = (visibleWord: string, hiddenWord: string) =>
    convertPicture(createMetafile(visibleWord, hiddenWord), { crop });

  test('has no text from its hidden area', async () => {
    expect(extractText(await convertWords('Public', 'SECRET'))).not.toContain('SECRET');
  });

  test('becomes an image with a soft mask at 300 pixels per inch', async () => {
    const images = listEmbeddedImages(await convertWords('Public', 'SECRET'));

    expect(images).toMatchObject([{ width: 600 }, { width: 600, colorSpace: 'gray' }]);
  });

  test.each([
    ['shows its visible area', 'Change', 'SECRET', true],
    ['does not show its hidden area', 'Public', 'Change', false],
  ])('%s', async (_, visibleWord, hiddenWord, isChanged) => {
    const original = renderWithPoppler(await convertWords('Public', 'SECRET'));

    const variant = renderWithPoppler(await convertWords(visibleWord, hiddenWord));

    expect(findChangedRect(original, variant) !== null).toBe(isChanged);
  });
});
