/** Converts gestures, in display points, to annotations in PDF user space. */
import type { AnnotationContent, PageGeometry, Point, Rect } from '@paperdesk/contracts';
import {
  DEFAULT_FONT_SIZE,
  getBoundingRect,
  getDisplayToPdfMatrix,
  getPageGeometry,
  getPdfToDisplayMatrix,
  inflateRect,
  LINE_HEIGHT_EM,
  moveInsidePage,
  NOTE_PIN,
  transformPoint,
  transformRect,
} from '@paperdesk/geometry';

const LETTER_WIDTH_POINTS = 612;
const DEFAULT_TEXT_COLOR = '#000000';
const NOTE_COLOR = '#FFD23F';
const UNUSED_FIELDS = { strokeWidth: null, points: null, text: null };

export interface Page extends PageGeometry {
  pageIndex: number;
}

export function getPage(pages: readonly PageGeometry[], pageIndex: number): Page {
  return { ...getPageGeometry(pages, pageIndex), pageIndex };
}

/** Returns the factor for default sizes. A photo's page can be thousands of points wide. */
function getPageScale({ width, height }: PageGeometry): number {
  return Math.max(1, Math.round(Math.min(width, height) / LETTER_WIDTH_POINTS));
}

/** Converts `rect` from PDF user space to display points. */
export function getDisplayRect({ rect }: { rect: Rect }, page: PageGeometry): Rect {
  return transformRect(rect, getPdfToDisplayMatrix(page));
}

export function convertToPdfRect(displayRect: Rect, page: PageGeometry): Rect {
  return transformRect(displayRect, getDisplayToPdfMatrix(page));
}

/** Hundredths of a point are invisible, and keep a stored stroke a third of the size. */
function roundPoint([x, y]: Point): Point {
  return [Math.round(x * 100) / 100, Math.round(y * 100) / 100];
}

export function createHighlight(page: Page, displayRect: Rect, color: string): AnnotationContent {
  const rect = convertToPdfRect(displayRect, page);
  return { ...UNUSED_FIELDS, type: 'highlight', pageIndex: page.pageIndex, rect, color };
}

export function createInk(
  page: Page,
  displayPoints: readonly Point[],
  { color, strokeWidth }: { color: string; strokeWidth: number },
): AnnotationContent {
  const matrix = getDisplayToPdfMatrix(page);
  const points = displayPoints.map((point) => roundPoint(transformPoint(point, matrix)));
  const rect = inflateRect(getBoundingRect(points), strokeWidth / 2);
  return { type: 'ink', pageIndex: page.pageIndex, rect, color, strokeWidth, points, text: null };
}

function createBlankBox(page: Page, displayRect: Rect): Omit<AnnotationContent, 'type' | 'color'> {
  const { pageIndex, rotationDegrees } = page;
  const rect = convertToPdfRect(moveInsidePage(displayRect, page), page);
  return { ...UNUSED_FIELDS, pageIndex, rect, rotationDegrees, text: '' };
}

/** Returns a blank text box that starts at `displayPoint`, styled like the page's last one. */
export function createTextBox(
  page: Page,
  displayPoint: Point,
  pageAnnotations: readonly AnnotationContent[],
): AnnotationContent {
  const lastTextBox = pageAnnotations.filter(({ type }) => type === 'text').at(-1);
  const { color = DEFAULT_TEXT_COLOR, fontSize = DEFAULT_FONT_SIZE * getPageScale(page) } =
    lastTextBox ?? {};
  const [x, y] = displayPoint;
  const height = fontSize * LINE_HEIGHT_EM;
  const box = createBlankBox(page, { x, y: y - height / 2, width: 0, height });
  return { ...box, type: 'text', color, fontSize };
}

/** Returns a blank note whose pin points at `displayPoint`. */
export function createNote(page: Page, displayPoint: Point): AnnotationContent {
  const [x, y] = displayPoint;
  const size = NOTE_PIN.size * getPageScale(page);
  const box = createBlankBox(page, { x: x - size / 2, y: y - size, width: size, height: size });
  return { ...box, type: 'note', color: NOTE_COLOR };
}
