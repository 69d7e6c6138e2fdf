import { PDFArray, PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import type { LeafMapper } from './reachableObjects';

/**
 * Returns the PDF syntax of `object`, which must not be a stream, with one byte per character.
 * `mapLeaf` replaces each value that is not a container. pdf-lib needs a copy and three traversals
 * for the same result.
 */
export function formatObject(object: PDFObject, mapLeaf: LeafMapper = (leaf) => leaf): string {
  if (object instanceof PDFDict) {
    let entries = '';
    object.asMap().forEach((value, key) => {
      entries += `${key.asString()} ${formatObject(value, mapLeaf)}\n`;
    });
    return `<<${entries}>>`;
  }
  if (!(object instanceof PDFArray)) return mapLeaf(object).toString();
  let elements = '';
  for (let index = 0; index < object.size(); index++) {
    elements += `${formatObject(object.get(index), mapLeaf)} `;
  }
  return `[${elements}]`;
}
