import type { CallOptions } from '../../engine/engineClient';
import { throwIfAborted } from '../cancellation';
import { getDocument } from '../documents';
import type { ShareOptions } from '../exportDocuments';
import { withNewFiles } from '../files';
import { withFlattenedCopy } from '../flattenedCopy';
import { getFlattenedFile } from '../flattenedFile';
import type { Library } from '../library';
import { getExportFileName } from '../names';
import { replaceDocumentFile, type DocumentEdit } from '../replaceDocumentFile';
import type { DocumentRow } from '../schema';

/**
 * Replaces the document with a locked one that has its annotations flattened and opens only with
 * `newPassword`. Its thumbnail, drafts, earlier versions and share copies are deleted.
 */
export function protectDocument(
  library: Library,
  documentId: string,
  newPassword: string,
  options?: CallOptions,
): Promise<DocumentRow> {
  const edit: DocumentEdit = {
    operation: 'protect',
    newPassword,
    mapAnnotations: () => [],
    writeFile: ({ outputPath, ...annotatedFile }) =>
      withNewFiles(library, async (allocatePath) => {
        const inputFile = await getFlattenedFile(library, annotatedFile, allocatePath, options);
        const params = { inputFile, newPassword, outputPath };
        await library.engine.call('encryptDocument', params, options);
      }),
  };
  return replaceDocumentFile(library, documentId, edit, options);
}

/** Replaces the document, which must be unlocked, with one that opens without a password. */
export function removePassword(
  library: Library,
  documentId: string,
  options?: CallOptions,
): Promise<DocumentRow> {
  const edit: DocumentEdit = {
    operation: 'unprotect',
    newPassword: null,
    writeFile: ({ inputFile, outputPath }) =>
      library.engine.call('decryptDocument', { inputFile, outputPath }, options),
  };
  return replaceDocumentFile(library, documentId, edit, options);
}

/** Shares a copy that opens only with `newPassword`. The document itself does not change. */
export function shareProtectedCopy(
  library: Library,
  documentId: string,
  newPassword: string,
  options: ShareOptions = {},
): Promise<void> {
  const { engine, platform } = library;
  return withNewFiles(library, async (allocatePath) => {
    const fileName = getExportFileName(getDocument(library, documentId).name, '.pdf');
    const outputPath = allocatePath('temporary', 'pdf');
    await withFlattenedCopy(
      library,
      documentId,
      (inputFile) =>
        engine.call('encryptDocument', { inputFile, newPassword, outputPath }, options),
      options,
    );
    throwIfAborted(options.signal);
    options.onPrepared?.();
    await platform.fileExporter.shareFiles([
      { path: outputPath, fileName, mimeType: 'application/pdf' },
    ]);
  });
}
