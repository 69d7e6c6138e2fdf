import type { Inbox } from '../../src/platform/inbox';
import { storePickedFile } from './serverApi';

/** Treats files that are dropped on the page as files from another app. */
export function createDropInbox(): Inbox {
  const droppedFiles: File[] = [];
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    droppedFiles.push(...(event.dataTransfer?.files ?? []));
  });

  return {
    addArrivalListener(listener) {
      window.addEventListener('drop', listener);
      return () => window.removeEventListener('drop', listener);
    },
    takeFiles: () =>
      Promise.all(
        droppedFiles.splice(0).map(async (file) => ({
          uri: await storePickedFile(file),
          name: file.name,
          mimeType: file.type,
        })),
      ),
  };
}
