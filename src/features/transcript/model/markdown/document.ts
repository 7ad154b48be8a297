import { replaceEqualDeep } from '@tanstack/react-query';
import { tokensToAST } from 'react-native-markdown-renderer';

import { runsOf } from '../runs';
import { convertNodes, type Block } from './blocks';
import { blockParser, type References } from './parser';

const BLOCKS_PER_RUN = 6;

/** A last line that could still become a list item, rule, fence, heading or formula. */
const MARKER_ONLY_LINE = /^(?:[\s\-=*_+#>`~$\\]+|\s*\d+\.?|\|\s*)$/;
const TERMINATED_LINE = /[^\r\n]*(?:\r\n?|\n)/gy;
const BLANK_LINE = /^[ \t]*[\r\n]/;

export interface MarkdownDocument {
  runs: Block[][];
  references: References;
}

/** The start of a streaming text, whose blocks no appended text can change. */
interface StablePrefix {
  text: string;
  blockCount: number;
  references: References;
}

const EMPTY_PREFIX: StablePrefix = { text: '', blockCount: 0, references: {} };

function removeMarkerOnlyLine(text: string): string {
  const lastLineOffset = text.lastIndexOf('\n') + 1;
  return MARKER_ONLY_LINE.test(text.slice(lastLineOffset)) ? text.slice(0, lastLineOffset) : text;
}

/** Paragraphs and body cells only wrap one inline token, and each AST node is slow to create. */
const isWrapperTag = (tag: string) => tag === 'p' || tag === 'td';

function parseNodes(text: string, knownReferences: References) {
  const references = { ...knownReferences };
  const tokens = blockParser.parse(text, { references }).filter(({ tag }) => !isWrapperTag(tag));
  const nodes = tokensToAST(tokens as unknown as Parameters<typeof tokensToAST>[0]);
  const startLines = nodes.map((node) => tokens[node.tokenIndex]?.map?.[0] ?? 0);
  return { nodes, references, startLines };
}

/**
 * Finds the text that precedes a blank line and two more nodes. One more node is not enough,
 * because the last node can still merge with the one before it.
 */
function findStableText(text: string, startLines: number[]) {
  if (startLines.length <= 2) return undefined;
  const lines = text.match(TERMINATED_LINE) ?? [];
  const nodeCount = startLines
    .slice(0, -1)
    .findLastIndex((line) => BLANK_LINE.test(lines[line - 1] ?? ''));
  if (nodeCount <= 0) return undefined;
  return { nodeCount, text: lines.slice(0, startLines[nodeCount]).join('') };
}

/** Parses the part of `text` after `prefix`, and returns its blocks and the extended prefix. */
function parseTail(text: string, prefix: StablePrefix) {
  const tail = removeMarkerOnlyLine(text.slice(prefix.text.length));
  const { nodes, references, startLines } = parseNodes(tail, prefix.references);
  const stable = findStableText(tail, startLines);
  if (!stable) return { blocks: convertNodes(nodes), references, nextPrefix: prefix };

  const stableBlocks = convertNodes(nodes.slice(0, stable.nodeCount));
  return {
    blocks: [...stableBlocks, ...convertNodes(nodes.slice(stable.nodeCount))],
    references,
    nextPrefix: {
      text: text.slice(0, prefix.text.length + stable.text.length),
      blockCount: prefix.blockCount + stableBlocks.length,
      // The first definition of a label wins, so an incomplete one in the tail must not be kept.
      references: stable.text.includes(']:')
        ? parseNodes(stable.text, prefix.references).references
        : prefix.references,
    },
  };
}

function parseWholeText(text: string) {
  const { nodes, references } = parseNodes(text, {});
  return { blocks: convertNodes(nodes), references, nextPrefix: EMPTY_PREFIX };
}

export type MarkdownParser = (text: string, streaming: boolean) => MarkdownDocument;

/** Creates an incremental parser for one changing text. Unchanged blocks keep their identity. */
export function createMarkdownParser(): MarkdownParser {
  let prefix = EMPTY_PREFIX;
  let previousInput = { text: '', streaming: false };
  let document: MarkdownDocument = { runs: [], references: {} };

  return (text, streaming) => {
    if (text === previousInput.text && streaming === previousInput.streaming) return document;
    if (!streaming || text.slice(0, prefix.text.length) !== prefix.text) prefix = EMPTY_PREFIX;

    const prefixBlocks = document.runs.flat().slice(0, prefix.blockCount);
    const { blocks, references, nextPrefix } = streaming
      ? parseTail(text, prefix)
      : parseWholeText(text);
    document = replaceEqualDeep(document, {
      runs: runsOf([...prefixBlocks, ...blocks], BLOCKS_PER_RUN),
      references,
    });
    prefix = nextPrefix;
    previousInput = { text, streaming };
    return document;
  };
}
