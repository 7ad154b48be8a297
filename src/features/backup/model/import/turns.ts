import { groupBy } from '@/services/group-by';
import type { Line } from '@/services/storage';

import type { Conversation, MessageNode } from './conversation';

/** Bounds the recursion into inactive branches of inactive branches. Deeper ones are dropped. */
const MAX_BRANCH_DEPTH = 30;

/** Root nodes are listed under `undefined`. */
type ChildrenByParentId = Map<string | undefined, MessageNode[]>;

const compareByTime = (a: MessageNode, b: MessageNode) => (a.createdAt ?? 0) - (b.createdAt ?? 0);

/** Returns the node ids of the active branch from leaf to root, stopping at a cycle. */
function findActivePath(
  { nodes, currentNodeId }: Conversation,
  nodesById: Map<string, MessageNode>,
): Set<string> {
  const parentIds = new Set(nodes.map(({ parentId }) => parentId));
  const leaves = nodes.filter(({ id }) => !parentIds.has(id)).sort(compareByTime);
  const path = new Set<string>();
  let node = nodesById.get(currentNodeId ?? '') ?? leaves.at(-1) ?? nodes.at(-1);
  while (node && !path.has(node.id)) {
    path.add(node.id);
    node = nodesById.get(node.parentId ?? '');
  }
  return path;
}

/** Detaching `rootId` from its parent breaks the only cycle that is reachable from a root. */
function groupByParent(
  nodesById: Map<string, MessageNode>,
  rootId: string | undefined,
): ChildrenByParentId {
  return groupBy(nodesById.values(), (node) => {
    const isRoot = node.id === rootId || !nodesById.has(node.parentId ?? '');
    return isRoot ? undefined : node.parentId;
  });
}

/** Returns the children of `parentId`, replacing each hidden or blank node with its own children. */
function findVisibleChildren(
  children: ChildrenByParentId,
  parentId: string | undefined,
): MessageNode[] {
  const visibleNodes = [];
  const queue = [parentId];
  for (const id of queue) {
    for (const child of children.get(id) ?? []) {
      if (child.blocks.length > 0) visibleNodes.push(child);
      else queue.push(child.id);
    }
  }
  return visibleNodes.sort(compareByTime);
}

/**
 * Orders the nodes of `conversation` by their parent links. Edits and retries become versions.
 * Consecutive assistant nodes, such as reasoning, tool calls and the answer, merge into one turn.
 */
export function buildTurns(conversation: Conversation): Line<MessageNode> {
  const nodesById = new Map(conversation.nodes.map((node) => [node.id, node]));
  const activePath = findActivePath(conversation, nodesById);
  const children = groupByParent(nodesById, [...activePath].at(-1));

  function buildVersions(
    firstNodes: MessageNode[],
    depth: number,
  ): Line<MessageNode>[] | undefined {
    if (firstNodes.length === 0 || depth > MAX_BRANCH_DEPTH) return undefined;
    return firstNodes.map((node) => buildBranch([node], depth));
  }

  function buildBranch(firstSiblings: MessageNode[], depth: number): Line<MessageNode> {
    const turns: Line<MessageNode> = [];
    let siblings = firstSiblings;
    while (true) {
      const node = siblings.find(({ id }) => activePath.has(id)) ?? siblings.at(-1);
      if (!node) return turns;
      const previousTurn = turns.at(-1)?.item;
      if (
        siblings.length === 1 &&
        node.role === 'assistant' &&
        previousTurn?.role === 'assistant'
      ) {
        previousTurn.blocks.push(...node.blocks);
      } else {
        const index = siblings.indexOf(node);
        turns.push({
          item: { ...node, blocks: [...node.blocks] },
          earlier: buildVersions(siblings.slice(0, index), depth + 1),
          later: buildVersions(siblings.slice(index + 1), depth + 1),
        });
      }
      if (node.id === conversation.currentNodeId) return turns;
      siblings = findVisibleChildren(children, node.id);
    }
  }

  return buildBranch(findVisibleChildren(children, undefined), 0);
}
