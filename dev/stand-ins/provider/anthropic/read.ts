import { jsonObjectSchema } from '@consort/engine/core';
import { z } from 'zod/v4';

import { refuseIf } from '../errors';
import { addResult, addText, continueAs, type Prompt, type SentMessage } from '../request';
import { checkCallIds } from '../rules';
import { parseBody, partsOf, type Exchange } from '../wire';
import { checkThinking, checkThinkingIsKept, CLAUDE_CALL_ID } from './thinking';

const SMALLEST_BUDGET = 1024;
const MOST_CACHE_MARKERS = 4;
const BINDING_BETA = 'thinking-binding-controls-2026-08-01';

const cacheable = z.object({ cache_control: z.object({ type: z.literal('ephemeral') }).nullish() });

const textBlock = cacheable.extend({
  type: z.literal('text'),
  text: z.string().regex(/\S/, 'text content blocks must contain non-whitespace text'),
});

const fileBlock = cacheable.extend({
  type: z.enum(['image', 'document']),
  source: z.object({ media_type: z.string(), data: z.string() }),
});

const block = z.discriminatedUnion('type', [
  textBlock,
  fileBlock,
  z.object({ type: z.literal('thinking'), thinking: z.string(), signature: z.string() }),
  z.object({ type: z.literal('redacted_thinking'), data: z.string() }),
  cacheable.extend({
    type: z.literal('tool_use'),
    id: z.string(),
    name: z.string(),
    input: jsonObjectSchema,
  }),
  cacheable.extend({
    type: z.literal('tool_result'),
    tool_use_id: z.string(),
    content: z
      .union([
        z.string(),
        z.array(textBlock).transform((all) => all.map(({ text }) => text).join('')),
      ])
      .default(''),
  }),
]);

const bodySchema = cacheable.extend({
  stream: z.literal(true),
  max_tokens: z.int().positive(),
  system: partsOf(textBlock).default([]),
  messages: z.array(
    z.object({
      role: z.enum(['user', 'assistant']),
      content: partsOf(block).refine((all) => all.length, 'messages must have non-empty content'),
    }),
  ),
  tools: z
    .array(
      cacheable.extend({
        name: z.string(),
        description: z.string().default(''),
        input_schema: jsonObjectSchema,
      }),
    )
    .default([]),
  tool_choice: z.object({ type: z.enum(['auto', 'any', 'tool', 'none']) }).optional(),
  thinking: z
    .object({
      type: z.enum(['adaptive', 'enabled', 'disabled']),
      display: z.enum(['summarized', 'omitted']).optional(),
      budget_tokens: z.int().default(0),
      block_binding: z.object({ prefix_mismatch_behavior: z.string() }).optional(),
    })
    .prefault({ type: 'disabled' }),
});

type Body = z.infer<typeof bodySchema>;

function checkSettings({ model, headers }: Exchange, body: Body): void {
  const { type, budget_tokens, block_binding } = body.thinking;
  refuseIf(
    body.max_tokens > model.outputTokens,
    `max_tokens: ${body.max_tokens} > ${model.outputTokens}, the most for ${model.id}`,
  );
  refuseIf(
    (type === 'adaptive' && !model.has('adaptive-thinking')) ||
      (type === 'enabled' && !model.has('budget-thinking')),
    `"thinking.type.${type}" is not supported for this model.`,
  );
  refuseIf(
    type === 'enabled' && (budget_tokens < SMALLEST_BUDGET || budget_tokens >= body.max_tokens),
    `thinking.budget_tokens must be at least ${SMALLEST_BUDGET} and less than max_tokens.`,
  );
  refuseIf(
    block_binding && !headers['anthropic-beta']?.includes(BINDING_BETA),
    'thinking.block_binding: Extra inputs are not permitted',
  );
  const markable = [
    body,
    ...body.system,
    ...body.tools,
    ...body.messages.flatMap(({ content }) => content),
  ];
  refuseIf(
    markable.filter((item) => 'cache_control' in item && item.cache_control).length >
      MOST_CACHE_MARKERS,
    `A maximum of ${MOST_CACHE_MARKERS} blocks with cache_control may be provided.`,
  );
}

/** Models that still take a budget show their thinking unasked. Later ones have to be asked. */
function thinkingOf({ model }: Exchange, { type, display }: Body['thinking']): Prompt['thinking'] {
  if (type === 'disabled') return 'off';
  const shown = display ? display === 'summarized' : model.has('budget-thinking');
  return shown ? 'shown' : 'hidden';
}

export function readAnthropic(exchange: Exchange): Prompt {
  const body = parseBody(bodySchema, exchange);
  checkSettings(exchange, body);
  const system = body.system.map(({ text }) => text).join('\n\n');
  const tools = body.tools.map(({ name, description, input_schema }) => ({
    name,
    description,
    schema: input_schema,
  }));
  const dropsUnbound = body.thinking.block_binding?.prefix_mismatch_behavior === 'drop_block';
  const messages: SentMessage[] = [];
  const startWithThinking = new Set<SentMessage>();

  for (const { role, content } of body.messages) {
    for (const part of content) {
      if (part.type === 'tool_result') {
        addResult(messages, part.tool_use_id, part.content);
        continue;
      }
      const message = continueAs(messages, role);
      if (part.type === 'text') {
        addText(message, part.text);
      } else if (part.type === 'tool_use') {
        message.calls.push({ id: part.id, name: part.name, args: part.input });
      } else if (part.type === 'thinking') {
        const prefix = { system, tools, messages: messages.slice(0, -1) };
        checkThinking(exchange, part.thinking, part.signature, dropsUnbound ? undefined : prefix);
        if (!message.text && message.calls.length === 0) startWithThinking.add(message);
      } else if (part.type !== 'redacted_thinking') {
        message.files.push({ mediaType: part.source.media_type, base64: part.source.data });
      }
    }
  }

  const thinking = thinkingOf(exchange, body.thinking);
  if (thinking !== 'off') checkThinkingIsKept(exchange, messages, startWithThinking);
  checkCallIds(messages, CLAUDE_CALL_ID);
  return { system, messages, tools, thinking, callsAllowed: body.tool_choice?.type !== 'none' };
}
