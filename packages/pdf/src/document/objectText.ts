import {
  hasUtf16BOM,
  pdfDocEncodingDecode,
  PDFName,
  type PDFObject,
  PDFRawStream,
  utf16Decode,
} from '@cantoo/pdf-lib';
import { decodeStream } from './decodeStream';
import { isPdfString } from './lookup';

const utf8Decoder = new TextDecoder();

/** Names are UTF-8 without a byte order mark, and so are many scripts, URIs and destinations. */
function decodeTextBytes(bytes: Uint8Array): string {
  if (hasUtf16BOM(bytes)) return utf16Decode(bytes);
  const text = utf8Decoder.decode(bytes);
  return text.includes('\uFFFD') ? pdfDocEncodingDecode(bytes) : text;
}

/** Decodes a string, text stream or name (ISO 32000-2, 7.9.2.2, 7.9.3, 7.3.5); '' for others. */
export function decodeText(object: PDFObject | undefined): string {
  if (isPdfString(object) || object instanceof PDFName) return decodeTextBytes(object.asBytes());
  return object instanceof PDFRawStream ? decodeTextBytes(decodeStream(object)) : '';
}
