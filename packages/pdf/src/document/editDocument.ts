import type { PDFDocument } from '@cantoo/pdf-lib';

import { serializeEncrypted } from '../encryption/serializeEncrypted';
import { loadDocument, type PdfSource } from './loadDocument';
import { serializeDocument } from './serializeDocument';
import { serializeUpdate } from './serializeUpdate';

/**
 * Applies `edit` to a PDF and returns the chunks of the edited file.
 *
 * The edit is appended as an incremental update, so certificate signatures still verify and the
 * original bytes remain: an operation that removes content must use `serializeDocument` instead.
 * A damaged file is rewritten. So is an encrypted one, with its password and permission flags.
 */
export async function editDocument(
  source: PdfSource,
  edit: (document: PDFDocument) => void | Promise<void>,
): Promise<AsyncIterable<Uint8Array>> {
  const { document, protection, original, isUntouched } = await loadDocument(source, {
    hasLazyPageTree: true,
  });
  await edit(document);
  await document.flush();
  if (protection) return serializeEncrypted(document, protection);
  if (original) return serializeUpdate(document, original, isUntouched);
  return serializeDocument(document);
}
