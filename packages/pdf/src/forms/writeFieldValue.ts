import { PDFHexString, PDFName, type PDFObject } from '@cantoo/pdf-lib';
import { isButtonOn, listSelectedValues, type FieldValue } from '@paperdesk/contracts';

import { getOnState, OFF_STATE } from './buttonStates';
import type { StoredWidget } from './pageWidgets';
import type { StoredField } from './readForm';

/** Replaces a field entry, and removes a copy in the widget that would take precedence. */
function setEntry({ dict, fieldDict }: StoredWidget, key: string, value?: PDFObject): void {
  dict.delete(PDFName.of(key));
  if (value === undefined) fieldDict.delete(PDFName.of(key));
  else fieldDict.set(PDFName.of(key), value);
}

function writeButtonValue(widgets: readonly StoredWidget[], value: FieldValue): void {
  const selected = widgets.find(({ widget }) => isButtonOn(widget, value));
  for (const stored of widgets) {
    setEntry(stored, 'V', selected ? getOnState(selected) : OFF_STATE);
    const state = isButtonOn(stored.widget, value) ? getOnState(stored) : OFF_STATE;
    stored.dict.set(PDFName.of('AS'), state);
  }
}

/** Stores a result of `parseFieldValue`, without its appearance. */
export function writeFieldValue({ field, widgets }: StoredField, value: FieldValue): void {
  if (field.type === 'checkbox' || field.type === 'radio') return writeButtonValue(widgets, value);

  const texts = listSelectedValues(value);
  const strings = texts.map((text) => PDFHexString.fromText(text));
  const optionIndexes = field.options.flatMap((option, index) =>
    field.type === 'list' && texts.includes(option.value) ? index : [],
  );
  for (const stored of widgets) {
    const { context } = stored.dict;
    const [firstString = PDFHexString.of('')] = strings;
    setEntry(stored, 'V', strings.length > 1 ? context.obj(strings) : firstString);
    // /V identifies a single option, and some signature validators reject a change to /I.
    setEntry(stored, 'I', optionIndexes.length > 1 ? context.obj(optionIndexes) : undefined);
    // Acrobat prefers the rich text value, which still has the old text.
    setEntry(stored, 'RV');
  }
}
