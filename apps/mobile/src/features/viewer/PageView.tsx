import { Fragment, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useColors } from '../../ui/theme';
import { PageCanvas } from './PageCanvas';
import { PageIndicator } from './PageIndicator';
import { getPageFrame } from './pageLayout';
import { PageStatus } from './PageStatus';
import { PageSurface } from './PageSurface';
import { ScrollThumb } from './ScrollThumb';
import { usePageGestures, type PageGestureOptions } from './usePageGestures';
import { useCurrentPageIndex, type PageViewController } from './usePageView';

const MIN_SCROLL_THUMB_PAGE_COUNT = 6;
/** In a lower view, as above a keyboard, the controls would cover what is being typed. */
const MIN_CONTROLS_HEIGHT = 130;
const SCREENS_PER_SCROLL_ACTION = 0.9;
const SCROLL_ACTIONS = [
  { name: 'increment', label: 'Scroll down' },
  { name: 'decrement', label: 'Scroll up' },
];

type RenderPage = (pageIndex: number) => ReactNode;

/** Skia nodes are reconciled separately, so they cannot read React context. */
export interface PageViewProps extends PageGestureOptions {
  controller: PageViewController;
  /** Skia nodes in display points, clipped to the page. */
  renderPageOverlay?: RenderPage;
  /** Like `renderPageOverlay`, but below it and multiplied with the page. */
  renderMultiplyOverlay?: RenderPage;
  /** Skia nodes in viewport space, above the page overlays. */
  viewportOverlay?: ReactNode;
  /** React Native views for a mounted page, each in a PageAnchor. */
  renderPageViews?: RenderPage;
  /** React Native views in viewport space. */
  children?: ReactNode;
}

/** A scrollable, zoomable column of pages. Only the pages near the viewport are mounted. */
export function PageView({
  controller,
  renderPageOverlay,
  renderMultiplyOverlay,
  viewportOverlay,
  renderPageViews,
  children,
  ...gestureOptions
}: PageViewProps): ReactElement {
  const colors = useColors();
  const { layout, scheduler, sharedViewport } = controller;
  const { viewportGesture, contentGesture } = usePageGestures(controller, gestureOptions);
  const pages = useSyncExternalStore(scheduler.addListener, scheduler.getMountedPages);
  const pageNumber = useCurrentPageIndex(controller) + 1;
  const frames = pages.map(({ pageIndex }) => getPageFrame(layout, pageIndex));
  const [hasControls, setHasControls] = useState(true);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    controller.setSize({ width, height });
    setHasControls(height >= MIN_CONTROLS_HEIGHT);
  }

  return (
    <View onLayout={updateSize} style={[styles.container, { backgroundColor: colors.canvas }]}>
      <GestureDetector gesture={viewportGesture}>
        <View testID="page-viewport" collapsable={false} style={styles.fill}>
          <GestureDetector gesture={contentGesture}>
            <View
              accessible
              accessibilityRole="adjustable"
              accessibilityLabel="Document pages"
              aria-valuetext={`Page ${pageNumber} of ${layout.frames.length}`}
              accessibilityActions={SCROLL_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) => {
                const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
                controller.scrollByScreens(sign * SCREENS_PER_SCROLL_ACTION);
              }}
              collapsable={false}
              style={styles.fill}
            >
              {pages.map(({ pageIndex, baseImage, placeholderImage, detailImage }) => (
                <PageSurface
                  key={pageIndex}
                  frame={getPageFrame(layout, pageIndex)}
                  sharedViewport={sharedViewport}
                  baseImage={baseImage ?? placeholderImage}
                  detailImage={detailImage}
                />
              ))}
              {renderMultiplyOverlay && (
                <PageCanvas
                  frames={frames}
                  sharedViewport={sharedViewport}
                  renderPage={renderMultiplyOverlay}
                  mixBlendMode="multiply"
                />
              )}
              {(renderPageOverlay !== undefined || viewportOverlay !== undefined) && (
                <PageCanvas
                  frames={frames}
                  sharedViewport={sharedViewport}
                  renderPage={renderPageOverlay}
                >
                  {viewportOverlay}
                </PageCanvas>
              )}
            </View>
          </GestureDetector>
          {pages.map((page) => (
            <Fragment key={page.pageIndex}>
              {page.isVisible && !page.baseImage && (
                <PageStatus controller={controller} page={page} />
              )}
              {renderPageViews?.(page.pageIndex)}
            </Fragment>
          ))}
          {hasControls && layout.frames.length >= MIN_SCROLL_THUMB_PAGE_COUNT && (
            <ScrollThumb controller={controller} />
          )}
          {hasControls && <PageIndicator controller={controller} />}
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
