import { PDFHexString, type PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

import { decodeStream } from '../document/decodeStream';
import { isPdfString } from '../document/lookup';

const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

function decodeTextBytes(bytes: Uint8Array): string {
  return UTF8_BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte)
    ? new TextDecoder().decode(bytes)
    : PDFHexString.fromBytes(bytes).decodeText();
}

/** Decodes a text string or text stream (ISO 32000-2, 7.9.2.2 and 7.9.3); '' for other objects. */
export function decodeObjectText(object: PDFObject | undefined): string {
  if (isPdfString(object)) return decodeTextBytes(object.asBytes());
  return object instanceof PDFRawStream ? decodeTextBytes(decodeStream(object)) : '';
}
