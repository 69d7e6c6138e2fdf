import path from 'node:path';

import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { inflateRect, transformRect } from '@paperdesk/geometry';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getStrokeWidth } from '../../src/features/sign/placementGeometry';
import {
  applySignatures,
  drawLine,
  drawSignature,
  fitPlacement,
  getPlacementRect,
  saveTestSignature,
} from '../sign/signActions';
import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { dragBy, getViewportPoint, pinchBy, resizePageView } from '../viewer/pageViewDriver';
import { goToPage, openDocument } from '../viewer/viewerActions';

const FORM_PATH = getFixturePath('linked-form-a.pdf');
const FORM_WIDTH = 612;
const MATRIX_PATH = getFixturePath('geometry-matrix.pdf');
const RENDER_SCALE = 2;

async function startSigning({ sourcePath = FORM_PATH, signatureCount = 0 } = {}) {
  const app = await renderApp({
    documents: [{ sourcePath, name: 'Lease' }],
    seed: ({ library }) =>
      Promise.allSettled(Array.from({ length: signatureCount }, () => saveTestSignature(library))),
  });
  await openDocument('Lease');
  await pressButton('Sign');
  return app;
}

async function placeSavedSignature() {
  const app = await startSigning({ signatureCount: 1 });
  await pressButton('Place signature 1');
  return app;
}

function listSignatureFiles(app) {
  return app.listStoredFiles().filter((filePath) => filePath.includes('/signatures/'));
}

/** Returns the bounds, in display points, of what Poppler draws differently in the two files. */
function findInkRect(originalPath, signedPath, pageIndex) {
  const [before, after] = [originalPath, signedPath].map((pdfPath) =>
    renderWithPoppler(pdfPath, { pageIndex, scale: RENDER_SCALE }),
  );
  const rect = findChangedRect(before, after);
  return rect && transformRect(rect, [1 / RENDER_SCALE, 0, 0, 1 / RENDER_SCALE, 0, 0]);
}

/** Expects an upright L whose centerline fills `rect` within 1 point, and no other change. */
function expectSignature(originalPath, signedPath, pageIndex, rect) {
  const inkRect = findInkRect(originalPath, signedPath, pageIndex);
  for (const [key, expected] of Object.entries(inflateRect(rect, getStrokeWidth(rect) / 2))) {
    expect(Math.abs(inkRect[key] - expected)).toBeLessThanOrEqual(1);
  }
  const bitmap = renderWithPoppler(signedPath, { pageIndex, scale: RENDER_SCALE });
  const getRed = (x, y) => getPixel(bitmap, x * RENDER_SCALE, y * RENDER_SCALE)[0];
  expect(getRed(rect.x, rect.y + rect.height / 2)).toBeLessThan(100);
  expect(getRed(rect.x + rect.width / 2, rect.y + rect.height)).toBeLessThan(100);
}

describe('Apply', () => {
  test('acceptance check 6: a drawn, placed, resized and applied signature is at that position in the shared copy', async () => {
    const rect = { x: 300, y: 500, width: 240, height: 80 };
    const app = await startSigning();

    await drawSignature();
    await pressButton('Save');
    await getPlacementRect();
    await fitPlacement(0, rect, FORM_WIDTH);
    await applySignatures();

    const sharedPath = await shareDocument(app);
    expect(getQpdfWarnings(sharedPath)).toEqual([]);
    expectSignature(FORM_PATH, sharedPath, 0, rect);
    expect(findInkRect(FORM_PATH, sharedPath, 1)).toBeNull();
  });

  test('one Apply signs the pink box of every rotated and cropped page, upright', async () => {
    const rect = { x: 100, y: 50, width: 120, height: 40 };
    const pageIndexes = [0, 1, 2, 3, 4, 5, 6, 7];
    const app = await startSigning({ sourcePath: MATRIX_PATH, signatureCount: 1 });

    for (const pageIndex of pageIndexes) {
      await goToPage(pageIndex + 1);
      await pressButton('Place signature 1');
      await fitPlacement(pageIndex, rect, renderWithPoppler(MATRIX_PATH, { pageIndex }).width);
    }
    await applySignatures();

    const sharedPath = await shareDocument(app);
    expect(getQpdfWarnings(sharedPath)).toEqual([]);
    for (const pageIndex of pageIndexes) expectSignature(MATRIX_PATH, sharedPath, pageIndex, rect);
  });

  test('a signature dragged onto the next page of a zoomed view is written there', async () => {
    const rect = { x: 50, y: 30, width: 90, height: 30 };
    const app = await placeSavedSignature();
    await pinchBy(1.5, [0, 0]);

    await fitPlacement(1, rect, FORM_WIDTH);
    await applySignatures();

    expectSignature(FORM_PATH, await shareDocument(app), 1, rect);
  });
});

describe('Signature Pad', () => {
  test('Save with one stroke is refused with the reason', async () => {
    const app = await startSigning();
    await drawLine([40, 60], [200, 90]);

    await pressButton('Save');

    expect(await screen.findByText(/needs at least 2 strokes/)).toBeOnTheScreen();
    expect(listSignatureFiles(app)).toEqual([]);
  });

  test('a tap counts as a stroke', async () => {
    await startSigning();
    await drawLine([40, 60], [200, 90]);

    await drawLine([220, 90], [220, 90]);
    await pressButton('Save');

    expect(await screen.findByLabelText('Placed signature')).toBeOnTheScreen();
  });

  test('Clear removes every stroke', async () => {
    await startSigning();
    await drawSignature();

    await pressButton('Clear');
    await pressButton('Save');

    expect(await screen.findByText('Draw your signature first.')).toBeOnTheScreen();
  });

  test('Undo removes only the last stroke', async () => {
    await startSigning();
    await drawSignature();

    await pressButton('Undo last stroke');
    await pressButton('Save');

    expect(await screen.findByText(/needs at least 2 strokes/)).toBeOnTheScreen();
  });

  test('a blue signature is stored as a cropped PNG', async () => {
    const app = await startSigning();
    await drawSignature();

    fireEvent.press(screen.getByRole('radio', { name: 'Blue' }));
    await pressButton('Save');

    await screen.findByLabelText('Placed signature');
    const png = await decodeImage(path.join(app.documentDirectory, listSignatureFiles(app)[0]));
    expect(png).toMatchObject({ width: 620, height: 220 });
    expect(getPixel(png, 10, 110)).toEqual([0x12, 0x38, 0xb0]);
  });

  test('Back with ink asks, and Discard returns to the Viewer', async () => {
    await startSigning();
    await drawLine([40, 60], [200, 90]);

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('a second new signature is placed beside the first', async () => {
    await placeSavedSignature();

    await pressButton('New signature');
    await drawSignature();
    await pressButton('Save');

    await waitFor(() => expect(screen.getAllByLabelText('Placed signature')).toHaveLength(2));
  });
});

describe('saved signatures', () => {
  test('7 concurrent saves store 5 signatures', async () => {
    const app = await startSigning({ signatureCount: 7 });

    expect(await screen.findAllByLabelText(/^Place signature/)).toHaveLength(5);
    expect(listSignatureFiles(app)).toHaveLength(5);
  });

  test('at the limit, the pad opens after one is deleted with its PNG', async () => {
    const app = await startSigning({ signatureCount: 5 });
    await pressButton('New signature');
    await screen.findByText(/You can save up to 5 signatures/);

    await pressButton('Delete signature 2');
    await pressButton('Delete');
    await pressButton('New signature');

    expect(await screen.findByLabelText('Signature pad')).toBeOnTheScreen();
    await waitFor(() => expect(listSignatureFiles(app)).toHaveLength(4));
  });
});

describe('a placed signature', () => {
  test.each([
    { distance: -1000, expectedWidth: 40 },
    { distance: 1000, expectedWidth: FORM_WIDTH },
  ])('resizes no further than $expectedWidth points', async ({ distance, expectedWidth }) => {
    await placeSavedSignature();

    await dragBy(await screen.findByTestId('resize-handle'), [distance, distance]);

    const [[left], [right]] = [0, expectedWidth].map((x) =>
      getViewportPoint(0, [x, 0], FORM_WIDTH),
    );
    expect((await getPlacementRect()).width).toBeCloseTo(right - left);
  });

  test.each([
    { actionName: 'moveDown', key: 'y' },
    { actionName: 'enlarge', key: 'width' },
  ])('has the screen reader action $actionName', async ({ actionName, key }) => {
    await placeSavedSignature();
    const before = await getPlacementRect();

    fireEvent(screen.getByLabelText('Placed signature'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect((await getPlacementRect())[key]).toBeGreaterThan(before[key]);
  });

  test('stays in view after rotation', async () => {
    await placeSavedSignature();
    const layout = { width: 844, height: 200 };

    await resizePageView(layout);

    const { y, height } = await getPlacementRect();
    expect(y).toBeGreaterThan(0);
    expect(y + height).toBeLessThan(layout.height);
  });

  test('can be removed, which disables Apply', async () => {
    await placeSavedSignature();

    await pressButton('Remove signature');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('is not written if the confirmation is cancelled', async () => {
    const app = await placeSavedSignature();

    await pressButton('Apply');
    await pressButton('Cancel');

    await pressButton('Back');
    await pressButton('Discard');
    expect(findInkRect(FORM_PATH, await shareDocument(app), 0)).toBeNull();
  });

  test('is kept, with the original file, after a failed write', async () => {
    const app = await placeSavedSignature();
    const filesBefore = app.listStoredFiles();
    jest.spyOn(app.platform.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await applySignatures();

    await screen.findByText('Not enough storage');
    await pressButton('OK');
    expect(await screen.findByLabelText('Placed signature')).toBeOnTheScreen();
    expect(app.listStoredFiles()).toEqual(filesBefore);
  });

  test('is on the current page of the Viewer after Apply', async () => {
    await startSigning({ signatureCount: 1 });
    await goToPage(3);
    await pressButton('Place signature 1');

    await applySignatures();

    await screen.findByRole('button', { name: 'Share' });
    await waitFor(() => expect(screen.getByText('3 of 3')).toBeOnTheScreen());
  });
});
