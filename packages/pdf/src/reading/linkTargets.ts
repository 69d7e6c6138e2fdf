import type { LinkTarget } from '@paperdesk/contracts';
import {
  clampValue,
  getDisplayToPdfMatrix,
  getPdfToDisplayMatrix,
  transformPoint,
} from '@paperdesk/geometry';

import { withMemory } from '../pdfium/memory';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { readNumbers } from '../pdfium/outParameters';
import { getPageGeometry, hasPageDictionary } from '../pdfium/pageGeometry';
import type { Pdfium } from '../pdfium/pdfium';

const PDFACTION_GOTO = 1;
const PDFACTION_URI = 3;
/** PDFDEST_VIEW_*: the destination types of ISO 32000-2, table 149. */
const VIEW = { XYZ: 1, FitH: 3, FitV: 4, FitR: 5, FitBH: 7, FitBV: 8 };

/** In PDF user space. A destination can leave either coordinate unspecified. */
interface PartialPoint {
  x?: number;
  y?: number;
}

function readLocation(pdfium: Pdfium, destination: number): PartialPoint {
  const readValues = (type: 'i32' | 'float'): number[] =>
    readNumbers(pdfium, type, (...pointers) =>
      pdfium.FPDFDest_GetLocationInPage(destination, ...pointers),
    );
  const [hasX, hasY] = readValues('i32');
  const [, , , x, y] = readValues('float');
  return { x: hasX ? x : undefined, y: hasY ? y : undefined };
}

/** Returns the points that the destination asks to show. */
function readViewPoints(pdfium: Pdfium, destination: number): PartialPoint[] {
  let view = 0;
  const [, first, second, third, fourth] = readNumbers(pdfium, 'float', (count, parameters) => {
    view = pdfium.FPDFDest_GetView(destination, count, parameters);
  });
  switch (view) {
    case VIEW.XYZ:
      return [readLocation(pdfium, destination)];
    // PDFium reports a null parameter as 0.
    case VIEW.FitH:
    case VIEW.FitBH:
      return [{ y: first || undefined }];
    case VIEW.FitV:
    case VIEW.FitBV:
      return [{ x: first || undefined }];
    case VIEW.FitR:
      return [
        { x: first, y: second },
        { x: third, y: fourth },
      ];
    default:
      return [{}];
  }
}

function readDestination(document: PdfiumDocument, destination: number): LinkTarget | null {
  const { pdfium, handle } = document;
  const pageIndex = pdfium.FPDFDest_GetDestPageIndex(handle, destination);
  if (pageIndex < 0 || !hasPageDictionary(document, pageIndex)) return null;

  const page = getPageGeometry(document, pageIndex);
  const [topLeftX, topLeftY] = transformPoint([0, 0], getDisplayToPdfMatrix(page));
  const offsets = readViewPoints(pdfium, destination).map(
    ({ x = topLeftX, y = topLeftY }) => transformPoint([x, y], getPdfToDisplayMatrix(page))[1],
  );
  return { type: 'page', pageIndex, offsetY: clampValue(Math.min(...offsets), 0, page.height) };
}

function readUri({ pdfium, handle }: PdfiumDocument, action: number): string {
  const byteCount = pdfium.FPDFAction_GetURIPath(handle, action, 0, 0);
  return withMemory(pdfium, byteCount + 1, (pointer) => {
    pdfium.FPDFAction_GetURIPath(handle, action, pointer, byteCount);
    return pdfium.pdfium.UTF8ToString(pointer);
  });
}

/**
 * Resolves the FPDF_ACTION or, if that is 0, the FPDF_DEST of a link or an outline item. Returns
 * null for a missing page and for any other action, such as a script or a file to open.
 */
export function readLinkTarget(
  document: PdfiumDocument,
  action: number,
  destination: number,
): LinkTarget | null {
  const actionType = action === 0 ? PDFACTION_GOTO : document.pdfium.FPDFAction_GetType(action);
  if (actionType === PDFACTION_URI) return { type: 'uri', uri: readUri(document, action) };
  return actionType === PDFACTION_GOTO ? readDestination(document, destination) : null;
}
