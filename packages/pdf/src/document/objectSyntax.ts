/** Writes direct objects (ISO 32000-2, 7.3). pdf-lib needs a copy and three traversals for that. */
import { PDFArray, PDFDict, PDFName, type PDFObject, type PDFStream } from '@cantoo/pdf-lib';

import type { ByteBuffer } from './byteBuffer';
import { forEachEntry, isPdfString } from './lookup';
import type { LeafMapper } from './reachableObjects';

export function keepLeaf(leaf: PDFObject): PDFObject {
  return leaf;
}

function writeEntries(
  buffer: ByteBuffer,
  dict: PDFDict,
  mapLeaf: LeafMapper,
  omittedKey?: PDFName,
): void {
  forEachEntry(dict, (key, value) => {
    if (key === omittedKey) return;
    buffer.writeText(key.asString());
    writeValue(buffer, value, mapLeaf);
  });
}

/**
 * `object` must not be a stream. `mapLeaf` replaces each value that is not a container.
 * `separator` precedes a value that does not begin with a delimiter.
 */
export function writeValue(
  buffer: ByteBuffer,
  object: PDFObject,
  mapLeaf: LeafMapper,
  separator = ' ',
): void {
  if (object instanceof PDFDict) {
    buffer.writeText('<<');
    writeEntries(buffer, object, mapLeaf);
    buffer.writeText('>>');
  } else if (object instanceof PDFArray) {
    buffer.writeText('[');
    for (let index = 0; index < object.size(); index++) {
      writeValue(buffer, object.get(index), mapLeaf, index === 0 ? '' : ' ');
    }
    buffer.writeText(']');
  } else {
    const leaf = mapLeaf(object);
    if (!(leaf instanceof PDFName || isPdfString(leaf))) buffer.writeText(separator);
    buffer.writeText(leaf.toString());
  }
}

/** Writes the dictionary of `stream` with the /Length of its current contents. */
export function writeStreamDict(buffer: ByteBuffer, stream: PDFStream, mapLeaf: LeafMapper): void {
  buffer.writeText('<<');
  writeEntries(buffer, stream.dict, mapLeaf, PDFName.Length);
  buffer.writeText(`/Length ${stream.getContentsSize()}>>`);
}
