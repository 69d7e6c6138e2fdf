import type { Point, Rect } from '@paperdesk/contracts';
import { getRotatedSize, multiplyMatrices, type Matrix, type Size } from '@paperdesk/geometry';

export interface PhotoLayout {
  /** The photo's frame in the view, before it is rotated about its center. */
  frame: Rect;
  rotationDegrees: number;
  /** From image pixels to view points. */
  matrix: Matrix;
}

/** Centers a rotated image in `view`, at least `inset` points from each side. */
export function layOutPhoto(
  image: Size,
  rotationDegrees: number,
  view: Size,
  inset: number,
): PhotoLayout {
  const rotatedSize = getRotatedSize(image, rotationDegrees);
  const scale = Math.min(
    Math.max(1, view.width - 2 * inset) / rotatedSize.width,
    Math.max(1, view.height - 2 * inset) / rotatedSize.height,
  );
  const [width, height] = [image.width * scale, image.height * scale];
  const angle = (rotationDegrees * Math.PI) / 180;
  const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  return {
    frame: { x: (view.width - width) / 2, y: (view.height - height) / 2, width, height },
    rotationDegrees,
    matrix: multiplyMatrices(
      [1, 0, 0, 1, -image.width / 2, -image.height / 2],
      [cosine, sine, -sine, cosine, view.width / 2, view.height / 2],
    ),
  };
}

export function translatePoint(point: Point, offset: Point): Point {
  'worklet';
  return [point[0] + offset[0], point[1] + offset[1]];
}
