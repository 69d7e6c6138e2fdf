import type { PDFDict } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupDict, lookupDicts, lookupValue } from '../document/lookup';
import {
  type AssemblyInput,
  findPageIndex,
  getAnnotationPageIndexes,
  memoizeByInput,
} from './assemblyInput';
import { type NodeOwner, TreeIndex, type TreeNode } from './treeIndex';

export function getAcroForm({ document }: AssemblyInput): PDFDict | undefined {
  return lookupDict(document.catalog, 'AcroForm');
}

function isWidget(dict: PDFDict): boolean {
  return lookupValue(dict, 'Subtype') === getName('Widget');
}

/** Indexes the fields and widgets (ISO 32000-2, 12.7.4), also those that /Fields does not reach. */
export const getFieldIndex = memoizeByInput((input) => {
  const tree = new TreeIndex<PDFDict>();
  const nodes = new Map<PDFDict | undefined, TreeNode<PDFDict>>();
  const annotationPageIndexes = getAnnotationPageIndexes(input);

  function addWithDescendants(dict: PDFDict, parent?: TreeNode<PDFDict>): void {
    if (nodes.has(dict)) return;
    const node = tree.addNode(dict, parent);
    nodes.set(dict, node);
    for (const kid of lookupDicts(dict, 'Kids')) addWithDescendants(kid, node);
  }

  function addWithAncestors(dict: PDFDict, descendants: readonly PDFDict[] = []): void {
    if (nodes.has(dict) || descendants.includes(dict)) return;
    const parentDict = lookupDict(dict, 'Parent');
    if (parentDict) addWithAncestors(parentDict, [...descendants, dict]);
    addWithDescendants(dict, nodes.get(parentDict));
  }

  function getOwners({ value: dict, childCount }: TreeNode<PDFDict>): NodeOwner[] {
    const pageIndexes = annotationPageIndexes.get(dict);
    if (pageIndexes || childCount > 0) return pageIndexes ?? [];
    const pageIndex = findPageIndex(input, lookupValue(dict, 'P'));
    if (pageIndex !== undefined) return [pageIndex];
    return isWidget(dict) ? [] : ['document'];
  }

  // Some producers list terminal fields in /Fields although they have a parent.
  for (const dict of lookupDicts(getAcroForm(input), 'Fields')) addWithAncestors(dict);
  const listedDicts = new Set(nodes.keys());
  for (const annotation of annotationPageIndexes.keys()) {
    if (annotation && isWidget(annotation)) addWithAncestors(annotation);
  }
  for (const node of nodes.values()) {
    for (const owner of getOwners(node)) tree.addOwner(node, owner);
  }
  return {
    tree,
    isField: (dict: PDFDict): boolean => nodes.has(dict),
    isListed: (dict: PDFDict): boolean => listedDicts.has(dict),
  };
});
