import {
  mergeUint8Arrays,
  type PDFContext,
  PDFDict,
  type PDFDocument,
  PDFHeader,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFStream,
  PDFString,
} from '@cantoo/pdf-lib';

import { ChunkedStream } from '../document/chunkedStream';
import { lookupElements } from '../document/lookup';
import { mapLeaves } from '../document/reachableObjects';
import { serializeDocument } from '../document/serializeDocument';
import { encryptData } from './aes';
import { createSecurityHandler, type Protection } from './securityHandler';

/** Before PDF 2.0, revision 6 is Adobe's extension level 8 to PDF 1.7. */
function declareRevision6({ context, catalog }: PDFDocument): void {
  if (Number(context.header.getVersionString()) >= 2) return;
  context.header = PDFHeader.forVersion(1, 7);
  const storedExtensions = catalog.lookup(PDFName.of('Extensions'));
  const extensions = storedExtensions instanceof PDFDict ? storedExtensions : context.obj({});
  extensions.set(PDFName.of('ADBE'), context.obj({ BaseVersion: '1.7', ExtensionLevel: 8 }));
  catalog.set(PDFName.of('Extensions'), extensions);
}

/** A leading /Crypt filter would override the document's encryption (ISO 32000-2, 7.4.10). */
function removeCryptFilter(dict: PDFDict): void {
  if (lookupElements(dict, 'Filter')[0] !== PDFName.of('Crypt')) return;
  for (const key of ['Filter', 'DecodeParms']) {
    const remainingElements = lookupElements(dict, key).slice(1);
    if (remainingElements.length === 0) dict.delete(PDFName.of(key));
    else dict.set(PDFName.of(key), dict.context.obj(remainingElements));
  }
}

function getStringBytes(object: PDFObject): Uint8Array | undefined {
  if (object instanceof PDFHexString) return object.asBytes();
  if (!(object instanceof PDFString)) return undefined;
  // pdf-lib keeps the LF of a line continuation that ends in CR LF (7.3.4.2).
  const literal = object
    .asString()
    .replace(/\\(?:\r\n|.)/gs, (escape) => (escape === '\\\r\n' ? '\\\n' : escape));
  return PDFString.of(literal).asBytes();
}

async function encryptStrings(
  object: PDFObject,
  context: PDFContext,
  key: CryptoKey,
): Promise<PDFObject> {
  const plaintexts = new Map<PDFObject, Uint8Array>();
  mapLeaves(object, context, (leaf) => {
    const bytes = getStringBytes(leaf);
    if (bytes !== undefined) plaintexts.set(leaf, bytes);
    return leaf;
  });
  const ciphertexts = new Map<PDFObject, PDFObject>();
  await Promise.all(
    Array.from(plaintexts, async ([leaf, bytes]) => {
      const ciphertext = mergeUint8Arrays(await encryptData(key, bytes));
      ciphertexts.set(leaf, PDFHexString.fromBytes(ciphertext));
    }),
  );
  return mapLeaves(object, context, (leaf) => ciphertexts.get(leaf) ?? leaf);
}

/** Yields a complete file in which every string and stream is encrypted with AES-256. */
export async function* serializeEncrypted(
  document: PDFDocument,
  protection: Protection,
): AsyncGenerator<Uint8Array> {
  const { context } = document;
  const { key, dictionary } = await createSecurityHandler(context, protection);
  declareRevision6(document);

  async function encryptObject(object: PDFObject): Promise<PDFObject> {
    const copy = await encryptStrings(object, context, key);
    if (!(copy instanceof PDFStream)) return copy;
    removeCryptFilter(copy.dict);
    return new ChunkedStream(copy.dict, await encryptData(key, copy.getContents()));
  }

  yield* serializeDocument(document, { dictionary, encryptObject });
}
