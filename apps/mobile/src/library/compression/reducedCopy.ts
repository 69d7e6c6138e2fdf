import type { DocumentInfo, InputFile, QualityPreset } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { createDocument } from '../createDocuments';
import { getDocument, getInputFile } from '../documents';
import { awaitWrite, discardFiles, requireFileSize } from '../files';
import { withFlattenedCopy } from '../flattenedCopy';
import type { Library } from '../library';
import { appendWithinLimit, getExportFileName } from '../names';
import { generateFilePath } from '../paths';
import type { DocumentRow } from '../schema';

export type ReductionGoal = { preset: QualityPreset } | { maxBytes: number };

/** A temporary file, which is encrypted if its source is. */
export interface ReducedCopy {
  inputFile: InputFile;
  info: DocumentInfo;
  goal: ReductionGoal;
  sizeBytes: number;
  /** The size of the source as it would be shared. */
  originalSizeBytes: number;
}

/** Annotations are flattened first, so `sizeBytes` is exactly what will be shared. */
export function prepareReducedCopy(
  library: Library,
  documentId: string,
  goal: ReductionGoal,
  options: CallOptions = {},
): Promise<ReducedCopy> {
  const { signal } = options;
  async function reduceFile(sourceFile: InputFile): Promise<ReducedCopy> {
    const originalSizeBytes = await requireFileSize(library, sourceFile.path);
    const inputFile = { ...sourceFile, path: generateFilePath(library, 'temporary', 'pdf') };
    const params = { ...goal, inputFile: sourceFile, outputPath: inputFile.path };
    try {
      const { sizeBytes } = await library.engine.call('compressDocument', params, options);
      const info = await library.engine.call('inspectDocument', { inputFile }, { signal });
      return { inputFile, info, goal, sizeBytes, originalSizeBytes };
    } catch (error) {
      await discardFiles(library, [inputFile.path]);
      throw error;
    }
  }
  return withFlattenedCopy(library, documentId, reduceFile, { signal });
}

/**
 * Adds `copy` as a new document, unlocked for the Viewer that opens next. The temporary file stays,
 * so a failed save can be repeated.
 */
export async function saveReducedCopy(
  library: Library,
  documentId: string,
  copy: ReducedCopy,
): Promise<DocumentRow> {
  const { name, source } = getDocument(library, documentId);
  const { password } = getInputFile(library, documentId);
  const newDocument = { name: appendWithinLimit(name, ' (reduced)'), source, password };
  const document = await createDocument(library, newDocument, (outputPath) =>
    awaitWrite(library.platform.fileSystem.copyFile(copy.inputFile.path, outputPath)),
  );
  if (password !== undefined) library.passwords.setPassword(document.id, password);
  return document;
}

/** Opens the share sheet with `copy` under its document's name. The library does not change. */
export function shareReducedCopy(
  library: Library,
  documentId: string,
  copy: ReducedCopy,
): Promise<void> {
  const fileName = getExportFileName(getDocument(library, documentId).name, '.pdf');
  return library.platform.fileExporter.shareFiles([
    { path: copy.inputFile.path, fileName, mimeType: 'application/pdf' },
  ]);
}
