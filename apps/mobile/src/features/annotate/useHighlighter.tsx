import type { AnnotationContent, PageGeometry, Rect } from '@paperdesk/contracts';
import { HIGHLIGHT_OPACITY } from '@paperdesk/geometry';
import { Path, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createHighlight, getPage } from '../../library/annotations/annotationContent';
import type { PageContents } from '../reading/useVisibleContents';
import { useStableCallback } from '../viewer/useStableCallback';
import type { DrawingTool } from './drawingTool';
import { getHighlightRect, type HighlightDrag } from './highlightDrag';
import { snapToText } from './snapToText';

/** In display points. */
interface LiveMark {
  pageIndex: number;
  rects: Rect[];
}

interface LiveHighlightProps {
  liveMark: SharedValue<LiveMark | null>;
  pageIndex: number;
  color: string;
}

function LiveHighlight({ liveMark, pageIndex, color }: LiveHighlightProps): ReactElement {
  const path = useDerivedValue(() => {
    const mark = liveMark.get();
    const builder = Skia.PathBuilder.Make();
    for (const rect of mark?.pageIndex === pageIndex ? mark.rects : []) builder.addRect(rect);
    return builder.build();
  });
  return <Path path={path} color={color} opacity={HIGHLIGHT_OPACITY} blendMode="multiply" />;
}

/**
 * Calls `onAdd` once for each drag: with one highlight for each line of `contents` that it spans,
 * or else with one box. Snapping runs on the JavaScript thread, which holds the text.
 */
export function useHighlighter(
  pages: readonly PageGeometry[],
  color: string,
  onAdd: (...highlights: AnnotationContent[]) => void,
  contents?: PageContents,
): DrawingTool {
  const drag = useSharedValue<HighlightDrag | null>(null);
  const liveMark = useSharedValue<LiveMark | null>(null);

  function getMark(currentDrag: HighlightDrag): LiveMark {
    const { pageIndex } = currentDrag.start;
    const box = getHighlightRect(currentDrag);
    if (box === null) return { pageIndex, rects: [] };
    const content = contents?.[pageIndex];
    const lineRects = content && snapToText(currentDrag, content, getPage(pages, pageIndex));
    return { pageIndex, rects: lineRects ?? [box] };
  }

  const showDrag = useStableCallback((currentDrag: HighlightDrag | null) => {
    liveMark.set(currentDrag && getMark(currentDrag));
  });

  const addHighlights = useStableCallback((endedDrag: HighlightDrag) => {
    const { pageIndex, rects } = getMark(endedDrag);
    const page = getPage(pages, pageIndex);
    if (rects.length > 0) onAdd(...rects.map((rect) => createHighlight(page, rect, color)));
    // The live mark stays until the canvas has drawn the added one.
    requestAnimationFrame(() => showDrag(null));
  });

  const handlers = useMemo((): DrawingTool['handlers'] => {
    return {
      onStart: (start) => {
        'worklet';
        drag.set({ start, end: start.point });
      },
      onMove: ({ point }) => {
        'worklet';
        const currentDrag = drag.get();
        if (currentDrag) drag.set({ start: currentDrag.start, end: point });
        scheduleOnRN(showDrag, drag.get());
      },
      onEnd: () => {
        'worklet';
        const endedDrag = drag.get();
        if (endedDrag) scheduleOnRN(addHighlights, endedDrag);
      },
      onCancel: () => {
        'worklet';
        scheduleOnRN(showDrag, null);
      },
    };
  }, [drag, showDrag, addHighlights]);

  return {
    handlers,
    renderLiveMark: (pageIndex) => (
      <LiveHighlight liveMark={liveMark} pageIndex={pageIndex} color={color} />
    ),
  };
}
