import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { useImportPickedFiles } from '../create/useImportFiles';
import { getOfficeKind } from './getOfficeKind';
import { useConvertIncomingFiles } from './useConvertIncomingFiles';

/** Imports the files that other apps send. They open above the current screen, which keeps its work. */
export function useIncomingFiles(): void {
  const { inbox } = useServices().platform;
  const dialogs = useDialogs();
  const runTask = useTask();
  const importPickedFiles = useImportPickedFiles();
  const convertFiles = useConvertIncomingFiles();
  const hasWaitingFiles = useRef(false);

  async function importWaitingFiles(task: Task): Promise<void> {
    task.showProgress('Importing…');
    const files = await inbox.takeFiles();
    const officeFiles = files.filter((file) => getOfficeKind(file) !== null);
    const otherFiles = files.filter((file) => !officeFiles.includes(file));
    if (otherFiles.length > 0) await importPickedFiles(otherFiles, task).catch(dialogs.showError);
    const [firstKind] = officeFiles.map(getOfficeKind);
    if (firstKind) await convertFiles(officeFiles, firstKind);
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
