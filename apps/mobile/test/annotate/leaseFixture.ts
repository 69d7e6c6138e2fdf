import { rmSync } from 'node:fs';
import path from 'node:path';

import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';

import { renderApp } from '../support/renderApp';
import { PASSWORD } from '../tools/toolActions';
import { openDocument } from '../viewer/viewerActions';
import { dragOnPage, startAnnotating } from './annotateActions';

export const HIGHLIGHT_RECT = { x: 60, y: 40, width: 150, height: 30 };
const inputDirectory = createTemporaryDirectory();

export const sourcePath = path.join(inputDirectory, 'two-pages.pdf');

export const protectedPath = path.join(inputDirectory, 'protected.pdf');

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

export async function openAnnotateMode() {
  const app = await renderApp({ documents: [{ sourcePath, name: 'Lease' }] });
  await openDocument('Lease');
  await startAnnotating();
  return app;
}

export function drawHighlight(pageIndex = 0) {
  const { x, y, width, height } = HIGHLIGHT_RECT;
  return dragOnPage(pageIndex, [
    [x, y],
    [x + width, y + height],
  ]);
}

export function findFlattenedRect(pdfPath, pageIndex = 0) {
  return findChangedRect(
    renderWithPoppler(sourcePath, { pageIndex }),
    renderWithPoppler(pdfPath, { pageIndex }),
  );
}

export function expectWithinOnePoint(actual, expected) {
  const getEdges = ({ x, y, width, height }) => [x, y, x + width, y + height];
  const errors = getEdges(actual).map((edge, index) => Math.abs(edge - getEdges(expected)[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
}
