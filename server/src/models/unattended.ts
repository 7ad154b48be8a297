import { setTimeout as sleep } from 'node:timers/promises';

import { faultRecordOf, type FaultCode } from '@consort/engine/core';
import type { ModelInfo, Provider } from '@consort/engine/providers';

/** Short, because a job is refused while its model, such as a newly pulled one, is not listed. */
const LIST_TTL_MS = 30_000;
const FAILED_LIST_TTL_MS = 10_000;
/** Below the app's 15 s request timeout. */
const LIST_TIMEOUT_MS = 8000;

const TRANSIENT_FAULTS = new Set<FaultCode>([
  'rate_limited',
  'provider_error',
  'offline',
  'unreachable',
]);
const RETRY_DELAYS_MS = [1000, 4000, 15_000];
const MAX_RETRY_DELAY_MS = 60_000;

function getRetryDelayMs(error: unknown, retryCount: number): number | undefined {
  const { code, retryAfterMs = 0 } = faultRecordOf(error);
  const delayMs = RETRY_DELAYS_MS[retryCount];
  if (!delayMs || !TRANSIENT_FAULTS.has(code) || retryAfterMs > MAX_RETRY_DELAY_MS)
    return undefined;
  return Math.max(delayMs, retryAfterMs);
}

/**
 * Wraps `provider` for runs with no user to tap Retry: a transient failure before the first event
 * is retried. All runs share one cached model list, and `onListError` gets each failed fetch of it.
 */
export function createUnattendedProvider(
  provider: Provider,
  onListError: (error: unknown) => void,
): Provider {
  let list: Promise<ModelInfo[]> | undefined;
  let expiresAt = 0;
  return {
    listModels() {
      if (list && Date.now() < expiresAt) return list;
      expiresAt = Date.now() + LIST_TTL_MS;
      list = provider.listModels(AbortSignal.timeout(LIST_TIMEOUT_MS));
      list.catch((error: unknown) => {
        expiresAt = Date.now() + FAILED_LIST_TTL_MS;
        onListError(error);
      });
      return list;
    },
    async *streamChat(messages, tools, signal, options) {
      let hasStreamed = false;
      for (let retryCount = 0; ; retryCount++) {
        try {
          for await (const event of provider.streamChat(messages, tools, signal, options)) {
            hasStreamed = true;
            yield event;
          }
          return;
        } catch (error) {
          const delayMs = hasStreamed ? undefined : getRetryDelayMs(error, retryCount);
          if (!delayMs) throw error;
          await sleep(delayMs, undefined, { signal });
        }
      }
    },
  };
}
