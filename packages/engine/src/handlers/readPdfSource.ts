import type { InputFile } from '@paperdesk/contracts';
import type { PdfSource } from '@paperdesk/pdf/document/loadDocument';

import type { RequestContext } from '../requestContext';

/** Shares the bytes of the cached document, so a file that is being viewed is not read again. */
export async function readPdfSource(
  inputFile: InputFile,
  context: RequestContext,
): Promise<PdfSource> {
  return context.openDocument(inputFile);
}
