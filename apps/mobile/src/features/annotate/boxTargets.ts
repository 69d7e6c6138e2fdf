import type { AnnotationContent } from '@paperdesk/contracts';

/** In dp. Makes a pin or a line of text a full touch target on a page that is fitted to a phone. */
export const BOX_TOUCH_OUTSET = 20;

/** Returns the accessibility label of a text box or note. */
export function describeBox({ type, text }: AnnotationContent): string {
  return `${type === 'note' ? 'Note' : 'Text box'}: ${text || 'empty'}`;
}
