import type { InputFile } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { getInputFile } from './documents';
import { withNewFiles } from './files';
import { getFlattenedFile } from './flattenedFile';
import { runWithSavedValues } from './forms/saveForm';
import type { Library } from './library';

/**
 * Calls `readFile` with the document as the user sees it, with its annotations and field values.
 * The file is valid until `readFile` settles, and other operations on the document wait until then.
 */
export function withFlattenedCopy<Result>(
  library: Library,
  documentId: string,
  readFile: (inputFile: InputFile) => Promise<Result>,
  options?: CallOptions,
): Promise<Result> {
  return runWithSavedValues(library, [documentId], () =>
    withNewFiles(library, async (allocatePath) => {
      const file = {
        inputFile: getInputFile(library, documentId),
        annotations: library.store.getDocumentRows('annotations', documentId),
      };
      return readFile(await getFlattenedFile(library, file, allocatePath, options));
    }),
  );
}
