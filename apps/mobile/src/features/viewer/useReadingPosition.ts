import { useEffect } from 'react';

import { saveLastPageIndex } from '../../library/readingPositions';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { DocumentSource } from './useDocumentSource';
import type { PageViewController } from './usePageView';

const SAVE_DELAY_MS = 1_000;

/** Stores the current page when scrolling pauses, the app leaves the foreground or the view closes. */
export function useReadingPosition(
  source: DocumentSource,
  { scheduler }: PageViewController,
): void {
  const { library } = useServices();
  const { reportError } = useOverlays();
  const documentId = source.document.id;
  const filePath = source.inputFile.path;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function savePosition(): void {
      // A page index of a replaced file may refer to a different page of the new one.
      if (library.store.getRow('documents', documentId)?.filePath !== filePath) return;
      saveLastPageIndex(library, documentId, scheduler.getCurrentPageIndex()).catch(reportError);
    }
    const removeListener = scheduler.addListener(() => {
      clearTimeout(timer);
      timer = setTimeout(savePosition, SAVE_DELAY_MS);
    });
    // Timers stop in the background, where the system may end the process.
    const removeStateListener = library.platform.lifecycle.addStateListener(savePosition);
    return () => {
      removeListener();
      removeStateListener();
      clearTimeout(timer);
      savePosition();
    };
  }, [library, documentId, filePath, scheduler, reportError]);
}
