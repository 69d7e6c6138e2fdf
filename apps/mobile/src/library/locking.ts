import { commitChanges } from './commitChanges';
import { getDocument } from './documents';
import { closePdf } from './files';
import type { Library } from './library';
import { putRow } from './rowChanges';
import type { DocumentRow } from './schema';

export function isDocumentLocked({ passwords }: Library, document: DocumentRow): boolean {
  return document.isProtected && passwords.getPassword(document.id) === undefined;
}

/** Never rejects, so that a full disk does not prevent reading. The next unlock repeats it. */
async function savePageCount(
  library: Library,
  documentId: string,
  pageCount: number,
): Promise<void> {
  const fields = { pageCount, isPageCountUnknown: undefined };
  await commitChanges(library, () => [
    putRow('documents', { ...getDocument(library, documentId), ...fields }),
  ]).catch(() => undefined);
}

/** Keeps `password` in memory if it opens the document. Throws `incorrect_password` otherwise. */
export function unlockDocument(
  library: Library,
  documentId: string,
  password: string,
): Promise<void> {
  return library.queue.runExclusive([documentId], async () => {
    const { filePath, isPageCountUnknown } = getDocument(library, documentId);
    const inputFile = { path: filePath, password };
    const info = await library.engine.call('inspectDocument', { inputFile }, { priority: 'high' });
    if (isPageCountUnknown) await savePageCount(library, documentId, info.pageCount);
    library.passwords.setPassword(documentId, password);
  });
}

/**
 * Discards the password and the engine's decrypted copy, after the document's pending operations.
 * Does nothing if the document is not unlocked. Never rejects.
 */
export function lockDocument(library: Library, documentId: string): Promise<void> {
  return library.queue.runExclusive([documentId], async () => {
    if (library.passwords.getPassword(documentId) === undefined) return;
    library.passwords.deletePassword(documentId);
    closePdf(library, getDocument(library, documentId).filePath);
  });
}

export function lockAllDocuments(library: Library): void {
  for (const id of library.passwords.listDocumentIds()) void lockDocument(library, id);
}
