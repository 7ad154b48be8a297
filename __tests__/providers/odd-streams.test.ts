import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { answering, ask, eventStream } from './harness';

const chunk = (delta: object, finish_reason?: string) => ({
  choices: [{ index: 0, delta, finish_reason }],
});

afterEach(() => vi.useRealTimers());

test.each(['openrouter', 'mistral', 'groq', 'deepseek', 'custom'])(
  'malformed arguments that %s sends in one piece are not taken for none',
  async (id) => {
    const call = { name: 'get_forecast', arguments: '{city}' };
    const tool_calls = [{ index: 0, id: 'a', type: 'function', function: call }];
    const access = answering(eventStream(chunk({ tool_calls }, 'tool_calls'), '[DONE]'));
    expect((await ask(id, { access })).broken).toEqual([{ cause: 'malformed', rawArgs: '{city}' }]);
  },
);

test('calls that come with no id or the same one get ids of their own', async () => {
  const tool_calls = ['a', 'a', undefined].map((id, index) => ({
    index,
    id,
    function: { name: 'get_forecast', arguments: 'null' },
  }));
  const access = answering(eventStream(chunk({ tool_calls }, 'stop'), '[DONE]'));
  const { calls, done } = await ask('custom', { access });
  expect(new Set(calls.map(({ id }) => id)).size).toBe(3);
  expect(done?.finish).toBe('calls');
});

test.each([
  ['mistral', eventStream(chunk({ content: 'Hi' }, 'error'), '[DONE]')],
  ['deepseek', eventStream(chunk({ content: 'Hi' }, 'insufficient_system_resource'), '[DONE]')],
  ['groq', eventStream({ ...chunk({}), x_groq: { error: 'over_capacity' } })],
  ['google', eventStream({ candidates: [{ finishReason: 'MALFORMED_FUNCTION_CALL' }] })],
  ['google', eventStream({ candidates: [{ finishReason: 'OTHER' }] })],
  ['custom', '{"error":"Unexpected endpoint or method."}'],
])('a failure that %s reports under status 200 is one (%#)', async (id, body) => {
  expect((await ask(id, { access: answering(body) })).fault).toEqual({
    code: 'provider_error',
    detail: expect.any(String),
  });
});

test.each([
  ['no end marker', eventStream(chunk({ content: 'Hi' }, 'stop'))],
  ['no finish reason', eventStream(chunk({ content: 'Hi' }), '[DONE]')],
  ['no last blank line', eventStream(chunk({ content: 'Hi' }, 'eos')).trim()],
  [
    'a byte order mark and comments',
    `\ufeff: hi\n\n${eventStream(chunk({ content: 'Hi' }, 'stop'))}`,
  ],
])('a custom endpoint may stream with %s', async (_name, body) => {
  expect(await ask('custom', { access: answering(body) })).toMatchObject({
    text: 'Hi',
    done: { finish: 'answered' },
  });
});

test.each([
  ['\n<think>Is 1 < 2?</think>\n\nYes </think>', 'Is 1 < 2?', 'Yes </think>'],
  ['<think>Unfinished </th', 'Unfinished </th', ''],
  [' <thin', '', ' <thin'],
  ['<b>Write <think></b>', '', '<b>Write <think></b>'],
])(
  'the text %j is parted from its reasoning however it is sliced',
  async (whole, reasoning, text) => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(whole.length)), async (offsets) => {
        const cuts = [0, ...offsets.sort((a, b) => a - b)];
        // An event between two slices keeps them from being joined.
        const slices = cuts.flatMap((at, n) => [
          chunk({ content: whole.slice(at, cuts[n + 1]) }),
          chunk({}),
        ]);
        const access = answering(eventStream(...slices, '[DONE]'));
        expect(await ask('custom', { access })).toMatchObject({ reasoning, text });
      }),
      { seed: 3, numRuns: 25 },
    );
  },
);

test('text that arrives at once is joined without losing what travels with it', async () => {
  const tool_calls = [{ index: 0, id: 'a', function: { name: 'get_forecast', arguments: '{}' } }];
  const usage = { prompt_tokens: 5, completion_tokens: 7, cost: 0.25 };
  const body = eventStream(
    chunk({ reasoning: 'a' }),
    chunk({ reasoning: 'b', content: '' }),
    chunk({ reasoning: 'c', content: '1' }),
    chunk({ content: '2' }),
    chunk({ content: '3', tool_calls }),
    chunk({ content: '4' }),
    { ...chunk({ content: '5' }), usage },
    chunk({ content: '6' }),
    chunk({ content: '7' }, 'length'),
  );
  expect(await ask('custom', { access: answering(body) })).toMatchObject({
    reasoning: 'abc',
    text: '1234567',
    calls: [{ id: 'a' }],
    done: { finish: 'output_limit', usage: { input: 5, output: 7, costUsd: 0.25 } },
  });
});

const createCallStart = (index, id, fragment) =>
  chunk({
    tool_calls: [
      { index, id, type: 'function', function: { name: 'get_forecast', arguments: fragment } },
    ],
  });
const createCallFragment = (index, fragment) =>
  chunk({ tool_calls: [{ index, function: { arguments: fragment } }] });

test.each(['openrouter', 'groq', 'deepseek', 'custom'])(
  'interleaved argument fragments from %s are joined by index',
  async (id) => {
    const body = eventStream(
      createCallStart(0, 'a', ''),
      createCallFragment(0, '{"city":'),
      createCallStart(1, 'b', '{"ci'),
      createCallFragment(0, '"Oslo"}'),
      createCallFragment(1, 'ty":"Li'),
      createCallFragment(1, 'ma"}'),
      chunk({}, 'tool_calls'),
      '[DONE]',
    );
    const { calls } = await ask(id, { access: answering(body) });
    expect(calls.map(({ args }) => args)).toEqual([{ city: 'Oslo' }, { city: 'Lima' }]);
  },
);

test.each(['mistral', 'groq', 'custom'])(
  'a call from %s without arguments does not take those of another with its id',
  async (id) => {
    const body = eventStream(
      createCallStart(0, 'a', '{"city":"Oslo"}'),
      createCallStart(1, 'a', '{}'),
      chunk({}, 'tool_calls'),
      '[DONE]',
    );
    const { calls } = await ask(id, { access: answering(body) });
    expect(calls.map(({ args }) => args)).toEqual([{ city: 'Oslo' }, {}]);
  },
);

describe('joined Gemini events', () => {
  const createPartEvent = (part, fields = {}) => ({
    candidates: [{ content: { parts: [part] } }],
    ...fields,
  });
  const body = eventStream(
    createPartEvent({ text: 'a', thought: true }),
    createPartEvent({ text: 'b', thought: true }),
    createPartEvent({ text: '1' }),
    createPartEvent({ text: '2', thoughtSignature: 'c2ln' }),
    createPartEvent(
      { text: '3' },
      { usageMetadata: { promptTokenCount: 5, candidatesTokenCount: 3 } },
    ),
    createPartEvent(
      { text: '4' },
      { usageMetadata: { promptTokenCount: 5, candidatesTokenCount: 4 } },
    ),
    { candidates: [{ finishReason: 'STOP' }] },
  );
  const streamBody = () => ask('google', { access: answering(body) });

  test('keep reasoning apart from text', async () => {
    expect(await streamBody()).toMatchObject({ reasoning: 'ab', text: '1234' });
  });

  test('keep a signature', async () => {
    expect(JSON.stringify((await streamBody()).done?.state)).toContain('c2ln');
  });

  test('keep the last usage', async () => {
    expect((await streamBody()).done?.usage).toMatchObject({ input: 5, output: 4 });
  });
});

test('an answer that Gemini gives over two responses is read whole', async () => {
  const candidates = [
    { content: { parts: [{ text: 'One' }] }, finishReason: 'CONTINUATION', continuationToken: 't' },
    { content: { parts: [{ text: ' two' }] }, finishReason: 'STOP' },
  ];
  const fetch = () => answering(eventStream({ candidates: [candidates.shift()] })).fetch();
  expect(await ask('google', { access: { fetch } })).toMatchObject({
    text: 'One two',
    done: { finish: 'answered' },
  });
});

test('summaries of reasoning are kept apart', async () => {
  const summary = (item_id: string, delta: string) => ({
    type: 'response.reasoning_summary_text.delta',
    item_id,
    summary_index: 0,
    delta,
  });
  const access = answering(eventStream(summary('a', 'One.'), summary('b', '**Two**')));
  expect((await ask('openai', { access })).reasoning).toBe('One.\n\n**Two**');
});

test('five minutes of silence end a stream, and shorter silences do not', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();
  const send = () => void writer.write(eventStream(chunk({ content: 'a' })));
  const silences = [299_000, 299_000, 300_000];
  send();
  const outcome = await ask('custom', {
    access: { fetch: () => Promise.resolve(new Response(readable)) },
    onText() {
      vi.advanceTimersByTime(silences.shift()!);
      if (silences.length > 0) send();
    },
  });
  expect(outcome).toMatchObject({ text: 'aaa', fault: { code: 'timeout' } });
  expect(vi.getTimerCount()).toBe(0);
});
