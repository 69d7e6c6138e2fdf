import type { PageGeometry, Rect } from '@paperdesk/contracts';
import { getRotatedSize, intersectRects, normalizeRotation } from '@paperdesk/geometry';

export function computePageGeometry(
  mediaBox: Rect,
  declaredCropBox: Rect,
  quarterTurnCount: number,
): PageGeometry {
  const intersection = intersectRects(mediaBox, declaredCropBox);
  const cropBox = intersection.width > 0 && intersection.height > 0 ? intersection : mediaBox;
  const rotationDegrees = normalizeRotation(quarterTurnCount * 90);
  return { ...getRotatedSize(cropBox, rotationDegrees), rotationDegrees, cropBox };
}
