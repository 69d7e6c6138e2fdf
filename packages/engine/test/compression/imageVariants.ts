import { drawObject, PDFDocument, PDFHexString, rgb, scale } from '@cantoo/pdf-lib';
import { createRandom } from '@paperdesk/test-support/random';
import sharp from 'sharp';

const LENGTH = 240;

/** Returns noisy gradients that differ between the components. */
function createSamples(componentCount) {
  const random = createRandom(componentCount);
  return Uint8Array.from({ length: LENGTH * LENGTH * componentCount }, (_, offset) => {
    const pixelIndex = Math.floor(offset / componentCount);
    const [x, y] = [pixelIndex % LENGTH, pixelIndex / LENGTH];
    return [x, y, LENGTH - x, 0][offset % componentCount] + random(0, 15);
  });
}

function createJpeg() {
  const raw = { width: LENGTH, height: LENGTH, channels: 3 };
  return sharp(createSamples(3), { raw }).jpeg({ quality: 100 });
}

function registerImage(context, samples, entries) {
  const dictionary = {
    Subtype: 'Image',
    Width: LENGTH,
    Height: LENGTH,
    BitsPerComponent: 8,
    ColorSpace: 'DeviceRGB',
    ...entries,
  };
  return context.register(
    entries.Filter ? context.stream(samples, dictionary) : context.flateStream(samples, dictionary),
  );
}

function defineVariant(samples, getEntries = () => ({})) {
  return (context) => registerImage(context, samples, getEntries(context));
}

function registerSoftMask(context, entries) {
  return registerImage(context, createSamples(1), { ColorSpace: 'DeviceGray', ...entries });
}

const Filter = 'DCTDecode';
const rgbJpeg = await createJpeg().toBuffer();
const wideGamutJpeg = await createJpeg().withIccProfile('p3').toBuffer();
const { icc: wideGamutProfile } = await sharp(wideGamutJpeg).metadata();
const palette = Uint8Array.from({ length: 768 }, (_, offset) => (offset % 3 ? offset / 3 : 200));

/** Each function adds an image XObject to a context and returns its reference. */
export const IMAGE_VARIANTS = {
  'RGB JPEG': defineVariant(rgbJpeg, () => ({ Filter })),
  'inverted JPEG': defineVariant(rgbJpeg, () => ({ Filter, Decode: [1, 0, 1, 0, 1, 0] })),
  'JPEG with an EXIF orientation': defineVariant(
    await createJpeg().withMetadata({ orientation: 6 }).toBuffer(),
    () => ({ Filter }),
  ),
  'gray JPEG': defineVariant(await createJpeg().toColorspace('b-w').toBuffer(), () => ({
    Filter,
    ColorSpace: 'DeviceGray',
  })),
  'CMYK JPEG': defineVariant(await createJpeg().toColorspace('cmyk').toBuffer(), () => ({
    Filter,
    ColorSpace: 'DeviceCMYK',
    Decode: [1, 0, 1, 0, 1, 0, 1, 0],
  })),
  'ICC JPEG': defineVariant(wideGamutJpeg, (context) => ({
    Filter,
    ColorSpace: ['ICCBased', context.register(context.stream(wideGamutProfile, { N: 3 }))],
  })),
  'lossless RGB': defineVariant(createSamples(3)),
  indexed: defineVariant(createSamples(1), () => ({
    ColorSpace: ['Indexed', 'DeviceRGB', 255, PDFHexString.fromBytes(palette)],
  })),
  'soft mask': defineVariant(createSamples(3), (context) => ({ SMask: registerSoftMask(context) })),
};

/** The images that JPEG would damage. */
export const EXACT_IMAGE_VARIANTS = {
  '1-bit': defineVariant(createSamples(1), () => ({
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
    Width: 8 * LENGTH,
  })),
  'color key': defineVariant(createSamples(3), () => ({ Mask: [0, 99, 0, 255, 0, 255] })),
  matte: defineVariant(createSamples(3), (context) => ({
    SMask: registerSoftMask(context, { Matte: [0, 0, 0] }),
  })),
  undecodable: defineVariant(createSamples(1), () => ({ Filter: 'JPXDecode' })),
};

/** Returns a PDF that draws one image on a colored page. */
export async function createImagePdf(addImage) {
  const document = await PDFDocument.create();
  const page = document.addPage([LENGTH, LENGTH]);
  page.drawRectangle({ width: LENGTH, height: LENGTH, color: rgb(0, 0.6, 0.2) });
  page.pushOperators(
    scale(LENGTH, LENGTH),
    drawObject(page.node.newXObject('Image', addImage(document.context))),
  );
  return document.save();
}
