import {
  AcroButtonFlags,
  AcroChoiceFlags,
  AcroFieldFlags,
  AcroTextFlags,
  PDFArray,
  type PDFObject,
} from '@cantoo/pdf-lib';
import type { FieldValue, FormField } from '@paperdesk/contracts';

import { lookupDict, lookupValue } from '../document/lookup';
import { decodeText } from '../document/objectText';
import { getOnState } from './buttonStates';
import { findEntry, findNumber, getQualifiedName, hasFlag, type Ancestry } from './fieldEntries';
import type { StoredWidget } from './pageWidgets';

type TypedProperties = Pick<FormField, 'type' | 'value'> & Partial<FormField>;

function listElements(object: PDFObject | undefined): (PDFObject | undefined)[] {
  if (object === undefined) return [];
  if (!(object instanceof PDFArray)) return [object];
  return Array.from({ length: object.size() }, (_, index) => object.lookup(index));
}

function describeText(ancestry: Ancestry): TypedProperties {
  const maxLength = Math.trunc(findNumber(ancestry, 'MaxLen') ?? 0);
  const isMultiline = hasFlag(ancestry, AcroTextFlags.Multiline);
  const formatActions = ancestry.map((dict) => lookupDict(lookupDict(dict, 'AA'), 'F'));
  const formatScript = decodeText(findEntry(formatActions, 'JS'));
  return {
    type: 'text',
    value: decodeText(findEntry(ancestry, 'V')).replace(/\r\n?/g, '\n'),
    maxLength: maxLength > 0 ? maxLength : undefined,
    dateFormat: /AFDate_FormatEx\(\s*"([^"]+)"/.exec(formatScript)?.[1],
    isMultiline,
    isComb: hasFlag(ancestry, AcroTextFlags.Comb) && maxLength > 0 && !isMultiline,
    isPassword: hasFlag(ancestry, AcroTextFlags.Password),
    isNumeric: formatScript.includes('AFNumber_Format'),
    acceptsText: true,
  };
}

function describeChoice(ancestry: Ancestry): TypedProperties {
  const isDropdown = hasFlag(ancestry, AcroChoiceFlags.Combo);
  const isMultiSelect = !isDropdown && hasFlag(ancestry, AcroChoiceFlags.MultiSelect);
  const options = listElements(findEntry(ancestry, 'Opt')).map((option) => {
    const [value = '', label = value] = listElements(option).map(decodeText);
    return { value, label };
  });
  const values = listElements(findEntry(ancestry, 'V')).map(decodeText);
  const selectedValues = options
    .map(({ value }) => value)
    .filter((value) => values.includes(value));
  return {
    type: isDropdown ? 'dropdown' : 'list',
    value: isMultiSelect ? selectedValues : (values[0] ?? ''),
    options,
    isMultiSelect,
    acceptsText: isDropdown && hasFlag(ancestry, AcroChoiceFlags.Edit),
  };
}

function describeButton(ancestry: Ancestry, widgets: readonly StoredWidget[]): TypedProperties {
  const values = [...new Set(widgets.flatMap(({ widget }) => widget.optionValue ?? []))];
  // Readers display /AS, also where it disagrees with /V.
  const selected = widgets.find((stored) => {
    const state = lookupValue(stored.dict, 'AS') ?? findEntry(ancestry, 'V');
    return decodeText(state) === decodeText(getOnState(stored));
  });
  const isRadio = hasFlag(ancestry, AcroButtonFlags.Radio) || values.length > 1;
  const value: FieldValue = isRadio ? (selected?.widget.optionValue ?? '') : selected !== undefined;
  return {
    type: isRadio ? 'radio' : 'checkbox',
    value,
    options: values.map((optionValue) => ({ value: optionValue, label: optionValue })),
  };
}

function describeByType(
  ancestry: Ancestry,
  widgets: readonly StoredWidget[],
): TypedProperties | undefined {
  switch (decodeText(findEntry(ancestry, 'FT'))) {
    case 'Tx':
      return describeText(ancestry);
    case 'Ch':
      return describeChoice(ancestry);
    case 'Sig':
      return { type: 'signature', value: findEntry(ancestry, 'V') !== undefined };
    case 'Btn':
      if (hasFlag(ancestry, AcroButtonFlags.PushButton)) return undefined;
      return describeButton(ancestry, widgets);
    default:
      return undefined;
  }
}

/** Returns undefined for a field that holds no value, such as a push button. */
export function describeField(
  ancestry: Ancestry,
  widgets: readonly StoredWidget[],
): FormField | undefined {
  const properties = describeByType(ancestry, widgets);
  if (properties === undefined) return undefined;
  return {
    name: getQualifiedName(ancestry),
    label: decodeText(findEntry(ancestry, 'TU')).replace(/\s+/g, ' ').trim(),
    options: [],
    isReadOnly: hasFlag(ancestry, AcroFieldFlags.ReadOnly),
    isRequired: hasFlag(ancestry, AcroFieldFlags.Required),
    isMultiline: false,
    isComb: false,
    isPassword: false,
    isNumeric: false,
    isMultiSelect: false,
    acceptsText: false,
    ...properties,
  };
}
