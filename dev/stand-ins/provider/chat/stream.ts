import { isJsonObject } from '@consort/engine/core';

import { signThinking } from '../anthropic/thinking';
import type { ProviderId } from '../models';
import type { Tokens } from '../reply';
import type { Prompt } from '../request';
import { fragmentsOf, framesOf, newId, sse, textOf } from '../wire';
import type { Answer, Exchange, Frame } from '../wire';

const DONE = 'data: [DONE]\n\n';
const FINISH_REASONS = {
  answered: 'stop',
  calls: 'tool_calls',
  output_limit: 'length',
  refused: 'stop',
};

const reasoningDetails = (fields: object) => ({
  reasoning_details: [
    { type: 'reasoning.text', format: 'anthropic-claude-v1', index: 0, ...fields },
  ],
});

function reasoningDelta(provider: ProviderId, text: string): object {
  switch (provider) {
    case 'openrouter':
      return { content: '', reasoning: text, ...reasoningDetails({ text }) };
    case 'mistral':
      return { content: [{ type: 'thinking', thinking: [{ type: 'text', text }] }] };
    case 'deepseek':
      return { content: null, reasoning_content: text };
    default:
      return { reasoning: text };
  }
}

/** Mistral and Groq send a call whole, and Mistral leaves out its index. */
function callDeltas(provider: ProviderId, index: number, id: string, name: string, args: string) {
  if (provider === 'mistral') return [{ id, function: { name, arguments: args } }];
  const [first, ...rest] = provider === 'groq' ? [args] : ['', ...fragmentsOf(args)];
  return [
    { index, id, type: 'function', function: { name, arguments: first } },
    ...rest.map((fragment) => ({ index, function: { arguments: fragment } })),
  ];
}

function usageOf({ provider, model }: Exchange, { input, output, cachedInput, reasoning }: Tokens) {
  const cost = Math.max(0, (input * model.price[0] + output * model.price[1]) / 1e6);
  return {
    prompt_tokens: input,
    completion_tokens: provider === 'xai' ? output - reasoning : output,
    total_tokens: input + output,
    prompt_tokens_details: { cached_tokens: cachedInput },
    completion_tokens_details: { reasoning_tokens: reasoning },
    ...(provider === 'openrouter' && { cost }),
    ...(provider === 'deepseek' && {
      prompt_cache_hit_tokens: cachedInput,
      prompt_cache_miss_tokens: input - cachedInput,
    }),
  };
}

export function* streamChat(answer: Answer, exchange: Exchange, prompt: Prompt): Iterable<Frame> {
  const { reasoning = [], text, calls, refusal, error, finish } = answer;
  const { provider, model, body } = exchange;
  const head = {
    id: newId('chatcmpl-'),
    object: 'chat.completion.chunk',
    created: Math.floor(Date.now() / 1000),
    model: model.id,
  };
  const chunk = (delta: object, choice?: object, fields?: object) =>
    sse({ ...head, choices: [{ index: 0, delta, finish_reason: null, ...choice }], ...fields });
  const signs = provider === 'openrouter' && reasoning.length > 0;

  if (provider === 'openrouter') yield ': OPENROUTER PROCESSING\n\n';
  yield chunk({ role: 'assistant', content: '' });
  yield* framesOf(reasoning, (piece) => chunk(reasoningDelta(provider, piece)));
  if (signs) {
    const signature = signThinking(exchange, textOf(reasoning), prompt, answer.signature);
    yield chunk(reasoningDetails({ signature }));
  }
  yield* framesOf(text, (content) => chunk({ content }));
  if (refusal) yield chunk({ refusal });
  for (const [index, call] of calls.entries()) {
    const id = call.id ?? (provider === 'mistral' ? newId('', 9) : newId('call_'));
    if (signs) exchange.notary.reasonedCalls.add(id);
    for (const delta of callDeltas(provider, index, id, call.name, call.args)) {
      yield chunk({ tool_calls: [delta] });
    }
  }

  if (error && provider === 'openrouter') {
    yield chunk({ content: '' }, {}, { error: { code: 502, message: error } });
    yield DONE;
  } else if (error) {
    yield sse(
      { error: { message: error, type: 'server_error' } },
      provider === 'groq' ? 'error' : '',
    );
  }
  if (!finish) return;

  const finish_reason = FINISH_REASONS[finish];
  const usage = usageOf(exchange, answer.usage);
  if (provider === 'openrouter') {
    // It reports calls even when the output limit has cut them off.
    const reported = calls.length > 0 ? 'tool_calls' : finish_reason;
    yield chunk({}, { finish_reason: reported, native_finish_reason: finish_reason }, { usage });
  } else if (provider === 'mistral') {
    yield chunk({ content: '' }, { finish_reason }, { usage });
  } else if (provider === 'groq') {
    yield chunk({}, { finish_reason }, { usage, x_groq: { usage } });
  } else {
    yield chunk({}, { finish_reason });
    const { stream_options: options } = body;
    if (isJsonObject(options) && options.include_usage) yield sse({ ...head, choices: [], usage });
  }
  yield DONE;
}
