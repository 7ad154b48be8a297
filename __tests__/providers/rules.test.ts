import { costOf, parseEndpoint, pickDefaultModel, takesMediaType } from '@consort/engine/providers';
import { expect, test } from 'vitest';

test.each([
  ['https://llm.example/api/v4', 'https://llm.example/api/v4'],
  ['https://llm.example/api/v4/', 'https://llm.example/api/v4'],
  ['  https://llm.example/api/v4 ', 'https://llm.example/api/v4'],
  ['https://llm.example/api/v4/chat/completions', 'https://llm.example/api/v4'],
  ['HTTPS://LLM.example/v1/models/', 'https://llm.example/v1'],
  ['https://llm.example/chat/completions', 'https://llm.example'],
  ['nas.local:11434', 'http://nas.local:11434/v1'],
])(
  'field case 13: the endpoint %j is at %s, also when its chat address is typed back in',
  (typed, baseUrl) => {
    const chatUrl = `${baseUrl}/chat/completions`;
    expect(parseEndpoint(typed)).toMatchObject({
      baseUrl,
      chatUrl,
      schemeProposed: !typed.includes('//'),
    });
    expect(parseEndpoint(chatUrl)).toMatchObject({ baseUrl });
  },
);

test('an address that is none says why', () => {
  expect(parseEndpoint('ftp://llm.example')).toEqual({ problem: 'scheme' });
});

test.each([
  ['openai', ['gpt-3.5-turbo', 'gpt-4.1', 'gpt-5.4-pro', 'gpt-5.4', 'gpt-5'], 'gpt-5.4'],
  [
    'anthropic',
    ['claude-opus-4-7', 'claude-sonnet-4-20250514', 'claude-sonnet-4-6'],
    'claude-sonnet-4-6',
  ],
  ['google', ['gemini-2.5-flash', 'gemini-3.5-flash-lite', 'gemini-3.5-flash'], 'gemini-3.5-flash'],
  ['custom:home', ['no-tools', 'qwen', 'llama'], 'qwen'],
  ['custom:home', ['no-tools'], 'no-tools'],
  ['groq', [], undefined],
])('the default of %s among %j is %s', (provider, ids, expected) => {
  const models = ids.map((modelId) => ({
    provider,
    modelId,
    displayName: modelId,
    supportsTools: modelId !== 'no-tools',
    fetchedAt: 0,
  }));
  expect(pickDefaultModel(models)?.modelId).toBe(expected);
});

test.each([
  ['openai', {}, 'application/pdf', true],
  ['openai', { takesImages: false }, 'image/jpeg', false],
  ['openai', {}, 'image/heic', false],
  ['deepseek', {}, 'image/jpeg', false],
  ['deepseek', {}, 'application/ld+json', true],
  ['groq', { takesImages: true }, 'image/png', true],
  ['xai', { takesImages: true }, 'image/webp', false],
])('whether a model of %s with %j takes %s: %s', (provider, facts, mediaType, expected) => {
  expect(takesMediaType({ provider, modelId: 'any', ...facts }, mediaType)).toBe(expected);
});

test('a reported cost comes first, and no price is made up', () => {
  const usage = { input: 4e6, cachedInput: 2e6, cacheWrite: 1e6, output: 1e6, reasoning: 5e5 };
  const price = { input: 2, output: 10 };
  expect(costOf(usage)).toBeUndefined();
  expect(costOf(usage, price)).toBe(18);
  expect(costOf(usage, { ...price, cachedInput: 0.25, cacheWrite: 2.5 })).toBe(15);
  expect(costOf({ ...usage, costUsd: 0 }, price)).toBe(0);
});
