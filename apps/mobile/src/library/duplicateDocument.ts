import { getDocument, insertDocuments } from './documents';
import { awaitWrite, requireFileSize, withNewFiles, type AllocatePath } from './files';
import { runWithSavedValues } from './forms/saveForm';
import type { Library } from './library';
import type { DocumentRow } from './schema';

async function copyThumbnail(
  { platform: { fileSystem } }: Library,
  sourcePath: string | null,
  allocatePath: AllocatePath,
): Promise<string | null> {
  if (sourcePath === null || (await fileSystem.getFileSize(sourcePath)) === null) return null;
  const thumbnailPath = allocatePath('thumbnails', 'jpg');
  await awaitWrite(fileSystem.copyFile(sourcePath, thumbnailPath));
  return thumbnailPath;
}

/** Copies the file and its annotations. It does not open the PDF, so it needs no password. */
export function duplicateDocument(library: Library, documentId: string): Promise<DocumentRow> {
  return runWithSavedValues(library, [documentId], async () => {
    const original = getDocument(library, documentId);
    const annotations = library.store.getDocumentRows('annotations', documentId);
    const id = library.platform.generateUuid();
    await requireFileSize(library, original.filePath);
    await withNewFiles(library, async (allocatePath) => {
      const filePath = allocatePath('documents', 'pdf');
      await awaitWrite(library.platform.fileSystem.copyFile(original.filePath, filePath));
      const thumbnailPath = await copyThumbnail(library, original.thumbnailPath, allocatePath);
      const fileFields = { filePath, thumbnailPath, fallbackFile: undefined };
      await insertDocuments(library, [{ ...original, ...fileFields, id, annotations }]);
    });
    return getDocument(library, id);
  });
}
