import { useEffect, useRef, useState } from 'react';

import type { PagePlan, PlannedPage } from '../../library/pages/pagePlan';
import { useServices } from '../../services/services';
import { startCancellableCall } from '../../services/startCancellableCall';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { PageImage } from '../viewer/pageImageCache';
import { createPageImageLoader } from '../viewer/pageImageLoader';
import { usePageViewSession } from '../viewer/PageViewProvider';

const LONG_SIDE_PIXELS = 400;

interface Thumbnail {
  /** Undefined until the page is rendered. */
  image?: PageImage;
  hasFailed?: boolean;
}

/** Keeps the thumbnails of `pages` in the shared cache while the caller is mounted. */
export function useThumbnailRetention(pages: PagePlan): void {
  const { imageCache } = usePageViewSession();
  const releasesByPath = useRef(new Map<string, () => void>()).current;
  useEffect(() => {
    for (const { source } of pages) {
      const { path } = source.inputFile;
      if (!releasesByPath.has(path)) releasesByPath.set(path, imageCache.retainFile(path));
    }
  }, [imageCache, releasesByPath, pages]);
  useEffect(
    () => () => {
      releasesByPath.forEach((releaseFile) => releaseFile());
      releasesByPath.clear();
    },
    [releasesByPath],
  );
}

/** Renders the page at low priority, and cancels that when its cell is unmounted or recycled. */
export function usePageThumbnail({ key, source, pageIndex, geometry }: PlannedPage): Thumbnail {
  const { engine } = useServices();
  const { imageCache } = usePageViewSession();
  const { reportError } = useOverlays();
  const [result, setResult] = useState<Thumbnail & { key: string }>();
  const { inputFile } = source;
  const scale = LONG_SIDE_PIXELS / Math.max(geometry.width, geometry.height);

  useEffect(() => {
    const loadImage = createPageImageLoader(engine, imageCache, inputFile);
    return startCancellableCall(
      (signal) => loadImage({ pageIndex, scale }, { signal, priority: 'low' }),
      (image) => setResult({ key, image }),
      (error) => {
        reportError(error);
        setResult({ key, hasFailed: true });
      },
    );
  }, [engine, imageCache, inputFile, key, pageIndex, scale, reportError]);

  if (result?.key === key) return result;
  return { image: imageCache.getImage(inputFile.path, { pageIndex, scale }) };
}
