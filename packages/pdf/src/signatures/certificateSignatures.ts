/** PDFium's signature API omits fields that have a parent, so this reads the field hierarchy. */
import { PDFContext, type PDFDict, PDFName } from '@cantoo/pdf-lib';
import type { DocumentInfo } from '@paperdesk/contracts';

import { type IndexedFile, openRepairedCopy } from '../document/indexedFile';
import { enableLazyLoading } from '../document/lazyLoading';
import { lookupDict, lookupDicts, lookupElements, lookupValue } from '../document/lookup';
import { hasAnyFlag, lookupNumbers } from '../document/lookupGeometry';
import { hasFormDict } from '../forms/orphanFields';
import { containsKeyword } from '../pdfium/fileStructure';
import type { PdfiumDocument } from '../pdfium/openDocument';

/** ISO 32000-2, table 225. */
const SIGNATURES_EXIST_FLAG = 1;
/** ISO 32000-2, table 257. */
const CERTIFICATION_LEVELS = new Set([1, 2, 3]);
const DEFAULT_CERTIFICATION_LEVEL = 2;

type SignatureInfo = Pick<DocumentInfo, 'signatureCount' | 'certificationLevel'>;

function listSignatureDicts({ crossReference: { trailer }, loadObject }: IndexedFile): PDFDict[] {
  enableLazyLoading(trailer.context, loadObject);
  const formDict = lookupDict(lookupDict(trailer, 'Root'), 'AcroForm');
  const fields = new Set(lookupDicts(formDict, 'Fields'));
  if (hasAnyFlag(formDict, 'SigFlags', SIGNATURES_EXIST_FLAG)) {
    // The iteration also visits the added fields, each once even if /Kids forms a cycle.
    for (const field of fields) lookupDicts(field, 'Kids').forEach((kid) => fields.add(kid));
  }
  return [...fields]
    .flatMap((field) => lookupDict(field, 'V') ?? [])
    .filter((value) => lookupElements(value, 'ByteRange').length > 0);
}

/** Returns the signature dictionaries of the signed fields, or none if the form is malformed. */
function listCertificateSignatures(
  document: PdfiumDocument,
  original: IndexedFile | undefined,
): PDFDict[] {
  if (!hasFormDict(document)) return [];
  // A signature dictionary is never in an object stream, so an unsigned file needs no copy.
  if (!original && !containsKeyword(document.bytes, '/ByteRange')) return [];
  try {
    return listSignatureDicts(original ?? openRepairedCopy(document, PDFContext.create()));
  } catch {
    return [];
  }
}

/** Returns undefined unless one of `signatures` certifies the document (ISO 32000-2, 12.8.2.2). */
function readCertificationLevel(signatures: readonly PDFDict[]): number | undefined {
  const reference = signatures
    .flatMap((signature) => lookupDicts(signature, 'Reference'))
    .find((dict) => lookupValue(dict, 'TransformMethod') === PDFName.of('DocMDP'));
  const parameters = lookupDict(reference, 'TransformParams');
  if (parameters === undefined) return undefined;
  const level = lookupNumbers(parameters, 'P').find((value) => CERTIFICATION_LEVELS.has(value));
  return level ?? DEFAULT_CERTIFICATION_LEVEL;
}

function inspectTopLevelSignatures({ pdfium, handle }: PdfiumDocument): SignatureInfo {
  const fields = Array.from({ length: pdfium.FPDF_GetSignatureCount(handle) }, (_, fieldIndex) =>
    pdfium.FPDF_GetSignatureObject(handle, fieldIndex),
  );
  const levels = fields
    .filter((field) => pdfium.FPDFSignatureObj_GetByteRange(field, 0, 0) > 0)
    .map((field) => pdfium.FPDFSignatureObj_GetDocMDPPermission(field));
  // PDFium returns the level 0 for a signature that does not certify the document.
  return { signatureCount: levels.length, certificationLevel: levels.find((level) => level > 0) };
}

/** `original` is undefined for an encrypted or damaged file. */
export function inspectSignatures(
  document: PdfiumDocument,
  original: IndexedFile | undefined,
): SignatureInfo {
  if (!original) {
    // The hierarchy requires a copy of the whole file, and any edit invalidates all its signatures.
    const topLevelInfo = inspectTopLevelSignatures(document);
    if (topLevelInfo.signatureCount > 0) return topLevelInfo;
  }
  const signatures = listCertificateSignatures(document, original);
  return {
    signatureCount: signatures.length,
    certificationLevel: readCertificationLevel(signatures),
  };
}
