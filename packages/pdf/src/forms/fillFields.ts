import { PDFName, type PDFDocument } from '@cantoo/pdf-lib';
import { AppError, getErrorCode, type FieldValue, type FieldValues } from '@paperdesk/contracts';

import { listNormalAppearances } from '../annotations/appearances';
import { readFormText } from '../redaction/contentText';
import type { LoadFont } from '../text/fonts';
import { AppearanceWriter } from './appearanceWriter';
import { describeField } from './describeField';
import { getFormDict, needsAppearances } from './fieldEntries';
import type { StoredWidget } from './pageWidgets';
import { parseFieldValue } from './parseFieldValue';
import type { StoredField } from './readForm';
import { writeFieldValue } from './writeFieldValue';

function parseFieldValues(
  fields: readonly StoredField[],
  fieldValues: FieldValues,
): Map<StoredField, FieldValue> {
  const fieldsByName = new Map(fields.map((stored) => [stored.field.name, stored]));
  const entries = Object.entries(fieldValues).map(([name, value]) => {
    const stored = fieldsByName.get(name);
    if (!stored) throw new AppError('invalid_request', `field "${name}" does not exist`);
    return [stored, parseFieldValue(stored, value)] as const;
  });
  return new Map(entries);
}

/**
 * Draws the widget's own stored value: in concatenated forms, fields with one name differ in value.
 * A value that cannot be drawn keeps its stored appearance. If that has no text, it is deleted, so
 * that readers generate one.
 */
async function refreshAppearance(writer: AppearanceWriter, stored: StoredWidget): Promise<void> {
  const field = describeField(stored.fieldAncestry, [stored]);
  if (field === undefined || field.type === 'signature') return;
  try {
    await writer.writeAppearances({ field, widgets: [stored] }, field.value);
  } catch (error) {
    if (!['unsupported_character', 'limit_exceeded'].includes(getErrorCode(error))) throw error;
    const storedText = readFormText(listNormalAppearances(stored.dict));
    if (storedText.trim() === '') stored.dict.delete(PDFName.of('AP'));
  }
}

/** Stores `fieldValues` with their appearances. */
export async function fillFields(
  document: PDFDocument,
  fields: readonly StoredField[],
  fieldValues: FieldValues,
  loadFont: LoadFont,
): Promise<void> {
  const values = parseFieldValues(fields, fieldValues);
  const writer = new AppearanceWriter(document.context, loadFont);
  for (const [stored, value] of values) {
    writeFieldValue(stored, value);
    await writer.writeAppearances(stored, value);
  }

  // With this flag, readers redraw every field in the form's own font, which lacks most scripts.
  // Without it, they trust the appearances of the other fields, which may be missing or stale.
  if (needsAppearances(document)) {
    getFormDict(document)?.delete(PDFName.of('NeedAppearances'));
    const otherWidgets = fields.flatMap((stored) => (values.has(stored) ? [] : stored.widgets));
    for (const stored of otherWidgets) await refreshAppearance(writer, stored);
  }
  writer.embedFonts();
}
