import type { ASTNode } from 'react-native-markdown-renderer';

import { runsOf, textRunsOf } from '../runs';

/** Deeper quotes and lists are drawn at this depth, where a phone still has room for words. */
const DEEPEST = 8;
export const ITEMS_PER_LIST = 12;
export const ROWS_PER_GROUP = 10;
const LONGEST_PARAGRAPH = 8000;

const TASK_BOX = /^\[([ xX])\](?:\s+|$)/;

type Alignment = 'left' | 'center' | 'right';

export interface ListItem {
  number?: number;
  checked?: boolean;
  blocks: Block[];
}

export type Block =
  | { type: 'paragraph'; text: string }
  | { type: 'heading'; level: number; text: string }
  | { type: 'code'; language: string; code: string }
  | { type: 'math'; tex: string }
  | { type: 'quote'; blocks: Block[] }
  /** A long list is several of these, each but the first `continued`. */
  | { type: 'list'; items: ListItem[]; depth: number; continued: boolean }
  | {
      type: 'table';
      alignments: (Alignment | undefined)[];
      header: string[];
      rowGroups: string[][][];
    }
  | { type: 'rule' };

export type BlockOf<Type> = Extract<Block, { type: Type }>;

const getInlineSource = (node: ASTNode) => (node.children[0] ?? node).content;

function itemOf(node: ASTNode, depth: number): ListItem {
  const blocks = convertNodes(node.children, depth + 1);
  const [first, ...rest] = blocks;
  const box = first?.type === 'paragraph' && TASK_BOX.exec(first.text);
  if (!box) return { blocks };
  return {
    checked: box[1] !== ' ',
    blocks: [{ ...first, text: first.text.slice(box[0].length) }, ...rest],
  };
}

export const isListNode = ({ type }: ASTNode): boolean =>
  type === 'bullet_list' || type === 'ordered_list';

/** Converts a list node, which continues a list that ends in `previousItem` if that is given. */
function convertList(node: ASTNode, depth: number, previousItem?: ListItem): Block[] {
  const startNumber = previousItem?.number
    ? previousItem.number + 1
    : Number(node.attributes.start ?? 1);
  const items = node.children.map((child, index) => ({
    ...itemOf(child, depth),
    ...(node.type === 'ordered_list' && { number: startNumber + index }),
  }));
  return runsOf(items, ITEMS_PER_LIST).map((run, index) => ({
    type: 'list',
    items: run,
    depth,
    continued: index > 0 || !!previousItem,
  }));
}

function convertTable(node: ASTNode): BlockOf<'table'> {
  const rows = node.children.flatMap((section) => section.children);
  const alignments = (rows[0]?.children ?? []).map(({ attributes }) =>
    (['left', 'center', 'right'] as const).find((side) => attributes.style?.endsWith(side)),
  );
  const [header = [], ...bodyRows] = rows.map((row) => row.children.map(getInlineSource));
  return { type: 'table', alignments, header, rowGroups: runsOf(bodyRows, ROWS_PER_GROUP) };
}

function convertCode(node: ASTNode): Block {
  const language = /[\w+#-]+/.exec(node.sourceInfo)?.[0].toLowerCase() ?? '';
  const code = node.content.replace(/\n$/, '');
  return language === 'math' ? { type: 'math', tex: code } : { type: 'code', language, code };
}

/** Converts the library's AST to plain data without keys, so that unchanged blocks compare equal. */
export function convertNodes(nodes: ASTNode[], depth = 0): Block[] {
  return nodes.flatMap((node): Block | Block[] => {
    switch (node.sourceType) {
      case 'inline':
        return textRunsOf(getInlineSource(node), LONGEST_PARAGRAPH).map((text) => ({
          type: 'paragraph',
          text,
        }));
      case 'heading_open':
        return { type: 'heading', level: Number(node.type.at(-1)), text: getInlineSource(node) };
      case 'fence':
      case 'code_block':
        return convertCode(node);
      case 'math':
        return { type: 'math', tex: node.content };
      case 'table_open':
        return convertTable(node);
      case 'hr':
        return { type: 'rule' };
      default:
        if (depth >= DEEPEST) return convertNodes(node.children, depth);
        return node.type === 'blockquote'
          ? { type: 'quote', blocks: convertNodes(node.children, depth + 1) }
          : convertList(node, depth);
    }
  });
}

/** Returns `block` extended by `node`, which holds the rest of the same list or table. */
export function extendBlock(block: Block, node: ASTNode): Block[] {
  if (block.type === 'table' && node.type === 'table') {
    return [{ ...block, rowGroups: [...block.rowGroups, ...convertTable(node).rowGroups] }];
  }
  if (block.type === 'list' && isListNode(node)) {
    return [block, ...convertList(node, block.depth, block.items.at(-1))];
  }
  return [block, ...convertNodes([node])];
}
