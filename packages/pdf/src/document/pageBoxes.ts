import type { PageGeometry, Rect } from '@paperdesk/contracts';
import { getRotatedSize, normalizeRotation } from '@paperdesk/geometry';

/** Returns null if the intersection has no area. */
function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function computePageGeometry(
  mediaBox: Rect,
  declaredCropBox: Rect,
  quarterTurnCount: number,
): PageGeometry {
  const cropBox = intersectRects(mediaBox, declaredCropBox) ?? mediaBox;
  const rotationDegrees = normalizeRotation(quarterTurnCount * 90);
  return { ...getRotatedSize(cropBox, rotationDegrees), rotationDegrees, cropBox };
}
