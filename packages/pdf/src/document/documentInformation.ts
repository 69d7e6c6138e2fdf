import { type PDFContext, type PDFDict, PDFName } from '@cantoo/pdf-lib';

import { withMemory } from '../pdfium/memory';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { encodeText } from './objectText';

function readKey({ pdfium, handle }: PdfiumDocument, keyIndex: number): string {
  const byteCount = pdfium.EPDF_GetMetaKeyName(handle, keyIndex, false, 0, 0);
  return withMemory(pdfium, byteCount, (pointer) => {
    pdfium.EPDF_GetMetaKeyName(handle, keyIndex, false, pointer, byteCount);
    return pdfium.pdfium.UTF8ToString(pointer);
  });
}

function readValue({ pdfium, handle }: PdfiumDocument, key: string): string {
  const byteCount = pdfium.FPDF_GetMetaText(handle, key, 0, 0);
  return withMemory(pdfium, byteCount, (pointer) => {
    pdfium.FPDF_GetMetaText(handle, key, pointer, byteCount);
    return pdfium.pdfium.UTF16ToString(pointer);
  });
}

/** Returns the text entries of the document information dictionary (ISO 32000-2, 14.3.3). */
export function readInformationDict(document: PdfiumDocument, context: PDFContext): PDFDict {
  const dict = context.obj({});
  const keyCount = document.pdfium.EPDF_GetMetaKeyCount(document.handle, false);
  for (let keyIndex = 0; keyIndex < keyCount; keyIndex++) {
    const key = readKey(document, keyIndex);
    const text = readValue(document, key);
    if (text === '') continue;
    dict.set(PDFName.of(key), encodeText(text));
  }
  return dict;
}
