import { describe, expect, test } from 'vitest';

import {
  anthropic,
  assistant,
  eventsOf,
  expectAccepted,
  expectRefused,
  standIn,
  testRefusals,
  user,
} from './raw-provider';

const tool = (name = 'lookup', schema = {}) => ({
  name,
  input_schema: { type: 'object', ...schema },
});
const call = (id = 'toolu_1') => ({ type: 'tool_use', id, name: 'lookup', input: {} });
const result = (id = 'toolu_1') => ({ type: 'tool_result', tool_use_id: id, content: 'found' });
const round = (id?: string) => [assistant([call(id)]), user([result(id)])];
const text = (words: string) => ({ type: 'text', text: words });
const budget = (tokens: number) => ({ type: 'enabled', budget_tokens: tokens });
const cached = { ...text('hi'), cache_control: { type: 'ephemeral' } };
const adaptive = { type: 'adaptive' };
const dropsUnbound = { ...adaptive, block_binding: { prefix_mismatch_behavior: 'drop_block' } };

testRefusals(anthropic, [
  ['a request with no version', { headers: { 'anthropic-version': '' } }, /anthropic-version/],
  ['a browser that has not opted in', { headers: { origin: 'http://localhost' } }, /CORS/, 401],
  ['a missing output limit', { max_tokens: undefined }, /max_tokens/],
  ["an output limit above the model's", { max_tokens: 64_001 }, /64001 > 64000/],
  ['a system role', { messages: [{ role: 'system', content: 'Be brief' }, user()] }, /role/],
  ['an empty text block', { messages: [user('')] }, /non-whitespace/],
  ['a text block of white space', { messages: [user([text(' \n')])] }, /non-whitespace/],
  ['a message with no blocks', { messages: [user(), assistant([]), user()] }, /non-empty/],
  ['a history that ends with the assistant', { messages: [user(), assistant('So')] }, /prefill/],
  ['a call with no result', { messages: [user(), assistant([call()]), user()] }, /one result/],
  [
    'text before a result',
    { messages: [user(), assistant([call()]), user([text('Here'), result()])] },
    /one result/,
  ],
  ['a result with no call', { messages: [user([result()])] }, /answers no call/],
  ['a call id with a dot', { messages: [user(), ...round('functions.lookup:0')] }, /call id/],
  ['a call id of 65 characters', { messages: [user(), ...round('a'.repeat(65))] }, /call id/],
  ['a call id used twice', { messages: [user(), ...round(), ...round()] }, /unique/],
  ['a tool name with a dot', { tools: [tool('files.read')] }, /Tool name/],
  ['a tool name of 129 characters', { tools: [tool('a'.repeat(129))] }, /Tool name/],
  ['two tools of one name', { tools: [tool(), tool()] }, /unique/],
  ['a schema that is no object', { tools: [tool('a', { type: 'string' })] }, /must be 'object'/],
  ['a union at the root of a schema', { tools: [tool('a', { anyOf: [] })] }, /top level/],
  ['a budget under 1,024', { thinking: budget(1023) }, /budget_tokens/],
  ['a budget as large as the output limit', { thinking: budget(4096) }, /budget_tokens/],
  [
    'a budget on an adaptive model',
    { model: 'claude-opus-4-7', thinking: budget(1024) },
    /enabled/,
  ],
  [
    'adaptive thinking on an older model',
    { model: 'claude-haiku-4-5', thinking: adaptive },
    /adaptive/,
  ],
  ['a temperature on a recent model', { model: 'claude-opus-4-7', temperature: 1 }, /temperature/],
  ['binding controls without their beta', { thinking: dropsUnbound }, /block_binding/],
  ['five cache markers', { messages: [user(Array(5).fill(cached))] }, /cache_control/],
]);

test('takes nested unions, and merges messages of one role', async () => {
  const tools = [tool('lookup', { properties: { when: { anyOf: [{ type: 'string' }] } } })];
  await expectAccepted(
    anthropic({ tools, system: 'Be brief', messages: [user('a'), user('b'), ...round()] }),
  );
  expect(standIn.requests).toMatchObject([
    {
      system: 'Be brief',
      messages: [
        { role: 'user', text: 'a\n\nb' },
        { role: 'assistant', calls: [{ name: 'lookup' }] },
        { role: 'tool', results: [{ name: 'lookup', text: 'found' }] },
      ],
    },
  ]);
});

describe('thinking', () => {
  const settings = { model: 'claude-fable-5-1', tools: [tool()], thinking: adaptive };

  async function think(thinking: object) {
    standIn.script({ reasoning: 'Look it up.', calls: [{ tool: 'lookup', id: 'toolu_2' }] });
    const events = await eventsOf(anthropic({ ...settings, thinking }));
    const joined = (field: string) => events.map(({ delta }) => delta?.[field] ?? '').join('');
    return { type: 'thinking', thinking: joined('thinking'), signature: joined('signature') };
  }

  const followUp = (blocks: object[], changes?: object) =>
    anthropic({
      ...settings,
      messages: [user(), assistant([...blocks, call('toolu_2')]), user([result('toolu_2')])],
      ...changes,
    });

  test('is empty on recent models unless it is asked for', async () => {
    expect((await think(adaptive)).thinking).toBe('');
    expect((await think({ ...adaptive, display: 'summarized' })).thinking).toBe('Look it up.');
  });

  test('must come back, unchanged, even when it is empty', async () => {
    const block = await think(adaptive);
    await expectAccepted(followUp([block]));
    await expectRefused(followUp([]), /must start with the `thinking` block/);
    await expectRefused(followUp([{ ...block, signature: undefined }]), /signature/);
    await expectRefused(followUp([{ ...block, thinking: 'Edited' }]), /Invalid `signature`/);
  });

  test('is bound to what came before it, unless the request lets it be dropped', async () => {
    const block = await think(adaptive);
    const tools = [tool(), tool('another')];
    await expectRefused(followUp([block], { tools }), /different conversation/);
    await expectRefused(followUp([block], { system: 'New' }), /different conversation/);
    const headers = { 'anthropic-beta': 'thinking-binding-controls-2026-08-01' };
    await expectAccepted(followUp([block], { tools, thinking: dropsUnbound, headers }));
  });
});
