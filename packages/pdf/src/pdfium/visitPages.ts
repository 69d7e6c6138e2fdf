import { BYTES_PER_MEGABYTE } from '@paperdesk/contracts';

import { openDocument, type PdfiumDocument } from './openDocument';

const FILE_BYTES_PER_BATCH = 8 * BYTES_PER_MEGABYTE;

/**
 * Calls `visitPage` for each of `pages` in order. PDFium keeps every stream that it has parsed until
 * its document is closed, and its heap never shrinks, so each batch of pages has its own document.
 */
export async function visitPages<Page>(
  { pdfium, bytes, password }: Pick<PdfiumDocument, 'pdfium' | 'bytes'> & { password?: string },
  pages: readonly Page[],
  visitPage: (document: PdfiumDocument, page: Page) => Promise<void>,
): Promise<void> {
  const batchLength = Math.ceil((pages.length * FILE_BYTES_PER_BATCH) / bytes.length);
  for (let startIndex = 0; startIndex < pages.length; startIndex += batchLength) {
    const document = openDocument(pdfium, bytes, password);
    try {
      for (const page of pages.slice(startIndex, startIndex + batchLength)) {
        await visitPage(document, page);
      }
    } finally {
      document.close();
    }
  }
}
