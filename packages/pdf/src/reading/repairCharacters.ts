/** Corrects PDFium's extraction of scripts in which glyphs and characters do not correspond. */
import { readNumbers } from '../pdfium/outParameters';
import type { TextPage } from '../pdfium/textPage';

const LAM = '\u0644';
const ALEF_FORMS = ['\u0622', '\u0623', '\u0625', '\u0627'];

function readOrigin({ pdfium, textHandle }: TextPage, index: number): string {
  return readNumbers(pdfium, 'double', (x, y) =>
    pdfium.FPDFText_GetCharOrigin(textHandle, index, x, y),
  ).join();
}

/** PDFium reverses right-to-left text by character, and so also the letters of one ligature. */
function reorderLamAlef(page: TextPage, characters: string[]): void {
  for (const [index, character] of characters.entries()) {
    if (!ALEF_FORMS.includes(character) || characters[index + 1] !== LAM) continue;
    const origin = readOrigin(page, index);
    // The four-letter ligature for "Allah" does start with alef and lam.
    const isLonger = characters[index + 2] === LAM && readOrigin(page, index + 2) === origin;
    if (readOrigin(page, index + 1) === origin && !isLonger) {
      characters.splice(index, 2, LAM, character);
    }
  }
}

/** Returns the FPDF_PAGEOBJECTMARK of the /ActualText span around `textObject`, or 0. */
function findActualTextMark({ pdfium }: TextPage, textObject: number): number {
  const markCount = pdfium.FPDFPageObj_CountMarks(textObject);
  if (markCount <= 0) return 0;
  const mark = pdfium.FPDFPageObj_GetMark(textObject, markCount - 1);
  return pdfium.FPDFPageObjMark_GetParamValueType(mark, 'ActualText') === 0 ? 0 : mark;
}

/** PDFium repeats a span's /ActualText for a vowel mark that is a text object of its own. */
function removeRepeatedSpans(page: TextPage, characters: string[]): void {
  const textObjects = characters.map((_, index) =>
    page.pdfium.FPDFText_GetTextObject(page.textHandle, index),
  );
  const spanTexts = new Map<number, string>();
  let startIndex = 0;
  for (const [index, textObject] of textObjects.entries()) {
    if (textObjects[index + 1] === textObject) continue;
    const mark = findActualTextMark(page, textObject);
    const text = characters.slice(startIndex, index + 1).join('');
    if (spanTexts.get(mark) === text) characters.fill('', startIndex, index + 1);
    if (mark !== 0) spanTexts.set(mark, text);
    startIndex = index + 1;
  }
}

/** Returns true for the scripts from Arabic to Khmer, which include the Indic ones and Thai. */
export function isComplexScript(codePoint: number): boolean {
  return codePoint >= 0x0600 && codePoint <= 0x17ff;
}

/** Edits `characters` in place, and keeps their count. */
export function repairCharacters(page: TextPage, characters: string[]): void {
  removeRepeatedSpans(page, characters);
  reorderLamAlef(page, characters);
}
