import { getDocument } from './documents';
import { closePdf } from './files';
import type { Library } from './library';

/** Keeps `password` in memory if it opens the document. Throws `incorrect_password` otherwise. */
export function unlockDocument(
  library: Library,
  documentId: string,
  password: string,
): Promise<void> {
  return library.queue.runExclusive([documentId], async () => {
    const inputFile = { path: getDocument(library, documentId).filePath, password };
    await library.engine.call('inspectDocument', { inputFile }, { priority: 'high' });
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
