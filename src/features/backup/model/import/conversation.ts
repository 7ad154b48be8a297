import type { Json } from '@consort/engine/core';

/** A file reference. Its content is the export's asset `assetId`, or `extractedText`. */
export interface FileBlock {
  type: 'file';
  name?: string;
  assetId?: string;
  extractedText?: string;
  mediaType?: string;
  size?: number;
}

export interface ToolResultBlock {
  type: 'tool_result';
  callId?: string;
  name?: string;
  text: string;
  isError?: boolean;
}

export type Block =
  | { type: 'text' | 'reasoning'; text: string }
  | { type: 'tool_call'; callId?: string; name: string; input: Json }
  | ToolResultBlock
  | FileBlock;

export interface MessageNode {
  id: string;
  parentId: string | undefined;
  role: 'user' | 'assistant';
  createdAt: number | undefined;
  /** Empty for a hidden or blank node, whose children are reattached to its parent. */
  blocks: Block[];
}

/** The vendor-neutral form that both parsers produce. */
export interface Conversation {
  source: 'chatgpt' | 'claude';
  id: string | undefined;
  title: string | undefined;
  modelLabel?: string;
  createdAt: number | undefined;
  updatedAt: number | undefined;
  nodes: MessageNode[];
  /** The leaf of the active branch, if the export marks one. */
  currentNodeId?: string;
  /** The number of content parts that were skipped because their type is unknown. */
  unknownPartCount: number;
}

/** Returns one block, or none if `text` is blank. */
export function createTextBlocks(type: 'text' | 'reasoning', text = ''): Block[] {
  return /\S/.test(text) ? [{ type, text }] : [];
}

export const joinParagraphs = (paragraphs: (string | undefined)[]) =>
  paragraphs.filter(Boolean).join('\n\n');
