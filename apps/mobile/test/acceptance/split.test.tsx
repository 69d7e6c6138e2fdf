import { fireEvent, screen } from '@testing-library/react-native';

import { lightColors } from '../../src/ui/theme';
import {
  describeNewDocuments,
  fourPages,
  openPages,
  openPageTool,
  threePages,
  toggleCheckBoxes,
} from '../pages/pageScreens';
import { pressButton } from '../support/actions';
import { typeText } from '../support/typeText';
import { pressDocument } from '../viewer/viewerActions';

test('acceptance check 8: an overlap is flagged and the Split button is disabled', async () => {
  await openPages(fourPages);
  await pressButton('Split');

  await typeText('Page ranges', '1-2, 2-4');

  expect(await screen.findByText('“2-4” overlaps an earlier range')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invalid range 2-4')).toHaveStyle({
    backgroundColor: lightColors.danger,
  });
  expect(screen.getByRole('button', { name: 'Split' })).toBeDisabled();
});

test('Back asks before it discards typed ranges', async () => {
  await openPages(fourPages);
  await pressButton('Split');
  await typeText('Page ranges', '1-2, 3-4');

  await pressButton('Back');

  expect(await screen.findByText('Discard these ranges?')).toBeOnTheScreen();
});

test.each([
  ['range', () => typeText('Page ranges', '1; 2–'), ['B1', 'B2 B3']],
  [
    'page',
    async () => fireEvent.press(await screen.findByLabelText('Every page')),
    ['B1', 'B2', 'B3'],
  ],
])('creates one file for each %s', async (_name, chooseRanges, expected) => {
  await openPageTool('Split', threePages);
  await pressDocument('Three');
  await chooseRanges();

  await pressButton('Split');

  await screen.findByLabelText(/^Three \(page 1\), 1 page/);
  expect(describeNewDocuments()).toEqual(expected);
});

test.each([
  [['Page 3'], '1-2, 3-4'],
  [['Page 4', 'Page 2'], '1, 2-3, 4'],
  [['Page 2', 'Page 3', 'Page 2'], '1-2, 3-4'],
])('pressing %j gives the ranges %s', async (pageNames, expectedText) => {
  await openPageTool('Split', fourPages);
  await pressDocument('Four');

  await toggleCheckBoxes(...pageNames);

  expect(screen.getByLabelText('Page ranges')).toHaveDisplayValue(expectedText);
});
