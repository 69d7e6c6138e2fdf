/**
 * Only content streams may name a color space resource (ISO 32000-2, 8.6.3), but viewers also resolve
 * such a name in an image, a shading, a group or another color space.
 */
import { PDFArray, PDFDict, PDFName, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupValue } from '../document/lookup';

/** These apply without being named (ISO 32000-2, 8.6.5.6). */
export const DEFAULT_COLOR_SPACE_NAMES = ['DefaultGray', 'DefaultRGB', 'DefaultCMYK'].map(getName);

/** The entries that hold a color space, or an object that has one. */
const COLOR_SPACE_KEYS = ['ColorSpace', 'CS', 'Group', 'Shading', 'SMask'];

function listChildren(object: PDFObject | undefined): (PDFObject | undefined)[] {
  if (object instanceof PDFArray) return object.asArray().map((_, index) => object.lookup(index));
  const dict = object instanceof PDFStream ? object.dict : object;
  return dict instanceof PDFDict ? COLOR_SPACE_KEYS.map((key) => lookupValue(dict, key)) : [];
}

/** Returns the names in the color spaces of `root`, which is a page or a resource. */
export function listColorSpaceNames(root: PDFObject): PDFName[] {
  const objects = new Set<PDFObject | undefined>([root]);
  // The iteration also visits the objects that it adds, each once.
  for (const object of objects) {
    for (const child of listChildren(object)) objects.add(child);
  }
  return [...objects].filter((object) => object instanceof PDFName);
}
