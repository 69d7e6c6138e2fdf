import type { AnnotationContent } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { getDocument, insertDocuments, type DocumentInsertion } from './documents';
import { withNewFiles } from './files';
import type { Library } from './library';
import { parseName } from './names';
import { prepareFile } from './prepareFile';
import type { RowChange } from './rowChanges';
import type { DocumentRow } from './schema';

export interface NewDocument {
  /** The name rules are applied to it. */
  name: string;
  source: DocumentRow['source'];
  /** Copied under new ids. Each `pageIndex` refers to the new file. */
  annotations?: readonly AnnotationContent[];
  /** Opens the written file, if it is encrypted. The new document is locked. */
  password?: string;
  /** Returns other changes for the transaction that adds the document. */
  getChanges?: (documentId: string) => readonly RowChange[];
}

/**
 * Adds all of `newDocuments` or none. `writeFiles` receives them with the `outputPath` at which it
 * must write each PDF.
 */
export async function createDocuments<Item extends NewDocument>(
  library: Library,
  newDocuments: readonly Item[],
  writeFiles: (outputs: (Item & { outputPath: string })[]) => Promise<unknown>,
  { signal, onProgress }: CallOptions = {},
): Promise<DocumentRow[]> {
  const documentIds = await withNewFiles(library, async (allocatePath) => {
    const outputs = newDocuments.map((newDocument) => ({
      ...newDocument,
      id: library.platform.generateUuid(),
      name: parseName(newDocument.name),
      outputPath: allocatePath('documents', 'pdf'),
    }));
    await writeFiles(outputs);

    const insertions: DocumentInsertion[] = [];
    for (const { id, name, source, annotations = [], password, outputPath } of outputs) {
      const file = { inputFile: { path: outputPath, password }, annotations };
      const fileFields = await prepareFile(library, file, allocatePath, signal);
      insertions.push({ id, name, source, annotations, ...fileFields });
      onProgress?.({ completedCount: insertions.length, totalCount: outputs.length });
    }
    await insertDocuments(library, insertions, () =>
      outputs.flatMap(({ id, getChanges }) => getChanges?.(id) ?? []),
    );
    return outputs.map(({ id }) => id);
  });
  return documentIds.map((documentId) => getDocument(library, documentId));
}

/** Adds the PDF that `writeFile` writes at `outputPath`. A failure leaves nothing behind. */
export async function createDocument(
  library: Library,
  newDocument: NewDocument,
  writeFile: (outputPath: string) => Promise<unknown>,
  { signal }: CallOptions = {},
): Promise<DocumentRow> {
  const [document] = await createDocuments(
    library,
    [newDocument],
    (outputs) => Promise.all(outputs.map(({ outputPath }) => writeFile(outputPath))),
    { signal },
  );
  if (document === undefined) throw new Error('createDocuments returned no row for one document');
  return document;
}
