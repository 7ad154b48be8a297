import { setTimeout as sleep } from 'node:timers/promises';

import { Hono } from 'hono';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { requireToken } from '../../../server/src/http/require-token';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn() }));

let app: Hono;

beforeEach(() => {
  vi.useFakeTimers();
  const token = { matches: (offered: string) => offered === 'right', reload: async () => {} };
  app = new Hono().use(requireToken(token)).get('/', (context) => context.text('ok'));
});

afterEach(() => void vi.useRealTimers());

async function sendToken(token: string) {
  vi.mocked(sleep).mockClear();
  const { status } = await app.request('/', { headers: { authorization: `Bearer ${token}` } });
  return { status, delayMs: vi.mocked(sleep).mock.lastCall?.[0] ?? 0 };
}

async function sendWrongTokens(count: number) {
  for (let index = 0; index < count; index++) await sendToken('wrong');
}

test.each([
  [9, 0],
  [10, 100],
  [19, 1000],
  [100, 2000],
])('after %i wrong tokens, the next one is refused after %i ms', async (count, delayMs) => {
  await sendWrongTokens(count);
  expect(await sendToken('wrong')).toEqual({ status: 401, delayMs });
});

test('the right token is accepted without delay after 100 wrong ones', async () => {
  await sendWrongTokens(100);
  expect(await sendToken('right')).toEqual({ status: 200, delayMs: 0 });
});

test('the delay is reset after a minute without a wrong token', async () => {
  await sendWrongTokens(100);
  vi.advanceTimersByTime(61_000);
  expect(await sendToken('wrong')).toEqual({ status: 401, delayMs: 0 });
});
