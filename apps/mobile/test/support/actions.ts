import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Waits until the button is accessible and enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Presses Android's back button. Under the iOS preset nothing listens to it. */
export function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
