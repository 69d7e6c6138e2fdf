import { AppError } from '@paperdesk/contracts';
import { z } from 'zod';

import type { PreparedInput } from '../input/prepareInput';
import type { RunCommand } from './macroChannel';

const MIN_PORTRAIT_SCALE = 0.8;
/** Fits 25 columns of 12 digits on a page, even in a wide substitute for the workbook's font. */
const MIN_LEGIBLE_SCALE = 0.3;

/** Lengths are in hundredths of a millimeter. */
const sheetSchema = z.object({
  sheetIndex: z.int(),
  isVisible: z.boolean(),
  hasContent: z.boolean(),
  hasScale: z.boolean(),
  hasPrintArea: z.boolean(),
  contentWidth: z.int(),
  marginWidth: z.int(),
  pageWidth: z.int(),
  pageHeight: z.int(),
});
type Sheet = z.infer<typeof sheetSchema>;

function getFittingScale(sheet: Sheet, pageWidth: number): number {
  return (pageWidth - sheet.marginWidth) / sheet.contentWidth;
}

async function hasAuthorPrintSetup(runCommand: RunCommand, sheet: Sheet): Promise<boolean> {
  if (sheet.hasScale || sheet.hasPrintArea) return true;
  return z.boolean().parse(await runCommand('hasManualColumnBreak', sheet.sheetIndex));
}

async function fitWideSheet(runCommand: RunCommand, sheet: Sheet): Promise<void> {
  const { sheetIndex, pageWidth, pageHeight } = sheet;
  const scale = getFittingScale(sheet, pageWidth);
  if (scale >= 1 || (await hasAuthorPrintSetup(runCommand, sheet))) return;

  const shouldRotate = scale < MIN_PORTRAIT_SCALE && pageHeight > pageWidth;
  const [width, height] = shouldRotate ? [pageHeight, pageWidth] : [pageWidth, pageHeight];
  const horizontalPageCount = Math.ceil(MIN_LEGIBLE_SCALE / getFittingScale(sheet, width));
  await runCommand('fitSheet', sheetIndex, width, height, horizontalPageCount);
}

/** Sets up the sheets to print and returns their indexes. Throws `unsupported` if there are none. */
export async function layOutSheets(
  runCommand: RunCommand,
  { format, hiddenSheetIndexes = [] }: PreparedInput,
): Promise<number[]> {
  // A number wider than its column prints as ###. XML exports rarely set any column width.
  await runCommand('widenColumns', format === 'excelXml' ? 'all' : 'numbers');

  const sheets = z.array(sheetSchema).parse(await runCommand('describeSheets'));
  const printedSheets = sheets.filter(
    (sheet) =>
      sheet.hasContent && sheet.isVisible && !hiddenSheetIndexes.includes(sheet.sheetIndex),
  );
  if (printedSheets.length === 0) throw new AppError('unsupported', 'workbook is empty');

  // Sheets can share a page style, so the widest one is applied last.
  for (const sheet of printedSheets.toSorted((a, b) => a.contentWidth - b.contentWidth)) {
    await fitWideSheet(runCommand, sheet);
  }
  return printedSheets.map((sheet) => sheet.sheetIndex);
}
