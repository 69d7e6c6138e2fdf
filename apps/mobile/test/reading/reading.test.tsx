import { rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PAGE_GAP } from '../../src/features/viewer/pageLayout';
import {
  dragOnPage,
  findDrawnRect,
  selectTool,
  startAnnotating,
  tapFirstPage,
  waitForViewer,
} from '../annotate/annotateActions';
import { pressButton } from '../support/actions';
import { longPressElement } from '../support/gestures';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { dragBy, getPageView, getViewportPoint, waitForFrames } from '../viewer/pageViewDriver';
import { findPageIndicator, goToPage, openDocument } from '../viewer/viewerActions';
import { getCellCenter, LINK_ROWS, OUTLINE_ITEM_COUNT, writeReportPdf } from './reportPdf';

const PAGE_WIDTH = 612;
const DP_PER_POINT = 374 / PAGE_WIDTH;
const inputDirectory = createTemporaryDirectory();
const [reportPath, scanPath] = ['report', 'scan'].map((name) =>
  path.join(inputDirectory, `${name}.pdf`),
);

beforeAll(() => {
  writeReportPdf(reportPath);
  writeReportPdf(scanPath, { hasText: false });
});
afterAll(() => rmSync(inputDirectory, { recursive: true }));

async function openReport(sourcePath = reportPath) {
  const app = await renderApp({ documents: [{ sourcePath, name: 'Report' }] });
  await openDocument('Report');
  return app;
}

async function pressMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

/** Expects the overlay to cover the cells from `first` to `last`, each a column and a row. */
async function expectDrawnCells(pageIndex, first, last) {
  await waitForFrames();
  const { x, y, width, height } = await findDrawnRect(pageIndex);
  const [left, top] = getCellCenter(...first);
  const [right, bottom] = getCellCenter(...last);
  const errors = [left - 6 - x, top - 12 - y, right + 6 - x - width, bottom + 12 - y - height];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(6);
}

describe('Find', () => {
  async function findText(query) {
    await pressButton('Find');
    await typeText('Find in document', query);
  }

  test('marks the word that matches', async () => {
    await openReport();

    await findText('Béfore');

    await screen.findByText('Match 1 of 1');
    await expectDrawnCells(0, [19, 0], [24, 0]);
  });

  test('starts at the current page', async () => {
    await openReport();
    await goToPage(4);

    await findText('deposit');

    expect(await screen.findByText('Match 4 of 6')).toBeOnTheScreen();
  });

  test.each([
    { button: 'Next match', status: 'Match 2 of 6', pageIndex: 1 },
    { button: 'Previous match', status: 'Match 6 of 6', pageIndex: 5 },
  ])('$button shows $status', async ({ button, status, pageIndex }) => {
    await openReport();
    await findText('deposit');
    await screen.findByText('Match 1 of 6');

    await pressButton(button);

    await screen.findByText(status);
    await waitForFrames();
    const [, y] = getViewportPoint(pageIndex, getCellCenter(12, 0), PAGE_WIDTH);
    expect(y > 0 && y < 844).toBe(true);
  });

  test('says when nothing matches', async () => {
    await openReport();

    await findText('mortgage');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Make searchable' })).toBeNull();
  });

  test('offers Make searchable for a document without text', async () => {
    await openReport(scanPath);
    await findText('deposit');
    await screen.findByText('This document has no text to search');

    await pressButton('Make searchable');

    expect(await screen.findByRole('heading', { name: 'Make searchable' })).toBeOnTheScreen();
  });

  test('removes its marks when it is closed', async () => {
    await openReport();
    await findText('deposit');
    await screen.findByText('Match 1 of 6');

    await pressButton('Close Find');

    await waitForViewer();
    expect(await findDrawnRect(0)).toBeNull();
  });
});

describe('selecting text', () => {
  async function selectWord(columnIndex, rowIndex) {
    const [x, y] = getViewportPoint(0, getCellCenter(columnIndex, rowIndex), PAGE_WIDTH);
    longPressElement(getPageView(), { x, y });
    await screen.findByTestId('selection-end');
    await waitForFrames();
  }

  async function copySelection({ device }) {
    await pressButton('Copy');
    await waitForViewer();
    return device.clipboardText;
  }

  test('a long press selects a word', async () => {
    const app = await openReport();

    await selectWord(6, 0);

    await expectDrawnCells(0, [4, 0], [10, 0]);
    expect(await copySelection(app)).toBe('deposit');
  });

  test.each([
    { edge: 'end', columns: -5, rows: 1, text: 'deposit is due before termi-\nnation' },
    { edge: 'start', columns: -4, rows: 0, text: 'The deposit' },
  ])('the $edge handle extends the selection', async ({ edge, columns, rows, text }) => {
    const app = await openReport();
    await selectWord(6, 0);
    const handle = screen.getByTestId(`selection-${edge}`);

    await dragBy(handle, [12 * columns * DP_PER_POINT, 24 * rows * DP_PER_POINT]);

    expect(handle).toHaveStyle({ width: 48, height: 48 });
    expect(await copySelection(app)).toBe(text);
  });

  test('Select text in the menu selects the current page', async () => {
    const app = await openReport();
    await goToPage(3);

    await pressMenuItem('Select text');

    expect(await copySelection(app)).toBe('Clause 3: DEPOSIT');
  });

  test('a tap clears the selection and follows no link', async () => {
    await openReport();
    await selectWord(6, 0);

    await tapFirstPage(getCellCenter(2, LINK_ROWS.page));

    await waitForViewer();
    expect(await findPageIndicator(1)).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('an internal link scrolls its destination to the top', async () => {
    await openReport();

    await tapFirstPage(getCellCenter(2, LINK_ROWS.page));

    await findPageIndicator(5);
    await waitForFrames();
    expect(getViewportPoint(4, [0, 100], PAGE_WIDTH)[1]).toBeCloseTo(PAGE_GAP + 24 * DP_PER_POINT);
  });

  test.each([
    { button: 'Open', openedUrls: ['https://example.com/lease?id=4'] },
    { button: 'Cancel', openedUrls: [] },
  ])('after its address is shown, $button opens $openedUrls', async ({ button, openedUrls }) => {
    const { device } = await openReport();
    await tapFirstPage(getCellCenter(2, LINK_ROWS.website));
    await screen.findByText('https://example.com/lease?id=4');

    await pressButton(button);

    await waitForViewer();
    expect(device.openedUrls).toEqual(openedUrls);
  });

  test('a link with another scheme is refused', async () => {
    const { device } = await openReport();

    await tapFirstPage(getCellCenter(2, LINK_ROWS.script));

    await screen.findByText("This link can't be opened");
    expect(device.openedUrls).toEqual([]);
  });
});

describe('Contents', () => {
  test('goes to the page of an item', async () => {
    await openReport();
    await pressMenuItem('Contents');

    await pressButton('Section 3, page 3');

    expect(await findPageIndicator(3)).toBeOnTheScreen();
  });

  test('mounts only part of a long outline', async () => {
    await openReport();

    await pressMenuItem('Contents');

    const rows = await screen.findAllByLabelText(/^Section/);
    expect(rows.length).toBeLessThan(OUTLINE_ITEM_COUNT / 4);
  });
});

describe('a screen reader', () => {
  const setEnabled = (isEnabled) =>
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled);
  beforeEach(() => void setEnabled(true));
  afterEach(() => void setEnabled(false));

  async function activateElement(role, name) {
    fireEvent(await screen.findByRole(role, { name }), 'accessibilityAction');
  }

  test('reads a paragraph', async () => {
    await openReport();

    expect(await screen.findByLabelText(/^The deposit is .* of the lease\.$/)).toBeOnTheScreen();
  });

  test('continues to later pages', async () => {
    await openReport();

    await activateElement('button', 'Go to page 3');

    expect(await screen.findByLabelText('Clause 3: DEPOSIT')).toBeOnTheScreen();
  });

  test('follows a link by its text', async () => {
    await openReport();

    await activateElement('link', 'See the terms');

    expect(await findPageIndicator(5)).toBeOnTheScreen();
  });
});

test('Print sends the document to the print dialog', async () => {
  const { device } = await openReport();

  await pressMenuItem('Print');

  await waitFor(() => expect(device.printedFiles).toMatchObject([{ fileName: 'Report.pdf' }]));
});

describe('the highlighter', () => {
  function waitForPageText({ engineTransport }) {
    const loadPage = engineTransport.loadPage.bind(engineTransport);
    return new Promise((resolve) => {
      const spy = jest.spyOn(engineTransport, 'loadPage').mockImplementation((listener) => {
        spy.mockRestore();
        function onMessage(message) {
          listener.onMessage(message);
          if (message.includes('wordBoundaries')) resolve();
        }
        loadPage({ ...listener, onMessage });
      });
    });
  }

  async function highlightCells(first, last) {
    const app = await renderApp({ documents: [{ sourcePath: reportPath, name: 'Report' }] });
    const pageText = waitForPageText(app.platform);
    await app.restart();
    await openDocument('Report');
    await startAnnotating();
    await selectTool('Highlighter');
    await pageText;
    await waitForFrames();
    await dragOnPage(0, [getCellCenter(...first), getCellCenter(...last)]);
  }

  test('snaps to whole words', async () => {
    await highlightCells([6, 0.3], [16, -0.3]);

    await expectDrawnCells(0, [4, 0], [17, 0]);
  });

  test('follows the text onto the next line', async () => {
    await highlightCells([20, 0], [3, 1]);

    await expectDrawnCells(0, [0, 0], [31, 1]);
  });

  test('adds several lines as one undo step', async () => {
    await highlightCells([20, 0], [3, 1]);

    await pressButton('Undo');

    expect(await findDrawnRect(0)).toBeNull();
  });
});
