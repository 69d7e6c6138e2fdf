import { getErrorCode } from '@paperdesk/contracts';

import type { RejectedFile } from '../../library/images/prepareImages';
import type { StagedFile } from '../../library/importPdf';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import type { Task } from '../../ui/overlays/useTask';
import { getRejectionMessage } from '../create/importMessages';
import { useImportPdf } from './useImportPdf';

type ImportPdfs = (
  files: readonly StagedFile[],
  task: Task,
  options: { staysUnlocked: boolean },
) => Promise<string[]>;

/**
 * Returns a function that resolves with the ids of the new documents. A failure or a dismissed
 * password prompt skips only its file.
 */
export function useImportPdfs(): ImportPdfs {
  const { showMessage } = useDialogs();
  const { reportError } = useOverlays();
  const importPdf = useImportPdf();
  return async (files, task, options) => {
    const documentIds: string[] = [];
    const rejectedFiles: RejectedFile[] = [];
    for (const [index, file] of files.entries()) {
      if (task.signal.aborted) break;
      task.onProgress({ completedCount: index, totalCount: files.length });
      try {
        documentIds.push((await importPdf(file, task, options)).id);
      } catch (error) {
        if (getErrorCode(error) === 'cancelled') continue;
        reportError(error);
        rejectedFiles.push({ name: file.name, error });
      }
    }
    if (rejectedFiles.length > 0) void showMessage(getRejectionMessage(rejectedFiles));
    return documentIds;
  };
}
