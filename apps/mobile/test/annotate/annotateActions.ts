import type { Point } from '@paperdesk/contracts';
import { transformRect } from '@paperdesk/geometry';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { Canvas } from '@shopify/react-native-skia';
import { screen, within } from '@testing-library/react-native';
import { createElement, Fragment } from 'react';

import { PageCanvas } from '../../src/features/viewer/PageCanvas';
import { pressButton } from '../support/actions';
import { typeText } from '../support/typeText';
import { waitForFrames } from '../support/waitForFrames';
import { dragTool, getPageView, getViewportPoint, tapViewport } from '../viewer/pageViewDriver';
import { renderNodes } from './renderNodes';

const PAGE_WIDTH_POINTS = 612;
const VIEWPORT_SIZE = { width: 390, height: 844 };

export async function startAnnotating() {
  await pressButton('Annotate');
  await screen.findByRole('button', { name: 'Done' });
  await screen.findByTestId('page-0');
  await waitForFrames();
}

export async function waitForViewer() {
  await screen.findByRole('button', { name: 'Share' });
  await waitForFrames();
}

/** Gesture Handler applies a changed configuration after the render. */
export async function selectTool(name: string) {
  await pressButton(name);
  await waitForFrames();
}

export function dragOnPage(pageIndex: number, displayPoints: Point[]) {
  return dragTool(
    displayPoints.map((point) => getViewportPoint(pageIndex, point, PAGE_WIDTH_POINTS)),
  );
}

export function tapFirstPage(displayPoint: Point) {
  return tapViewport(getViewportPoint(0, displayPoint, PAGE_WIDTH_POINTS));
}

export function typeInBox(text: string) {
  return typeText(/^Your (text|note)$/, text);
}

export async function finishTyping() {
  await pressButton(/^Finish/);
  await screen.findByRole('button', { name: 'Done' });
  await waitForFrames();
}

export async function addBox(tool: 'Text' | 'Note', displayPoint: Point, text: string) {
  await selectTool(tool);
  await tapFirstPage(displayPoint);
  await typeInBox(text);
  await finishTyping();
}

/**
 * Returns the bounds of everything that the focused screen's canvases draw, in display points of
 * the page at `pageIndex`. Returns null if they draw nothing.
 */
export async function findDrawnRect(pageIndex: number) {
  const canvases = within(getPageView()).UNSAFE_queryAllByType(PageCanvas);
  const nodes = canvases.map((canvas) => canvas.findAllByType(Canvas).at(-1).props.children);
  const bitmap = await renderNodes(createElement(Fragment, null, ...nodes.flat()), VIEWPORT_SIZE);
  const rect = findChangedRect(
    { ...bitmap, data: Buffer.alloc(bitmap.data.length, 255) },
    bitmap,
    60,
  );

  const [left, top] = getViewportPoint(pageIndex, [0, 0], PAGE_WIDTH_POINTS);
  const scale = 1 / (getViewportPoint(pageIndex, [1, 0], PAGE_WIDTH_POINTS)[0] - left);
  return rect && transformRect(rect, [scale, 0, 0, scale, -left * scale, -top * scale]);
}
