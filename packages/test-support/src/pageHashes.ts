import { createHash } from 'node:crypto';

import { runCommand } from './command';

const IMAGE_SIDE_PIXELS = 128;
const IMAGE_BYTES =
  `P6\n${IMAGE_SIDE_PIXELS} ${IMAGE_SIDE_PIXELS}\n255\n`.length + 3 * IMAGE_SIDE_PIXELS ** 2;

/** Renders all pages in one Poppler process and returns a hash of the pixels of each. */
export function hashPages(pdfPath: string, password = ''): string[] {
  const size = String(IMAGE_SIDE_PIXELS);
  const args = ['-cropbox', '-scale-to-x', size, '-scale-to-y', size, '-upw', password, pdfPath];
  const { stdout } = runCommand('pdftoppm', args);
  return Array.from({ length: stdout.length / IMAGE_BYTES }, (_, pageIndex) => {
    const image = stdout.subarray(pageIndex * IMAGE_BYTES, (pageIndex + 1) * IMAGE_BYTES);
    return createHash('sha256').update(image).digest('base64');
  });
}
