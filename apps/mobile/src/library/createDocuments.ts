import type { AnnotationContent } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { throwIfAborted } from './cancellation';
import { getDocument, insertDocuments, type DocumentInsertion } from './documents';
import { withNewFiles } from './files';
import { getElement } from './getElement';
import type { Library } from './library';
import { parseName } from './names';
import { getFileFields } from './prepareFile';
import type { RowChange } from './rowChanges';
import type { DocumentRow } from './schema';
import { writeThumbnail } from './thumbnails';
import { groupIntoBatches, verifyBatch } from './verifyFiles';

/** About one screen of rows. The other documents get their thumbnails when they are displayed. */
const MAX_INITIAL_THUMBNAIL_COUNT = 10;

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

    const files = outputs.map(({ outputPath, password, annotations = [], ...output }) => ({
      ...output,
      inputFile: { path: outputPath, password },
      annotations,
    }));
    const insertions: DocumentInsertion[] = [];
    for (const batch of await groupIntoBatches(library, files)) {
      // The thumbnails precede the next batch, which evicts these files from the engine's cache.
      for (const file of await verifyBatch(library, batch, { signal })) {
        const thumbnailPath =
          insertions.length < MAX_INITIAL_THUMBNAIL_COUNT
            ? await writeThumbnail(library, file, allocatePath, { signal })
            : null;
        const { id, name, source, annotations } = file;
        insertions.push({ id, name, source, annotations, ...getFileFields(file, thumbnailPath) });
      }
      onProgress?.({ completedCount: insertions.length, totalCount: files.length });
    }
    throwIfAborted(signal);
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
  const documents = await createDocuments(
    library,
    [newDocument],
    (outputs) => Promise.all(outputs.map(({ outputPath }) => writeFile(outputPath))),
    { signal },
  );
  return getElement(documents, 0);
}
