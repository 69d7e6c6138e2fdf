import type { RedactionRegion } from '@paperdesk/contracts';

import type { Bytes } from '../images/imageBytes';
import type { EmbeddableImage } from '../images/sourceImage';
import type { PageBitmap, PageRenderer } from '../pdfium/pageRenderer';
import type { Font } from '../text/fonts';

/** Returns the text that the pixels of a region of the source show. */
export type RecognizeRegion = (region: RedactionRegion) => Promise<string>;

/** What redaction needs from its host. */
export interface RedactionServices {
  pageRenderer: PageRenderer;
  /** For the text layers. */
  font: Font;
  /** Must copy the pixels before it first yields. */
  encodeBitmap(bitmap: PageBitmap): Promise<EmbeddableImage>;
  /** Receives the chunks of `encodeBitmap` after their last use. */
  freeBytes(bytes: Bytes): void;
  /** The recognizer's memory is released when `callback` settles. */
  withRecognizer(callback: (recognizeRegion: RecognizeRegion) => Promise<void>): Promise<void>;
  reportProgress(completedCount: number, totalCount: number): Promise<void>;
}
