import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { hold, TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import {
  answering,
  ask,
  eventStream,
  FORECAST,
  providerAt,
  PROVIDERS,
  standIn,
  user,
} from './harness';

const tools = [FORECAST];
const chunk = (delta: object, finish_reason?: string) => ({
  choices: [{ index: 0, delta, finish_reason }],
});
const allClosed = () => expect.poll(() => standIn.openConnections, { timeout: 30_000 }).toBe(0);

afterEach(() => vi.useRealTimers());

describe.each(PROVIDERS)('%s', (id) => {
  test.each([{ chunkBytes: Infinity }, { chunkBytes: 1 }, { crlf: true }])(
    'reads the same text when it arrives with %o',
    async (delivery) => {
      standIn.script({ text: ['Grüße ', '世界 🌱', ' fin'], ...delivery });
      expect(await ask(id)).toMatchObject({
        text: 'Grüße 世界 🌱 fin',
        done: { finish: 'answered' },
      });
    },
  );

  test('takes text that looks like the stream itself for text', async () => {
    const text = ['\n\ndata: [DONE]\n\n', '{"error":{"message":"no"}}', '\n\n', '<think>'];
    standIn.script({ text });
    expect(await ask(id)).toMatchObject({ text: text.join(''), done: { finish: 'answered' } });
  });

  test.each([
    { text: 'First point:', error: `capacity reached for ${TEST_KEY}` },
    {
      text: [
        'First point:',
        { raw: eventStream({ error: { message: `capacity reached for ${TEST_KEY}` } }) },
      ],
    },
  ])('ends at an error in mid-stream though the connection stays open (%#)', async (reply) => {
    standIn.script({ ...reply, end: 'hang' });
    expect(await ask(id)).toMatchObject({
      text: 'First point:',
      fault: { code: 'provider_error', detail: 'capacity reached for [hidden]' },
    });
    await allClosed();
  });

  test.each(['close', 'drop'] as const)('keeps the text but no call after a %s', async (end) => {
    standIn.script({ text: 'First point:', calls: [{ tool: 'forecast' }], end });
    expect(await ask(id, { tools })).toMatchObject({
      text: 'First point:',
      calls: [],
      fault: { code: 'dropped' },
    });
  });

  test('fails at a malformed event', async () => {
    standIn.script({ text: ['First', { raw: 'data: {broken\n\n' }, ' second'], end: 'hang' });
    expect(await ask(id)).toMatchObject({ text: 'First', fault: { code: 'bad_response' } });
    await allClosed();
  });

  test('tells a refusal from an answer', async () => {
    standIn.script({ refusal: 'I cannot help with that.' });
    expect(await ask(id)).toMatchObject({
      text: '',
      done: {
        finish: 'refused',
        refusal: expect.stringMatching(/^I cannot help with that.$|SAFETY/),
      },
    });
  });

  test('says when the output limit cut the answer', async () => {
    standIn.script({ text: 'Once upon', end: 'output_limit' });
    expect(await ask(id)).toMatchObject({ text: 'Once upon', done: { finish: 'output_limit' } });
  });

  test('hangs up at Stop', async () => {
    const stop = new AbortController();
    standIn.script({ text: ['First', hold(), ' second'] });
    expect(await ask(id, { signal: stop.signal, onText: () => stop.abort() })).toMatchObject({
      text: 'First',
      fault: { code: 'stopped' },
    });
    await allClosed();
  });

  test('hangs up when its reader leaves', async () => {
    standIn.script({ text: ['First', hold()] });
    const model = { provider: id, modelId: TEST_MODELS[id] };
    const stream = providerAt(id).streamChat([user('Hi')], [], new AbortController().signal, {
      model,
    });
    for await (const event of stream) if (event.type === 'text') break;
    await allClosed();
  });
});

// Gemini sends each call whole or not at all.
describe.each(PROVIDERS.filter((id) => id !== 'google'))('a broken call from %s', (id) => {
  test.each([
    ['{"city":"Os', 'output_limit', 'cut_off'],
    ['', 'output_limit', 'cut_off'],
    ['{"city":Oslo}', undefined, 'malformed'],
    ['["Oslo"]', undefined, 'malformed'],
  ] as const)(
    'with arguments %j is marked, and its whole neighbour is not',
    async (rawArgs, end, cause) => {
      standIn.script({ calls: [{ tool: 'forecast' }, { tool: 'forecast', rawArgs }], end });
      const { broken, history } = await ask(id, { tools });
      expect(broken).toEqual([undefined, { cause, rawArgs }]);
      await ask(id, { tools, messages: history });
      expect(standIn.refusals).toEqual([]);
    },
  );
});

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

test('Stop is heard before the headers, and before the request', async () => {
  const stop = new AbortController();
  standIn.script(() => {
    stop.abort();
    return { wait: hold() };
  });
  expect((await ask('openai', { signal: stop.signal })).fault).toEqual({ code: 'stopped' });
  expect((await ask('openai', { signal: stop.signal })).fault).toEqual({ code: 'stopped' });
  expect(standIn.traffic).toHaveLength(1);
  await allClosed();
});
