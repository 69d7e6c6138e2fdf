/** Appearance streams of widgets (ISO 32000-2, 12.5.5 and 12.7.4.3). */
import {
  beginMarkedContent,
  clip,
  colorString,
  concatTransformationMatrix,
  endMarkedContent,
  endPath,
  fill,
  PDFName,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  setFillingColor,
  type PDFContext,
  type PDFOperator,
  type PDFRef,
} from '@cantoo/pdf-lib';
import {
  LIST_HIGHLIGHT_COLOR,
  type FieldValue,
  type FormField,
  type FormWidget,
} from '@paperdesk/contracts';
import {
  getRotatedSize,
  getUprightToPdfMatrix,
  inflateRect,
  multiplyMatrices,
  type Matrix,
} from '@paperdesk/geometry';

import { traceRect } from '../annotations/drawShapes';
import { drawRepeatedMarks } from '../annotations/repeatedMarks';
import { convertSvgPathToOperators } from '../document/drawing';
import { lookupDict } from '../document/lookup';
import type { LoadFont } from '../text/fonts';
import { createTextWriter } from '../text/textWriter';
import { outlineMark } from './buttonMark';
import { getOnState, OFF_STATE } from './buttonStates';
import { drawWidgetFrame, getFrameGraphicsStates } from './drawWidgetFrame';
import { layoutField, type FieldLayout } from './layoutField';
import type { StoredWidget } from './pageWidgets';
import type { StoredField } from './readForm';

const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** Converts between y upward and y downward in the widget's upright space. */
function getFlipMatrix({ rect, rotationDegrees }: FormWidget): Matrix {
  return [1, 0, 0, -1, 0, getRotatedSize(rect, rotationDegrees).height];
}

/** Writes the appearances of any number of fields, with one subset of each font. */
export class AppearanceWriter {
  private readonly textWriter = createTextWriter();
  /** The subsets are complete only after the last field, so streams refer to them indirectly. */
  private readonly fontsRef: PDFRef;

  constructor(
    private readonly context: PDFContext,
    private readonly loadFont: LoadFont,
  ) {
    this.fontsRef = context.nextRef();
  }

  /** Makes the field's widgets show `value`. Throws `unsupported_character` or `limit_exceeded`. */
  async writeAppearances({ field, widgets }: StoredField, value: FieldValue): Promise<void> {
    for (const stored of widgets) {
      if (stored.widget.optionValue === undefined) {
        const appearance = await this.createStream(field, stored, value);
        stored.dict.set(PDFName.of('AP'), this.context.obj({ N: appearance }));
      } else {
        await this.writeStates(field, stored);
      }
      drawRepeatedMarks(stored.dict);
    }
  }

  /** Call it once, after the last `writeAppearances`. */
  embedFonts(): void {
    this.context.assign(this.fontsRef, this.textWriter.embedFonts(this.context));
  }

  /** A button keeps the author's appearances as far as every reader can draw them. */
  private async writeStates(field: FormField, stored: StoredWidget): Promise<void> {
    const { context } = this;
    const onState = getOnState(stored);
    // Other widgets may share the dictionary.
    const states = lookupDict(lookupDict(stored.dict, 'AP'), 'N')?.clone() ?? context.obj({});
    const onAppearance = states.lookup(onState);
    if (onAppearance instanceof PDFStream) {
      const outlinedAppearance = outlineMark(onAppearance, field, stored.widget);
      if (outlinedAppearance === undefined) return;
      states.set(onState, context.register(outlinedAppearance));
    } else {
      states.set(onState, await this.createStream(field, stored, true));
      states.set(OFF_STATE, await this.createStream(field, stored, false));
    }
    stored.dict.set(PDFName.of('AP'), context.obj({ N: states }));
  }

  private drawContent(widget: FormWidget, layout: FieldLayout): PDFOperator[] {
    const { layouts, highlights = [], markPath } = layout;
    const bounds = { x: 0, y: 0, ...getRotatedSize(widget.rect, widget.rotationDegrees) };
    return [
      concatTransformationMatrix(...getFlipMatrix(widget)),
      ...[traceRect(inflateRect(bounds, -widget.borderWidth)), clip(), endPath()],
      ...highlights.flatMap((rect) => [
        setFillingColor(colorString(LIST_HIGHLIGHT_COLOR).rgb),
        traceRect(rect),
        fill(),
      ]),
      setFillingColor(colorString(widget.textColor).rgb),
      ...(markPath === undefined ? [] : [...convertSvgPathToOperators(markPath), fill()]),
      ...layouts.flatMap((textLayout) => this.textWriter.drawText(textLayout, IDENTITY_MATRIX)),
    ];
  }

  private async createStream(
    field: FormField,
    stored: StoredWidget,
    value: FieldValue,
  ): Promise<PDFRef> {
    const { widget } = stored;
    const { rect, rotationDegrees } = widget;
    const { width, height } = getRotatedSize(rect, rotationDegrees);
    const content = this.drawContent(
      widget,
      await layoutField(this.loadFont, field, widget, value),
    );
    // A reader that edits the field replaces the marked content and keeps the frame.
    const operators = [
      ...drawWidgetFrame(field, stored),
      ...[beginMarkedContent('Tx'), pushGraphicsState()],
      ...content,
      ...[popGraphicsState(), endMarkedContent()],
    ];
    const uprightMatrix = getUprightToPdfMatrix({ ...rect, x: 0, y: 0 }, rotationDegrees);
    // Not compressed: initializing deflate takes longer than laying out the field.
    const stream = this.context.stream(operators.join('\n'), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, width, height],
      Matrix: [...multiplyMatrices(getFlipMatrix(widget), uprightMatrix)],
      Resources: { Font: this.fontsRef, ExtGState: getFrameGraphicsStates(stored) },
    });
    return this.context.register(stream);
  }
}
