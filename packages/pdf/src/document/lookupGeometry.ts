import { PDFNumber, type PDFDict } from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import { getBoundingRect } from '@paperdesk/geometry';

import { lookupElements } from './lookup';

export function lookupNumbers(dict: PDFDict, key: string): number[] {
  return lookupElements(dict, key)
    .map((element) => dict.context.lookup(element))
    .flatMap((value) => (value instanceof PDFNumber ? value.asNumber() : []));
}

export function hasAnyFlag(dict: PDFDict | undefined, key: string, flags: number): boolean {
  return dict !== undefined && lookupNumbers(dict, key).some((value) => value & flags);
}

export function lookupRect(dict: PDFDict, key: string): Rect {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = lookupNumbers(dict, key);
  return getBoundingRect([
    [x1, y1],
    [x2, y2],
  ]);
}
