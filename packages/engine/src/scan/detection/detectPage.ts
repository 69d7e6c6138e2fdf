/**
 * Finds a page as four straight lines, so a covered corner or a partly invisible side, which breaks
 * a contour, does not matter.
 */
import type { Quad } from '@paperdesk/contracts';
import { clampValue, isConvexQuad, isInsideQuad, mapQuad } from '@paperdesk/geometry';

import {
  closePlane,
  createPlane,
  getLumaPlane,
  getQuantile,
  mapTriple,
  readValue,
  type Plane,
  type RgbaImage,
  type Triple,
} from '../plane';
import { findEdges } from './findEdges';
import { findLines } from './findLines';
import { findOutline } from './findOutline';
import { reverseLine } from './line';
import { createLineProfile } from './lineProfile';
import { refineCorners } from './refineCorners';

/** The longer side of the image that `detectPage` expects. All pixel constants assume it. */
export const DETECTION_LENGTH_PIXELS = 400;

const TEXT_RADIUS_PIXELS = 2;
const MIN_MEAN_COVERAGE = 0.75;
/** Print is at most this light, relative to the paper around it. */
const MAX_INK_RATIO = 0.8;
const MIN_SURROUNDING_INK_FRACTION = 0.02;
const MIN_SURROUNDING_PAPER_RATIO = 1.05;

function getWhiteness([red, green, blue]: Triple<Plane>): Plane {
  const minima = createPlane(red, (index) =>
    Math.min(readValue(red, index), readValue(green, index), readValue(blue, index)),
  );
  const whiteLevel = Math.max(1, getQuantile(minima.values, 0.97));
  return createPlane(minima, (index) => readValue(minima, index) / whiteLevel);
}

/** True for a picture or shaded table on a page that fills the image: printed paper surrounds it. */
function isFigureOnPage(quad: Quad, luma: Plane, textlessLuma: Plane): boolean {
  const inside: number[] = [];
  const outside: number[] = [];
  let outsideInkCount = 0;
  textlessLuma.values.forEach((value, index) => {
    const isInside = isInsideQuad([index % luma.width, Math.floor(index / luma.width)], quad);
    (isInside ? inside : outside).push(value);
    if (!isInside && readValue(luma, index) < MAX_INK_RATIO * value) outsideInkCount++;
  });
  const getMedian = (values: number[]): number => getQuantile(Float32Array.from(values), 0.5);
  return (
    outsideInkCount > MIN_SURROUNDING_INK_FRACTION * outside.length &&
    getMedian(outside) > MIN_SURROUNDING_PAPER_RATIO * getMedian(inside)
  );
}

/** Returns the page's corners as fractions of the image's size, or null if they are uncertain. */
export function detectPage(image: RgbaImage): Quad | null {
  const channels = mapTriple([0, 1, 2], (channelIndex) =>
    createPlane(image, (index) => image.data[4 * index + channelIndex] ?? 0),
  );
  const textlessChannels = mapTriple(channels, (plane) => closePlane(plane, TEXT_RADIUS_PIXELS));
  const edges = findEdges(textlessChannels);
  const whiteness = getWhiteness(textlessChannels);
  const lines = findLines(edges, image)
    .flatMap((line) => [line, reverseLine(line)])
    .map((line) => createLineProfile(line, edges, whiteness));
  const outline = findOutline(lines, image);
  if (outline === null) return null;
  const meanCoverage = outline.reduce((sum, { coverage }) => sum + coverage, 0) / outline.length;
  if (meanCoverage < MIN_MEAN_COVERAGE) return null;

  const corners = refineCorners(outline, edges, image);
  if (isFigureOnPage(corners, getLumaPlane(channels), getLumaPlane(textlessChannels))) return null;
  const fractions = mapQuad(corners, ([x, y]) => [
    clampValue((x + 0.5) / image.width, 0, 1),
    clampValue((y + 0.5) / image.height, 0, 1),
  ]);
  return isConvexQuad(fractions) ? fractions : null;
}
