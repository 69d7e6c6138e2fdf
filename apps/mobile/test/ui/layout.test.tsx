import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { BarSections } from '../../src/ui/BarSections';
import { Heading } from '../../src/ui/Heading';
import { textStyles } from '../../src/ui/theme';
import { openReport } from '../reading/reportFixture';
import { pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { openTool, renderWithLease } from '../tools/toolActions';
import { openDocument } from '../viewer/viewerActions';
import { CONFIRMATION, renderOverlays } from './renderOverlays';

const PORTRAIT = Dimensions.get('window');
const LANDSCAPE = { ...PORTRAIT, width: PORTRAIT.height, height: PORTRAIT.width };

function setWindow(window) {
  act(() => Dimensions.set({ window, screen: window }));
}

function emitKeyboardEvent(eventName: string) {
  const endCoordinates = { screenX: 0, screenY: 200, width: 390, height: 190 };
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

async function arrangePhoto() {
  const { device } = await renderApp();
  device.queuePhotos(getFixturePath('orientation-zero.jpg'));
  await pressButton('Photo to PDF');
  await screen.findByRole('button', { name: 'Take photo' });
  return device;
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  setWindow(PORTRAIT);
});

test.each([
  ['portrait', 1, PORTRAIT],
  ['landscape', 0, LANDSCAPE],
])('above the keyboard, a screen in %s has %i headers', async (_name, expectedCount, window) => {
  await arrangePhoto();
  setWindow(window);

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryAllByRole('heading')).toHaveLength(expectedCount);
});

test('the keyboard hides the photo buttons', async () => {
  await arrangePhoto();

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('the Scan controls keep their state when they move beside the photo', async () => {
  await arrangePhoto();
  await pressButton('Scan page 1');
  await pressButton('Grayscale');

  setWindow(LANDSCAPE);

  expect(screen.getByRole('button', { name: 'Grayscale' })).toBeSelected();
});

test.each([
  [1, ['Sign', 'Pages', 'Share']],
  [2, ['Sign', 'Share', 'Pages']],
])("at font scale %d the Viewer's toolbar has the order %j", async (fontScale, expectedLabels) => {
  await openReport();

  setWindow({ ...PORTRAIT, fontScale });

  const buttons = screen.getAllByRole('button', { name: /^(Sign|Share|Pages)$/ });
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

test.each([
  ['portrait', '100%', PORTRAIT],
  ['landscape', 280, LANDSCAPE],
])('with large text in %s, a bar section starts at width %s', (_name, flexBasis, window) => {
  setWindow({ ...window, fontScale: 2 });

  render(
    <BarSections>
      <Heading>Tools</Heading>
    </BarSections>,
  );

  expect(StyleSheet.flatten(screen.toJSON().children[0].props.style)).toMatchObject({ flexBasis });
});

test('at large text the title of a selection is short enough for a small phone', async () => {
  await renderWithLease();
  await pressButton('Select documents');
  await pressButton('Select all');

  setWindow({ ...PORTRAIT, fontScale: 2 });

  expect(screen.getByRole('heading')).toHaveTextContent('1 file');
});

test('a toast stays inside content that the keyboard has shortened', async () => {
  const device = await arrangePhoto();
  device.queuePhotos(getFixturePath('orientation-zero.jpg'));
  const content = screen.UNSAFE_getByType(Animated.ScrollView).parent;
  fireEvent(content, 'layout', { nativeEvent: { layout: { y: 56, height: 300 } } });

  await pressButton('Add photos');

  await waitFor(() => expect(screen.getByTestId('toast-area')).toHaveStyle({ minHeight: 356 }));
});

test('on a wide tablet the file chooser has the columns that fit its sheet', async () => {
  setWindow({ width: 1180, height: 820, fontScale: 1 });
  await renderWithLease();

  await openTool('Merge');

  await screen.findByText('Choose files');
  const lists = screen.UNSAFE_getAllByType(FlashList);
  expect(lists.map(({ props }) => props.numColumns)).toEqual([3, 2]);
});

test("the pen's colors move into a sheet if the bar is too narrow for them", async () => {
  await renderWithLease();
  await openDocument('Lease');
  await pressButton('Annotate');
  await pressButton('Pen');
  const layout = { width: 320, height: 48 };
  fireEvent(screen.getByLabelText('Pen color'), 'layout', { nativeEvent: { layout } });

  await pressButton('Pen color, Black');
  await pressControl('radio', 'Purple');

  expect(await screen.findByRole('button', { name: 'Pen color, Purple' })).toBeOnTheScreen();
});

test("a confirmation's buttons do not scroll with its message", async () => {
  renderOverlays((_task, dialogs) => dialogs.confirmAction(CONFIRMATION));

  await pressButton('Start');

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByText(CONFIRMATION.message)).toBeVisible();
  expect(scrollView.queryByRole('button', { name: CONFIRMATION.confirmLabel })).toBeNull();
});

test.each([
  [1.5, 31.5],
  [3, 48],
])('at font scale %d a heading grows to %d points', (fontScale, expectedSize) => {
  setWindow({ ...PORTRAIT, fontScale });

  render(<Heading>Delete?</Heading>);

  const { maxFontSizeMultiplier } = screen.getByRole('heading').props;
  expect(textStyles.title.fontSize * maxFontSizeMultiplier).toBeCloseTo(expectedSize);
});
