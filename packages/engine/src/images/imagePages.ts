import { MAX_PDF_BYTES, type ParsedEngineParams } from '@paperdesk/contracts';
import { layOutImagePage } from '@paperdesk/geometry';
import { getUprightSize, rotateOrientation } from '@paperdesk/pdf/images/orientation';
import { parseJpeg } from '@paperdesk/pdf/images/parseJpeg';
import type { ImagePage } from '@paperdesk/pdf/images/serializeImagePages';
import { getEmbeddedSize, getImageSizeLimit } from '@paperdesk/pdf/images/sizeBudget';
import type { EmbeddableImage, SourceImage } from '@paperdesk/pdf/images/sourceImage';

import type { RequestContext } from '../requestContext';
import { withDecodedImage } from './decodeImage';
import { encodeJpeg } from './encodeJpeg';
import { encodeLossless } from './encodeLossless';
import { withSourceImage } from './readImage';

type Params = ParsedEngineParams<'createFromImages'>;

/** Leaves 1% for the PDF's structure, and for signatures and annotations that are added later. */
const IMAGE_BUDGET_BYTES = 0.99 * MAX_PDF_BYTES;

/** Returns the image at full quality. Decodes it only if a PDF cannot store its data. */
async function toEmbeddableImage(
  source: SourceImage,
  jpgQuality: number,
): Promise<EmbeddableImage> {
  if (source.embeddable) return source.embeddable;
  return withDecodedImage(source, (bitmap) =>
    source.isLossy ? parseJpeg(encodeJpeg(bitmap, jpgQuality)).embeddable : encodeLossless(bitmap),
  );
}

async function measureSizeLimit(
  { images, jpgQuality }: Params,
  completedCount: number,
  context: RequestContext,
): Promise<number> {
  const imageSizes: number[] = [];
  for (const { path } of images) {
    const image = await withSourceImage(path, context, (source) =>
      toEmbeddableImage(source, jpgQuality),
    );
    imageSizes.push(getEmbeddedSize(image));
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
  let sizeLimit: number | undefined;

  async function fitImage(source: SourceImage, imageIndex: number): Promise<EmbeddableImage> {
    const image = await toEmbeddableImage(source, jpgQuality);
    // An image within an equal share always fits, so most conversions read each file only once.
    if (getEmbeddedSize(image) <= IMAGE_BUDGET_BYTES / images.length) return image;
    sizeLimit ??= await measureSizeLimit(params, imageIndex, context);
    if (getEmbeddedSize(image) <= sizeLimit) return image;
    const jpeg = await withDecodedImage(source, (bitmap) =>
      encodeJpeg(bitmap, jpgQuality, sizeLimit),
    );
    return parseJpeg(jpeg).embeddable;
  }

  for (const [imageIndex, { path, rotationDegrees }] of images.entries()) {
    yield await withSourceImage(path, context, async (source) => {
      const orientation = rotateOrientation(source.orientation, rotationDegrees);
      const layout = layOutImagePage(getUprightSize(source, orientation), params);
      return { image: await fitImage(source, imageIndex), orientation, layout };
    });
    await context.reportProgress(imageIndex + 1, images.length);
  }
}
