import { withStagedFiles } from '../../library/images/stagedFiles';
import { useServices } from '../../services/services';
import type { Task } from '../../ui/overlays/useTask';
import { IMPORTABLE_MIME_TYPES } from './importableTypes';
import { useImportDocuments } from './useImportDocuments';
import { useImportPhotos } from './useImportPhotos';

type PickDocuments = (
  task: Task,
  options: { allowMultiple: boolean; staysUnlocked: boolean },
) => Promise<string[]>;

/**
 * Returns a function that picks files, adds them to the library without leaving the screen, and
 * resolves with the document ids. The images become one document, which is last.
 */
export function usePickDocuments(): PickDocuments {
  const { library, platform } = useServices();
  const importDocuments = useImportDocuments();
  const importPhotos = useImportPhotos();
  return async (task, { allowMultiple, staysUnlocked }) => {
    const mimeTypes = IMPORTABLE_MIME_TYPES;
    const pickedFiles = await platform.filePicker.pickFiles({ mimeTypes, allowMultiple });
    task.showProgress('Importing…', { isCancellable: true });
    return withStagedFiles(library, pickedFiles, async (files) => {
      const documentFiles = files.filter(({ imageFormat }) => imageFormat === null);
      const imageFiles = files.filter(({ imageFormat }) => imageFormat !== null);
      const documentIds = await importDocuments(documentFiles, task, { staysUnlocked });
      if (imageFiles.length === 0 || task.signal.aborted) return documentIds;
      return [...documentIds, ...(await importPhotos(imageFiles, task))];
    });
  };
}
