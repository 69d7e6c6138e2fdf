import { type PDFContext, PDFName, PDFRef } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

import { withDocument } from '../pdfium/openDocument';
import { saveAsCopy } from '../pdfium/saveAsCopy';
import { type CrossReference, readCrossReference } from './crossReference';
import { readInformationDict } from './documentInformation';
import type { PdfSource } from './loadDocument';
import { createObjectLoader, type ObjectLoader } from './objectLoader';

/** An unencrypted file whose objects can be loaded by number. */
export interface IndexedFile {
  bytes: Uint8Array;
  crossReference: CrossReference;
  loadObject: ObjectLoader;
}

export interface OriginalFile extends IndexedFile {
  /** The numbers of the loaded objects that were malformed and came from PDFium instead. */
  repairedObjectNumbers: ReadonlySet<number>;
}

/** Returns PDFium's decrypted and repaired copy, which has the source's object numbers. */
export function openRepairedCopy(source: PdfSource, context: PDFContext): IndexedFile {
  const { bytes, information } = withDocument(
    source.pdfium,
    source.bytes,
    source.password,
    (document) => ({
      bytes: saveAsCopy(document),
      information: readInformationDict(document, context),
    }),
  );
  const crossReference = readCrossReference(bytes, context);
  if (crossReference === null) throw new AppError('corrupt_file', 'the repaired copy is damaged');
  const loadObject = createObjectLoader(bytes, crossReference);
  // After it rebuilds a cross-reference table, PDFium omits the /Info object from its copy.
  const { trailer, locations } = crossReference;
  const infoRef = trailer.get(PDFName.of('Info'));
  if (infoRef instanceof PDFRef && !locations.has(infoRef.objectNumber)) {
    trailer.set(PDFName.of('Info'), information);
  }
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
export function openOriginal(source: PdfSource, context: PDFContext): OriginalFile | undefined {
  const { bytes } = source;
  const crossReference = readCrossReference(bytes, context);
  if (crossReference === null) return undefined;
  const loadObject = createObjectLoader(bytes, crossReference);
  let repairedCopy: IndexedFile | undefined;
  const repairedObjectNumbers = new Set<number>();
  return {
    bytes,
    crossReference,
    repairedObjectNumbers,
    loadObject(objectNumber) {
      try {
        return loadObject(objectNumber);
      } catch {
        repairedObjectNumbers.add(objectNumber);
        repairedCopy ??= openRepairedCopy(source, context);
        return repairedCopy.loadObject(objectNumber);
      }
    },
  };
}
