import type { ASTNode } from 'react-native-markdown-renderer';

import { isListNode, ITEMS_PER_LIST, ROWS_PER_GROUP } from './blocks';

const TERMINATED_LINE = /[^\r\n]*(?:\r\n?|\n)/gy;
const BLANK_LINE = /^[ \t]*[\r\n]/;

/** The last node can still merge with the one before it, so neither is final. */
const OPEN_NODE_COUNT = 2;

export interface ParsedSource {
  source: string;
  nodes: ASTNode[];
  getStartLine: (node: ASTNode) => number;
}

/** A position in streaming markdown before which appended text can change nothing. */
interface SplitPoint {
  offset: number;
  /** The nodes before `offset`. */
  nodes: ASTNode[];
  /** Set when `offset` is inside a list or table: the text that the rest needs in order to parse. */
  preamble?: string;
}

const splitLines = (source: string) => source.match(TERMINATED_LINE) ?? [];

const getLineOffset = (lines: string[], line: number) => lines.slice(0, line).join('').length;

/** Splits `children` after as many whole groups of `groupSize` as are final. */
function splitChildren(children: ASTNode[], groupSize: number) {
  const finalCount = Math.floor((children.length - OPEN_NODE_COUNT) / groupSize) * groupSize;
  const firstOpen = finalCount > 0 ? children[finalCount] : undefined;
  return firstOpen && { finalChildren: children.slice(0, finalCount), firstOpen };
}

function findSplitInList({ source, nodes, getStartLine }: ParsedSource): SplitPoint | undefined {
  const list = nodes.at(-1);
  const split = list && isListNode(list) && splitChildren(list.children, ITEMS_PER_LIST);
  if (!split) return undefined;
  return {
    offset: getLineOffset(splitLines(source), getStartLine(split.firstOpen)),
    nodes: [...nodes.slice(0, -1), { ...list, children: split.finalChildren }],
    preamble: '',
  };
}

function findSplitInTable({ source, nodes, getStartLine }: ParsedSource): SplitPoint | undefined {
  const table = nodes.at(-1);
  if (table?.type !== 'table') return undefined;
  const [head, body] = table.children;
  const split = head && body && splitChildren(body.children, ROWS_PER_GROUP);
  if (!split) return undefined;
  const lines = splitLines(source);
  const finalTable = { ...table, children: [head, { ...body, children: split.finalChildren }] };
  return {
    offset: getLineOffset(lines, getStartLine(split.firstOpen)),
    nodes: [...nodes.slice(0, -1), finalTable],
    preamble: lines.slice(getStartLine(table), getStartLine(body)).join(''),
  };
}

function findSplitAtBlankLine({
  source,
  nodes,
  getStartLine,
}: ParsedSource): SplitPoint | undefined {
  if (nodes.length <= OPEN_NODE_COUNT) return undefined;
  const lines = splitLines(source);
  const firstOpen = nodes
    .slice(1, -1)
    .findLast((node) => BLANK_LINE.test(lines[getStartLine(node) - 1] ?? ''));
  if (!firstOpen) return undefined;
  return {
    offset: getLineOffset(lines, getStartLine(firstOpen)),
    nodes: nodes.slice(0, nodes.indexOf(firstOpen)),
  };
}

export function findSplitPoint(parsed: ParsedSource): SplitPoint | undefined {
  return findSplitInList(parsed) ?? findSplitInTable(parsed) ?? findSplitAtBlankLine(parsed);
}
