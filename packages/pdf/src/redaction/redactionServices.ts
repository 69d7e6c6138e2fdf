import type { RedactionRegion } from '@paperdesk/contracts';

import type { EmbeddableImage } from '../images/sourceImage';
import type { PageBitmap, PageRenderer } from '../pdfium/pageRenderer';
import type { Font } from '../text/fonts';

/** What redaction needs from its host. */
export interface RedactionServices {
  pageRenderer: PageRenderer;
  /** For the text layers. */
  font: Font;
  /** Must copy the pixels before it first yields. */
  encodeBitmap(bitmap: PageBitmap): Promise<EmbeddableImage>;
  /** Returns the text that the pixels of a region of the source show. */
  recognizeRegion(region: RedactionRegion): Promise<string>;
  reportProgress(completedCount: number, totalCount: number): Promise<void>;
}
