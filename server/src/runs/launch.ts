import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { DBOS } from '@dbos-inc/dbos-sdk';

import type { Models } from '../models';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { launchDbos } from './dbos';
import { createDispatcher } from './dispatch';
import { endRun } from './end-run';
import { followRun } from './follow';
import { beat, createReaper, handBack } from './recovery';
import type { Replica } from './replica';
import { deleteRuns, sweep } from './retention';
import type { Runner } from './runner';
import { runs } from './tables';
import { createWorker, type OnSuccess } from './worker';

const BEAT_MS = 1000;
const SWEEP_MS = 15_000;
/** How long a stopping server lets the calls under way finish, so that their outcome is known. */
const DRAIN_MS = 3000;

export async function launchRunner(
  services: Services,
  models: Models,
  onSuccess: OnSuccess,
): Promise<Runner & { stop(): Promise<void> }> {
  const { db, log } = services;
  const stopping = new AbortController();
  const changes = new EventEmitter().setMaxListeners(0);
  const replica: Replica = {
    ...services,
    id: randomUUID(),
    models,
    changes,
    stopping: stopping.signal,
  };

  const runner: Runner = {
    async submit(run) {
      await db.insert(runs).values(run).onConflictDoNothing();
      await dispatch();
    },
    dispatch: () => dispatch(),
    follow: (id, signal) => followRun(replica, id, signal),
    async cancel(id) {
      await endRun(replica, id, { reason: 'stopped' });
      // If the run is here, its calls stop now and not at the next beat.
      await beat(replica, worker.writers());
    },
    async remove(id) {
      await runner.cancel(id);
      await deleteRuns(replica, [id]);
    },
  };
  const worker = createWorker(replica, runner, onSuccess);
  const dispatch = createDispatcher(replica, worker);

  await launchDbos(replica);
  const timers = [
    repeat(BEAT_MS, () => beat(replica, worker.writers()), log),
    repeat(BEAT_MS, createReaper(replica, worker), log),
    repeat(BEAT_MS, dispatch, log),
    repeat(SWEEP_MS, () => sweep(replica), log),
  ];

  async function stop(): Promise<void> {
    const unfinished = worker.writers();
    stopping.abort();
    if (unfinished.length > 0)
      log.info({ runs: unfinished.length }, 'Letting the calls under way finish');
    await Promise.all(timers.map((stopTimer) => stopTimer()));
    await DBOS.shutdown({ workflowCompletionTimeoutMS: DRAIN_MS });
    await handBack(replica, unfinished).catch((err: unknown) =>
      log.warn({ err }, 'Unfinished runs are left to be taken over'),
    );
  }
  return { ...runner, stop };
}
