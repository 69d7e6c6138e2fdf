import type { PDFOperator } from '@cantoo/pdf-lib';
import parseSvgPath from 'svgpath';

import { PathWriter } from './pathWriter';

/** Converts SVG path data without flipping y. pdf-lib's own conversion distorts quadratics. */
export function convertSvgPathToOperators(svgPath: string): PDFOperator[] {
  const writer = new PathWriter();
  const path = parseSvgPath(svgPath).abs().unshort().unarc();
  path.iterate((segment, _index, startX, startY) => {
    switch (segment[0]) {
      case 'M':
        return writer.moveTo(segment[1], segment[2]);
      case 'L':
        return writer.lineTo(segment[1], segment[2]);
      case 'H':
        return writer.lineTo(segment[1], startY);
      case 'V':
        return writer.lineTo(startX, segment[1]);
      case 'C': {
        const [, ...coordinates] = segment;
        return writer.cubicTo(...coordinates);
      }
      case 'Q': {
        const [, ...coordinates] = segment;
        return writer.quadTo(...coordinates);
      }
      default:
        return writer.closePath();
    }
  });
  return writer.getOperators();
}
