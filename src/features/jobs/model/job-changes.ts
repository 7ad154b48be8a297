import { JOB_NAME_LIMIT } from '@consort/engine/jobs';

import { i18n } from '@/i18n';
import { newId } from '@/services/ids';
import { saved } from '@/services/storage';

import { jobs, updateJob, type Job } from './job';
import { getJobRuns, isActive, runs } from './runs/run';
import { cancelRun } from './runs/run-control';
import { markJobsDeleted } from './sync/remote-schedules';
import { isNameTaken } from './validation';

export const truncateName = (name: string, limit = JOB_NAME_LIMIT): string =>
  [...name].slice(0, limit).join('').trim();

export async function saveJob(job: Job): Promise<void> {
  // A run may have succeeded while the editor was open.
  const lastSuccessAt = jobs.get(job.id)?.lastSuccessAt ?? job.lastSuccessAt;
  jobs.put({ ...job, lastSuccessAt, updatedAt: Date.now() });
  await saved();
}

/** Returns false, and moves nothing, when `folderId` already holds a job with the same name. */
export function moveJob(job: Job, folderId: string | null): boolean {
  if (isNameTaken({ ...job, folderId })) return false;
  updateJob(job.id, { folderId });
  return true;
}

/** The copy's schedule is paused, so that duplicating a job never doubles its bill. */
export function duplicateJob(job: Job): Job {
  const now = Date.now();
  const copy: Job = {
    ...job,
    id: newId(),
    schedule: job.schedule && { ...job.schedule, paused: true },
    lastSuccessAt: null,
    createdAt: now,
    updatedAt: now,
  };
  for (let number = 2; isNameTaken(copy); number++) {
    const suffix = i18n.t('copySuffix', { ns: 'jobs', number });
    copy.name = `${truncateName(job.name, JOB_NAME_LIMIT - suffix.length - 1)} ${suffix}`;
  }
  jobs.put(copy);
  return copy;
}

/**
 * Deletes jobs with their history, after cancelling their active runs. Schedule sync then deletes
 * their schedules. Returns the number of runs that a server could not be told to cancel.
 */
export async function deleteJobs(jobIds: string[]): Promise<number> {
  const activeRuns = jobIds.flatMap(getJobRuns).filter(isActive);
  const cancellations = Promise.allSettled(activeRuns.map(cancelRun));
  runs.remove(...jobIds.flatMap(getJobRuns).map(({ id }) => id));
  markJobsDeleted(jobIds);
  jobs.remove(...jobIds);
  return (await cancellations).filter(({ status }) => status === 'rejected').length;
}
