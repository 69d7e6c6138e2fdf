import type { Rect } from '@paperdesk/contracts';
import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPath } from '@shopify/react-native-skia';

const PNG_INK_LENGTH = 600;
/** Bolder than on a page, because the PNG is shown at thumbnail size. */
const PNG_STROKE_WIDTH = 10;

export interface SignatureShape {
  path: SkPath;
  /** The tight bounds of the centerline, which the engine scales to a placement's rectangle. */
  bounds: Rect;
}

export function parseSignatureShape(svgPath: string): SignatureShape {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (path === null) throw new Error(`svgPath of length ${svgPath.length} is not SVG path data`);
  const { x, y, width, height } = path.computeTightBounds();
  return { path, bounds: { x, y, width, height } };
}

/** Returns a base64 PNG of the signature, cropped to its ink, on a transparent background. */
export function renderSignaturePng(svgPath: string, color: string): string {
  const { path, bounds } = parseSignatureShape(svgPath);
  const scale = PNG_INK_LENGTH / Math.max(bounds.width, bounds.height);
  const width = Math.round(bounds.width * scale) + 2 * PNG_STROKE_WIDTH;
  const height = Math.round(bounds.height * scale) + 2 * PNG_STROKE_WIDTH;
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`cannot allocate a ${width}x${height} surface`);

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(PNG_STROKE_WIDTH / scale);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.translate(PNG_STROKE_WIDTH - bounds.x * scale, PNG_STROKE_WIDTH - bounds.y * scale);
  canvas.scale(scale, scale);
  canvas.drawPath(path, paint);
  return surface.makeImageSnapshot().encodeToBase64();
}
