import type { OcrLanguage, Rect } from '@paperdesk/contracts';
import { getCoveredFraction, transformRect } from '@paperdesk/geometry';
import { inspectPageText } from '@paperdesk/pdf/ocr/inspectPageText';
import { getBaselineMatrix, type LayerWord } from '@paperdesk/pdf/ocr/textLayer';
import type { PdfiumDocument } from '@paperdesk/pdf/pdfium/openDocument';

import type { RequestContext } from '../requestContext';
import { recognizePage } from './recognizePage';
import { type Recognizer, withRecognizer } from './recognizer';

/** Each worker takes about 80 MB for an A4 page. */
const WORKER_COUNT = 2;

function repeatsText(word: LayerWord, textBoxes: Rect[]): boolean {
  const uprightBox = { x: 0, y: 0, width: word.width, height: word.fontSize };
  const wordBox = transformRect(uprightBox, getBaselineMatrix(word));
  return textBoxes.some((box) => getCoveredFraction(box, wordBox) > 0.5);
}

/** Calls `onWords` for each page that needs recognition and has legible words, in any order. */
export async function recognizeDocument(
  context: RequestContext,
  { document, language }: { document: PdfiumDocument; language: OcrLanguage },
  onWords: (pageIndex: number, words: LayerWord[]) => void,
): Promise<{ recognizedPageCount: number; skippedPageCount: number }> {
  const counts = { recognizedPageCount: 0, skippedPageCount: 0 };
  const failure = new AbortController();
  let nextPageIndex = 0;
  let completedCount = 0;

  async function onProgress(): Promise<void> {
    failure.signal.throwIfAborted();
    await context.reportProgress(completedCount, document.pageCount);
  }

  async function recognizeRemainingPages(recognizer: Recognizer): Promise<void> {
    while (nextPageIndex < document.pageCount) {
      const pageIndex = nextPageIndex++;
      const status = inspectPageText(document, pageIndex);
      if (status.needsRecognition) {
        const allWords = await recognizePage(context, recognizer, { document, pageIndex });
        const words = allWords.filter((word) => !repeatsText(word, status.textBoxes));
        if (words.some(({ isConfident }) => isConfident)) {
          onWords(pageIndex, words);
          counts.recognizedPageCount++;
        }
      } else {
        counts.skippedPageCount++;
      }
      completedCount++;
      await onProgress();
    }
  }

  await onProgress();
  // Every worker must stop before the request ends, because `document` may then be closed.
  await Promise.all(
    Array.from({ length: WORKER_COUNT }, () =>
      withRecognizer(context, { language, onProgress }, recognizeRemainingPages).catch(
        (error: unknown) => failure.abort(error),
      ),
    ),
  );
  failure.signal.throwIfAborted();
  return counts;
}
