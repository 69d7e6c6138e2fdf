import { countBytes, createDataView, readAscii, type Bytes } from './imageBytes';
import type { ComponentCount } from './sourceImage';

/** ICC.1, 7.2.6. */
const COLOR_SPACE_OFFSET = 16;
const COLOR_SPACE_SIGNATURES = { 1: 'GRAY', 3: 'RGB ', 4: 'CMYK' };

/** Returns false for a profile that is incomplete or for another color space. Viewers ignore it. */
export function isUsableProfile(chunks: readonly Bytes[], componentCount: ComponentCount): boolean {
  const [header] = chunks;
  return (
    header !== undefined &&
    readAscii(header, COLOR_SPACE_OFFSET, 4) === COLOR_SPACE_SIGNATURES[componentCount] &&
    createDataView(header).getUint32(0) <= countBytes(chunks)
  );
}
