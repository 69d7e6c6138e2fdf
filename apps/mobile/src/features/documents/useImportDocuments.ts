import { getErrorCode, type OfficeKind } from '@paperdesk/contracts';

import { runConversionJob } from '../../library/conversion/conversionJobs';
import type { RejectedFile } from '../../library/images/prepareImages';
import type { StagedFile } from '../../library/importPdf';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import type { Task } from '../../ui/overlays/useTask';
import { getOfficeKind, type FileDescription } from '../convert/getOfficeKind';
import { useConfirmUpload } from '../convert/useConfirmUpload';
import { useReportRejections } from '../create/useReportRejections';
import { useImportPdf } from './useImportPdf';

type ImportedFile = StagedFile & FileDescription;

type ImportDocuments = (
  files: readonly ImportedFile[],
  task: Task,
  options: { staysUnlocked: boolean },
) => Promise<string[]>;

/**
 * Returns a function that imports PDFs, converts Word and Excel files, and resolves with the ids of
 * the new documents. A failure, or a declined upload or password prompt, skips only its files.
 */
export function useImportDocuments(): ImportDocuments {
  const { library, serverUrl } = useServices();
  const confirmUpload = useConfirmUpload();
  const importPdf = useImportPdf();
  const reportRejections = useReportRejections();

  async function convertFile(
    file: StagedFile,
    kind: OfficeKind,
    { signal }: Task,
  ): Promise<DocumentRow> {
    if (file.stagingError !== undefined) throw file.stagingError;
    const input = { kind, inputPath: file.path, inputName: file.name, serverUrl };
    return runConversionJob(library, input, { signal, onProgress: () => undefined });
  }

  async function omitDeclinedUploads(
    files: readonly ImportedFile[],
  ): Promise<readonly ImportedFile[]> {
    const officeFiles = files.filter((file) => getOfficeKind(file) !== null);
    if (officeFiles.length === 0 || (await confirmUpload(officeFiles))) return files;
    return files.filter((file) => !officeFiles.includes(file));
  }

  return async (allFiles, task, options) => {
    const files = await omitDeclinedUploads(allFiles);
    const documentIds: string[] = [];
    const rejectedFiles: RejectedFile[] = [];
    for (const [index, file] of files.entries()) {
      if (task.signal.aborted) break;
      const kind = getOfficeKind(file);
      task.showProgress(kind ? 'Converting…' : 'Importing…', { isCancellable: true });
      task.onProgress({ completedCount: index, totalCount: files.length });
      try {
        const { id } = await (kind
          ? convertFile(file, kind, task)
          : importPdf(file, task, options));
        documentIds.push(id);
      } catch (error) {
        if (getErrorCode(error) !== 'cancelled') rejectedFiles.push({ name: file.name, error });
      }
    }
    reportRejections(rejectedFiles);
    return documentIds;
  };
}
