import { runCommand } from './command';

/** Writes a copy of the PDF at `sourcePath` that qpdf has encrypted with AES-256. */
export function encryptWithQpdf(
  sourcePath: string,
  outputPath: string,
  userPassword: string,
  restrictions: readonly string[] = [],
): void {
  const encryption = ['--encrypt', userPassword, 'owner password', '256', ...restrictions, '--'];
  runCommand('qpdf', ['--warning-exit-0', ...encryption, sourcePath, outputPath]);
}
