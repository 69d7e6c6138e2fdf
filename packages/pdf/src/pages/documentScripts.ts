import { PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { lookupDict, lookupDicts, lookupValue } from '../document/lookup';
import { getFieldIndex } from './fieldIndex';
import type { OutputPart } from './outputParts';
import type { SelectedNode } from './treeIndex';

export function isScriptAction(object: PDFObject | undefined): boolean {
  return object instanceof PDFDict && lookupValue(object, 'S') === PDFName.of('JavaScript');
}

/** Searches the /A and /AA of a page, annotation or field, and their /Next actions. */
function hasScriptAction(owner: PDFDict): boolean {
  const triggers = lookupDict(owner, 'AA');
  const actions = new Set([
    ...lookupDicts(owner, 'A'),
    ...(triggers?.keys() ?? []).flatMap((key) => lookupDicts(triggers, key.decodeText())),
  ]);
  // Iteration also visits the added elements.
  for (const action of actions) lookupDicts(action, 'Next').forEach((next) => actions.add(next));
  return [...actions].some(isScriptAction);
}

function hasFieldScript({ value, children }: SelectedNode<PDFDict>): boolean {
  return hasScriptAction(value) || children.some(hasFieldScript);
}

/**
 * A document-level script (ISO 32000-2, 12.6.4.17) can hold the data of a removed page. An
 * incomplete part keeps such scripts only if it has a script that may call their functions.
 */
export function keepsDocumentScripts(part: OutputPart): boolean {
  return (
    part.isComplete ||
    part.pages.some(({ page: { node } }) =>
      [node, ...lookupDicts(node, 'Annots')].some(hasScriptAction),
    ) ||
    getFieldIndex(part.input).tree.selectNodes(part).some(hasFieldScript)
  );
}
