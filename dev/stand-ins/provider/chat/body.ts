import { jsonObjectSchema } from '@consort/engine/core';
import { z } from 'zod/v4';

import { partsOf } from '../wire';

const partSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('thinking') }),
  z.object({
    type: z.literal('image_url'),
    image_url: z.union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)]),
  }),
  z.object({ type: z.literal('document_url'), document_url: z.string() }),
  z.object({ type: z.literal('file'), file: z.object({ file_data: z.string() }) }),
]);

const messageSchema = z.object({
  role: z.enum(['system', 'developer', 'user', 'assistant', 'tool']),
  content: partsOf(partSchema).nullish(),
  tool_calls: z
    .array(
      z.object({ id: z.string(), function: z.object({ name: z.string(), arguments: z.string() }) }),
    )
    .nullish(),
  tool_call_id: z.string().default(''),
  reasoning_content: z.string().nullish(),
  reasoning_details: z
    .array(z.object({ text: z.string().default(''), signature: z.string().nullish() }))
    .nullish(),
});

export const bodySchema = z.object({
  stream: z.literal(true),
  messages: z.array(messageSchema),
  tools: z
    .array(
      z.object({
        type: z.literal('function'),
        function: z.object({
          name: z.string(),
          description: z.string().default(''),
          parameters: jsonObjectSchema.default({ type: 'object' }),
        }),
      }),
    )
    .default([]),
  tool_choice: z
    .union([z.enum(['auto', 'none', 'required', 'any']), jsonObjectSchema])
    .default('auto'),
  max_tokens: z.int().positive().nullish(),
  max_completion_tokens: z.int().positive().nullish(),
  reasoning: z.object({ effort: z.string().optional(), enabled: z.boolean().optional() }).nullish(),
  reasoning_effort: z.string().nullish(),
  reasoning_format: z.string().nullish(),
  include_reasoning: z.boolean().nullish(),
  thinking: z.object({ type: z.string() }).nullish(),
});

export type ChatBody = z.infer<typeof bodySchema>;
export type ChatMessage = z.infer<typeof messageSchema>;
