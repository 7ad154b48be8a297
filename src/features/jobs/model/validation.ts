import {
  validateJob,
  validateSchedule,
  type JobProblem,
  type JobValues,
  type ScheduleProblem,
} from '@consort/engine/jobs';
import type { ModelInfo } from '@consort/engine/providers';

import { snapshotNotes } from '@/features/notes';
import { providersWithKeys } from '@/features/providers';
import { participants, serverOf } from '@/features/servers';

import { jobs, type Job } from './job';
import { listStepTargets } from './step-targets';
import { getDeviceTimeZone } from './time-zone';

export type Problem = JobProblem | ScheduleProblem | { field: 'server'; code: 'server_missing' };

/** The placeholder values of a run that starts now. */
export function getJobValues(job: Job, inputs?: JobValues['inputs']): JobValues {
  return {
    now: Date.now(),
    timeZone: getDeviceTimeZone(),
    lastSuccessAt: job.lastSuccessAt ?? job.createdAt,
    inputs,
  };
}

/** The providers that have a key where `job` runs. A missing server is reported separately. */
function getProvidersWithKeys({ target, serverId, provider }: Job): string[] {
  if (target === 'device') return providersWithKeys();
  return serverOf(serverId ?? '')?.providers ?? [provider].filter(Boolean);
}

/**
 * Validates `job` against the stored records, with no network request. `models` are those of the
 * phone or of the job's server, and an empty list accepts any model. With `inputs`, every input
 * that the job uses must have a value or a default.
 */
export function findProblems(
  job: Job,
  models: ModelInfo[] = [],
  inputs?: JobValues['inputs'],
): Problem[] {
  const isServerMissing = job.target === 'server' && !serverOf(job.serverId ?? '');
  const acceptsAnyServer = job.target === 'device' || isServerMissing;
  const problems: Problem[] = validateJob(job, {
    siblingNames: jobs
      .all()
      .filter(({ id, folderId }) => id !== job.id && folderId === job.folderId)
      .map(({ name }) => name),
    providers: getProvidersWithKeys(job),
    models,
    targets: listStepTargets(
      participants().filter(({ serverId }) => acceptsAnyServer || serverId === job.serverId),
    ),
    notes: snapshotNotes(job.noteIds),
    values: getJobValues(job, inputs),
  });
  if (isServerMissing) problems.push({ field: 'server', code: 'server_missing' });
  const scheduleProblem = job.schedule && validateSchedule(job.schedule, Date.now());
  return scheduleProblem ? [...problems, scheduleProblem] : problems;
}

export const isNameTaken = (job: Job): boolean =>
  findProblems(job).some(({ code }) => code === 'taken');
