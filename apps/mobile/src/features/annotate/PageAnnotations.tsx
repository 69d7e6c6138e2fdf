/** The annotations of one page, as Skia nodes in display points. */
import type { PageGeometry } from '@paperdesk/contracts';
import {
  getNotePinMatrix,
  getPdfToDisplayMatrix,
  getUprightFrame,
  multiplyMatrices,
} from '@paperdesk/geometry';
import { Group } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Annotations } from '../../library/annotations/annotationChanges';
import { getDisplayRect } from '../../library/annotations/annotationContent';
import type { AnnotationRow } from '../../library/schema';
import { convertToSkiaMatrix } from '../viewer/skiaTransforms';
import { HighlightShape, InkShape, NotePinShape, TextShape } from './AnnotationShapes';
import { getCurrentRect, type DraggedBox } from './draggedBox';
import type { TextOutlines } from './useTextOutlines';

interface BoxProps {
  annotation: AnnotationRow;
  page: PageGeometry;
  svgPath: string | undefined;
  draggedBox: DraggedBox | undefined;
}

/** A text box or note. Its content is relative to its corner, so a drop does not flicker. */
const Box = memo(function Box({ annotation, page, svgPath, draggedBox }: BoxProps) {
  const { id, type, color } = annotation;
  const storedRect = getDisplayRect(annotation, page);
  const transform = useDerivedValue(() => {
    const { x, y } = getCurrentRect(draggedBox, id, storedRect);
    return [{ translateX: x }, { translateY: y }];
  });
  const frame = getUprightFrame(annotation, page.rotationDegrees);
  const pdfToCorner = multiplyMatrices(getPdfToDisplayMatrix(page), [
    1,
    0,
    0,
    1,
    -storedRect.x,
    -storedRect.y,
  ]);
  const contentToPdf = type === 'note' ? getNotePinMatrix(frame) : frame.matrix;
  return (
    <Group transform={transform}>
      <Group matrix={convertToSkiaMatrix(multiplyMatrices(contentToPdf, pdfToCorner))}>
        {type === 'note' && <NotePinShape color={color} />}
        {svgPath ? <TextShape svgPath={svgPath} color={color} /> : null}
      </Group>
    </Group>
  );
});

/** Memoized, so that adding a stroke does not build the paths of the others again. */
const Stroke = memo(function Stroke({ annotation, page }: Pick<BoxProps, 'annotation' | 'page'>) {
  return (
    <Group matrix={convertToSkiaMatrix(getPdfToDisplayMatrix(page))}>
      <InkShape annotation={annotation} />
    </Group>
  );
});

interface PageHighlightsProps {
  annotations: Annotations;
  page: PageGeometry;
}

export function PageHighlights({ annotations, page }: PageHighlightsProps): ReactElement {
  return (
    <Group matrix={convertToSkiaMatrix(getPdfToDisplayMatrix(page))}>
      {annotations.map(
        ({ id, type, rect, color }) =>
          type === 'highlight' && <HighlightShape key={id} rect={rect} color={color} />,
      )}
    </Group>
  );
}

interface PageMarksProps extends PageHighlightsProps {
  textOutlines: TextOutlines;
  draggedBox?: DraggedBox;
}

/** Draws everything but the highlights, which need the canvas that multiplies with the page. */
export function PageMarks({
  annotations,
  page,
  textOutlines,
  draggedBox,
}: PageMarksProps): ReactElement {
  return (
    <Group>
      {annotations.map((annotation) => {
        const { id, type } = annotation;
        if (type === 'highlight') return null;
        if (type === 'ink') return <Stroke key={id} annotation={annotation} page={page} />;
        const svgPath = textOutlines.get(id)?.svgPath;
        return (
          <Box
            key={id}
            annotation={annotation}
            page={page}
            svgPath={svgPath}
            draggedBox={draggedBox}
          />
        );
      })}
    </Group>
  );
}
