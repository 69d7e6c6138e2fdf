import { constants, copyFile, open } from 'node:fs/promises';
import path from 'node:path';

import { AppError, MAX_PDF_BYTES } from '@paperdesk/contracts';
import { z } from 'zod';

import type { InputFormat, PreparedInput } from '../input/prepareInput';
import { clearDirectory } from '../temporaryFiles';
import { eraseDocumentProperties } from './documentProperties';
import type { OfficeWorker } from './officeWorker';
import { layOutSheets } from './sheetLayout';

/** With an empty filter name, LibreOffice selects the filter by content. */
const IMPORT_FILTERS: Record<InputFormat, [filterName: string, filterOptions: string]> = {
  docx: ['MS Word 2007 XML', ''],
  xlsx: ['Calc MS Excel 2007 XML', ''],
  container: ['', ''],
  rtf: ['Rich Text Format', ''],
  html: ['HTML (StarWriter)', ''],
  text: ['Text (encoded)', 'UTF8'],
  wordXml: ['MS Word 2003 XML', ''],
  excelXml: ['MS Excel 2003 XML Orcus', ''],
  flatSpreadsheet: ['OpenDocument Spreadsheet Flat XML', ''],
};

/** LibreOffice also opens presentations, and reads a damaged container as plain text. */
const CONTAINER_FILTER_PATTERN = /Word|Excel|Office Open XML (Text|Spreadsheet)|^Calc Office/;
const SPREADSHEET_FILTER_PATTERN = /Excel|Calc|Spreadsheet/;

/** The resolution to which LibreOffice reduces images by default. */
const MAX_PIXELS_PER_INCH = 300;

const loadResultSchema = z.object({ filterName: z.string(), isPasswordRequested: z.boolean() });

export interface OfficeInput extends PreparedInput {
  filePath: string;
  /** A sanitized name, which file name fields in the document display. */
  fileName: string;
}

/** Returns the name of the filter that loaded the document. */
async function loadDocument(worker: OfficeWorker, input: OfficeInput): Promise<string> {
  const inputPath = path.join(worker.documentDirectory, input.fileName);
  await copyFile(input.filePath, inputPath, constants.COPYFILE_EXCL);
  const url = worker.getDocumentUrl(input.fileName);
  const { filterName, isPasswordRequested } = loadResultSchema.parse(
    await worker.runCommand('loadDocument', url, ...IMPORT_FILTERS[input.format]),
  );
  const isLoaded =
    input.format === 'container' ? CONTAINER_FILTER_PATTERN.test(filterName) : filterName !== '';
  if (isLoaded) return filterName;
  if (isPasswordRequested) throw new AppError('encrypted_input', 'document needs a password');
  throw new AppError('unsupported', `format ${input.format} loaded with filter "${filterName}"`);
}

/** A reduction encodes every JPEG again, even one that it does not resize, and removes its metadata. */
async function shouldReduceImages(worker: OfficeWorker, input: OfficeInput): Promise<boolean> {
  if (!input.canCopyJpegs) return true;
  return !z.boolean().parse(await worker.runCommand('hasOnlyImagesWithin', MAX_PIXELS_PER_INCH));
}

async function readOutput(outputPath: string): Promise<Buffer> {
  // A compromised worker could leave a FIFO, or a link to a file outside its sandbox.
  const file = await open(outputPath, constants.O_NOFOLLOW | constants.O_NONBLOCK);
  try {
    const { size } = await file.stat();
    if (size > MAX_PDF_BYTES) throw new AppError('too_large', `output has ${size} bytes`);
    return await file.readFile();
  } finally {
    await file.close();
  }
}

/** Converts `input` and leaves nothing of it in `worker`. */
export async function exportPdf(worker: OfficeWorker, input: OfficeInput): Promise<Buffer> {
  const outputName = `${input.fileName}.pdf`;
  const outputUrl = worker.getDocumentUrl(outputName);
  try {
    const filterName = await loadDocument(worker, input);
    const { cropNamePrefix = '', hasSvgCrops = false } = input;
    await worker.runCommand('deleteCroppedAreas', MAX_PIXELS_PER_INCH, cropNamePrefix, hasSvgCrops);
    if (SPREADSHEET_FILTER_PATTERN.test(filterName)) {
      const sheetIndexes = await layOutSheets(worker.runCommand, input);
      await worker.runCommand('exportSheets', outputUrl, sheetIndexes);
    } else {
      await worker.runCommand('acceptChanges');
      await worker.runCommand('keepShapeAnchorsOnPage');
      await worker.runCommand('exportText', outputUrl, await shouldReduceImages(worker, input));
    }
    const pdf = await readOutput(path.join(worker.documentDirectory, outputName));
    eraseDocumentProperties(pdf);
    return pdf;
  } finally {
    await resetWorker(worker);
  }
}

async function resetWorker(worker: OfficeWorker): Promise<void> {
  try {
    await worker.runCommand('closeDocument');
    await clearDirectory(worker.documentDirectory);
  } catch {
    // A worker that may still hold the document must not serve another client.
    worker.terminateProcess();
    await worker.exit;
  }
}
