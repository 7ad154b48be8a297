import { setTimeout as sleep } from 'node:timers/promises';

import { faultRecordOf, type FaultCode } from '@consort/engine/core';
import type { ModelInfo, Provider } from '@consort/engine/providers';

const LIST_FRESH_MS = 5 * 60_000;
const LIST_RETRY_MS = 10_000;
/** Well under the 15 s that the app waits for the server. */
const LIST_TIME_LIMIT_MS = 8000;

const PASSING_FAULTS = new Set<FaultCode>([
  'rate_limited',
  'provider_error',
  'offline',
  'unreachable',
]);
const RETRY_WAITS_MS = [1000, 4000, 15_000];
const LONGEST_WAIT_MS = 60_000;

function waitAfter(error: unknown, retries: number): number | undefined {
  const { code, retryAfterMs = 0 } = faultRecordOf(error);
  const wait = RETRY_WAITS_MS[retries];
  if (!wait || !PASSING_FAULTS.has(code) || retryAfterMs > LONGEST_WAIT_MS) return undefined;
  return Math.max(wait, retryAfterMs);
}

/**
 * A provider for runs with nobody there to tap Retry: a request that is turned away for a passing
 * reason, before any of its answer came, is sent again. Its model list is shared by all runs.
 */
export function unattended(provider: Provider): Provider {
  let list: Promise<ModelInfo[]> | undefined;
  let staleAt = 0;
  return {
    listModels() {
      if (list && Date.now() < staleAt) return list;
      staleAt = Date.now() + LIST_FRESH_MS;
      list = provider.listModels(AbortSignal.timeout(LIST_TIME_LIMIT_MS));
      list.catch(() => (staleAt = Date.now() + LIST_RETRY_MS));
      return list;
    },
    async *streamChat(messages, tools, signal, options) {
      let answering = false;
      for (let retries = 0; ; retries++) {
        try {
          for await (const event of provider.streamChat(messages, tools, signal, options)) {
            answering = true;
            yield event;
          }
          return;
        } catch (error) {
          const wait = answering ? undefined : waitAfter(error, retries);
          if (!wait) throw error;
          await sleep(wait, undefined, { signal });
        }
      }
    },
  };
}
