import { throwIfAborted } from '../../library/cancellation';
import { withStagedFiles, type DetectedFile } from '../../library/images/stagedFiles';
import { useStackNavigation } from '../../navigation/routes';
import type { PickedFile } from '../../platform/pickers';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { IMPORTABLE_MIME_TYPES } from '../documents/importableTypes';
import { useImportDocuments } from '../documents/useImportDocuments';
import { useArrangeImages } from './useArrangeImages';

/**
 * Returns a function that sorts files by content. Images go to Image Arrange, and the other files
 * become documents. A single one opens in the Viewer.
 */
export function useImportPickedFiles(): (
  files: readonly PickedFile[],
  task: Task,
) => Promise<void> {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const importDocuments = useImportDocuments();
  const arrangeImages = useArrangeImages();

  function openViewer(documentId: string): void {
    // `navigate` would reuse an open Viewer, and so skip its question about unsaved text.
    const isViewerOpen = navigation.getState().routes.at(-1)?.name === 'Viewer';
    if (isViewerOpen) navigation.replace('Viewer', { documentId });
    else navigation.navigate('Viewer', { documentId });
  }

  async function importFiles(files: readonly DetectedFile[], task: Task): Promise<void> {
    const documentFiles = files.filter(({ imageFormat }) => imageFormat === null);
    const imageFiles = files.filter(({ imageFormat }) => imageFormat !== null);
    const opensViewer = files.length === 1;
    const documentIds = await importDocuments(documentFiles, task, { staysUnlocked: opensViewer });
    const [documentId] = documentIds;
    if (documentId !== undefined && opensViewer) {
      openViewer(documentId);
    } else if (documentId !== undefined) {
      navigation.navigate('Tabs', { screen: 'Files' }, { pop: true });
      showToast(`${formatCount(documentIds.length, 'PDF')} imported`);
    }
    throwIfAborted(task.signal);
    if (imageFiles.length > 0) await arrangeImages(imageFiles, task);
  }

  return (pickedFiles, task) => {
    task.showProgress('Importing…', { isCancellable: true });
    return withStagedFiles(library, pickedFiles, (stagedFiles) => {
      // An incoming file keeps its declared type.
      const files = stagedFiles.map((file, index) => ({ ...pickedFiles[index], ...file }));
      return importFiles(files, task);
    });
  };
}

/** Returns the action that picks files and imports them. */
export function useImportFiles(): () => void {
  const { filePicker } = useServices().platform;
  const runTask = useTask();
  const importPickedFiles = useImportPickedFiles();
  return () =>
    runTask(async (task) => {
      const pickedFiles = await filePicker.pickFiles({
        mimeTypes: IMPORTABLE_MIME_TYPES,
        allowMultiple: true,
      });
      await importPickedFiles(pickedFiles, task);
    });
}
