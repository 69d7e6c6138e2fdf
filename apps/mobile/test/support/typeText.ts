import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the field with `label`, then replaces its text. */
export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
