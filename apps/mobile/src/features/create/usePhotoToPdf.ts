import { getRemainingImageCount } from '../../library/images/addDraftImages';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { FULL_DRAFT_MESSAGE } from './importMessages';
import { useArrangeImages } from './useArrangeImages';
import { usePickPhotos, type PhotoSource } from './usePickPhotos';
import { withPhotoFiles } from './withPhotoFiles';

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
      await withPhotoFiles(library, source, photos, (files) => arrangeImages(files, task));
    });
}
