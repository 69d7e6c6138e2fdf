import { PDFDict, PDFName, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupInherited } from '../document/pages';
import { memoizeByPart, type OutputPart } from './outputParts';
import { checkUnprunedResources } from './pageResources';
import { getUsedPageResources } from './usedResources';

/** The unresolved resources that the pages pruned so far use. */
const getRetainedValues = memoizeByPart(() => new Set<PDFObject>());

/** Returns all that pruning could remove. A category that is no dictionary counts as one value. */
function listValuesByCategory(resources: PDFDict): PDFObject[][] {
  const categories = resources.entries().filter(([category]) => category !== getName('ProcSet'));
  return categories.map(([category, value]) => {
    const entries = resources.lookup(category);
    return entries instanceof PDFDict ? entries.values() : [value];
  });
}

/**
 * Returns the used part of the resources of `page`, or undefined if they can be copied whole. Most
 * pages of a long text list only what earlier pages use, so their content need not be decoded.
 */
export function pruneResources(part: OutputPart, page: PDFPage): PDFDict | undefined {
  const resources = lookupInherited(page, PDFName.Resources);
  if (part.isComplete || !(resources instanceof PDFDict)) return undefined;
  const retainedValues = getRetainedValues(part);
  // In a dictionary that all pages share, the entries that no earlier page uses are the last ones.
  const hasNewValue = listValuesByCategory(resources).some((values) =>
    values.findLast((value) => !retainedValues.has(value)),
  );
  if (!hasNewValue) return undefined;

  const usedResources = getUsedPageResources(page);
  if (usedResources === undefined) {
    checkUnprunedResources(part, resources);
    return undefined;
  }
  for (const value of listValuesByCategory(usedResources).flat()) retainedValues.add(value);
  return usedResources;
}
