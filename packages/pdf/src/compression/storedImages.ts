/** Reads and replaces image XObjects (ISO 32000-2, 8.9.5). */
import {
  PDFArray,
  type PDFDict,
  PDFName,
  PDFRawStream,
  type PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import type { Size } from '@paperdesk/geometry';

import { lookupElements, lookupValue } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import type { Bytes } from '../images/imageBytes';
import { parseJpeg } from '../images/parseJpeg';

/** An image that a JPEG can replace. */
export interface StoredImage extends Size {
  ref: PDFRef;
  stream: PDFStream;
  /** `rgb` keeps its color space, profile included. The others are converted to DeviceRGB. */
  colorModel: 'rgb' | 'deviceGray' | 'other';
}

/** A smaller image is an icon or a rule, which JPEG would blur for no gain. */
const MIN_IMAGE_BYTES = 4_000;

/** Spot colors and Lab have no equivalent in RGB, so they are not listed. */
const COLOR_MODELS: Record<string, StoredImage['colorModel']> = {
  '/DeviceRGB': 'rgb',
  '/CalRGB': 'rgb',
  '/DeviceGray': 'deviceGray',
  '/CalGray': 'other',
  '/DeviceCMYK': 'other',
  '/Indexed': 'other',
};

function readColorModel(dict: PDFDict): StoredImage['colorModel'] | undefined {
  const [family, profile] = lookupElements(dict, 'ColorSpace').map((element) =>
    dict.context.lookup(element),
  );
  if (family === PDFName.of('ICCBased') && profile instanceof PDFStream) {
    return lookupNumbers(profile.dict, 'N')[0] === 3 ? 'rgb' : 'other';
  }
  return family instanceof PDFName ? COLOR_MODELS[family.asString()] : undefined;
}

/**
 * A separate mask may have its own resolution and is kept as it is. A color key or a matte needs
 * the exact samples, and JPEG cannot hold the alpha channel of JPEG 2000.
 */
function hasDependentMask(dict: PDFDict): boolean {
  const softMask = lookupValue(dict, 'SMask');
  return (
    lookupValue(dict, 'Mask') instanceof PDFArray ||
    (softMask instanceof PDFStream && softMask.dict.has(PDFName.of('Matte'))) ||
    lookupNumbers(dict, 'SMaskInData').some((value) => value !== 0)
  );
}

function readStoredImage(ref: PDFRef, stream: PDFStream): StoredImage | undefined {
  const { dict } = stream;
  if (lookupValue(dict, 'Subtype') !== PDFName.of('Image')) return undefined;
  const [[width = 0], [height = 0]] = [lookupNumbers(dict, 'Width'), lookupNumbers(dict, 'Height')];
  const colorModel = readColorModel(dict);
  const isReplaceable =
    Math.min(width, height) >= 1 &&
    stream.getContentsSize() >= MIN_IMAGE_BYTES &&
    lookupNumbers(dict, 'BitsPerComponent')[0] !== 1 &&
    !hasDependentMask(dict);
  return isReplaceable && colorModel ? { ref, stream, width, height, colorModel } : undefined;
}

export function listStoredImages(streams: ReadonlyMap<PDFRef, PDFStream>): StoredImage[] {
  const maskRefs = new Set(
    [...streams.values()].flatMap(({ dict }) =>
      ['SMask', 'Mask'].map((key) => dict.get(PDFName.of(key))),
    ),
  );
  return [...streams]
    .filter(([ref]) => !maskRefs.has(ref))
    .flatMap(([ref, stream]) => readStoredImage(ref, stream) ?? []);
}

/** Returns `image` with the samples of `jpeg`. Its masks, layer and tags are kept. */
export function createJpegStream(image: StoredImage, jpeg: Bytes): PDFStream {
  const dict = image.stream.dict.clone();
  const { width, height } = parseJpeg(jpeg);
  for (const key of ['DecodeParms', 'Decode', 'DL']) dict.delete(PDFName.of(key));
  const entries = dict.context.obj({
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
  });
  for (const [key, value] of entries.entries()) dict.set(key, value);
  if (image.colorModel !== 'rgb') dict.set(PDFName.of('ColorSpace'), PDFName.of('DeviceRGB'));
  return PDFRawStream.of(dict, jpeg);
}
