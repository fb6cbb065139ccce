import type { Trial } from './trial';

export interface LineageNode {
  trial: Trial;
  parent: Trial | null;
  /** The number of branches between this node and its top-level ancestor. */
  depth: number;
  /** True when the node branches off its parent's line. */
  startsBranch: boolean;
  hasChildren: boolean;
}

function groupByParentId(members: Trial[]): Map<string | null, Trial[]> {
  const childrenByParentId = new Map<string | null, Trial[]>();
  for (const trial of members) {
    const siblings = childrenByParentId.get(trial.parentTrialId) ?? [];
    siblings.push(trial);
    childrenByParentId.set(trial.parentTrialId, siblings);
  }
  return childrenByParentId;
}

/**
 * Flattens the tree into display order. `members` must be sorted oldest first.
 * The newest child continues its parent's line at the same depth; its older
 * siblings branch off before it. An explicit stack replaces recursion, because
 * a chain of clones can be longer than the call stack allows.
 */
export function buildLineage(members: Trial[]): LineageNode[] {
  const childrenByParentId = groupByParentId(members);
  const nodes: LineageNode[] = [];
  const stack: LineageNode[] = [];

  function pushChildren(parent: Trial | null, parentDepth: number): void {
    const children = childrenByParentId.get(parent?.id ?? null) ?? [];
    const newestFirst = [...children].reverse();
    newestFirst.forEach((trial, index) => {
      const startsBranch = parent !== null && index > 0;
      stack.push({
        trial,
        parent,
        depth: startsBranch ? parentDepth + 1 : parentDepth,
        startsBranch,
        hasChildren: childrenByParentId.has(trial.id),
      });
    });
  }

  pushChildren(null, 0);
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    pushChildren(node.trial, node.depth);
  }
  return nodes;
}

/** Returns the next adjustment that `trial` was cloned to try, or ''. */
export function getInheritedAdjustment(
  trial: Trial,
  parent: Trial | null,
): string {
  const isApplicable = trial.status === 'draft' && !trial.hasDeletedParent;
  return isApplicable && parent ? parent.nextAdjustment : '';
}
