import type { Rect } from '@paperdesk/contracts';
import { getRectCenter } from '@paperdesk/geometry';

import { waitForFrames } from '../support/waitForFrames';
import { getViewportPoint, tapViewport } from '../viewer/pageViewDriver';

/** Taps the center of `rect`, which is in display points. */
export async function tapRect(pageIndex: number, rect: Rect, pageWidthPoints: number) {
  await waitForFrames();
  await tapViewport(getViewportPoint(pageIndex, getRectCenter(rect), pageWidthPoints));
}
