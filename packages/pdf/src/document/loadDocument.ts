import { type PDFContext, PDFDict, PDFDocument, PDFName, PDFRef } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

import type { Protection } from '../encryption/securityHandler';
import { withDocument } from '../pdfium/openDocument';
import type { Pdfium } from '../pdfium/pdfium';
import { saveAsCopy } from '../pdfium/saveAsCopy';
import { type CrossReference, readCrossReference } from './crossReference';
import { lookupNumber } from './lookup';
import { createObjectLoader, enableLazyLoading, type ObjectLoader } from './objectLoader';
import { normalizePageTree } from './pageTree';

export interface PdfSource {
  pdfium: Pdfium;
  /** Loaded streams are views of these bytes, so they must not change. */
  bytes: Uint8Array;
  password?: string;
}

/** An unencrypted file whose objects can be loaded by number. */
export interface IndexedFile {
  bytes: Uint8Array;
  crossReference: CrossReference;
  loadObject: ObjectLoader;
}

interface LoadedDocument {
  document: PDFDocument;
  /** Undefined if the source is not encrypted. */
  protection?: Protection;
  /** Undefined if the source had to be decrypted or repaired. */
  original?: IndexedFile;
}

/** Opening the file in PDFium also checks the password, the size and the page count. */
function readProtection({ pdfium, bytes, password = '' }: PdfSource): Protection | undefined {
  return withDocument(pdfium, bytes, password, ({ handle, needsPassword }) => {
    if (!pdfium.EPDF_IsEncrypted(handle)) return undefined;
    return {
      password: needsPassword ? password : '',
      permissionFlags: pdfium.FPDF_GetDocUserPermissions(handle),
    };
  });
}

/** Returns PDFium's decrypted and repaired copy, which has the source's object numbers. */
function openRepairedCopy(source: PdfSource, context: PDFContext): IndexedFile {
  const bytes = withDocument(source.pdfium, source.bytes, source.password, (document) =>
    saveAsCopy(document, { removeSecurity: true }),
  );
  const crossReference = readCrossReference(bytes, context);
  if (crossReference === null) throw new AppError('corrupt_file', 'the repaired copy is damaged');
  const loadObject = createObjectLoader(bytes, crossReference);
  return {
    bytes,
    crossReference,
    loadObject(objectNumber) {
      try {
        return loadObject(objectNumber);
      } catch (cause) {
        throw new AppError('corrupt_file', `object ${objectNumber} is malformed`, { cause });
      }
    },
  };
}

/** Returns undefined for an encrypted or damaged file. Only malformed objects come from PDFium. */
function openOriginal(source: PdfSource, context: PDFContext): IndexedFile | undefined {
  const { bytes } = source;
  const crossReference = readCrossReference(bytes, context);
  if (crossReference === null) return undefined;
  const loadObject = createObjectLoader(bytes, crossReference);
  let repairedCopy: IndexedFile | undefined;
  return {
    bytes,
    crossReference,
    loadObject(objectNumber) {
      try {
        return loadObject(objectNumber);
      } catch {
        repairedCopy ??= openRepairedCopy(source, context);
        return repairedCopy.loadObject(objectNumber);
      }
    },
  };
}

/** Replaces the contents of the empty `document` with those of the file. */
function attachFile(document: PDFDocument, file: IndexedFile): void {
  const { context, catalog } = document;
  const { header, trailer, locations } = file.crossReference;
  for (const [ref] of context.enumerateIndirectObjects()) context.delete(ref);
  enableLazyLoading(context, file.loadObject);

  // New objects never reuse a number, not even that of a free object.
  context.largestObjectNumber = (lookupNumber(trailer, 'Size') ?? 1) - 1;
  for (const objectNumber of locations.keys()) {
    context.largestObjectNumber = Math.max(context.largestObjectNumber, objectNumber);
  }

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
}

/**
 * Loads a PDF for editing without changing its metadata. Throws `password_required`,
 * `incorrect_password`, `corrupt_file` or `limit_exceeded`.
 */
export async function loadDocument(source: PdfSource): Promise<LoadedDocument> {
  const protection = readProtection(source);
  const document = await PDFDocument.create({ updateMetadata: false });
  const original = protection ? undefined : openOriginal(source, document.context);
  attachFile(document, original ?? openRepairedCopy(source, document.context));
  normalizePageTree(document);
  return { document, protection, original };
}
