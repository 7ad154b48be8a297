import { DBOS } from '@dbos-inc/dbos-sdk';
import { and, inArray, isNotNull, lt, sql } from 'drizzle-orm';

import type { Replica } from './replica';
import { delegatedIds } from './store';
import { heartbeats, runs } from './tables';

const AT_ONCE = 500;
const DAY_MS = 86_400_000;

/** Deletes ended runs, their delegations and their events. DBOS's copies go first, while known. */
export async function deleteRuns({ db }: Replica, ids: string[]): Promise<void> {
  await DBOS.deleteWorkflows([...ids, ...(await delegatedIds(db, ids))]);
  await db.delete(runs).where(inArray(runs.id, ids));
}

async function deleteOldRuns(replica: Replica): Promise<number> {
  const { db, settings } = replica;
  const old = await db
    .select({ id: runs.id })
    .from(runs)
    .where(
      and(isNotNull(runs.endedAt), lt(runs.startedAt, Date.now() - settings.keepRunsDays * DAY_MS)),
    )
    .limit(AT_ONCE);
  await deleteRuns(
    replica,
    old.map(({ id }) => id),
  );
  return old.length;
}

/** DBOS's copy of each step serves only to resume a run, so it need not outlive the run's end. */
async function deleteEndedWorkflows(): Promise<number> {
  const ended = await DBOS.listWorkflows({
    status: ['SUCCESS', 'CANCELLED'],
    limit: AT_ONCE,
    loadInput: false,
    loadOutput: false,
  });
  await DBOS.deleteWorkflows(ended.map(({ workflowID }) => workflowID));
  return ended.length;
}

export async function sweep(replica: Replica): Promise<void> {
  await replica.db.delete(heartbeats).where(lt(heartbeats.seenAt, sql`now() - interval '1 hour'`));
  for (let more = true; more && !replica.stopping.aborted;)
    more = Math.max(await deleteEndedWorkflows(), await deleteOldRuns(replica)) === AT_ONCE;
}
