import { describe, expect, test } from 'vitest';

import {
  eventsOf,
  expectAccepted,
  expectRefused,
  manyTools,
  responses,
  standIn,
  testRefusals,
  user,
  type Fields,
  type Send,
} from './raw-provider';

const openai = responses('openai');
const xai = responses('xai');

const tool = (name: string, schema = {}) => ({
  type: 'function',
  name,
  parameters: { type: 'object', ...schema },
});
const call = { type: 'function_call', call_id: 'call_1', name: 'lookup', arguments: '{}' };
const output = { type: 'function_call_output', call_id: 'call_1', output: 'found' };
const include = ['reasoning.encrypted_content'];

/** The reasoning item as it is announced, and as it is finished. */
async function reasoningItems(send: Send, fields?: Fields) {
  standIn.script({ reasoning: 'Look it up.', calls: [{ tool: 'lookup' }] });
  return (await eventsOf(send(fields)))
    .map(({ item }) => item)
    .filter((item) => item?.type === 'reasoning');
}

describe('OpenAI', () => {
  testRefusals(openai, [
    ['an unknown model', { model: 'gpt-0' }, /model_not_found/, 404],
    ['a call with no output', { input: [user(), call, user()] }, /one result/],
    ['an output with no call', { input: [user(), output] }, /answers no call/],
    [
      'a reference to a stored item',
      { input: [{ type: 'item_reference', id: 'msg_1' }] },
      /not persisted/,
      404,
    ],
    ['an output limit under 16', { max_output_tokens: 15 }, /max_output_tokens/],
    ['a temperature on a reasoning model', { temperature: 1 }, /"param":"temperature"/],
    [
      'reasoning from a model that has none',
      { model: 'gpt-4o', reasoning: { summary: 'auto' } },
      /reasoning/,
    ],
    ['encrypted reasoning from such a model', { model: 'gpt-4o', include }, /encrypted_content/],
    [
      'summaries to an unverified organisation',
      { model: 'o3', reasoning: { summary: 'auto' } },
      /"param":"reasoning.summary"/,
    ],
    ['a tool name with a space', { tools: [tool('look up')] }, /Tool name/],
    ['a union at the root of a schema', { tools: [tool('a', { oneOf: [] })] }, /top level/],
  ]);

  test('takes back a finished reasoning item with what followed it, and nothing less', async () => {
    const [added, done] = await reasoningItems(openai);
    const replay = (item: object) => openai({ input: [user(), item, call, output] });
    await expectAccepted(replay(done));
    await expectRefused(replay(added), /could not be verified/);
    await expectRefused(replay({ ...done, encrypted_content: null }), /not found/, 404);
    await expectRefused(openai({ input: [user(), done, user()] }), /following item/);
    await expectRefused(xai({ input: [user(), done, call, output] }), /could not be verified/);
  });

  test('summarises its reasoning only when asked', async () => {
    expect((await reasoningItems(openai))[1].summary).toEqual([]);
    const [, asked] = await reasoningItems(openai, { reasoning: { summary: 'auto' } });
    expect(asked.summary).toMatchObject([{ text: 'Look it up.' }]);
  });
});

describe('xAI', () => {
  testRefusals(xai, [
    ['an unknown model, with the status of a wrong key', { model: 'grok-0' }, /invalid-argument/],
    ['an effort on 4.20', { model: 'grok-4.20-reasoning', reasoning: { effort: 'low' } }, /effort/],
    ['the effort "none"', { reasoning: { effort: 'none' } }, /effort/],
    ['a penalty', { presence_penalty: 0.5 }, /presence_penalty/],
    ['201 tools', { tools: manyTools(201, tool) }, /at most 200/],
  ]);

  test('encrypts its reasoning only when asked', async () => {
    expect((await reasoningItems(xai))[1]).not.toHaveProperty('encrypted_content');
    expect((await reasoningItems(xai, { include }))[1]).toHaveProperty('encrypted_content');
  });
});
