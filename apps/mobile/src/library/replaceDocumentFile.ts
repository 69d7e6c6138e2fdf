import type { InputFile } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { commitChanges } from './commitChanges';
import { getContentDeletions, getDocument, getInputFile } from './documents';
import { closePdf, discardShareCopies, withNewFiles } from './files';
import type { Library } from './library';
import { prepareFile } from './prepareFile';
import { deleteRetainedDatabases } from './recovery/retainedDatabases';
import { deleteRow, putRow, type RowChange } from './rowChanges';
import type { AnnotationRow, DocumentRow, VersionRow } from './schema';
import { createVersionRow, getVersionChanges, moveVersionFile } from './versions';

export interface DocumentEdit {
  operation: VersionRow['operation'];
  /** Writes the edited PDF at `outputPath`. `annotations` are the document's current rows. */
  writeFile: (context: {
    inputFile: InputFile;
    outputPath: string;
    annotations: AnnotationRow[];
  }) => Promise<unknown>;
  /** Returns the annotation rows of the edited file. By default they are unchanged. */
  mapAnnotations?: (annotations: AnnotationRow[]) => AnnotationRow[];
  /** True if page 1 looks the same after the edit, so that an unprotected file keeps its thumbnail. */
  keepsFirstPage?: boolean;
  /** Returns other changes for the same transaction. */
  getChanges?: () => readonly RowChange[];
  /** Opens the edited file, if the edit sets a password; null if it removes the password. */
  newPassword?: string | null;
}

async function applyEdit(
  library: Library,
  documentId: string,
  edit: DocumentEdit,
  signal?: AbortSignal,
): Promise<void> {
  const original = getDocument(library, documentId);
  const inputFile = getInputFile(library, documentId);
  const annotations = [...library.store.getDocumentRows('annotations', documentId)];
  const { newPassword = inputFile.password } = edit;
  // After a change of password, the old one must open nothing.
  const fallbackFile = original.isProtected && !edit.newPassword ? original : undefined;

  await withNewFiles(library, async (allocatePath) => {
    const outputPath = allocatePath('documents', 'pdf');
    await edit.writeFile({ inputFile, outputPath, annotations });
    const editedFile = {
      inputFile: { path: outputPath, password: newPassword ?? undefined },
      annotations: edit.mapAnnotations?.(annotations) ?? annotations,
      thumbnailPath: edit.keepsFirstPage && !newPassword ? original.thumbnailPath : null,
    };
    const fileFields = await prepareFile(library, editedFile, allocatePath, signal);
    const keepsVersion = !original.isProtected && !fileFields.isProtected;
    const version = keepsVersion ? createVersionRow(library, original, edit.operation) : null;

    await commitChanges(library, () => [
      putRow('documents', {
        ...getDocument(library, documentId),
        ...fileFields,
        fallbackFile,
        updatedAt: new Date().toISOString(),
      }),
      // The last change of a row applies, so this deletes only the rows that are not put again.
      ...annotations.map(({ id }) => deleteRow('annotations', id)),
      ...editedFile.annotations.map((annotation) => putRow('annotations', annotation)),
      ...(version ? getVersionChanges(library, version) : []),
      ...(fileFields.isProtected ? getContentDeletions(library, documentId) : []),
      ...(edit.getChanges?.() ?? []),
    ]);
    if (version) await moveVersionFile(library, version);
    if (fallbackFile) closePdf(library, fallbackFile.filePath);
  });
}

/**
 * Replaces the document's file with the one that `edit` writes, and keeps the old file as an
 * earlier version unless either is protected. A failure leaves the document unchanged. A document
 * that gets a new password is locked.
 */
export function replaceDocumentFile(
  library: Library,
  documentId: string,
  edit: DocumentEdit,
  { signal }: CallOptions = {},
): Promise<DocumentRow> {
  return library.queue.runExclusive([documentId], async () => {
    await applyEdit(library, documentId, edit, signal);
    if (edit.newPassword !== undefined) {
      library.passwords.deletePassword(documentId);
      await discardShareCopies(library);
    }
    if (edit.newPassword) {
      // They may hold the document's annotations. After a failure, Settings offers the deletion.
      await deleteRetainedDatabases(library.platform.fileSystem).catch(() => undefined);
    }
    return getDocument(library, documentId);
  });
}
