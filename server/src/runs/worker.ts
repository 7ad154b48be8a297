import { DBOS, DBOSWorkflowConflictError } from '@dbos-inc/dbos-sdk';

import { createEnding } from './ending';
import { writeReply } from './execute';
import { requireHold } from './journal';
import type { Replica } from './replica';
import type { Runner } from './runner';
import type { Run } from './tables';
import { throughOutage } from './through-outage';
import { RunWriter } from './writer';

/** Called before a run is stored as succeeded, and again if it is interrupted just then. */
export type OnSuccess = (run: Run) => Promise<void>;

/** Carries out, as DBOS workflows, the runs that fall to this replica. */
export function createWorker(replica: Replica, runner: Runner, onSuccess: OnSuccess) {
  const { log, agents, settings } = replica;
  const writers = new Set<RunWriter>();
  let load = 0;

  async function carryOut(id: string): Promise<void> {
    const writer = await throughOutage(() => RunWriter.claim(replica, id));
    if (!writer) return;
    const { run } = writer;
    const markIdle = run.agentId ? agents.markBusy(run.agentId) : undefined;
    writers.add(writer);
    try {
      const ending = createEnding(run, await writeReply(replica, runner, writer));
      requireHold(writer);
      if (ending.status === 'succeeded') await throughOutage(() => onSuccess(run));
      await writer.flush({ ending });
      requireHold(writer);
      log.info({ runId: id, status: ending.status }, 'A run ended');
    } finally {
      writers.delete(writer);
      markIdle?.();
    }
  }

  async function takingRoom(work: () => Promise<unknown>): Promise<void> {
    load++;
    await work().finally(() => load--);
  }

  const workflow = DBOS.registerWorkflow(
    async (id: string) => {
      try {
        await takingRoom(() => carryOut(id));
      } catch (err) {
        if (!(err instanceof DBOSWorkflowConflictError))
          log.error({ err, runId: id }, 'A run broke off');
        // Any other error would close the workflow for good, with the run still open.
        throw new DBOSWorkflowConflictError(id);
      } finally {
        void runner.dispatch();
      }
    },
    { name: 'run' },
  );

  return {
    writers: () => [...writers],
    room: () => Math.max(settings.maxRuns - load, 0),
    /** Directly, since a DBOS queue is polled. A start that fails is made good by the reaper. */
    start(id: string): void {
      takingRoom(() => DBOS.startWorkflow(workflow, { workflowID: id })(id)).catch((err: unknown) =>
        log.warn({ err, runId: id }, 'A run did not start'),
      );
    },
  };
}

export type Worker = ReturnType<typeof createWorker>;
