import { useCallback } from 'react';

import type { RejectedFile } from '../../library/images/prepareImages';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { getRejectionMessage } from './importMessages';

/** Returns a function that logs the files that an import left out, and names them in one message. */
export function useReportRejections(): (rejectedFiles: readonly RejectedFile[]) => void {
  const { reportError } = useOverlays();
  const { showMessage } = useDialogs();
  return useCallback(
    (rejectedFiles) => {
      for (const { error } of rejectedFiles) reportError(error);
      if (rejectedFiles.length > 0) void showMessage(getRejectionMessage(rejectedFiles));
    },
    [reportError, showMessage],
  );
}
