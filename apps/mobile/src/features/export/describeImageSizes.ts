import type { ImageSize } from '../../library/export/imagePlan';
import { formatCount } from '../../ui/format';

function getLargestSize(sizes: readonly ImageSize[]): ImageSize {
  return sizes.reduce((largest, size) =>
    size.width * size.height > largest.width * largest.height ? size : largest,
  );
}

function formatSizes(sizes: readonly ImageSize[]): string {
  const { width, height } = getLargestSize(sizes);
  const areEqual = sizes.every((size) => size.width === width && size.height === height);
  return `${areEqual ? '' : 'up to '}${width} × ${height} pixels`;
}

/** Returns the text that tells the user what an export at `scale` will produce. */
export function describeImageSizes(sizes: readonly ImageSize[], scale: number): string {
  if (sizes.length === 0) return 'Select the pages to export.';
  const summary = `${formatCount(sizes.length, 'image')} of ${formatSizes(sizes)}.`;
  const reducedSizes = sizes.filter(({ isReduced }) => isReduced);
  if (reducedSizes.length === 0) return summary;
  const pageText = formatCount(reducedSizes.length, 'page');
  return `${summary} ${pageText} would be too large at ${scale}x and will be reduced to ${formatSizes(reducedSizes)}.`;
}
