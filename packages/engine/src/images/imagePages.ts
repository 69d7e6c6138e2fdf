import { MAX_PDF_BYTES, type ParsedEngineParams } from '@paperdesk/contracts';
import { getRotatedSize, layOutImagePage } from '@paperdesk/geometry';
import { rotateOrientation, UPRIGHT } from '@paperdesk/pdf/images/orientation';
import type { ImagePage } from '@paperdesk/pdf/images/serializeImagePages';
import { getEmbeddedSize, getImageSizeLimit } from '@paperdesk/pdf/images/sizeBudget';
import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';

import type { RequestContext } from '../requestContext';
import { changesPixels, getScanSize } from '../scan/scanImage';
import { encodePageImage, type PageImageFile } from './encodePageImage';
import { readImages } from './readImage';

type Params = ParsedEngineParams<'createFromImages'>;

/** Leaves 1% for the PDF's structure, and for signatures and annotations that are added later. */
const IMAGE_BUDGET_BYTES = 0.99 * MAX_PDF_BYTES;

async function measureSizeLimit(
  params: Params,
  completedCount: number,
  context: RequestContext,
): Promise<number> {
  const { images } = params;
  const imageSizes: number[] = [];
  for await (const file of readImages(images, context)) {
    imageSizes.push(getEmbeddedSize(await encodePageImage(file, params)));
    await context.reportProgress(completedCount, images.length);
  }
  return getImageSizeLimit(imageSizes, IMAGE_BUDGET_BYTES);
}

/** Yields one page at a time, so memory does not grow with the number of images. */
export async function* generateImagePages(
  params: Params,
  context: RequestContext,
): AsyncGenerator<ImagePage> {
  const { images } = params;
  let completedCount = 0;
  let sizeLimit: number | undefined;

  async function fitImage(file: PageImageFile): Promise<EmbeddableImage> {
    const image = await encodePageImage(file, params);
    // An image within an equal share always fits, so most conversions read each file only once.
    if (getEmbeddedSize(image) <= IMAGE_BUDGET_BYTES / images.length) return image;
    sizeLimit ??= await measureSizeLimit(params, completedCount, context);
    return getEmbeddedSize(image) <= sizeLimit ? image : encodePageImage(file, params, sizeLimit);
  }

  for await (const file of readImages(images, context)) {
    const { scan, rotationDegrees } = file;
    const orientation = rotateOrientation(
      changesPixels(scan) ? UPRIGHT : file.orientation,
      rotationDegrees,
    );
    const layout = layOutImagePage(
      getRotatedSize(getScanSize(file, scan), rotationDegrees),
      params,
    );
    yield { image: await fitImage(file), orientation, layout };
    await context.reportProgress(++completedCount, images.length);
  }
}
