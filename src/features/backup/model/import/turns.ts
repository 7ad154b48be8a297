import type { Line } from '@/services/storage';

import type { Conversation, Node } from './conversation';

/** Versions inside versions that are not shown. People do not get near this. */
const NESTING_LIMIT = 30;

type Children = Map<string | undefined, Node[]>;

const byTime = (a: Node, b: Node) => (a.time ?? 0) - (b.time ?? 0);

/** The ids from the last node that the user saw up to the first, stopping at a cycle. */
function shownPath({ nodes, currentId }: Conversation, byId: Map<string, Node>): Set<string> {
  const parents = new Set(nodes.map(({ parentId }) => parentId));
  const leaves = nodes.filter(({ id }) => !parents.has(id)).sort(byTime);
  const path = new Set<string>();
  let node = byId.get(currentId ?? '') ?? leaves.at(-1) ?? nodes.at(-1);
  for (; node && !path.has(node.id); node = byId.get(node.parentId ?? '')) path.add(node.id);
  return path;
}

/** A node's children, with those of hidden and blank ones in their place. */
function visibleChildren(children: Children, id: string | undefined): Node[] {
  const found = [];
  const waiting = [id];
  for (const parentId of waiting) {
    for (const child of children.get(parentId) ?? []) {
      if (child.blocks.length > 0) found.push(child);
      else waiting.push(child.id);
    }
  }
  return found.sort(byTime);
}

/**
 * A conversation's turns in the order of their links, with edits and retries as versions. The
 * nodes of one reply, such as its thoughts, calls and answer, become one turn.
 */
export function turnsOf(conversation: Conversation): Line<Node> {
  const byId = new Map(conversation.nodes.map((node) => [node.id, node]));
  const path = shownPath(conversation, byId);
  const top = [...path].at(-1);
  const children: Children = new Map();
  for (const node of byId.values()) {
    // Making the path's top a root cuts the one cycle that could be reached.
    const parentId = node.id !== top && byId.has(node.parentId ?? '') ? node.parentId : undefined;
    const siblings = children.get(parentId) ?? [];
    siblings.push(node);
    children.set(parentId, siblings);
  }

  function lineFrom(first: Node[], nesting: number): Line<Node> {
    const line: Line<Node> = [];
    for (let choices = first; ;) {
      const node = choices.find(({ id }) => path.has(id)) ?? choices.at(-1);
      if (!node) return line;
      const previous = line.at(-1)?.item;
      if (choices.length === 1 && node.role === 'assistant' && previous?.role === 'assistant') {
        previous.blocks.push(...node.blocks);
      } else {
        const at = choices.indexOf(node);
        const [earlier, later] = [choices.slice(0, at), choices.slice(at + 1)].map((others) =>
          others.length > 0 && nesting < NESTING_LIMIT
            ? others.map((other) => lineFrom([other], nesting + 1))
            : undefined,
        );
        line.push({ item: { ...node, blocks: [...node.blocks] }, earlier, later });
      }
      choices = node.id === conversation.currentId ? [] : visibleChildren(children, node.id);
    }
  }
  return lineFrom(visibleChildren(children, undefined), 0);
}
