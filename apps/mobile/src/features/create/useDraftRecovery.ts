import { useEffect, useEffectEvent } from 'react';

import { countDraftImages, discardImageDraft } from '../../library/images/imageDraft';
import { withStagedFiles } from '../../library/images/stagedFiles';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useArrangeImages } from './useArrangeImages';

/**
 * Resumes the work that process termination interrupted. Photos that arrived meanwhile go straight
 * to Image Arrange, since the user has just taken them; an older draft is offered.
 */
export function useDraftRecovery(): void {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const dialogs = useDialogs();
  const runTask = useTask();
  const arrangeImages = useArrangeImages();

  async function offerDraft(): Promise<void> {
    const imageCount = countDraftImages(library);
    if (imageCount === 0) return discardImageDraft(library);
    const shouldContinue = await dialogs.confirmAction({
      title: 'Finish your PDF?',
      message: `Paperdesk kept ${formatCount(imageCount, 'photo')} from last time. Continue now, or later from Create.`,
      confirmLabel: 'Continue',
      cancelLabel: 'Later',
    });
    if (shouldContinue) navigation.navigate('ImageArrange');
  }

  const recoverDraft = useEffectEvent(() =>
    runTask(async (task) => {
      const photos = await platform.imagePicker.getPendingPhotos();
      if (photos.length === 0) return offerDraft();
      await withStagedFiles(library, photos, (files) => arrangeImages(files, task));
    }),
  );
  useEffect(() => recoverDraft(), []);
}
