import { useEffect, useRef } from 'react';

import { saveImagesToPhotos, shareImages } from '../../library/export/exportImages';
import type { ImagePlan } from '../../library/export/imagePlan';
import { discardShareCopies } from '../../library/files';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { MAX_SHARED_FILE_COUNT } from '../documents/shareLimit';
import { useExplainPermission } from '../documents/useExplainPermission';

const PERMISSION_EXPLANATION = {
  title: 'Allow Paperdesk to add photos',
  message:
    "It needs this to save your pages, and it won't see your other photos. Allow it in Settings, or use Share instead.",
};

const SHARE_LIMIT_MESSAGE = {
  title: `You can share up to ${MAX_SHARED_FILE_COUNT} images at once`,
  message: 'Select fewer pages, or save them to Photos.',
};

interface ImageExport {
  startSharing: () => void;
  startSaving: () => void;
}

export function useImageExport({ id, isProtected }: DocumentRow, plan: ImagePlan): ImageExport {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const { showMessage } = useDialogs();
  const explainPermission = useExplainPermission();
  const runTask = useTask();

  // Share copies normally stay until the next start, because Android apps read them late. Those of
  // a protected document are readable, so they do not outlast this screen.
  const hasShared = useRef(false);
  useEffect(
    () => () => {
      if (isProtected && hasShared.current) void discardShareCopies(library);
    },
    [library, isProtected],
  );

  async function sharePages(task: Task): Promise<void> {
    if (plan.pageIndexes.length > MAX_SHARED_FILE_COUNT) return showMessage(SHARE_LIMIT_MESSAGE);
    task.showProgress('Creating images…', { isCancellable: true });
    hasShared.current = true;
    await shareImages(library, id, plan, { ...task, onPrepared: task.hideProgress });
  }

  async function savePages(task: Task): Promise<void> {
    task.showProgress('Creating images…', { isCancellable: true });
    const result = await saveImagesToPhotos(library, id, plan, {
      ...task,
      onPrepared: () => task.showProgress('Saving to Photos…', { isCancellable: true }),
    });
    task.hideProgress();
    if (result === 'permission_denied') return explainPermission(PERMISSION_EXPLANATION);
    showToast(`${formatCount(result.savedCount, 'image')} saved to Photos`);
    if (task.signal.aborted) return;
    platform.haptics.playFeedback('success');
    navigation.goBack();
  }

  return { startSharing: () => runTask(sharePages), startSaving: () => runTask(savePages) };
}
