import { AppError } from '@paperdesk/contracts';
import { parseImage } from '@paperdesk/pdf/images/parseImage';
import type { SourceImage } from '@paperdesk/pdf/images/sourceImage';

import type { RequestContext } from '../requestContext';

/** Above the 200 megapixels of the largest phone cameras. Decoded, it takes 1 GB. */
const MAX_IMAGE_PIXELS = 2 ** 28;

/** Runs `useImage` on the parsed file. The message of an expected failure starts with `path`. */
export async function withSourceImage<Result>(
  path: string,
  context: RequestContext,
  useImage: (image: SourceImage) => Promise<Result>,
): Promise<Result> {
  try {
    const image = parseImage(await context.readFile(path));
    const pixelCount = image.width * image.height;
    if (pixelCount > MAX_IMAGE_PIXELS) {
      throw new AppError('limit_exceeded', `pixelCount ${pixelCount} exceeds ${MAX_IMAGE_PIXELS}`);
    }
    return await useImage(image);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    throw new AppError(error.code, `${path}: ${error.message}`, { cause: error });
  }
}
