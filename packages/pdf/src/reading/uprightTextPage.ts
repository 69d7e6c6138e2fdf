import type { PdfiumDocument } from '../pdfium/openDocument';
import { withTextPage, type TextPage } from '../pdfium/textPage';

const SAMPLED_CHARACTER_COUNT = 32;

/** Returns the page rotation, in quarter turns, at which most of the text is upright, if any. */
function findUprightRotation({ pdfium, textHandle }: TextPage): number | undefined {
  const characterCount = pdfium.FPDFText_CountChars(textHandle);
  const step = Math.ceil(characterCount / SAMPLED_CHARACTER_COUNT);
  const rotations: number[] = [];
  for (let index = 0; index < characterCount; index += step) {
    if (pdfium.FPDFText_IsGenerated(textHandle, index)) continue;
    const clockwiseRadians = pdfium.FPDFText_GetCharAngle(textHandle, index);
    rotations.push((4 - Math.round(clockwiseRadians / (Math.PI / 2))) % 4);
  }
  return [0, 1, 2, 3].find(
    (candidate) =>
      rotations.filter((rotation) => rotation === candidate).length > rotations.length / 2,
  );
}

/**
 * Like `withTextPage`, but in reading order whatever the page's /Rotate. PDFium sorts text by its
 * displayed position, which reverses the lines of a page that is displayed on its side.
 */
export function withUprightTextPage<T>(
  document: PdfiumDocument,
  pageIndex: number,
  callback: (page: TextPage) => T,
): T {
  return withTextPage(document, pageIndex, (page) => {
    const { pdfium, pageHandle } = page;
    const pageRotation = pdfium.FPDFPage_GetRotation(pageHandle);
    const uprightRotation = findUprightRotation(page) ?? pageRotation;
    if (uprightRotation === pageRotation) return callback(page);

    pdfium.FPDFPage_SetRotation(pageHandle, uprightRotation);
    const textHandle = pdfium.FPDFText_LoadPage(pageHandle);
    pdfium.FPDFPage_SetRotation(pageHandle, pageRotation);
    try {
      return callback({ ...page, textHandle });
    } finally {
      pdfium.FPDFText_ClosePage(textHandle);
    }
  });
}
