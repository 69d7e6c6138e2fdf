/** Generates seeded photos of a page on a desk, with the page's true corners. */
import type { Point, Quad } from '@paperdesk/contracts';
import sharp from 'sharp';

import { createRandom, type Random } from './random';
import {
  drawClutter,
  drawDesk,
  drawPolygon,
  drawPrint,
  drawShadow,
  formatColor,
  getRectQuad,
  type ProjectPoint,
} from './sceneShapes';

const SCENE_KINDS = ['clutter', 'shadow', 'lowContrast', 'perspective'] as const;
/** Width divided by height: A4, Letter, A4 in landscape, a receipt and a card. */
const PAGE_ASPECT_RATIOS = [0.707, 0.707, 0.773, 0.773, 1.414, 0.42, 1.586];

interface DocumentScene {
  kind: (typeof SCENE_KINDS)[number];
  jpeg: Buffer;
  width: number;
  height: number;
  /** Clockwise from the top left. */
  corners: Quad;
  pageAspectRatio: number;
}

/** Returns the view of a pinhole camera in which the whole page is visible. */
function createProjection(
  random: Random,
  [width, height]: Point,
  aspectRatio: number,
  maxTilt: number,
): ProjectPoint {
  const rotatePoint = ([x, y]: Point, angle: number): Point => [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
  const [pitch, yaw, roll] = [
    random(-maxTilt, maxTilt),
    0.6 * random(-maxTilt, maxTilt),
    random(-0.4, 0.4),
  ];
  const focalLength = random(0.55, 0.8) * Math.hypot(width, height);
  const distance = focalLength * Math.sqrt(aspectRatio / (random(0.18, 0.7) * width * height));
  const [shiftX, shiftY] = [random(-0.15, 0.15), random(-0.15, 0.15)];
  const projectPoint: ProjectPoint = (u, v) => {
    const [deskX, deskY] = rotatePoint([(u - 0.5) * aspectRatio, v - 0.5], roll);
    const [y, pitchedZ] = rotatePoint([deskY, 0], pitch);
    const [x, z] = rotatePoint([deskX, pitchedZ], yaw);
    const scale = focalLength / Math.max(0.1, distance + z);
    return [width / 2 + (x + shiftX) * scale, height / 2 + (y + shiftY) * scale];
  };
  const isVisible = getRectQuad(projectPoint, 0, 0, 1, 1).every(
    ([x, y]) => Math.min(x, y, width - x, height - y) > 8,
  );
  return isVisible ? projectPoint : createProjection(random, [width, height], aspectRatio, maxTilt);
}

/** Draws paper whose sides bow slightly. Some sheets have a raised fold across the middle. */
function drawPaper(random: Random, corners: Quad, color: string): string {
  const foldSlope = random(0, 1) < 0.25 ? random(0.01, 0.03) : 0;
  const sides = corners.map(([x, y], index) => {
    const [endX, endY] = corners[index + 1] ?? corners[0];
    const [middleX, middleY] = [(x + endX) / 2, (y + endY) / 2];
    return foldSlope > 0 && index % 2 === 1
      ? `L${middleX + foldSlope * (endY - y)},${middleY - foldSlope * (endX - x)} ${endX},${endY}`
      : `Q${middleX + random(-7, 7)},${middleY + random(-7, 7)} ${endX},${endY}`;
  });
  const path = `M${corners[0].join()} ${sides.join(' ')}`;
  const contactShadow = `transform="translate(${random(-3, 3)} ${random(0, 3)})" fill-opacity="${random(0, 0.25)}"`;
  return `<path d="${path}" ${contactShadow}/><path d="${path}" fill="${color}"/>`;
}

/** Adds defocus, uneven light and sensor noise. */
async function simulateCamera(
  random: Random,
  svg: string,
  [width, height]: Point,
): Promise<Buffer> {
  const pixels = await sharp(Buffer.from(svg))
    .removeAlpha()
    .blur(random(0.5, 1.4))
    .raw()
    .toBuffer();
  const [lightX, lightY, falloff, noise] = [
    random(0, width),
    random(0, height),
    random(0.05, 0.4),
    random(2, 9),
  ];
  const samples = new Uint8ClampedArray(pixels);
  for (let index = 0; index < width * height; index++) {
    const squaredDistance = ((index % width) - lightX) ** 2 + (index / width - lightY) ** 2;
    const gain = 1 - (falloff * squaredDistance) / (width ** 2 + height ** 2);
    for (let offset = 3 * index; offset < 3 * index + 3; offset++) {
      samples[offset] = (samples[offset] ?? 0) * gain + random(-noise, noise);
    }
  }
  return sharp(Buffer.from(samples), { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Consecutive seeds cycle through the kinds. A scene can also have the other kinds' difficulties. */
export async function generateScene(seed: number): Promise<DocumentScene> {
  const random = createRandom(seed);
  const kind = SCENE_KINDS[seed % SCENE_KINDS.length] ?? 'clutter';
  const hasTrait = (trait: DocumentScene['kind']): boolean => kind === trait || random(0, 1) < 0.15;
  const size: Point = random(0, 1) < 0.7 ? [720, 960] : [960, 720];
  const [width, height] = size;
  const pageAspectRatio = PAGE_ASPECT_RATIOS[Math.floor(random(0, PAGE_ASPECT_RATIOS.length))] ?? 1;
  const projectPoint = createProjection(
    random,
    size,
    pageAspectRatio,
    hasTrait('perspective') ? 0.8 : 0.25,
  );
  const corners = getRectQuad(projectPoint, 0, 0, 1, 1);
  const paperLevel = random(195, 248);
  const deskColor = hasTrait('lowContrast')
    ? formatColor(random, paperLevel - random(8, 28), 5)
    : formatColor(random, random(30, 160), 30);
  const layers = [
    drawDesk(random, deskColor),
    hasTrait('clutter') ? drawClutter(random, projectPoint) : '',
    drawPaper(random, corners, formatColor(random, paperLevel, 5)),
    drawPrint(random, projectPoint),
    // A pen that lies across one side.
    kind === 'clutter'
      ? drawPolygon(getRectQuad(projectPoint, random(0.7, 0.95), random(0, 1), 0.5, 0.025), '#234')
      : '',
    hasTrait('shadow') ? drawShadow(random, projectPoint) : '',
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${layers.join('')}</svg>`;
  return {
    kind,
    jpeg: await simulateCamera(random, svg, size),
    width,
    height,
    corners,
    pageAspectRatio,
  };
}

/** Returns the largest distance between corresponding corners, in image diagonals. */
export function measureCornerError(
  actual: readonly Point[] | null,
  expected: { corners: readonly Point[]; width: number; height: number },
): number {
  const distances = expected.corners.map(([x, y], index) => {
    const [actualX, actualY] = actual?.[index] ?? [Infinity, Infinity];
    return Math.hypot(actualX - x, actualY - y);
  });
  return Math.max(...distances) / Math.hypot(expected.width, expected.height);
}
