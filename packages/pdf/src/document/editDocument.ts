import type { PDFDocument } from '@cantoo/pdf-lib';

import { serializeEncrypted } from '../encryption/serializeEncrypted';
import { loadDocument, type PdfSource } from './loadDocument';
import { serializeDocument } from './serializeDocument';
import { serializeUpdate } from './serializeUpdate';

/**
 * Applies `edit` to a PDF and returns the chunks of the edited file.
 *
 * An `additive` edit is appended as an incremental update, so certificate signatures still verify.
 * A `destructive` edit rewrites the file, so what it removes is absent from the output. A damaged
 * file is always rewritten. So is an encrypted one, which keeps its password and permission flags.
 */
export async function editDocument(
  source: PdfSource,
  editKind: 'additive' | 'destructive',
  edit: (document: PDFDocument) => void | Promise<void>,
): Promise<AsyncIterable<Uint8Array>> {
  const { document, protection, original } = await loadDocument(source);
  await edit(document);
  if (protection) return serializeEncrypted(document, protection);
  if (original && editKind === 'additive') return serializeUpdate(document, original);
  return serializeDocument(document);
}
