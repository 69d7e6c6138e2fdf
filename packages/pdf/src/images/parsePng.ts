import crc32 from 'crc-32';
import { unzlibSync } from 'fflate';

import { isUsableProfile } from './colorProfile';
import { createDataView, readAscii, readRange, type Bytes } from './imageBytes';
import { readExifOrientation } from './orientation';
import type { ComponentCount, EmbeddableImage, SourceImage } from './sourceImage';

interface PngChunk {
  type: string;
  payload: Bytes;
  /** The whole chunk: length, type, payload and CRC. */
  bytes: Bytes;
}

const SIGNATURE_LENGTH = 8;
const CHUNK_OVERHEAD = 12;

/** The chunks that determine the pixels and their colors. */
const IMAGE_CHUNK_TYPES = ['IHDR', 'iCCP', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

const GRAYSCALE = 0;
const TRUECOLOR = 2;
const INDEXED = 3;

function readChunks(bytes: Bytes): PngChunk[] {
  const view = createDataView(bytes);
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE_LENGTH;
  while (chunks.at(-1)?.type !== 'IEND') {
    const chunk = readRange(bytes, offset, view.getUint32(offset) + CHUNK_OVERHEAD);
    chunks.push({ type: readAscii(chunk, 4, 4), payload: chunk.subarray(8, -4), bytes: chunk });
    offset += chunk.length;
  }
  return chunks;
}

function hasValidCrc({ bytes }: PngChunk): boolean {
  return crc32.buf(bytes.subarray(4, -4)) === createDataView(bytes).getInt32(bytes.length - 4);
}

function findPayload(chunks: PngChunk[], type: string): Bytes | undefined {
  return chunks.find((chunk) => chunk.type === type && hasValidCrc(chunk))?.payload;
}

function readColorProfile(chunks: PngChunk[], componentCount: ComponentCount): Bytes[] | undefined {
  const payload = findPayload(chunks, 'iCCP');
  if (payload === undefined) return undefined;
  try {
    // The profile follows its null-terminated name and the compression method.
    const profileChunks = [unzlibSync(payload.subarray(payload.indexOf(0) + 2))];
    return isUsableProfile(profileChunks, componentCount) ? profileChunks : undefined;
  } catch {
    return undefined;
  }
}

/** Returns null for transparency and interlacing, which FlateDecode cannot express. */
function createEmbeddableImage(chunks: PngChunk[], header: DataView): EmbeddableImage | null {
  const colorType = header.getUint8(9);
  const isInterlaced = header.getUint8(12) !== 0;
  const palette = colorType === INDEXED ? findPayload(chunks, 'PLTE') : undefined;
  const hasOnlyColors = colorType === GRAYSCALE || colorType === TRUECOLOR || palette !== undefined;
  if (!hasOnlyColors || isInterlaced || findPayload(chunks, 'tRNS')) return null;

  const componentCount = colorType === GRAYSCALE ? 1 : 3;
  return {
    width: header.getUint32(0),
    height: header.getUint32(4),
    compression: 'png',
    chunks: chunks.filter(({ type }) => type === 'IDAT').map(({ payload }) => payload),
    bitsPerComponent: header.getUint8(8),
    componentCount,
    palette,
    profileChunks: readColorProfile(chunks, componentCount),
  };
}

export function parsePng(bytes: Bytes): SourceImage {
  const chunks = readChunks(bytes);
  const headerPayload = findPayload(chunks, 'IHDR');
  const dataChunks = chunks.filter(({ type }) => type === 'IDAT');
  if (headerPayload === undefined || dataChunks.length === 0 || !dataChunks.every(hasValidCrc)) {
    throw new Error('an IHDR or IDAT chunk of the PNG is missing or fails its CRC');
  }
  const header = createDataView(headerPayload);
  const imageChunks = chunks.filter(({ type }) => IMAGE_CHUNK_TYPES.includes(type));
  return {
    width: header.getUint32(0),
    height: header.getUint32(4),
    mimeType: 'image/png',
    orientation: readExifOrientation(findPayload(chunks, 'eXIf')),
    isLossy: false,
    fileChunks: [bytes.subarray(0, SIGNATURE_LENGTH), ...imageChunks.map((chunk) => chunk.bytes)],
    embeddable: createEmbeddableImage(chunks, header),
  };
}
