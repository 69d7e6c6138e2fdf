import type { InputFile } from '@paperdesk/contracts';
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { createPageImageLoader } from './pageImageLoader';
import { createPageScheduler, type PageScheduler } from './pageScheduler';
import { usePageViewSession } from './PageViewProvider';

/** `inputFile` must not change while the component is mounted; DocumentLoader ensures that. */
export function usePageScheduler(inputFile: InputFile, initialPageIndex: number): PageScheduler {
  const { engine } = useServices();
  const { imageCache } = usePageViewSession();
  const { reportError } = useOverlays();
  const [scheduler] = useState(() =>
    createPageScheduler({
      loadImage: createPageImageLoader(engine, imageCache, inputFile),
      pixelRatio: PixelRatio.get(),
      initialPageIndex,
      onError: reportError,
    }),
  );
  useEffect(() => imageCache.retainFile(inputFile.path), [imageCache, inputFile.path]);
  return scheduler;
}
