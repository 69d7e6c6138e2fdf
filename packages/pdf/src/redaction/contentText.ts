/** Reads the strings of content streams that PDFium's text extraction does not report. */
import {
  arrayAsString,
  CharCodes,
  type PDFDict,
  PDFHexString,
  type PDFObject,
  type PDFPage,
  PDFRawStream,
  PDFString,
} from '@cantoo/pdf-lib';

import { skipToken } from '../document/contentTokens';
import { decodeStream } from '../document/decodeStream';
import { lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { decodeText } from '../document/objectText';
import { getUsedPageResources, getUsedResources } from '../pages/usedResources';

/** A text property of marked content (ISO 32000-2, 14.9.3 to 14.9.5), up to its string. */
const TAG_TEXT_KEY = /\/(?:Alt|ActualText|E)\s*(?=[(<])/g;

export function listValues(dict: PDFDict | undefined): (PDFObject | undefined)[] {
  return dict?.keys().map((key) => dict.lookup(key)) ?? [];
}

/** Decodes the content streams among `roots`, and the form XObjects that those draw. */
function decodeContents(roots: readonly (PDFObject | undefined)[]): Uint8Array[] {
  const contents: Uint8Array[] = [];
  // The iteration also visits the streams that it adds, each once.
  const streams = new Set(roots);
  for (const stream of streams) {
    // Only an image has a /Width.
    if (!(stream instanceof PDFRawStream) || lookupValue(stream.dict, 'Width')) continue;
    listValues(lookupDict(getUsedResources(stream), 'XObject')).forEach((form) =>
      streams.add(form),
    );
    try {
      contents.push(decodeStream(stream));
    } catch {
      // A stream that cannot be decoded has no readable strings.
    }
  }
  return contents;
}

/** Returns '' if no string begins at the offset `start`. */
function readString(content: Uint8Array, start: number): string {
  if (content[start] === CharCodes.LeftParen) {
    const literal = arrayAsString(content.subarray(start + 1, skipToken(content, start) - 1));
    return decodeText(PDFString.of(literal));
  }
  if (content[start] !== CharCodes.LessThan) return '';
  const end = content.indexOf(CharCodes.GreaterThan, start);
  const digits = arrayAsString(content.subarray(start + 1, end)).replaceAll(/\s/g, '');
  return /^[\da-f]+$/i.test(digits) ? decodeText(PDFHexString.of(digits)) : '';
}

function concatenateStrings(content: Uint8Array): string {
  let text = '';
  for (let start = 0; start < content.length; start = skipToken(content, start)) {
    text += readString(content, start);
  }
  return text;
}

/** Returns the text that `forms` draw, if their fonts have a Latin encoding. */
export function readFormText(forms: readonly (PDFObject | undefined)[]): string {
  return decodeContents(forms).map(concatenateStrings).join('\n');
}

/** Returns the descriptions and replacement texts of the tags in the content of `page`. */
export function readTagText(page: PDFPage): string {
  const contents = decodeContents([
    ...lookupElements(page.node, 'Contents').map((entry) => page.doc.context.lookup(entry)),
    ...listValues(lookupDict(getUsedPageResources(page), 'XObject')),
  ]);
  return contents
    .flatMap((content) =>
      [...new TextDecoder('latin1').decode(content).matchAll(TAG_TEXT_KEY)].map(
        ({ 0: key, index }) => readString(content, index + key.length),
      ),
    )
    .join('\n');
}
