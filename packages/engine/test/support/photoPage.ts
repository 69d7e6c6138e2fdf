import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';
import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { createQuadrantImage } from '@paperdesk/test-support/testImages';
import sharp from 'sharp';

/** PDFium applies a color profile through a table with 52 levels for each component. */
export const MAX_MEAN_DIFFERENCE = 1.5;

const DRAW_PHOTO = 'q 300 0 0 200 50 60 cm /Photo Do Q';
const DRAW_SHAPE = '/State gs 1 1 0 rg 0 0 400 180 re f';
const DRAW_BLENDED_SHAPE = `${DRAW_PHOTO} ${DRAW_SHAPE}`;
const DRAW_BLENDED_FORM = `${DRAW_PHOTO} /Form Do`;
const JPEG_OPTIONS = { quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false };
const PHOTO_SIZE = { Width: 3000, Height: 2000 };

const photo = await createQuadrantImage(PHOTO_SIZE.Width, PHOTO_SIZE.Height)
  .withMetadata({ orientation: 6 })
  .withIccProfile('p3')
  .jpeg(JPEG_OPTIONS)
  .toBuffer();
const photoProfile = (await sharp(photo).metadata()).icc;
const srgbImage = await createQuadrantImage().withIccProfile('srgb').jpeg().toBuffer();
const srgbProfile = (await sharp(srgbImage).metadata()).icc;

/** Pages whose photo the browser decodes. The JPEG has its own profile and orientation. */
export const BROWSER_PAGES = [
  ['a plain photo', {}],
  ['a color space with the same profile', { profile: photoProfile }],
  ['a rotated page', { pageEntries: { Rotate: 90 } }],
  ['a crop box inside the photo', { pageEntries: { CropBox: [100, 100, 300, 380] } }],
  ['a turned and mirrored photo', { content: 'q 0 300 200 0 50 60 cm /Photo Do Q' }],
  ['a highlight on the photo', { content: DRAW_BLENDED_SHAPE, state: { BM: 'Multiply' } }],
];

/** Pages whose photo only PDFium draws correctly. */
export const PDFIUM_PAGES = [
  ['a color space with another profile', { profile: srgbProfile }],
  ['inverted samples', { imageEntries: { Decode: [1, 0, 1, 0, 1, 0] } }],
  ['a color key', { imageEntries: { Mask: [128, 255, 0, 255, 0, 255] } }],
  ['a clipped photo', { content: `100 100 100 100 re W n ${DRAW_PHOTO}` }],
  ['a translucent photo', { content: `/State gs ${DRAW_PHOTO}`, state: { ca: 0.5 } }],
  ['a default color space', { colorSpaces: { DefaultRGB: ['CalRGB', { WhitePoint: [1, 1, 1] }] } }],
  ['a blend mode that inverts white', { content: DRAW_BLENDED_SHAPE, state: { BM: 'Difference' } }],
  ['a form that inverts white', { content: DRAW_BLENDED_FORM, formState: { BM: 'Difference' } }],
  ['a stretched photo', { content: 'q 150 0 0 200 50 60 cm /Photo Do Q' }],
  ['a shape below the photo', { content: `0 0 400 400 re f ${DRAW_PHOTO}` }],
];

export async function createPhotoPage(options) {
  const { content = DRAW_PHOTO, profile, state = {}, imageEntries, pageEntries } = options;
  const { jpeg = photo, colorSpaces = {}, formState = {} } = options;
  const document = await PDFDocument.create();
  const { context } = document;
  const image = context.stream(jpeg, {
    ...PHOTO_SIZE,
    Subtype: 'Image',
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
    ColorSpace: profile
      ? ['ICCBased', context.register(context.flateStream(profile, { N: 3 }))]
      : 'DeviceRGB',
    ...imageEntries,
  });
  const form = context.stream(DRAW_SHAPE, {
    Subtype: 'Form',
    BBox: [0, 0, 400, 400],
    Resources: { ExtGState: { State: formState } },
  });
  const entries = context.obj({
    Resources: {
      XObject: { Photo: context.register(image), Form: context.register(form) },
      ExtGState: { State: state },
      ColorSpace: colorSpaces,
    },
    Contents: context.register(context.stream(content)),
    ...pageEntries,
  });
  const { node } = document.addPage([400, 400]);
  for (const [key, value] of entries.entries()) node.set(key, value);
  return document.save();
}

/** Compares the whole page with the same area as a region, which PDFium alone draws. */
export async function getDifferenceFromPdfium({ engine, resolvePath }, options) {
  const inputFile = { path: `${randomUUID()}.pdf` };
  writeFileSync(resolvePath(inputFile.path), await createPhotoPage(options));
  async function renderBitmap(region?) {
    const params = { inputFile, pageIndex: 0, scale: 1, imageFormat: 'png', region };
    const { imageBase64 } = await engine.call('renderPage', params);
    return decodeImage(Buffer.from(imageBase64, 'base64'));
  }
  const pageBitmap = await renderBitmap();
  const { width, height } = pageBitmap;
  return getMeanDifference(pageBitmap, await renderBitmap({ x: 0, y: 0, width, height }));
}
