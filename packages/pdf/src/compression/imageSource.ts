import { PDFDocument, PDFName, PDFObjectCopier } from '@cantoo/pdf-lib';
import { MAX_CANVAS_PIXELS } from '@paperdesk/contracts';
import { limitPixelSize, type Size } from '@paperdesk/geometry';

import { copyStream } from '../document/chunkedStream';
import { collectBytes } from '../document/collectBytes';
import { lookupElements } from '../document/lookup';
import { serializeDocument } from '../document/serializeDocument';
import type { Bytes } from '../images/imageBytes';
import { parseJpeg, removeColorProfile } from '../images/parseJpeg';
import { withDocument } from '../pdfium/openDocument';
import type { PageBitmap } from '../pdfium/pageRenderer';
import type { Pdfium } from '../pdfium/pdfium';
import { withTextPage, type TextPage } from '../pdfium/textPage';
import type { JpegSettings } from './qualityLevels';
import type { StoredImage } from './storedImages';

/** The colors of an image, without its masks. */
type ImageSource = { jpegChunks: Bytes[] } | PageBitmap;

/** Decodes `source` once for any number of encodings. Resolves with null if it cannot be decoded. */
export type OpenJpegEncoder = (
  source: ImageSource,
) => Promise<{ encode(settings: JpegSettings): Bytes; close(): void } | null>;

const SAMPLE_KEYS = [
  'Subtype',
  'Width',
  'Height',
  'BitsPerComponent',
  'ColorSpace',
  'Decode',
  'Filter',
  'DecodeParms',
];
const FPDF_REVERSE_BYTE_ORDER = 0x10;

/** Returns the image as a JPEG file, if an ordinary decoder reads it as a PDF reader does. */
function readPlainJpeg({ stream, colorModel, width, height }: StoredImage): ImageSource | null {
  const isPlain =
    colorModel !== 'other' &&
    lookupElements(stream.dict, 'Filter')[0] === PDFName.of('DCTDecode') &&
    ['Decode', 'DecodeParms'].every((key) => lookupElements(stream.dict, key).length === 0);
  if (!isPlain) return null;
  try {
    const { embeddable: jpeg } = parseJpeg(stream.getContents().slice());
    const matchesDictionary =
      jpeg.width === width &&
      jpeg.height === height &&
      jpeg.componentCount === (colorModel === 'rgb' ? 3 : 1);
    // PDF readers use /ColorSpace and ignore a profile inside the JPEG.
    return matchesDictionary ? { jpegChunks: removeColorProfile(jpeg.chunks) } : null;
  } catch {
    return null;
  }
}

/** Returns a PDF whose only page is filled by the image. */
async function isolateImage({ stream, colorModel }: StoredImage): Promise<Uint8Array> {
  const dict = stream.dict.clone();
  for (const key of dict.keys()) {
    if (!SAMPLE_KEYS.includes(key.decodeText())) dict.delete(key);
  }
  if (colorModel === 'rgb') dict.set(PDFName.of('ColorSpace'), PDFName.of('DeviceRGB'));

  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  const image = PDFObjectCopier.for(dict.context, context).copy(copyStream(stream, dict));
  const { node } = document.addPage([100, 100]);
  node.set(PDFName.Resources, context.obj({ XObject: { Image: context.register(image) } }));
  node.set(PDFName.Contents, context.register(context.stream('100 0 0 100 0 0 cm /Image Do')));
  return collectBytes(serializeDocument(document));
}

/** PDFium silently skips an image that it cannot decode, which leaves the bitmap transparent. */
function renderOpaquePage(
  { pdfium, pageHandle }: TextPage,
  { width, height }: Size,
): PageBitmap | null {
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  if (bitmap === 0) return null;
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      pageHandle,
      0,
      0,
      width,
      height,
      0,
      FPDF_REVERSE_BYTE_ORDER,
    );
    const pointer = pdfium.FPDFBitmap_GetBuffer(bitmap);
    const pixels = new Uint8ClampedArray(
      pdfium.pdfium.HEAPU8.subarray(pointer, pointer + 4 * width * height),
    );
    return pixels.at(-1) === 255 ? { width, height, pixels } : null;
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}

/** Returns null if the image cannot be decoded. */
export async function readImageSource(
  pdfium: Pdfium,
  image: StoredImage,
): Promise<ImageSource | null> {
  return (
    readPlainJpeg(image) ??
    withDocument(pdfium, await isolateImage(image), undefined, (document) =>
      withTextPage(document, 0, (page) =>
        renderOpaquePage(page, limitPixelSize(image, MAX_CANVAS_PIXELS)),
      ),
    )
  );
}
