import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { Canvas } from '@shopify/react-native-skia';
import { fireEvent, renderHook, screen, within } from '@testing-library/react-native';

import { usePen } from '../../src/features/annotate/usePen';
import { ThumbnailAnnotations } from '../../src/features/pages/ThumbnailAnnotations';
import {
  addBox,
  dragOnPage,
  findDrawnRect,
  finishTyping,
  selectTool,
  startAnnotating,
  tapFirstPage,
  typeInBox,
  waitForViewer,
} from '../annotate/annotateActions';
import { renderNodes } from '../annotate/renderNodes';
import { pressButton } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { dragElement, tapElement } from '../support/gestures';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';
import {
  dragBy,
  getPageView,
  getViewportPoint,
  pinchBy,
  waitForFrames,
} from '../viewer/pageViewDriver';
import { openDocument, pressDocument } from '../viewer/viewerActions';

const PASSWORD = 'abcd1234';
const HIGHLIGHT_RECT = { x: 60, y: 40, width: 150, height: 30 };
const inputDirectory = createTemporaryDirectory();
const sourcePath = path.join(inputDirectory, 'two-pages.pdf');
const protectedPath = path.join(inputDirectory, 'protected.pdf');

beforeAll(() => {
  runCommand('qpdf', [
    getFixturePath('linked-form-a.pdf'),
    '--pages',
    '.',
    '1-2',
    '--',
    sourcePath,
  ]);
  encryptWithQpdf(sourcePath, protectedPath, PASSWORD);
});
afterAll(() => rmSync(inputDirectory, { recursive: true }));

async function openAnnotateMode() {
  const app = await renderApp({ documents: [{ sourcePath, name: 'Lease' }] });
  await openDocument('Lease');
  await startAnnotating();
  return app;
}

function drawHighlight(pageIndex = 0) {
  const { x, y, width, height } = HIGHLIGHT_RECT;
  return dragOnPage(pageIndex, [
    [x, y],
    [x + width, y + height],
  ]);
}

function findFlattenedRect(pdfPath, pageIndex = 0) {
  return findChangedRect(
    renderWithPoppler(sourcePath, { pageIndex }),
    renderWithPoppler(pdfPath, { pageIndex }),
  );
}

function expectWithinOnePoint(actual, expected) {
  const getEdges = ({ x, y, width, height }) => [x, y, x + width, y + height];
  const errors = getEdges(actual).map((edge, index) => Math.abs(edge - getEdges(expected)[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
}

test.each([1, 2.5])(
  'acceptance check 5: a highlight drawn on page 2 at zoom %d is at the same spot after reopening',
  async (zoom) => {
    const app = await openAnnotateMode();
    await pinchBy(zoom, [0, 500]);

    await drawHighlight(1);
    await pressButton('Done');
    await waitForViewer();
    await pressButton('Back');
    await app.restart();
    await openDocument('Lease', 1);

    expectWithinOnePoint(await findDrawnRect(1), HIGHLIGHT_RECT);
    expectWithinOnePoint(findFlattenedRect(await shareDocument(app), 1), HIGHLIGHT_RECT);
    expect(readFileSync(getDocumentPath(app)).equals(readFileSync(sourcePath))).toBe(true);
  },
);

describe('drawing', () => {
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

    dragElement(getPageView(), [
      { x: 50, y: 50 },
      { x: 50, y: 50 },
      { x: 90, y: 90 },
      { x: 90, y: 150, numberOfPointers: 2 },
    ]);
    await waitForFrames();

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
});

describe('text boxes and notes', () => {
  test('a saved text box can be reopened and edited', async () => {
    const app = await openAnnotateMode();
    await addBox('Text', [100, 500], 'Paid in part');
    await pressButton('Done');
    await startAnnotating();
    await selectTool('Text');

    tapElement(screen.getByLabelText('Text box: Paid in part'), { x: 0, y: 0 });
    await typeInBox('Payé en totalité');
    await finishTyping();
    await pressButton('Done');

    expect(extractText(await shareDocument(app)).match(/Pa[iy].*/g)).toEqual(['Payé en totalité']);
  });

  test('a dragged note stops at the edge of the page', async () => {
    const app = await openAnnotateMode();
    await addBox('Note', [100, 500], 'Check');

    await dragBy(screen.getByLabelText('Note: Check'), [1000, 0]);
    await pressButton('Done');

    expectWithinOnePoint(findFlattenedRect(await shareDocument(app)), {
      x: 590,
      y: 476,
      width: 20,
      height: 24,
    });
  });

  test('an emoji in a text box is reported while typing and cannot be stored', async () => {
    await openAnnotateMode();
    await selectTool('Text');
    await tapFirstPage([100, 500]);

    await typeInBox('Thanks 😀');

    expect(await screen.findByRole('alert')).toHaveTextContent(/😀 can't be used/);
    expect(screen.getByRole('button', { name: 'Finish text' })).toBeDisabled();
  });

  test('the open text box stays visible when the keyboard shrinks the view', async () => {
    await openAnnotateMode();
    await selectTool('Text');
    await tapFirstPage([100, 700]);

    fireEvent(getPageView(), 'layout', { nativeEvent: { layout: { width: 390, height: 200 } } });
    await waitForFrames();

    const [, viewportY] = getViewportPoint(0, [100, 700], 612);
    expect(viewportY).toBeGreaterThan(0);
    expect(viewportY).toBeLessThan(200);
  });

  test('a note opens from the Viewer', async () => {
    await openAnnotateMode();
    await addBox('Note', [100, 500], 'Ask about pets 🐕');
    await pressButton('Done');
    await waitForViewer();

    await pressButton(/^Note: /);

    expect(await screen.findByText('Ask about pets 🐕')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('Flatten & save moves the annotations into the stored file', async () => {
    const app = await openAnnotateMode();
    await drawHighlight();

    await pressButton('Flatten & save');
    await pressButton('Flatten');

    await waitForViewer();
    await screen.findByTestId('page-image-0');
    expectWithinOnePoint(findFlattenedRect(getDocumentPath(app)), HIGHLIGHT_RECT);
    expect(await findDrawnRect(0)).toBeNull();
  });

  test('the Pages grid draws a saved annotation on the thumbnail of its page', async () => {
    await openAnnotateMode();
    await drawHighlight(1);
    await pressButton('Done');
    await waitForViewer();

    await pressButton('Pages');

    const cell = await screen.findByRole('checkbox', { name: 'Page 2' });
    const { children } = within(cell)
      .UNSAFE_getByType(ThumbnailAnnotations)
      .findAllByType(Canvas)
      .at(-1).props;
    // The layout simulation gives the thumbnail the width of the window.
    const bitmap = await renderNodes(children, { width: 390, height: 100 });
    expect(getPixel(bitmap, 45, 30)).not.toEqual(getPixel(bitmap, 0, 0));
  });

  test('Done in a protected document flattens after a confirmation', async () => {
    const app = await renderApp({
      documents: [{ sourcePath: protectedPath, name: 'Lease', password: PASSWORD }],
    });
    await pressDocument('Lease');
    await enterPassword(PASSWORD);
    await startAnnotating();
    await addBox('Text', [100, 500], 'Confidential');

    await pressButton('Done');
    await screen.findByText('Save annotations permanently?');
    await pressButton('Save');

    await waitForViewer();
    expect(extractText(await shareDocument(app), { password: PASSWORD })).toContain('Confidential');
  });

  test('Back asks first, and Discard drops the changes', async () => {
    await openAnnotateMode();
    await drawHighlight();

    await pressButton('Back');
    await pressButton('Discard');

    await waitForViewer();
    await startAnnotating();
    expect(await findDrawnRect(0)).toBeNull();
  });

  test('unsaved annotations are offered again after the process is terminated', async () => {
    const app = await openAnnotateMode();
    await drawHighlight(1);

    await app.restart();
    await pressDocument('Lease');
    await pressButton('Restore');

    await screen.findByRole('button', { name: 'Done' });
    await screen.findByTestId('page-image-1');
    await waitForFrames();
    expectWithinOnePoint(await findDrawnRect(1), HIGHLIGHT_RECT);
  });
});
