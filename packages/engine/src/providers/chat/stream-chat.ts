import { Fault, type JsonObject } from '../../core';
import type { Fetch } from '../../net';
import { connect } from '../connection';
import type { Dialect, DialectRequest, Extra } from '../dialects/dialect';
import { loadDialect } from '../dialects/load-dialect';
import type {
  ChatOptions,
  ModelEvent,
  ModelMessage,
  ProviderAccess,
  ToolDeclaration,
} from '../provider';
import { Deltas } from './deltas';
import { Exchange } from './exchange';
import type { ModelCache } from './model-cache';
import { promptOf } from './prompt';
import { endRound } from './round-end';
import { RoundOutput } from './round-output';
import { functionToolOf } from './tool-schema';

interface Chat extends ChatOptions {
  messages: ModelMessage[];
  tools: ToolDeclaration[];
}

/** The ways of asking for reasoning that each model refused, so that later rounds skip them. */
export type Refusals = Map<string, Extra[]>;

function requestOf({ messages, tools, ...options }: Chat, without: Extra[]): DialectRequest {
  return {
    ...options,
    without,
    prompt: promptOf(messages, options.model, !without.includes('state')),
    tools: options.model.supportsTools === false ? [] : tools.map(functionToolOf),
  };
}

async function openStream(
  models: ModelCache,
  dialect: Dialect,
  exchange: Exchange,
  request: DialectRequest,
) {
  const fetch: Fetch = (url, init) => {
    const json = init?.body as string;
    if (!dialect.bodyFields) return exchange.send(url, init?.headers, json);
    const body = JSON.parse(json) as JsonObject;
    const amended = JSON.stringify({ ...body, ...dialect.bodyFields(body, request) });
    return exchange.send(url, init?.headers, amended);
  };
  const { prompt, tools, forbidCalls } = request;
  const model = models.getModel(exchange.connection, dialect, request.model.modelId);
  models.registerFetch(exchange.signal, fetch);
  const { stream } = await model.doStream({
    abortSignal: exchange.signal,
    prompt,
    tools,
    toolChoice: forbidCalls && tools.length > 0 ? { type: 'none' } : undefined,
    ...dialect.callOptions(request),
  });
  return stream.getReader();
}

/**
 * One round. Calls are held back until the stream has ended well, so none from a failed round runs.
 * Each extra that the provider refuses is left out of one more try.
 */
export async function* streamChat(
  access: ProviderAccess,
  asked: Chat,
  stop: AbortSignal,
  refusals: Refusals,
  models: ModelCache,
): AsyncGenerator<ModelEvent> {
  const connection = connect(access);
  const dialect = await loadDialect(connection.kind);
  // State belongs to the provider that the request goes to, whatever the model record says.
  const chat = { ...asked, model: { ...asked.model, provider: access.provider } };
  const setting = `${chat.model.modelId} ${chat.effort}`;
  let without = refusals.get(setting) ?? [];

  while (!stop.aborted) {
    const exchange = new Exchange(connection, stop);
    try {
      const reader = await openStream(models, dialect, exchange, requestOf(chat, without));
      // What was refused along with state is about this history, and not about the model.
      if (!without.includes('state')) refusals.set(setting, without);
      const output = new RoundOutput(exchange.wire);
      const deltas = new Deltas(dialect.thinksInText);
      for (;;) {
        const { value: part } = await reader.read();
        if (stop.aborted) throw new Fault('stopped');
        if (!part) break;
        if (part.type === 'error' && !isAboutTheEnding(part.error)) throw exchange.faultOf();
        output.take(part);
        for (const delta of deltas.of(part)) yield delta;
      }
      const ending = endRound(output, exchange, dialect, chat.model);
      exchange.close();
      yield* ending;
      return;
    } catch (error) {
      const refused = exchange.refusedExtras.find((extra) => !without.includes(extra));
      if (!refused) throw exchange.faultOf(error);
      without = [...without, refused];
    } finally {
      exchange.close();
    }
  }
  throw new Fault('stopped');
}

/** The libraries disagree on how a stream must end, so `endRound` alone judges that. */
function isAboutTheEnding(error: unknown): boolean {
  return error instanceof Error && error.name === 'AI_InvalidResponseDataError';
}
