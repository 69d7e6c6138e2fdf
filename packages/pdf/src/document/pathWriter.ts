import { numberToString, PDFOperator, PDFOperatorNames } from '@cantoo/pdf-lib';
import type { PathBuilder } from '@paperdesk/geometry';

/** Coordinates are rounded to thousandths of a unit. */
const COORDINATE_SCALE = 1000;

function formatCoordinate(value: number): string {
  return numberToString(Math.round(value * COORDINATE_SCALE) / COORDINATE_SCALE);
}

/** Degree elevation: a cubic's control point lies 2/3 of the way to the quadratic's. */
function elevateControl(endpoint: number, control: number): number {
  return (endpoint + 2 * control) / 3;
}

/** Writes path construction operators as text. pdf-lib's helpers keep an object for each number. */
export class PathWriter implements PathBuilder {
  private readonly tokens: string[] = [];
  private lastOperator: PDFOperatorNames | undefined;
  private lastCoordinates: number[] = [];

  moveTo(x: number, y: number): void {
    this.addOperator(PDFOperatorNames.MoveTo, [x, y]);
  }

  lineTo(x: number, y: number): void {
    this.addOperator(PDFOperatorNames.LineTo, [x, y]);
  }

  quadTo(controlX: number, controlY: number, x: number, y: number): void {
    const [startX = 0, startY = 0] = this.lastCoordinates.slice(-2);
    this.addQuadratic(startX, startY, [controlX, controlY, x, y]);
  }

  addQuadratic(
    startX: number,
    startY: number,
    [controlX, controlY, x, y]: [number, number, number, number],
  ): void {
    const [x1, y1] = [elevateControl(startX, controlX), elevateControl(startY, controlY)];
    this.addCubic([x1, y1, elevateControl(x, controlX), elevateControl(y, controlY), x, y]);
  }

  addCubic(coordinates: number[]): void {
    this.addOperator(PDFOperatorNames.AppendBezierCurve, coordinates);
  }

  closePath(): void {
    this.addOperator(PDFOperatorNames.ClosePath, []);
  }

  /** pdf-lib writes a string operand verbatim, so the last operator carries all that precedes it. */
  getOperators(): PDFOperator[] {
    return this.lastOperator ? [PDFOperator.of(this.lastOperator, [this.tokens.join(' ')])] : [];
  }

  private addOperator(name: PDFOperatorNames, coordinates: number[]): void {
    if (this.lastOperator) this.tokens.push(this.lastOperator);
    for (const value of coordinates) this.tokens.push(formatCoordinate(value));
    this.lastOperator = name;
    this.lastCoordinates = coordinates;
  }
}
