/** Removes the content of Office Open XML that Office does not print and LibreOffice would. */
import { Element, isTag, Text } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

import {
  findAncestor,
  findElement,
  getAttribute,
  getLocalName,
  XML_OPTIONS,
} from './pictures/xmlElements';

/** Matches all XML that `removeHiddenContent` can change, except where only a style hides it. */
export const HIDDEN_CONTENT_PATTERN =
  /vanish|\shidden="[1t]|visibility:\s*hidden|fPrintsWithSheet="[0f]|:(del|moveFrom)\s/;

const FALSE_VALUES = ['0', 'false', 'off'];
const DELETION_NAMES = ['del', 'moveFrom'];
const WORD_JOINER = '&#x2060;';

function isVanishEnabled(vanish: Element): boolean {
  return !FALSE_VALUES.includes(getAttribute(vanish, 'val') ?? 'true');
}

/** Returns the ids of the character styles in `word/styles.xml` that have or inherit `w:vanish`. */
export function findHiddenStyles(stylesXml: Buffer | undefined): string[] {
  if (!stylesXml?.includes('vanish')) return [];
  const { children } = parseDocument(stylesXml.toString('latin1'), XML_OPTIONS);
  const styles = DomUtils.findAll(
    (element) => getAttribute(element, 'type') === 'character',
    children,
  );
  const hiddenIds = new Set<string>();
  const inheritingIds = new Map<string | undefined, string[]>();
  for (const style of styles) {
    const id = getAttribute(style, 'styleId') ?? '';
    const vanish = findElement(style, 'rPr/vanish');
    const baseId = getAttribute(findElement(style, 'basedOn'), 'val');
    if (!vanish) inheritingIds.set(baseId, [...(inheritingIds.get(baseId) ?? []), id]);
    else if (isVanishEnabled(vanish)) hiddenIds.add(id);
  }
  // The iteration also visits the ids that it adds, each once.
  for (const baseId of hiddenIds) inheritingIds.get(baseId)?.forEach((id) => hiddenIds.add(id));
  return [...hiddenIds];
}

/** Direct formatting overrides styles (ECMA-376-1, 17.3.2.41). */
function isHiddenRun(run: Element, hiddenStyleIds: readonly string[]): boolean {
  const vanish = findElement(run, 'rPr/vanish');
  if (vanish) return isVanishEnabled(vanish);
  const styleId = getAttribute(findElement(run, 'rPr/rStyle'), 'val');
  return styleId !== undefined && hiddenStyleIds.includes(styleId);
}

function isInlineObject(element: Element): boolean {
  if (['pict', 'object'].includes(getLocalName(element))) {
    const shapes = element.children.filter(isTag);
    return !shapes.some(({ attribs }) => /position\s*:/i.test(attribs.style ?? ''));
  }
  return ['inline', 'Choice/drawing/inline'].some((path) => findElement(element, path));
}

/**
 * LibreOffice hides a note only after text that direct formatting hides. The reference must stay,
 * because LibreOffice matches notes to their references by order, not by id.
 */
function hideNote(reference: Element): void {
  const prefix = reference.name.slice(0, -getLocalName(reference).length);
  const properties = findElement(reference, '../rPr');
  if (properties) DomUtils.appendChild(properties, new Element(`${prefix}vanish`, {}));
  DomUtils.prepend(reference, new Element(`${prefix}t`, {}, [new Text(WORD_JOINER)]));
}

/**
 * LibreOffice prints the objects of a hidden run, and its text in a content control or the outline.
 * A zero-width character remains, without which LibreOffice would display the emptied paragraph.
 */
function clearRun(run: Element): boolean {
  const children = run.children.filter(isTag);
  const texts = children.filter((child) => getLocalName(child) === 't');
  const objects = children.filter(isInlineObject);
  const noteReferences = children.filter((child) => getLocalName(child).endsWith('noteReference'));
  for (const text of texts) text.children = [new Text(WORD_JOINER)];
  for (const object of objects) DomUtils.removeElement(object);
  for (const reference of noteReferences) hideNote(reference);
  return texts.length + objects.length + noteReferences.length > 0;
}

/** A picture wraps its `properties` in `nvPicPr`, and a shape or group has them as a child. */
function findGroupMember(properties: Element): Element | undefined {
  return findAncestor(properties, 'pic') ?? findElement(properties, '..');
}

/** Returns the drawing that `element` hides, deletes or excludes from printing. */
function findUnprintedDrawing(element: Element): Element | undefined {
  const { hidden = 'false', fPrintsWithSheet = 'true', style = '' } = element.attribs;
  const name = getLocalName(element);
  const isHidden = !FALSE_VALUES.includes(hidden);
  if (name === 'docPr' && isHidden) return findAncestor(element, 'drawing');
  if (name === 'cNvPr' && isHidden && findAncestor(element, 'wgp')) return findGroupMember(element);
  if (FALSE_VALUES.includes(fPrintsWithSheet)) return findElement(element, '..');
  if (name === 'pict' && DELETION_NAMES.some((tag) => findAncestor(element, tag))) return element;
  // Outside `w:pict`, such a VML shape is the note of a cell.
  return /visibility:\s*hidden/.test(style) && findAncestor(element, 'pict') ? element : undefined;
}

/** Removes what `element` keeps Office from printing. Returns true if there was anything. */
export function removeHiddenContent(element: Element, hiddenStyleIds: readonly string[]): boolean {
  if (getLocalName(element) === 'r') {
    return isHiddenRun(element, hiddenStyleIds) && clearRun(element);
  }
  const drawing = findUnprintedDrawing(element);
  if (drawing) DomUtils.removeElement(drawing);
  return drawing !== undefined;
}
