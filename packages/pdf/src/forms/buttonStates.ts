/** The states of check boxes and radio buttons (ISO 32000-2, 12.7.5.2). */
import { PDFName } from '@cantoo/pdf-lib';

import { lookupDict, lookupDicts, lookupElements } from '../document/lookup';
import { decodeText } from './fieldEntries';
import type { StoredWidget } from './pageWidgets';

export const OFF_STATE = PDFName.of('Off');
const DEFAULT_ON_STATE = PDFName.of('Yes');

export function getOnState({ dict }: StoredWidget): PDFName {
  const appearances = lookupDict(dict, 'AP');
  const states = ['N', 'D'].flatMap((key) => lookupDict(appearances, key)?.keys() ?? []);
  return states.find((state) => state !== OFF_STATE) ?? DEFAULT_ON_STATE;
}

function readOptionText({ dict, fieldDict }: StoredWidget): string {
  const kidIndex = Math.max(0, lookupDicts(fieldDict, 'Kids').indexOf(dict));
  return decodeText(dict.context.lookup(lookupElements(fieldDict, 'Opt')[kidIndex]));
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
