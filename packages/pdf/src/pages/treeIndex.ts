import { appendToGroup } from './assemblyInput';
import type { OutputPart } from './outputParts';

export interface TreeNode<Value> {
  value: Value;
  parent: TreeNode<Value> | undefined;
  /** The position among the nodes that have the same parent. */
  siblingIndex: number;
  childCount: number;
}

export interface SelectedNode<Value> extends TreeNode<Value> {
  /** The selected children, in their original order. */
  children: SelectedNode<Value>[];
}

/** Indexes a field, outline or structure tree by page, to prune it without a full traversal. */
export class TreeIndex<Value> {
  private readonly nodes: TreeNode<Value>[] = [];
  private readonly nodesByOwner = new Map<number | 'document', TreeNode<Value>[]>();
  private rootCount = 0;

  addNode(value: Value, parent: TreeNode<Value> | undefined): TreeNode<Value> {
    const siblingIndex = parent ? parent.childCount++ : this.rootCount++;
    const node = { value, parent, siblingIndex, childCount: 0 };
    this.nodes.push(node);
    return node;
  }

  /** Keeps `node` with the page at index `owner`, or for `document` with every revision. */
  addOwner(node: TreeNode<Value>, owner: number | 'document'): void {
    appendToGroup(this.nodesByOwner, owner, node);
  }

  /** Returns the roots of the tree that consists of the part's nodes and their ancestors. */
  selectNodes({ pages, isComplete, isRevision }: OutputPart): SelectedNode<Value>[] {
    const selectedNodes = new Set(
      isComplete
        ? this.nodes
        : pages.flatMap(({ pageIndex }) => this.nodesByOwner.get(pageIndex) ?? []),
    );
    if (isRevision) this.nodesByOwner.get('document')?.forEach((node) => selectedNodes.add(node));

    const nodesByParent = new Map<TreeNode<Value> | undefined, TreeNode<Value>[]>();
    // The iteration also visits the ancestors that it adds.
    for (const node of selectedNodes) {
      appendToGroup(nodesByParent, node.parent, node);
      if (node.parent) selectedNodes.add(node.parent);
    }
    const getChildren = (parent?: TreeNode<Value>): SelectedNode<Value>[] =>
      (nodesByParent.get(parent) ?? [])
        .sort((first, second) => first.siblingIndex - second.siblingIndex)
        .map((node) => ({ ...node, children: getChildren(node) }));
    return getChildren();
  }
}
