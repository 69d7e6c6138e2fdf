import { type Element, isTag } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { findElement, getLocalName } from './xmlElements';

const FALSE_VALUES = ['0', 'false', 'off'];

function isInlineDrawing(element: Element): boolean {
  if (['pict', 'object'].includes(getLocalName(element))) {
    const shapes = element.children.filter(isTag);
    return !shapes.some(({ attribs }) => /position\s*:/i.test(attribs.style ?? ''));
  }
  return ['inline', 'Choice/drawing/inline'].some((path) => findElement(element, path));
}

/**
 * Removes the inline drawings of the run that `vanish` hides, because LibreOffice would print them.
 * Returns true if there were any. Direct formatting overrides styles (ECMA-376-1, 17.3.2.41).
 */
export function removeHiddenDrawings(vanish: Element): boolean {
  const run = findElement(vanish, '../..');
  const isDisabled = vanish.attributes.some(({ value }) => FALSE_VALUES.includes(value));
  if (!run || getLocalName(run) !== 'r' || isDisabled) return false;
  const drawings = run.children.filter(isTag).filter(isInlineDrawing);
  for (const drawing of drawings) DomUtils.removeElement(drawing);
  return drawings.length > 0;
}
