import { getRemainingImageCount } from '../../library/images/addDraftImages';
import { storeCameraShot, withCameraShots } from '../../library/images/cameraShots';
import { withStagedFiles } from '../../library/images/stagedFiles';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { FULL_DRAFT_MESSAGE } from './importMessages';
import { useArrangeImages } from './useArrangeImages';
import { usePickPhotos, type PhotoSource } from './usePickPhotos';

/** Returns the action that picks or takes photos and shows them in Image Arrange. */
export function usePhotoToPdf(): (source: PhotoSource) => void {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const dialogs = useDialogs();
  const runTask = useTask();
  const pickPhotos = usePickPhotos();
  const arrangeImages = useArrangeImages();
  return (source) =>
    runTask(async (task) => {
      const remainingCount = getRemainingImageCount(library);
      if (remainingCount === 0) {
        navigation.navigate('ImageArrange');
        return dialogs.showMessage(FULL_DRAFT_MESSAGE);
      }
      const photos = await pickPhotos(source, remainingCount);
      if (photos.length === 0) return;
      task.showProgress('Adding photos…');
      if (source === 'photos') {
        return withStagedFiles(library, photos, (files) => arrangeImages(files, task));
      }
      const shots = await Promise.all(photos.map((photo) => storeCameraShot(library, photo)));
      await withCameraShots(library, shots, (files) => arrangeImages(files, task));
    });
}
