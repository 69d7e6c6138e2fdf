import { useCallback } from 'react';

import { addDraftImages } from '../../library/images/addDraftImages';
import { countDraftImages } from '../../library/images/imageDraft';
import type { DetectedFile } from '../../library/images/stagedFiles';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import type { Task } from '../../ui/overlays/useTask';
import { getExcessMessage } from './importMessages';
import { useReportRejections } from './useReportRejections';

/** Returns a function that adds files to the draft, opens Image Arrange and says what was left out. */
export function useArrangeImages(): (files: readonly DetectedFile[], task: Task) => Promise<void> {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const dialogs = useDialogs();
  const { showToast } = useOverlays();
  const reportRejections = useReportRejections();
  return useCallback(
    async (files, task) => {
      const previousCount = countDraftImages(library);
      task.showProgress('Adding photos…', { isCancellable: true });
      const result = await addDraftImages(library, files, task);
      const { addedCount, hasProposedCrop, rejectedFiles, excessCount } = result;
      if (addedCount > 0 || excessCount > 0) {
        // Photos can arrive while Scan is open, and a second Image Arrange would ignore its crop.
        navigation.navigate('ImageArrange', undefined, { pop: true });
      }
      if (hasProposedCrop) {
        showToast(`Page ${previousCount + addedCount} cropped. Tap Scan to adjust.`);
      } else if (addedCount > 0 && previousCount > 0) {
        showToast(`${formatCount(addedCount, 'photo')} added after page ${previousCount}`);
      }
      reportRejections(rejectedFiles);
      if (excessCount > 0) void dialogs.showMessage(getExcessMessage(excessCount));
    },
    [library, navigation, dialogs, showToast, reportRejections],
  );
}
