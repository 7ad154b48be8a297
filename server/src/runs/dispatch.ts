import { AsyncResource } from 'node:async_hooks';

import { and, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { coalesce } from '../coalesce';
import type { Replica } from './replica';
import { runs } from './tables';
import type { Worker } from './worker';

const waiting = and(eq(runs.status, 'queued'), isNull(runs.endedAt));

/** The returned function never fails: what it could not start stays queued for its next call. */
export function createDispatcher(
  { db, log, stopping }: Replica,
  worker: Worker,
): () => Promise<void> {
  async function startWaiting(): Promise<void> {
    if (stopping.aborted) return;
    const oldest = db
      .$with('oldest')
      .as(
        db
          .select({ id: runs.id })
          .from(runs)
          .where(waiting)
          .orderBy(runs.startedAt)
          .limit(worker.room())
          .for('update', { skipLocked: true }),
      );
    const taken = await db
      .with(oldest)
      .update(runs)
      .set({ status: 'running', handedAt: sql`now()` })
      // A delegation waits for no room: a server full of its parents would never have any.
      .where(and(waiting, or(isNotNull(runs.parentId), inArray(runs.id, db.select().from(oldest)))))
      .returning({ id: runs.id });
    for (const { id } of taken) worker.start(id);
  }

  const attempt = () =>
    startWaiting().catch((err: unknown) => log.debug({ err }, 'No run was started'));
  // Bound to this context, so that DBOS never takes a run for a child of the workflow that asked.
  return AsyncResource.bind(coalesce(attempt));
}
