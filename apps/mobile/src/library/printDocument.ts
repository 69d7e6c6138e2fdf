import { throwIfAborted } from './cancellation';
import { getDocument } from './documents';
import { withNewFiles } from './files';
import { withFlattenedCopy } from './flattenedCopy';
import type { Library } from './library';
import { getExportFileName } from './names';

interface PrintOptions {
  signal?: AbortSignal;
  /** Called when the file is ready, before the print dialog opens. */
  onPrepared?: () => void;
}

/**
 * Opens the print dialog with the document's annotations flattened. Neither platform prints an
 * encrypted file, so a decrypted copy exists until the dialog is done with it.
 */
export async function printDocument(
  library: Library,
  documentId: string,
  { signal, onPrepared }: PrintOptions = {},
): Promise<void> {
  const { engine, platform } = library;
  const fileName = getExportFileName(getDocument(library, documentId).name, '.pdf');
  return withFlattenedCopy(
    library,
    documentId,
    (inputFile) =>
      withNewFiles(library, async (allocatePath) => {
        const { isEncrypted } = await engine.call('inspectDocument', { inputFile }, { signal });
        const path = isEncrypted ? allocatePath('temporary', 'pdf') : inputFile.path;
        if (isEncrypted) {
          await engine.call('decryptDocument', { inputFile, outputPath: path }, { signal });
        }
        throwIfAborted(signal);
        onPrepared?.();
        await platform.fileExporter.printFile({ path, fileName, mimeType: 'application/pdf' });
      }),
    { signal },
  );
}
