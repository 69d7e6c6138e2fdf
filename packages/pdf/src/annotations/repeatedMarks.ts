/** The copies of marks that an annotation draws at the end of its appearances. */
import {
  concatTransformationMatrix,
  drawObject,
  type PDFDict,
  PDFName,
  type PDFObject,
  type PDFRef,
  PDFStream,
  setGraphicsState,
} from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';

import { registerForm } from '../document/appendPageContent';
import { lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { lookupRect } from '../document/lookupGeometry';
import {
  copyAsFormXObject,
  getAppearanceMatrix,
  hasTranslucentBlendMode,
  replaceAppearances,
} from './appearances';
import { isolateGraphicsState } from './drawShapes';
import { mayPaintArea } from './mayHideContent';

/** The annotation's entries that list its highlights and its other marks, as form XObjects. */
const HIGHLIGHTS_KEY = 'XXHighlights';
const MARKS_KEY = 'XXMarks';
/** The resource name of the appearance over which the marks are drawn. */
const UNMARKED_NAME = 'XXUnmarked';

function getUnmarkedAppearance(appearance: PDFStream): PDFStream {
  const xObjects = lookupDict(lookupDict(appearance.dict, 'Resources'), 'XObject');
  const unmarked = lookupValue(xObjects, UNMARKED_NAME);
  return unmarked instanceof PDFStream ? unmarked : appearance;
}

/** Returns the forms that `annotation` lists under `key`, by resource name. */
function readForms(annotation: PDFDict, key: string): Record<string, PDFObject> {
  return Object.fromEntries(
    lookupElements(annotation, key).map((ref, index) => [key + index, ref]),
  );
}

function registerMarkedAppearance(annotation: PDFDict, unmarked: PDFStream): PDFRef | undefined {
  const { context } = annotation;
  const rect = lookupRect(annotation, 'Rect');
  const matrix = getAppearanceMatrix(unmarked, rect);
  if (matrix === undefined || !mayPaintArea(unmarked)) return undefined;

  const unmarkedForms = { [UNMARKED_NAME]: context.register(copyAsFormXObject(unmarked)) };
  const unmarkedOperators = [concatTransformationMatrix(...matrix), drawObject(UNMARKED_NAME)];
  const highlights = readForms(annotation, HIGHLIGHTS_KEY);
  const marks = readForms(annotation, MARKS_KEY);
  const operators = isolateGraphicsState(unmarkedOperators);
  let graphicsStates = {};

  // The mask omits the areas where the page shows through, which are highlighted already.
  if (Object.keys(highlights).length > 0 && !hasTranslucentBlendMode(unmarked)) {
    const maskRef = registerForm(context, unmarkedOperators, rect, {
      Group: { S: 'Transparency' },
      Resources: { XObject: unmarkedForms },
    });
    graphicsStates = { Mask: { SMask: { S: 'Alpha', G: maskRef }, BM: 'Multiply' } };
    const highlightOperators = Object.keys(highlights).map(drawObject);
    operators.push(...isolateGraphicsState([setGraphicsState('Mask'), ...highlightOperators]));
  }
  return registerForm(context, [...operators, ...Object.keys(marks).map(drawObject)], rect, {
    Resources: {
      XObject: { ...unmarkedForms, ...highlights, ...marks },
      ExtGState: graphicsStates,
    },
  });
}

/** Draws the annotation's marks over its appearances. Call it again after replacing one of those. */
export function drawRepeatedMarks(annotation: PDFDict): void {
  if (!annotation.has(PDFName.of(MARKS_KEY))) return;
  replaceAppearances(annotation, (appearance) =>
    registerMarkedAppearance(annotation, getUnmarkedAppearance(appearance)),
  );
}

/** The references are form XObjects in default user space. */
export function addRepeatedMarks(
  annotation: PDFDict,
  highlightRefs: readonly PDFRef[],
  markRefs: readonly PDFRef[],
): void {
  const additions = { [HIGHLIGHTS_KEY]: highlightRefs, [MARKS_KEY]: markRefs };
  for (const [key, refs] of Object.entries(additions)) {
    const allRefs = [...lookupElements(annotation, key), ...refs];
    annotation.set(PDFName.of(key), annotation.context.obj(allRefs));
  }
  drawRepeatedMarks(annotation);
}

/** An annotation stores the whole of each mark, also the part outside its /Rect. */
export function listRepeatedMarkBounds(annotation: PDFDict): Rect[] {
  return lookupElements(annotation, MARKS_KEY)
    .map((formRef) => annotation.context.lookup(formRef))
    .filter((form) => form instanceof PDFStream)
    .map(({ dict }) => lookupRect(dict, 'BBox'));
}
