import {
  hasUtf16BOM,
  pdfDocEncodingDecode,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFRawStream,
  PDFString,
  utf16Decode,
} from '@cantoo/pdf-lib';

import { decodeStream } from './decodeStream';
import { isPdfString } from './lookup';

const utf8Decoder = new TextDecoder();

/** Returns true for printable ASCII that names and literal strings store without an escape. */
export function isUnescapedText(text: string): boolean {
  return !/[^ -~]|[#()\\]/.test(text);
}

/** Names are UTF-8 without a byte order mark, and so are many scripts, URIs and destinations. */
function decodeTextBytes(bytes: Uint8Array): string {
  if (hasUtf16BOM(bytes)) return utf16Decode(bytes);
  const text = utf8Decoder.decode(bytes);
  return text.includes('\uFFFD') ? pdfDocEncodingDecode(bytes) : text;
}

/** Returns the text of a literal string or name that needs no decoding, as most do. */
export function getUnescapedText(object: PDFObject | undefined): string | undefined {
  if (!(object instanceof PDFString || object instanceof PDFName)) return undefined;
  const text = object.asString().slice(object instanceof PDFName ? '/'.length : 0);
  return isUnescapedText(text) ? text : undefined;
}

/** Returns the name for `token`, which excludes the slash. pdf-lib reads only uppercase escapes. */
export function parseName(token: string): PDFName {
  return PDFName.of(token.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}

/** Returns the bytes of `name`, one per character. */
export function decodeName(name: PDFName): string {
  return getUnescapedText(name) ?? name.decodeText();
}

/** Decodes a string, text stream or name (ISO 32000-2, 7.9.2.2, 7.9.3, 7.3.5); '' for others. */
export function decodeText(object: PDFObject | undefined): string {
  const text = getUnescapedText(object);
  if (text !== undefined) return text;
  if (isPdfString(object) || object instanceof PDFName) return decodeTextBytes(object.asBytes());
  return object instanceof PDFRawStream ? decodeTextBytes(decodeStream(object)) : '';
}

/** Returns a text string (ISO 32000-2, 7.9.2.2), in UTF-16 only if `text` needs it. */
export function encodeText(text: string): PDFString | PDFHexString {
  const isAscii = /^[ -~]*$/.test(text);
  return isAscii ? PDFString.of(text.replace(/[()\\]/g, '\\$&')) : PDFHexString.fromText(text);
}
