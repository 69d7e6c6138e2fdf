import type { AnnotationContent, Rect } from '@paperdesk/contracts';
import { getCoveredFraction, inflateRect } from '@paperdesk/geometry';
import { Group, Rect as SkiaRect } from '@shopify/react-native-skia';
import { useCallback, type ReactElement } from 'react';

import { pageColors } from '../../ui/theme';
import { useHighlighter } from '../annotate/useHighlighter';
import { useSavedAnnotationLayer } from '../annotate/useSavedAnnotationLayer';
import { convertToPageRect } from '../viewer/convertToPageRect';
import type { PagePoint } from '../viewer/pageLayout';
import { PageView } from '../viewer/PageView';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import type { Mark } from './useMarks';

const TAP_SLOP_DP = 16;

/** Translucent, so that the user can check what it covers. */
function MarkShape({ rect, isSelected }: { rect: Rect; isSelected: boolean }): ReactElement {
  return (
    <Group color={isSelected ? pageColors.accent : pageColors.danger}>
      <SkiaRect rect={rect} opacity={0.3} />
      <SkiaRect rect={rect} style="stroke" strokeWidth={isSelected ? 3 : 1} />
    </Group>
  );
}

interface MarkCanvasProps {
  source: DocumentSource;
  controller: PageViewController;
  marks: readonly Mark[];
  selectedMark: Mark | undefined;
  /** If false, one finger scrolls. */
  isDrawing: boolean;
  /** Must be memoized. */
  onAdd: (marks: Mark[]) => void;
  onSelect: (mark: Mark | undefined) => void;
}

export function MarkCanvas(props: MarkCanvasProps): ReactElement {
  const { source, controller, marks, selectedMark, isDrawing, onAdd, onSelect } = props;
  const { pages } = source.info;
  const { renderPageOverlay: renderAnnotations, renderMultiplyOverlay } = useSavedAnnotationLayer(
    source,
    controller,
  );
  const addBox = useCallback(
    ({ pageIndex, rect }: AnnotationContent) => onAdd([{ pageIndex, rect }]),
    [onAdd],
  );
  const { handlers, renderLiveMark } = useHighlighter(pages, pageColors.danger, addBox);

  const renderPageOverlay = useCallback(
    (pageIndex: number) => (
      <>
        {renderAnnotations?.(pageIndex)}
        {marks
          .filter((mark) => mark.pageIndex === pageIndex)
          .map((mark, index) => (
            <MarkShape
              key={index}
              rect={convertToPageRect(mark, pages).rect}
              isSelected={mark === selectedMark}
            />
          ))}
        {renderLiveMark(pageIndex)}
      </>
    ),
    [pages, marks, selectedMark, renderAnnotations, renderLiveMark],
  );

  function selectMarkAt({ pageIndex, point: [x, y], scale }: PagePoint): void {
    const touchRect = inflateRect({ x, y, width: 0, height: 0 }, TAP_SLOP_DP / scale);
    const [nearest] = marks
      .filter((mark) => mark.pageIndex === pageIndex)
      .map((mark) => ({
        mark,
        overlap: getCoveredFraction(touchRect, convertToPageRect(mark, pages).rect),
      }))
      .filter(({ overlap }) => overlap > 0)
      .sort((first, second) => second.overlap - first.overlap);
    onSelect(nearest?.mark);
  }

  return (
    <PageView
      controller={controller}
      tool={isDrawing ? handlers : undefined}
      renderPageOverlay={renderPageOverlay}
      renderMultiplyOverlay={renderMultiplyOverlay}
      onTap={selectMarkAt}
    />
  );
}
