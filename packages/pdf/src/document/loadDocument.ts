import { PDFDict, PDFDocument, PDFName, PDFRef } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

import type { Protection } from '../encryption/securityHandler';
import { type PdfiumDocument, withDocument } from '../pdfium/openDocument';
import type { Pdfium } from '../pdfium/pdfium';
import { type IndexedFile, openOriginal, openRepairedCopy, type OriginalFile } from './indexedFile';
import { enableLazyLoading, type UntouchedPredicate } from './lazyLoading';
import { enableLazyPageTree } from './lazyPageTree';
import { normalizePageTree } from './pageTree';

/**
 * Some producers refer to objects just beyond /Size that they never wrote. New objects skip this
 * many numbers, so that they do not become the targets of such references.
 */
export const RESERVED_OBJECT_COUNT = 64;

/** An open PdfiumDocument is a source too, and saves opening the file again. */
export interface PdfSource {
  pdfium: Pdfium;
  /** Loaded streams are views of these bytes, so they must not change. */
  bytes: Uint8Array;
  password?: string;
}

interface LoadOptions {
  /** Parses only the pages that are used, if the source is an open PdfiumDocument. */
  hasLazyPageTree?: boolean;
}

interface LoadedDocument {
  document: PDFDocument;
  /** Undefined if the source is not encrypted. */
  protection?: Protection;
  /** Undefined if the source had to be decrypted or repaired. */
  original?: OriginalFile;
  isUntouched: UntouchedPredicate;
}

/** Opening the file in PDFium also checks the password, the size and the page count. */
function readProtection(source: PdfSource | PdfiumDocument): Protection | undefined {
  const { pdfium, bytes, password = '' } = source;
  if (!('handle' in source)) return withDocument(pdfium, bytes, password, readProtection);
  if (!pdfium.EPDF_IsEncrypted(source.handle)) return undefined;
  return {
    password: source.needsPassword ? password : '',
    permissionFlags: pdfium.FPDF_GetDocUserPermissions(source.handle),
  };
}

/** Replaces the contents of the empty `document` with those of the file. */
function attachFile(document: PDFDocument, file: IndexedFile): UntouchedPredicate {
  const { context, catalog } = document;
  const { header, trailer, size } = file.crossReference;
  for (const [ref] of context.enumerateIndirectObjects()) context.delete(ref);
  const isUntouched = enableLazyLoading(context, file.loadObject);

  context.largestObjectNumber = size - 1 + RESERVED_OBJECT_COUNT;

  const [Root, Info, ID] = ['Root', 'Info', 'ID'].map((key) => trailer.get(PDFName.of(key)));
  const storedCatalog = context.lookup(Root);
  if (!(Root instanceof PDFRef && storedCatalog instanceof PDFDict)) {
    throw new AppError('corrupt_file', '/Root does not refer to a dictionary');
  }
  for (const key of catalog.keys()) catalog.delete(key);
  for (const [key, value] of storedCatalog.entries()) catalog.set(key, value);
  context.assign(Root, catalog);
  context.header = header;
  context.trailerInfo = { Root, Info: Info instanceof PDFDict ? context.register(Info) : Info, ID };
  return isUntouched;
}

/**
 * Loads a PDF for editing without changing its metadata. Throws `password_required`,
 * `incorrect_password`, `corrupt_file` or `limit_exceeded`.
 */
export async function loadDocument(
  source: PdfSource | PdfiumDocument,
  { hasLazyPageTree = false }: LoadOptions = {},
): Promise<LoadedDocument> {
  const protection = readProtection(source);
  const document = await PDFDocument.create({ updateMetadata: false });
  const original = protection ? undefined : openOriginal(source, document.context);
  const isUntouched = attachFile(document, original ?? openRepairedCopy(source, document.context));
  if (hasLazyPageTree && original && 'handle' in source) enableLazyPageTree(document, source);
  else normalizePageTree(document);
  return { document, protection, original, isUntouched };
}
