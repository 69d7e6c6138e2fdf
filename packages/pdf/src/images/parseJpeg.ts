import type { Size } from '@paperdesk/geometry';

import { isUsableProfile } from './colorProfile';
import { createDataView, hasPrefix, type Bytes } from './imageBytes';
import {
  END_OF_IMAGE,
  readJpegSegments,
  START_OF_IMAGE,
  START_OF_SCAN,
  type JpegSegment,
} from './jpegSegments';
import { EXIF_PREFIX, readExifOrientation } from './orientation';
import type { ComponentCount, EmbeddableImage, SourceImage } from './sourceImage';

/** Baseline, extended and progressive Huffman coding: the processes that PDF readers decode. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const HUFFMAN_TABLES = 0xc4;
const QUANTIZATION_TABLES = 0xdb;
const RESTART_INTERVAL = 0xdd;
const IMAGE_DATA_MARKERS = [
  ...FRAME_MARKERS,
  HUFFMAN_TABLES,
  QUANTIZATION_TABLES,
  RESTART_INTERVAL,
  START_OF_SCAN,
];

const APPLICATION_SEGMENTS = {
  jfif: { marker: 0xe0, prefix: 'JFIF\0' },
  exif: { marker: 0xe1, prefix: EXIF_PREFIX },
  colorProfile: { marker: 0xe2, prefix: 'ICC_PROFILE\0' },
  adobe: { marker: 0xee, prefix: 'Adobe' },
};

/** Declares YCbCr. It replaces the file's own JFIF segment, which can hold a thumbnail. */
const JFIF_SEGMENT = Uint8Array.of(0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0);

/** Offsets in a profile segment's payload (ICC.1, B.4). */
const SEQUENCE_NUMBER_OFFSET = 12;
const PROFILE_DATA_OFFSET = 14;

function findSegments(
  segments: JpegSegment[],
  kind: keyof typeof APPLICATION_SEGMENTS,
): JpegSegment[] {
  const { marker, prefix } = APPLICATION_SEGMENTS[kind];
  return segments.filter(
    (segment) => segment.marker === marker && hasPrefix(segment.payload, prefix),
  );
}

function readFrameHeader(segments: JpegSegment[]): Size & { componentCount: ComponentCount } {
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  const markers = segments.map(({ marker }) => marker);
  if (!frame || !markers.includes(QUANTIZATION_TABLES) || !markers.includes(START_OF_SCAN)) {
    throw new Error('the JPEG has no complete Huffman-coded DCT frame');
  }
  const view = createDataView(frame.payload);
  const [precision, componentCount] = [view.getUint8(0), view.getUint8(5)];
  if (precision !== 8 || (componentCount !== 1 && componentCount !== 3 && componentCount !== 4)) {
    throw new Error(`unsupported JPEG with ${componentCount} components of ${precision} bits`);
  }
  return { height: view.getUint16(1), width: view.getUint16(3), componentCount };
}

function readColorProfile(
  profileSegments: JpegSegment[],
  componentCount: ComponentCount,
): Bytes[] | undefined {
  const getSequenceNumber = (payload: Bytes): number => payload[SEQUENCE_NUMBER_OFFSET] ?? 0;
  const chunks = profileSegments
    .map(({ payload }) => payload)
    .sort((first, second) => getSequenceNumber(first) - getSequenceNumber(second))
    .map((payload) => payload.subarray(PROFILE_DATA_OFFSET));
  return isUsableProfile(chunks, componentCount) ? chunks : undefined;
}

/** `chunks` must come from `parseJpeg`, which returns one for each segment. */
export function removeColorProfile(chunks: readonly Bytes[]): Bytes[] {
  return chunks.filter((chunk) => chunk[1] !== APPLICATION_SEGMENTS.colorProfile.marker);
}

/** Keeps an allowlist of segments: those that determine the pixels and their colors. */
export function parseJpeg(bytes: Bytes): SourceImage & { embeddable: EmbeddableImage } {
  const segments = readJpegSegments(bytes);
  const { width, height, componentCount } = readFrameHeader(segments);
  const profileSegments = findSegments(segments, 'colorProfile');
  const adobeSegments = findSegments(segments, 'adobe');
  const dataSegments = segments.filter(({ marker }) => IMAGE_DATA_MARKERS.includes(marker));
  const chunks = [
    Uint8Array.of(0xff, START_OF_IMAGE),
    ...(findSegments(segments, 'jfif').length > 0 ? [JFIF_SEGMENT] : []),
    ...[...profileSegments, ...adobeSegments, ...dataSegments].map((segment) => segment.bytes),
    Uint8Array.of(0xff, END_OF_IMAGE),
  ];
  return {
    width,
    height,
    mimeType: 'image/jpeg',
    orientation: readExifOrientation(findSegments(segments, 'exif')[0]?.payload),
    isLossy: true,
    fileChunks: chunks,
    embeddable: {
      width,
      height,
      compression: 'jpeg',
      chunks,
      bitsPerComponent: 8,
      componentCount,
      profileChunks: readColorProfile(profileSegments, componentCount),
      // Files with Adobe's segment store CMYK and YCCK with 0 as full ink coverage.
      isInvertedCmyk: componentCount === 4 && adobeSegments.length > 0,
    },
  };
}
