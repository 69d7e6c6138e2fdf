/**
 * Finds a page as four straight lines, so a covered corner or a partly invisible side, which breaks
 * a contour, does not matter.
 */
import type { Quad } from '@paperdesk/contracts';
import { clampValue, isConvexQuad, mapQuad } from '@paperdesk/geometry';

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
import { isPartOfPage } from './isPartOfPage';
import { reverseLine } from './line';
import { createLineProfile } from './lineProfile';
import { refineCorners } from './refineCorners';

/** The longer side of the image that `detectPage` expects. All pixel constants assume it. */
export const DETECTION_LENGTH_PIXELS = 400;

const TEXT_RADIUS_PIXELS = 2;
/** A clear page scores about 0.9 for each pixel of its perimeter. */
const MIN_SCORE_PER_PIXEL = 0.25;

function getWhiteness([red, green, blue]: Triple<Plane>): Plane {
  const minima = createPlane(red, (index) =>
    Math.min(readValue(red, index), readValue(green, index), readValue(blue, index)),
  );
  const whiteLevel = Math.max(1, getQuantile(minima.values, 0.97));
  return createPlane(minima, (index) => readValue(minima, index) / whiteLevel);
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
  const perimeter = outline.reduce((sum, { start, end }) => sum + end - start, 0);
  const score = outline.reduce((sum, side) => sum + side.score, 0);
  if (score < MIN_SCORE_PER_PIXEL * perimeter) return null;

  const corners = refineCorners(outline, edges, image);
  const planes = { luma: getLumaPlane(channels), textlessLuma: getLumaPlane(textlessChannels) };
  if (isPartOfPage(outline, corners, planes)) return null;
  const fractions = mapQuad(corners, ([x, y]) => [
    clampValue((x + 0.5) / image.width, 0, 1),
    clampValue((y + 0.5) / image.height, 0, 1),
  ]);
  return isConvexQuad(fractions) ? fractions : null;
}
