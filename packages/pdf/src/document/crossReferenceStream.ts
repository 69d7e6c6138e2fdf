/** ISO 32000-2, 7.5.8. pdf-lib's PDFCrossRefStream allocates three arrays for each entry. */
import { type PDFDict, type PDFRawStream, type PDFRef } from '@cantoo/pdf-lib';

import { PNG_FILTER_UP } from './decodeStream';
import { deflateQuickly } from './deflate';
import { forEachEntry } from './lookup';

/** ISO 32000-2, table 18. */
export const ENTRY_TYPE = { free: 0, uncompressed: 1, compressed: 2 } as const;

const FIELD_WIDTHS = [1, 4, 2];
const ROW_BYTES = 7;
const PNG_UP_PREDICTOR = 12;
/** Deflate gains nothing on a shorter stream, and allocates its tables anew. */
const MIN_COMPRESSED_ENTRY_COUNT = 32;

export interface CrossReferenceEntry {
  ref: PDFRef;
  type: (typeof ENTRY_TYPE)[keyof typeof ENTRY_TYPE];
  /** The offset of the object, or the number of its object stream. */
  location: number;
  /** The index of the object in its object stream. */
  memberIndex?: number;
}

function encodeRows(entries: readonly CrossReferenceEntry[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(entries.length * ROW_BYTES));
  entries.forEach(({ ref, type, location, memberIndex }, rowIndex) => {
    const offset = rowIndex * ROW_BYTES;
    view.setUint8(offset, type);
    view.setUint32(offset + 1, location);
    view.setUint16(offset + 5, memberIndex ?? ref.generationNumber);
  });
  return new Uint8Array(view.buffer);
}

function applyPngPredictor(rows: Uint8Array): Uint8Array {
  const encoded = new Uint8Array(rows.length + rows.length / ROW_BYTES);
  let outputOffset = 0;
  rows.forEach((byte, offset) => {
    if (offset % ROW_BYTES === 0) encoded[outputOffset++] = PNG_FILTER_UP;
    encoded[outputOffset++] = offset < ROW_BYTES ? byte : byte - (rows[offset - ROW_BYTES] ?? 0);
  });
  return encoded;
}

/** Returns the first object number and the length of each run of consecutive numbers. */
function listSubsections(entries: readonly CrossReferenceEntry[]): number[] {
  const subsections: [firstObjectNumber: number, entryCount: number][] = [];
  for (const { ref } of entries) {
    const last = subsections.at(-1);
    if (last && last[0] + last[1] === ref.objectNumber) last[1]++;
    else subsections.push([ref.objectNumber, 1]);
  }
  return subsections.flat();
}

/** `entries` must be sorted by object number. */
export function createCrossReferenceStream(
  trailer: PDFDict,
  entries: readonly CrossReferenceEntry[],
): PDFRawStream {
  const { context } = trailer;
  const rows = encodeRows(entries);
  const layout = { Type: 'XRef', W: FIELD_WIDTHS, Index: listSubsections(entries) };
  const stream =
    entries.length < MIN_COMPRESSED_ENTRY_COUNT
      ? context.stream(rows, layout)
      : context.stream(deflateQuickly(applyPngPredictor(rows)), {
          ...layout,
          Filter: 'FlateDecode',
          DecodeParms: { Predictor: PNG_UP_PREDICTOR, Columns: ROW_BYTES },
        });
  forEachEntry(trailer, (key, value) => stream.dict.set(key, value));
  return stream;
}
