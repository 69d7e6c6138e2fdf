import { extractText } from '@paperdesk/test-support/poppler';
import { screen } from '@testing-library/react-native';

import { tapFirstPage, waitForViewer } from '../annotate/annotateActions';
import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { dragBy } from '../viewer/pageViewDriver';
import { findPageIndicator, goToPage, pressMenuItem } from '../viewer/viewerActions';
import { DP_PER_POINT, expectDrawnCells, openReport, scanPath, selectWord } from './reportFixture';
import { getCellCenter, LINK_ROWS } from './reportPdf';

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
  const app = await openReport();
  await selectWord(6, 0);

  await tapFirstPage(getCellCenter(2, LINK_ROWS.page));
  await app.waitUntilIdle();

  await waitForViewer();
  expect(await findPageIndicator(1)).toBeOnTheScreen();
});

test('Clear selection restores the toolbar', async () => {
  await openReport();
  await selectWord(6, 0);

  await pressButton('Clear selection');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('a page without text offers Make searchable', async () => {
  await openReport(scanPath);
  await pressMenuItem('Select text');

  await pressButton('Make searchable');

  expect(await screen.findByRole('button', { name: 'Recognize text' })).toBeOnTheScreen();
});

test('Redact removes only the selected word', async () => {
  const app = await openReport();
  await selectWord(20, 0);

  await pressButton('Redact');
  await pressButton('Save redacted copy');
  await pressButton('OK');

  expect(extractText(await shareDocument(app)).match(/due|before|termi/g)).toEqual([
    'due',
    'termi',
  ]);
});
