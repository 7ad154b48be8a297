import { DBOS } from '@dbos-inc/dbos-sdk';
import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  notExists,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { agentTable } from '../agents';
import { endRun } from './end-run';
import type { Replica } from './replica';
import { heartbeats, runs } from './tables';
import type { Worker } from './worker';
import type { RunWriter } from './writer';

/** A run that no heartbeat has named for this long is taken over. */
const SILENCE_LIMIT_MS = 10_000;

// Resuming a workflow resets DBOS's own count and deadline, so both are kept with the run.
const TAKEOVER_LIMIT = 5;
const RUN_TIME_LIMIT_HOURS = 6;

const longAgo = sql`now() - ${SILENCE_LIMIT_MS} * interval '1 millisecond'`;

const idsOf = (writers: RunWriter[]) => writers.map(({ run }) => run.id);

/** Says which runs this replica is working on, and lets go of any that was cancelled or taken. */
export async function beat({ db, id }: Replica, writers: RunWriter[]): Promise<void> {
  if (writers.length === 0) return;
  const news = { seenAt: sql`now()`, runIds: idsOf(writers) };
  await db
    .insert(heartbeats)
    .values({ replicaId: id, ...news })
    .onConflictDoUpdate({ target: heartbeats.replicaId, set: news });
  const rows = await db
    .select({ token: runs.writer })
    .from(runs)
    .where(inArray(runs.id, news.runIds));
  const valid = new Set(rows.map(({ token }) => token));
  for (const writer of writers) if (!valid.has(writer.token)) writer.release();
}

/** Lets another replica, or this one's next start, take these runs up without waiting. */
export async function handBack({ db }: Replica, writers: RunWriter[]): Promise<void> {
  for (const writer of writers) writer.release();
  const tokens = writers.map(({ token }) => token);
  await db
    .update(runs)
    .set({ handedAt: null })
    .where(and(isNull(runs.endedAt), inArray(runs.writer, tokens)));
}

async function endOverdue(replica: Replica): Promise<void> {
  const overdue = await replica.db
    .select({ id: runs.id })
    .from(runs)
    .where(
      and(isNull(runs.endedAt), lt(runs.startedAt, Date.now() - RUN_TIME_LIMIT_HOURS * 3_600_000)),
    );
  const detail = `It had not finished ${RUN_TIME_LIMIT_HOURS} hours after it was submitted.`;
  for (const { id } of overdue)
    await endRun(replica, id, { reason: 'error', fault: { code: 'timeout', detail } });
}

/**
 * Cancels a hosted agent's run if the agent is uninstalled or the parent run has ended. `endRun`
 * misses a delegation that starts at the same time, or if its replica crashes midway.
 */
async function cancelOrphanedRuns(replica: Replica): Promise<void> {
  const parents = alias(runs, 'parents');
  const isOrphaned = or(isNull(agentTable.id), isNotNull(parents.endedAt));
  const orphans = await replica.db
    .select({ id: runs.id })
    .from(runs)
    .leftJoin(agentTable, eq(agentTable.id, runs.agentId))
    .leftJoin(parents, eq(parents.id, runs.parentId))
    .where(and(isNull(runs.endedAt), isNotNull(runs.agentId), isOrphaned));
  for (const { id } of orphans) await endRun(replica, id, { reason: 'stopped' });
}

/** One statement, so that of several reapers only one gets each run. */
function claimAbandoned({ db }: Replica, worker: Worker, mayJudge: boolean) {
  const vouchedFor = db
    .select()
    .from(heartbeats)
    .where(and(gt(heartbeats.seenAt, longAgo), sql`${runs.id} = any(${heartbeats.runIds})`));
  const silent = and(
    lt(runs.handedAt, longAgo),
    notInArray(runs.id, idsOf(worker.writers())),
    notExists(vouchedFor),
  );
  return db
    .update(runs)
    .set({ writer: null, handedAt: sql`now()`, takeovers: sql`${runs.takeovers} + 1` })
    .where(
      and(
        eq(runs.status, 'running'),
        isNull(runs.endedAt),
        or(isNull(runs.handedAt), mayJudge ? silent : undefined),
      ),
    )
    .returning({ id: runs.id, takeovers: runs.takeovers });
}

async function resume(worker: Worker, ids: string[]): Promise<void> {
  const workflows = await DBOS.listWorkflows({
    workflowIDs: ids,
    loadInput: false,
    loadOutput: false,
  });
  const started = workflows.map(({ workflowID }) => workflowID);
  for (const id of ids) if (!started.includes(id)) worker.start(id);
  await DBOS.resumeWorkflows(started);
}

/** DBOS recovers only its own process's workflows. This recovers those of any other. */
export function createReaper(replica: Replica, worker: Worker): () => Promise<void> {
  let lastContact = 0;
  let inTouchSince = 0;
  return async () => {
    await endOverdue(replica);
    await cancelOrphanedRuns(replica);
    // After an outage every heartbeat is old, so the others get their full time to be heard again.
    if (Date.now() - lastContact > SILENCE_LIMIT_MS / 2) inTouchSince = Date.now();
    lastContact = Date.now();
    const abandoned = await claimAbandoned(
      replica,
      worker,
      lastContact - inTouchSince > SILENCE_LIMIT_MS,
    );
    const resumable = abandoned.filter(({ takeovers }) => takeovers <= TAKEOVER_LIMIT);
    if (resumable.length > 0) {
      replica.log.info({ count: resumable.length }, 'Resuming interrupted runs');
      await resume(
        worker,
        resumable.map(({ id }) => id),
      );
    }
    for (const { id, takeovers } of abandoned)
      if (takeovers > TAKEOVER_LIMIT) await endRun(replica, id, { reason: 'interrupted' });
  };
}
