import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AppError } from '@paperdesk/contracts';
import { zipSync } from 'fflate';
import { decrypt } from 'officecrypto-tool';

import { inspectArchive, ZIP_SIGNATURE } from './archive';
import { hideCollapsedCells } from './collapsedCells';
import { decodeText } from './decodeText';
import { findHiddenSheets } from './hiddenSheets';
import { CROP_NAME_PREFIX } from './pictures/crop';
import { rewritePictureParts } from './pictures/rewritePictureParts';
import { rewriteRtfPictures } from './pictures/rewriteRtfPictures';
import { freezeReferenceFields } from './referenceFields';
import { normalizeTextExport, type TextFormat } from './textExport';
import { readWebArchive } from './webArchive';

const OLE_SIGNATURE = '\xD0\xCF\x11\xE0';
const RTF_PATTERN = /^(\xEF\xBB\xBF)?\s*(?=\{\\rtf)/;
const WEB_ARCHIVE_PATTERN = /^(\xEF\xBB\xBF)?\s*(?=(([\w-]+:|[ \t]).*\r?\n)*MIME-Version:)/i;
const HEADER_BYTES = 1_024;
/** Excel encrypts a workbook whose structure is protected with this password, and never prompts. */
const EXCEL_DEFAULT_PASSWORD = 'VelvetSweatshop';

/** A `container` is an OLE file (binary or encrypted) or a ZIP archive with other part names. */
export type InputFormat = 'docx' | 'xlsx' | 'container' | 'rtf' | TextFormat;

export interface InputRequest {
  filePath: string;
  fileName: string;
  locale: string;
}

export interface PreparedInput {
  format: InputFormat;
  hiddenSheetIndexes?: number[];
  /** True if the document's JPEG files are known to have no metadata, such as a location. */
  canCopyJpegs?: boolean;
  /** The first field of each shape name that encodes a crop. */
  cropNamePrefix?: string;
  /** True if SVG pictures may clip the document's cropped images. */
  hasSvgCrops?: boolean;
}

async function prepareArchive(filePath: string, bytes: Buffer): Promise<PreparedInput> {
  const { input, parts } = await inspectArchive(bytes);
  let isChanged = false;
  for (const rewriteParts of [rewritePictureParts, freezeReferenceFields, hideCollapsedCells]) {
    for (const [partName, content] of rewriteParts(parts)) {
      parts.set(partName, content);
      isChanged = true;
    }
  }
  if (!isChanged) return input;
  await writeFile(filePath, zipSync(Object.fromEntries(parts), { level: 0 }));
  return { ...input, cropNamePrefix: CROP_NAME_PREFIX };
}

async function prepareOleFile(filePath: string, bytes: Buffer): Promise<PreparedInput> {
  // LibreOffice distinguishes another password from a damaged file.
  const archive = bytes.includes('EncryptedPackage', 0, 'utf16le')
    ? await decrypt(bytes, { password: EXCEL_DEFAULT_PASSWORD }).catch(() => null)
    : null;
  if (archive?.indexOf(ZIP_SIGNATURE) !== 0) return { format: 'container' };
  await writeFile(filePath, archive);
  return prepareArchive(filePath, archive);
}

async function prepareRtf(filePath: string, bytes: Buffer): Promise<PreparedInput> {
  const rtf = bytes.toString('latin1');
  const rewrittenRtf = rewriteRtfPictures(rtf);
  await writeFile(filePath, rewrittenRtf, 'latin1');
  return { format: 'rtf', hasSvgCrops: rewrittenRtf !== rtf };
}

/**
 * Detects the format of an upload by its content, and rewrites it in place where LibreOffice
 * would import it with loss. Throws `unsupported` or `too_large`.
 */
export async function prepareInput(request: InputRequest): Promise<PreparedInput> {
  const { filePath, fileName, locale } = request;
  const bytes = await readFile(filePath);
  const header = bytes.toString('latin1', 0, HEADER_BYTES);
  if (header.startsWith(OLE_SIGNATURE)) return prepareOleFile(filePath, bytes);
  if (header.startsWith(ZIP_SIGNATURE)) return prepareArchive(filePath, bytes);
  const rtfPrefix = RTF_PATTERN.exec(header)?.[0];
  if (rtfPrefix !== undefined) return prepareRtf(filePath, bytes.subarray(rtfPrefix.length));

  // Word and Excel open text under these two extensions only.
  const extension = path.extname(fileName).toLowerCase();
  if (extension !== '.doc' && extension !== '.xls') {
    throw new AppError('unsupported', 'content is not a Word or Excel format');
  }
  const webArchivePrefix = WEB_ARCHIVE_PATTERN.exec(header)?.[0];
  const text =
    webArchivePrefix === undefined
      ? decodeText(bytes, locale)
      : await readWebArchive(bytes.subarray(webArchivePrefix.length), locale);
  const { format, content } = normalizeTextExport(text, extension);
  await writeFile(filePath, content);
  return { format, hiddenSheetIndexes: format === 'excelXml' ? findHiddenSheets(content) : [] };
}
