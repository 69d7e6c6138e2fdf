import {
  decodePDFRawStream,
  PDFArray,
  PDFContentStream,
  PDFDict,
  PDFName,
  type PDFObject,
  PDFRawStream,
} from '@cantoo/pdf-lib';

import { lookupNumber } from './lookup';

const NO_PREDICTOR = 1;
const FIRST_PNG_PREDICTOR = 10;
const PNG_FILTER_NONE = 0;
export const PNG_FILTER_UP = 2;

function reversePngPredictor(encoded: Uint8Array, columnCount: number): Uint8Array {
  const rowCount = Math.floor(encoded.length / (columnCount + 1));
  const decoded = new Uint8Array(rowCount * columnCount);
  let [inputOffset, outputOffset] = [0, 0];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const filterType = encoded[inputOffset++];
    if (filterType !== PNG_FILTER_NONE && filterType !== PNG_FILTER_UP) {
      throw new RangeError(`unsupported PNG filterType ${filterType}`);
    }
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const prediction = filterType === PNG_FILTER_UP ? decoded[outputOffset - columnCount] : 0;
      decoded[outputOffset++] = (encoded[inputOffset++] ?? 0) + (prediction ?? 0);
    }
  }
  return decoded;
}

/**
 * Decodes a stream that is not an image. pdf-lib ignores /Predictor (ISO 32000-2, 7.4.4.4), so this
 * reverses the one that cross-reference streams use, and throws for any other.
 */
export function decodeStream(stream: PDFRawStream): Uint8Array {
  const bytes = decodePDFRawStream(stream).decode();
  const entry = stream.dict.lookup(PDFName.of('DecodeParms'));
  const parameters = entry instanceof PDFArray ? entry.lookup(entry.size() - 1) : entry;
  if (!(parameters instanceof PDFDict)) return bytes;

  const predictor = lookupNumber(parameters, 'Predictor') ?? NO_PREDICTOR;
  if (predictor === NO_PREDICTOR) return bytes;
  if (predictor < FIRST_PNG_PREDICTOR) throw new RangeError(`unsupported predictor ${predictor}`);
  return reversePngPredictor(bytes, lookupNumber(parameters, 'Columns') ?? 1);
}

/** Returns no bytes if `stream` is not a stream or cannot be decoded. */
export function decodeContentStream(stream: PDFObject | undefined): Uint8Array {
  if (stream instanceof PDFContentStream) return stream.getUnencodedContents();
  try {
    return stream instanceof PDFRawStream ? decodeStream(stream) : new Uint8Array();
  } catch {
    return new Uint8Array();
  }
}
