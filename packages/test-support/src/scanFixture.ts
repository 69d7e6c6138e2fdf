import { writeFileSync } from 'node:fs';

import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { runCommand } from './command';

const PIXELS_PER_INCH = 200;
const POINTS_PER_PIXEL = 72 / PIXELS_PER_INCH;

export const SAMPLE_TEXT =
  'The tenant Margaret Okafor\nagrees to pay the monthly rent\nbefore the first working day.';

/** Writes one page of 360 by 144 points for each of `pageTexts`. */
export async function writeTextPdf(outputPath: string, pageTexts = [SAMPLE_TEXT]): Promise<void> {
  const document = await PDFDocument.create();
  for (const text of pageTexts) {
    document.addPage([360, 144]).drawText(text, { x: 30, y: 100, size: 16, lineHeight: 28 });
  }
  writeFileSync(outputPath, await document.save());
}

/**
 * Writes a PDF that has only pictures of the first page of `sourcePath`. Both angles are clockwise:
 * `paperDegrees` turns the picture on the page, and `rotationDegrees` is the page's /Rotate.
 */
export async function writeScannedPdf(
  sourcePath: string,
  outputPath: string,
  { paperDegrees = 0, rotationDegrees = 0, pageCount = 1 } = {},
): Promise<void> {
  runCommand('qpdf', [`--rotate=${paperDegrees}`, sourcePath, outputPath]);
  const args = ['-jpeg', '-gray', '-singlefile', '-r', String(PIXELS_PER_INCH), outputPath];
  const document = await PDFDocument.create();
  const image = await document.embedJpg(new Uint8Array(runCommand('pdftoppm', args).stdout));
  const size = image.scale(POINTS_PER_PIXEL);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.addPage([size.width, size.height]);
    page.drawImage(image, size);
    page.setRotation(degrees(rotationDegrees));
  }
  writeFileSync(outputPath, await document.save());
}
