import type { JsonObject } from '@consort/engine/core';
import { expect, test } from 'vitest';

import { ask, lastBody, lastRequest, providerAt, PROVIDERS, standIn } from './harness';

test.each([
  ['openai', { store: false, prompt_cache_key: 'chat-1' }],
  ['xai', { store: false, include: ['reasoning.encrypted_content'] }],
  ['anthropic', { cache_control: { type: 'ephemeral' }, max_tokens: 32_000 }],
  [
    'openrouter',
    { cache_control: { type: 'ephemeral' }, session_id: 'chat-1', max_tokens: 16_384 },
  ],
  ['mistral', { prompt_cache_key: 'chat-1' }],
])('%s is asked for %j by default', async (id, expected) => {
  await ask(id, { cacheKey: 'chat-1' });
  expect(lastBody()).toMatchObject(expected);
});

const gemini = (thinkingConfig: object) => ({ generationConfig: { thinkingConfig } });

test.each([
  ['openai', 'gpt-5.4', { reasoning: { effort: 'high', summary: 'auto' } }],
  ['anthropic', 'claude-opus-4-7', { output_config: { effort: 'high' } }],
  ['anthropic', 'claude-haiku-4-5', { thinking: { budget_tokens: 16_000 }, max_tokens: 32_000 }],
  ['google', 'gemini-3-flash-preview', gemini({ thinkingLevel: 'high' })],
  ['google', 'gemini-2.5-flash', gemini({ thinkingBudget: 16_384 })],
  ['openrouter', 'anthropic/claude-sonnet-4.6', { reasoning: { effort: 'high' } }],
  ['xai', 'grok-4.5', { reasoning: { effort: 'high' } }],
  ['mistral', 'mistral-small-latest', { reasoning_effort: 'high' }],
  ['groq', 'openai/gpt-oss-120b', { reasoning_effort: 'high' }],
  ['groq', 'qwen/qwen3-32b', { reasoning_format: 'parsed' }],
  ['deepseek', 'deepseek-v4-flash', { reasoning_effort: 'high' }],
  ['custom', 'stand-in', { reasoning_effort: 'high' }],
])('%s takes an effort for %s in its own form', async (id, modelId, expected) => {
  await ask(id, { model: { modelId }, effort: 'high' });
  expect(lastBody()).toMatchObject(expected);
});

test.each(PROVIDERS)('every model of %s answers at every effort, listed or not', async (id) => {
  standIn.script(() => 'Fine.');
  for (const listed of await providerAt(id).listModels())
    for (const model of [listed, { modelId: listed.modelId }])
      for (const effort of ['low', 'medium', 'high'] as const)
        expect(await ask(id, { model, effort })).toMatchObject({ text: 'Fine.', fault: undefined });
});

test('a refused summary is asked for only once, and the effort stays', async () => {
  const provider = providerAt('openai');
  const round = { model: { modelId: 'o3' }, effort: 'low' } as const;
  await ask('openai', round, provider);
  await ask('openai', round, provider);
  expect(standIn.refusals).toHaveLength(1);
  expect(lastBody().reasoning).toEqual({ effort: 'low' });
});

test('a refusal that names reasoning is retried once, and no other is', async () => {
  standIn.script(() => ({ httpError: { status: 400, message: 'Unknown field reasoning_effort' } }));
  expect((await ask('custom', { effort: 'low' })).fault?.code).toBe('invalid');
  expect(standIn.requests.map(({ body }: any) => body.reasoning_effort)).toEqual([
    'low',
    undefined,
  ]);
  standIn.script({ httpError: { status: 400, message: 'Bad image' } });
  await ask('custom', { effort: 'low' });
  expect(standIn.requests).toHaveLength(3);
});

const string = { type: 'string' };
const SCHEMAS: [given: JsonObject, sent: JsonObject][] = [
  [{}, { properties: {} }],
  [
    {
      $schema: 'http://json-schema.org/draft-07/schema#',
      type: ['object', 'null'],
      properties: {
        $schema: string,
        tags: { type: ['array', 'null'], default: { type: 'array' } },
        pair: { type: 'array', items: [string], required: true },
      },
      not: { required: ['tags', 'pair'] },
    },
    {
      properties: {
        $schema: string,
        tags: { type: ['array', 'null'], default: { type: 'array' }, items: {} },
        pair: { type: 'array', items: { anyOf: [string] } },
      },
    },
  ],
  [
    {
      oneOf: [
        { properties: { by: { const: 'id' }, id: string }, required: ['by', 'id'] },
        { properties: { by: { const: 'name' }, name: string }, required: ['by', 'name'] },
      ],
    },
    {
      properties: { by: { anyOf: [{ const: 'id' }, { const: 'name' }] }, id: string, name: string },
      required: ['by'],
    },
  ],
  [
    { $ref: '#/$defs/A', $defs: { A: { $ref: '#/$defs/A', properties: { a: string } } } },
    { properties: { a: string }, $defs: { A: { $ref: '#/$defs/A', properties: { a: string } } } },
  ],
];

test.each(PROVIDERS)('schemas that %s would refuse are reshaped, losing no field', async (id) => {
  const tools = SCHEMAS.map(([inputSchema], at) => ({
    name: `tool_${at}`,
    description: '',
    inputSchema,
  }));
  await ask(id, { tools });
  expect(lastRequest().tools.map(({ schema }) => schema)).toEqual(
    SCHEMAS.map(([, sent]) => ({ type: 'object', ...sent })),
  );
});
