/** Selects the tags of a few pages without parsing those of all other pages. */
import type { PDFObject, PDFPage } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupDict, lookupDicts, lookupValue } from '../document/lookup';
import type { AssemblyInput } from './assemblyInput';
import type { OutputPage, OutputPart } from './outputParts';
import { collectContentResources } from './pageResources';
import { listParentElements } from './parentTree';
import {
  createStructureIndex,
  getStructureIndex,
  type StructureIndex,
  type StructureItem,
} from './structureIndex';
import type { SelectedNode } from './treeIndex';
import { getPageUsage, getUsage } from './usedResources';

/** For a larger share of the pages, a partial index saves little. */
const MAX_PARTIAL_PAGE_RATIO = 0.5;

/** Returns true if the parent tree has an element for all that can have one on `page`. */
function isListedCompletely(input: AssemblyInput, page: PDFPage): boolean {
  const countElements = (owner: PDFObject): number => listParentElements(input, owner).length;
  const annotations = lookupDicts(page.node, 'Annots').filter(
    (annotation) => lookupValue(annotation, 'Subtype') !== getName('Popup'),
  );
  return (
    annotations.every((annotation) => countElements(annotation) > 0) &&
    countElements(page.node) >= getPageUsage(page).mcidCount &&
    [...collectContentResources(page)].every(
      (resource) => countElements(resource) >= getUsage(resource).mcidCount,
    )
  );
}

/** Returns true if the parent tree lists elements for the page, and all have content on it. */
function matchesParentTree(
  input: AssemblyInput,
  { page, pageIndex }: OutputPage,
  { tree }: StructureIndex,
): boolean {
  const unmatchedElements = new Set(listParentElements(input, page.node));
  if (unmatchedElements.size === 0) return false;
  for (const { parent } of tree.getNodes(pageIndex)) {
    if (parent && 'element' in parent.value) unmatchedElements.delete(parent.value.element);
  }
  return unmatchedElements.size === 0;
}

/**
 * Indexes only the branches that lead to the pages of `part`. Returns undefined if the parent tree
 * omits content of those pages or disagrees with the structure tree.
 */
function createPartialIndex({ input, pages }: OutputPart): StructureIndex | undefined {
  if (!pages.every(({ page }) => isListedCompletely(input, page))) return undefined;
  const contentOwners = pages.flatMap(({ page }) => [
    page.node,
    ...lookupDicts(page.node, 'Annots'),
    ...collectContentResources(page),
  ]);
  const branchElements = new Set(
    contentOwners.flatMap((owner) => listParentElements(input, owner)),
  );
  // The iteration also visits the ancestors that it adds.
  for (const element of branchElements) {
    const parent = lookupDict(element, 'P');
    if (parent) branchElements.add(parent);
  }
  // The parent tree does not list empty elements, so they are found by their page.
  const pageIndexes = new Set<number | undefined>(pages.map(({ pageIndex }) => pageIndex));
  const index = createStructureIndex(
    input,
    (element, pageIndex, previousPageIndex) =>
      branchElements.has(element) ||
      pageIndexes.has(pageIndex) ||
      pageIndexes.has(previousPageIndex),
  );
  const isConsistent =
    [...branchElements].every((element) => index.elements.has(element)) &&
    pages.every((page) => matchesParentTree(input, page, index));
  return isConsistent ? index : undefined;
}

/** Returns the roots of the structure tree of the pages of `part`. */
export function selectStructureNodes(part: OutputPart): SelectedNode<StructureItem>[] {
  const { input, pages, isRevision } = part;
  // A revision replaces its input, so it also keeps the tags that the parent tree does not list.
  const isSmallExtract =
    !isRevision && pages.length <= MAX_PARTIAL_PAGE_RATIO * input.document.getPageCount();
  const partialIndex = isSmallExtract && !input.isShared ? createPartialIndex(part) : undefined;
  return (partialIndex ?? getStructureIndex(input)).tree.selectNodes(part);
}
