import { appendToGroup } from './assemblyInput';
import type { OutputPart } from './outputParts';

/** A page index, or `document` for a node that is on no page and that only a revision keeps. */
export type NodeOwner = number | 'document';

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
  private readonly nodesByOwner = new Map<NodeOwner, TreeNode<Value>[]>();
  private rootCount = 0;

  addNode(value: Value, parent: TreeNode<Value> | undefined): TreeNode<Value> {
    const siblingIndex = parent ? parent.childCount++ : this.rootCount++;
    const node = { value, parent, siblingIndex, childCount: 0 };
    this.nodes.push(node);
    return node;
  }

  /** Makes `node` part of every output that has `owner`. */
  addOwner(node: TreeNode<Value>, owner: NodeOwner): void {
    appendToGroup(this.nodesByOwner, owner, node);
  }

  getNodes(owner: NodeOwner): readonly TreeNode<Value>[] {
    return this.nodesByOwner.get(owner) ?? [];
  }

  /** Returns the roots of the tree of the nodes of `part` and `otherOwners`, with their ancestors. */
  selectNodes(part: OutputPart, otherOwners: readonly NodeOwner[] = []): SelectedNode<Value>[] {
    const owners = [...part.pages.map(({ pageIndex }) => pageIndex), ...otherOwners];
    if (part.isRevision) owners.push('document');
    const selectedNodes = new Set(
      part.isComplete ? this.nodes : owners.flatMap((owner) => this.getNodes(owner)),
    );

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
