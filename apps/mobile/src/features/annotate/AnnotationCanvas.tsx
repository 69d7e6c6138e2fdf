import type { AnnotationContent, PageGeometry } from '@paperdesk/contracts';
import { getDisplayToPdfMatrix, transformPoint } from '@paperdesk/geometry';
import { useCallback, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { createNote, createTextBox, getPage } from '../../library/annotations/annotationContent';
import type { AnnotationSession } from '../../library/annotations/annotationSession';
import { findAnnotationAt } from '../../library/annotations/hitTest';
import { createAnnotationRow } from '../../library/documents';
import type { AnnotationRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';
import { usePageLoader } from '../reading/usePageLoader';
import { useVisibleContents } from '../reading/useVisibleContents';
import { convertToPageRect } from '../viewer/convertToPageRect';
import type { PagePoint } from '../viewer/pageLayout';
import { PageView } from '../viewer/PageView';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { usePageView, type PageViewController } from '../viewer/usePageView';
import { BoxHandle } from './BoxHandle';
import { useDraggedBox } from './draggedBox';
import type { ToolSettings } from './toolSettings';
import { useAnnotationLayer } from './useAnnotationLayer';
import { useHighlighter } from './useHighlighter';
import { usePen } from './usePen';
import type { TextEntry } from './useTextEntry';

const ERASER_RADIUS = TOUCH_TARGET_SIZE / 2;

/** Scrolls `annotation` into view whenever it changes, and keeps it there as the keyboard opens. */
function useRevealedAnnotation(
  annotation: AnnotationRow | undefined,
  pages: readonly PageGeometry[],
  { scrollToRect }: PageViewController,
): void {
  useEffect(() => {
    if (annotation) scrollToRect(convertToPageRect(annotation, pages));
  }, [annotation, pages, scrollToRect]);
}

interface AnnotationCanvasProps {
  source: DocumentSource;
  initialPageIndex: number;
  session: AnnotationSession;
  settings: ToolSettings;
  entry: TextEntry;
}

/** The pages with the session's annotations. It passes touches to the selected tool. */
export function AnnotationCanvas({
  source,
  initialPageIndex,
  session,
  settings,
  entry,
}: AnnotationCanvasProps): ReactElement {
  const { library } = useServices();
  const documentId = source.document.id;
  const { pages } = source.info;
  const { toolName, highlightColor, penColor, strokeWidth } = settings;
  const { annotations, unsavedChanges } = useSyncExternalStore(
    session.addListener,
    session.getState,
  );
  const pageView = usePageView(source, initialPageIndex);
  const draggedBox = useDraggedBox(annotations);
  const layer = useAnnotationLayer(annotations, pages, draggedBox);
  const loadPage = usePageLoader(source.inputFile);
  const pageContents = useVisibleContents(pageView, loadPage, toolName === 'highlighter');

  const addAnnotations = useCallback(
    (...contents: AnnotationContent[]) =>
      session.addAnnotations(
        contents.map((content) => createAnnotationRow(library, documentId, content)),
      ),
    [session, library, documentId],
  );
  const highlighter = useHighlighter(pages, highlightColor, addAnnotations, pageContents);
  const pen = usePen(pages, { color: penColor, strokeWidth }, addAnnotations);
  const drawingTool =
    toolName === 'highlighter' || toolName === 'pen' ? { highlighter, pen }[toolName] : undefined;

  const [restoredAnnotation] = useState(unsavedChanges.changedRows.at(-1));
  const openAnnotation = annotations.find(({ id }) => id === entry.annotation?.id);
  useRevealedAnnotation(restoredAnnotation, pages, pageView);
  useRevealedAnnotation(openAnnotation, pages, pageView);

  function handleTap({ pageIndex, point, scale }: PagePoint): void {
    const page = getPage(pages, pageIndex);
    if (openAnnotation) {
      entry.commitEntry();
    } else if (toolName === 'eraser') {
      const pdfPoint = transformPoint(point, getDisplayToPdfMatrix(page));
      const hit = findAnnotationAt(
        layer.getPageAnnotations(pageIndex),
        pdfPoint,
        ERASER_RADIUS / scale,
      );
      if (hit) session.deleteAnnotation(hit.id);
    } else {
      const content =
        toolName === 'note'
          ? createNote(page, point)
          : createTextBox(page, point, layer.getPageAnnotations(pageIndex));
      entry.openEntry(createAnnotationRow(library, documentId, content));
    }
  }

  function hasHandle(annotation: AnnotationRow): boolean {
    if (openAnnotation) return annotation === openAnnotation;
    return annotation.text !== null && (toolName === 'text' || toolName === 'note');
  }

  function renderHandle(annotation: AnnotationRow): ReactElement {
    const isOpen = annotation === openAnnotation;
    return (
      <BoxHandle
        key={annotation.id}
        annotation={annotation}
        page={getPage(pages, annotation.pageIndex)}
        controller={pageView}
        draggedBox={draggedBox}
        isOpen={isOpen}
        onPress={() => {
          if (!isOpen) entry.openEntry(annotation);
        }}
        onMove={(rect) =>
          isOpen ? entry.updateEntry({ rect }) : session.putAnnotation({ ...annotation, rect })
        }
      />
    );
  }

  return (
    <PageView
      controller={pageView}
      tool={drawingTool?.handlers}
      onTap={drawingTool ? undefined : handleTap}
      isDoubleTapEnabled={false}
      renderMultiplyOverlay={(pageIndex) => (
        <>
          {layer.renderHighlights(pageIndex)}
          {highlighter.renderLiveMark(pageIndex)}
        </>
      )}
      renderPageOverlay={(pageIndex) => (
        <>
          {layer.renderMarks(pageIndex)}
          {pen.renderLiveMark(pageIndex)}
        </>
      )}
      renderPageViews={(pageIndex) =>
        layer.getPageAnnotations(pageIndex).filter(hasHandle).map(renderHandle)
      }
    />
  );
}
