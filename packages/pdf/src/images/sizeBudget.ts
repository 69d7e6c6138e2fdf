import { countBytes } from './imageBytes';
import type { EmbeddableImage } from './sourceImage';

export function getEmbeddedSize({ chunks, profileChunks = [] }: EmbeddableImage): number {
  return countBytes(chunks) + countBytes(profileChunks);
}

/**
 * Returns the largest per-image size at which `imageSizes` sum to at most `budgetBytes`, so that
 * only the largest images are reduced. Returns Infinity if all fit as they are.
 */
export function getImageSizeLimit(imageSizes: readonly number[], budgetBytes: number): number {
  const ascendingSizes = [...imageSizes].sort((first, second) => first - second);
  let remainingBytes = budgetBytes;
  for (const [index, sizeBytes] of ascendingSizes.entries()) {
    const equalShare = Math.floor(remainingBytes / (ascendingSizes.length - index));
    if (sizeBytes > equalShare) return equalShare;
    remainingBytes -= sizeBytes;
  }
  return Infinity;
}
