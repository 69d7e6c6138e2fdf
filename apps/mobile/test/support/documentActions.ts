import { waitFor } from '@testing-library/react-native';

import { pressButton } from './actions';
import { typeText } from './typeText';

/** Answers the password prompt of a protected document. */
export async function enterPassword(password: string) {
  await typeText('Password', password);
  await pressButton('Open');
}

/** Presses Share, and returns the absolute path of the file that the other app receives. */
export async function shareDocument({ device }) {
  const fileCount = device.sharedFiles.length;
  await pressButton('Share');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(fileCount + 1));
  return device.sharedFiles[fileCount].absolutePath;
}
