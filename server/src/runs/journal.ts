import type { Journal } from '@consort/engine/conductor';
import { DBOS, DBOSWorkflowConflictError } from '@dbos-inc/dbos-sdk';

import type { Replica } from './replica';
import { findRun } from './store';
import type { RunWriter } from './writer';

/** Of the run that the current step delegates to. It is the same on every try of that step. */
export const delegatedRunId = (): string => `${DBOS.workflowID}-${DBOS.stepID}`;

/** DBOS records nothing for this error, and leaves the workflow to whoever takes it up next. */
export function requireHold({ signal, run }: RunWriter): void {
  if (signal.aborted) throw new DBOSWorkflowConflictError(run.id);
}

export function durableSteps({ db, log, stopping }: Replica, writer: RunWriter) {
  async function step<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    if (stopping.aborted) writer.release();
    requireHold(writer);
    const attempt = async () => {
      const result = await work();
      // A replay tells no event again, so the events are stored before the step is.
      await writer.flush();
      requireHold(writer);
      return result;
    };
    return DBOS.runStep(attempt, { name }).catch((err: unknown) => {
      if (!writer.signal.aborted)
        log.info({ err, runId: writer.run.id }, 'A step was not recorded');
      writer.release();
      throw new DBOSWorkflowConflictError(writer.run.id);
    });
  }

  /** Says whether an earlier try began the call. One that only began a run can simply rejoin it. */
  async function beginCall(key: string): Promise<boolean> {
    const begun =
      writer.run.begunCalls.includes(key) &&
      !(await findRun(db, delegatedRunId()).catch(() => undefined));
    await writer.flush({ begunCall: key });
    requireHold(writer);
    return begun;
  }

  const journal: Journal = {
    record: ({ key, kind }, work) =>
      step(key, async () => work({ begunBefore: kind === 'call' && (await beginCall(key)) })),
  };
  return { step, journal };
}
