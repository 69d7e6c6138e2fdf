import { MAX_PDF_BYTES, type ParsedEngineParams } from '@paperdesk/contracts';
import { layOutImagePage } from '@paperdesk/geometry';
import { getUprightSize, rotateOrientation } from '@paperdesk/pdf/images/orientation';
import { parseJpeg } from '@paperdesk/pdf/images/parseJpeg';
import type { ImagePage } from '@paperdesk/pdf/images/serializeImagePages';
import { getEmbeddedSize, getImageSizeLimit } from '@paperdesk/pdf/images/sizeBudget';
import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';

import type { RequestContext } from '../requestContext';
import { withDecodedImage } from './decodeImage';
import { encodeJpeg } from './encodeJpeg';
import { encodeLossless } from './encodeLossless';
import { readImages, type ImageFile } from './readImage';

type Params = ParsedEngineParams<'createFromImages'>;

/** Leaves 1% for the PDF's structure, and for signatures and annotations that are added later. */
const IMAGE_BUDGET_BYTES = 0.99 * MAX_PDF_BYTES;

/** Returns the image at full quality. Decodes it only if a PDF cannot store its data. */
async function toEmbeddableImage(file: ImageFile, jpgQuality: number): Promise<EmbeddableImage> {
  if (file.embeddable) return file.embeddable;
  return withDecodedImage(file, (bitmap) =>
    file.isLossy ? parseJpeg(encodeJpeg(bitmap, jpgQuality)).embeddable : encodeLossless(bitmap),
  );
}

async function measureSizeLimit(
  { images, jpgQuality }: Params,
  completedCount: number,
  context: RequestContext,
): Promise<number> {
  const imageSizes: number[] = [];
  for await (const file of readImages(images, context)) {
    imageSizes.push(getEmbeddedSize(await toEmbeddableImage(file, jpgQuality)));
    await context.reportProgress(completedCount, images.length);
  }
  return getImageSizeLimit(imageSizes, IMAGE_BUDGET_BYTES);
}

/** Yields one page at a time, so memory does not grow with the number of images. */
export async function* generateImagePages(
  params: Params,
  context: RequestContext,
): AsyncGenerator<ImagePage> {
  const { images, jpgQuality } = params;
  let completedCount = 0;
  let sizeLimit: number | undefined;

  async function fitImage(file: ImageFile): Promise<EmbeddableImage> {
    const image = await toEmbeddableImage(file, jpgQuality);
    // An image within an equal share always fits, so most conversions read each file only once.
    if (getEmbeddedSize(image) <= IMAGE_BUDGET_BYTES / images.length) return image;
    sizeLimit ??= await measureSizeLimit(params, completedCount, context);
    if (getEmbeddedSize(image) <= sizeLimit) return image;
    const jpeg = await withDecodedImage(file, (bitmap) =>
      encodeJpeg(bitmap, jpgQuality, sizeLimit),
    );
    return parseJpeg(jpeg).embeddable;
  }

  for await (const file of readImages(images, context)) {
    const orientation = rotateOrientation(file.orientation, file.rotationDegrees);
    const layout = layOutImagePage(getUprightSize(file, orientation), params);
    yield { image: await fitImage(file), orientation, layout };
    await context.reportProgress(++completedCount, images.length);
  }
}
