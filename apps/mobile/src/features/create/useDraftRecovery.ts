import { useEffect, useEffectEvent } from 'react';

import {
  recoverCameraShots,
  storeCameraShot,
  withCameraShots,
} from '../../library/images/cameraShots';
import {
  countDraftImages,
  discardImageDraft,
  readImageDraft,
} from '../../library/images/imageDraft';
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
    if (!shouldContinue) return;
    navigation.navigate('ImageArrange');
    const draft = readImageDraft(library);
    const image = draft?.images.find(({ path }) => path === draft.unfinishedScan?.imagePath);
    if (image) navigation.navigate('Scan', { imageId: image.path });
  }

  const recoverDraft = useEffectEvent(() =>
    runTask(async (task) => {
      const photos = await platform.imagePicker.getPendingPhotos();
      const shots = await recoverCameraShots(library);
      if (photos.length + shots.length === 0) return offerDraft();
      // Android does not say which picker a pending result is from. Only a single photo can be a shot.
      const [photo, ...otherPhotos] = photos;
      if (otherPhotos.length > 0) {
        await withStagedFiles(library, photos, (files) => arrangeImages(files, task));
      } else if (photo) {
        shots.push(await storeCameraShot(library, photo));
      }
      if (shots.length > 0)
        await withCameraShots(library, shots, (files) => arrangeImages(files, task));
    }),
  );
  useEffect(() => recoverDraft(), []);
}
