/** The states of check boxes and radio buttons (ISO 32000-2, 12.7.5.2). */
import { AcroButtonFlags, PDFName } from '@cantoo/pdf-lib';

import { lookupDict, lookupDicts, lookupElements } from '../document/lookup';
import { decodeText } from '../document/objectText';
import { hasFlag } from './fieldEntries';
import type { StoredWidget } from './pageWidgets';

export const OFF_STATE = PDFName.of('Off');
const DEFAULT_ON_STATE = PDFName.of('Yes');

function getKidIndex({ dict, fieldDict }: StoredWidget): number {
  return Math.max(0, lookupDicts(fieldDict, 'Kids').indexOf(dict));
}

export function getOnState(stored: StoredWidget): PDFName {
  const appearances = lookupDict(stored.dict, 'AP');
  const states = ['N', 'D'].flatMap((key) => lookupDict(appearances, key)?.keys() ?? []);
  const onState = states.find((state) => state !== OFF_STATE);
  if (onState) return onState;
  const isRadio = hasFlag([stored.fieldDict], AcroButtonFlags.Radio);
  return isRadio ? PDFName.of(String(getKidIndex(stored))) : DEFAULT_ON_STATE;
}

function readOptionText(stored: StoredWidget): string {
  const option = lookupElements(stored.fieldDict, 'Opt')[getKidIndex(stored)];
  return decodeText(stored.dict.context.lookup(option));
}

/** Returns one field's widgets with `optionValue`: from /Opt if that tells the states apart. */
export function addOptionValues(widgets: readonly StoredWidget[]): StoredWidget[] {
  const stateNames = widgets.map((stored) => decodeText(getOnState(stored)));
  const optionTexts = widgets.map(readOptionText);
  const isDistinct = new Set(optionTexts).size === new Set(stateNames).size;
  const values = isDistinct && !optionTexts.includes('') ? optionTexts : stateNames;
  return widgets.map((stored, index) => ({
    ...stored,
    widget: { ...stored.widget, optionValue: values[index] },
  }));
}
