import { concatTransformationMatrix, drawObject, PDFName, PDFPage } from '@cantoo/pdf-lib';
import type { PageGeometry } from '@paperdesk/contracts';
import { getDisplayToPdfMatrix, multiplyMatrices } from '@paperdesk/geometry';

import { LETTER_BOX, lookupInherited } from '../document/pages';
import { writeImage } from '../images/serializeImagePages';
import type { EmbeddableImage } from '../images/sourceImage';
import type { TextLayerWriter } from '../ocr/textLayer';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { getRasterScale } from '../pdfium/rasterScale';
import { groupWords } from './groupWords';
import { blankHiddenMatches } from './hiddenText';
import { type MarkedPage, readRenderedCharacters } from './markedPage';
import type { RedactionServices } from './redactionServices';
import { paintRegion } from './regionPixels';
import { findCoveredAnnotations } from './removeAnnotations';
import { blankMatches, joinCharacters, splitPageText } from './splitPageText';
import type { TermMatcher } from './termMatcher';

const PIXELS_PER_INCH = 216;
/** The only entries that a replacement takes from its original. */
const GEOMETRY_KEYS = ['MediaBox', 'CropBox', 'BleedBox', 'TrimBox', 'Rotate', 'UserUnit'];

export interface ReplacementPage {
  page: PDFPage;
  image: EmbeddableImage;
}

interface TextLayerOptions {
  textWriter: TextLayerWriter;
  /** Matches text that is left out wherever it is on the page. */
  omittedText: TermMatcher;
  /** Matches text that is left out where the page does not show it. */
  coveredText: TermMatcher;
}

function createImagePage(
  original: PDFPage,
  geometry: PageGeometry,
  image: EmbeddableImage,
): PDFPage {
  const { context } = original.doc;
  const page = PDFPage.create(original.doc);
  const { x, y, width, height } = geometry.cropBox;
  // These defaults keep the page from inheriting from its position in the page tree.
  page.setMediaBox(0, 0, LETTER_BOX.width, LETTER_BOX.height);
  page.setCropBox(x, y, width, height);
  page.node.set(PDFName.Rotate, context.obj(0));
  for (const key of GEOMETRY_KEYS.map(PDFName.of)) {
    const value = lookupInherited(original, key);
    if (value) page.node.set(key, value);
  }

  const imageMatrix = multiplyMatrices(
    [geometry.width, 0, 0, -geometry.height, 0, geometry.height],
    getDisplayToPdfMatrix(geometry),
  );
  const imageRef = writeImage(
    { context, writeObject: (object) => context.register(object) },
    image,
  );
  const operators = [concatTransformationMatrix(...imageMatrix), drawObject('Image')];
  page.node.set(PDFName.Resources, context.obj({ XObject: { Image: imageRef } }));
  page.node.set(PDFName.Contents, context.register(context.contentStream(operators)));
  return page;
}

/**
 * Returns a page, outside the page tree, that consists of the original's rendering with black boxes
 * and of a text layer. The covered annotations are in the rendering, since parts of them can show.
 */
export async function createReplacementPage(
  source: PdfiumDocument,
  markedPage: MarkedPage,
  { textWriter, omittedText, coveredText }: TextLayerOptions,
  { pageRenderer, encodeBitmap }: RedactionServices,
): Promise<ReplacementPage & { text: string }> {
  const { page: original, pageIndex, rects } = markedPage;
  const geometry = getPageGeometry(source, pageIndex);
  const options = {
    pageIndex,
    scale: getRasterScale(geometry, PIXELS_PER_INCH),
    annotationIndexes: findCoveredAnnotations(original, rects).map((item) => item.annotationIndex),
  };
  const { characters } = readRenderedCharacters(source, markedPage);
  const { remainingCharacters } = splitPageText(characters, rects, geometry.cropBox);
  let layerCharacters = blankMatches(remainingCharacters, omittedText);
  const image = await pageRenderer.renderPage(source, options, (bitmap) => {
    layerCharacters = blankHiddenMatches(layerCharacters, coveredText, bitmap, geometry);
    for (const rect of rects) paintRegion(bitmap, geometry, rect);
    return encodeBitmap(bitmap);
  });

  const page = createImagePage(original, geometry, image);
  textWriter.addLayer(page, groupWords(layerCharacters));
  return { page, image, text: joinCharacters(layerCharacters) };
}
