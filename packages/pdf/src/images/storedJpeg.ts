import { PDFName, type PDFStream } from '@cantoo/pdf-lib';

import { lookupElements } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import type { Bytes } from './imageBytes';
import { parseJpeg } from './parseJpeg';
import type { EmbeddableImage } from './sourceImage';

/**
 * Returns the JPEG of an image XObject, if an ordinary decoder gives the samples that a PDF reader
 * does. `componentCount` is that of the image's color space.
 */
export function readStoredJpeg(stream: PDFStream, componentCount: number): EmbeddableImage | null {
  const { dict } = stream;
  const isPlain =
    lookupElements(dict, 'Filter')[0] === PDFName.of('DCTDecode') &&
    ['Decode', 'DecodeParms'].every((key) => lookupElements(dict, key).length === 0);
  if (!isPlain) return null;
  try {
    const { embeddable: jpeg } = parseJpeg(stream.getContents() as Bytes);
    const matchesDictionary =
      jpeg.width === lookupNumbers(dict, 'Width')[0] &&
      jpeg.height === lookupNumbers(dict, 'Height')[0] &&
      jpeg.componentCount === componentCount;
    return matchesDictionary ? jpeg : null;
  } catch {
    return null;
  }
}
