import { whenDue } from '@consort/engine/jobs';
import { and, eq, isNull, lt, lte, sql } from 'drizzle-orm';

import type { Database } from '../database';
import type { Models } from '../models';
import { runs, type JobWork, type Run, type Runner } from '../runs';
import type { Services } from '../services';
import { prepareJob } from '../tasks';
import { schedules } from './tables';

/** A catch-up run at start-up has to wait for its tool servers to start. */
const LOOKUP_TIMEOUT_MS = 120_000;

type Schedule = typeof schedules.$inferSelect;

/** The first replica to advance `nextRunAt` queues the run, in the same transaction. */
function fireSchedule(db: Database, schedule: Schedule, work: JobWork): Promise<void> {
  const { jobId, name } = schedule;
  return db.transaction(async (tx) => {
    // A replica that freezes here must not keep the schedule locked.
    await tx.execute(sql`set local idle_in_transaction_session_timeout = '5s'`);
    const now = Date.now();
    const unfinished = await tx.$count(runs, and(eq(runs.jobId, jobId), isNull(runs.endedAt)));
    const { starts, nextRunAt } = whenDue(schedule, { now, stillRunning: unfinished > 0 });
    const { rowCount } = await tx
      .update(schedules)
      .set({ nextRunAt, ...(starts && { lastRunAt: now }) })
      .where(and(eq(schedules.jobId, jobId), lte(schedules.nextRunAt, now)));
    if (!rowCount || !starts) return;
    await tx
      .insert(runs)
      .values({ id: crypto.randomUUID(), jobId, name, trigger: 'schedule', work, startedAt: now });
  });
}

/** A job that can no longer run still gets a run, which fails at no cost and says why. */
export async function fireDueSchedules(
  services: Services,
  models: Models,
  runner: Runner,
): Promise<void> {
  const { db } = services;
  const due = await db.select().from(schedules).where(lte(schedules.nextRunAt, Date.now()));
  await Promise.all(
    due.map(async (schedule) => {
      const request = { ...schedule, ...schedule.task };
      const work = await prepareJob(services, models, request, {
        lookupTimeoutMs: LOOKUP_TIMEOUT_MS,
      });
      await fireSchedule(db, schedule, work);
      await runner.dispatch();
    }),
  );
}

/** Moves `{{last_success}}` on for the job's schedule, if it has one. */
export async function recordSuccess(db: Database, { jobId, startedAt }: Run): Promise<void> {
  if (!jobId) return;
  await db
    .update(schedules)
    .set({ lastSuccessAt: startedAt })
    .where(and(eq(schedules.jobId, jobId), lt(schedules.lastSuccessAt, startedAt)));
}
