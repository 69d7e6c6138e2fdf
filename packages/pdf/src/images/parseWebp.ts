import type { Size } from '@paperdesk/geometry';

import { countBytes, createDataView, readAscii, readRange, type Bytes } from './imageBytes';
import { readExifOrientation } from './orientation';
import type { SourceImage } from './sourceImage';

/** A RIFF chunk (RFC 9649, 2.3). */
interface WebpChunk {
  type: string;
  payload: Bytes;
  /** The whole chunk: type, length, payload and padding. */
  bytes: Bytes;
}

const FILE_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const METADATA_CHUNK_TYPES = ['EXIF', 'XMP '];

function readChunks(bytes: Bytes): WebpChunk[] {
  const view = createDataView(bytes);
  const fileLength = CHUNK_HEADER_LENGTH + view.getUint32(4, true);
  const chunks: WebpChunk[] = [];
  let offset = FILE_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= fileLength) {
    const length = view.getUint32(offset + 4, true);
    const payload = readRange(bytes, offset + CHUNK_HEADER_LENGTH, length);
    const end = offset + CHUNK_HEADER_LENGTH + length + (length % 2);
    chunks.push({ type: readAscii(bytes, offset, 4), payload, bytes: bytes.subarray(offset, end) });
    offset = end;
  }
  return chunks;
}

/** Reads the size from an extended, lossless or lossy header (RFC 9649, 2.7 and 3.4; RFC 6386, 9.1). */
function readSize(firstChunk: WebpChunk | undefined): Size {
  if (firstChunk === undefined) throw new Error('the WebP has no chunk');
  const view = createDataView(firstChunk.payload);
  switch (firstChunk.type) {
    case 'VP8X':
      return {
        width: (view.getUint32(3, true) >>> 8) + 1,
        height: (view.getUint32(6, true) >>> 8) + 1,
      };
    case 'VP8L': {
      const bits = view.getUint32(1, true);
      return { width: (bits & 0x3fff) + 1, height: ((bits >>> 14) & 0x3fff) + 1 };
    }
    case 'VP8 ':
      return { width: view.getUint16(6, true) & 0x3fff, height: view.getUint16(8, true) & 0x3fff };
    default:
      throw new Error('the WebP does not start with an image header');
  }
}

export function parseWebp(bytes: Bytes): SourceImage {
  const chunks = readChunks(bytes);
  const imageChunks = chunks
    .filter(({ type }) => !METADATA_CHUNK_TYPES.includes(type))
    .map((chunk) => chunk.bytes);
  const fileHeader = Uint8Array.from(bytes.subarray(0, FILE_HEADER_LENGTH));
  const fileChunks = [fileHeader, ...imageChunks];
  createDataView(fileHeader).setUint32(4, countBytes(fileChunks) - CHUNK_HEADER_LENGTH, true);
  return {
    ...readSize(chunks[0]),
    mimeType: 'image/webp',
    orientation: readExifOrientation(chunks.find(({ type }) => type === 'EXIF')?.payload),
    isLossy: chunks.some(({ type }) => type === 'VP8 '),
    fileChunks,
    embeddable: null,
  };
}
