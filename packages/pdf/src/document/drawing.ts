import { appendBezierCurve, closePath, lineTo, moveTo, type PDFOperator } from '@cantoo/pdf-lib';
import parseSvgPath from 'svgpath';

/** Degree elevation: a cubic's control point lies 2/3 of the way to the quadratic's. */
function elevateControl(endpoint: number, control: number): number {
  return Number(((endpoint + 2 * control) / 3).toFixed(4));
}

/** Converts SVG path data without flipping y. pdf-lib's own conversion distorts quadratics. */
export function convertSvgPathToOperators(svgPath: string): PDFOperator[] {
  const operators: PDFOperator[] = [];
  const path = parseSvgPath(svgPath).abs().unshort().unarc();
  path.iterate((segment, _index, startX, startY) => {
    switch (segment[0]) {
      case 'M':
        operators.push(moveTo(segment[1], segment[2]));
        break;
      case 'L':
        operators.push(lineTo(segment[1], segment[2]));
        break;
      case 'H':
        operators.push(lineTo(segment[1], startY));
        break;
      case 'V':
        operators.push(lineTo(startX, segment[1]));
        break;
      case 'C': {
        const [, ...coordinates] = segment;
        operators.push(appendBezierCurve(...coordinates));
        break;
      }
      case 'Q': {
        const [, controlX, controlY, x, y] = segment;
        const [x1, y1] = [elevateControl(startX, controlX), elevateControl(startY, controlY)];
        const [x2, y2] = [elevateControl(x, controlX), elevateControl(y, controlY)];
        operators.push(appendBezierCurve(x1, y1, x2, y2, x, y));
        break;
      }
      default:
        operators.push(closePath());
    }
  });
  return operators;
}
