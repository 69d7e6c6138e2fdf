import type { Size } from '@paperdesk/geometry';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { createPageLayout, type PageLayout } from './pageLayout';
import type { PageScheduler } from './pageScheduler';
import { usePageViewSession } from './PageViewProvider';
import { getViewport, setViewport, type SharedViewport } from './sharedViewport';
import type { DocumentSource } from './useDocumentSource';
import { usePageScheduler } from './usePageScheduler';
import type { Viewport } from './viewport';
import type { GestureRef } from './viewportGestures';
import { createViewportTracker, type ViewportCommands } from './viewportTracker';
import { createPagePosition, restoreViewport, type ViewPosition } from './viewPosition';

export interface PageViewController extends ViewportCommands {
  layout: PageLayout;
  scheduler: PageScheduler;
  /** The only member that a worklet may capture. */
  sharedViewport: SharedViewport;
  /** A pan on a view inside the page view passes this to `blocksExternalGesture`. */
  scrollGestureRef: GestureRef;
  /** True once the view is measured and its screen has the focus. */
  isReady: boolean;
  setSize: (size: Size) => void;
}

function useSharedViewport(initialLayout: PageLayout, initial: Viewport): SharedViewport {
  const layout = useSharedValue(initialLayout);
  const size = useSharedValue({ width: initial.width, height: initial.height });
  const zoom = useSharedValue(initial.zoom);
  const offsetX = useSharedValue(initial.offsetX);
  const offsetY = useSharedValue(initial.offsetY);
  const [sharedViewport] = useState({ layout, size, zoom, offsetX, offsetY });
  return sharedViewport;
}

function getWindowSize(): Size {
  const { width, height } = Dimensions.get('window');
  return { width, height };
}

/**
 * Returns the controller of a PageView. The view opens where any screen last showed the document,
 * or at `initialPageIndex` if none has since the app started.
 */
export function usePageView(source: DocumentSource, initialPageIndex: number): PageViewController {
  const { positions } = usePageViewSession();
  const isFocused = useIsFocused();
  const scrollGestureRef: GestureRef = useRef(undefined);
  // A page view usually has the window's width, so rendering can start before it is measured.
  const [windowSize] = useState(getWindowSize);
  const [measuredSize, setSize] = useState<Size | null>(null);
  const size = measuredSize ?? windowSize;
  const isReady = isFocused && measuredSize !== null;
  const { pages } = source.info;
  const layout = useMemo(() => createPageLayout(pages, size.width), [pages, size.width]);

  const [initialPosition] = useState(() => createPagePosition(initialPageIndex));
  function getPosition(): ViewPosition {
    return positions.get(source.document.id) ?? initialPosition;
  }
  const initialViewport = restoreViewport(layout, size, getPosition());
  const scheduler = usePageScheduler(source, initialPageIndex);
  const sharedViewport = useSharedViewport(layout, initialViewport);
  const [tracker] = useState(() =>
    createViewportTracker({
      scheduler,
      initialLayout: layout,
      initialViewport,
      getPosition,
      setPosition: (position) => positions.set(source.document.id, position),
      showViewport: (viewport) => scheduleOnUI(setViewport, sharedViewport, viewport),
    }),
  );

  useLayoutEffect(() => sharedViewport.layout.set(layout), [sharedViewport, layout]);
  useLayoutEffect(() => {
    if (!isFocused) return;
    tracker.startTracking(layout, size);
    return tracker.stopTracking;
  }, [isFocused, tracker, layout, size]);

  const { followViewport } = tracker;
  useAnimatedReaction(
    () => getViewport(sharedViewport),
    (viewport, previousViewport) => {
      if (previousViewport !== null) scheduleOnRN(followViewport, viewport);
    },
  );

  return useMemo(
    () => ({
      layout,
      scheduler,
      sharedViewport,
      scrollGestureRef,
      isReady,
      setSize,
      ...tracker.commands,
    }),
    [layout, scheduler, sharedViewport, isReady, tracker],
  );
}

export function useCurrentPageIndex({ scheduler }: PageViewController): number {
  return useSyncExternalStore(scheduler.addListener, scheduler.getCurrentPageIndex);
}
