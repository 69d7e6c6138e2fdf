import type { AnnotationContent, InputFile } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import type { AllocatePath } from './files';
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
