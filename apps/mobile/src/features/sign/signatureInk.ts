/** Rules for the strokes on the Signature Pad, whose coordinates are dp from its top left. */
import { MIN_SIGNATURE_STROKE_COUNT, type Point } from '@paperdesk/contracts';
import { getBoundingRect, getRectCenter, type Size } from '@paperdesk/geometry';

export const INK_COLORS = [
  { label: 'Black', value: '#000000' },
  { label: 'Blue', value: '#1238B0' },
] as const;

/** Narrower ink is a pair of accidental taps, or has no usable aspect ratio. */
const MIN_INK_WIDTH = 16;
/** The fraction of the pad that refitted ink may cover. */
const MAX_FITTED_FRACTION = 0.9;

export type Strokes = readonly (readonly Point[])[];
export type InkProblem = 'empty' | 'too_few_strokes' | 'too_small';

/** Returns why `strokes` cannot be saved as a signature, or null if they can. */
export function findInkProblem(strokes: Strokes): InkProblem | null {
  if (strokes.length === 0) return 'empty';
  if (strokes.length < MIN_SIGNATURE_STROKE_COUNT) return 'too_few_strokes';
  return getBoundingRect(strokes.flat()).width < MIN_INK_WIDTH ? 'too_small' : null;
}

/** Centers ink that extends beyond a resized pad, and scales it down uniformly if necessary. */
export function fitStrokes(strokes: Strokes, padSize: Size): Strokes {
  if (strokes.length === 0) return strokes;
  const bounds = getBoundingRect(strokes.flat());
  const { x, y, width, height } = bounds;
  if (x + width <= padSize.width && y + height <= padSize.height) return strokes;

  const scale = Math.min(
    1,
    (MAX_FITTED_FRACTION * padSize.width) / width,
    (MAX_FITTED_FRACTION * padSize.height) / height,
  );
  const [centerX, centerY] = getRectCenter(bounds);
  return strokes.map((stroke) =>
    stroke.map(([pointX, pointY]): Point => [
      (pointX - centerX) * scale + padSize.width / 2,
      (pointY - centerY) * scale + padSize.height / 2,
    ]),
  );
}
