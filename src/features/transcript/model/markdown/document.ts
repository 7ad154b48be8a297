import { replaceEqualDeep } from '@tanstack/react-query';
import { tokensToAST, type ASTNode } from 'react-native-markdown-renderer';

import { runsOf } from '../runs';
import { convertNodes, extendBlock, type Block } from './blocks';
import { blockParser, type References } from './parser';
import { findSplitPoint, type ParsedSource } from './split-point';

const BLOCKS_PER_RUN = 6;

/** A last line that could still become a list item, rule, fence, heading or formula. */
const MARKER_ONLY_LINE = /^(?:[\s\-=*_+#>`~$\\]+|\s*\d+\.?|\|\s*)$/;

export interface MarkdownDocument {
  runs: Block[][];
  references: References;
}

/** The start of a streaming text, up to its last split point. It is not parsed again. */
interface StablePrefix {
  text: string;
  blocks: Block[];
  references: References;
  /** Set when the last of `blocks` continues after `text`. */
  preamble?: string;
}

const EMPTY_PREFIX: StablePrefix = { text: '', blocks: [], references: {} };

function removeMarkerOnlyLine(text: string): string {
  const lastLineOffset = text.lastIndexOf('\n') + 1;
  return MARKER_ONLY_LINE.test(text.slice(lastLineOffset)) ? text.slice(0, lastLineOffset) : text;
}

/** Paragraphs and body cells only wrap one inline token, and each AST node is slow to create. */
const isWrapperTag = (tag: string) => tag === 'p' || tag === 'td';

function parseSource(source: string, knownReferences: References) {
  const references = { ...knownReferences };
  const tokens = blockParser.parse(source, { references }).filter(({ tag }) => !isWrapperTag(tag));
  const nodes = tokensToAST(tokens as unknown as Parameters<typeof tokensToAST>[0]);
  const getStartLine = (node: ASTNode) => tokens[node.tokenIndex]?.map?.[0] ?? 0;
  return { source, nodes, references, getStartLine };
}

/** Returns the blocks of `prefix`, followed by those of `nodes`. */
function appendNodes({ blocks, preamble }: StablePrefix, nodes: ASTNode[]): Block[] {
  const lastBlock = blocks.at(-1);
  const [firstNode, ...otherNodes] = nodes;
  if (preamble === undefined || !lastBlock || !firstNode) return blocks.concat(convertNodes(nodes));
  return blocks.slice(0, -1).concat(extendBlock(lastBlock, firstNode), convertNodes(otherNodes));
}

/** Extends `prefix` to the last split point in `tail`, which is the parsed text after it. */
function advancePrefix(
  prefix: StablePrefix,
  tail: ParsedSource,
  document: MarkdownDocument,
): StablePrefix {
  const split = findSplitPoint(tail);
  if (!split) return prefix;
  const stableSource = tail.source.slice(0, split.offset);
  return {
    text: prefix.text + stableSource.slice(prefix.preamble?.length),
    // Sharing the objects of `document` lets later updates compare them by identity.
    blocks: replaceEqualDeep(document.runs.flat(), appendNodes(prefix, split.nodes)),
    // The first definition of a label wins, so an incomplete one after the split must not be kept.
    references: stableSource.includes(']:')
      ? parseSource(stableSource, prefix.references).references
      : prefix.references,
    preamble: split.preamble,
  };
}

export type MarkdownParser = (text: string, streaming: boolean) => MarkdownDocument;

/** Creates an incremental parser for one changing text. Unchanged blocks keep their identity. */
export function createMarkdownParser(): MarkdownParser {
  let prefix = EMPTY_PREFIX;
  let previousInput = { text: '', streaming: false };
  let document: MarkdownDocument = { runs: [], references: {} };

  return (text, streaming) => {
    if (text === previousInput.text && streaming === previousInput.streaming) return document;
    if (text.slice(0, prefix.text.length) !== prefix.text) prefix = EMPTY_PREFIX;

    const tailSource = (prefix.preamble ?? '') + text.slice(prefix.text.length);
    const tail = parseSource(
      streaming ? removeMarkerOnlyLine(tailSource) : tailSource,
      prefix.references,
    );
    document = replaceEqualDeep(document, {
      runs: runsOf(appendNodes(prefix, tail.nodes), BLOCKS_PER_RUN),
      references: tail.references,
    });
    if (streaming) prefix = advancePrefix(prefix, tail, document);
    previousInput = { text, streaming };
    return document;
  };
}
