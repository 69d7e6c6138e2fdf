import { throwIfAborted } from '../../library/cancellation';
import { withStagedFiles, type DetectedFile } from '../../library/images/stagedFiles';
import { useStackNavigation } from '../../navigation/routes';
import type { PickedFile } from '../../platform/pickers';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { useImportPdfs } from '../documents/useImportPdfs';
import { useArrangeImages } from './useArrangeImages';

const MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
];

/**
 * Returns a function that sorts files by content. Images go to Image Arrange, and the other files
 * are imported as PDFs. A single PDF opens in the Viewer.
 */
export function useImportPickedFiles(): (
  files: readonly PickedFile[],
  task: Task,
) => Promise<void> {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const importPdfs = useImportPdfs();
  const arrangeImages = useArrangeImages();

  async function importFiles(files: readonly DetectedFile[], task: Task): Promise<void> {
    const pdfFiles = files.filter(({ imageFormat }) => imageFormat === null);
    const imageFiles = files.filter(({ imageFormat }) => imageFormat !== null);
    const opensViewer = files.length === 1;
    const documentIds = await importPdfs(pdfFiles, task, { staysUnlocked: opensViewer });
    const [documentId] = documentIds;
    if (documentId !== undefined && opensViewer) {
      navigation.navigate('Viewer', { documentId });
    } else if (documentId !== undefined) {
      navigation.navigate('Tabs', { screen: 'Files' }, { pop: true });
      showToast(`${formatCount(documentIds.length, 'PDF')} imported`);
    }
    throwIfAborted(task.signal);
    if (imageFiles.length > 0) await arrangeImages(imageFiles, task);
  }

  return (pickedFiles, task) => {
    task.showProgress('Importing…', { isCancellable: true });
    return withStagedFiles(library, pickedFiles, (files) => importFiles(files, task));
  };
}

/** Returns the action that picks PDFs and images and imports them. */
export function useImportFiles(): () => void {
  const { filePicker } = useServices().platform;
  const runTask = useTask();
  const importPickedFiles = useImportPickedFiles();
  return () =>
    runTask(async (task) => {
      const pickedFiles = await filePicker.pickFiles({
        mimeTypes: MIME_TYPES,
        allowMultiple: true,
      });
      await importPickedFiles(pickedFiles, task);
    });
}
