import { AppError, type EngineResult, type OcrLanguage } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { getInputFile } from '../documents';
import type { Library } from '../library';
import { type DocumentEdit, replaceDocumentFile } from '../replaceDocumentFile';

export type RecognitionCounts = Omit<EngineResult<'recognizeText'>, 'sizeBytes'>;

export async function hasScannedPage(
  library: Library,
  documentId: string,
  options?: CallOptions,
): Promise<boolean> {
  const inputFile = getInputFile(library, documentId);
  const { pageIndex } = await library.engine.call('findScannedPage', { inputFile }, options);
  return pageIndex !== null;
}

/** Adds a text layer to the scanned pages. If no page gets one, the document stays unchanged. */
export async function makeSearchable(
  library: Library,
  documentId: string,
  language: OcrLanguage,
  options?: CallOptions,
): Promise<RecognitionCounts> {
  // A rejection of `writeFile` is the only way to abandon an edit.
  const noTextError = new AppError('cancelled', 'recognizedPageCount is 0');
  let counts: RecognitionCounts = { recognizedPageCount: 0, skippedPageCount: 0 };
  const edit: DocumentEdit = {
    operation: 'recognize',
    async writeFile({ inputFile, outputPath }) {
      const params = { inputFile, language, outputPath };
      counts = await library.engine.call('recognizeText', params, options);
      if (counts.recognizedPageCount === 0) throw noTextError;
    },
  };
  try {
    await replaceDocumentFile(library, documentId, edit, options);
  } catch (error) {
    if (error !== noTextError) throw error;
  }
  return counts;
}
