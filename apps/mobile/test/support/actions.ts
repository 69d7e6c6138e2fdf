import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { assertControlsAccessible } from './accessibility';

function pressControl(control) {
  assertControlsAccessible();
  fireEvent.press(control);
}

/** Waits until the button is accessible and enabled, checks the screen's controls, and presses it. */
export async function pressButton(name: string | RegExp) {
  pressControl(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: string) {
  pressControl(await screen.findByRole('tab', { name }));
}

/** Presses Android's back button. Under the iOS preset nothing listens to it. */
export function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
