import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { Button } from '../../src/ui/Button';
import { Footer } from '../../src/ui/Footer';
import { Toolbar, ToolbarButton } from '../../src/ui/Toolbar';
import { pressButton } from '../support/actions';

const TOOLBAR = (
  <Toolbar>
    <ToolbarButton label="Share" icon="share" onPress={() => {}} />
  </Toolbar>
);
const FOOTER = (
  <Footer>
    <Button label="Share" onPress={() => {}} />
  </Footer>
);

/** Renders a toolbar that is 390 points wide, and returns its scroll view. */
function renderToolbar(contentWidth: number) {
  render(TOOLBAR);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'contentSizeChange', contentWidth, 64);
  return scrollView;
}

test.each([
  ['toolbar', TOOLBAR],
  ['footer', FOOTER],
])('a label in a %s grows to twice its size', (_barName, bar) => {
  render(bar);

  expect(screen.getByText('Share')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a toolbar that fits has no scroll button', () => {
  renderToolbar(390);

  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test.each([
  ['More tools', 0, 294],
  ['First tools', 458, 0],
])('%s scrolls an overflowing toolbar from %i to %i', async (buttonName, x, expectedX) => {
  const scrollView = renderToolbar(800);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x } } });

  await pressButton(buttonName);

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ x: expectedX });
});
