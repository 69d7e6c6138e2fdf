import { PDFArray, type PDFContext, type PDFDict, PDFHexString } from '@cantoo/pdf-lib';

import { isPdfString } from './lookup';

const FILE_ID_BYTES = 16;

/** The first file identifier is permanent; the second changes on each save (ISO 32000-2, 14.4). */
export function createTrailer(context: PDFContext): PDFDict {
  const { Root, Info, ID } = context.trailerInfo;
  const storedIds = context.lookup(ID);
  const storedId = storedIds instanceof PDFArray ? storedIds.lookup(0) : undefined;
  const newId = PDFHexString.fromBytes(crypto.getRandomValues(new Uint8Array(FILE_ID_BYTES)));
  return context.obj({ Root, Info, ID: [isPdfString(storedId) ? storedId : newId, newId] });
}
