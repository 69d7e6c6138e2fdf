import { withStagedFiles } from '../../library/images/stagedFiles';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import type { Task } from '../../ui/overlays/useTask';
import { useImportPdf } from './useImportPdf';

type PickPdf = (task: Task, options?: { staysUnlocked: boolean }) => Promise<DocumentRow | null>;

/** Returns a function that picks one PDF and imports it. It resolves with null if none is picked. */
export function usePickPdf(): PickPdf {
  const { library, platform } = useServices();
  const importPdf = useImportPdf();
  return async (task, options) => {
    const pickedFiles = await platform.filePicker.pickFiles({
      mimeTypes: ['application/pdf'],
      allowMultiple: false,
    });
    task.showProgress('Importing…', { isCancellable: true });
    return withStagedFiles(library, pickedFiles, async ([file]) =>
      file ? importPdf(file, task, options) : null,
    );
  };
}
