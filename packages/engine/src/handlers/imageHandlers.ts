import { AppError, MAX_IMAGE_COUNT, type imageMethods } from '@paperdesk/contracts';
import { getUprightSize } from '@paperdesk/pdf/images/orientation';
import { serializeImagePages } from '@paperdesk/pdf/images/serializeImagePages';

import { withDecodedImage } from '../images/decodeImage';
import { encodePreview } from '../images/encodeJpeg';
import { generateImagePages } from '../images/imagePages';
import { readImage } from '../images/readImage';
import type { Handlers } from '../requestContext';

export const imageHandlers: Handlers<keyof typeof imageMethods> = {
  async createFromImages(params, context) {
    const imageCount = params.images.length;
    if (imageCount > MAX_IMAGE_COUNT) {
      throw new AppError('limit_exceeded', `imageCount ${imageCount} exceeds ${MAX_IMAGE_COUNT}`);
    }
    const chunks = serializeImagePages(generateImagePages(params, context));
    return { sizeBytes: await context.writeFile(params.outputPath, chunks) };
  },

  async createImagePreview({ imagePath, outputPath }, context) {
    const file = await readImage(imagePath, context);
    const jpeg = await withDecodedImage(file, (bitmap) => encodePreview(bitmap, file.orientation));
    await context.writeFile(outputPath, [jpeg]);
    return getUprightSize(file, file.orientation);
  },
};
