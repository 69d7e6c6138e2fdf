import type { InputFile } from '@paperdesk/contracts';

import type { CallOptions, EngineClient } from '../../engine/engineClient';
import type { PageImage, PageImageCache } from './pageImageCache';
import type { ImageRequest } from './pageWindow';

export type LoadPageImage = (request: ImageRequest, options: CallOptions) => Promise<PageImage>;

/** Returns a function that renders images of `inputFile`. Only whole pages recur and are cached. */
export function createPageImageLoader(
  engine: EngineClient,
  cache: PageImageCache,
  inputFile: InputFile,
): LoadPageImage {
  return async (request, options) => {
    const cachedImage = cache.getImage(inputFile.path, request);
    if (cachedImage) return cachedImage;

    const { imageBase64, width, height } = await engine.call(
      'renderPage',
      { inputFile, imageFormat: 'jpg', ...request },
      options,
    );
    const image = { request, uri: `data:image/jpeg;base64,${imageBase64}`, width, height };
    if (request.region === undefined) cache.addImage(inputFile.path, image);
    return image;
  };
}
