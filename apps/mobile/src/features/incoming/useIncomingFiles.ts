import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { getOfficeKind } from '../convert/getOfficeKind';
import { useImportPickedFiles } from '../create/useImportFiles';
import { useConvertIncomingFile } from './useConvertIncomingFile';

/** Imports the files that other apps send. They open above the current screen, which keeps its work. */
export function useIncomingFiles(): void {
  const { inbox } = useServices().platform;
  const { waitUntilUncovered } = useOverlays();
  const dialogs = useDialogs();
  const runTask = useTask();
  const importPickedFiles = useImportPickedFiles();
  const convertFile = useConvertIncomingFile();
  const hasWaitingFiles = useRef(false);

  async function importWaitingFiles(task: Task): Promise<void> {
    task.hideProgress();
    // Above the new document, an earlier sheet or task would seem to apply to it.
    await waitUntilUncovered();
    task.showProgress('Importing…');
    const files = await inbox.takeFiles();
    const [file, ...otherFiles] = files;
    if (file === undefined) return;
    const kind = otherFiles.length === 0 ? getOfficeKind(file) : null;
    await (kind === null ? importPickedFiles(files, task) : convertFile(file, kind));
  }

  // `runTask` ignores a call during a task, so the running task takes later arrivals too.
  const handleArrival = useEffectEvent(() => {
    hasWaitingFiles.current = true;
    runTask(async (task) => {
      while (hasWaitingFiles.current) {
        hasWaitingFiles.current = false;
        await importWaitingFiles(task).catch(dialogs.showError);
      }
    });
  });
  useEffect(() => inbox.addArrivalListener(() => handleArrival()), [inbox]);
}
