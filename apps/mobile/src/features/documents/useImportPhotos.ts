import { MAX_IMAGE_COUNT } from '@paperdesk/contracts';

import type { DetectedFile } from '../../library/images/stagedFiles';
import { createDocumentFromPhotos } from '../../library/pages/photoPages';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import type { Task } from '../../ui/overlays/useTask';
import { getExcessMessage } from '../create/importMessages';
import { useReportRejections } from '../create/useReportRejections';
import { useConfirmCrop } from '../scan/useConfirmCrop';

/** Returns a function that makes one document of `files`, and resolves with its id or with none. */
export function useImportPhotos(): (
  files: readonly DetectedFile[],
  task: Task,
) => Promise<string[]> {
  const { library } = useServices();
  const { showMessage } = useDialogs();
  const confirmCrop = useConfirmCrop();
  const reportRejections = useReportRejections();
  return async (files, task) => {
    task.showProgress('Adding photos…', { isCancellable: true });
    const { result, rejectedFiles } = await createDocumentFromPhotos(
      library,
      files.slice(0, MAX_IMAGE_COUNT),
      { ...task, confirmCrop },
    );
    reportRejections(rejectedFiles);
    const excessCount = files.length - MAX_IMAGE_COUNT;
    if (excessCount > 0) void showMessage(getExcessMessage(excessCount));
    return result === null ? [] : [result.id];
  };
}
