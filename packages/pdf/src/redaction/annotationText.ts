import { PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { decodeText } from '../document/objectText';
import { listAncestry } from '../forms/fieldEntries';
import { listValues, readFormText } from './contentText';

export function hasSubtype(dict: PDFDict, ...subtypes: string[]): boolean {
  return subtypes.some((subtype) => lookupValue(dict, 'Subtype') === PDFName.of(subtype));
}

/** Returns the field that defines the value of `widget`, which can be the widget itself. */
export function findValueOwner(widget: PDFDict): PDFDict | undefined {
  return listAncestry(widget).find((field) => lookupValue(field, 'V'));
}

/** Returns '' for a button, whose value is a name. */
export function readFieldValue(widget: PDFDict): string {
  return lookupElements(findValueOwner(widget), 'V')
    .map((element) => widget.context.lookup(element))
    .filter((value) => !(value instanceof PDFName))
    .map(decodeText)
    .join('\n');
}

/** Returns the appearances of every mode and state, and the icons of a button. */
function listAppearances(annotation: PDFDict): (PDFObject | undefined)[] {
  return ['AP', 'MK']
    .flatMap((key) => listValues(lookupDict(annotation, key)))
    .flatMap((value) => (value instanceof PDFDict ? listValues(value) : [value]));
}

/** Returns the text that was typed into a field or text box. */
export function readTypedText(annotation: PDFDict): string {
  if (hasSubtype(annotation, 'Widget')) return readFieldValue(annotation);
  const isTextBox = hasSubtype(annotation, 'FreeText');
  return isTextBox ? decodeText(lookupValue(annotation, 'Contents')) : '';
}

/** Returns the text that `annotation` can draw on the page, as opposed to a comment on it. */
export function readDrawnText(annotation: PDFDict): string {
  return `${readTypedText(annotation)}\n${readFormText(listAppearances(annotation))}`;
}
