import { describe, expect, test } from 'vitest';

import {
  assistant,
  chat,
  eventsOf,
  expectAccepted,
  expectRefused,
  manyTools,
  standIn,
  testRefusals,
  user,
} from './raw-provider';

const tool = (name = 'lookup', schema = {}) => ({
  type: 'function',
  function: { name, parameters: { type: 'object', ...schema } },
});
const calling = (id: string, more?: object) =>
  assistant(null, { tool_calls: [{ id, function: { name: 'lookup', arguments: '{}' } }], ...more });
const result = (id: string) => ({ role: 'tool', tool_call_id: id, content: 'found' });
const round = (id: string, more?: object) => ({
  messages: [user(), calling(id, more), result(id)],
});
const afterAnswer = (content: string, more?: object) => ({
  messages: [user(), assistant(content, more), user()],
});
const photo = {
  messages: [user([{ type: 'image_url', image_url: { url: 'data:image/png;base64,AAAA' } }])],
};
const long = { messages: [user('word '.repeat(10_000))] };
const tools = [tool()];

describe('OpenAI', () => {
  const openai = chat('openai');
  testRefusals(openai, [
    ['tools together with reasoning', { tools, reasoning_effort: 'low' }, /reasoning_effort/],
    ['a model that only Responses serves', { model: 'gpt-5.4-pro' }, /v1\/responses/, 404],
    ['max_tokens on a reasoning model', { max_tokens: 100 }, /max_completion_tokens/],
    ['a call id of 41 characters', round('a'.repeat(41)), /call id/],
    ['a call with no result', { messages: [user(), calling('a'), user()] }, /one result/],
    [
      'a result that comes late',
      { messages: [user(), calling('a'), user(), result('a')] },
      /immediately/,
    ],
    ['a result with no call', { messages: [user(), result('a')] }, /answers no call/],
    ['a tool name in Chinese', { tools: [tool('书房')] }, /Tool name/],
    ['a tool name of 65 characters', { tools: [tool('a'.repeat(65))] }, /Tool name/],
    ['129 tools', { tools: manyTools(129, tool) }, /at most 128/],
    [
      'an array with no items',
      { tools: [tool('a', { properties: { tags: { anyOf: [{ type: 'array' }] } } })] },
      /missing items/,
    ],
  ]);

  test.each(['oneOf', 'anyOf', 'allOf', 'enum', 'const', 'not'])(
    'refuses %s at the root of a schema',
    (keyword) => expectRefused(openai({ tools: [tool('a', { [keyword]: [] })] }), /top level/),
  );

  test('takes a request that is at every limit', () =>
    expectAccepted(
      openai({ ...round('a'.repeat(40)), tools: [tool('a'.repeat(64)), ...manyTools(127, tool)] }),
    ));
});

describe('Mistral', () => {
  testRefusals(chat('mistral'), [
    ['store', { store: false }, /store/, 422],
    ['max_completion_tokens', { max_completion_tokens: 100 }, /max_completion_tokens/, 422],
    ['reasoning_content', afterAnswer('So', { reasoning_content: '' }), /reasoning_content/, 422],
    ['a call id that is not 9 letters or digits', round('call_1234'), /call id/],
    ['an empty assistant message', afterAnswer(''), /either content or tool_calls/],
    [
      'a history that ends with the assistant',
      { messages: [user(), assistant('So')] },
      /last role/,
    ],
  ]);
  test('takes its own kind of call id', () => expectAccepted(chat('mistral')(round('abcDEF123'))));
});

describe('Groq', () => {
  testRefusals(chat('groq'), [
    [
      'a field that it does not know',
      { reasoning: { effort: 'low' } },
      /'reasoning' is unsupported/,
    ],
    ['reasoning_content', afterAnswer('So', { reasoning_content: '' }), /reasoning_content/],
    [
      'both ways to ask for reasoning',
      { reasoning_format: 'parsed', include_reasoning: true },
      /both/,
    ],
    ["more than a minute's tokens", { model: 'qwen/qwen3-32b', ...long }, /tokens per minute/, 413],
  ]);
});

describe('DeepSeek', () => {
  const deepseek = chat('deepseek');
  testRefusals(deepseek, [
    ['an image', photo, /image input/],
    ['a forced call while thinking', { tools, tool_choice: 'required' }, /tool_choice/],
    ['a call without its reasoning', { tools, ...round('a') }, /reasoning_content/],
    ['an earlier turn without its reasoning', { tools, ...afterAnswer('So') }, /reasoning_content/],
  ]);

  test('takes empty reasoning, and needs none without tools', async () => {
    await expectAccepted(deepseek({ tools, ...afterAnswer('So', { reasoning_content: '' }) }));
    await expectAccepted(deepseek(afterAnswer('So')));
  });
});

describe('OpenRouter', () => {
  const openrouter = chat('openrouter');
  testRefusals(openrouter, [
    ['no output limit on a low balance', { max_tokens: undefined }, /more credits/, 402],
    ['tools for a model that takes none', { model: 'stand-in/text-only', tools }, /tool use/, 404],
    ['an image for such a model', { model: 'stand-in/text-only', ...photo }, /image input/, 404],
    ['more than the context holds', { model: 'stand-in/small-context', ...long }, /context length/],
    ["a call id that the model's maker refuses", round('functions.lookup:0'), /call id/],
  ]);

  test('wants reasoning details back, joined and signed', async () => {
    const reasoning = { effort: 'low' };
    standIn.script({ reasoning: 'Look it up.', calls: [{ tool: 'lookup', id: 'signed' }] });
    const events = await eventsOf(openrouter({ reasoning }));
    const fragments = events.flatMap(({ choices }) => choices[0].delta.reasoning_details ?? []);
    const replay = (reasoning_details?: object[]) =>
      openrouter({ reasoning, ...round('signed', { reasoning_details }) });
    await expectAccepted(replay([{ ...fragments.at(-1), text: 'Look it up.' }]));
    await expectRefused(replay(fragments), /Invalid `signature`/);
    await expectRefused(replay(), /must start with the `thinking` block/);
  });
});

describe('a custom endpoint', () => {
  const custom = chat('custom');
  testRefusals(custom, [
    [
      'thinking from a model that has none',
      { model: 'stand-in-small', reasoning_effort: 'low' },
      /thinking/,
    ],
  ]);

  test('needs no key, sees files, and reports usage only when asked', async () => {
    const unasked = await eventsOf(custom({ ...photo, headers: { authorization: '' } }));
    expect(unasked.at(-1)).not.toHaveProperty('usage');
    expect(standIn.requests[0]?.files).toEqual([{ mediaType: 'image/png', base64: 'AAAA' }]);
    const asked = await eventsOf(custom({ stream_options: { include_usage: true } }));
    expect(asked.at(-1)).toMatchObject({ choices: [], usage: { prompt_tokens: 1 } });
  });
});
