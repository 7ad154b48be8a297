import { isDeepStrictEqual } from 'node:util';

import { whenDue } from '@consort/engine/jobs';
import { and, eq, isNull, lt, lte, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../database';
import type { Models } from '../models';
import { repeat } from '../repeat';
import { runs, type JobWork, type Run, type Runner } from '../runs';
import type { Services } from '../services';
import { prepareJob } from '../tasks';
import { schedules } from './tables';

const POLL_INTERVAL_MS = 1000;
/** A catch-up run at start-up has to wait for its tool servers to start. */
const LOOKUP_TIMEOUT_MS = 120_000;

type Schedule = typeof schedules.$inferSelect;

/**
 * Advances `nextRunAt` and queues `work` in one transaction. It does nothing if the row no longer
 * equals `schedule`: another replica fired it, or `work` is stale and the next poll rebuilds it.
 */
function queueScheduledRun(db: Database, schedule: Schedule, work: JobWork): Promise<void> {
  const { jobId, name } = schedule;
  const hasJobId = eq(schedules.jobId, jobId);
  return db.transaction(async (tx) => {
    // A replica that freezes here must not keep the schedule locked.
    await tx.execute(sql`set local idle_in_transaction_session_timeout = '5s'`);
    const [current] = await tx.select().from(schedules).where(hasJobId).for('update');
    if (!isDeepStrictEqual(current, schedule)) return;
    const now = Date.now();
    const openRunCount = await tx.$count(runs, and(eq(runs.jobId, jobId), isNull(runs.endedAt)));
    const { starts, nextRunAt } = whenDue(schedule, { now, stillRunning: openRunCount > 0 });
    await tx
      .update(schedules)
      .set({ nextRunAt, ...(starts && { lastRunAt: now }) })
      .where(hasJobId);
    if (!starts) return;
    await tx
      .insert(runs)
      .values({ id: crypto.randomUUID(), jobId, name, trigger: 'schedule', work, startedAt: now });
  });
}

/** Fires due schedules until the returned function is called. */
export function startScheduler(
  services: Services,
  models: Models,
  runner: Runner,
): () => Promise<void> {
  const { db, log } = services;
  const firingJobIds = new Set<string>();
  let isStopped = false;

  /** A job that can no longer run still gets a run, which fails at no cost and names the cause. */
  async function fireSchedule(schedule: Schedule): Promise<void> {
    const request = { ...schedule, ...schedule.task };
    const work = await prepareJob(services, models, request, {
      lookupTimeoutMs: LOOKUP_TIMEOUT_MS,
    });
    // A shutdown fails the lookups. The schedule stays due for another replica or the next start.
    if (isStopped) return;
    await queueScheduledRun(db, schedule, work);
    await runner.dispatch();
  }

  /** Awaits no firing, so one that waits for a tool server delays no other, and no shutdown. */
  async function fireDueSchedules(): Promise<void> {
    const dueSchedules = await db
      .select()
      .from(schedules)
      .where(
        and(lte(schedules.nextRunAt, Date.now()), notInArray(schedules.jobId, [...firingJobIds])),
      );
    for (const schedule of dueSchedules) {
      const { jobId } = schedule;
      firingJobIds.add(jobId);
      void fireSchedule(schedule)
        .catch((err: unknown) => log.warn({ err, jobId }, 'A schedule did not fire and stays due'))
        .finally(() => firingJobIds.delete(jobId));
    }
  }

  const stopPolling = repeat(POLL_INTERVAL_MS, fireDueSchedules, log);
  return () => {
    isStopped = true;
    return stopPolling();
  };
}

/** Moves `{{last_success}}` on for the job's schedule, if it has one. */
export async function recordSuccess(db: Database, { jobId, startedAt }: Run): Promise<void> {
  if (!jobId) return;
  await db
    .update(schedules)
    .set({ lastSuccessAt: startedAt })
    .where(and(eq(schedules.jobId, jobId), lt(schedules.lastSuccessAt, startedAt)));
}
