/** Finds the token boundaries of a content stream (ISO 32000-2, 7.8.2). */
import { arrayAsString, CharCodes } from '@cantoo/pdf-lib';

const INLINE_IMAGE_LOOKAHEAD_BYTES = 10;

export function createByteClass(characters: string): (byte: number | undefined) => boolean {
  const table = new Uint8Array(256);
  for (const character of characters) table[character.charCodeAt(0)] = 1;
  // The end of the stream counts as a space.
  return (byte) => table[byte ?? CharCodes.Space] === 1;
}

const isWhitespace = createByteClass('\0\t\n\f\r ');
const isTokenBoundary = createByteClass('\0\t\n\f\r ()<>[]{}/%');
const isLineEnding = createByteClass('\r\n');

function isText(byte: number): boolean {
  return byte >= CharCodes.Space ? byte <= CharCodes.Tilde : byte !== 0 && isWhitespace(byte);
}

function skipString(content: Uint8Array, start: number): number {
  let offset = start + 1;
  for (let depth = 1; depth > 0 && offset < content.length; offset++) {
    if (content[offset] === CharCodes.BackSlash) offset++;
    else if (content[offset] === CharCodes.LeftParen) depth++;
    else if (content[offset] === CharCodes.RightParen) depth--;
  }
  return offset;
}

/** Image data has no length and can contain `EI`, so the operator must be followed by text. */
export function skipInlineImageData(
  content: Uint8Array,
  dictStart: number,
  dataStart: number,
): number {
  // ASCII85 data is text throughout, but it ends at its only tilde.
  const isAscii85 = /\/A(SCII)?85/.test(arrayAsString(content.subarray(dictStart, dataStart)));
  const dataEnd = isAscii85 ? content.indexOf(CharCodes.Tilde, dataStart) : -1;
  for (let end = Math.max(dataStart, dataEnd) + 2; end < content.length; end++) {
    const isEndOperator =
      content[end - 2] === CharCodes.E &&
      content[end - 1] === 'I'.charCodeAt(0) &&
      isWhitespace(content[end]) &&
      content.subarray(end, end + INLINE_IMAGE_LOOKAHEAD_BYTES).every(isText);
    if (isEndOperator) return end;
  }
  return content.length;
}

export function skipToken(content: Uint8Array, start: number): number {
  const firstByte = content[start];
  if (firstByte === CharCodes.LeftParen) return skipString(content, start);
  let offset = start + 1;
  if (firstByte === CharCodes.Percent) {
    while (offset < content.length && !isLineEnding(content[offset])) offset++;
  } else if (firstByte === CharCodes.ForwardSlash || !isTokenBoundary(firstByte)) {
    while (!isTokenBoundary(content[offset])) offset++;
  }
  return offset;
}
