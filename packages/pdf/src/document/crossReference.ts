/** Finds the current version of each object (ISO 32000-2, 7.5.4 to 7.5.8), as PDFium does. */
import {
  arrayAsString,
  PDFContext,
  PDFDict,
  PDFHeader,
  PDFName,
  PDFRawStream,
  PDFXRefStreamParser,
} from '@cantoo/pdf-lib';

import { decodeStream } from './decodeStream';
import { lookupNumber } from './lookup';
import { ObjectReader } from './objectReader';

/** PDFium accepts a header at offsets up to 1,024 and `startxref` in the last 4,096 bytes. */
const HEADER_SEARCH_BYTES = 1024 + '%PDF-1.7'.length;
const TRAILER_SEARCH_BYTES = 4096;

type ObjectLocation =
  | { kind: 'free' }
  | { kind: 'uncompressed'; offset: number }
  | { kind: 'compressed'; objectStreamNumber: number };

export type SectionKind = 'table' | 'stream';

interface Section {
  kind: SectionKind;
  offset: number;
  trailer: PDFDict;
  /** By object number. */
  locations: Map<number, ObjectLocation>;
}

/** The newest section, with the `locations` of all sections. */
export interface CrossReference extends Section {
  header: PDFHeader;
  /** The number of bytes before `%PDF`. All other offsets are relative to it. */
  headerOffset: number;
  /** The lowest object number above all that the file has used. */
  size: number;
}

function readStreamSection(reader: ObjectReader, offset: number): Section {
  const stream = reader.seek(offset).readIndirectObject();
  if (!(stream instanceof PDFRawStream)) {
    throw new SyntaxError(`expected a cross-reference stream at offset ${offset}`);
  }
  const decodedStream = PDFRawStream.of(stream.dict, decodeStream(stream));
  decodedStream.dict.delete(PDFName.of('Filter'));

  const locations = new Map<number, ObjectLocation>();
  for (const entry of PDFXRefStreamParser.forStream(decodedStream).parseIntoContext()) {
    const { objectNumber } = entry.ref;
    if (entry.deleted || entry.offset === 0) {
      locations.set(objectNumber, { kind: 'free' });
    } else if (entry.inObjectStream) {
      locations.set(objectNumber, { kind: 'compressed', objectStreamNumber: entry.offset });
    } else {
      locations.set(objectNumber, { kind: 'uncompressed', offset: entry.offset });
    }
  }
  return { kind: 'stream', offset, trailer: stream.dict, locations };
}

function readTableLocations(reader: ObjectReader): Section['locations'] {
  const locations = new Map<number, ObjectLocation>();
  while (!reader.acceptKeyword('trailer')) {
    const firstObjectNumber = reader.readInteger();
    const endObjectNumber = firstObjectNumber + reader.readInteger();
    for (let objectNumber = firstObjectNumber; objectNumber < endObjectNumber; objectNumber++) {
      const offset = reader.readInteger();
      reader.readInteger(); // The generation number.
      if (reader.acceptKeyword('n')) {
        // Quartz lists unused object numbers as in use at offset 0.
        locations.set(
          objectNumber,
          offset > 0 ? { kind: 'uncompressed', offset } : { kind: 'free' },
        );
      } else {
        // PDFium ignores a table's free entries: it still displays such an object if referenced.
        reader.expectKeyword('f');
      }
    }
  }
  return locations;
}

function readSection(reader: ObjectReader, offset: number): Section {
  if (!reader.seek(offset).acceptKeyword('xref')) return readStreamSection(reader, offset);

  const locations = readTableLocations(reader);
  const trailer = reader.parseObject();
  if (!(trailer instanceof PDFDict)) {
    throw new SyntaxError(`the cross-reference table at offset ${offset} has no trailer`);
  }
  // A hybrid-reference table omits the compressed objects or marks them as free (7.5.8.4).
  const streamOffset = lookupNumber(trailer, 'XRefStm');
  if (streamOffset) {
    for (const [objectNumber, location] of readStreamSection(reader, streamOffset).locations) {
      if (locations.get(objectNumber)?.kind !== 'uncompressed') {
        locations.set(objectNumber, location);
      }
    }
  }
  return { kind: 'table', offset, trailer, locations };
}

function mergePreviousSections(reader: ObjectReader, newestSection: Section): void {
  const visitedOffsets = new Set<number>();
  let offset = lookupNumber(newestSection.trailer, 'Prev');
  while (offset) {
    if (visitedOffsets.has(offset)) throw new SyntaxError(`/Prev ${offset} forms a cycle`);
    visitedOffsets.add(offset);
    const { locations, trailer } = readSection(reader, offset);
    for (const [objectNumber, location] of locations) {
      if (!newestSection.locations.has(objectNumber)) {
        newestSection.locations.set(objectNumber, location);
      }
    }
    offset = lookupNumber(trailer, 'Prev');
  }
}

function verifyOffsets(reader: ObjectReader, { locations }: Section): void {
  for (const [objectNumber, location] of locations) {
    if (location.kind !== 'uncompressed') continue;
    if (reader.seek(location.offset).readObjectHeader() !== objectNumber) {
      throw new SyntaxError(`object ${objectNumber} is not at offset ${location.offset}`);
    }
  }
}

function computeSize({ trailer, locations }: Section): number {
  let size = lookupNumber(trailer, 'Size') ?? 0;
  for (const objectNumber of locations.keys()) size = Math.max(size, objectNumber + 1);
  return size;
}

/** Returns null if the file is encrypted or its cross-reference sections are damaged. */
export function readCrossReference(bytes: Uint8Array, context: PDFContext): CrossReference | null {
  const header = /%PDF-(\d)\.(\d)/.exec(arrayAsString(bytes.subarray(0, HEADER_SEARCH_BYTES)));
  const pointer = /^.*startxref\s+(\d+)/s.exec(
    arrayAsString(bytes.subarray(-TRAILER_SEARCH_BYTES)),
  );
  if (header === null || pointer === null) return null;

  const reader = new ObjectReader(bytes.subarray(header.index), context);
  try {
    const section = readSection(reader, Number(pointer[1]));
    const { trailer } = section;
    if (trailer.has(PDFName.of('Encrypt')) || !trailer.has(PDFName.of('Root'))) return null;
    mergePreviousSections(reader, section);
    verifyOffsets(reader, section);
    return {
      ...section,
      header: PDFHeader.forVersion(Number(header[1]), Number(header[2])),
      headerOffset: header.index,
      size: computeSize(section),
    };
  } catch {
    return null;
  }
}

/** Returns whether `editDocument` appends an additive edit to `bytes` or has to rewrite them. */
export function supportsIncrementalUpdate(bytes: Uint8Array): boolean {
  return readCrossReference(bytes, PDFContext.create()) !== null;
}
