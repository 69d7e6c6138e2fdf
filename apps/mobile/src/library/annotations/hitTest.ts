import type { AnnotationContent, Point } from '@paperdesk/contracts';
import { clampValue, DEFAULT_STROKE_WIDTH, getDistanceToRect } from '@paperdesk/geometry';

function getDistanceToSegment([x, y]: Point, [startX, startY]: Point, [endX, endY]: Point): number {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = (x - startX) * deltaX + (y - startY) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clampValue(projection / squaredLength, 0, 1);
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

/** Ink is measured to its line, so a tap inside a drawn circle does not hit the circle. */
function getDistance(point: Point, { rect, points, strokeWidth }: AnnotationContent): number {
  if (points === null) return getDistanceToRect(point, rect);
  const centerlineDistance = points.reduce(
    (distance, start, index) =>
      Math.min(distance, getDistanceToSegment(point, start, points[index + 1] ?? start)),
    Infinity,
  );
  return Math.max(0, centerlineDistance - (strokeWidth ?? DEFAULT_STROKE_WIDTH) / 2);
}

/**
 * Returns the annotation nearest to `point` (PDF user space) within `tolerance` points, and the
 * topmost of equally near ones. `annotations` are those of one page.
 */
export function findAnnotationAt<Annotation extends AnnotationContent>(
  annotations: readonly Annotation[],
  point: Point,
  tolerance: number,
): Annotation | undefined {
  let nearest: Annotation | undefined;
  let nearestDistance = tolerance;
  for (const annotation of annotations) {
    if (getDistanceToRect(point, annotation.rect) > tolerance) continue;
    // A thin line on a highlight could otherwise be hit only exactly.
    const minDistance = annotation.type === 'highlight' ? tolerance / 2 : 0;
    const distance = Math.max(minDistance, getDistance(point, annotation));
    if (distance > nearestDistance) continue;
    nearest = annotation;
    nearestDistance = distance;
  }
  return nearest;
}
