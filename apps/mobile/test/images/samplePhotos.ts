import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { createSolidImage } from '@paperdesk/test-support/testImages';

/** Writes 60 by 80 pixel photos in a new `directory`, which the caller deletes. */
export async function writeSamplePhotos() {
  const directory = createTemporaryDirectory();
  const [red, green, blue, truncated] = ['red.jpg', 'green.png', 'blue.jpg', 'truncated.jpg'].map(
    (fileName) => path.join(directory, fileName),
  );
  await createSolidImage('red').jpeg().toFile(red);
  await createSolidImage('green').png().toFile(green);
  // The extension of this one does not match its content.
  await createSolidImage('blue').webp().toFile(blue);
  writeFileSync(truncated, readFileSync(red).subarray(0, -10));
  return { directory, red, green, blue, truncated };
}
