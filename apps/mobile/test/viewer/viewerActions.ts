import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { typeText } from '../support/typeText';
import { waitForFrames } from '../support/waitForFrames';

export async function pressDocument(name: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, `)));
}

/** Opens the document from Files and waits until the page at `pageIndex` is rendered. */
export async function openDocument(name: string, pageIndex = 0) {
  await pressDocument(name);
  await screen.findByTestId(`page-image-${pageIndex}`);
  await waitForFrames();
}

export function findPageIndicator(pageNumber: number) {
  return screen.findByRole('button', { name: new RegExp(`^Page ${pageNumber} of`) });
}

export async function enterPageNumber(pageNumber: number) {
  await pressButton(/^Page \d+ of/);
  await typeText('Page number', String(pageNumber));
  await pressButton('Go');
}

export async function goToPage(pageNumber: number) {
  await enterPageNumber(pageNumber);
  await findPageIndicator(pageNumber);
  await waitForFrames();
}

export async function pressMenuItem(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}
