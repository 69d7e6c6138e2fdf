import { randomUUID } from 'node:crypto';

import type { Element } from 'domhandler';

import { findElement } from './xmlElements';

/** DrawingML's 100%. */
export const FULL_LENGTH = 100_000;
/** The value 1 in VML's 16.16 fixed-point notation, which has the suffix `f`. */
export const FIXED_POINT_ONE = 65_536;

/** Random, so that no name in an uploaded document is read as a crop. */
export const CROP_NAME_PREFIX = randomUUID();

/** Insets in thousandths of a percent of the image's size. A negative inset is a margin. */
export type Crop = [left: number, right: number, top: number, bottom: number];

/** `scale` converts a value without a suffix. An absent or invalid value is 0. */
function parseInset(value = '', scale = 1): number {
  const amount = parseFloat(value) || 0;
  if (value.endsWith('%')) return (amount / 100) * FULL_LENGTH;
  if (value.endsWith('f')) return (amount / FIXED_POINT_ONE) * FULL_LENGTH;
  return amount * scale;
}

export function readInsets(blipFill: Element, path: 'srcRect' | 'stretch/fillRect'): Crop {
  const { l, r, t, b } = findElement(blipFill, path)?.attribs ?? {};
  return [parseInset(l), parseInset(r), parseInset(t), parseInset(b)];
}

/** The `a:srcRect` of the image is stretched to the `a:fillRect` of the shape. */
export function readBlipCrop(blipFill: Element): Crop {
  const [left, right, top, bottom] = readInsets(blipFill, 'srcRect');
  const [fillLeft, fillRight, fillTop, fillBottom] = readInsets(blipFill, 'stretch/fillRect');
  const xScale = (FULL_LENGTH - left - right) / (FULL_LENGTH - fillLeft - fillRight);
  const yScale = (FULL_LENGTH - top - bottom) / (FULL_LENGTH - fillTop - fillBottom);
  return [
    left - fillLeft * xScale,
    right - fillRight * xScale,
    top - fillTop * yScale,
    bottom - fillBottom * yScale,
  ];
}

export function readVmlCrop({ attribs }: Element): Crop {
  const readSide = (side: string): number => parseInset(attribs[`crop${side}`], FULL_LENGTH);
  return [readSide('left'), readSide('right'), readSide('top'), readSide('bottom')];
}

export function hasInsets(crop: Crop): boolean {
  return crop.some((inset) => inset !== 0);
}

/** Returns a shape name for NamedCrops.bas. Writer would replace a name that is not unique. */
export function formatCropName(crop: Crop, rotatesWithShape = true, isEllipse = false): string {
  const fields = [...crop.map(Math.round), rotatesWithShape, isEllipse];
  return [CROP_NAME_PREFIX, ...fields, randomUUID()].join(' ');
}
