import { createDataView, readRange, type Bytes } from './imageBytes';

/** A marker segment (ITU-T T.81, B.1.1.4). Both fields are views of the file. */
export interface JpegSegment {
  marker: number;
  /** The parameters after the length field. */
  payload: Bytes;
  /** The whole segment, with the entropy-coded data that follows a scan header. */
  bytes: Bytes;
}

export const START_OF_IMAGE = 0xd8;
export const END_OF_IMAGE = 0xd9;
export const START_OF_SCAN = 0xda;

const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;

/** Skips entropy-coded data with its stuffed zeros and restart markers, and fill bytes. */
function findMarker(bytes: Bytes, startOffset: number): number {
  let offset = bytes.indexOf(0xff, startOffset);
  while (offset !== -1) {
    const code = bytes[offset + 1] ?? 0;
    if (code !== 0 && code !== 0xff && (code < FIRST_RESTART || code > LAST_RESTART)) return offset;
    offset = bytes.indexOf(0xff, offset + 1);
  }
  throw new RangeError('the JPEG ends before its end-of-image marker');
}

/**
 * Returns the segments between the start and the end of the first image. Phones append videos,
 * depth maps and gain maps after it, so its end is found only by reading every scan.
 */
export function readJpegSegments(bytes: Bytes): JpegSegment[] {
  const view = createDataView(bytes);
  const segments: JpegSegment[] = [];
  let offset = findMarker(bytes, 2);
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    const marker = view.getUint8(offset + 1);
    const length = view.getUint16(offset + 2);
    if (marker < 0xc0 || marker === START_OF_IMAGE || length < 2) {
      throw new Error(`invalid JPEG segment at offset ${offset}`);
    }
    const payload = readRange(bytes, offset + 4, length - 2);
    const payloadEnd = offset + 2 + length;
    const nextOffset = findMarker(bytes, payloadEnd);
    const end = marker === START_OF_SCAN ? nextOffset : payloadEnd;
    segments.push({ marker, payload, bytes: bytes.subarray(offset, end) });
    offset = nextOffset;
  }
  return segments;
}
