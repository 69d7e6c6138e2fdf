import { readFileSync } from 'node:fs';

import { getPixel } from '@paperdesk/test-support/bitmap';
import { extractText } from '@paperdesk/test-support/poppler';
import { Canvas } from '@shopify/react-native-skia';
import { screen, within } from '@testing-library/react-native';

import { ThumbnailAnnotations } from '../../src/features/pages/ThumbnailAnnotations';
import { addBox, findDrawnRect, startAnnotating, waitForViewer } from '../annotate/annotateActions';
import {
  drawHighlight,
  expectWithinOnePoint,
  findFlattenedRect,
  HIGHLIGHT_RECT,
  openAnnotateMode,
  protectedPath,
  sourcePath,
} from '../annotate/leaseFixture';
import { renderNodes } from '../annotate/renderNodes';
import { pressButton } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';
import { waitForFrames } from '../support/waitForFrames';
import { PASSWORD } from '../tools/toolActions';
import { pinchBy } from '../viewer/pageViewDriver';
import { openDocument, pressDocument } from '../viewer/viewerActions';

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
    await app.waitUntilIdle();

    await app.restart();
    await pressDocument('Lease');
    await pressButton('Restore');

    await screen.findByRole('button', { name: 'Done' });
    await screen.findByTestId('page-image-1');
    await waitForFrames();
    expectWithinOnePoint(await findDrawnRect(1), HIGHLIGHT_RECT);
  });
});
