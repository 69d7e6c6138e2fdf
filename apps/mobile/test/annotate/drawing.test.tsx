import { getPixel } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { fireEvent, renderHook, screen } from '@testing-library/react-native';

import { usePen } from '../../src/features/annotate/usePen';
import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { dragElement } from '../support/gestures';
import { waitForFrames } from '../support/waitForFrames';
import { getPageView } from '../viewer/pageViewDriver';
import { dragOnPage, findDrawnRect, selectTool, tapFirstPage } from './annotateActions';
import {
  drawHighlight,
  expectWithinOnePoint,
  findFlattenedRect,
  openAnnotateMode,
} from './leaseFixture';

test('the pen writes in the chosen color and width', async () => {
  const app = await openAnnotateMode();
  await selectTool('Pen');
  fireEvent.press(screen.getByRole('radio', { name: 'Red' }));
  await pressButton('Pen width, 2 pt');
  fireEvent.press(await screen.findByRole('radio', { name: '8 pt' }));
  await screen.findByRole('button', { name: 'Pen width, 8 pt' });

  await dragOnPage(0, [
    [100, 500],
    [200, 500],
    [300, 500],
  ]);
  await pressButton('Done');

  const sharedPath = await shareDocument(app);
  expectWithinOnePoint(findFlattenedRect(sharedPath), { x: 96, y: 496, width: 208, height: 8 });
  expect(getPixel(renderWithPoppler(sharedPath), 200, 500)).toEqual([0xd6, 0x27, 0x18]);
});

test('the points of a live stroke cause no React render', async () => {
  let renderCount = 0;
  const { result } = renderHook(() => {
    renderCount++;
    return usePen([], { color: '#000000', strokeWidth: 2 }, () => {});
  });

  const { onStart, onMove } = result.current.handlers;
  onStart({ pageIndex: 0, point: [0, 0], scale: 1 });
  for (let x = 1; x <= 20; x++) onMove({ pageIndex: 0, point: [x, 0], scale: 1 });
  await waitForFrames();

  expect(renderCount).toBe(1);
});

test.each(['Highlighter', 'Pen'])('a second finger leaves no %s mark', async (tool) => {
  await openAnnotateMode();
  await selectTool(tool);

  await dragElement(getPageView(), [
    { x: 50, y: 50 },
    { x: 50, y: 50 },
    { x: 90, y: 90 },
    { x: 90, y: 150, numberOfPointers: 2 },
  ]);

  expect(await findDrawnRect(0)).toBeNull();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test.each([
  { buttons: ['Undo'], isDrawn: true },
  { buttons: ['Undo', 'Redo'], isDrawn: false },
])('after erasing and $buttons, a highlight is drawn: $isDrawn', async ({ buttons, isDrawn }) => {
  await openAnnotateMode();
  await drawHighlight();
  await selectTool('Eraser');

  await tapFirstPage([100, 50]);
  for (const name of buttons) await pressButton(name);

  expect((await findDrawnRect(0)) !== null).toBe(isDrawn);
});
