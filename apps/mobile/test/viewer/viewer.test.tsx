import { rmSync } from 'node:fs';
import path from 'node:path';

import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { ViewerToolbar } from '../../src/features/viewer/ViewerToolbar';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import {
  dragBy,
  getDisplayedRect,
  getPageView,
  getViewportPoint,
  interruptFling,
  pinchBy,
  resizePageView,
  scrollBy,
  tapViewport,
} from './pageViewDriver';
import {
  enterPageNumber,
  findPageIndicator,
  goToPage,
  openDocument,
  pressMenuItem,
} from './viewerActions';

const FORM_PATH = getFixturePath('linked-form-a.pdf');
const FORM_WIDTH = 612;
const FITTED_WIDTH = 374;
const inputDirectory = createTemporaryDirectory();

afterAll(() => rmSync(inputDirectory, { recursive: true }));

async function openViewer(sourcePath = FORM_PATH) {
  const app = await renderApp({ documents: [{ sourcePath, name: 'Lease' }] });
  await openDocument('Lease');
  return app;
}

function getPageRect(pageIndex) {
  return getDisplayedRect(screen.getByTestId(`page-${pageIndex}`));
}

test('a page image without its margins is displayed where Poppler draws the content', async () => {
  const bitmap = renderWithPoppler(FORM_PATH);
  const contentRect = findChangedRect({ ...bitmap, data: bitmap.data.map(() => 255) }, bitmap);
  const scale = FITTED_WIDTH / FORM_WIDTH;
  const expectLength = (length) => expect.closeTo(length, -1);

  await openViewer();

  expect(getDisplayedRect(screen.getByTestId('page-image-0'))).toEqual({
    x: expectLength(contentRect.x * scale),
    y: expectLength(contentRect.y * scale),
    width: expectLength(contentRect.width * scale),
    height: expectLength(contentRect.height * scale),
  });
});

describe('scrolling', () => {
  test('the page indicator follows a drag', async () => {
    await openViewer();

    await scrollBy(0, 400);

    expect(await findPageIndicator(2)).toHaveTextContent('2 of 3');
  });

  test.each([
    { velocityY: 0, isFocused: true },
    { velocityY: -2000, isFocused: false },
  ])(
    'a tap on a field after a release at $velocityY dp/s focuses it: $isFocused',
    async ({ velocityY, isFocused }) => {
      const app = await openViewer();
      await screen.findByRole('button', { name: 'Fill in' });
      interruptFling(velocityY);

      await tapViewport(getViewportPoint(0, [172, 382], FORM_WIDTH));
      await app.waitUntilIdle();

      expect(screen.queryByText(/^Field 1 of/) !== null).toBe(isFocused);
    },
  );

  test('a screen reader can scroll', async () => {
    await openViewer();

    fireEvent(getPageView(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getPageView()).toHaveAccessibilityValue({ text: 'Page 3 of 3' });
  });

  test('Go to page refuses a number past the end', async () => {
    await openViewer();

    await enterPageNumber(4);

    expect(screen.getByText('Enter a number from 1 to 3')).toBeOnTheScreen();
  });

  test('the thumb reaches page 1,000 with only nearby pages mounted', async () => {
    const longPath = path.join(inputDirectory, 'long.pdf');
    const pageRange = Array(1000).fill('1').join(',');
    runCommand('qpdf', ['--empty', '--pages', FORM_PATH, pageRange, '--', longPath]);
    await openViewer(longPath);

    await dragBy(screen.getByTestId('scroll-thumb', { includeHiddenElements: true }), [0, 900]);

    await findPageIndicator(1000);
    await screen.findByTestId('page-image-999');
    expect(screen.getAllByTestId(/^page-\d+$/).length).toBeLessThanOrEqual(6);
  });

  test('rotation keeps the page at the top', async () => {
    await openViewer();
    await goToPage(2);

    await resizePageView({ width: 844, height: 280 });

    expect(getPageRect(1)).toMatchObject({ y: expect.closeTo(8), width: expect.closeTo(828) });
  });

  test('the page indicator does not cover the low view above a keyboard', async () => {
    await openViewer();

    await resizePageView({ width: 844, height: 60 });

    expect(screen.queryByText('1 of 3')).toBeNull();
  });

  test('the last page read is restored after a restart, without reordering Files', async () => {
    const documents = ['Older', 'Newer'].map((name) => ({ sourcePath: FORM_PATH, name }));
    const app = await renderApp({ documents });
    await openDocument('Older');
    await goToPage(3);
    await pressButton('Back');
    await app.waitUntilIdle();

    await app.restart();

    const [firstRow] = await screen.findAllByLabelText(/, 3 pages, /);
    expect(firstRow).toHaveAccessibleName(/^Newer/);
    await openDocument('Older', 2);
    expect(await findPageIndicator(3)).toBeOnTheScreen();
  });
});

test('the toolbar has exactly the six actions', async () => {
  await openViewer();

  const buttons = within(screen.UNSAFE_getByType(ViewerToolbar)).getAllByRole('button');

  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Annotate',
    'Sign',
    'Pages',
    'Export images',
    'Protect',
    'Share',
  ]);
});

describe('zooming', () => {
  test('a pinch keeps the content under the focal point', async () => {
    await openViewer();
    const focalPoint = getViewportPoint(0, [400, 300], FORM_WIDTH);

    await pinchBy(3, focalPoint);

    expect(getPageRect(0).width).toBeCloseTo(3 * FITTED_WIDTH);
    expect(getViewportPoint(0, [400, 300], FORM_WIDTH)).toEqual(
      focalPoint.map((value) => expect.closeTo(value)),
    );
  });

  test('a double tap zooms in and renders a sharp image of the visible region', async () => {
    await openViewer();

    await tapViewport([100, 100], 2);

    await waitFor(() => expect(getPageRect(0).width).toBeCloseTo(2.5 * FITTED_WIDTH));
    expect(await screen.findAllByTestId('page-detail-0')).not.toEqual([]);
  });

  test('a double tap in a zoomed view fits the page again', async () => {
    await openViewer();
    await pinchBy(4, [300, 300]);

    await tapViewport([100, 100], 2);

    await waitFor(() => expect(getPageRect(0).width).toBeCloseTo(FITTED_WIDTH));
  });
});

describe('the header menu', () => {
  test('Rename changes the title', async () => {
    await openViewer();

    await pressMenuItem('Rename');
    await typeText('Name', 'Flat 4');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(await screen.findByRole('heading', { name: 'Flat 4' })).toBeOnTheScreen();
  });

  test('Save to device exports the document under its name', async () => {
    const { device } = await openViewer();

    await pressMenuItem('Save to device');

    await waitFor(() => expect(device.savedFiles).toMatchObject([{ fileName: 'Lease.pdf' }]));
  });
});
