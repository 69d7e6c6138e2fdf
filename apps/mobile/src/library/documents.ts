import { AppError, type AnnotationContent, type InputFile } from '@paperdesk/contracts';

import { commitChanges } from './commitChanges';
import type { Library } from './library';
import { createNameAllocator } from './names';
import { deleteRow, putRow, type RowChange } from './rowChanges';
import { CONTENT_TABLE_NAMES, type AnnotationRow, type DocumentRow } from './schema';

/** Throws `file_not_found` if the document does not exist. */
export function getDocument(library: Library, documentId: string): DocumentRow {
  const document = library.store.getRow('documents', documentId);
  if (document === undefined) {
    throw new AppError('file_not_found', `documentId ${documentId} does not exist`);
  }
  return document;
}

/** Returns the document's current file for the engine. Throws `password_required` if locked. */
export function getInputFile(library: Library, documentId: string): InputFile {
  const { filePath, isProtected } = getDocument(library, documentId);
  if (!isProtected) return { path: filePath };
  const password = library.passwords.getPassword(documentId);
  if (password === undefined) {
    throw new AppError('password_required', `documentId ${documentId} is locked`);
  }
  return { path: filePath, password };
}

/** Returns the changes that delete the document's annotations, earlier versions and drafts. */
export function getContentDeletions({ store }: Library, documentId: string): RowChange[] {
  return CONTENT_TABLE_NAMES.flatMap((tableName) =>
    store.getDocumentRows(tableName, documentId).map(({ id }) => deleteRow(tableName, id)),
  );
}

export function createAnnotationRow(
  { platform }: Library,
  documentId: string,
  content: AnnotationContent,
): AnnotationRow {
  return {
    ...content,
    id: platform.generateUuid(),
    documentId,
    createdAt: new Date().toISOString(),
  };
}

/** Returns the changes that add `annotations` to the document under new ids. */
export function getAnnotationInsertions(
  library: Library,
  documentId: string,
  annotations: readonly AnnotationContent[],
): RowChange[] {
  return annotations.map((annotation) =>
    putRow('annotations', createAnnotationRow(library, documentId, annotation)),
  );
}

export interface DocumentInsertion extends Omit<DocumentRow, 'createdAt' | 'updatedAt'> {
  annotations: readonly AnnotationContent[];
}

/** Commits documents whose files are written, each under a unique name, in one transaction. */
export async function insertDocuments(
  library: Library,
  insertions: readonly DocumentInsertion[],
  getOtherChanges?: () => readonly RowChange[],
): Promise<void> {
  const { store } = library;
  await commitChanges(library, () => {
    const createdAt = new Date().toISOString();
    const allocateName = createNameAllocator(store.getRows('documents').map(({ name }) => name));
    const changes = insertions.flatMap(({ annotations, ...document }) => [
      putRow('documents', {
        ...document,
        name: allocateName(document.name),
        createdAt,
        updatedAt: createdAt,
      }),
      ...getAnnotationInsertions(library, document.id, annotations),
    ]);
    return [...changes, ...(getOtherChanges?.() ?? [])];
  });
}
