/** The copies of marks that an annotation draws at the end of its appearances. */
import {
  beginMarkedContent,
  concatTransformationMatrix,
  drawObject,
  endMarkedContent,
  type PDFDict,
  PDFName,
  type PDFObject,
  type PDFRef,
  PDFStream,
  setGraphicsState,
  translate,
} from '@cantoo/pdf-lib';

import { registerForm } from '../document/appendPageContent';
import { lookupDict, lookupElements } from '../document/lookup';
import { lookupRect } from '../document/lookupGeometry';
import {
  getAppearanceMatrix,
  getFormXObjectRef,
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

function getUnmarkedRef(appearance: PDFStream): PDFObject | undefined {
  const xObjects = lookupDict(lookupDict(appearance.dict, 'Resources'), 'XObject');
  return xObjects?.get(PDFName.of(UNMARKED_NAME));
}

/** Returns the forms that `annotation` lists under `key`, by resource name. */
function readForms(annotation: PDFDict, key: string): Record<string, PDFObject> {
  return Object.fromEntries(
    lookupElements(annotation, key).map((ref, index) => [key + index, ref]),
  );
}

function registerMarkedAppearance(annotation: PDFDict, unmarkedRef: PDFObject): PDFRef | undefined {
  const { context } = annotation;
  const unmarked = context.lookup(unmarkedRef);
  if (!(unmarked instanceof PDFStream)) return undefined;
  const rect = lookupRect(annotation, 'Rect');
  const matrix = getAppearanceMatrix(unmarked, rect);
  if (matrix === undefined || !mayPaintArea(unmarked)) return undefined;

  const unmarkedForms = { [UNMARKED_NAME]: getFormXObjectRef(unmarked, unmarkedRef) };
  const unmarkedOperators = [concatTransformationMatrix(...matrix), drawObject(UNMARKED_NAME)];
  const highlights = readForms(annotation, HIGHLIGHTS_KEY);
  const marks = readForms(annotation, MARKS_KEY);
  // A reader that updates a field replaces the /Tx content (ISO 32000-2, 12.7.4.3), and may assume
  // that /BBox begins at the origin.
  const box = { ...rect, x: 0, y: 0 };
  const translation = translate(-rect.x, -rect.y);
  const operators = [
    beginMarkedContent('Tx'),
    ...isolateGraphicsState([translation, ...unmarkedOperators]),
    endMarkedContent(),
    translation,
  ];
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
  return registerForm(context, [...operators, ...Object.keys(marks).map(drawObject)], box, {
    Resources: {
      XObject: { ...unmarkedForms, ...highlights, ...marks },
      ExtGState: graphicsStates,
    },
  });
}

/** Draws the annotation's marks over its appearances. Call it again after replacing one of those. */
export function drawRepeatedMarks(annotation: PDFDict): void {
  if (!annotation.has(PDFName.of(MARKS_KEY))) return;
  replaceAppearances(annotation, (appearance, ref) =>
    registerMarkedAppearance(annotation, getUnmarkedRef(appearance) ?? ref),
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

/** Returns the form XObjects of the annotation's marks, except highlights. */
export function listRepeatedMarks(annotation: PDFDict): PDFStream[] {
  return lookupElements(annotation, MARKS_KEY)
    .map((formRef) => annotation.context.lookup(formRef))
    .filter((form) => form instanceof PDFStream);
}

/** Replaces each form of `listRepeatedMarks` for which `createReplacement` returns one. */
export function replaceRepeatedMarks(
  annotation: PDFDict,
  createReplacement: (form: PDFStream) => PDFStream | undefined,
): void {
  const { context } = annotation;
  const originalRefs = lookupElements(annotation, MARKS_KEY);
  const refs = originalRefs.map((ref) => {
    const form = context.lookup(ref);
    const replacement = form instanceof PDFStream && createReplacement(form);
    return replacement ? context.register(replacement) : ref;
  });
  if (refs.every((ref, index) => ref === originalRefs[index])) return;
  annotation.set(PDFName.of(MARKS_KEY), context.obj(refs));
  drawRepeatedMarks(annotation);
}
