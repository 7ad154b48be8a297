import { modelInfoSchema } from '@consort/engine/providers';
import { expect, test } from 'vitest';

import { answering, providerAt } from './harness';

test.each([
  ['openai', ['gpt-5.4', 'gpt-5.4-pro', 'o3', 'gpt-4o']],
  ['anthropic', ['claude-sonnet-4-6', 'claude-opus-4-7', 'claude-fable-5-1', 'claude-haiku-4-5']],
  ['google', ['gemini-3-flash-preview', 'gemini-2.5-flash', 'gemini-2.0-flash']],
  [
    'openrouter',
    [
      'anthropic/claude-sonnet-4.6',
      'openrouter/auto',
      'stand-in/text-only',
      'stand-in/small-context',
    ],
  ],
  ['xai', ['grok-4.5', 'grok-4.20-reasoning']],
  [
    'mistral',
    ['mistral-small-latest', 'mistral-small-2603', 'mistral-large-latest', 'mistral-large-2512'],
  ],
  ['groq', ['openai/gpt-oss-120b', 'qwen/qwen3-32b', 'llama-3.3-70b-versatile']],
  ['deepseek', ['deepseek-v4-flash']],
  ['custom:home', ['stand-in', 'stand-in-small']],
])('%s lists the chat models of every page', async (provider, ids) => {
  const models = modelInfoSchema.array().parse(await providerAt(provider).listModels());
  expect(models).toMatchObject(ids.map((modelId) => ({ provider, modelId })));
});

test('a list gives what it knows of capabilities, context and price, and no more', async () => {
  const [sonnet, router, textOnly, free] = await providerAt('openrouter').listModels();
  expect(sonnet).toMatchObject({
    displayName: 'Anthropic: Claude Sonnet 4.6',
    supportsTools: true,
    takesPdfs: true,
    reasoning: 'effort',
    contextTokens: 1_000_000,
    maxOutputTokens: 64_000,
    price: { input: 3, output: 15, cachedInput: 0.3 },
  });
  expect(router?.price).toBeUndefined();
  expect(textOnly).toMatchObject({ supportsTools: false, takesImages: false, reasoning: 'none' });
  expect(free?.price).toEqual({ input: 0, output: 0 });
  const claudes = await providerAt('anthropic').listModels();
  expect(claudes.map(({ reasoning }) => reasoning)).toEqual([
    'adaptive',
    'adaptive',
    'adaptive',
    'budget',
  ]);
  const [gpt] = await providerAt('openai').listModels();
  expect([gpt?.price, gpt?.contextTokens]).toEqual([undefined, undefined]);
});

/** A local server that lists `ids`, and gives `answer` at one path of its own API. */
function listLocal(owned_by: string, ids: string[], path: string, answer: object, status = 200) {
  const routes: Record<string, Response> = {
    '/v1/models': Response.json({ data: ids.map((id) => ({ id, owned_by })) }),
    [path]: Response.json(answer, { status }),
  };
  const fetch = (url: any) => Promise.resolve(routes[new URL(url).pathname]!);
  return providerAt('custom', { baseUrl: 'http://127.0.0.1/v1', fetch }).listModels();
}

test("Ollama's capabilities are read where it offers them", async () => {
  const models = [
    { name: 'gemma3:4b', capabilities: ['completion', 'vision'] },
    { name: 'vectors:1b', capabilities: ['embedding'] },
  ];
  const ids = models.map(({ name }) => name);
  expect(await listLocal('library', ids, '/api/tags', { models })).toMatchObject([
    { modelId: 'gemma3:4b', supportsTools: false, takesImages: true, reasoning: 'none' },
  ]);
  expect(await listLocal('library', ids, '/api/tags', {}, 403)).toHaveLength(2);
});

test("LM Studio's loaded context counts before the model's largest", async () => {
  const model = {
    key: 'qwen',
    max_context_length: 131_072,
    loaded_instances: [{ config: { context_length: 8192 } }],
    capabilities: { vision: false, trained_for_tool_use: true },
  };
  expect(
    await listLocal('organization_owner', ['qwen'], '/api/v1/models', { models: [model] }),
  ).toMatchObject([{ contextTokens: 8192, takesImages: false, supportsTools: true }]);
});

test("llama.cpp's public list does not pass a wrong key", async () => {
  const ids = ['/models/qwen3-8b.gguf'];
  await expect(listLocal('llamacpp', ids, '/props', {}, 401)).rejects.toMatchObject({
    code: 'key_rejected',
  });
  expect(
    await listLocal('llamacpp', ids, '/props', { modalities: { vision: false } }),
  ).toMatchObject([{ displayName: 'qwen3-8b', takesImages: false }]);
});

test.each([
  [{ data: null }, []],
  [[{ id: 'a' }], ['a']],
  [{ data: [null, 7, {}, { id: 'a', max_model_len: null }, { id: 'a' }] }, ['a']],
])('the odd list %j is read', async (body, ids) => {
  const models = await providerAt('custom', answering(body)).listModels();
  expect(models.map(({ modelId }) => modelId)).toEqual(ids);
});

test('a list whose pages never end is given up', async () => {
  const access = answering({ models: [], nextPageToken: 'again' });
  await expect(providerAt('google', access).listModels()).rejects.toMatchObject({
    code: 'bad_response',
  });
});

test('a fine-tuned OpenAI model is described by its base model, whatever its suffix', async () => {
  const modelId = 'ft:gpt-4o-2024-08-06:shed:research:A1';
  const models = await providerAt('openai', answering({ data: [{ id: modelId }] })).listModels();
  expect(models).toMatchObject([{ modelId, reasoning: 'none' }]);
});
