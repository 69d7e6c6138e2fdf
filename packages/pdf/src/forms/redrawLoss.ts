/** Predicts what readers lose if they redraw widgets from their entries (ISO 32000-2, 12.7.4.3). */
import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';
import {
  isButtonOn,
  listSelectedValues,
  type FormField,
  type FormWidget,
} from '@paperdesk/contracts';

import { listNormalAppearances } from '../annotations/appearances';
import { summarizeContent } from '../document/contentSummary';
import { getName } from '../document/internedObjects';
import { lookupDict, lookupDicts, lookupValue } from '../document/lookup';
import { decodeName, decodeText, parseName } from '../document/objectText';
import type { LoadFont } from '../text/fonts';
import { layoutText } from '../text/layoutText';
import { findEntry, getFormDict, listAncestry, type Ancestry } from './fieldEntries';
import { AUTO_FONT_SIZE, FIELD_LINE_HEIGHT_EM, getContentSize } from './layoutFieldText';
import type { StoredWidget } from './pageWidgets';
import { listFields } from './readForm';

const NON_LATIN1_CHARACTER = /[\u0100-\uffff]/;
const FONT_OPERAND = /\/([^\s/]+)\s+\S+\s+Tf/;
const SUBSET_TAG = /^[A-Z]{6}\+/;
/** Text is measured in Noto Sans. The form's own font, such as Courier, can be this much wider. */
const FONT_WIDTH_FACTOR = 1.2;

/** Marks, drawn signatures and images are XObjects, and no entry of the widget describes them. */
function drawsXObject(annotation: PDFDict): boolean {
  if (lookupValue(annotation, 'Subtype') !== getName('Widget')) return false;
  return summarizeContent(listNormalAppearances(annotation))?.names.has('XObject') ?? false;
}

/** Returns true if /DA names a font of /DR that has all of Latin-1. */
function hasCompleteFont(ancestry: Ancestry): boolean {
  const [, token = ''] = FONT_OPERAND.exec(decodeText(findEntry(ancestry, 'DA'))) ?? [];
  const fontName = decodeName(parseName(token));
  const font = ancestry
    .map((dict) => lookupDict(lookupDict(lookupDict(dict, 'DR'), 'Font'), fontName))
    .find((candidate) => candidate !== undefined);
  const isSimple = ['Type1', 'TrueType'].includes(decodeText(lookupValue(font, 'Subtype')));
  return isSimple && !SUBSET_TAG.test(decodeText(lookupValue(font, 'BaseFont')));
}

/** Most readers ignore rich text and do not run a format script, such as one that adds a currency. */
function isFormatted({ fieldAncestry }: StoredWidget): boolean {
  const actions = fieldAncestry.map((dict) => lookupDict(dict, 'AA'));
  return (findEntry(actions, 'F') ?? findEntry(fieldAncestry, 'RV')) !== undefined;
}

/** Readers shrink text only if its font size is automatic, and some then only a single line. */
async function isClipped(
  text: string,
  { isComb, isMultiline }: FormField,
  widget: FormWidget,
  loadFont: LoadFont,
): Promise<boolean> {
  if (isComb || (!isMultiline && widget.fontSize === 0)) return false;
  const { width, height } = getContentSize(widget);
  const fontSize = widget.fontSize || AUTO_FONT_SIZE;
  const safeWidth = width / FONT_WIDTH_FACTOR;
  const layout = await layoutText(
    loadFont,
    { text, fontSize, maxWidth: isMultiline ? safeWidth : Infinity },
    { lineHeightEm: isMultiline ? FIELD_LINE_HEIGHT_EM : 1 },
  );
  return layout.width > safeWidth || layout.height > height;
}

async function losesValue(
  field: FormField,
  stored: StoredWidget,
  formDict: PDFDict | undefined,
  loadFont: LoadFont,
): Promise<boolean> {
  const { dict, widget, isVisible } = stored;
  if (!isVisible || listNormalAppearances(dict).length === 0) return false;
  if (field.type === 'signature') return field.value === true;
  // A redrawn mark needs ZapfDingbats, which some readers lack.
  if (field.type === 'checkbox' || field.type === 'radio') return isButtonOn(widget, field.value);
  const [text = ''] = listSelectedValues(field.value);
  if (text === '') return false;
  // Poppler can fail to match a choice with its option, and does not scroll a list to it.
  if (field.type !== 'text') return true;
  return (
    NON_LATIN1_CHARACTER.test(text) ||
    !hasCompleteFont([...listAncestry(dict), formDict]) ||
    isFormatted(stored) ||
    isClipped(text, field, widget, loadFont)
  );
}

/** Returns true if a redraw of the widgets would drop or clip content. Another typeface is no loss. */
export async function losesContentInRedraw(
  document: PDFDocument,
  loadFont: LoadFont,
): Promise<boolean> {
  const annotations = document.getPages().flatMap(({ node }) => lookupDicts(node, 'Annots'));
  if (annotations.some(drawsXObject)) return true;
  const formDict = getFormDict(document);
  for (const { field, widgets } of listFields(document)) {
    for (const stored of widgets) {
      if (await losesValue(field, stored, formDict, loadFont)) return true;
    }
  }
  return false;
}
