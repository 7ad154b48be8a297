import type {
  LanguageModelV3,
  LanguageModelV3CallOptions,
  LanguageModelV3FunctionTool,
  LanguageModelV3Prompt,
  SharedV3ProviderMetadata,
} from '@ai-sdk/provider';

import type { JsonObject } from '../../core';
import type { Fetch } from '../../net';
import type { RoundPart } from '../chat/round-state';
import type { ChatOptions } from '../provider';

/** What a request can do without when the provider refuses it. */
export type Extra = 'summary' | 'reasoning' | 'state';

export interface DialectRequest extends ChatOptions {
  prompt: LanguageModelV3Prompt;
  tools: LanguageModelV3FunctionTool[];
  without: Extra[];
}

/** All that one provider does differently in a chat. */
export interface Dialect {
  languageModel(
    settings: { baseURL: string; apiKey: string; fetch: Fetch },
    modelId: string,
  ): LanguageModelV3;
  /** Reasoning, caching, storage and the output limit. */
  callOptions(request: DialectRequest): Partial<LanguageModelV3CallOptions>;
  /** Fields to set on the request body, where the provider's library has no option for them. */
  bodyFields?(body: JsonObject, request: DialectRequest): object;
  /** What later requests send back of a round. By default, reasoning only where it is signed. */
  keep?(parts: RoundPart[], finish?: SharedV3ProviderMetadata): RoundPart[];
  /** A finish reason and a clean close end the stream, with no end marker. */
  endsByClosing?: boolean;
  /** Reasoning may be left in the text, between `<think>` tags. */
  thinksInText?: boolean;
}
