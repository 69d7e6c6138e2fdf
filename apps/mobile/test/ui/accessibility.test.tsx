import { render } from '@testing-library/react-native';
import Color from 'color';
import { Pressable, TextInput, View } from 'react-native';

import { darkColors, lightColors, pageColors } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/Touchable';
import { findAccessibilityViolations } from '../support/accessibility';
import { pressButton } from '../support/actions';

/** WCAG 2.2 success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const BACKGROUNDS = ['chrome', 'surface', 'card', 'field', 'accentTint'];

function combineColors(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function getContrast(foreground: string, background: string) {
  return Color(foreground).contrast(Color(background));
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_schemeName, colors) => {
  test.each([
    ...combineColors(['text', 'textMuted', 'accent', 'danger'], BACKGROUNDS),
    ...combineColors(['onAccent'], ['accent', 'danger']),
  ])('has the text contrast for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each([
    ...combineColors(['outline'], BACKGROUNDS),
    ...combineColors(['accent'], ['border', 'canvas']),
  ])('has the control contrast for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each(['accent', 'danger', 'outline'])('%s has the control contrast on a page', (name) => {
  expect(getContrast(pageColors[name], pageColors.paper)).toBeGreaterThanOrEqual(
    MIN_CONTROL_CONTRAST,
  );
});

describe('the check of controls', () => {
  const TARGET_STYLE = { width: 48, height: 48 };

  function renderControl(control) {
    return render(<View style={{ alignItems: 'center' }}>{control}</View>);
  }

  test.each([
    ['button "": no label', <Pressable role="button" style={TARGET_STYLE} />],
    ['TextInput "": no label', <TextInput style={TARGET_STYLE} />],
    ['View "Save": no role', <Pressable accessibilityLabel="Save" style={TARGET_STYLE} />],
    [
      'button "Save": height 47 is below 48',
      <Touchable accessibilityLabel="Save" style={{ minHeight: 47 }} />,
    ],
    [
      'button "Save": width 39 is below 48',
      <Touchable accessibilityLabel="Save" style={{ minWidth: '10%' }} />,
    ],
  ])('reports %s', (expectedViolation, control) => {
    const { unmount } = renderControl(control);

    expect(findAccessibilityViolations()).toEqual([expectedViolation]);
    unmount();
  });

  test('counts hitSlop as part of the target', () => {
    renderControl(<Touchable accessibilityLabel="Save" style={{ minHeight: 40 }} hitSlop={4} />);

    expect(findAccessibilityViolations()).toEqual([]);
  });

  test('fails a test that presses a button on a screen with a violation', async () => {
    const { unmount } = renderControl(
      <Touchable accessibilityLabel="Save" style={{ minHeight: 20 }} />,
    );

    await expect(pressButton('Save')).rejects.toThrow('height 20 is below 48');
    unmount();
  });
});
