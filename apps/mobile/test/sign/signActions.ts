import type { Point, Rect } from '@paperdesk/contracts';
import { inflateRect } from '@paperdesk/geometry';
import { screen } from '@testing-library/react-native';

import { renderSignaturePng } from '../../src/features/sign/signatureShape';
import { saveSignature } from '../../src/library/signatures/savedSignatures';
import { TOUCH_TARGET_SIZE } from '../../src/ui/theme';
import { pressButton } from '../support/actions';
import { waitForFrames } from '../support/waitForFrames';
import { dragBy, dragThrough, getAnchorRect, getViewportPoint } from '../viewer/pageViewDriver';

export function saveTestSignature(library) {
  const [svgPath, color] = ['M0 0 L0 80 M0 80 L240 80', '#000000'];
  return saveSignature(library, { svgPath, color, pngBase64: renderSignaturePng(svgPath, color) });
}

export async function drawLine(start: Point, end: Point) {
  await dragThrough(await screen.findByLabelText('Signature pad'), [start, start, end]);
}

/** Draws an L of 240 by 80 dp, which no rotation or reflection maps onto itself. */
export async function drawSignature() {
  await drawLine([40, 60], [40, 140]);
  await drawLine([40, 140], [280, 140]);
}

async function findLastPlacement() {
  const placements = await screen.findAllByLabelText('Placed signature');
  await waitForFrames();
  return placements.at(-1);
}

/** Returns the viewport rectangle of the last placed signature. */
export async function getPlacementRect() {
  return inflateRect(getAnchorRect(await findLastPlacement()), -TOUCH_TARGET_SIZE / 2);
}

/** Drags and resizes the last placed signature until it covers `rect`, in display points. */
export async function fitPlacement(pageIndex: number, rect: Rect, pageWidthPoints: number) {
  const [left, top] = getViewportPoint(pageIndex, [rect.x, rect.y], pageWidthPoints);
  const corner: Point = [rect.x + rect.width, rect.y + rect.height];
  const [right, bottom] = getViewportPoint(pageIndex, corner, pageWidthPoints);
  const { x, y, width, height } = await getPlacementRect();
  await dragBy(await findLastPlacement(), [left - x, top - y]);
  await dragBy(screen.getByTestId('resize-handle'), [right - left - width, bottom - top - height]);
}

export async function applySignatures() {
  await pressButton('Apply');
  await screen.findByText('Apply signature permanently?');
  await pressButton('Apply');
}
