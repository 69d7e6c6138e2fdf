import {
  createPlane,
  filterPlane,
  getLumaPlane,
  readValue,
  type Plane,
  type Triple,
} from '../plane';

/** A pixel at which the gradient has a local maximum. */
export interface EdgePoint {
  x: number;
  y: number;
  /** The unit normal. Its sign is arbitrary. */
  normalX: number;
  normalY: number;
  /** From 0 to 1. It saturates, so that a faint edge counts almost as much as a strong one. */
  weight: number;
}

/** Gradients are in levels per pixel. */
const MIN_GRADIENT = 0.6;
const HALF_WEIGHT_GRADIENT = 1.2;
/** Paper often differs from a light table only in tint. */
const CHROMA_GAIN = 1.2;

function getOpponentPlanes(channels: Triple<Plane>): Triple<Plane> {
  const [red, green, blue] = channels;
  return [
    getLumaPlane(channels),
    createPlane(red, (index) => CHROMA_GAIN * (readValue(red, index) - readValue(green, index))),
    createPlane(red, (index) => CHROMA_GAIN * (readValue(blue, index) - readValue(green, index))),
  ];
}

/** The Sobel operator in the direction of the index difference `step`. */
function getDerivative(plane: Plane, index: number, step: number, crossStep: number): number {
  const next = index + step;
  const previous = index - step;
  const difference =
    2 * (readValue(plane, next) - readValue(plane, previous)) +
    (readValue(plane, next - crossStep) - readValue(plane, previous - crossStep)) +
    (readValue(plane, next + crossStep) - readValue(plane, previous + crossStep));
  return difference / 8;
}

/** Returns, for each pixel, the gradient of the plane in which it is steepest. */
function getGradients(planes: Triple<Plane>): Record<'dx' | 'dy' | 'magnitudes', Plane> {
  const { width, height } = planes[0];
  const createZeroPlane = (): Plane => createPlane({ width, height }, () => 0);
  const [dx, dy, magnitudes] = [createZeroPlane(), createZeroPlane(), createZeroPlane()];
  for (const plane of planes.map((noisyPlane) => filterPlane(noisyPlane, 'mean', 1))) {
    for (let y = 1; y < height - 1; y++) {
      for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
        const gradientX = getDerivative(plane, index, 1, width);
        const gradientY = getDerivative(plane, index, width, 1);
        const magnitude = Math.sqrt(gradientX ** 2 + gradientY ** 2);
        if (magnitude <= readValue(magnitudes, index)) continue;
        dx.values[index] = gradientX;
        dy.values[index] = gradientY;
        magnitudes.values[index] = magnitude;
      }
    }
  }
  return { dx, dy, magnitudes };
}

export function findEdges(channels: Triple<Plane>): EdgePoint[] {
  const { dx, dy, magnitudes } = getGradients(getOpponentPlanes(channels));
  const { width } = magnitudes;
  const edges: EdgePoint[] = [];
  magnitudes.values.forEach((magnitude, index) => {
    if (magnitude < MIN_GRADIENT) return;
    const normalX = readValue(dx, index) / magnitude;
    const normalY = readValue(dy, index) / magnitude;
    const step = Math.round(normalY) * width + Math.round(normalX);
    const isMaximum =
      magnitude > readValue(magnitudes, index - step) &&
      magnitude >= readValue(magnitudes, index + step);
    if (!isMaximum) return;
    const weight = magnitude / (magnitude + HALF_WEIGHT_GRADIENT);
    edges.push({ x: index % width, y: Math.floor(index / width), normalX, normalY, weight });
  });
  return edges;
}
