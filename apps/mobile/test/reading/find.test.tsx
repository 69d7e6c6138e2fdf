import { screen } from '@testing-library/react-native';

import { findDrawnRect, waitForViewer } from '../annotate/annotateActions';
import { pressButton } from '../support/actions';
import { waitForFrames } from '../support/waitForFrames';
import { getViewportPoint } from '../viewer/pageViewDriver';
import { goToPage } from '../viewer/viewerActions';
import { expectDrawnCells, findText, openReport, PAGE_WIDTH, scanPath } from './reportFixture';
import { getCellCenter } from './reportPdf';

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
