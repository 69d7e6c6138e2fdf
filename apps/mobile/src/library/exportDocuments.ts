import type { CallOptions } from '../engine/engineClient';
import type { ExportedFile } from '../platform/fileExporter';
import { throwIfAborted } from './cancellation';
import { getDocument } from './documents';
import { requireFileSize, withNewFiles, type AllocatePath } from './files';
import { getFlattenedFile } from './flattenedFile';
import { runWithSavedValues } from './forms/saveForm';
import type { Library } from './library';
import { createPdfNameAllocator } from './names';

export interface ShareOptions extends CallOptions {
  /** Called when the files are ready, before the share sheet opens. */
  onPrepared?: () => void;
}

/** Returns a function that prepares a document for another app, under a distinct file name. */
function createExportPreparer(
  library: Library,
  allocatePath: AllocatePath,
  signal?: AbortSignal,
): (documentId: string) => Promise<ExportedFile> {
  const allocateFileName = createPdfNameAllocator();
  return async (documentId) => {
    const { name, filePath } = getDocument(library, documentId);
    await requireFileSize(library, filePath);
    // A protected document has no annotation rows, so it is exported as it is, without a password.
    const annotations = library.store.getDocumentRows('annotations', documentId);
    const file = { inputFile: { path: filePath }, annotations };
    const { path } = await getFlattenedFile(library, file, allocatePath, { signal });
    return { path, fileName: allocateFileName(name), mimeType: 'application/pdf' };
  };
}

/** Opens one share sheet with the documents under their names, annotations flattened. */
export function shareDocuments(
  library: Library,
  documentIds: readonly string[],
  { signal, onProgress, onPrepared }: ShareOptions = {},
): Promise<void> {
  return runWithSavedValues(library, documentIds, () =>
    withNewFiles(library, async (allocatePath) => {
      const prepareExport = createExportPreparer(library, allocatePath, signal);
      const files: ExportedFile[] = [];
      for (const documentId of documentIds) {
        files.push(await prepareExport(documentId));
        throwIfAborted(signal);
        onProgress?.({ completedCount: files.length, totalCount: documentIds.length });
      }
      onPrepared?.();
      await library.platform.fileExporter.shareFiles(files);
    }),
  );
}

/** Saves the document, annotations flattened, at a location that the user picks. */
export function saveDocumentToDevice(
  library: Library,
  documentId: string,
): Promise<'saved' | 'cancelled'> {
  return runWithSavedValues(library, [documentId], () =>
    withNewFiles(library, async (allocatePath) => {
      const file = await createExportPreparer(library, allocatePath)(documentId);
      return library.platform.fileExporter.saveToDevice(file);
    }),
  );
}
