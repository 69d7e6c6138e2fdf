import { dumpObjects } from './qpdf';

/**
 * Returns `dumpObjects` in lowercase, with hexadecimal strings decoded and without NUL bytes, so that
 * an ASCII word is found in UTF-16 strings too.
 */
export function dumpSearchableObjects(
  pdfPath: string,
  options: { password?: string } = {},
): string {
  return dumpObjects(pdfPath, options)
    .replaceAll(/<([\da-f\s]+)>/gi, (_, digits: string) =>
      Buffer.from(digits.replaceAll(/\s/g, ''), 'hex').toString('latin1'),
    )
    .replaceAll('\0', '')
    .toLowerCase();
}
