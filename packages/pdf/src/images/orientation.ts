import { multiplyMatrices, normalizeRotation, type Matrix, type Size } from '@paperdesk/geometry';

import { createDataView, hasPrefix, type Bytes } from './imageBytes';

/**
 * Maps the unit square of the stored image onto that of the upright image, with y upward as in
 * image space (ISO 32000-2, 8.9.4).
 */
export type Orientation = Matrix;

export const EXIF_PREFIX = 'Exif\0';

export const UPRIGHT: Orientation = [1, 0, 0, 1, 0, 0];
const CLOCKWISE_QUARTER_TURN: Orientation = [0, -1, 1, 0, 0, 1];
const EXIF_ORIENTATIONS: Record<number, Orientation> = {
  1: UPRIGHT,
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: CLOCKWISE_QUARTER_TURN,
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

const ORIENTATION_TAG = 0x0112;
const LONG_TYPE = 4;
const DIRECTORY_ENTRY_LENGTH = 12;

/** Reads the first image file directory (TIFF 6.0, section 2). Returns 0 if it lacks the tag. */
function readOrientationTag(tiff: Bytes): number {
  const view = createDataView(tiff);
  const isLittleEndian = hasPrefix(tiff, 'II');
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const offset = directoryOffset + 2 + entryIndex * DIRECTORY_ENTRY_LENGTH;
    if (view.getUint16(offset, isLittleEndian) !== ORIENTATION_TAG) continue;
    return view.getUint16(offset + 2, isLittleEndian) === LONG_TYPE
      ? view.getUint32(offset + 8, isLittleEndian)
      : view.getUint16(offset + 8, isLittleEndian);
  }
  return 0;
}

/** Missing or damaged EXIF data, and a value outside 1 to 8, leave the image as it is stored. */
export function readExifOrientation(exif: Bytes | undefined): Orientation {
  if (exif === undefined) return UPRIGHT;
  // JPEG requires the prefix and one padding byte. Some writers add them in PNG and WebP too.
  const tiff = hasPrefix(exif, EXIF_PREFIX) ? exif.subarray(EXIF_PREFIX.length + 1) : exif;
  try {
    return EXIF_ORIENTATIONS[readOrientationTag(tiff)] ?? UPRIGHT;
  } catch {
    return UPRIGHT;
  }
}

/** Returns `orientation` followed by a clockwise rotation by a multiple of 90 degrees. */
export function rotateOrientation(orientation: Orientation, rotationDegrees: number): Orientation {
  const quarterTurnCount = normalizeRotation(rotationDegrees) / 90;
  const quarterTurns = Array.from({ length: quarterTurnCount }, () => CLOCKWISE_QUARTER_TURN);
  return quarterTurns.reduce(multiplyMatrices, orientation);
}

export function getUprightSize({ width, height }: Size, orientation: Orientation): Size {
  const swapsAxes = orientation[0] === 0;
  return swapsAxes ? { width: height, height: width } : { width, height };
}
