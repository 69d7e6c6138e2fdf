import { AppError, BYTES_PER_MEGABYTE } from '@paperdesk/contracts';
import { decodeBuffer, getEncoding } from 'encoding-sniffer';
import { DomUtils, parseDocument } from 'htmlparser2';

import { findHiddenStyles, HIDDEN_CONTENT_PATTERN } from '../hiddenContent';
import { type PartContext, rewriteElement } from './rewriteElement';
import { replaceElements, XML_OPTIONS } from './xmlElements';

const UNSIZED_NAME_PATTERN = /\.(wmf|wmz|emz|svg|tiff?|pi?ct)$/i;
/** WMF with and without a placeable header, and TIFF in both byte orders. */
const UNSIZED_SIGNATURES = ['d7cdc69a', '01000900', '49492a00', '4d4d002a'];
/** The macro cannot reach the shapes in other parts, such as charts and SmartArt. */
const ROOT_PATTERN = /<(\w+:)?(document|hdr|ftr|footnotes|endnotes|wsDr|xml)\s/;
const DRAWING_NAME_PATTERN =
  /^(r|del|moveFrom|drawing|pict|object|shape|(oneCell|twoCell|absolute)Anchor)$/;
/** XML without one of these words is not decoded. */
const CANDIDATE_WORDS = ['blipFill', 'imagedata', 'vanish', 'hidden', 'fPrintsWithSheet'];
/** Avoids parsing XML whose pictures are all uncropped rectangles. */
const PICTURE_PATTERN =
  /(src|fill)Rect\s+\w|\scrop(left|right|top|bottom)|custGeom|prstGeom\s(?!prst="rect")|svgBlip/;
/** The DOM of a larger drawing could exceed the thread's heap. */
const MAX_DRAWING_BYTES = 10 * BYTES_PER_MEGABYTE;

/** LibreOffice 7.4 does not know the size of such an image during import, and discards its crop. */
function isUnsizedImage([partName, content]: [string, Buffer]): boolean {
  if (partName.startsWith('docProps/thumbnail')) return false;
  const signature = content.toString('hex', 0, 4);
  return UNSIZED_NAME_PATTERN.test(partName) || UNSIZED_SIGNATURES.includes(signature);
}

function mayNeedRewrite(content: string | Buffer, { hiddenStyleIds }: PartContext): boolean {
  if (hiddenStyleIds.some((id) => content.includes(`"${id}"`))) return true;
  if (!CANDIDATE_WORDS.some((word) => content.includes(word))) return false;
  const xml = content.toString('latin1');
  return PICTURE_PATTERN.test(xml) || HIDDEN_CONTENT_PATTERN.test(xml);
}

/** A part is encoded in UTF-8 or UTF-16. */
function convertToUtf8(content: Buffer): Buffer {
  if (!getEncoding(content).startsWith('UTF-16')) return content;
  return Buffer.from(decodeBuffer(content).replace(/^<\?xml[^>]*>/, ''));
}

function rewriteDrawing(xml: string, context: PartContext): string {
  if (!mayNeedRewrite(xml, context)) return xml;
  if (xml.length > MAX_DRAWING_BYTES) {
    throw new AppError('too_large', `drawing has ${xml.length} bytes of XML`);
  }
  const drawing = parseDocument(xml, XML_OPTIONS);
  const elements = DomUtils.findAll(() => true, drawing.children);
  const changedElements = elements.filter((element) => rewriteElement(element, context));
  return changedElements.length > 0 ? DomUtils.getOuterHTML(drawing, XML_OPTIONS) : xml;
}

/**
 * Rewrites the pictures and hidden content that LibreOffice would import incorrectly, and returns
 * the changed `parts`. It edits only XML, because images must be decoded inside the sandbox.
 * Throws `too_large`.
 */
export function rewritePictureParts(parts: Map<string, Buffer>): Map<string, Buffer> {
  const hasUnsizedImages = [...parts].some(isUnsizedImage);
  const hiddenStyleIds = findHiddenStyles(parts.get('word/styles.xml'));
  const changedParts = new Map<string, Buffer>();
  for (const [partName, content] of parts) {
    if (!/\.(xml|vml)$/.test(partName)) continue;
    const utf8Content = convertToUtf8(content);
    const context = { isWordPart: partName.startsWith('word/'), hasUnsizedImages, hiddenStyleIds };
    if (!mayNeedRewrite(utf8Content, context)) continue;
    const xml = utf8Content.toString('latin1');
    if (!ROOT_PATTERN.test(xml)) continue;
    const rewrittenXml = replaceElements(xml, DRAWING_NAME_PATTERN, (drawingXml) =>
      rewriteDrawing(drawingXml, context),
    );
    if (rewrittenXml !== xml) changedParts.set(partName, Buffer.from(rewrittenXml, 'latin1'));
  }
  return changedParts;
}
