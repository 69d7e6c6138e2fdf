import { useMemo } from 'react';

import { saveDocumentToDevice, shareDocuments } from '../../library/exportDocuments';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';

interface ExportActions {
  shareDocuments(documentIds: readonly string[]): void;
  saveToDevice(documentId: string): void;
}

/** Returns Share and Save to device, each with its own progress and error handling. */
export function useExportActions(): ExportActions {
  const { library } = useServices();
  const { showToast } = useOverlays();
  const runTask = useTask();
  return useMemo(
    () => ({
      shareDocuments: (documentIds) =>
        runTask(async (task) => {
          task.showProgress('Preparing to share…', { isCancellable: true });
          await shareDocuments(library, documentIds, { ...task, onPrepared: task.hideProgress });
        }),
      saveToDevice: (documentId) =>
        runTask(async (task) => {
          task.showProgress('Saving…');
          const result = await saveDocumentToDevice(library, documentId);
          if (result === 'saved') showToast('Saved to your device');
        }),
    }),
    [library, runTask, showToast],
  );
}
