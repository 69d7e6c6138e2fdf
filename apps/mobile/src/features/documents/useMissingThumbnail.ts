import { useEffect } from 'react';

import type { DocumentRow } from '../../library/schema';
import { addMissingThumbnail } from '../../library/thumbnails';
import { useServices } from '../../services/services';
import { startCancellableCall } from '../../services/startCancellableCall';

/** A page that cannot be rendered is not tried again each time that its row scrolls into view. */
const attemptedRows = new WeakSet<DocumentRow>();

/** Renders the thumbnail of a displayed document that has none. A failure leaves the placeholder. */
export function useMissingThumbnail(document: DocumentRow): void {
  const { library } = useServices();
  useEffect(() => {
    if (document.thumbnailPath !== null || attemptedRows.has(document)) return;
    const recordAttempt = (): void => void attemptedRows.add(document);
    return startCancellableCall(
      (signal) => addMissingThumbnail(library, document.id, signal),
      recordAttempt,
      recordAttempt,
    );
  }, [library, document]);
}
