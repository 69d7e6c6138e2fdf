import type { AnnotationContent } from '@paperdesk/contracts';

/** In dp. Makes a pin a full touch target on a page that is fitted to a phone's width. */
export const NOTE_TOUCH_OUTSET = 17;
/** Smaller, so that a tap on the next line of a form starts another text box. */
export const TEXT_TOUCH_OUTSET = 8;

/** Returns the accessibility label of a text box or note. */
export function describeBox({ type, text }: AnnotationContent): string {
  return `${type === 'note' ? 'Note' : 'Text box'}: ${text || 'empty'}`;
}
