import { type PDFContext, type PDFObject, PDFRawStream, PDFRef } from '@cantoo/pdf-lib';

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

/**
 * Makes `context` load each object when it is first used, so that the time and memory of an edit
 * do not grow with the parts of the file that it leaves alone. PDFContext cannot be subclassed,
 * so this decorates its public methods that resolve a reference.
 */
export function enableLazyLoading(context: PDFContext, loadObject: ObjectLoader): void {
  const lookupLoadedObject = context.lookup.bind(context);
  const requestedRefs = new Set<PDFRef>();

  function ensureLoaded(ref: unknown): void {
    if (!(ref instanceof PDFRef) || requestedRefs.has(ref)) return;
    requestedRefs.add(ref);
    const object = lookupLoadedObject(ref) ?? loadObject(ref.objectNumber);
    if (object !== undefined) context.assign(ref, object);
  }

  function decorateMethod<Method extends CallableFunction>(method: Method): Method {
    return new Proxy(method, {
      apply(target, _receiver, args) {
        ensureLoaded(args[0]);
        return Reflect.apply(target, context, args);
      },
    });
  }

  context.lookup = decorateMethod(context.lookup);
  context.lookupMaybe = decorateMethod(context.lookupMaybe);
  context.delete = decorateMethod(context.delete);
}
