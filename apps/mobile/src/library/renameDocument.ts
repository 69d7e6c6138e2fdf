import { commitChanges } from './commitChanges';
import { getDocument } from './documents';
import type { Library } from './library';
import { createNameAllocator, parseName } from './names';
import { putRow } from './rowChanges';
import type { DocumentRow } from './schema';

/** Applies the name rules to `typedName`. Throws `invalid_name` if nothing remains of it. */
export function renameDocument(
  library: Library,
  documentId: string,
  typedName: string,
): Promise<DocumentRow> {
  return library.queue.runExclusive([documentId], async () => {
    await commitChanges(library, () => {
      const document = getDocument(library, documentId);
      const otherNames = library.store
        .getRows('documents')
        .filter(({ id }) => id !== documentId)
        .map(({ name }) => name);
      const name = createNameAllocator(otherNames)(parseName(typedName));
      if (name === document.name) return [];
      return [putRow('documents', { ...document, name, updatedAt: new Date().toISOString() })];
    });
    return getDocument(library, documentId);
  });
}
