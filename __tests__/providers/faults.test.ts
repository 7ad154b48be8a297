import { describe, expect, test } from 'vitest';

import { TEST_KEY } from '../../dev/test-logins';
import { answering, ask, providerAt, PROVIDERS, standIn, user } from './harness';

describe.each(PROVIDERS)('%s', (id) => {
  test.each([
    [
      { status: 429, retryAfterSeconds: 34 },
      { code: 'rate_limited', retryAfterMs: 34_000 },
    ],
    [{ status: 402 }, { code: 'no_credit' }],
    [{ status: 400 }, { code: 'invalid' }],
    [{ status: 404 }, { code: 'not_found' }],
    [{ status: 413 }, { code: 'too_large' }],
    [{ status: 529 }, { code: 'provider_error' }],
  ])('answering %j gives %j with its message', async (httpError, fault) => {
    standIn.script({ httpError });
    const detail = expect.stringMatching(/^The stand-in was told|^This account/);
    expect((await ask(id)).fault).toEqual({ ...fault, detail });
    expect(standIn.requests).toHaveLength(1);
  });

  test('tells an unknown model from a wrong key', async () => {
    expect((await ask(id, { model: { modelId: 'retired' } })).fault?.code).toBe('not_found');
  });

  test('cannot be reached', async () => {
    standIn.script({ end: 'drop' });
    expect((await ask(id)).fault).toEqual({ code: id === 'custom' ? 'unreachable' : 'offline' });
  });
});

test.each(PROVIDERS.filter((id) => id !== 'custom'))(
  '%s rejects a wrong key, no part of which is shown',
  async (id) => {
    const access = { apiKey: 'sk-wrong-key-9Z4X' };
    const rejected = { code: 'key_rejected', detail: expect.not.stringMatching(/wrong|9Z4X/) };
    await expect(providerAt(id, access).listModels()).rejects.toMatchObject(rejected);
    expect((await ask(id, { access })).fault).toEqual(rejected);
  },
);

test.each([
  [` ${TEST_KEY}\n`, undefined],
  [`${TEST_KEY}\u200b`, undefined],
  ['test-key\n-7Q2M', { code: 'key_rejected' }],
  [`密钥：${TEST_KEY}`, { code: 'key_rejected' }],
  [undefined, { code: 'key_missing' }],
])('field case 14: the key %j is cleaned, or refused before any request', async (apiKey, fault) => {
  expect((await ask('openai', { access: { apiKey } })).fault).toEqual(fault);
  expect(standIn.traffic).toHaveLength(fault ? 0 : 1);
});

test('a custom endpoint with no key is sent none', async () => {
  const access = { apiKey: undefined };
  await providerAt('custom', access).listModels();
  await ask('custom', { access });
  expect(standIn.traffic.map(({ headers }) => headers.authorization)).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([
  ['custom', 'stand-in-small'],
  ['openrouter', 'stand-in/small-context'],
  ['groq', 'qwen/qwen3-32b'],
])('more than %s takes for %s is a matter of context length', async (id, modelId) => {
  const { fault } = await ask(id, { model: { modelId }, messages: [user('word '.repeat(9000))] });
  expect(fault?.code).toBe('context_length');
});

test.each([
  [400, 'prompt is too long: 210000 tokens > 200000 maximum', 'context_length'],
  [400, 'Your input exceeds the context window of this model.', 'context_length'],
  [400, 'The input token count (2000000) exceeds the maximum allowed.', 'context_length'],
  [400, "This model's maximum prompt length is 131072.", 'context_length'],
  [400, 'the request exceeds the available context size', 'context_length'],
  [400, 'Your credit balance is too low.', 'no_credit'],
  [400, 'You have reached your specified API usage limits.', 'no_credit'],
  [403, 'Key limit exceeded', 'no_credit'],
  [429, 'You exceeded your current quota, please check your plan and billing.', 'rate_limited'],
  [403, 'This model requires moderation. Your input was flagged.', 'invalid'],
  [401, 'CORS requests are not allowed for this Organization.', 'invalid'],
  [408, 'The request timed out.', 'timeout'],
])('%i "%s" is %s', async (status, message, code) => {
  const access = answering({ error: { message } }, { status });
  expect((await ask('custom', { access })).fault).toEqual({ code, detail: message });
});

test.each([
  [
    403,
    [{ error: { message: `Consumer 'api_key:${TEST_KEY}' is suspended.` } }],
    "Consumer 'api_key:[hidden]' is suspended.",
  ],
  [401, { error: 'Received key te...7Q2M' }, 'Received key [hidden]'],
  [
    502,
    {
      error: {
        message: 'Provider returned error',
        metadata: { raw: '{"error":{"message":"Busy"}}' },
      },
    },
    'Busy',
  ],
  [
    422,
    { message: { detail: [{ loc: ['body', 'store'], msg: 'Not permitted' }] } },
    'body.store: Not permitted',
  ],
  [503, 'upstream connect error\n', 'upstream connect error'],
  [502, '<html><body>Bad gateway</body></html>', 'HTTP 502'],
  [500, '', 'HTTP 500'],
  [500, 'x'.repeat(5000), 'x'.repeat(1000)],
])('the message is found in an error body of status %i (%#)', async (status, body, detail) => {
  expect((await ask('custom', { access: answering(body, { status }) })).fault?.detail).toBe(detail);
});

test('the finer of two retry times is used, and a date is understood', async () => {
  const waitFor = async (headers: Record<string, string>) =>
    (await ask('openai', { access: answering('', { status: 429, headers }) })).fault?.retryAfterMs;
  expect(await waitFor({ 'retry-after-ms': '250', 'retry-after': '1' })).toBe(250);
  const inAnHour = new Date(Date.now() + 3_600_000).toUTCString();
  expect(await waitFor({ 'retry-after': inAnHour })).toBeGreaterThan(3_000_000);
  expect(await waitFor({ 'retry-after': '0' })).toBeUndefined();
});

test.each([
  ['a sign-in page', answering('<!doctype html>\n\n<p>Sign in to the Wi-Fi</p>'), 'bad_response'],
  ['a redirect', answering('', { status: 307, headers: { location: '/else' } }), 'redirected'],
])('%s is not taken for an answer', async (_name, access, code) => {
  expect((await ask('openai', { access })).fault).toEqual({ code });
  await expect(providerAt('openai', access).listModels()).rejects.toMatchObject({ code });
});
