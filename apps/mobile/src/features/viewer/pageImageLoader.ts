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

    const isBaseImage = request.region === undefined;
    const { imageBase64, ...geometry } = await engine.call(
      'renderPage',
      // A detail image keeps its margins, which cover the blur of the enlarged base image.
      { inputFile, imageFormat: 'jpg', trimsMargins: isBaseImage, ...request },
      options,
    );
    const image = { request, uri: `data:image/jpeg;base64,${imageBase64}`, ...geometry };
    if (isBaseImage) cache.addImage(inputFile.path, image);
    return image;
  };
}
