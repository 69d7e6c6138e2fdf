/**
 * Separates blank paper from pictures and filled areas, which must not be whitened like a shadow.
 * A shadow has nearly the paper's hue, and either a soft edge or contact with the page's border.
 */
import type { Size } from '@paperdesk/geometry';

import {
  createPlane,
  getLumaPlane,
  getQuantile,
  readValue,
  type Plane,
  type Triple,
} from './plane';

/** Relative to the luma of well-lit paper. */
const MIN_SHADOW_RATIO = 0.25;
const MIN_LIT_RATIO = 0.95;
/** Differences are between natural logarithms. */
const MAX_LUMA_STEP = 0.05;
const MAX_TINT_STEP = 0.035;
const MAX_TINT_DIFFERENCE = 0.35;
const MAX_BORDER_TINT_DIFFERENCE = 0.2;
const MAX_LIT_TINT_DIFFERENCE = 0.06;

export function listNeighbors({ width, height }: Size, index: number): number[] {
  const neighbors: number[] = [];
  if (index % width > 0) neighbors.push(index - 1);
  if (index % width < width - 1) neighbors.push(index + 1);
  if (index >= width) neighbors.push(index - width);
  if (index < width * (height - 1)) neighbors.push(index + width);
  return neighbors;
}

/** Returns how far each cell's hue is from the median hue of the cells that `isLit` selects. */
function getTintDifferences(
  [red, green, blue]: Triple<Plane>,
  isLit: (index: number) => boolean,
): Plane {
  function getTint(channel: Plane): Plane {
    const ratios = createPlane(channel, (index) =>
      Math.log((readValue(channel, index) + 1) / (readValue(green, index) + 1)),
    );
    const paperRatio = getQuantile(
      ratios.values.filter((_, index) => isLit(index)),
      0.5,
    );
    return createPlane(ratios, (index) => readValue(ratios, index) - paperRatio);
  }
  const [redTint, blueTint] = [getTint(red), getTint(blue)];
  return createPlane(red, (index) =>
    Math.hypot(readValue(redTint, index), readValue(blueTint, index)),
  );
}

/** Returns 1 for each cell of paper and 0 for the others. `channels` must have no text. */
export function findPaperMask(channels: Triple<Plane>): Plane {
  const luma = getLumaPlane(channels);
  const paperLuma = getQuantile(luma.values, 0.85);
  const isLit = (index: number): boolean => readValue(luma, index) >= MIN_LIT_RATIO * paperLuma;
  const tints = getTintDifferences(channels, isLit);

  function hasPaperColor(index: number, maxTintDifference: number): boolean {
    const isLightEnough = readValue(luma, index) >= MIN_SHADOW_RATIO * paperLuma;
    return isLightEnough && readValue(tints, index) <= maxTintDifference;
  }
  function isSeed(index: number): boolean {
    const isOnBorder = listNeighbors(luma, index).length < 4;
    if (isOnBorder) return hasPaperColor(index, MAX_BORDER_TINT_DIFFERENCE);
    return isLit(index) && hasPaperColor(index, MAX_LIT_TINT_DIFFERENCE);
  }
  function isGradual(first: number, second: number): boolean {
    return (
      Math.abs(Math.log(readValue(luma, first) / readValue(luma, second))) <= MAX_LUMA_STEP &&
      Math.abs(readValue(tints, first) - readValue(tints, second)) <= MAX_TINT_STEP
    );
  }

  const mask = createPlane(luma, (index) => Number(isSeed(index)));
  const queue = [...mask.values.keys()].filter((index) => mask.values[index] === 1);
  for (const index of queue) {
    for (const neighbor of listNeighbors(mask, index)) {
      if (mask.values[neighbor] === 1) continue;
      if (!hasPaperColor(neighbor, MAX_TINT_DIFFERENCE) || !isGradual(index, neighbor)) continue;
      mask.values[neighbor] = 1;
      queue.push(neighbor);
    }
  }
  return mask;
}
