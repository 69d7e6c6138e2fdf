import type { PDFOperator } from '@cantoo/pdf-lib';
import { AppError, type Rect } from '@paperdesk/contracts';
import { getRotatedSize, getUprightToPdfMatrix, multiplyMatrices } from '@paperdesk/geometry';
import { svgPathBbox } from 'svg-path-bbox';
import parseSvgPath from 'svgpath';

import { convertSvgPathToOperators } from '../document/drawing';

type SvgPath = ReturnType<typeof parseSvgPath>;

const COORDINATE_DECIMAL_COUNT = 3;
/** A smaller width or height is rounding error in the bounds of a straight line. */
const MIN_EXTENT = 1e-9;

/** svgpath does not throw: it keeps the segments that precede a syntax error. */
function parseStrictly(svgPath: string): SvgPath {
  const path = parseSvgPath(svgPath);
  if ('err' in path && path.err) throw new AppError('invalid_request', String(path.err));
  return path;
}

/** Returns absolute M, L, H, V, Q, C and Z segments, without the moves that draw nothing. */
function normalizePath(svgPath: string): SvgPath {
  const segments: string[] = [];
  let pendingMove = '';
  parseStrictly(svgPath)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment) => {
      if (segment[0] === 'M') {
        pendingMove = segment.join(' ');
      } else {
        segments.push(pendingMove + segment.join(' '));
        pendingMove = '';
      }
    });
  if (segments.length === 0) {
    throw new AppError('invalid_request', 'svgPath has no drawing command');
  }
  return parseStrictly(segments.join(''));
}

/** Maps the interval from `min` to `max` onto 0 to `length`, or an empty one onto the midpoint. */
function fitInterval(min: number, max: number, length: number): { scale: number; offset: number } {
  if (!Number.isFinite(max - min)) {
    throw new AppError('invalid_request', `svgPath bounds ${min} to ${max} are not finite`);
  }
  if (max - min < MIN_EXTENT) return { scale: 0, offset: length / 2 };
  const scale = length / (max - min);
  return { scale, offset: -min * scale };
}

/**
 * Returns path construction operators in PDF user space. The tight bounding box of `svgPath` fills
 * `rect`, upright on a page with `rotationDegrees`. Coordinates are transformed here rather than
 * by `cm`, which would scale the stroke width differently in x and y.
 */
export function traceSignaturePath(
  svgPath: string,
  rect: Rect,
  rotationDegrees: number,
): PDFOperator[] {
  const path = normalizePath(svgPath);
  const [minX, minY, maxX, maxY] = svgPathBbox(path.toString());
  const { width, height } = getRotatedSize(rect, rotationDegrees);
  const horizontal = fitInterval(minX, maxX, width);
  const vertical = fitInterval(minY, maxY, height);
  const matrix = multiplyMatrices(
    [horizontal.scale, 0, 0, vertical.scale, horizontal.offset, vertical.offset],
    getUprightToPdfMatrix(rect, rotationDegrees),
  );
  return convertSvgPathToOperators(
    path
      .matrix([...matrix])
      .round(COORDINATE_DECIMAL_COUNT)
      .toString(),
  );
}
