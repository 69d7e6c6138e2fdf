/** Finds the named resources (ISO 32000-2, 7.8.3) and the tags that content streams use. */
import {
  arrayAsString,
  CharCodes,
  mergeUint8Arrays,
  PDFName,
  PDFRawStream,
  type PDFStream,
  typedArrayFor,
} from '@cantoo/pdf-lib';
import { Inflate, inflateSync } from 'fflate';

import { createByteClass, skipInlineImageData, skipToken } from './contentTokens';
import { decodeStream } from './decodeStream';
import { lookupElements, lookupValue } from './lookup';
import { parseName } from './objectText';

/** The last name before each of these operators is a key of the given resource category. */
const OPERATOR_CATEGORIES = new Map([
  ['Do', 'XObject'],
  ['Tf', 'Font'],
  ['gs', 'ExtGState'],
  ['sh', 'Shading'],
  ['cs', 'ColorSpace'],
  ['CS', 'ColorSpace'],
  ['scn', 'Pattern'],
  ['SCN', 'Pattern'],
  ['BDC', 'Properties'],
  ['DP', 'Properties'],
]);
const NAME_TOKEN = /\/([^\s()<>[\]{}/%]+)/g;
const MCID_KEY = typedArrayFor('MCID');
const STREAM_SEPARATOR = Uint8Array.of(CharCodes.Newline);
const ZLIB_HEADER_BYTES = 2;
/** The most compressed bytes that are lost before the damaged position of a stream. */
const RECOVERY_CHUNK_BYTES = 64;

/** Without it, fflate allocates over 128 KiB for each stream. It truncates what does not fit. */
const inflateBuffer = new Uint8Array(2 ** 20);

/** Numbers, spaces and brackets are most of a content stream, and need no tokenization. */
const isSkipped = createByteClass('0123456789.+-[] \r\n');
const isOperatorEnd = createByteClass('ofshnNCPIDS');

export interface ContentSummary {
  /** The names that are used, by resource category. */
  names: Map<string, Set<PDFName>>;
  /** The number of marked-content identifiers in inline property lists (ISO 32000-2, 14.7.5.2). */
  mcidCount: number;
}

/** Returns what precedes the damaged or missing part of `bytes`, which is what viewers draw. */
function inflateLeniently(bytes: Uint8Array, chunkBytes = bytes.length): Uint8Array {
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  try {
    for (let offset = ZLIB_HEADER_BYTES; offset < bytes.length; offset += chunkBytes) {
      inflater.push(bytes.subarray(offset, offset + chunkBytes));
    }
  } catch {
    if (chunkBytes > RECOVERY_CHUNK_BYTES) return inflateLeniently(bytes, RECOVERY_CHUNK_BYTES);
  }
  return mergeUint8Arrays(chunks);
}

/** The result is valid until the next call. */
function inflateContent(bytes: Uint8Array): Uint8Array {
  try {
    const content = inflateSync(bytes.subarray(ZLIB_HEADER_BYTES), { out: inflateBuffer });
    return content.length < inflateBuffer.length ? content : inflateLeniently(bytes);
  } catch {
    return inflateLeniently(bytes);
  }
}

/** The result is valid until the next call. */
function decodeContent(stream: PDFStream): Uint8Array {
  const [filter, ...otherFilters] = lookupElements(stream.dict, 'Filter');
  const isPlainFlate =
    filter === PDFName.FlateDecode &&
    otherFilters.length === 0 &&
    !lookupValue(stream.dict, 'DecodeParms');
  const contents = stream.getContents();
  if (isPlainFlate) return inflateContent(contents);
  return decodeStream(PDFRawStream.of(stream.dict, contents));
}

/** Returns the names in `text`, without their slashes. */
export function listNameTokens(text: string): string[] {
  return [...text.matchAll(NAME_TOKEN)].map(([, token = '']) => token);
}

function isMcidKey(content: Uint8Array, start: number, end: number): boolean {
  return (
    end - start === MCID_KEY.length &&
    MCID_KEY.every((byte, index) => content[start + index] === byte)
  );
}

function scanContent(content: Uint8Array): ContentSummary {
  const tokens = new Map<string, Set<string>>();
  function addToken(category: string, token: string): void {
    tokens.set(category, (tokens.get(category) ?? new Set<string>()).add(token));
  }

  let [nameStart, nameEnd, inlineImageStart, mcidCount] = [0, 0, 0, 0];
  for (let end = 0; end < content.length;) {
    while (end < content.length && isSkipped(content[end])) end++;
    const start = end;
    end = skipToken(content, start);
    if (content[start] === CharCodes.ForwardSlash) {
      nameStart = start + 1;
      nameEnd = end;
      if (isMcidKey(content, nameStart, nameEnd)) mcidCount++;
    } else if (isOperatorEnd(content[end - 1])) {
      const operator = arrayAsString(content.subarray(start, end));
      const category = OPERATOR_CATEGORIES.get(operator);
      if (category !== undefined) {
        addToken(category, arrayAsString(content.subarray(nameStart, nameEnd)));
        // `scn` can have only numbers as operands, and must not reuse this name.
        nameEnd = nameStart;
      } else if (operator === 'BI') {
        inlineImageStart = end;
      } else if (operator === 'ID') {
        const entries = arrayAsString(content.subarray(inlineImageStart, start));
        // The only resources that an inline image can name are color spaces (ISO 32000-2, 8.9.7).
        for (const token of listNameTokens(entries)) addToken('ColorSpace', token);
        end = skipInlineImageData(content, inlineImageStart, end);
      }
    }
  }
  const names = new Map(
    [...tokens].map(([category, group]) => [category, new Set([...group].map(parseName))]),
  );
  return { names, mcidCount };
}

/** Scans the concatenation of `streams`. Returns undefined if one of them cannot be decoded. */
export function summarizeContent(streams: readonly PDFStream[]): ContentSummary | undefined {
  const [firstStream] = streams;
  try {
    if (firstStream && streams.length === 1) return scanContent(decodeContent(firstStream));
    const chunks = streams.flatMap((stream) => [decodeContent(stream).slice(), STREAM_SEPARATOR]);
    return scanContent(mergeUint8Arrays(chunks));
  } catch {
    return undefined;
  }
}
