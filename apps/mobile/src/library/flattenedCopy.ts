import type { AnnotationContent, InputFile } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { getInputFile } from './documents';
import { withNewFiles, type AllocatePath } from './files';
import type { Library } from './library';

export interface AnnotatedFile {
  inputFile: InputFile;
  annotations: readonly AnnotationContent[];
}

/** Returns a temporary copy with `annotations` drawn in, or `inputFile` if there are none. */
export async function getFlattenedFile(
  library: Library,
  { inputFile, annotations }: AnnotatedFile,
  allocatePath: AllocatePath,
  options?: CallOptions,
): Promise<InputFile> {
  if (annotations.length === 0) return inputFile;
  const outputPath = allocatePath('temporary', 'pdf');
  const params = { inputFile, annotations: [...annotations], outputPath };
  await library.engine.call('flattenAnnotations', params, options);
  return { ...inputFile, path: outputPath };
}

/**
 * Calls `readFile` with the document as the user sees it, annotations included. The file is valid
 * until `readFile` settles, and other operations on the document wait until then.
 */
export function withFlattenedCopy<Result>(
  library: Library,
  documentId: string,
  readFile: (inputFile: InputFile) => Promise<Result>,
  options?: CallOptions,
): Promise<Result> {
  return library.queue.runExclusive([documentId], () =>
    withNewFiles(library, async (allocatePath) => {
      const file = {
        inputFile: getInputFile(library, documentId),
        annotations: library.store.getDocumentRows('annotations', documentId),
      };
      return readFile(await getFlattenedFile(library, file, allocatePath, options));
    }),
  );
}
