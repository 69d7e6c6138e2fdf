import { PDFDocument, PDFName, PDFObjectCopier } from '@cantoo/pdf-lib';
import { AppError, MAX_CANVAS_PIXELS } from '@paperdesk/contracts';
import { limitPixelSize, scalePixelSize, type Size } from '@paperdesk/geometry';

import { copyStream } from '../document/chunkedStream';
import { collectBytes } from '../document/collectBytes';
import { serializeDocument } from '../document/serializeDocument';
import type { Bytes } from '../images/imageBytes';
import { removeColorProfile } from '../images/parseJpeg';
import { readStoredJpeg } from '../images/storedJpeg';
import { withDocument } from '../pdfium/openDocument';
import type { PageBitmap } from '../pdfium/pageRenderer';
import type { Pdfium } from '../pdfium/pdfium';
import { withTextPage, type TextPage } from '../pdfium/textPage';
import type { JpegSettings } from './qualityLevels';
import type { StoredImage } from './storedImages';

/** Returns new pixels at a `scale` of at most 1. Throws `unreadable_image`. */
type RenderPixels = (scale: number) => PageBitmap;

/** The colors of an image, without its masks. `fileChunks` are those of a JPEG file. */
export type ImageSource = Size & ({ fileChunks: Bytes[] } | { renderPixels: RenderPixels });

export interface JpegEncoder {
  /** Rejects with `unreadable_image` if the source cannot be decoded. */
  encode(settings: JpegSettings): Promise<Bytes>;
  close(): void;
}

export type OpenJpegEncoder = (source: ImageSource) => JpegEncoder;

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
  if (colorModel === 'other') return null;
  const jpeg = readStoredJpeg(stream, colorModel === 'rgb' ? 3 : 1);
  // PDF readers use /ColorSpace and ignore a profile inside the JPEG.
  return jpeg && { width, height, fileChunks: removeColorProfile(jpeg.chunks) };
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

export async function readImageSource(pdfium: Pdfium, image: StoredImage): Promise<ImageSource> {
  const jpeg = readPlainJpeg(image);
  if (jpeg) return jpeg;
  const file = await isolateImage(image);
  function renderPixels(scale: number): PageBitmap {
    const size = limitPixelSize(scalePixelSize(image, scale), MAX_CANVAS_PIXELS);
    const bitmap = withDocument(pdfium, file, undefined, (document) =>
      withTextPage(document, 0, (page) => renderOpaquePage(page, size)),
    );
    if (bitmap === null)
      throw new AppError('unreadable_image', `PDFium cannot decode image ${image.ref.toString()}`);
    return bitmap;
  }
  return { width: image.width, height: image.height, renderPixels };
}
