import { AppError, MAX_IMAGE_COUNT, type imageMethods } from '@paperdesk/contracts';
import { serializeImagePages } from '@paperdesk/pdf/images/serializeImagePages';

import { estimateSize } from '../images/estimateSize';
import { generateImagePages } from '../images/imagePages';
import { runWithinPixelBudget } from '../images/pixelBudget';
import { readImage } from '../images/readImage';
import { renderPreview } from '../images/renderPreview';
import type { Handlers } from '../requestContext';
import { getScanSize } from '../scan/scanImage';

const THUMBNAIL_LENGTH_PIXELS = 512;

export const imageHandlers: Handlers<keyof typeof imageMethods> = {
  async createFromImages(params, context) {
    const imageCount = params.images.length;
    if (imageCount > MAX_IMAGE_COUNT) {
      throw new AppError('limit_exceeded', `imageCount ${imageCount} exceeds ${MAX_IMAGE_COUNT}`);
    }
    const chunks = serializeImagePages(generateImagePages(params, context));
    return { sizeBytes: await context.writeFile(params.outputPath, chunks) };
  },

  async estimatePdfSize(params, context) {
    return { sizeBytes: await estimateSize(params, context) };
  },

  async createImagePreview({ imagePath, scan, outputPath }, context) {
    const file = await readImage(imagePath, context);
    const jpeg = await runWithinPixelBudget(file, () =>
      renderPreview(file, scan, THUMBNAIL_LENGTH_PIXELS),
    );
    await context.writeFile(outputPath, [jpeg]);
    return getScanSize(file, scan);
  },
};
