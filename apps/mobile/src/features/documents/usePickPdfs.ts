import { withStagedFiles } from '../../library/images/stagedFiles';
import { useServices } from '../../services/services';
import type { Task } from '../../ui/overlays/useTask';
import { useImportPdfs } from './useImportPdfs';

type PickPdfs = (
  task: Task,
  options: { allowMultiple: boolean; staysUnlocked: boolean },
) => Promise<string[]>;

/** Returns a function that picks PDFs, imports them and resolves with their document ids. */
export function usePickPdfs(): PickPdfs {
  const { library, platform } = useServices();
  const importPdfs = useImportPdfs();
  return async (task, { allowMultiple, staysUnlocked }) => {
    const mimeTypes = ['application/pdf'];
    const pickedFiles = await platform.filePicker.pickFiles({ mimeTypes, allowMultiple });
    task.showProgress('Importing…', { isCancellable: true });
    return withStagedFiles(library, pickedFiles, (files) =>
      importPdfs(files, task, { staysUnlocked }),
    );
  };
}
