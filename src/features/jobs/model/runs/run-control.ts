import { fillJob, runMessages } from '@consort/engine/jobs';

import { snapshotNotes } from '@/features/notes';
import { participants } from '@/features/servers';
import { newId } from '@/services/ids';
import { appendMessages } from '@/services/storage';
import { stopTurn } from '@/stores/active-turns';

import { jobs, type Job } from '../job';
import { listStepTargets } from '../step-targets';
import { cancelTask, submitTask } from '../sync/server-runs';
import { createTaskRequest } from '../sync/task-mapping';
import { getJobValues } from '../validation';
import { conductOnDevice } from './device-runs';
import { findBlocker, type Blocker } from './preflight';
import { createRun, getJobRuns, isActive, runs, type Run } from './run';

export type Inputs = Record<string, string>;

/** Empty when the user cancelled, or when another call is already starting the job. */
interface StartResult {
  run?: Run;
  blocker?: Blocker;
}

const startingJobIds = new Set<string>();

/** The run that `job` has under way where it is now set to run, if any. */
export const findActiveRun = (job: Job, jobRuns: Run[]): Run | undefined =>
  jobRuns.find((run) => isActive(run) && run.serverId === job.serverId);

async function startRun(job: Job, inputs: Inputs): Promise<Run> {
  const { serverId } = job;
  const values = getJobValues(job, inputs);
  const snapshot = fillJob(job, values, listStepTargets(participants()));
  const run = createRun({ id: newId(), jobId: job.id, serverId, snapshot, startedAt: values.now });
  const { request, reply } = runMessages(snapshot, {
    runId: run.id,
    startedAt: run.startedAt,
    notes: snapshotNotes(job.noteIds),
  });
  await appendMessages(run.id, [request, reply], { remote: serverId !== null });
  runs.put(run);
  if (serverId)
    await submitTask(serverId, run.id, { ...createTaskRequest(job), jobId: job.id, inputs });
  else void conductOnDevice(run, request, reply);
  return run;
}

/**
 * Checks `job` and starts a run, or returns the one that is already active. Resolves once the run
 * has started, not ended. `requestInputs` is called after the checks, and returns null to cancel.
 */
export async function runJob(
  job: Job,
  requestInputs: () => Promise<Inputs | null>,
): Promise<StartResult> {
  if (startingJobIds.has(job.id)) return {};
  const activeRun = findActiveRun(job, getJobRuns(job.id));
  if (activeRun) return { run: activeRun };
  startingJobIds.add(job.id);
  try {
    const blocker = await findBlocker(job);
    if (blocker) return { blocker };
    const inputs = await requestInputs();
    // The job may have been deleted during the checks.
    return inputs && jobs.get(job.id) ? { run: await startRun(job, inputs) } : {};
  } finally {
    startingJobIds.delete(job.id);
  }
}

export function cancelRun({ id, serverId }: Run): Promise<void> {
  return serverId ? cancelTask(serverId, id) : stopTurn(id);
}
