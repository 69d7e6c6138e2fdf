import type { Bitmap } from './bitmap';
import { runCommand } from './command';

const POINTS_PER_INCH = 72;

export function getPageArguments(pageIndex: number): string[] {
  const pageNumber = String(pageIndex + 1);
  return ['-f', pageNumber, '-l', pageNumber];
}

/** Renders the displayed page (cropped and rotated) at `scale` pixels per point. */
export function renderWithPoppler(
  pdfPath: string,
  options: { pageIndex?: number; scale?: number; password?: string } = {},
): Bitmap {
  const { pageIndex = 0, scale = 1, password = '' } = options;
  const { stdout } = runCommand('pdftoppm', [
    ...['-cropbox', '-r', String(scale * POINTS_PER_INCH), '-upw', password],
    ...getPageArguments(pageIndex),
    pdfPath,
  ]);
  const header = /^P6\n(\d+) (\d+)\n255\n/.exec(stdout.toString('latin1', 0, 32));
  if (header === null) throw new Error(`pdftoppm wrote no PPM header for ${pdfPath}`);
  return {
    width: Number(header[1]),
    height: Number(header[2]),
    data: stdout.subarray(header[0].length),
  };
}

/** Returns the text of the page at `pageIndex`, or of all pages separated by form feeds. */
export function extractText(
  pdfPath: string,
  { pageIndex, password = '' }: { pageIndex?: number; password?: string } = {},
): string {
  const pageArguments = pageIndex === undefined ? [] : getPageArguments(pageIndex);
  const args = ['-enc', 'UTF-8', '-upw', password, ...pageArguments, pdfPath, '-'];
  return runCommand('pdftotext', args).stdout.toString();
}
