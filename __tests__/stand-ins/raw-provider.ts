import { afterAll, beforeEach, expect, test } from 'vitest';

import { startProviderStandIn, TEST_MODELS, type ProviderId } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';

export const standIn = await startProviderStandIn();
beforeEach(() => standIn.reset());
afterAll(() => standIn.close());

/** Body fields that replace those of the smallest valid request, and more headers. */
export type Fields = Record<string, any> & { headers?: Record<string, string> };
export type Send = (fields?: Fields, signal?: AbortSignal) => Promise<Response>;

function keyHeaders(provider: ProviderId, key: string): Record<string, string> {
  if (provider === 'anthropic') return { 'x-api-key': key, 'anthropic-version': '2023-06-01' };
  return provider === 'google' ? { 'x-goog-api-key': key } : { authorization: `Bearer ${key}` };
}

export function get(provider: ProviderId, path: string, key = TEST_KEY) {
  return fetch(standIn.baseUrlOf(provider) + path, { headers: keyHeaders(provider, key) });
}

/** Requests are written by hand here, so that no adapter has a say in what counts as valid. */
function sender(provider: ProviderId, path: string, smallest: object): Send {
  return ({ headers, model = TEST_MODELS[provider], ...fields } = {}, signal) =>
    fetch(standIn.baseUrlOf(provider) + path.replace('{model}', model), {
      method: 'POST',
      headers: { ...keyHeaders(provider, TEST_KEY), ...headers },
      body: JSON.stringify({
        ...(provider !== 'google' && { model, stream: true }),
        ...smallest,
        ...fields,
      }),
      signal,
    });
}

export const user = (content: unknown = 'hi') => ({ role: 'user', content });
export const assistant = (content: unknown, more?: object) => ({
  role: 'assistant',
  content,
  ...more,
});

export const anthropic = sender('anthropic', '/messages', { max_tokens: 4096, messages: [user()] });
export const gemini = sender('google', '/models/{model}:streamGenerateContent?alt=sse', {
  contents: [{ role: 'user', parts: [{ text: 'hi' }] }],
});
export const responses = (provider: ProviderId) =>
  sender(provider, '/responses', { store: false, input: [user()] });
export const chat = (provider: ProviderId) =>
  sender(provider, '/chat/completions', {
    messages: [user()],
    ...(provider === 'openrouter' && { max_tokens: 1000 }),
  });

export async function eventsOf(response: Promise<Response>): Promise<any[]> {
  const text = await (await response).text();
  return [...text.matchAll(/^data: (\{.*\})\r?$/gm)].map(([, json]) => JSON.parse(json!));
}

export async function expectAccepted(response: Promise<Response>) {
  expect(await eventsOf(response), standIn.refusals.at(-1)?.message).not.toEqual([]);
}

export async function expectRefused(response: Promise<Response>, reason: RegExp, status = 400) {
  const refusal = await response;
  expect(await refusal.text()).toMatch(reason);
  expect(refusal.status).toBe(status);
  expect(standIn.refusals.at(-1)?.status).toBe(status);
}

export function testRefusals(
  send: Send,
  cases: [what: string, fields: Fields, reason: RegExp, status?: number][],
) {
  test.each(cases)('refuses %s', (...[, fields, reason, status]) =>
    expectRefused(send(fields), reason, status),
  );
}

export function manyTools<Tool>(count: number, tool: (name: string) => Tool): Tool[] {
  return Array.from({ length: count }, (_, index) => tool(`tool_${index}`));
}
