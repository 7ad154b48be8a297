import { refuseIf } from '../errors';
import type { ProviderId } from '../models';
import type { Prompt, SentMessage } from '../request';
import { checkCallIds } from '../rules';
import type { Exchange } from '../wire';
import type { ChatBody } from './body';

/** Refuses what one provider forbids in this format, and says how its model will reason. */
type Dialect = (body: ChatBody, exchange: Exchange, messages: SentMessage[]) => Prompt['thinking'];

const COMMON_FIELDS = `model messages stream tools tool_choice parallel_tool_calls max_tokens n stop
  temperature top_p presence_penalty frequency_penalty response_format reasoning_effort metadata
  service_tier`;
const MISTRAL_FIELDS = `${COMMON_FIELDS} random_seed safe_prompt prediction prompt_mode
  prompt_cache_key document_image_limit document_page_limit`.split(/\s+/);
const GROQ_FIELDS = `${COMMON_FIELDS} max_completion_tokens reasoning_format include_reasoning seed
  user store stream_options`.split(/\s+/);

function unknownField({ messages }: ChatBody, { body }: Exchange, known: string[]) {
  if (messages.some((message) => 'reasoning_content' in message)) return 'reasoning_content';
  return Object.keys(body).find((field) => !known.includes(field));
}

const asksForEffort = ({ reasoning_effort: effort }: ChatBody) =>
  Boolean(effort) && effort !== 'none';

export const DIALECTS: Partial<Record<ProviderId, Dialect>> = {
  openai(body, { model }, messages) {
    refuseIf(model.has('responses-only'), 'This model is only supported in v1/responses.', {
      status: 404,
    });
    refuseIf(
      asksForEffort(body) && (body.tools.length > 0 || !model.has('reasons')),
      'reasoning_effort is not supported with this model or with tools. Use v1/responses.',
      { param: 'reasoning_effort' },
    );
    refuseIf(
      model.has('reasons') && body.max_tokens,
      "Unsupported parameter: 'max_tokens'. Use 'max_completion_tokens' instead.",
      { param: 'max_tokens' },
    );
    checkCallIds(messages, /^.{1,40}$/);
    return model.has('reasons') ? 'hidden' : 'off';
  },

  xai: () => 'hidden',

  // The test account's balance is low, and credit is checked against the longest possible answer.
  openrouter({ max_tokens, max_completion_tokens, reasoning }, { model }) {
    refuseIf(
      !max_tokens && !max_completion_tokens,
      `This request requires more credits, or fewer max_tokens. You requested up to ${model.outputTokens} tokens.`,
      { status: 402 },
    );
    const asked = reasoning && reasoning.enabled !== false && reasoning.effort !== 'none';
    return asked && model.has('reasons') ? 'shown' : 'off';
  },

  mistral(body, exchange, messages) {
    const param = unknownField(body, exchange, MISTRAL_FIELDS);
    refuseIf(param, 'Extra inputs are not permitted', { status: 422, param });
    checkCallIds(messages, /^[A-Za-z0-9]{9}$/);
    messages.forEach(({ role, text, calls }, index) => {
      refuseIf(
        role === 'assistant' && !text && calls.length === 0,
        'Assistant message must have either content or tool_calls.',
      );
      refuseIf(
        role === 'assistant' && index === messages.length - 1,
        'Expected last role User or Tool.',
      );
    });
    return asksForEffort(body) && exchange.model.has('reasons') ? 'shown' : 'off';
  },

  groq(body, exchange) {
    const field = unknownField(body, exchange, GROQ_FIELDS);
    refuseIf(field, `property '${field}' is unsupported`);
    refuseIf(
      body.reasoning_format && typeof body.include_reasoning === 'boolean',
      'cannot specify both `include_reasoning` and `reasoning_format`',
    );
    if (!exchange.model.has('reasons')) return 'off';
    const shown = exchange.model.id.includes('gpt-oss') || body.reasoning_format === 'parsed';
    return shown ? 'shown' : 'hidden';
  },

  deepseek({ thinking, tool_choice, tools, messages }) {
    if (thinking?.type === 'disabled') return 'off';
    refuseIf(
      tool_choice !== 'auto' && tool_choice !== 'none',
      'Thinking mode does not support this tool_choice',
    );
    refuseIf(
      tools.length > 0 &&
        messages.some(
          (sent) => sent.role === 'assistant' && typeof sent.reasoning_content !== 'string',
        ),
      'The `reasoning_content` in the thinking mode must be passed back to the API.',
    );
    return 'shown';
  },

  custom(body, { model }) {
    refuseIf(
      asksForEffort(body) && !model.has('reasons'),
      `"${model.id}" does not support thinking`,
    );
    return model.has('reasons') ? 'shown' : 'off';
  },
};
