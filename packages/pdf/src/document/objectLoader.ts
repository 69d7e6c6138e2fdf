import { type PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

import type { CrossReference } from './crossReference';
import { decodeStream } from './decodeStream';
import { lookupNumber } from './lookup';
import { ObjectReader } from './objectReader';

/** Parses an object anew on each call. Returns undefined for a free object; throws if malformed. */
export type ObjectLoader = (objectNumber: number) => PDFObject | undefined;

/** ISO 32000-2, 7.5.7. */
function createObjectStreamLoader(stream: PDFRawStream): ObjectLoader {
  const reader = new ObjectReader(decodeStream(stream), stream.dict.context);
  const firstOffset = lookupNumber(stream.dict, 'First') ?? 0;
  const objectCount = lookupNumber(stream.dict, 'N') ?? 0;
  const offsets = new Map<number, number>();
  for (let index = 0; index < objectCount; index++) {
    offsets.set(reader.readInteger(), firstOffset + reader.readInteger());
  }
  return (objectNumber) => {
    const offset = offsets.get(objectNumber);
    if (offset === undefined) throw new SyntaxError(`object ${objectNumber} is not in its stream`);
    return reader.seek(offset).parseObject();
  };
}

export function createObjectLoader(
  bytes: Uint8Array,
  { headerOffset, locations, trailer }: CrossReference,
): ObjectLoader {
  const reader = new ObjectReader(bytes.subarray(headerOffset), trailer.context);
  const objectStreamLoaders = new Map<number, ObjectLoader>();

  function getObjectStreamLoader(objectNumber: number): ObjectLoader {
    let loader = objectStreamLoaders.get(objectNumber);
    if (loader === undefined) {
      const stream = loadObject(objectNumber);
      if (!(stream instanceof PDFRawStream)) {
        throw new SyntaxError(`object ${objectNumber} is not an object stream`);
      }
      loader = createObjectStreamLoader(stream);
      objectStreamLoaders.set(objectNumber, loader);
    }
    return loader;
  }

  function loadObject(objectNumber: number): PDFObject | undefined {
    const location = locations.get(objectNumber);
    if (location === undefined || location.kind === 'free') return undefined;
    return location.kind === 'compressed'
      ? getObjectStreamLoader(location.objectStreamNumber)(objectNumber)
      : reader.seek(location.offset).readIndirectObject();
  }

  return loadObject;
}
