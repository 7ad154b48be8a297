import type { RequestId } from '@modelcontextprotocol/server';
import { lt, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { cancelledCalls } from './tables';

/** Every client counts its requests from the same number, so the session tells them apart. */
const keyOf = (session: string, requestId: RequestId) => JSON.stringify([session, requestId]);

/**
 * A 2026 client cancels by closing its request. A 2025 client sends a request of its own for that,
 * which may reach another replica.
 */
export function createCancellations(db: Database) {
  const open = new Map<string, AbortController>();
  return {
    /** Aborts the call if it is cancelled before the returned function is called. */
    watch(session: string, requestId: RequestId, call: AbortController): () => void {
      const key = keyOf(session, requestId);
      open.set(key, call);
      return () => open.delete(key);
    },

    async cancel(session: string, requestId: RequestId): Promise<void> {
      const key = keyOf(session, requestId);
      const call = open.get(key);
      if (call) return call.abort();
      await db
        .delete(cancelledCalls)
        .where(lt(cancelledCalls.at, sql`now() - interval '1 minute'`));
      await db.insert(cancelledCalls).values({ key });
    },

    /** Acts on the cancellations that other replicas received. */
    async collect(): Promise<void> {
      if (open.size === 0) return;
      for (const { key } of await db.select().from(cancelledCalls)) open.get(key)?.abort();
    },
  };
}

export type Cancellations = ReturnType<typeof createCancellations>;
