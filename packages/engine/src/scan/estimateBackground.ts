import { limitPixelSize } from '@paperdesk/geometry';

import { findPaperMask, listNeighbors } from './paperMask';
import {
  closePlane,
  createPlane,
  filterPlane,
  mapTriple,
  readValue,
  type Plane,
  type RgbaImage,
  type Triple,
} from './plane';

/** On A4, a cell is about 1 mm wide. */
const GRID_LENGTH_CELLS = 280;
const TEXT_RADIUS_CELLS = 2;
const SMOOTHING_PASS_COUNT = 3;

/** Returns, for each cell, the mean of the samples that are at least as light as its average. */
function downsampleChannel(image: RgbaImage, channelIndex: number): Plane {
  const { data, width, height } = image;
  const grid = limitPixelSize(image, Infinity, GRID_LENGTH_CELLS);

  function getCellMean(index: number, minSample: number): number {
    const column = index % grid.width;
    const row = Math.floor(index / grid.width);
    const left = Math.floor((column * width) / grid.width);
    const right = Math.floor(((column + 1) * width) / grid.width);
    const bottom = Math.floor(((row + 1) * height) / grid.height);
    let sum = 0;
    let count = 0;
    for (let y = Math.floor((row * height) / grid.height); y < bottom; y += 2) {
      for (let x = left; x < right; x += 2) {
        const sample = data[4 * (y * width + x) + channelIndex] ?? 0;
        if (sample < minSample) continue;
        sum += sample;
        count++;
      }
    }
    return sum / count;
  }

  return createPlane(grid, (index) => getCellMean(index, getCellMean(index, 0)));
}

/** Returns, for each cell, the index of the nearest cell in `mask`, or -1 if it is empty. */
function findNearestCells(mask: Plane): Plane {
  const nearest = createPlane(mask, (index) => (mask.values[index] === 1 ? index : -1));
  const queue = [...nearest.values].filter((index) => index >= 0);
  for (const index of queue) {
    for (const neighbor of listNeighbors(mask, index)) {
      if (readValue(nearest, neighbor) >= 0) continue;
      nearest.values[neighbor] = readValue(nearest, index);
      queue.push(neighbor);
    }
  }
  return nearest;
}

/**
 * Returns a small image of the page as it would look blank, under the same light. A filled area
 * counts as background down to `minFillRatio` of the paper's lightness.
 */
export function estimateBackground(image: RgbaImage, minFillRatio: number): Triple<Plane> {
  const channels = mapTriple([0, 1, 2], (channelIndex) =>
    closePlane(downsampleChannel(image, channelIndex), TEXT_RADIUS_CELLS),
  );
  const mask = findPaperMask(channels);
  const nearestCells = findNearestCells(mask);
  return mapTriple(channels, (channel) => {
    let background = createPlane(
      mask,
      (index) => channel.values[readValue(nearestCells, index)] ?? 255,
    );
    for (let passIndex = 0; passIndex < SMOOTHING_PASS_COUNT; passIndex++) {
      const blurred = filterPlane(background, 'mean', 2);
      background = createPlane(mask, (index) =>
        readValue(mask.values[index] === 1 ? channel : blurred, index),
      );
    }
    return createPlane(mask, (index) =>
      Math.max(readValue(channel, index), minFillRatio * readValue(background, index)),
    );
  });
}
