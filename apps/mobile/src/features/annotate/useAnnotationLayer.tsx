import type { PageGeometry } from '@paperdesk/contracts';
import { getPageGeometry } from '@paperdesk/geometry';
import { useMemo, type ReactElement } from 'react';

import type { Annotations } from '../../library/annotations/annotationChanges';
import type { DraggedBox } from './draggedBox';
import { PageHighlights, PageMarks } from './PageAnnotations';
import { useTextOutlines } from './useTextOutlines';

interface AnnotationLayer {
  getPageAnnotations: (pageIndex: number) => Annotations;
  renderHighlights: (pageIndex: number) => ReactElement;
  renderMarks: (pageIndex: number) => ReactElement;
}

/** Returns the functions that draw `annotations` on the two canvases of a PageView. */
export function useAnnotationLayer(
  annotations: Annotations,
  pages: readonly PageGeometry[],
  draggedBox?: DraggedBox,
): AnnotationLayer {
  const textOutlines = useTextOutlines(annotations, pages);
  return useMemo(() => {
    function getPageAnnotations(pageIndex: number): Annotations {
      return annotations.filter((annotation) => annotation.pageIndex === pageIndex);
    }
    return {
      getPageAnnotations,
      renderHighlights: (pageIndex) => (
        <PageHighlights
          annotations={getPageAnnotations(pageIndex)}
          page={getPageGeometry(pages, pageIndex)}
        />
      ),
      renderMarks: (pageIndex) => (
        <PageMarks
          annotations={getPageAnnotations(pageIndex)}
          page={getPageGeometry(pages, pageIndex)}
          textOutlines={textOutlines}
          draggedBox={draggedBox}
        />
      ),
    };
  }, [annotations, pages, textOutlines, draggedBox]);
}
