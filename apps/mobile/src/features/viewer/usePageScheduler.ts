import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';

import { findPathBeforeAdditiveEdit } from '../../library/previousFile';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { createPageImageLoader } from './pageImageLoader';
import { createPageScheduler, type PageScheduler } from './pageScheduler';
import { usePageViewSession } from './PageViewProvider';
import type { DocumentSource } from './useDocumentSource';

/** `inputFile` must not change while the component is mounted; DocumentLoader ensures that. */
export function usePageScheduler(
  { document, inputFile }: DocumentSource,
  initialPageIndex: number,
): PageScheduler {
  const { engine, library } = useServices();
  const { imageCache } = usePageViewSession();
  const { reportError } = useOverlays();
  const [scheduler] = useState(() => {
    // The view of the previous file is still mounted during this render, so its images are cached.
    const previousPath = findPathBeforeAdditiveEdit(library, document.id);
    return createPageScheduler({
      loadImage: createPageImageLoader(engine, imageCache, inputFile),
      pixelRatio: PixelRatio.get(),
      initialPageIndex,
      placeholderImages: previousPath === null ? [] : imageCache.listImages(previousPath),
      onError: reportError,
    });
  });
  useEffect(() => imageCache.retainFile(inputFile.path), [imageCache, inputFile.path]);
  return scheduler;
}
