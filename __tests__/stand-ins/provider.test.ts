import { describe, expect, test } from 'vitest';

import { hold } from '../../dev/stand-ins/provider';
import {
  anthropic,
  chat,
  eventsOf,
  expectRefused,
  gemini,
  get,
  responses,
  standIn,
} from './raw-provider';

const custom = chat('custom');
const textOf = async (response: Promise<Response>) =>
  (await eventsOf(response)).map(({ choices }) => choices[0].delta.content ?? '').join('');
const openConnections = () => expect.poll(() => standIn.openConnections, { timeout: 30_000 });

describe('keys and model lists', () => {
  test.each([
    ['openai', '/models', 401, /sk-wrong\*+1234.*invalid_api_key/],
    ['anthropic', '/models', 401, /authentication_error/],
    ['google', '/models', 400, /API_KEY_INVALID/],
    ['openrouter', '/key', 401, /"code":401/],
    ['xai', '/language-models', 400, /"error":"Incorrect API key/],
    ['mistral', '/models', 401, /^\{"detail":"Invalid API Key"\}$/],
    ['groq', '/models', 401, /invalid_api_key/],
    ['deepseek', '/models', 401, /\*1234.*authentication_error/],
  ] as const)('%s refuses a wrong key at %s with %i', (provider, path, status, body) =>
    expectRefused(get(provider, path, 'sk-wrong-key-1234'), body, status),
  );

  test("OpenRouter's list is public", async () => {
    expect(await (await get('openrouter', '/models', 'wrong')).json()).toHaveProperty(
      'data.0.pricing',
    );
  });

  test("Anthropic's and Gemini's lists come in pages", async () => {
    const claude = await (await get('anthropic', '/models?limit=1000')).json();
    expect(claude.has_more).toBe(true);
    expect(
      await (await get('anthropic', `/models?after_id=${claude.last_id}`)).json(),
    ).toMatchObject({
      data: [{ id: 'claude-haiku-4-5' }],
      has_more: false,
    });
    const { nextPageToken } = await (await get('google', '/models?pageSize=1000')).json();
    const last = await (await get('google', `/models?pageToken=${nextPageToken}`)).json();
    expect([last.models[0].name, last.nextPageToken]).toEqual([
      'models/gemini-2.0-flash',
      undefined,
    ]);
  });
});

describe('scripts', () => {
  test('the queue answers first, then the function, then the demo', async () => {
    standIn.script('queued', ({ model }) => (model === 'stand-in' ? `from ${model}` : undefined));
    expect(await textOf(custom())).toBe('queued');
    expect(await textOf(custom())).toBe('from stand-in');
    expect(await textOf(custom({ model: 'stand-in-small' }))).toContain('This reply is scripted');
  });

  test('a call finds its tool by a part of the name', async () => {
    standIn.script({ calls: [{ tool: 'Fact Check' }, { tool: 'undeclared' }] });
    const tools = [{ name: 'delegate_to_fact_check', input_schema: { type: 'object' } }];
    const names = (await eventsOf(anthropic({ tools }))).flatMap(
      (event) => event.content_block?.name ?? [],
    );
    expect(names).toEqual(['delegate_to_fact_check', 'undeclared']);
  });

  test.each([1, Infinity])(
    'writes of %d bytes carry the same text, with CRLF and raw chunks',
    async (chunkBytes) => {
      standIn.script({ text: ['世界 🌱', { raw: 'data: {broken\n\n' }], chunkBytes, crlf: true });
      expect(await (await custom()).text()).toMatch(
        /"世界 🌱".*\r\n\r\ndata: \{broken\r\n\r\n.*\[DONE\]\r\n\r\n$/s,
      );
    },
  );

  test('a held reply stays open until it is released', async () => {
    const gate = hold();
    standIn.script({ text: ['First', gate, ' second'] });
    const response = custom();
    await response;
    await openConnections().toBe(1);
    gate.release();
    expect(await textOf(response)).toBe('First second');
    await openConnections().toBe(0);
  });

  test('a hanging reply ends when its client leaves', async () => {
    const stop = new AbortController();
    standIn.script({ text: 'First', end: 'hang' });
    await custom({}, stop.signal);
    await openConnections().toBe(1);
    stop.abort();
    await openConnections().toBe(0);
  });

  test('a connection drops before the headers or after some text, or closes early', async () => {
    standIn.script(
      { end: 'drop' },
      { text: 'First', end: 'drop' },
      { text: 'First', end: 'close' },
    );
    await expect(custom()).rejects.toThrow('fetch failed');
    await expect(textOf(custom())).rejects.toThrow('terminated');
    expect(await (await custom()).text()).toMatch(/"First".*\n\n$/);
  });

  test.each([
    [
      'Responses',
      responses('openai'),
      /event: error\n.*no room.*\n\nevent: response.failed\n.*\n\n$/,
    ],
    ['Anthropic', anthropic, /event: error\n.*overloaded_error.*no room.*\n\n$/],
    ['Gemini', gemini, /\r\n\r\n\{\n {2}"error".*no room/s],
    [
      'OpenRouter',
      chat('openrouter'),
      /"error":\{"code":502,"message":"no room"\}\}\n\ndata: \[DONE\]/,
    ],
    ['Groq', chat('groq'), /event: error\n.*no room.*\n\n$/],
  ])('an error in mid-stream takes the form of %s', async (_name, send, form) => {
    standIn.script({ text: 'First', error: 'no room' });
    expect(await (await send()).text()).toMatch(form);
  });

  test("a rate limit and an empty account take each provider's form", async () => {
    standIn.script(() => ({ httpError: { status: 429, retryAfterSeconds: 7 } }));
    expect((await anthropic()).headers.get('retry-after')).toBe('7');
    expect(await (await gemini()).json()).toHaveProperty('error.details.0.retryDelay', '7s');
    standIn.script(() => ({ httpError: { status: 402 } }));
    const answers = await Promise.all([anthropic(), responses('openai')(), responses('xai')()]);
    expect(answers.map(({ status }) => status)).toEqual([402, 429, 403]);
    expect(standIn.refusals).toEqual([]);
  });
});
