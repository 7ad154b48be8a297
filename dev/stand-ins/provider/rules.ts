import { Refusal, refuseIf } from './errors';
import { makerOf, MODELS, type Model, type ProviderId } from './models';
import { promptTokens, type Prompt, type SentMessage } from './request';
import { checkTools } from './tool-rules';
import type { Exchange } from './wire';

const PENALTIES = ['presence_penalty', 'frequency_penalty'];
const SAMPLING = ['temperature', 'top_p', 'top_k', ...PENALTIES];

export function findModel(provider: ProviderId, id: unknown): Model {
  // Mistral lists each model a second time, under its dated name.
  const model = MODELS[provider].find(
    (listed) => listed.id === id || (provider === 'mistral' && listed.name === id),
  );
  if (model) return model;
  // xAI answers with the status and code that it gives a wrong key.
  const details = provider === 'xai' ? {} : { status: 404, code: 'model_not_found' };
  throw new Refusal(`Model not found: ${String(id)}`, details);
}

function checkCallsAreAnswered(messages: SentMessage[]): void {
  messages.forEach(({ calls, results }, index) => {
    const answers = messages[index + 1]?.results ?? [];
    for (const { id } of calls) {
      refuseIf(
        answers.filter(({ callId }) => callId === id).length !== 1,
        `Tool call ${id} must be followed immediately by exactly one result.`,
      );
    }
    for (const { callId } of results) {
      refuseIf(
        !messages[index - 1]?.calls.some(({ id }) => id === callId),
        `Tool result ${callId} answers no call in the previous message.`,
      );
    }
  });
}

/** Clients tell this refusal from others by its wording, so each provider's own is kept. */
function tooLong({ provider, model }: Exchange, tokens: number): Refusal {
  const limit = model.contextTokens;
  const wording: Partial<Record<ProviderId, string>> = {
    anthropic: `prompt is too long: ${tokens} tokens > ${limit} maximum`,
    google: `The input token count (${tokens}) exceeds the maximum number of tokens allowed (${limit}).`,
    xai: `This model's maximum prompt length is ${limit} but the request contains ${tokens} tokens.`,
  };
  return new Refusal(
    wording[provider] ??
      `This model's maximum context length is ${limit} tokens. However, you requested ${tokens} tokens.`,
    provider === 'openai' || provider === 'groq' ? { code: 'context_length_exceeded' } : {},
  );
}

function checkSize(exchange: Exchange, prompt: Prompt): void {
  const { contextTokens, tokensPerMinute = Infinity } = exchange.model;
  const tokens = promptTokens(prompt);
  if (tokens > contextTokens) throw tooLong(exchange, tokens);
  refuseIf(
    tokens > tokensPerMinute,
    `Request too large on tokens per minute (TPM): Limit ${tokensPerMinute}, Requested ${tokens}.`,
    { status: 413, code: 'rate_limit_exceeded' },
  );
}

function checkAbilities({ provider, model, body }: Exchange, { messages, tools }: Prompt): void {
  const status = provider === 'openrouter' ? 404 : 400;
  refuseIf(model.has('no-tools') && tools.length, `${model.id} does not support tool use.`, {
    status,
  });
  refuseIf(
    model.has('no-vision') && messages.some(({ files }) => files.length),
    `${model.id} does not support image input.`,
    { status },
  );
  refuseIf(
    model.has('no-prefill') && messages.at(-1)?.role === 'assistant',
    'This model does not support prefill. The conversation must end with a user message.',
  );
  const refused = model.has('no-sampling') ? SAMPLING : provider === 'xai' ? PENALTIES : [];
  const param = refused.find((name) => name in body);
  refuseIf(param, `Unsupported parameter: '${param}' is not supported with this model.`, { param });
}

/** The rules that do not depend on the wire format. */
export function checkPrompt(exchange: Exchange, prompt: Prompt): void {
  refuseIf(prompt.messages.length === 0, 'At least one message is required.');
  checkAbilities(exchange, prompt);
  checkTools(makerOf(exchange.provider, exchange.model), prompt.tools);
  checkCallsAreAnswered(prompt.messages);
  checkSize(exchange, prompt);
}

export function checkCallIds(messages: SentMessage[], pattern: RegExp): void {
  const ids = messages.flatMap(({ calls }) => calls.map(({ id }) => id));
  for (const id of ids) {
    refuseIf(!pattern.test(id), `Tool call id '${id}' does not match ${pattern.source}.`);
  }
  refuseIf(new Set(ids).size < ids.length, 'Tool call ids must be unique.');
}
