import { randomBytes } from 'node:crypto';

import { isJsonObject, type JsonObject } from '@consort/engine/core';
import { z } from 'zod/v4';

import { Refusal } from './errors';
import type { Model, ProviderId } from './models';
import type { Notary } from './notary';
import type { Hold, Piece, Tokens } from './reply';
import type { Prompt, SentFile } from './request';

/** A chat request as it arrived. */
export interface Exchange {
  provider: ProviderId;
  model: Model;
  body: JsonObject;
  headers: Record<string, string>;
  notary: Notary;
}

/** A reply with everything settled but its wire format. */
export interface Answer {
  /** Absent when the model did not reason, and empty when it does not show how. */
  reasoning?: Piece[];
  text: Piece[];
  calls: { id?: string; name: string; args: string }[];
  signature?: string;
  refusal?: string;
  error?: string;
  /** Absent when the stream breaks off. */
  finish?: 'answered' | 'calls' | 'output_limit' | 'refused';
  usage: Tokens;
}

export type Frame = string | Hold;

export interface Wire {
  /** Throws a Refusal for what only this format forbids. */
  read: (exchange: Exchange) => Prompt;
  stream: (answer: Answer, exchange: Exchange, prompt: Prompt) => Iterable<Frame>;
}

export function parseBody<Body>(schema: z.ZodType<Body>, { provider, body }: Exchange): Body {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  throw new Refusal(z.prettifyError(error), { status: provider === 'mistral' ? 422 : 400 });
}

/** Content that is a list of parts, or a string that stands for one text part. */
export function partsOf<Part>(part: z.ZodType<Part>, textType = 'text') {
  return z.preprocess(
    (content) => (typeof content === 'string' ? [{ type: textType, text: content }] : content),
    z.array(part),
  );
}

export function parseObject(json: string): JsonObject | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return isJsonObject(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function requireObject(json: string, what: string): JsonObject {
  const value = parseObject(json);
  if (!value) throw new Refusal(`${what} must be a JSON object.`);
  return value;
}

export function fileAt(dataUrl: string): SentFile {
  const [prefix, mediaType] = /^data:([^;,]+);base64,/.exec(dataUrl) ?? [];
  if (!prefix || !mediaType) throw new Refusal('Expected a base64-encoded data URL.');
  return { mediaType, base64: dataUrl.slice(prefix.length) };
}

export function newId(prefix: string, length = 24): string {
  return prefix + randomBytes(length).toString('hex').slice(0, length);
}

export function sse(data: unknown, event?: string): string {
  return `${event ? `event: ${event}\n` : ''}data: ${JSON.stringify(data)}\n\n`;
}

export function textOf(pieces: Piece[]): string {
  return pieces.filter((piece) => typeof piece === 'string').join('');
}

export function framesOf(pieces: Piece[], frame: (delta: string) => string): Frame[] {
  return pieces.map((piece) => {
    if (typeof piece === 'string') return frame(piece);
    return 'raw' in piece ? piece.raw : piece;
  });
}

/** Arguments arrive in fragments that are not JSON on their own. */
export function fragmentsOf(args: string): string[] {
  return args.match(/.{1,12}/gsu) ?? [];
}
