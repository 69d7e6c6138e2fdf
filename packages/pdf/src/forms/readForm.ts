/** pdf-lib's PDFForm deletes XFA on access and throws on slightly malformed fields. */
import type { PDFDocument } from '@cantoo/pdf-lib';
import type { Form, FormField } from '@paperdesk/contracts';

import { decodeText } from '../document/objectText';
import { addOptionValues } from './buttonStates';
import { describeField } from './describeField';
import { findEntry, getFormDict } from './fieldEntries';
import { listPageWidgets, type StoredWidget } from './pageWidgets';
import { getXfaKind } from './xfa';

/** All widgets with one fully qualified name, also if several field dictionaries have that name. */
export interface StoredField {
  field: FormField;
  widgets: StoredWidget[];
}

function listWidgets(document: PDFDocument): StoredWidget[] {
  const formDict = getFormDict(document);
  return document.getPages().flatMap((page, index) => listPageWidgets(page, index, formDict));
}

function groupByField(allWidgets: readonly StoredWidget[]): StoredField[] {
  const groups = new Map<string, [StoredWidget, ...StoredWidget[]]>();
  for (const stored of allWidgets) {
    const group = groups.get(stored.widget.fieldName);
    if (group) group.push(stored);
    else groups.set(stored.widget.fieldName, [stored]);
  }
  return [...groups.values()].flatMap((group) => {
    const [{ fieldAncestry }] = group;
    const isButton = decodeText(findEntry(fieldAncestry, 'FT')) === 'Btn';
    const widgets = isButton ? addOptionValues(group) : group;
    const field = describeField(fieldAncestry, widgets);
    return field ? { field, widgets } : [];
  });
}

/** Returns the fields that hold a value and have a widget on a page. */
export function listFields(document: PDFDocument): StoredField[] {
  return groupByField(listWidgets(document));
}

export function readForm(document: PDFDocument): Form {
  const orderedWidgets = listWidgets(document);
  const fields = groupByField(orderedWidgets);
  const visibleWidgets = new Map(
    fields
      .flatMap(({ widgets }) => widgets)
      .filter(({ isVisible }) => isVisible)
      .map(({ widget }) => [widget.id, widget]),
  );
  return {
    xfaKind: getXfaKind(document),
    fields: fields.map(({ field }) => field),
    widgets: orderedWidgets.flatMap(({ widget }) => visibleWidgets.get(widget.id) ?? []),
  };
}
