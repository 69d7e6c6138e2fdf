import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AppError } from '@paperdesk/contracts';
import { decrypt } from 'officecrypto-tool';

import { inspectArchive } from './archive';
import { decodeText } from './decodeText';
import { findHiddenSheets } from './hiddenSheets';
import { normalizeTextExport, type TextFormat } from './textExport';
import { readWebArchive } from './webArchive';

const ZIP_SIGNATURE = 'PK\x03\x04';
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
}

async function prepareOleFile(filePath: string, bytes: Buffer): Promise<PreparedInput> {
  // LibreOffice distinguishes another password from a damaged file.
  const archive = bytes.includes('EncryptedPackage', 0, 'utf16le')
    ? await decrypt(bytes, { password: EXCEL_DEFAULT_PASSWORD }).catch(() => null)
    : null;
  if (archive?.indexOf(ZIP_SIGNATURE) !== 0) return { format: 'container' };
  await writeFile(filePath, archive);
  return inspectArchive(archive);
}

/**
 * Detects the format of an upload by its content, and rewrites a text export in place in a form
 * that LibreOffice imports without loss. Throws `unsupported` or `too_large`.
 */
export async function prepareInput(request: InputRequest): Promise<PreparedInput> {
  const { filePath, fileName, locale } = request;
  const bytes = await readFile(filePath);
  const header = bytes.toString('latin1', 0, HEADER_BYTES);
  if (header.startsWith(OLE_SIGNATURE)) return prepareOleFile(filePath, bytes);
  if (header.startsWith(ZIP_SIGNATURE)) return inspectArchive(bytes);
  const rtfPrefix = RTF_PATTERN.exec(header)?.[0];
  if (rtfPrefix !== undefined) {
    await writeFile(filePath, bytes.subarray(rtfPrefix.length));
    return { format: 'rtf' };
  }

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
