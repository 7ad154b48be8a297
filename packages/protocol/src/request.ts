import { Fault, parseJson } from '@consort/engine/core';
import { guardedFetch, redact, startDeadline, type Fetch } from '@consort/engine/net';
import { z } from 'zod/v4';

import { errorBodySchema } from './info';

const CALL_TIME_LIMIT_MS = 15_000;

export interface CompanionAccess {
  baseUrl: string;
  token: string;
  fetch: Fetch;
}

interface Call<Answer> {
  answer: z.ZodType<Answer>;
  body?: unknown;
  signal?: AbortSignal;
}

function refusalOf(status: number, body: unknown, token: string): Fault {
  if (status === 401 || status === 403) return new Fault('unauthorized');
  const { data } = errorBodySchema.safeParse(body);
  if (data) return new Fault(data.error.code, redact(data.error.message, [token]));
  // A 5xx in another form comes from a proxy whose server is down.
  return new Fault(status >= 500 ? 'unreachable' : 'bad_response', `HTTP ${String(status)}`);
}

/** One home for the token, the time limit, which covers the body too, and the faults. */
export function createRequester({ baseUrl, token, fetch }: CompanionAccess) {
  const send = guardedFetch(fetch, baseUrl, 'unreachable');
  return async <Answer>(
    method: string,
    path: string,
    { answer, body, signal }: Call<Answer>,
  ): Promise<Answer> => {
    const deadline = startDeadline(CALL_TIME_LIMIT_MS, signal);
    try {
      const response = await send(baseUrl + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
        signal: deadline.signal,
      });
      const received = parseJson(await response.text());
      if (!response.ok) throw refusalOf(response.status, received, token);
      const parsed = answer.safeParse(received);
      if (!parsed.success) throw new Fault('bad_response');
      return parsed.data;
    } catch (error) {
      if (signal?.aborted) throw new Fault('stopped');
      throw error instanceof Fault && !deadline.expired ? error : new Fault('unreachable');
    } finally {
      deadline.clear();
    }
  };
}

export const noAnswer = z.unknown().transform(() => undefined);
