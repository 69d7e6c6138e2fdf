import type { SignaturePlacement } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import type { Library } from '../library';
import { replaceDocumentFile, type DocumentEdit } from '../replaceDocumentFile';
import type { DocumentRow } from '../schema';

/** Writes all `signatures` into the document in one edit. A failure leaves it unchanged. */
export function signDocument(
  library: Library,
  documentId: string,
  signatures: SignaturePlacement[],
  options?: CallOptions,
): Promise<DocumentRow> {
  const edit: DocumentEdit = {
    operation: 'sign',
    writeFile: ({ inputFile, outputPath }) =>
      library.engine.call('applySignatures', { inputFile, signatures, outputPath }, options),
  };
  return replaceDocumentFile(library, documentId, edit, options);
}
