/** Skia nodes that match what packages/pdf/src/annotations writes into the PDF. */
import type { AnnotationContent } from '@paperdesk/contracts';
import {
  DEFAULT_STROKE_WIDTH,
  HIGHLIGHT_OPACITY,
  NOTE_PIN,
  traceStroke,
} from '@paperdesk/geometry';
import { Path, Rect, Skia, type SkRect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import { InkPath } from '../viewer/InkPath';

interface HighlightShapeProps {
  rect: SkRect;
  color: string;
}

export function HighlightShape({ rect, color }: HighlightShapeProps): ReactElement {
  return <Rect rect={rect} color={color} opacity={HIGHLIGHT_OPACITY} blendMode="multiply" />;
}

export function InkShape({ annotation }: { annotation: AnnotationContent }): ReactElement {
  const { points, color, strokeWidth } = annotation;
  const builder = Skia.PathBuilder.Make();
  traceStroke(builder, points ?? []);
  return (
    <InkPath
      path={builder.build()}
      color={color}
      strokeWidth={strokeWidth ?? DEFAULT_STROKE_WIDTH}
    />
  );
}

export function NotePinShape({ color }: { color: string }): ReactElement {
  const { bodySvgPath, detailSvgPath, strokeColor, strokeWidth } = NOTE_PIN;
  return (
    <>
      <Path path={bodySvgPath} color={color} />
      <InkPath path={bodySvgPath + detailSvgPath} color={strokeColor} strokeWidth={strokeWidth} />
    </>
  );
}

/** Memoized, so that the glyph outlines are parsed once. */
export const TextShape = memo(function TextShape({
  svgPath,
  color,
}: {
  svgPath: string;
  color: string;
}) {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  return path && <Path path={path} color={color} />;
});
