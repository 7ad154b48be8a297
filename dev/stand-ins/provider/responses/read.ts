import { jsonObjectSchema } from '@consort/engine/core';
import { z } from 'zod/v4';

import { Refusal, refuseIf } from '../errors';
import { addResult, addText, continueAs, messageOf } from '../request';
import type { Prompt, SentMessage } from '../request';
import { checkCallIds } from '../rules';
import { fileAt, parseBody, partsOf, requireObject, type Exchange } from '../wire';

export const ENCRYPTED_REASONING = 'reasoning.encrypted_content';

const SMALLEST_OUTPUT_LIMIT = 16;
const CALL_ID = /^.{1,64}$/;

const partSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['input_text', 'output_text']), text: z.string() }),
  z.object({ type: z.literal('input_image'), image_url: z.string() }),
  z.object({ type: z.literal('input_file'), file_data: z.string() }),
]);

const itemSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message').optional(),
    role: z.enum(['system', 'developer', 'user', 'assistant']),
    content: partsOf(partSchema, 'input_text'),
  }),
  z.object({
    type: z.literal('reasoning'),
    id: z.string().optional(),
    summary: z.array(z.object({ text: z.string() })),
    encrypted_content: z.string().nullish(),
  }),
  z.object({ type: z.literal('item_reference'), id: z.string() }),
  z.object({
    type: z.literal('function_call'),
    call_id: z.string(),
    name: z.string(),
    arguments: z.string(),
  }),
  z.object({ type: z.literal('function_call_output'), call_id: z.string(), output: z.string() }),
]);

const bodySchema = z.object({
  stream: z.literal(true),
  instructions: z.string().nullish(),
  input: z.array(itemSchema),
  tools: z
    .array(
      z.object({
        type: z.literal('function'),
        name: z.string(),
        description: z.string().default(''),
        parameters: jsonObjectSchema,
      }),
    )
    .default([]),
  include: z.array(z.string()).nullish(),
  reasoning: z.object({ effort: z.string().nullish(), summary: z.string().nullish() }).nullish(),
  max_output_tokens: z.int().min(SMALLEST_OUTPUT_LIMIT).nullish(),
});

type Item = z.infer<typeof itemSchema>;

function thinkingOf(
  { provider, model }: Exchange,
  { reasoning, include }: z.infer<typeof bodySchema>,
): Prompt['thinking'] {
  const unsupported = (param: string, sent: unknown) =>
    refuseIf(sent, `Unsupported parameter: '${param}' is not supported with this model.`, {
      param,
    });
  if (!model.has('reasons')) {
    unsupported('reasoning', reasoning);
    unsupported(ENCRYPTED_REASONING, include?.includes(ENCRYPTED_REASONING));
    return 'off';
  }
  unsupported('reasoning.effort', model.has('no-effort') && reasoning?.effort);
  unsupported('reasoning.effort', provider === 'xai' && reasoning?.effort === 'none');
  refuseIf(
    model.has('needs-verification') && reasoning?.summary,
    'Your organization must be verified to generate reasoning summaries.',
    { param: 'reasoning.summary', code: 'unsupported_value' },
  );
  return provider === 'xai' || reasoning?.summary ? 'shown' : 'hidden';
}

function notStored(id = ''): Refusal {
  const message = `Item with id '${id}' not found. Items are not persisted when store is false.`;
  return new Refusal(message, { status: 404, param: 'input' });
}

function checkReasoning(
  { notary }: Exchange,
  { id, encrypted_content }: Extract<Item, { type: 'reasoning' }>,
  next?: Item,
): void {
  if (!encrypted_content) throw notStored(id);
  refuseIf(
    !notary.signed('reasoning', encrypted_content),
    `The encrypted content for item ${id} could not be verified.`,
    { code: 'invalid_encrypted_content' },
  );
  refuseIf(
    !next || !(next.type === 'function_call' || ('role' in next && next.role === 'assistant')),
    `Item '${id}' of type 'reasoning' was provided without its required following item.`,
    { param: 'input' },
  );
}

function addContent(message: SentMessage, content: z.infer<typeof partSchema>[]): SentMessage {
  for (const part of content) {
    if ('text' in part) addText(message, part.text);
    else message.files.push(fileAt('image_url' in part ? part.image_url : part.file_data));
  }
  return message;
}

export function readResponses(exchange: Exchange): Prompt {
  const body = parseBody(bodySchema, exchange);
  const system = messageOf('user', { text: body.instructions ?? '' });
  const messages: SentMessage[] = [];
  body.input.forEach((item, index) => {
    if (item.type === 'item_reference') throw notStored(item.id);
    if (item.type === 'reasoning') {
      checkReasoning(exchange, item, body.input[index + 1]);
    } else if (item.type === 'function_call') {
      const args = requireObject(item.arguments, 'The arguments of a call');
      continueAs(messages, 'assistant').calls.push({ id: item.call_id, name: item.name, args });
    } else if (item.type === 'function_call_output') {
      addResult(messages, item.call_id, item.output);
    } else if (item.role === 'user') {
      messages.push(addContent(messageOf('user'), item.content));
    } else {
      addContent(
        item.role === 'assistant' ? continueAs(messages, 'assistant') : system,
        item.content,
      );
    }
  });
  checkCallIds(messages, CALL_ID);
  return {
    system: system.text,
    messages,
    tools: body.tools.map(({ name, description, parameters }) => ({
      name,
      description,
      schema: parameters,
    })),
    callsAllowed: exchange.body.tool_choice !== 'none',
    thinking: thinkingOf(exchange, body),
  };
}
