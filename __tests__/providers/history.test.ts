import type { ModelMessage } from '@consort/engine/providers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ask, FORECAST, lastRequest, PROVIDERS, standIn, user } from './harness';

const text = fc.constantFrom('', ' \n', 'Words');
const callId = fc.constantFrom('a', 'toolu_01.x:y', 'c'.repeat(90));
const name = fc.constantFrom('get_forecast', 'made up.name', '');
const message: fc.Arbitrary<ModelMessage> = fc.oneof(
  fc.record({ role: fc.constant('system'), text }),
  text.map(user),
  fc.record({
    role: fc.constant('assistant'),
    text,
    calls: fc.uniqueArray(fc.record({ id: callId, name, args: fc.constant({}) }), {
      selector: ({ id }) => id,
    }),
  }),
  fc.record({
    role: fc.constant('tool'),
    results: fc.array(fc.record({ callId, name, text, isError: fc.boolean() }), { maxLength: 3 }),
  }),
);

test.each(PROVIDERS)('any history is made legal for %s', async (id) => {
  standIn.script(() => 'Fine.');
  await fc.assert(
    fc.asyncProperty(fc.array(message), async (messages) => {
      expect((await ask(id, { messages, tools: [FORECAST] })).fault).toBeUndefined();
    }),
    { seed: 7, numRuns: 30 },
  );
  expect(standIn.refusals).toEqual([]);
});

const UNANSWERED: ModelMessage = {
  role: 'assistant',
  text: '',
  calls: [{ id: 'a', name: 'get_forecast', args: { city: 'Oslo' } }],
};

test('a call with no result is said to have been interrupted', async () => {
  await ask('anthropic', { messages: [user('Hi'), UNANSWERED, user('Skip that')] });
  expect(lastRequest().messages.flatMap(({ results }) => results)).toMatchObject([
    { text: expect.stringContaining('interrupted') },
  ]);
});

test('a model without tools is told of earlier calls in words', async () => {
  const model = { modelId: 'stand-in/text-only', supportsTools: false };
  await ask('openrouter', { model, tools: [FORECAST], messages: [user('Hi'), UNANSWERED] });
  expect(lastRequest().tools).toEqual([]);
  expect(lastRequest().messages[1]).toMatchObject({
    calls: [],
    text: expect.stringContaining('get_forecast with {"city":"Oslo"}'),
  });
});

test('unreadable state is ignored', async () => {
  const state = { provider: 'openai', modelId: 'gpt-5.4', data: [{ type: 'call' }, 7] };
  await ask('openai', { messages: [user('Hi'), { ...UNANSWERED, state }] });
  expect(lastRequest().messages[1]?.calls).toMatchObject([{ args: { city: 'Oslo' } }]);
});

test('half an emoji is replaced, and text that spells one out is not', async () => {
  await ask('anthropic', { messages: [user(`\\ud83c 🌱 ${'🌱'.slice(0, 1)}`)] });
  expect(lastRequest().messages[0]?.text).toBe('\\ud83c 🌱 \ufffd');
});

const PHOTO = { mediaType: 'image/png', base64: btoa('\x89PNG\r\n\x1a\n') };
const PDF = { mediaType: 'application/pdf', base64: btoa('%PDF-1.7') };

test.each([
  ['openai', [PHOTO, PDF]],
  ['anthropic', [PHOTO, PDF]],
  ['google', [PHOTO, PDF]],
  ['openrouter', [PHOTO, PDF]],
  ['mistral', [PHOTO, PDF]],
  ['xai', [PHOTO]],
  ['custom', [PHOTO]],
  ['groq', []],
  ['deepseek', []],
])('%s is sent the files that it takes, and told of the rest', async (id, taken) => {
  const parts = [PHOTO, PDF].map((file) => ({ type: 'file' as const, name: 'plan', ...file }));
  await ask(id, { messages: [{ role: 'user', parts }] });
  expect(lastRequest().files).toEqual(taken);
  expect(lastRequest().messages[0]?.text.match(/cannot read/g) ?? []).toHaveLength(
    2 - taken.length,
  );
});
