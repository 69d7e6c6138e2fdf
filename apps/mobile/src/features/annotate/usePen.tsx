import type { AnnotationContent, PageGeometry } from '@paperdesk/contracts';
import { Group } from '@shopify/react-native-skia';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { createInk, getPage } from '../../library/annotations/annotationContent';
import { InkPath } from '../viewer/InkPath';
import { useLiveStroke } from '../viewer/useLiveStroke';
import type { DrawingTool } from './drawingTool';

interface ActivePageGroupProps {
  activePageIndex: SharedValue<number>;
  pageIndex: number;
  children: ReactNode;
}

function ActivePageGroup({
  activePageIndex,
  pageIndex,
  children,
}: ActivePageGroupProps): ReactElement {
  const opacity = useDerivedValue<number>(() => (activePageIndex.get() === pageIndex ? 1 : 0));
  return <Group opacity={opacity}>{children}</Group>;
}

export function usePen(
  pages: readonly PageGeometry[],
  style: { color: string; strokeWidth: number },
  onAdd: (content: AnnotationContent) => void,
): DrawingTool {
  const activePageIndex = useSharedValue(0);
  const { path, startStroke, addPoint, endStroke, cancelStroke } = useLiveStroke<number>(
    (points, pageIndex) => onAdd(createInk(getPage(pages, pageIndex), points, style)),
  );

  const handlers = useMemo(
    (): DrawingTool['handlers'] => ({
      onStart: ({ pageIndex, point }) => {
        'worklet';
        activePageIndex.set(pageIndex);
        startStroke(point);
      },
      onMove: ({ point }) => {
        'worklet';
        addPoint(point);
      },
      onEnd: () => {
        'worklet';
        endStroke(activePageIndex.get());
      },
      onCancel: cancelStroke,
    }),
    [activePageIndex, startStroke, addPoint, endStroke, cancelStroke],
  );

  return {
    handlers,
    renderLiveMark: (pageIndex) => (
      <ActivePageGroup activePageIndex={activePageIndex} pageIndex={pageIndex}>
        <InkPath path={path} {...style} />
      </ActivePageGroup>
    ),
  };
}
