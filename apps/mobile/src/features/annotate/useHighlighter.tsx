import type { AnnotationContent, PageGeometry, Rect } from '@paperdesk/contracts';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { createHighlight, getPage } from '../../library/annotations/annotationContent';
import { HighlightShape } from './AnnotationShapes';
import type { DrawingTool } from './drawingTool';
import { getHighlightRect, type HighlightDrag } from './highlightDrag';

const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };

interface LiveHighlightProps {
  drag: SharedValue<HighlightDrag | null>;
  pageIndex: number;
  color: string;
}

function LiveHighlight({ drag, pageIndex, color }: LiveHighlightProps): ReactElement {
  const rect = useDerivedValue(() => {
    const currentDrag = drag.get();
    if (currentDrag?.start.pageIndex !== pageIndex) return EMPTY_RECT;
    return getHighlightRect(currentDrag) ?? EMPTY_RECT;
  });
  return <HighlightShape rect={rect} color={color} />;
}

export function useHighlighter(
  pages: readonly PageGeometry[],
  color: string,
  onAdd: (content: AnnotationContent) => void,
): DrawingTool {
  const drag = useSharedValue<HighlightDrag | null>(null);
  const isDragging = useSharedValue(false);

  const handlers = useMemo((): DrawingTool['handlers'] => {
    function hideEndedDrag(): void {
      'worklet';
      if (!isDragging.get()) drag.set(null);
    }

    function addHighlight(pageIndex: number, rect: Rect): void {
      onAdd(createHighlight(getPage(pages, pageIndex), rect, color));
      // The live box stays until the canvas has drawn the added one.
      requestAnimationFrame(() => scheduleOnUI(hideEndedDrag));
    }

    return {
      onStart: (start) => {
        'worklet';
        isDragging.set(true);
        drag.set({ start, end: start.point });
      },
      onMove: ({ point }) => {
        'worklet';
        const currentDrag = drag.get();
        if (currentDrag) drag.set({ start: currentDrag.start, end: point });
      },
      onEnd: () => {
        'worklet';
        isDragging.set(false);
        const currentDrag = drag.get();
        const rect = currentDrag && getHighlightRect(currentDrag);
        if (rect) scheduleOnRN(addHighlight, currentDrag.start.pageIndex, rect);
      },
      onCancel: () => {
        'worklet';
        isDragging.set(false);
        drag.set(null);
      },
    };
  }, [pages, color, onAdd, drag, isDragging]);

  return {
    handlers,
    renderLiveMark: (pageIndex) => (
      <LiveHighlight drag={drag} pageIndex={pageIndex} color={color} />
    ),
  };
}
