/** The document outline (ISO 32000-2, 12.3.3). */
import { type PDFContext, type PDFDict, PDFName, PDFNumber, type PDFRef } from '@cantoo/pdf-lib';

import { lookupDict, lookupValue } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { memoizeByInput } from './assemblyInput';
import { copyDestination, findTargetPageIndex, isPageRemoved } from './destinations';
import type { Entries } from './objectCopier';
import type { OutputPart } from './outputParts';
import { type NodeOwner, type SelectedNode, TreeIndex, type TreeNode } from './treeIndex';

interface InputItem {
  dict: PDFDict;
  targetPageIndex: number | undefined;
}

interface OutputItem {
  ref: PDFRef;
  /** The entries that position the item in the tree. `linkItems` fills them in. */
  links: Entries;
  isOpen: boolean;
  children: OutputItem[];
}

const getOutlineIndex = memoizeByInput((input) => {
  const index = new TreeIndex<InputItem>();
  const visitedDicts = new Set<PDFDict>();

  function addChildren(
    parentDict: PDFDict | undefined,
    parent: TreeNode<InputItem> | undefined,
    parentOwner: NodeOwner,
  ): void {
    let dict = lookupDict(parentDict, 'First');
    for (; dict && !visitedDicts.has(dict); dict = lookupDict(dict, 'Next')) {
      visitedDicts.add(dict);
      const targetPageIndex = findTargetPageIndex(input, dict);
      const node = index.addNode({ dict, targetPageIndex }, parent);
      const owner = targetPageIndex ?? parentOwner;
      addChildren(dict, node, owner);
      // A heading without a target is kept only as the ancestor of another item.
      if (targetPageIndex !== undefined || node.childCount === 0) index.addOwner(node, owner);
    }
  }

  addChildren(lookupDict(input.document.catalog, 'Outlines'), undefined, 'document');
  return index;
});

function copyItems(part: OutputPart, nodes: readonly SelectedNode<InputItem>[]): OutputItem[] {
  const { copier, isPrimary } = part;
  return nodes.flatMap((node) => {
    const { dict, targetPageIndex } = node.value;
    const children = copyItems(part, node.children);
    // The title of an item is text from its page, so its children take its position.
    if (isPageRemoved(part, targetPageIndex)) return children;

    const links: Entries = {};
    const ref = copier.addDict(dict, () => ({
      ...links,
      Dest: copyDestination(part, lookupValue(dict, 'Dest')),
      SE: isPrimary ? copier.copyAsIndirect(lookupDict(dict, 'SE')) : undefined,
    }));
    const [count = 0] = lookupNumbers(dict, 'Count');
    return { ref, links, isOpen: count > 0, children };
  });
}

/** Returns the number of items that are visible while their parent is open. */
function linkItems(items: readonly OutputItem[], parentRef: PDFRef): number {
  let visibleCount = items.length;
  items.forEach(({ ref, links, isOpen, children }, index) => {
    const descendantCount = linkItems(children, ref);
    if (isOpen) visibleCount += descendantCount;
    const signedCount = isOpen ? descendantCount : -descendantCount;
    Object.assign(links, {
      Parent: parentRef,
      Prev: items[index - 1]?.ref,
      Next: items[index + 1]?.ref,
      First: children[0]?.ref,
      Last: children.at(-1)?.ref,
      Count: descendantCount === 0 ? undefined : PDFNumber.of(signedCount),
    });
  });
  return visibleCount;
}

/** Returns the output's /Outlines, which lists the items of each part in turn. */
export function copyOutlines(
  parts: readonly OutputPart[],
  context: PDFContext,
): PDFRef | undefined {
  const items = parts.flatMap((part) => {
    const otherOwners: NodeOwner[] = [...part.replacementRefs.keys()];
    if (otherOwners.length > 0) otherOwners.push('document');
    return copyItems(part, getOutlineIndex(part.input).selectNodes(part, otherOwners));
  });
  if (items.length === 0) return undefined;
  const root = context.obj({ Type: 'Outlines', First: items[0]?.ref, Last: items.at(-1)?.ref });
  const rootRef = context.register(root);
  root.set(PDFName.of('Count'), PDFNumber.of(linkItems(items, rootRef)));
  return rootRef;
}
