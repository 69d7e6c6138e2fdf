import { PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { findPageIndex, getAnnotationPageIndexes } from './assemblyInput';
import { getFieldIndex } from './fieldIndex';
import { getDefaultResources } from './formResources';
import type { OutputPart } from './outputParts';
import { checkUnprunedResources } from './pageResources';
import { isInStructureTree } from './structureIndex';
import { getUsedResources } from './usedResources';

/** A reference to a dictionary of one of these types leads to every page of the input. */
const DOCUMENT_TYPES = new Set<PDFObject | undefined>(
  ['Catalog', 'Pages', 'Page', 'DPart'].map(PDFName.of),
);

function omitEntry(): undefined {
  return undefined;
}

/**
 * Keeps the part's copier from following a reference to anything that belongs to a page, wherever
 * that reference is. Such an object reaches the output only if it is added explicitly.
 */
export function addPruningRules(part: OutputPart): void {
  const { input, copier, isComplete, isPrimary } = part;
  copier.addExclusionRule((dict) => DOCUMENT_TYPES.has(dict.get(PDFName.Type)));
  copier.setEntryRule('PrintPageRange', omitEntry);
  if (!isPrimary) {
    // These keys would select the tags of the primary part.
    copier.setEntryRule('StructParent', omitEntry);
    copier.setEntryRule('StructParents', omitEntry);
  }
  if (isComplete) return;

  const annotations = getAnnotationPageIndexes(input);
  const { isField } = getFieldIndex(input);
  copier.addExclusionRule(
    (dict) =>
      dict === input.document.catalog ||
      findPageIndex(input, dict) !== undefined ||
      annotations.has(dict) ||
      isField(dict) ||
      isInStructureTree(input, dict),
  );
  copier.setEntryRule('Resources', (value, owner) => {
    const usedResources = getUsedResources(owner);
    if (!usedResources) checkUnprunedResources(part, value);
    return copier.copyObject(usedResources ?? value);
  });
  copier.setEntryRule('DR', (value, owner) => {
    const isFieldEntry = owner instanceof PDFDict && (isField(owner) || annotations.has(owner));
    return copier.copyObject(isFieldEntry ? getDefaultResources(part, owner) : value);
  });
  // Illustrator stores an editable copy of all pages there.
  copier.setEntryRule('PieceInfo', omitEntry);
}
