import type { ReactElement } from 'react';

import type { PagePoint } from '../viewer/pageLayout';
import type { DragHandlers } from '../viewer/useDragGesture';

/** A tool that follows one finger, with no React render until the finger lifts. */
export interface DrawingTool {
  handlers: DragHandlers<PagePoint>;
  /** Returns the Skia nodes of the mark in progress, in display points. */
  renderLiveMark: (pageIndex: number) => ReactElement;
}
