import {
  clip,
  clipEvenOdd,
  concatTransformationMatrix,
  drawObject,
  endPath,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setGraphicsState,
  type PDFDict,
  type PDFOperator,
  PDFStream,
} from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import { inflateRect } from '@paperdesk/geometry';

import {
  copyAsFormXObject,
  getAppearanceMatrix,
  getNormalAppearance,
  replaceAppearances,
} from './appearances';
import { lookupDict, lookupDicts, lookupValue } from './lookup';
import { lookupRect } from './lookupGeometry';

/** Keeps a clipping path's antialiased edge away from the edge of the appearance. */
const CLIP_MARGIN_POINTS = 10;
/** The entry of a darkened appearance that lists its regions, so that a later edit can add one. */
const REGIONS_KEY = 'XXDarkenedRegions';

export function traceRect({ x, y, width, height }: Rect): PDFOperator {
  return rectangle(x, y, width, height);
}

function listCoordinates({ x, y, width, height }: Rect): number[] {
  return [x, y, x + width, y + height];
}

function lookupOriginal(appearance: PDFStream | undefined): PDFStream | undefined {
  const resources = lookupDict(appearance?.dict, 'Resources');
  const original = lookupValue(lookupDict(resources, 'XObject'), 'Original');
  return original instanceof PDFStream ? original : undefined;
}

function wrapAppearance(appearance: PDFStream, rect: Rect, regions: Rect[]): PDFStream | undefined {
  const matrix = getAppearanceMatrix(appearance, rect);
  if (matrix === undefined) return undefined;
  const { context } = appearance.dict;
  const drawOriginal = [concatTransformationMatrix(...matrix), drawObject('Original')];
  const clipOutside = regions.flatMap((region) => [
    traceRect(inflateRect(rect, CLIP_MARGIN_POINTS)),
    traceRect(region),
    clipEvenOdd(),
    endPath(),
  ]);
  const operators = [
    ...[pushGraphicsState(), ...clipOutside, ...drawOriginal, popGraphicsState()],
    ...regions.map(traceRect),
    ...[clip(), endPath(), setGraphicsState('Darken'), drawObject('Group')],
  ];
  const BBox = listCoordinates(rect);
  const Original = context.register(copyAsFormXObject(appearance));
  // Without a group, light text would be blended with the appearance's own background and vanish.
  const group = context.stream(drawOriginal.join('\n'), {
    Subtype: 'Form',
    BBox,
    Group: { S: 'Transparency', I: true },
    Resources: { XObject: { Original } },
  });
  return context.stream(operators.join('\n'), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox,
    [REGIONS_KEY]: regions.map((region) => ({ Rect: listCoordinates(region) })),
    Resources: {
      ExtGState: { Darken: { BM: 'Darken' } },
      XObject: { Original, Group: context.register(group) },
    },
  });
}

/** Returns true if `darkenAppearances` wrote the displayed appearance of `annotation`. */
export function hasDarkenedAppearance(annotation: PDFDict): boolean {
  return lookupOriginal(getNormalAppearance(annotation)) !== undefined;
}

/** Gives the annotation the Darken blend mode inside `region`, so darker page content shows. */
export function darkenAppearances(annotation: PDFDict, region: Rect): void {
  const rect = lookupRect(annotation, 'Rect');
  replaceAppearances(annotation, (appearance) => {
    const regions = lookupDicts(appearance.dict, REGIONS_KEY).map((dict) =>
      lookupRect(dict, 'Rect'),
    );
    // A wrapper draws its original twice, so nested wrappers would take exponential time to render.
    const original = regions.length > 0 ? lookupOriginal(appearance) : undefined;
    return wrapAppearance(original ?? appearance, rect, [...regions, region]);
  });
}
