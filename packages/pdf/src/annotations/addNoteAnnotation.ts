import {
  AnnotationFlags,
  colorString,
  colorToComponents,
  PDFHexString,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { AnnotationContent } from '@paperdesk/contracts';

import { appendPageAnnotation } from '../document/appendPageContent';

/**
 * Adds a text annotation (ISO 32000-2, 12.5.6.4), so that other readers open the note. Its
 * appearance is empty: the pin is page content, and without an appearance they add their own icon.
 */
export function addNoteAnnotation(page: PDFPage, { rect, color, text }: AnnotationContent): void {
  const { context } = page.doc;
  const { x, y, width, height } = rect;
  const appearance = context.formXObject([], { BBox: [0, 0, width, height], Resources: {} });
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Text',
    P: page.ref,
    Rect: [x, y, x + width, y + height],
    Contents: PDFHexString.fromText(text ?? ''),
    Name: 'Comment',
    C: colorToComponents(colorString(color).rgb),
    F: AnnotationFlags.Print,
    AP: { N: context.register(appearance) },
  });
  appendPageAnnotation(page, context.register(annotation));
}
