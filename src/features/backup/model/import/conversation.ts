import type { Json } from '@consort/engine/core';
import { z } from 'zod/v4';

/** A file that a message refers to. Its bytes are in the export under `assetId`, or are `text`. */
export interface FileBlock {
  type: 'file';
  name?: string;
  assetId?: string;
  text?: string;
  mediaType?: string;
  size?: number;
}

export type Block =
  | { type: 'text' | 'reasoning'; text: string }
  | { type: 'call'; id?: string; name: string; input: Json }
  | { type: 'result'; id?: string; name?: string; text: string; isError?: boolean }
  | FileBlock;

export interface Node {
  id: string;
  parentId: string | undefined;
  role: 'user' | 'assistant';
  time: number | undefined;
  /** None for a node that is hidden or blank. Its children then belong to its parent. */
  blocks: Block[];
}

/** A conversation of another app, in neither app's own form. */
export interface Conversation {
  source: 'chatgpt' | 'claude';
  id: string | undefined;
  title: string | undefined;
  modelLabel?: string;
  createdAt: number | undefined;
  updatedAt: number | undefined;
  nodes: Node[];
  /** The last node of the branch that the user saw. */
  currentId?: string;
  /** How many parts were of a kind that is not known, and were left out. */
  unknownParts: number;
}

/** Exports change without notice, so a field of an unexpected form counts as absent. */
export const optional = <T>(schema: z.ZodType<T>) =>
  schema
    .nullish()
    .catch(undefined)
    .transform((value) => value ?? undefined)
    .optional();

export const optionalText = optional(z.string());

/** A time in seconds would be beyond the year 5000 here. */
const MILLISECONDS_FROM = 1e11;

/** Unix seconds or ISO text, as milliseconds. */
export const optionalTime = optional(
  z.union([z.number(), z.string()]).transform((time) => {
    const number = Number(time);
    const date = new Date(
      Number.isNaN(number) ? time : number * (number < MILLISECONDS_FROM ? 1000 : 1),
    );
    return date.getTime() || undefined;
  }),
);

export function textBlock(type: 'text' | 'reasoning', text = ''): Block[] {
  return /\S/.test(text) ? [{ type, text }] : [];
}

export const joinParagraphs = (...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join('\n\n');
