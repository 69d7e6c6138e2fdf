import { getErrorCode } from '@paperdesk/contracts';

import { throwIfAborted } from '../../library/cancellation';
import type { RejectedFile } from '../../library/images/prepareImages';
import { withStagedFiles, type DetectedFile } from '../../library/images/stagedFiles';
import { useStackNavigation } from '../../navigation/routes';
import type { PickedFile } from '../../platform/pickers';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { useImportPdf } from '../documents/useImportPdf';
import { getRejectionMessage } from './importMessages';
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
  const dialogs = useDialogs();
  const { showToast, reportError } = useOverlays();
  const importPdf = useImportPdf();
  const arrangeImages = useArrangeImages();

  /** Returns the new document ids. A failure or a dismissed password prompt skips only its file. */
  async function importPdfs(
    files: readonly DetectedFile[],
    task: Task,
    options: { staysUnlocked: boolean },
  ): Promise<string[]> {
    const documentIds: string[] = [];
    const rejectedFiles: RejectedFile[] = [];
    for (const [index, file] of files.entries()) {
      if (task.signal.aborted) break;
      task.onProgress({ completedCount: index, totalCount: files.length });
      try {
        documentIds.push((await importPdf(file, task, options)).id);
      } catch (error) {
        if (getErrorCode(error) === 'cancelled') continue;
        reportError(error);
        rejectedFiles.push({ name: file.name, error });
      }
    }
    if (rejectedFiles.length > 0) void dialogs.showMessage(getRejectionMessage(rejectedFiles));
    return documentIds;
  }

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
    task.showProgress('Importing', { isCancellable: true });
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
