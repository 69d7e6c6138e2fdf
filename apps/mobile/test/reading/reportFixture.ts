import { rmSync } from 'node:fs';
import path from 'node:path';

import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { screen } from '@testing-library/react-native';

import { findDrawnRect } from '../annotate/annotateActions';
import { pressButton } from '../support/actions';
import { longPressElement } from '../support/gestures';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { waitForFrames } from '../support/waitForFrames';
import { PASSWORD } from '../tools/toolActions';
import { getPageView, getViewportPoint } from '../viewer/pageViewDriver';
import { openDocument } from '../viewer/viewerActions';
import { getCellCenter, writeReportPdf } from './reportPdf';

export const PAGE_WIDTH = 612;
export const DP_PER_POINT = 374 / PAGE_WIDTH;
const inputDirectory = createTemporaryDirectory();
export const reportPath = path.join(inputDirectory, 'report.pdf');
export const scanPath = path.join(inputDirectory, 'scan.pdf');
export const protectedReportPath = path.join(inputDirectory, 'protected.pdf');

beforeAll(() => {
  writeReportPdf(reportPath);
  writeReportPdf(scanPath, { hasText: false });
  encryptWithQpdf(reportPath, protectedReportPath, PASSWORD);
});
afterAll(() => rmSync(inputDirectory, { recursive: true }));

export async function openReport(sourcePath = reportPath) {
  const app = await renderApp({ documents: [{ sourcePath, name: 'Report' }] });
  await openDocument('Report');
  return app;
}

/** Expects the overlay to cover the cells from `first` to `last`, each a column and a row. */
export async function expectDrawnCells(pageIndex, first, last) {
  await waitForFrames();
  const { x, y, width, height } = await findDrawnRect(pageIndex);
  const [left, top] = getCellCenter(...first);
  const [right, bottom] = getCellCenter(...last);
  const errors = [left - 6 - x, top - 12 - y, right + 6 - x - width, bottom + 12 - y - height];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(6);
}

export async function findText(query) {
  await pressButton('Find');
  await typeText('Find in document', query);
}

export async function selectWord(columnIndex, rowIndex) {
  const [x, y] = getViewportPoint(0, getCellCenter(columnIndex, rowIndex), PAGE_WIDTH);
  await longPressElement(getPageView(), { x, y });
  await screen.findByTestId('selection-end');
  await waitForFrames();
}
