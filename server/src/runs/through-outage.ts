import { setTimeout as sleep } from 'node:timers/promises';

import { isDatabaseOutage } from '../database';

const RETRY_MS = 1000;

/** Waits for the database to come back. The query must be safe to run twice. */
export async function throughOutage<Result>(
  query: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    try {
      return await query();
    } catch (error) {
      if (!isDatabaseOutage(error)) throw error;
      await sleep(RETRY_MS, undefined, { signal });
    }
  }
}
