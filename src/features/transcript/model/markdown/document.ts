import { replaceEqualDeep } from '@tanstack/react-query';
import { tokensToAST } from 'react-native-markdown-renderer';

import { runsOf } from '../runs';
import { blocksOf, type Block } from './blocks';
import { blockParser, type References } from './parser';

const BLOCKS_PER_RUN = 6;

/** A last line that could still become a list item, rule, fence, heading or formula. */
const ONLY_MARKERS = /^(?:[\s\-=*_+#>`~$\\]+|\s*\d+\.?|\|\s*)$/;

export interface MarkdownDocument {
  runs: Block[][];
  references: References;
}

/** The start of a growing text, which nothing that follows can change. */
interface Settled {
  text: string;
  blocks: Block[];
  references: References;
}

const NOTHING_SETTLED: Settled = { text: '', blocks: [], references: {} };

function withoutOpenMarkers(text: string): string {
  const lastLine = text.lastIndexOf('\n') + 1;
  return ONLY_MARKERS.test(text.slice(lastLine)) ? text.slice(0, lastLine) : text;
}

function parse(text: string, known: References) {
  const references = { ...known };
  const tokens = blockParser.parse(text, { references });
  const nodes = tokensToAST(tokens as unknown as Parameters<typeof tokensToAST>[0]);
  return {
    nodes,
    references,
    firstLines: nodes.map((node) => tokens[node.tokenIndex]?.map?.[0] ?? 0),
  };
}

/**
 * Reads what follows the settled text, and settles more of it: all that precedes a blank line and
 * two more blocks. The last block alone is not enough, since it may yet join the one before it.
 */
function readOn(settled: Settled, text: string) {
  const tail = withoutOpenMarkers(text.slice(settled.text.length));
  const { nodes, references, firstLines } = parse(tail, settled.references);
  const lines = nodes.length > 2 ? (tail.match(/[^\r\n]*(?:\r\n?|\n)/g) ?? []) : [];
  const cut = firstLines
    .slice(0, -1)
    .findLastIndex((line) => /^[ \t]*[\r\n]/.test(lines[line - 1] ?? ''));
  if (cut <= 0) return { settled, references, blocks: [...settled.blocks, ...blocksOf(nodes)] };

  const added = lines.slice(0, firstLines[cut]).join('');
  const blocks = [...settled.blocks, ...blocksOf(nodes.slice(0, cut))];
  return {
    settled: {
      text: text.slice(0, settled.text.length + added.length),
      blocks,
      // A definition further on may be half written, and the first reading of a label wins.
      references: added.includes(']:')
        ? parse(added, settled.references).references
        : settled.references,
    },
    references,
    blocks: [...blocks, ...blocksOf(nodes.slice(cut))],
  };
}

function readWhole(text: string) {
  const { nodes, references } = parse(text, {});
  return { settled: NOTHING_SETTLED, references, blocks: blocksOf(nodes) };
}

export type MarkdownReader = (text: string, streaming: boolean) => MarkdownDocument;

/** Reads one text again and again as it changes. Whatever stays the same keeps its identity. */
export function createMarkdownReader(): MarkdownReader {
  let settled = NOTHING_SETTLED;
  let last: { text: string; streaming: boolean; result: MarkdownDocument } | undefined;

  return (text, streaming) => {
    if (last?.text === text && last.streaming === streaming) return last.result;
    const grew = text.slice(0, settled.text.length) === settled.text;
    const read = streaming ? readOn(grew ? settled : NOTHING_SETTLED, text) : readWhole(text);
    const result = replaceEqualDeep(last?.result, {
      runs: runsOf(read.blocks, BLOCKS_PER_RUN),
      references: read.references,
    });
    settled = read.settled;
    last = { text, streaming, result };
    return result;
  };
}
