import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { assertControlsAccessible } from './accessibility';

/** Waits until the control is accessible and enabled, checks the screen's controls, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await screen.findByRole(role, { name, disabled: false });
  assertControlsAccessible();
  // The screen can be remounted before `findByRole` resolves, and a stale element ignores events.
  fireEvent.press(screen.getByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressTab(name: string) {
  return pressControl('tab', name);
}

/** Presses Android's back button. Under the iOS preset nothing listens to it. */
export function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
