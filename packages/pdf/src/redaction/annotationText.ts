import {
  arrayAsString,
  CharCodes,
  type PDFDict,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFRawStream,
  PDFString,
} from '@cantoo/pdf-lib';

import { skipToken } from '../document/contentTokens';
import { decodeStream } from '../document/decodeStream';
import { lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { decodeObjectText } from './objectText';

export function hasSubtype(dict: PDFDict, ...subtypes: string[]): boolean {
  return subtypes.some((subtype) => lookupValue(dict, 'Subtype') === PDFName.of(subtype));
}

/** Returns the field that defines the value of `widget`, which can be the widget itself. */
export function findValueOwner(widget: PDFDict): PDFDict | undefined {
  // The iteration also visits the ancestors that it adds, each once.
  const fields = new Set([widget]);
  for (const field of fields) {
    if (lookupValue(field, 'V')) return field;
    fields.add(lookupDict(field, 'Parent') ?? field);
  }
  return undefined;
}

export function readFieldValue(widget: PDFDict): string {
  return lookupElements(findValueOwner(widget), 'V')
    .map((element) => decodeObjectText(widget.context.lookup(element)))
    .join('\n');
}

/** Concatenates the string operands, which is the shown text if the fonts have a Latin encoding. */
function readContentStrings(stream: PDFRawStream): string {
  let text = '';
  try {
    const content = decodeStream(stream);
    for (let start = 0, end; start < content.length; start = end) {
      end = skipToken(content, start);
      const token = arrayAsString(content.subarray(start, end));
      if (content[start] === CharCodes.LeftParen) {
        text += decodeObjectText(PDFString.of(token.slice(1, -1)));
      } else if (content[start - 1] === CharCodes.LessThan && /^[\da-f]+$/i.test(token)) {
        text += decodeObjectText(PDFHexString.of(token));
      }
    }
  } catch {
    // A reader also shows only what precedes the damage.
  }
  return text;
}

function readAppearanceText(annotation: PDFDict): string {
  const texts: string[] = [];
  const forms = new Set<PDFObject | undefined>([lookupValue(lookupDict(annotation, 'AP'), 'N')]);
  for (const form of forms) {
    if (!(form instanceof PDFRawStream) || hasSubtype(form.dict, 'Image')) continue;
    texts.push(readContentStrings(form));
    const xObjects = lookupDict(lookupDict(form.dict, 'Resources'), 'XObject');
    xObjects?.keys().forEach((name) => forms.add(xObjects.lookup(name)));
  }
  return texts.join('\n');
}

/** Returns the text that was typed into a field or text box. */
export function readTypedText(annotation: PDFDict): string {
  if (hasSubtype(annotation, 'Widget')) return readFieldValue(annotation);
  const isTextBox = hasSubtype(annotation, 'FreeText');
  return isTextBox ? decodeObjectText(lookupValue(annotation, 'Contents')) : '';
}

/** Returns the text that `annotation` draws on the page, as opposed to a comment on it. */
export function readDrawnText(annotation: PDFDict): string {
  return `${readTypedText(annotation)}\n${readAppearanceText(annotation)}`;
}
