/** Checks of a file's raw bytes, where PDFium's tolerance differs from the app's. */

/** PDFium accepts a header at this offset or before. */
const MAX_HEADER_OFFSET = 1024;
const HEADER = '%PDF-1.7\n';
const HEADER_PREFIX = '%PDF';
/** The `%%EOF` marker and any white space after it. */
const END_MARKER_BYTES = 32;
const SCAN_WINDOW_BYTES = 65_536;
const KEYWORD_PATTERN = /\d\sobj|endobj|trailer|startxref/g;
const MAX_KEYWORD_BYTES = 'startxref'.length;

function decodeLatin1(bytes: Uint8Array): string {
  return new TextDecoder('latin1').decode(bytes);
}

export function hasEndMarker(bytes: Uint8Array): boolean {
  return decodeLatin1(bytes.subarray(-END_MARKER_BYTES)).includes('%%EOF');
}

/** Compares bytes, because decoding a whole file as text takes several times as long. */
export function containsKeyword(bytes: Uint8Array, keyword: string): boolean {
  const keywordBytes = new TextEncoder().encode(keyword);
  const firstByte = keyword.charCodeAt(0);
  for (
    let start = bytes.indexOf(firstByte);
    start >= 0;
    start = bytes.indexOf(firstByte, start + 1)
  ) {
    if (keywordBytes.every((byte, index) => bytes[start + index] === byte)) return true;
  }
  return false;
}

/** Returns a copy with a header if `bytes` end like a PDF but have none that PDFium would find. */
export function addMissingHeader(bytes: Uint8Array): Uint8Array {
  const start = decodeLatin1(bytes.subarray(0, MAX_HEADER_OFFSET + HEADER_PREFIX.length));
  if (start.includes(HEADER_PREFIX) || !hasEndMarker(bytes)) return bytes;
  const repairedBytes = new Uint8Array(HEADER.length + bytes.length);
  repairedBytes.set(new TextEncoder().encode(HEADER));
  repairedBytes.set(bytes, HEADER.length);
  return repairedBytes;
}

/**
 * True if the file was cut off inside an object. PDFium opens such a file if an earlier trailer
 * remains, as in a linearized file, and draws the missing content as blank.
 */
export function endsInsideObject(bytes: Uint8Array): boolean {
  for (let end = bytes.length; end > 0; end -= SCAN_WINDOW_BYTES) {
    const window = bytes.subarray(Math.max(0, end - SCAN_WINDOW_BYTES), end + MAX_KEYWORD_BYTES);
    const lastKeyword = decodeLatin1(window).match(KEYWORD_PATTERN)?.at(-1);
    if (lastKeyword !== undefined) return /^\d/.test(lastKeyword);
  }
  return false;
}
