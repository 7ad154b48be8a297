import type { JsonObject } from '@consort/engine/core';

import type { HttpError } from './errors';
import type { ChatRequest } from './request';

export interface Hold {
  released: Promise<void>;
  release: () => void;
}

/** A point at which a reply waits until the test lets it go on. */
export function hold(): Hold {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  return { released, release };
}

/** One delta, a wait, or bytes that go out as they are. */
export type Piece = string | Hold | { raw: string };

export interface ScriptedCall {
  /** Part of a declared name, in any case and spelling. One that matches none is sent as it is. */
  tool: string;
  args?: JsonObject;
  /** In place of `args`, for arguments that are cut off or malformed. */
  rawArgs?: string;
  id?: string;
}

/** `input` includes `cachedInput`, and `output` includes `reasoning`. */
export interface Tokens {
  input: number;
  output: number;
  cachedInput: number;
  reasoning: number;
}

/** What a model says and how it arrives, in no provider's form. */
export interface FullReply {
  /** Shown only where the real provider would show it. */
  reasoning?: string | Piece[];
  /** A string streams word by word. */
  text?: string | Piece[];
  calls?: ScriptedCall[];
  signature?: string;
  refusal?: string;
  /** Sent after the content, in a response that began well. */
  error?: string;
  /** With `close`, `drop` and `hang` the wire format's own ending is never sent. */
  end?: 'output_limit' | 'close' | 'drop' | 'hang';
  /** Status 402 stands for the provider's own way of saying that there is no credit. */
  httpError?: Partial<HttpError> & { status: number };
  /** Holds back the headers too. */
  wait?: Hold;
  usage?: Partial<Tokens>;
  paceMs?: number;
  /** The size of each write. `Infinity` sends all that lies between two holds at once. */
  chunkBytes?: number;
  crlf?: boolean;
}

export type Reply = string | FullReply;

/** Leaves the request to the demo by returning nothing. */
export type Responder = (request: ChatRequest) => Reply | undefined | Promise<Reply | undefined>;
