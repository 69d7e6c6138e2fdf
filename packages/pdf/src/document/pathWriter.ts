import { numberToString, PDFOperator, PDFOperatorNames } from '@cantoo/pdf-lib';
import type { Point } from '@paperdesk/contracts';
import type { PathBuilder } from '@paperdesk/geometry';

/** JavaScript formats this and larger numbers with an exponent, which PDF does not have. */
const MIN_EXPONENTIAL_VALUE = 1e21;

function roundToThousandths(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function createToken(value: number): string | number {
  return Math.abs(value) < MIN_EXPONENTIAL_VALUE ? value : numberToString(value);
}

/** Degree elevation: a cubic's control point lies 2/3 of the way to the quadratic's. */
function elevateControl(endpoint: number, control: number): number {
  return (endpoint + 2 * control) / 3;
}

/** Writes path construction operators as text. pdf-lib's helpers keep an object for each number. */
export class PathWriter implements PathBuilder {
  private readonly tokens: (string | number)[] = [];
  private lastOperator: PDFOperatorNames | undefined;
  private subpathStart: Point = [0, 0];
  private currentX = 0;
  private currentY = 0;

  /** The functions return the operand for a coordinate, with at most 6 decimal places. */
  constructor(
    private readonly convertX = roundToThousandths,
    private readonly convertY = roundToThousandths,
  ) {}

  moveTo(x: number, y: number): void {
    this.beginOperator(PDFOperatorNames.MoveTo);
    this.addPoint(x, y);
    this.subpathStart = [x, y];
  }

  lineTo(x: number, y: number): void {
    this.beginOperator(PDFOperatorNames.LineTo);
    this.addPoint(x, y);
  }

  quadTo(controlX: number, controlY: number, x: number, y: number): void {
    this.beginOperator(PDFOperatorNames.AppendBezierCurve);
    this.addPoint(elevateControl(this.currentX, controlX), elevateControl(this.currentY, controlY));
    this.addPoint(elevateControl(x, controlX), elevateControl(y, controlY));
    this.addPoint(x, y);
  }

  cubicTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void {
    this.beginOperator(PDFOperatorNames.AppendBezierCurve);
    this.addPoint(x1, y1);
    this.addPoint(x2, y2);
    this.addPoint(x, y);
  }

  closePath(): void {
    this.beginOperator(PDFOperatorNames.ClosePath);
    [this.currentX, this.currentY] = this.subpathStart;
  }

  /** pdf-lib writes a string operand verbatim, so the last operator carries all that precedes it. */
  getOperators(): PDFOperator[] {
    return this.lastOperator ? [PDFOperator.of(this.lastOperator, [this.tokens.join(' ')])] : [];
  }

  private beginOperator(name: PDFOperatorNames): void {
    if (this.lastOperator) this.tokens.push(this.lastOperator);
    this.lastOperator = name;
  }

  private addPoint(x: number, y: number): void {
    this.tokens.push(createToken(this.convertX(x)), createToken(this.convertY(y)));
    this.currentX = x;
    this.currentY = y;
  }
}
