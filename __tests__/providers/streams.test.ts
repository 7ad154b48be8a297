import { describe, expect, test } from 'vitest';

import { hold, TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { ask, eventStream, FORECAST, providerAt, PROVIDERS, standIn, user } from './harness';

const tools = [FORECAST];
const allClosed = () => expect.poll(() => standIn.openConnections, { timeout: 30_000 }).toBe(0);

describe.each(PROVIDERS)('%s', (id) => {
  test.each([{ chunkBytes: Infinity }, { chunkBytes: 1 }, { crlf: true }])(
    'field case 1: reads the same text when it arrives with %o',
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
  ])(
    'field case 2: ends at an error in mid-stream though the connection stays open (%#)',
    async (reply) => {
      standIn.script({ ...reply, end: 'hang' });
      expect(await ask(id)).toMatchObject({
        text: 'First point:',
        fault: { code: 'provider_error', detail: 'capacity reached for [hidden]' },
      });
      await allClosed();
    },
  );

  test.each(['close', 'drop'] as const)(
    'field case 2: keeps the text but no call after a %s',
    async (end) => {
      standIn.script({ text: 'First point:', calls: [{ tool: 'forecast' }], end });
      expect(await ask(id, { tools })).toMatchObject({
        text: 'First point:',
        calls: [],
        fault: { code: 'dropped' },
      });
    },
  );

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
