import type { JsonObject } from '../core';
import type { Fetch } from '../net';
import type { ModelRef, ProviderState, Usage } from '../transcript';
import type { ModelInfo } from './model-info';

export type UserPart =
  | { type: 'text'; text: string }
  /** Anything but a text file, which is sent as text. */
  | { type: 'file'; name: string; mediaType: string; base64: string };

export interface ModelCall {
  /** Unique in its round. The adapter makes one where the provider sends none. */
  id: string;
  name: string;
  args: JsonObject;
}

export interface CallResult {
  callId: string;
  name: string;
  text: string;
  isError: boolean;
}

/** A history in no provider's form. Each adapter makes it legal for its own wire. */
export type ModelMessage =
  | { role: 'system'; text: string }
  | { role: 'user'; parts: UserPart[] }
  | { role: 'assistant'; text: string; calls: ModelCall[]; state?: ProviderState }
  | { role: 'tool'; results: CallResult[] };

export interface ToolDeclaration {
  /** Unique, and matches `^[A-Za-z_][A-Za-z0-9_-]{0,63}$`. */
  name: string;
  description: string;
  /** As the tool gave it. The adapter reshapes what its provider would refuse. */
  inputSchema: JsonObject;
}

export type ModelEvent =
  /** Deltas that arrive together may come as one event. */
  | { type: 'text'; text: string }
  | { type: 'reasoning'; text: string }
  /** A `broken` call must never run. Its `args` are empty, and `rawArgs` is what arrived. */
  | { type: 'call'; call: ModelCall; broken?: { cause: 'cut_off' | 'malformed'; rawArgs: string } }
  | {
      type: 'done';
      finish: 'answered' | 'calls' | 'output_limit' | 'refused';
      refusal?: string;
      usage?: Usage;
      state?: ProviderState;
    };

export type ReasoningEffort = 'low' | 'medium' | 'high';

export interface ChatOptions {
  /** With all that the model list said of it, where that is known. */
  model: ModelRef & Partial<ModelInfo>;
  /** The provider's own default when absent. */
  effort?: ReasoningEffort;
  /** Keeps the tools declared, so that caches and signatures hold, but lets none be called. */
  forbidCalls?: boolean;
  /** The same for every request of one chat or run. */
  cacheKey?: string;
}

/** All that the app and the server know of a model provider. Both calls throw only Faults. */
export interface Provider {
  /** Chat models only, from every page of the list. It fails for a wrong key, so it tests one. */
  listModels(signal?: AbortSignal): Promise<ModelInfo[]>;
  /** Ends with one `done` event, or throws. */
  streamChat(
    messages: ModelMessage[],
    tools: ToolDeclaration[],
    signal: AbortSignal,
    options: ChatOptions,
  ): AsyncIterable<ModelEvent>;
}

export interface ProviderAccess {
  /** A built-in id, `custom` or `custom:<endpoint id>`. */
  provider: string;
  apiKey?: string;
  /** Required for a custom endpoint. */
  baseUrl?: string;
  fetch: Fetch;
}
